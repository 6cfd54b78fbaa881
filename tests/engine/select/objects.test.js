import assert from 'node:assert/strict';
import { test } from 'node:test';

import { countCutCells } from '../../../engine/cuts/cuts.js';
import { runToEnd } from '../../../engine/jobs.js';
import { frustumOf, objectsInside } from '../../../engine/picking/frustum.js';
import { worldBounds } from '../../../engine/project/bounds.js';
import { pivotPoint } from '../../../engine/project/pivot.js';
import { volumeOf } from '../../../engine/project/project.js';
import { eraseBlocks } from '../../../engine/sculpt/erase.js';
import { placeBlocks } from '../../../engine/sculpt/place.js';
import { addObjectsFrom } from '../../../engine/tree/addFrom.js';
import { toggleCutTarget } from '../../../engine/tree/cutters.js';
import { duplicateObjects } from '../../../engine/tree/duplicate.js';
import { addEffect } from '../../../engine/tree/effects.js';
import { flipObjects } from '../../../engine/tree/flip.js';
import { mergeObjects } from '../../../engine/tree/merge.js';
import { addObject, deleteObject, renameObject } from '../../../engine/tree/objects.js';
import * as placement from '../../../engine/tree/placement.js';
import { changeObject } from '../../../engine/tree/records.js';
import { add } from '../../../engine/vector.js';
import { frame, rayThrough, toScreen } from '../../../viewport/camera.js';
import { describeBlocks, faultsOf, openPart } from '../../support/blockModel.js';
import { contentsOf, openBoxes, openSpans } from '../../support/projects.js';
import { seededRandom } from '../../support/random.js';
import { finish } from '../../support/treeEdits.js';

function withCommands(model) {
    const { project, document } = model;
    const run = (command, ...args) =>
        document.run('test', (edit) => finish(command(edit, ...args)));
    const boxOf = (...ids) =>
        worldBounds(
            project,
            ids.map((id) => project.objects.get(id)),
        );
    function addBox(name, min, max) {
        const id = run(addObject, project.layerOrder[0], name);
        run((edit) => placeBlocks(edit, id, { min, max }, edit.colourIndex({ rgb: 0xff0000 })));
        return id;
    }
    return { ...model, run, boxOf, addBox };
}

const openProp = (seed) => withCommands(openPart(seededRandom(seed)));
const openPlank = () => withCommands(openSpans([-3, 0, 7, 2, 1, 9]));

test('position says where an object stands, and turning and scaling leave it there', () => {
    const { project, objectId, run, boxOf } = openPlank();
    assert.deepEqual(placement.standingPoint(project, project.objects.get(objectId)), [-3, 0, 7]);
    run(placement.setCoordinate, objectId, 0, 5);
    const start = { min: [5, 0, 7], max: [10, 1, 9] };
    assert.deepEqual(boxOf(objectId), start);
    const turned = [
        [5, 0, 7, 10, 2, 8],
        [6, 0, 6, 8, 1, 11],
        [7, 0, 7, 8, 5, 9],
    ];
    for (const axis of [0, 1, 2]) {
        const record = project.objects.get(objectId);
        run(placement.turnObjects, [objectId], axis);
        assert.deepEqual(Object.values(boxOf(objectId)).flat(), turned[axis]);
        for (let turn = 1; turn < 4; turn++) run(placement.turnObjects, [objectId], axis);
        assert.deepEqual(project.objects.get(objectId), record);
    }
    run(placement.setScale, objectId, 3);
    assert.deepEqual(boxOf(objectId), { min: [0, 0, 5], max: [15, 3, 11] });
    run(placement.setScale, objectId, 0.1);
    assert.deepEqual(placement.standingPoint(project, project.objects.get(objectId)), [7, 0, 7]);
    run(placement.setScale, objectId, 1);
    assert.deepEqual(boxOf(objectId), start);
});

test("turns and flips go by the world's axes, however an object lies, and keep all its detail", () => {
    const random = seededRandom(5);
    const { project, objectId, run, boxOf } = openProp(5);
    const ids = [objectId, ...run(duplicateObjects, [objectId], [9, 2, 4])];
    run(placement.turnObjects, [ids[1]], 2);
    for (let step = 0; step < 12; step++) {
        const axis = random.between(0, 2);
        const [next, last] = [(axis + 1) % 3, (axis + 2) % 3];
        const { min, max } = boxOf(...ids);
        const flipped = (point) =>
            point.map((at, on) => (on === axis ? min[on] + max[on] - at : at));
        const mirrored = describeBlocks(project, ids, flipped);
        const start = contentsOf(project);
        run(flipObjects, ids, axis);
        assert.deepEqual(describeBlocks(project, ids), mirrored);
        run(flipObjects, ids, axis);
        assert.deepEqual(contentsOf(project), start);

        const turn = (point) =>
            point.map(
                (at, on) =>
                    [at - min[on], max[last] - point[last], point[next] - min[next]][
                        (on - axis + 3) % 3
                    ],
            );
        const turned = describeBlocks(project, ids, turn);
        run(placement.turnObjects, ids, axis);
        const corner = boxOf(...ids).min;
        assert.deepEqual(
            describeBlocks(project, ids, (point) => point.map((at, on) => at - corner[on])),
            turned,
        );
        assert.ok(corner.every(Number.isInteger) && corner[1] === min[1]);
    }
});

test("the pivot is the middle of the base, or as chosen, or an older object's own origin", () => {
    const { project, objectId } = openPlank();
    const object = { ...project.objects.get(objectId), position: [10, 0, 0] };
    const pivots = [object.pivot, 'centre', 'corner', 'world', undefined];
    assert.deepEqual(
        pivots.map((pivot) => pivotPoint(project, { ...object, pivot })),
        [
            [9.5, 0, 8],
            [9.5, 0.5, 8],
            [7, 0, 7],
            [0, 0, 0],
            [10, 0, 0],
        ],
    );
});

test('a copy shares its chunks until either side is edited, and neither then changes the other', () => {
    const { project, document, objectId, run, boxOf } = openProp(2);
    run(renameObject, objectId, 'Barrel');
    const start = contentsOf(project);
    const original = describeBlocks(project, [objectId]);
    const [copyId] = run(duplicateObjects, [objectId], [0, 0, 0]);
    const [thirdId] = run(duplicateObjects, [copyId], [0, 0, 0]);
    assert.deepEqual(
        [copyId, thirdId].map((id) => project.objects.get(id).name),
        ['Barrel 2', 'Barrel 3'],
    );
    volumeOf(project, objectId).chunks.forEach((chunk, key) =>
        assert.equal(volumeOf(project, thirdId).chunks.get(key), chunk),
    );
    assert.ok(JSON.stringify(document.history.patches.at(-1)).length < 700);

    const { min, max } = boxOf(objectId);
    run(eraseBlocks, copyId, { min, max: add(max, [-2, 0, 0]) });
    assert.deepEqual(describeBlocks(project, [objectId]), original);
    run((edit) => {
        placeBlocks(edit, objectId, { min: add(min, [0, 9, 0]), max: add(max, [0, 9, 0]) }, 1);
        edit.draftTile(objectId, ...add(min, [0, 9, 0]), 2).texels.fill(1);
    });
    assert.deepEqual(describeBlocks(project, [thirdId]), original);
    const end = contentsOf(project);
    for (let step = 0; step < 4; step++) document.undo();
    assert.deepEqual(contentsOf(project), start);
    while (document.redo());
    assert.deepEqual(contentsOf(project), end);
});

test('merging keeps turned objects as they stand, and refuses those that cannot share a grid', () => {
    const { project, objectId, run } = openProp(6);
    const [copyId] = run(duplicateObjects, [objectId], [40, 3, 0]);
    run(placement.turnObjects, [copyId], 0);
    run(placement.turnObjects, [objectId], 1);
    const both = describeBlocks(project, [objectId, copyId]);
    const record = project.objects.get(copyId);
    for (const [code, fields] of [
        ['select.mergeScale', { scale: 2 }],
        ['select.mergeGrid', { position: [0.5, 0, 0] }],
        ['select.mergeCutter', { isCutter: true }],
    ]) {
        run(changeObject, copyId, fields);
        assert.throws(() => run(mergeObjects, objectId, [copyId]), { code });
        run(changeObject, copyId, record);
    }
    run(mergeObjects, objectId, [copyId]);
    assert.deepEqual([...project.objects.keys()], [objectId]);
    assert.deepEqual(describeBlocks(project, [objectId]), both);
    assert.deepEqual(faultsOf(project, objectId), []);
});

function openDrilledPlank() {
    const model = openPlank();
    const drill = model.addBox('Drill', [0, -1, 7], [1, 3, 9]);
    model.run(toggleCutTarget, drill, model.objectId);
    return { ...model, drill };
}

const PLANK = { min: [-3, 0, 7], max: [2, 1, 9] };

test('a copy of a cut object is cut alike, and a copy of a cutter cuts the same target', () => {
    const { project, objectId, drill, run } = openDrilledPlank();
    const [plankCopy, drillCopy] = run(duplicateObjects, [objectId], [0, 0, 5]);
    assert.deepEqual(project.objects.get(drillCopy).cutTargets, [plankCopy]);
    run(duplicateObjects, [drill], [-2, 0, 0]);
    assert.deepEqual(
        [objectId, plankCopy].map((id) => countCutCells(project, id, PLANK)),
        [4, 2],
    );
    run(mergeObjects, objectId, [plankCopy]);
    assert.equal(countCutCells(project, objectId, { ...PLANK, max: [2, 1, 14] }), 6);
});

test('nothing done to a cutter changes a locked target, and a cutter with none is solid', () => {
    const { project, objectId, drill, run } = openDrilledPlank();
    run(changeObject, objectId, { locked: true });
    for (const command of [
        [deleteObject, drill],
        [placement.moveObjects, [drill], [1, 0, 0]],
        [placement.turnObjects, [drill], 1],
        [placement.setScale, drill, 2],
        [flipObjects, [drill], 0],
        [duplicateObjects, [drill], [1, 0, 0]],
        [eraseBlocks, drill, PLANK],
    ]) {
        assert.throws(() => run(...command), {
            code: 'common.locked',
            values: { name: 'Object 1' },
        });
    }
    run(renameObject, drill, 'Bit');
    run(changeObject, objectId, { locked: false });
    run(toggleCutTarget, drill, objectId);
    assert.equal(project.objects.get(drill).isCutter, false);
});

test('a box round two props takes them, and not the floor beneath', () => {
    const { project, addBox } = withCommands(openSpans([-12, -1, -12, 12, 0, 12]));
    const props = [addBox('A', [-3, 0, 0], [-1, 3, 2]), addBox('B', [1, 0, -2], [3, 3, 0])];
    addBox('C', [8, 0, -10], [10, 3, -8]);
    const size = { width: 800, height: 600 };
    for (const orthographic of [false, true]) {
        const camera = frame({ min: [-12, 0, -12], max: [12, 3, 12] }, size, { orthographic });
        const [from, to] = [
            [-3, 3, 2],
            [3, 0, -2],
        ].map((point) => toScreen(camera, size, point));
        const corners = [
            [from.x, from.y - 20],
            [to.x, from.y - 20],
            [to.x, to.y + 20],
            [from.x, to.y + 20],
        ];
        const frustum = frustumOf(corners.map(([x, y]) => rayThrough(camera, size, { x, y })));
        const inside = runToEnd(objectsInside(project, [...project.objects.values()], frustum));
        assert.deepEqual(
            inside.map(({ id }) => id),
            props,
        );
    }
});

test("Add from brings another project's objects, cuts and effects, as one step", () => {
    const source = openProp(8);
    const { project, document, run } = openPlank();
    const start = contentsOf(project);
    const [lone] = run(
        addObjectsFrom,
        { ...source.project, name: 'Barrel' },
        project.layerOrder[0],
    );
    assert.deepEqual([project.objects.get(lone).name, project.layerOrder.length], ['Barrel', 1]);
    assert.deepEqual(
        describeBlocks(project, [lone]),
        describeBlocks(source.project, [source.objectId]),
    );
    document.undo();

    source.run(toggleCutTarget, source.addBox('Drill', [0, 0, 0], [1, 50, 1]), source.objectId);
    source.run(addEffect, source.project.layerOrder[0], 'bevel');
    const [drill, part] = run(addObjectsFrom, source.project, project.layerOrder[0]);
    assert.deepEqual(project.objects.get(drill).cutTargets, [part]);
    const layer = project.layers.get(project.objects.get(part).layerId);
    assert.deepEqual([layer.name, layer.effects.length], ['Layer 2', 1]);
    document.undo();
    assert.deepEqual(contentsOf(project), start);
    assert.throws(() => run(addObjectsFrom, openBoxes().project, null), {
        code: 'select.nothingToAdd',
    });
});
