import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createLibrary } from '../../../data/storage/library.js';
import { createMemoryFiles } from '../../support/memoryFiles.js';
import { openBoxes } from '../../support/projects.js';
import { seededRandom } from '../../support/random.js';
import { randomAction } from '../../support/randomActions.js';
import {
    lossesOf,
    recordStates,
    restart,
    stopClock,
    letWritesFinish,
    stateOf,
    storeAndOpen,
    watchChanges,
} from '../../support/storage.js';

const smallProject = () =>
    openBoxes([
        [-2, -2, -2],
        [0, 0, 0],
    ]).project;

/** The files as a kill would leave them: before a change, and at points within a write. */
function killsAt(contents, { path, bytes }, random) {
    const kills = [new Map(contents)];
    if (bytes === undefined) return kills;
    const length = random.pick([0, 27, bytes.length - 1, random.between(0, bytes.length - 1)]);
    const remains = random.next() < 0.15 ? new Uint8Array(bytes.length) : bytes.slice(0, length);
    return [...kills, new Map(contents).set(path, remains)];
}

/** Edits and saves, and gives every possible kill with the state that it must reopen in. */
async function workAndListKills(app, random, actions, tick) {
    await letWritesFinish();
    const kills = [];
    let written = stateOf(app.document);
    watchChanges(app.files, (change) => {
        for (const contents of killsAt(app.files.contents, change, random)) {
            kills.push({ contents, expected: written, at: change.path });
        }
        if (change.bytes && change.path.includes('step-')) written = stateOf(app.document);
    });
    for (let action = 0; action < actions; action++) {
        randomAction(app.document, random);
        await letWritesFinish();
        tick(random.between(0, 20000));
        if (random.next() < 0.4) assert.ok(await app.handle.flush());
    }
    await app.handle.close();
    return kills;
}

test('killed or cut short at any write, a project reopens with every finished edit', async (t) => {
    stopClock(t);
    const tick = (ms) => t.mock.timers.tick(ms);
    const random = seededRandom(1);
    const first = await storeAndOpen(smallProject());
    const kills = await workAndListKills(first, random, 45, tick);
    assert.ok(kills.length > 120);
    let secondKills = 0;
    for (const [index, { contents, expected, at }] of kills.entries()) {
        const second = await restart(contents, first.id);
        assert.equal(stateOf(second.document), expected, at);
        assert.ok(
            lossesOf(second).every((code) => code === 'projects.interrupted'),
            at,
        );
        if (index % 5 !== 0) continue;
        for (const again of await workAndListKills(second, random, 2, tick)) {
            const third = await restart(again.contents, first.id);
            assert.equal(stateOf(third.document), again.expected, `${at}, then ${again.at}`);
            secondKills++;
        }
    }
    assert.ok(secondKills > 120);
});

test('a kill while adding, copying, renaming or deleting leaves only whole projects', async () => {
    const random = seededRandom(2);
    const files = createMemoryFiles();
    const library = createLibrary({ files });
    const kills = [];
    watchChanges(files, (change) => kills.push(...killsAt(files.contents, change, random)));
    const id = await library.add(smallProject());
    await library.duplicate(id, 'Copy');
    await library.rename(id, 'Renamed');
    await library.remove(id);

    const seen = new Set();
    for (const contents of kills) {
        const after = createLibrary({ files: createMemoryFiles(contents) });
        const listed = await after.list();
        seen.add(listed.map(({ name }) => name).join());
        for (const { id: listedId } of listed) {
            const [volume] = (await restart(contents, listedId)).project.volumes.values();
            assert.equal([...volume.chunks.values()][0].count, 8);
        }
        await letWritesFinish();
        const isListed = (path) => listed.some((project) => path.includes(project.id));
        assert.ok([...contents.keys()].every(isListed), 'the remains are cleared');
    }
    assert.deepEqual([...seen], ['', 'Test', 'Test,Copy', 'Renamed,Copy', 'Copy']);
});

test('slow and failing writes, with edits going on among them, never tear a project', async (t) => {
    stopClock(t);
    const random = seededRandom(7);
    const app = await storeAndOpen(smallProject());
    const { write } = app.files;
    const states = recordStates(app.document);
    let writtenStep = 0;
    app.files.fault = (path, { length }) =>
        random.next() < 0.1 ? random.between(-1, length - 1) : null;
    app.files.write = async (path, bytes) => {
        while (random.next() < 0.5) await letWritesFinish();
        await write(path, bytes);
        if (path.includes('step-')) writtenStep++;
    };
    for (let round = 0; round < 250; round++) {
        randomAction(app.document, random);
        t.mock.timers.tick(5000);
        if (random.next() < 0.5) app.handle.flush();
        const unfinished = app.document.begin('tree');
        unfinished.edit.setLayerOrder([]);
        for (let wait = random.between(1, 6); wait > 0; wait--) await letWritesFinish();
        const expected = states[writtenStep];
        const reopening = round % 3 === 0 && restart(app.files.contents, app.id);
        unfinished.cancel();
        if (reopening)
            assert.equal(stateOf((await reopening).document), expected, `round ${round}`);
    }
    app.files.fault = null;
    await letWritesFinish();
    assert.ok(await app.handle.close());
    assert.equal(stateOf((await restart(app.files.contents, app.id)).document), states.pop());
});
