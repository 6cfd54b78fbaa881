import assert from 'node:assert/strict';
import { test } from 'node:test';

import { blockCount } from '../../../engine/project/bounds.js';
import { addObject, deleteObject } from '../../../engine/tree/objects.js';
import { contentsOf, openBoxes, setBlock } from '../../support/projects.js';
import { seededRandom } from '../../support/random.js';
import { ACTION_KINDS, randomAction } from '../../support/randomActions.js';
import { bytesIn, restart, letWritesFinish, stateOf, storeAndOpen } from '../../support/storage.js';

/** Quits, with or without warning, and checks that all is as it was. */
async function quitAndReopen(app, random) {
    await (random.next() < 0.5 ? app.handle.close() : letWritesFinish());
    const next = await restart(app.files.contents, app.id);
    assert.equal(stateOf(next.document), stateOf(app.document));
    assert.equal(next.project.updatedAt, app.project.updatedAt);
    await app.handle.close();
    return next;
}

test('through any actions and restarts, undoing all gives the start and redoing all the end', async () => {
    const made = new Set();
    for (const seed of [1, 2, 3, 4]) {
        const random = seededRandom(seed);
        let app = await storeAndOpen(
            openBoxes([
                [-2, -2, -2],
                [1, 0, 1],
            ]).project,
        );
        async function perhapsRestart() {
            const chance = random.next();
            if (chance < 0.04) app = await quitAndReopen(app, random);
            else if (chance < 0.2) await app.handle.flush();
        }
        const start = contentsOf(app.project);
        for (let action = 0; action < 200; action++) {
            made.add(randomAction(app.document, random));
            await perhapsRestart();
        }
        while (app.document.redo());
        const end = contentsOf(app.project);
        while (app.document.undo()) await perhapsRestart();
        assert.deepEqual(contentsOf(app.project), start, `seed ${seed}`);
        while (app.document.redo()) await perhapsRestart();
        assert.deepEqual(contentsOf(app.project), end, `seed ${seed}`);
        await app.handle.close();
    }
    assert.deepEqual(
        ACTION_KINDS.filter((kind) => !made.has(kind)),
        ['abandon'],
    );
});

test('undo keeps 500 steps across restarts', async () => {
    const random = seededRandom(6);
    const { project, objectId, grey } = openBoxes();
    let app = await storeAndOpen(project);
    for (let x = 0; x < 620; x++) {
        app.document.run('place', (edit) => setBlock(edit, objectId, x, 0, 0, grey));
        if (x % 155 === 154) app = await quitAndReopen(app, random);
    }
    let undone = 0;
    while (app.document.undo()) undone++;
    assert.equal(undone, 500);
    assert.equal(blockCount(app.project), 120);
    app = await quitAndReopen(app, random);
    while (app.document.redo());
    assert.equal(blockCount(app.project), 620);
    await app.handle.close();
});

test('once undo is full, neither the folder nor the volumes grow', async () => {
    const { project, grey } = openBoxes();
    const app = await storeAndOpen(project);
    const peaks = [];
    for (let round = 0; round < 750; round++) {
        const id = app.document.run('add', (edit) => addObject(edit, project.layerOrder[0], 'Box'));
        app.document.run('paint', (edit) => {
            setBlock(edit, id, 0, 0, 0, grey);
            edit.draftTile(id, 0, 0, 0, 0).texels.fill(grey, round % 128, 128 + round / 128);
        });
        if (round % 3 === 0) await app.handle.flush();
        app.document.run('delete', (edit) => deleteObject(edit, id));
        app.document.undo();
        app.document.redo();
        const { contents } = app.files;
        const now = [contents.size, bytesIn(contents), app.project.volumes.size];
        const third = Math.floor(round / 250);
        peaks[third] = now.map((value, at) => Math.max(value, peaks[third]?.[at] ?? 0));
    }
    await app.handle.close();
    peaks[2].forEach((peak, at) => assert.ok(peak <= peaks[1][at] * 1.02, peaks.join(' / ')));
});

test("a deleted object's blocks are kept only while undo can bring them back", async () => {
    const { project, objectId } = openBoxes([
        [0, 0, 0],
        [70, 3, 3],
    ]);
    let app = await storeAndOpen(project);
    const addOne = () =>
        app.document.run('add', (edit) => addObject(edit, project.layerOrder[0], 'A'));
    const storedChunk = `chunk/${objectId}/0",[`;
    const isOnDisk = () =>
        [...app.files.contents.values()].some((bytes) => Buffer.from(bytes).includes(storedChunk));
    app.document.run('delete', (edit) => deleteObject(edit, objectId));
    for (let step = 0; step < 499; step++) addOne();
    await app.handle.close();

    assert.ok(isOnDisk());

    const undone = await restart(app.files.contents, app.id);
    while (undone.document.undo());
    assert.equal(blockCount(undone.project), 630);
    await undone.handle.close();

    app = await restart(app.files.contents, app.id);
    for (let save = 0; save < 2; save++) {
        addOne();
        await app.handle.flush();
        assert.equal(app.project.volumes.has(objectId), false);
    }
    assert.equal(isOnDisk(), false);
});
