import assert from 'node:assert/strict';
import { test } from 'node:test';

import { blockCount } from '../../../engine/project/bounds.js';
import { contentsOf, openSpans, setBlock } from '../../support/projects.js';
import { seededRandom } from '../../support/random.js';
import { randomAction } from '../../support/randomActions.js';
import {
    letWritesFinish,
    lossesOf,
    restart,
    stateOf,
    stopClock,
    storeAndOpen,
    watchChanges,
} from '../../support/storage.js';

const SYSTEM_WRITEBACK_MS = 35000;

test('a power cut that zeroes the last 35 s of writes costs no work from before them', async (t) => {
    stopClock(t);
    const random = seededRandom(1);
    let app = await storeAndOpen(openSpans([-2, -2, -2, 1, 0, 1]).project);
    const writtenAt = new Map();
    const moments = [{ at: 0, state: stateOf(app.document) }];
    let removals = 0;
    const watch = () =>
        watchChanges(app.files, ({ path, bytes }) =>
            bytes ? writtenAt.set(path, Date.now()) : removals++,
        );
    watch();
    for (let round = 0; round < 90; round++) {
        t.mock.timers.tick(random.between(100, 9000));
        randomAction(app.document, random);
        await letWritesFinish();
        moments.push({ at: Date.now(), state: stateOf(app.document) });
        await app.handle.flush();
        if (round % 20 === 19) {
            await app.handle.close();
            app = await restart(app.files.contents, app.id);
            watch();
        }
        const since = Date.now() - SYSTEM_WRITEBACK_MS;
        const onDisk = [...app.files.contents].map(([path, bytes]) => [
            path,
            writtenAt.get(path) > since ? new Uint8Array(bytes.length) : bytes,
        ]);
        const after = await restart(onDisk, app.id);
        assert.equal(stateOf(after.document), moments.findLast(({ at }) => at <= since).state);
        await after.handle.close();
    }
    await app.handle.close();
    assert.ok(removals > 50);
});

/** A reopened project, with two steps on disk alone and one in memory. */
async function openWithSteps() {
    const { project, objectId, grey } = openSpans([0, 1, 0, 40, 2, 1]);
    const place = ({ document }, x) =>
        document.run('place', (edit) => setBlock(edit, objectId, x, 0, 0, grey));
    const first = await storeAndOpen(project);
    [0, 1].forEach((x) => place(first, x));
    first.document.setExtra('activeObjectId', objectId);
    await first.handle.close();
    const notices = [];
    const app = await restart(first.files.contents, first.id, {
        onNotice: (at) => notices.push(at),
    });
    place(app, 2);
    await app.handle.flush();
    return { ...app, notices, place: (x) => place(app, x) };
}

const WAYS_TO_NOTICE = {
    'the next save': (app) => (app.place(3), app.handle.flush()),
    'the regular check': (app) => app.handle.verify(),
    leaving: (app) => app.handle.close(),
};

for (const [way, notice] of Object.entries(WAYS_TO_NOTICE)) {
    test(`storage that vanishes is noticed by ${way}, and the project is written whole`, async () => {
        const app = await openWithSteps();
        app.files.contents.clear();
        await notice(app);
        assert.deepEqual(
            [app.handle.saveState(), app.notices],
            ['saved', ['projects.rewrittenShorter']],
        );
        const after = await restart(app.files.contents, app.id);
        assert.deepEqual([stateOf(after.document), lossesOf(after)], [stateOf(app.document), []]);
        while (await after.document.undo());
        assert.equal(blockCount(after.project), 42);
        await Promise.all([app, after].map(({ handle }) => handle.close()));
    });
}

test('a project whose pack vanishes is not called saved until it is whole again', async () => {
    const app = await openWithSteps();
    const { contents } = app.files;
    [...contents.keys()]
        .filter((path) => path.includes('pack'))
        .forEach((at) => contents.delete(at));
    app.files.fault = () => -1;
    assert.deepEqual([await app.handle.flush(), app.handle.saveState()], [false, 'failed']);
    app.files.fault = null;
    assert.ok(await app.handle.close());
    const after = await restart(contents, app.id);
    assert.deepEqual(contentsOf(after.project), contentsOf(app.project));
    assert.deepEqual([after.document.history.cursor, lossesOf(after)], [3, []]);
});

test('in the background, where timers may stop, a large step is still written', async (t) => {
    const { project, objectId, grey } = openSpans([0, 0, 0, 64, 1, 64]);
    const app = await storeAndOpen(project);
    // Every slice of time is over as soon as it starts, and no rest ever ends.
    let now = Date.now();
    t.mock.method(Date, 'now', () => (now += 20));
    t.mock.timers.enable({ apis: ['setTimeout'] });
    app.document.run('fill', (edit) => {
        for (let at = 0; at < 4096; at++)
            edit.draftTile(objectId, at & 63, 0, at >> 6, 2).texels.fill(grey);
    });
    await letWritesFinish();
    assert.ok(![...app.files.contents.keys()].some((path) => path.includes('step')));
    assert.ok(await app.handle.flushAtOnce());
    assert.ok([...app.files.contents.keys()].some((path) => path.endsWith('manifest-1')));
});
