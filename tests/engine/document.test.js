import assert from 'node:assert/strict';
import { test } from 'node:test';

import { UNDO_LIMIT } from '../../engine/history/document.js';
import { blockCount, worldBounds } from '../../engine/project/bounds.js';
import { packChunk } from '../../engine/project/chunk.js';
import { chunkKeyAt, chunkOrigin, packOffset } from '../../engine/project/lattice.js';
import { paletteIndex } from '../../engine/project/palette.js';
import { volumeOf } from '../../engine/project/project.js';
import { storedShape } from '../../engine/project/shape.js';
import { contentsOf, openBoxes, setBlock } from '../support/projects.js';
import { seededRandom } from '../support/random.js';

const ONE_BLOCK = [
    [0, 0, 0],
    [1, 1, 1],
];

test('chunk keys give back their origin over the whole coordinate range', () => {
    const random = seededRandom(1);
    for (let round = 0; round < 2000; round++) {
        const cell = [0, 1, 2].map(() => random.pick([-1, 1]) * random.pick([0, 1, 33, 2 ** 20]));
        assert.deepEqual(
            chunkOrigin(chunkKeyAt(...cell)),
            cell.map((value) => value & ~31),
        );
    }
});

test('random writes match a plain map through packing, and undo and redo retrace them', () => {
    const { document, project, objectId } = openBoxes();
    const random = seededRandom(2);
    const expected = new Map();
    const start = contentsOf(project);
    for (let step = 0; step < 60; step++) {
        document.run('place', (edit) => {
            for (let write = 0; write < 80; write++) {
                const cell = [random.between(-3, 34), random.between(-1, 2), random.between(0, 3)];
                const rgb = random.between(0, 900);
                const colour = rgb < 200 ? 0 : paletteIndex(project.palette, { rgb });
                setBlock(edit, objectId, ...cell, colour);
                edit.setOffset(objectId, ...cell, packOffset(random.between(-1, 1), 0, 0));
                expected.set(cell.join(), colour);
            }
        });
        if (step % 7 === 0) volumeOf(project, objectId).chunks.forEach(packChunk);
    }
    const shape = storedShape(project, objectId);
    for (const [cell, colour] of expected) {
        assert.equal(shape.colour(...cell.split(',').map(Number)), colour);
    }
    assert.equal(blockCount(project), [...expected.values()].filter(Boolean).length);
    const end = contentsOf(project);
    while (document.undo());
    assert.deepEqual(contentsOf(project), start);
    while (document.redo());
    assert.deepEqual(contentsOf(project), end);
});

test('only the latest steps are kept', () => {
    const { document, project, objectId, grey } = openBoxes();
    for (let x = 0; x < UNDO_LIMIT + 3; x++) {
        document.run('place', (edit) => setBlock(edit, objectId, x, 0, 0, grey));
    }
    while (document.undo());
    assert.deepEqual(worldBounds(project, project.objects.values()).max, [3, 1, 1]);
});

test('a cancelled stroke, a dry run and a refused edit leave no trace', () => {
    const { document, project, objectId, grey } = openBoxes(ONE_BLOCK);
    const start = contentsOf(project);
    const stroke = document.begin('paint');
    stroke.edit.draftTile(objectId, 0, 0, 0, 2).texels.fill(grey);
    stroke.cancel();
    const place = (edit) => setBlock(edit, objectId, 40, 0, 0, grey);
    assert.equal(
        document.dryRun(place, () => blockCount(project)),
        2,
    );
    const placeThenRename = (edit) => {
        place(edit);
        edit.setObject(objectId, { ...project.objects.get(objectId), locked: true });
        edit.setObject(objectId, { ...project.objects.get(objectId), name: 'Other' });
    };
    assert.throws(() => document.run('place', placeThenRename), { code: 'common.locked' });
    assert.deepEqual(contentsOf(project), start);
    assert.equal(document.history.patches.length, 0);
});

test('equal tiles share one array, and erasing a block keeps its tiles for undo', () => {
    const { document, project, objectId, grey } = openBoxes(ONE_BLOCK);
    const shape = storedShape(project, objectId);
    document.run('paint', (edit) => {
        for (const face of [0, 1]) edit.draftTile(objectId, 0, 0, 0, face).texels[9] = grey;
    });
    assert.equal(shape.tile(0, 0, 0, 0), shape.tile(0, 0, 0, 1));
    document.run('erase', (edit) => setBlock(edit, objectId, 0, 0, 0, 0));
    assert.equal(shape.tile(0, 0, 0, 0), null);
    document.undo();
    assert.equal(shape.tile(0, 0, 0, 0)[9], grey);
});
