import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runToEnd } from '../../../engine/jobs.js';
import { storedShape } from '../../../engine/project/shape.js';
import { createBrushStroke, smoothingBrush, squaringBrush } from '../../../engine/smooth/brush.js';
import { smoothAll } from '../../../engine/smooth/smoothAll.js';
import { dot, length, normalise } from '../../../engine/vector.js';
import { chunksOf, contentsOf, openSpans, storedCells } from '../../support/projects.js';
import {
    assertSoundSurface,
    enclosedVolume,
    surfaceTriangles,
} from '../../support/pushedSurface.js';
import { push, randomPushedModel } from '../../support/pushes.js';
import { seededRandom } from '../../support/random.js';
import { openSolid } from '../../support/shapes.js';
import { assertSymmetric } from '../../support/symmetry.js';

const smooth = ({ document, objectId }) =>
    document.run('smooth', (edit) => runToEnd(smoothAll(edit, objectId)));

function brush({ document, project, objectId }, createBrush, centres, radius, axes = []) {
    const stroke = createBrushStroke(project, objectId, createBrush, axes);
    const count = centres.map((centre) => stroke.add(centre, radius)).pop();
    // As in a live edit, the stroke so far is taken back and then written again with more dabs.
    document.dryRun(
        (edit) => runToEnd(stroke.apply(edit, count >> 1)),
        () => null,
    );
    document.run('smooth', (edit) => runToEnd(stroke.apply(edit, count)));
    return stroke;
}

const offsetsOf = (model) =>
    chunksOf(model)
        .flatMap(({ key, offsets }) => [...offsets].map((at) => `${key} ${at}`))
        .sort();

const degreesBetween = (a, b) =>
    (Math.acos(Math.min(1, dot(normalise(a), normalise(b)))) * 180) / Math.PI;

/** The mean angle, by area, between the faces and an ellipsoid about `centre`. */
function meanError(triangles, radii, centre) {
    let [sum, area] = [0, 0];
    for (const { points, normal } of triangles) {
        const gradient = radii.map(
            (radius, axis) =>
                (points.reduce((all, at) => all + at[axis], 0) / 48 - centre) / radius ** 2,
        );
        sum += length(normal) * degreesBetween(normal, gradient);
        area += length(normal);
    }
    return sum / area;
}

const openEgg = (radii, centre = 0) =>
    openSolid(
        Math.ceil(Math.max(...radii)),
        (...cell) => Math.hypot(...cell.map((at, axis) => (at + 0.5 - centre) / radii[axis])) <= 1,
    );

const openStairs = () =>
    openSpans(
        [0, 0, 0, 12, 4, 5],
        ...[1, 2, 3, 4, 5, 6, 7, 8].map((step) => [0, 3 + step, 0, 12 - step, 4 + step, 5]),
    );

test('a ball or an egg comes within 12° of its true surface, and keeps its volume and symmetry', () => {
    for (const [radii, centre] of [
        [[4.5, 4.5, 4.5], 0.5],
        [[5, 5, 5], 0],
        [[8, 8, 8], 0],
        [[10.5, 10.5, 10.5], 0.5],
        [[5, 8, 5], 0],
    ]) {
        const model = openEgg(radii, centre);
        const { length: blocks } = storedCells(model);
        assert.ok(meanError(surfaceTriangles(model), radii, centre) > 40);
        smooth(model);
        const triangles = surfaceTriangles(model);
        assert.ok(meanError(triangles, radii, centre) < 12, `${radii}`);
        assert.ok(Math.abs(enclosedVolume(triangles) / blocks - 1) < 0.1, `${radii}`);
        assert.equal(storedCells(model).length, blocks);
        if (blocks > 1000) continue;
        assertSoundSurface(model);
        for (const axis of [0, 1, 2]) assertSymmetric(model, axis, 2 * centre);
        assert.equal(smooth(model), 0);
    }
});

test('boxes, plates, rods and walls that meet are left exactly as they are', () => {
    for (const spans of [
        [[0, 0, 0, 5, 4, 3]],
        [[0, 0, 0, 2, 2, 2]],
        [[28, 0, 0, 38, 1, 9]],
        [[0, 0, 0, 1, 9, 1]],
        [
            [0, 0, 0, 9, 3, 9],
            [3, 3, 3, 6, 6, 6],
        ],
        [
            [0, 4, 0, 7, 5, 7],
            [3, 0, 3, 4, 4, 4],
        ],
    ]) {
        assert.equal(smooth(openSpans(...spans)), 0, `${spans}`);
    }
});

test('a stair becomes one slope, and the walls beside it stay flat', () => {
    const model = openStairs();
    smooth(model);
    assertSoundSurface(model);
    for (const { cell, face, normal, points } of surfaceTriangles(model)) {
        if (face >= 3 || face === 1) {
            const level = [0, 0, 0, 0, 80, 0][face];
            assert.ok(points.every((point) => point[face >> 1] === level));
        } else if (cell[1] > 4 && cell[1] < 10)
            assert.ok(degreesBetween(normal, [1, 1, 0]) < 6, `${cell}`);
    }
});

test('a panel on a wall, and the broad top of a stepped base, stay flat', () => {
    for (const spans of [
        [
            [0, 0, 0, 16, 3, 16],
            [6, 3, 6, 9, 4, 9],
        ],
        [
            [0, 0, 0, 9, 2, 9],
            [1, 2, 1, 8, 3, 8],
            [2, 3, 2, 7, 4, 7],
        ],
    ]) {
        const model = openSpans(...spans);
        assert.ok(smooth(model) > 0);
        const top = surfaceTriangles(model).filter(({ cell, face }) => face === 2 && cell[1] === 3);
        assert.ok(top.flatMap(({ points }) => points).every(([, y]) => y === 64));
    }
});

test('parts one block thick keep at least half their thickness', () => {
    const model = openSolid(6, (x, y, z) => z === 0 && Math.hypot(x, y) < 6);
    smooth(model);
    const { corners } = storedShape(model.project, model.objectId);
    const points = [];
    assert.ok(offsetsOf(model).length > 0);
    for (const cell of storedCells(model)) {
        corners(...cell, points);
        for (let at = 0; at < 4; at++) assert.ok(points[3 * at + 14] - points[3 * at + 2] >= 8);
    }
});

test('an arm one block thick stands out from a narrow body', () => {
    const model = openSpans([0, 0, 0, 6, 4, 5], [6, 0, 2, 7, 4, 3]);
    smooth(model);
    const { corners } = storedShape(model.project, model.objectId);
    const points = [];
    for (let y = 0; y < 4; y++) {
        corners(6, y, 2, points);
        for (const inner of [0, 2, 4, 6]) {
            const height = points[3 * inner + 3] - points[3 * inner];
            assert.ok(height >= 10, `${height} sixteenths at ${y}`);
        }
    }
    assertSoundSurface(model);
});

test('a slope that was pushed by hand is left alone', () => {
    const model = openStairs();
    for (let step = 0; step <= 8; step++) push(model, [11 - step, 3 + step, 0], '+x+y y16', 'all');
    assert.equal(smooth(model), 0);
});

test('the brush smooths only what it covers, as Smooth all would, and Square up undoes it', () => {
    const [whole, brushed] = [openEgg([4, 4, 4]), openEgg([4, 4, 4])];
    smooth(whole);
    brush(brushed, smoothingBrush, [[2.5, 2.5, 2]], 2);
    const { length: some } = offsetsOf(brushed);
    assert.ok(some > 5 && some < offsetsOf(whole).length / 4);
    brush(brushed, smoothingBrush, [[0, 0, 0]], 6);
    assert.deepEqual(offsetsOf(brushed), offsetsOf(whole));
    brush(
        brushed,
        squaringBrush,
        [
            [2, 0, 0],
            [0, 0, 0],
        ],
        6,
    );
    assert.deepEqual(offsetsOf(brushed), []);
});

test('a mirrored brush says when its image meets nothing', () => {
    const model = openStairs();
    assert.equal(brush(model, smoothingBrush, [[10, 6, 0]], 1.5, [2]).hasMissedImage(), false);
    assertSymmetric(model, 2, 5);
    assert.equal(brush(model, smoothingBrush, [[10, 6, 0]], 1.5, [0]).hasMissedImage(), true);
});

test('on random pushed models, no block is lost or spoilt and undo is exact', () => {
    for (let seed = 0; seed < 25; seed++) {
        const random = seededRandom(seed);
        const model = randomPushedModel(seed, {
            origin: [30, -2, -34],
            size: 4,
            edits: seed & 1 ? 60 : 25,
        });
        const somewhere = () => model.box.min.map((low) => low + 4 * random.next());
        for (const act of [
            () => brush(model, smoothingBrush, [somewhere(), somewhere()], 2),
            () => brush(model, squaringBrush, [somewhere(), somewhere()], 2),
            () => smooth(model),
        ]) {
            const [before, cells, steps] = [
                contentsOf(model.project),
                storedCells(model),
                model.document.history.cursor,
            ];
            act();
            assertSoundSurface(model, `seed ${seed}`);
            assert.deepEqual(storedCells(model).sort(), cells.sort());
            if (model.document.history.cursor === steps) continue;
            model.document.undo();
            assert.deepEqual(contentsOf(model.project), before);
            model.document.redo();
        }
    }
});

test('Smooth all refuses an object past its limit before it changes anything', () => {
    const rods = Array.from({ length: 41 }, (_, at) => [0, 0, 2 * at, 1000, 1, 2 * at + 1]);
    assert.throws(() => smooth(openSpans(...rods)), { code: 'smooth.tooLarge' });
});
