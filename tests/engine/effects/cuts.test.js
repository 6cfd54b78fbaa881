import assert from 'node:assert/strict';
import { test } from 'node:test';

import { cutSignature, hasCuts, rowsAfterCuts } from '../../../engine/cuts/cuts.js';
import { packChunk } from '../../../engine/project/chunk.js';
import { packOffset } from '../../../engine/project/lattice.js';
import { createLayer, createObject, seedLayer, volumeOf } from '../../../engine/project/project.js';
import { cutShape, storedShape } from '../../../engine/project/shape.js';
import { toLocal, toWorld, transformOf } from '../../../engine/project/transform.js';
import { fillBox } from '../../../engine/project/volume.js';
import { changeObject } from '../../../engine/tree/records.js';
import { chunksOf, contentsOf, openBoxes, storedCells, setBlock } from '../../support/projects.js';
import { seededRandom } from '../../support/random.js';

const cube = (from, to) => [Array(3).fill(from), Array(3).fill(to)];

function addCutter({ project, objectId, grey }, boxes, fields) {
    const layer = createLayer('Cutters');
    const cutter = createObject('Cutter', layer.id, {
        isCutter: true,
        cutTargets: [objectId],
        ...fields,
    });
    seedLayer(project, layer, [cutter]);
    for (const [min, max] of boxes) fillBox(volumeOf(project, cutter.id), min, max, grey);
    return cutter.id;
}

const change = (id, fields) => (edit) => changeObject(edit, id, fields);

const leftCells = (model) =>
    storedCells(model, (chunk) => rowsAfterCuts(model.project, model.objectId, chunk));
const removedCount = (model) => storedCells(model).length - leftCells(model).length;
const signatures = (model) =>
    chunksOf(model).map((chunk) => cutSignature(model.project, model.objectId, chunk));

/** Takes each centre to the world and asks each cutter about it. */
function slowLeftCells(model) {
    const { project, objectId } = model;
    const target = transformOf(project.objects.get(objectId));
    const cutters = [...project.objects.values()]
        .filter(({ isCutter, cutTargets }) => isCutter && cutTargets.includes(objectId))
        .map((cutter) => [transformOf(cutter), storedShape(project, cutter.id)]);
    return storedCells(model).filter((cell) => {
        const centre = toWorld(
            target,
            cell.map((value) => value + 0.5),
        ).map((value) => value + 1e-5);
        return !cutters.some(([transform, shape]) =>
            shape.has(...toLocal(transform, centre).map(Math.floor)),
        );
    });
}

test('cuts agree with a cell-by-cell reference through edits, undo, cancel and dry run', () => {
    let removed = 0;
    for (let seed = 1; seed <= 12; seed++) {
        const random = seededRandom(seed);
        const triple = (low, high) => [0, 1, 2].map(() => random.between(low, high));
        const box = () => {
            const min = triple(-40, 8);
            return [min, min.map((value) => value + random.between(1, 44))];
        };
        const model = openBoxes(
            [
                [-34, -3, -2],
                [34, 3, 2],
            ],
            [
                [-2, -34, -2],
                [2, 34, 2],
            ],
            [
                [-1, -1, -34],
                [1, 1, 34],
            ],
        );
        const { document, objectId, grey } = model;
        const ids = [
            objectId,
            addCutter(model, [box(), box(), box()]),
            addCutter(model, [box(), cube(-2, 3)]),
        ];
        const place = () =>
            change(random.pick(ids), {
                position: triple(-6, 6),
                rotation: triple(0, 3),
                scale: random.pick([1, 1, 1, 2, 0.5, 0.1, 3, 1.5]),
            });
        const scatter = () => (edit) => {
            const id = random.pick(ids);
            for (let count = 0; count < 60; count++)
                setBlock(edit, id, ...triple(-4, 4), random.pick([0, grey]));
        };
        const check = () =>
            assert.equal(
                leftCells(model).join(' '),
                slowLeftCells(model).join(' '),
                `seed ${seed}`,
            );
        const actions = [
            (command) => document.run('edit', command),
            (command) => document.run('edit', command),
            (command) => document.dryRun(command, check),
            (command) => {
                const open = document.begin('drag');
                command(open.edit);
                check();
                open.cancel();
            },
            () => document.undo(),
            () => chunksOf(model).forEach(packChunk),
        ];
        for (let step = 0; step < 12; step++) {
            random.pick(actions)(random.pick([place, place, scatter])());
            check();
            removed += removedCount(model);
        }
    }
    assert.ok(removed > 10000);
});

test('the hole follows its cutter, and stored blocks never change', () => {
    const model = openBoxes(cube(0, 8));
    const { document, project, objectId } = model;
    const cutterId = addCutter(model, [
        [
            [1, -1, 1],
            [3, 9, 3],
        ],
    ]);
    const shape = cutShape(project, objectId);
    const before = contentsOf(project).objects[0];
    assert.deepEqual([shape.has(1, 4, 1), shape.has(4, 4, 1)], [false, true]);
    document.run('move', change(cutterId, { position: [3, 0, 0] }));
    assert.deepEqual([shape.has(1, 4, 1), shape.has(4, 4, 1)], [true, false]);
    assert.equal(removedCount(model), 32);
    assert.deepEqual(contentsOf(project).objects[0], before);
});

test('a hidden or pushed cutter cuts the same, and an unflagged or deleted one not at all', () => {
    const model = openBoxes(cube(0, 4));
    const { document, project, objectId } = model;
    const cutterId = addCutter(model, [cube(0, 2)]);
    const before = signatures(model);
    document.run('hide', change(cutterId, { visible: false }));
    document.run('push', (edit) => edit.setOffset(cutterId, 2, 2, 2, packOffset(0, -16, 0)));
    assert.equal(removedCount(model), 8);
    assert.deepEqual(signatures(model), before);
    for (const command of [
        change(cutterId, { isCutter: false }),
        (edit) => edit.setObject(cutterId, null),
    ]) {
        document.run('unlink', command);
        assert.deepEqual([hasCuts(project, objectId), signatures(model)], [false, ['']]);
        assert.equal(removedCount(model), 0);
        document.undo();
        assert.ok(hasCuts(project, objectId));
    }
});

test('only the chunks that a cutter reaches have a signature, and it follows the cutter', () => {
    const model = openBoxes([
        [0, 0, 0],
        [64, 2, 2],
    ]);
    const { document, objectId, grey } = model;
    const cutterId = addCutter(model, [cube(0, 1)]);
    const seen = [signatures(model)];
    document.run('erase', (edit) => setBlock(edit, cutterId, 0, 0, 0, 0));
    seen.push(signatures(model));
    // The cutter's chunk is made again, and reaches the same revision with another block.
    document.run('place', (edit) => setBlock(edit, cutterId, 1, 0, 0, grey));
    seen.push(signatures(model));
    document.run('move', change(objectId, { position: [-3, 0, 0] }));
    seen.push(signatures(model));
    assert.equal(new Set(seen.map(([near]) => near)).size, 4);
    assert.deepEqual(
        seen.map(([, far]) => far),
        ['', '', '', ''],
    );
});

test('a cut far from the origin, by a cutter turned about, takes the same cells', () => {
    const far = 2 ** 20 - 8;
    const model = openBoxes(cube(far, far + 4));
    const position = [far + 2, far + 2, far + 2];
    const cutterId = addCutter(model, [cube(-1, 1)], { position, scale: 0.5 });
    const before = leftCells(model);
    assert.equal(removedCount(model), 1);
    model.document.run('turn', change(cutterId, { rotation: [2, 1, 0] }));
    assert.deepEqual(leftCells(model), before);
});
