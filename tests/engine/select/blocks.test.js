import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as selected from '../../../engine/blocks/blockSelection.js';
import { joinedMask } from '../../../engine/blocks/joinedMask.js';
import {
    boxMask,
    colourMask,
    listMask,
    maskDifference,
    maskUnion,
    wholeMask,
} from '../../../engine/blocks/mask.js';
import { maskSurface } from '../../../engine/blocks/maskSurface.js';
import {
    flipInPlace,
    gridTransform,
    translation,
    turnInPlace,
} from '../../../engine/geometry/orientation.js';
import { runToEnd } from '../../../engine/jobs.js';
import { blocksInside, frustumOf } from '../../../engine/picking/frustum.js';
import { cellAt, chunkOrigin, FACE_NORMALS } from '../../../engine/project/lattice.js';
import { volumeOf } from '../../../engine/project/project.js';
import { storedShape } from '../../../engine/project/shape.js';
import { toWorld, transformOf } from '../../../engine/project/transform.js';
import { mergeObjects } from '../../../engine/tree/merge.js';
import { changeObject } from '../../../engine/tree/records.js';
import { add, cross, dot } from '../../../engine/vector.js';
import { frame, rayThrough, toScreen } from '../../../viewport/camera.js';
import { cellsOf, describeBlocks, faultsOf, openPart } from '../../support/blockModel.js';
import { contentsOf, openSpans } from '../../support/projects.js';
import { seededRandom } from '../../support/random.js';

const ORIENTATIONS = FACE_NORMALS.flatMap((x) =>
    FACE_NORMALS.filter((y) => dot(x, y) === 0).flatMap((y) =>
        FACE_NORMALS.filter((z) => dot(cross(x, y), z) !== 0).map((z) => [x, y, z]),
    ),
);

const select = ({ project, objectId }, maskOf, ...args) =>
    runToEnd(
        selected.selectBlocks(objectId, runToEnd(maskOf(volumeOf(project, objectId), ...args))),
    );

const listed = (mask) =>
    [...runToEnd(listMask(mask))]
        .flatMap(([key, indexes]) =>
            indexes.map((index) => String(cellAt(chunkOrigin(key), index))),
        )
        .sort();

const halfOf = (model) => select(model, boxMask, { min: [-9, 0, -9], max: [1, 99, 9] });

test('a pushed, painted part keeps every corner and texel in all 48 orientations', () => {
    assert.equal(ORIENTATIONS.length, 48);
    const random = seededRandom(1);
    const model = openPart(random);
    const { project, document, objectId, run } = model;
    const start = contentsOf(project);
    assert.ok(
        ['corner', 'texel'].every(
            (word) =>
                describeBlocks(project, [objectId]).filter((line) => line.startsWith(word)).length >
                20,
        ),
    );
    for (const axes of ORIENTATIONS) {
        const shift = [0, 1, 2].map(() => random.between(-3, 3));
        const move = ([x, y, z]) =>
            shift.map((at, on) => at + x * axes[0][on] + y * axes[1][on] + z * axes[2][on]);
        const expected = describeBlocks(project, [objectId], move);
        run(selected.moveBlocks, select(model, wholeMask), gridTransform(axes, shift));
        assert.deepEqual(describeBlocks(project, [objectId]), expected, String(axes));
        assert.deepEqual(faultsOf(project, objectId), []);
        document.undo();
        assert.deepEqual(contentsOf(project), start);
    }
});

test('two flips, four turns, a move and back, or a split and a merge give the start', () => {
    for (let seed = 1; seed <= 5; seed++) {
        const model = openPart(seededRandom(seed));
        const { project, objectId, run } = model;
        const start = contentsOf(project);
        const flip = ({ bounds }) => flipInPlace(bounds, seed % 3);
        const turn = ({ bounds }) => turnInPlace(bounds, seed % 3);
        const [over, away, back] = [
            [2, 0, 0],
            [40, 0, 0],
            [-42, 0, 0],
        ].map((by) => () => translation(by));
        for (const steps of [
            [flip, flip],
            [turn, turn, turn, turn],
            [over, away, back],
        ]) {
            let blocks = halfOf(model);
            for (const step of steps) blocks = run(selected.moveBlocks, blocks, step(blocks));
            assert.deepEqual(contentsOf(project), start);
        }
        const whole = describeBlocks(project, [objectId]);
        const partId = run(selected.splitOffBlocks, halfOf(model), 'Part');
        assert.deepEqual(describeBlocks(project, [objectId, partId]), whole);
        assert.deepEqual(
            [objectId, partId].flatMap((id) => faultsOf(project, id)),
            [],
        );
        assert.equal(run(mergeObjects, objectId, [partId]), false);
        assert.deepEqual(contentsOf(project), start);
    }
});

test('blocks dropped among others take their corners, and none is ever invalid', () => {
    let changes = 0;
    for (let seed = 1; seed <= 8; seed++) {
        const random = seededRandom(seed);
        const model = openPart(random);
        const { project, document, objectId, run } = model;
        const states = [contentsOf(project)];
        const first = document.history.cursor;
        for (let step = 0; step < 6; step++) {
            const blocks = halfOf(model);
            if (blocks === null) break;
            const turned = turnInPlace(blocks.bounds, random.between(0, 2));
            const shift = [0, 1, 2].map(() => random.between(-1, 2));
            const transform = gridTransform(turned.axes, add(turned.position, shift));
            const result = run(
                random.pick([selected.moveBlocks, selected.duplicateBlocks]),
                blocks,
                transform,
            );
            if (typeof result === 'string') assert.equal(result, 'sculpt.noRoom');
            else assert.equal(result.count, blocks.count);
            if (result.cornersChanged) changes++;
            assert.deepEqual(faultsOf(project, objectId), []);
            states[document.history.cursor - first] = contentsOf(project);
        }
        for (const state of states.slice(0, -1).reverse()) {
            document.undo();
            assert.deepEqual(contentsOf(project), state);
        }
        while (document.redo());
        assert.deepEqual(contentsOf(project), states.at(-1));
    }
    assert.ok(changes > 10);
});

test('a copy that is moved on gives back what it covered, and has its own corners again', () => {
    const model = openPart(seededRandom(3));
    const { project, objectId, run } = model;
    const moved = (point, [x]) => (x < 1 ? add(point, [50, 0, 0]) : null);
    const expected = [
        ...describeBlocks(project, [objectId]),
        ...describeBlocks(project, [objectId], moved),
    ];
    const copy = run(selected.duplicateBlocks, halfOf(model), translation([2, 0, 0]));
    run(selected.moveBlocks, copy, translation([48, 0, 0]));
    assert.deepEqual(describeBlocks(project, [objectId]), expected.sort());
});

test('recolouring keeps corners and paint, and deleting leaves the rest as it was', () => {
    const model = openPart(seededRandom(4));
    const { project, objectId, run } = model;
    const details = () =>
        describeBlocks(project, [objectId]).filter((line) => !line.startsWith('block'));
    const before = details();
    const rest = describeBlocks(project, [objectId], (point, [x]) => (x < 1 ? null : point));
    const blocks = run(selected.recolourBlocks, halfOf(model), {
        rgb: 0x123456,
        material: 'metal',
    });
    assert.deepEqual(details(), before);
    const index = project.palette.entries.findIndex((entry) => entry?.rgb === 0x123456);
    assert.deepEqual(listed(select(model, colourMask, index).mask), listed(halfOf(model).mask));
    run(selected.removeSelectedBlocks, blocks);
    assert.deepEqual(describeBlocks(project, [objectId]), rest);
    assert.deepEqual(faultsOf(project, objectId), []);
});

test('a large move replaces whole chunks, and a small one lists its cells', () => {
    const model = openSpans([0, 0, 0, 70, 40, 70]);
    const move = (blocks, by) =>
        model.document.run('move', (edit) =>
            runToEnd(selected.moveBlocks(edit, blocks, translation(by))),
        );
    const lastChunks = () => model.document.history.patches.at(-1).chunks;
    move(select(model, boxMask, { min: [5, 39, 5], max: [6, 40, 6] }), [0, 1, 0]);
    assert.deepEqual(
        lastChunks().map(({ cells, replaced }) => [cells.length / 3, replaced]),
        [[2, undefined]],
    );
    assert.deepEqual(move(select(model, wholeMask), [-7, 3, 100]).bounds, {
        min: [-7, 3, 100],
        max: [63, 44, 170],
    });
    assert.ok(lastChunks().every(({ replaced }) => replaced));
    assert.equal(select(model, wholeMask).count, 70 * 40 * 70);
});

test('a joined part ends at a gap or an edge, and parts add to and take from a selection', () => {
    const { project, objectId } = openSpans(
        [-3, 0, 0, 40, 1, 1],
        [39, 1, 0, 40, 35, 1],
        [40, 35, 0, 42, 36, 1],
    );
    const partAt = (cell, limit = 99) => runToEnd(joinedMask(project, objectId, cell, { limit }));
    const [bar, tip] = [partAt([0, 0, 0]), partAt([41, 35, 0])];
    assert.deepEqual([listed(bar).length, listed(tip)], [77, ['40,35,0', '41,35,0']]);
    const both = runToEnd(maskUnion(bar, tip));
    assert.deepEqual(listed(both), cellsOf(project, objectId).map(String).sort());
    assert.deepEqual(listed(runToEnd(maskDifference(both, bar))), listed(tip));
    assert.equal(partAt([0, 0, 0], 76), null);
});

test('a box takes the blocks whose centres show inside it, in either projection', () => {
    const { project, document, objectId } = openSpans([-9, -4, -5, 8, 5, 6]);
    document.run('tree', (edit) =>
        changeObject(edit, objectId, { rotation: [1, 0, 3], scale: 2, position: [5, 0, -3] }),
    );
    const object = project.objects.get(objectId);
    const random = seededRandom(7);
    const size = { width: 800, height: 600 };
    for (let trial = 0; trial < 12; trial++) {
        const from = {
            yaw: trial < 2 ? 0 : random.next() * 7,
            pitch: trial < 2 ? 0 : random.next() - 0.3,
            orthographic: trial % 2 === 0,
        };
        const camera = frame({ min: [-15, -15, -15], max: [15, 15, 15] }, size, from);
        const [left, top] = [300 + random.next() * 90, 200 + random.next() * 90];
        const [right, bottom] = [left + 120, top + 110];
        const corners = [
            [left, top],
            [right, top],
            [right, bottom],
            [left, bottom],
        ];
        const frustum = frustumOf(corners.map(([x, y]) => rayThrough(camera, size, { x, y })));
        const expected = cellsOf(project, objectId).filter((cell) => {
            const { x, y } = toScreen(
                camera,
                size,
                toWorld(transformOf(object), add(cell, [0.5, 0.5, 0.5])),
            );
            return x >= left && x <= right && y >= top && y <= bottom;
        });
        assert.ok(expected.length > 20 && expected.length < 1500);
        assert.deepEqual(
            listed(runToEnd(blocksInside(project, object, frustum))),
            expected.map(String).sort(),
        );
    }
});

test('the highlight has the area of the selection, across chunks', () => {
    const model = openSpans([28, 29, 30, 36, 34, 35], [30, 34, 31, 33, 37, 34]);
    const shape = storedShape(model.project, model.objectId);
    const faces = cellsOf(model.project, model.objectId).flatMap((cell) =>
        FACE_NORMALS.filter((normal) => !shape.has(...add(cell, normal))),
    );
    const points = runToEnd(
        maskSurface(volumeOf(model.project, model.objectId), select(model, wholeMask).mask, 999),
    );
    let area = 0;
    for (let at = 0; at < points.length; at += 9) {
        const side = (to) => [0, 1, 2].map((axis) => points[at + to + axis] - points[at + axis]);
        area += Math.hypot(...cross(side(3), side(6))) / 2;
    }
    assert.equal(area, faces.length);
});
