import assert from 'node:assert/strict';
import { test } from 'node:test';

import { blockCount, worldBounds } from '../../../engine/project/bounds.js';
import { paletteIndex } from '../../../engine/project/palette.js';
import { createLayer, createObject, seedLayer, volumeOf } from '../../../engine/project/project.js';
import { fillBox } from '../../../engine/project/volume.js';
import { openBoxes, setBlock } from '../../support/projects.js';
import {
    bytesIn,
    restart,
    letWritesFinish,
    stateOf,
    storeAndOpen,
    watchChanges,
} from '../../support/storage.js';

async function openEmpty(options) {
    const { project, objectId, grey } = openBoxes();
    const app = await storeAndOpen(project, options);
    const place = (x) =>
        app.document.run('place', (edit) => setBlock(edit, objectId, x, 0, 0, grey));
    return { ...app, objectId, grey, place };
}

const has = ({ files }, name) => [...files.contents.keys()].some((path) => path.endsWith(name));
const reopened = async ({ files, id }) => (await restart(files.contents, id)).document;

/** One-block objects on a layer of their own, beside the starting object. */
function crowdedProject(count) {
    const model = openBoxes([
        [0, 0, 0],
        [4, 4, 4],
    ]);
    const layer = createLayer('Crowd');
    const objects = Array.from({ length: count }, () => createObject('Post', layer.id));
    seedLayer(model.project, layer, objects);
    for (const { id } of objects) fillBox(volumeOf(model.project, id), [1, 2, 3], [2, 3, 4], 1);
    return model;
}

test('a step is written at once, and a checkpoint 2 s after the last one', async (t) => {
    t.mock.timers.enable({ apis: ['setTimeout', 'Date'] });
    const app = await openEmpty();
    app.place(0);
    t.mock.timers.tick(1500);
    app.place(1);
    t.mock.timers.tick(1999);
    await letWritesFinish();
    assert.deepEqual([has(app, 'step-2'), has(app, 'manifest-2')], [true, false]);
    assert.equal(app.handle.saveState(), 'saving');
    t.mock.timers.tick(1);
    await letWritesFinish();
    assert.ok(has(app, 'manifest-2'));
    assert.equal(app.handle.saveState(), 'saved');
});

test('a checkpoint waits for an open edit, and holds none of it', async (t) => {
    t.mock.timers.enable({ apis: ['setTimeout', 'Date'] });
    const app = await openEmpty();
    app.place(0);
    const stroke = app.document.begin('place');
    setBlock(stroke.edit, app.objectId, 1, 0, 0, paletteIndex(app.project.palette, { rgb: 1 }));
    t.mock.timers.tick(2000);
    await letWritesFinish();
    assert.equal(app.handle.saveState(), 'saved');
    assert.equal(blockCount((await reopened(app)).project), 1);
    stroke.cancel();
    await letWritesFinish();
    assert.ok(has(app, 'manifest-1'));
    assert.equal(stateOf(await reopened(app)), stateOf(app.document));
});

test('edits made while a checkpoint is written do not reach it', async () => {
    const app = await openEmpty();
    app.place(0);
    let stroke = null;
    watchChanges(app.files, ({ path }) => {
        if (stroke !== null || !path.includes('pack')) return;
        app.place(1);
        stroke = app.document.begin('place');
        setBlock(stroke.edit, app.objectId, 2, 0, 0, app.grey);
    });
    await app.handle.flush();
    const document = await reopened(app);
    assert.equal(blockCount(document.project), 2);
    await document.undo();
    assert.equal(blockCount(document.project), 1);
    await app.handle.close();
    assert.equal(blockCount((await reopened(app)).project), 3, 'closing finishes an open edit');
});

for (const kind of ['step', 'pack', 'manifest']) {
    test(`a failing ${kind} write is reported and retried, also after leaving`, async (t) => {
        t.mock.timers.enable({ apis: ['setTimeout', 'Date'] });
        const onNotice = t.mock.fn();
        let isLocked = false;
        const lock = async () => (isLocked = true) && (() => (isLocked = false));
        const app = await openEmpty({ onNotice, lock });
        app.files.fault = (path) => (path.includes(kind) ? 30 : null);
        app.place(0);
        app.place(1);
        assert.equal(await app.handle.close(), false);
        assert.equal(onNotice.mock.callCount(), 1);
        assert.equal((await app.library.list())[0].isUnsaved, true);
        assert.equal(blockCount((await app.library.read(app.id)).project), 2);
        await assert.rejects(app.library.duplicate(app.id, 'Copy'), { code: 'common.saveFailed' });

        const again = await app.library.open(app.id);
        assert.equal(blockCount(again.document.project), 2);
        assert.equal(again.saveState(), 'failed');
        app.place(2);
        assert.equal(await again.close(), false);
        assert.ok(isLocked);

        app.files.fault = null;
        // The second tick ends the rest that a checkpoint takes once it has run so long.
        for (const ms of [2000, 1]) {
            t.mock.timers.tick(ms);
            await letWritesFinish();
        }
        assert.equal(isLocked, false);
        assert.equal(blockCount((await reopened(app)).project), 3);
    });
}

test('a project whose writes fail can be deleted, and stays deleted', async (t) => {
    t.mock.timers.enable({ apis: ['setTimeout', 'Date'] });
    const app = await openEmpty();
    app.files.fault = () => -1;
    app.place(0);
    await app.handle.close();
    await app.library.remove(app.id);
    app.files.fault = null;
    await app.library.saveThumbnail(app.id, { png: new Uint8Array(5), updatedAt: 0 });
    t.mock.timers.tick(10000);
    await letWritesFinish();
    assert.equal(app.files.contents.size, 0);
});

test('a save writes about as much among 2,000 objects as among none', async () => {
    const totals = [];
    for (const count of [0, 2000]) {
        const { project, objectId, grey } = crowdedProject(count);
        const app = await storeAndOpen(project);
        let total = 0;
        watchChanges(app.files, ({ bytes }) => (total += bytes?.length ?? 0));
        for (let x = 0; x < 40; x++) {
            app.document.run('place', (edit) => setBlock(edit, objectId, x * 16, 5, 0, grey));
            await app.handle.flush();
        }
        totals.push(total);
    }
    assert.ok(totals[1] < totals[0] * 1.1, totals.join());
});

test('opening leaves chunks packed, with their counts and bounds at hand', async () => {
    const { project } = await storeAndOpen(crowdedProject(3).project);
    const objects = [...project.objects.values()];
    assert.equal(blockCount(project), 67);
    const posts = objects.filter(({ name }) => name === 'Post');
    assert.deepEqual(worldBounds(project, posts), { min: [1, 2, 3], max: [2, 3, 4] });
    const chunks = objects.flatMap(({ id }) => [...volumeOf(project, id).chunks.values()]);
    assert.ok(chunks.every(({ rows }) => rows === null));
});

test('equal tiles are stored once, and come back as one array', async () => {
    const app = await openEmpty();
    app.document.run('paint', (edit) => {
        for (let x = 0; x < 200; x++) {
            setBlock(edit, app.objectId, x, 0, 0, app.grey);
            edit.draftTile(app.objectId, x, 0, 0, 2).texels.fill(app.grey, 0, 100);
        }
    });
    await app.handle.close();
    assert.ok(bytesIn(app.files.contents) < 25 * 512);
    const { chunks } = volumeOf((await reopened(app)).project, app.objectId);
    const tiles = [...chunks.values()].flatMap((chunk) => [...chunk.tiles.values()]);
    assert.deepEqual([tiles.length, new Set(tiles).size], [200, 1]);
});

test('a palette of several pages, and a chunk of over 256 colours, come back', async () => {
    const app = await openEmpty();
    for (let step = 0; step < 3; step++) {
        app.document.run('place', (edit) => {
            for (let at = 0; at < 256; at++) {
                const colour = paletteIndex(app.project.palette, { rgb: step * 256 + at });
                setBlock(edit, app.objectId, at & 15, at >> 4, step, colour);
            }
        });
        await (step === 1 ? letWritesFinish() : app.handle.flush());
        assert.equal(stateOf(await reopened(app)), stateOf(app.document));
    }
});
