import assert from 'node:assert/strict';
import { test } from 'node:test';

import { WRITEBACK_MS } from '../../../data/storage/garbage.js';
import { copyChunk } from '../../../engine/project/chunk.js';
import { addObject, deleteObject } from '../../../engine/tree/objects.js';
import { contentsOf, openSpans, setBlock } from '../../support/projects.js';
import { seededRandom } from '../../support/random.js';
import {
    bytesIn,
    letWritesFinish,
    restart,
    stateOf,
    stopClock,
    storeAndOpen,
    watchChanges,
} from '../../support/storage.js';

/** A stored prop of two chunks, speckled and painted so that it takes room. */
async function openProp() {
    const { project, document, objectId } = openSpans([28, 0, 0, 36, 12, 12]);
    const random = seededRandom(1);
    document.run('paint', (edit) => {
        const colour = () => edit.colourIndex({ rgb: random.between(1, 9) });
        for (let at = 0; at < 8 * 144; at++) {
            setBlock(edit, objectId, 28 + (at % 8), (at >> 3) % 12, Math.floor(at / 96), colour());
        }
        for (let x = 28; x < 36; x++)
            edit.draftTile(objectId, x, 11, 0, 2).texels.fill(colour(), x);
    });
    return { ...(await storeAndOpen(project)), objectId };
}

const copy = ({ document, project }, sourceId) =>
    document.run('duplicate', (edit) => {
        const id = addObject(edit, project.layerOrder[0], 'Copy');
        edit.copyBlocks(id, sourceId);
        return id;
    });

const distinctChunks = ({ project }) =>
    new Set(
        [...project.objects.keys()].flatMap((id) => [...project.volumes.get(id).chunks.values()]),
    ).size;

test('copies store their blocks once, and share them with the original after a restart', async () => {
    const first = await openProp();
    const prop = bytesIn(first.files.contents, 'pack');
    const copies = Array.from({ length: 50 }, () => copy(first, first.objectId));
    await letWritesFinish();
    assert.equal(distinctChunks(await restart(first.files.contents, first.id)), 2);
    await first.handle.close();
    assert.ok(prop > 5000 && bytesIn(first.files.contents) < 2 * prop + 50 * 1500);

    const app = await restart(first.files.contents, first.id);
    assert.equal(distinctChunks(app), 2);
    const others = () => contentsOf(app.project).objects.filter(({ id }) => id !== copies[3]);
    const before = others();
    app.document.run('erase', (edit) => setBlock(edit, copies[3], 28, 0, 0, 0));
    await app.handle.close();
    assert.deepEqual(others(), before);
    const again = await restart(app.files.contents, app.id);
    assert.deepEqual([distinctChunks(again), stateOf(again.document)], [3, stateOf(app.document)]);
});

test('copying, replacing, editing, deleting and undoing survive restarts at random', async (t) => {
    stopClock(t);
    const random = seededRandom(2);
    let app = await openProp();
    const start = contentsOf(app.project);
    const anyObject = () => random.pick([...app.project.objects.keys()]);
    const run = (command) => app.document.run('test', command);
    const actions = [
        () => app.project.objects.size < 5 && copy(app, anyObject()),
        () => app.project.objects.size > 1 && run((edit) => deleteObject(edit, anyObject())),
        () => run((edit) => setBlock(edit, anyObject(), random.between(28, 35), 11, 0, 0)),
        () =>
            run((edit) => {
                const key = random.between(0, 1);
                const chunk = app.project.volumes.get(anyObject()).chunks.get(key);
                edit.replaceChunk(
                    anyObject(),
                    key,
                    chunk && random.next() < 0.9 ? copyChunk(chunk) : null,
                );
            }),
        () => app.document.undo(),
        () => app.document.redo(),
    ];
    for (let round = 0; round < 120; round++) {
        await random.pick(actions)();
        t.mock.timers.tick(WRITEBACK_MS / 3);
        await (random.next() < 0.6 ? app.handle.flush() : letWritesFinish());
        if (round % 6 !== 0) continue;
        const next = await restart(app.files.contents, app.id);
        assert.equal(stateOf(next.document), stateOf(app.document), `round ${round}`);
        await app.handle.close();
        app = next;
    }
    while (await app.document.undo());
    assert.deepEqual(contentsOf(app.project), start);
    await app.handle.close();
});

test('an extra is saved when it is set and at no other time, and is no undo step', async () => {
    const app = await openProp();
    const tray = [{ name: 'Logo', texels: new Uint16Array(100000).fill(7), colours: [1, null] }];
    app.document.setExtra('tray', tray);
    app.document.setExtra('gone', 1);
    await letWritesFinish();
    const reopened = async () => (await restart(app.files.contents, app.id)).project;
    assert.deepEqual((await reopened()).extras, { tray, gone: 1 });
    await app.handle.flush();

    let written = 0;
    watchChanges(app.files, ({ bytes }) => (written += bytes?.length ?? 0));
    const { updatedAt } = app.project;
    app.document.setExtra('gone', undefined);
    assert.deepEqual([app.project.updatedAt, app.document.undo()], [updatedAt, false]);
    app.document.run('erase', (edit) => setBlock(edit, app.objectId, 28, 0, 0, 0));
    await app.handle.close();
    assert.ok(written < 20000);
    assert.deepEqual((await reopened()).extras, { tray });
});
