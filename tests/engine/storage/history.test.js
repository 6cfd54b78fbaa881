import assert from 'node:assert/strict';
import { test } from 'node:test';

import { WRITEBACK_MS } from '../../../data/storage/garbage.js';
import { blockCount } from '../../../engine/project/bounds.js';
import { addObject, deleteObject } from '../../../engine/tree/objects.js';
import { contentsOf, openBoxes, openSpans, setBlock } from '../../support/projects.js';
import { seededRandom } from '../../support/random.js';
import { ACTION_KINDS, randomAction } from '../../support/randomActions.js';
import {
    bytesIn,
    restart,
    stopClock,
    letWritesFinish,
    stateOf,
    storeAndOpen,
} from '../../support/storage.js';

/** Quits, with or without warning, and checks that all is as it was. */
async function quitAndReopen(app, random) {
    await (random.next() < 0.5 ? app.handle.close() : letWritesFinish());
    const next = await restart(app.files.contents, app.id);
    assert.equal(stateOf(next.document), stateOf(app.document));
    assert.equal(next.project.updatedAt, app.project.updatedAt);
    await app.handle.close();
    return next;
}

test('through any actions and restarts, undoing all gives the start and redoing all the end', async (t) => {
    stopClock(t);
    const made = new Set();
    for (const seed of [1, 2, 3]) {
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
            t.mock.timers.tick(3000);
            await letWritesFinish();
            await perhapsRestart();
        }
        while (await app.document.redo());
        const end = contentsOf(app.project);
        while (await app.document.undo()) await perhapsRestart();
        assert.deepEqual(contentsOf(app.project), start, `seed ${seed}`);
        while (await app.document.redo()) await perhapsRestart();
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
    while (await app.document.undo()) undone++;
    assert.equal(undone, 500);
    assert.equal(blockCount(app.project), 120);
    app = await quitAndReopen(app, random);
    while (await app.document.redo());
    assert.equal(blockCount(app.project), 620);
    await app.handle.close();
});

test('once undo is full, neither the folder nor the volumes grow', async (t) => {
    stopClock(t);
    const { project, grey } = openBoxes();
    const app = await storeAndOpen(project);
    const peaks = [];
    for (let round = 0; round < 750; round++) {
        const id = app.document.run('add', (edit) => addObject(edit, project.layerOrder[0], 'Box'));
        app.document.run('paint', (edit) => {
            setBlock(edit, id, 0, 0, 0, grey);
            edit.draftTile(id, 0, 0, 0, 0).texels.fill(grey, round % 128, 128 + round / 128);
        });
        t.mock.timers.tick(10000);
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

test("a deleted object's blocks are kept only while undo can bring them back", async (t) => {
    stopClock(t);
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
    while (await undone.document.undo());
    assert.equal(blockCount(undone.project), 630);
    await undone.handle.close();

    app = await restart(app.files.contents, app.id);
    for (let save = 0; save < 2; save++) {
        addOne();
        t.mock.timers.tick(WRITEBACK_MS);
        await app.handle.flush();
        assert.equal(app.project.volumes.has(objectId), false);
    }
    assert.equal(isOnDisk(), false);
});

/** A project of 8 steps that each repaint a 128x128 floor, reopened. */
async function openWithLargeSteps() {
    const { project, objectId } = openSpans([0, 0, 0, 128, 1, 128]);
    const first = await storeAndOpen(project);
    const states = [contentsOf(first.project)];
    for (let step = 0; step < 8; step++) {
        first.document.run('fill', (edit) => {
            const colour = edit.colourIndex({ rgb: step });
            for (let at = 0; at < 128 * 128; at++)
                setBlock(edit, objectId, at & 127, 0, at >> 7, colour);
            for (let at = 0; at < 600; at++) {
                const { texels } = edit.draftTile(objectId, at & 127, 0, at >> 7, 2);
                texels
                    .fill(0)
                    .fill(colour, 0, 1 + (at % 200))
                    .fill(colour, 250, 251 + at / 200);
            }
        });
        states.push(contentsOf(first.project));
    }
    await first.handle.close();
    return { first, states, app: await restart(first.files.contents, first.id) };
}

const inMemory = ({ document }) => document.history.patches.filter(({ load }) => !load).length;

test('steps stay on disk until they are needed, and quick repeats of undo all count', async () => {
    const { first, app, states } = await openWithLargeSteps();
    assert.ok(inMemory(first) > 0 && inMemory(first) < 5, 'an open project lets old steps go');
    assert.deepEqual([inMemory(app), app.document.history.patches.length], [0, 8]);

    const { undo, redo } = app.document;
    const moved = await Promise.all([undo, undo, redo, undo, undo, undo, undo].map((at) => at()));
    assert.deepEqual([moved.every(Boolean), app.document.history.cursor], [true, 3]);
    assert.deepEqual(contentsOf(app.project), states[3]);
    const rest = await Promise.all([undo(), undo(), undo(), undo(), redo()]);
    assert.deepEqual(rest, [true, true, true, false, true]);
    assert.deepEqual(contentsOf(app.project), states[1]);
    await app.handle.close();
    assert.ok(inMemory(app) < 5);
});

test('an edit drops the undos that still wait, and builds on what was in sight', async () => {
    const { project, objectId, grey } = openBoxes();
    const place = ({ document }, x) =>
        document.run('place', (edit) => setBlock(edit, objectId, x, 0, 0, grey));
    const first = await storeAndOpen(project);
    [0, 1].forEach((x) => place(first, x));
    await first.handle.close();
    const app = await restart(first.files.contents, first.id);
    const waiting = [app.document.undo(), app.document.undo()];
    place(app, 2);
    assert.deepEqual(await Promise.all(waiting), [false, false]);
    assert.deepEqual([blockCount(app.project), app.document.history.cursor], [3, 3]);
    await app.handle.close();
});

test('a step of more records than a page holds is replayed and undone whole', async () => {
    const first = await storeAndOpen(openBoxes().project);
    const start = contentsOf(first.project);
    first.document.run('add', (edit) => {
        for (let at = 0; at < 1100; at++)
            addObject(edit, first.project.layerOrder[0], `Post ${at}`);
    });
    await first.handle.close();
    const app = await restart(first.files.contents, first.id);
    await app.document.undo();
    assert.deepEqual(contentsOf(app.project), start);
    await app.document.redo();
    assert.deepEqual(contentsOf(app.project), contentsOf(first.project));
    await app.handle.close();
});
