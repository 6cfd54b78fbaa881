import assert from 'node:assert/strict';
import { test } from 'node:test';

import { activeEffects } from '../../../engine/mesh/effects/index.js';
import { FACE_U, FACE_V } from '../../../engine/project/lattice.js';
import { paletteIndex } from '../../../engine/project/palette.js';
import { add, clamp, dot, length, normalise, subtract } from '../../../engine/vector.js';
import { bevel, roughen, shapedTriangles } from '../../support/effectSurface.js';
import { assertNear } from '../../support/exportChecks.js';
import { openBoxes, setBlock } from '../../support/projects.js';
import { push } from '../../support/pushes.js';
import { volumeWithin } from '../../support/triangles.js';

const box = (...size) => openBoxes([[0, 0, 0], size]);
const pointsOf = (triangles) => triangles.flatMap(({ points }) => points);
const onFace = (triangles, name) =>
    triangles.filter(({ cell, face }) => `${cell} ${face}` === name);

function gable() {
    const model = openBoxes(
        [
            [0, 0, 0],
            [6, 2, 3],
        ],
        [
            [1, 2, 0],
            [5, 3, 3],
        ],
        [
            [2, 3, 0],
            [4, 4, 3],
        ],
    );
    for (let step = 0; step < 3; step++) {
        push(model, [step, 1 + step, 0], '-x+y y16', 'all');
        push(model, [5 - step, 1 + step, 0], '+x+y y16', 'all');
    }
    return model;
}

test('only enabled effects with some strength are active', () => {
    const effects = [
        bevel(0),
        roughen(0.1),
        { ...bevel(0.2), enabled: false },
        roughen(0),
        bevel(0.1),
    ];
    assert.deepEqual(activeEffects(effects), [roughen(0.1), bevel(0.1)]);
});

test('a bevelled box lies on the true rounded box and has nearly its volume', () => {
    for (const [side, radius] of [
        [1, 0.15],
        [1, 0.3],
        [3, 0.15],
        [3, 0.45],
    ]) {
        const triangles = shapedTriangles(box(side, side, side), [bevel(radius)]);
        for (const point of pointsOf(triangles)) {
            const centre = point.map((value) => clamp(value, radius, side - radius));
            assertNear(length(subtract(point, centre)), radius, 0.002);
        }
        const core = side - 2 * radius;
        const rounds = 3 * Math.PI * core * radius ** 2 + (4 / 3) * Math.PI * radius ** 3;
        // Flat facets fall a little inside the cylinders and spheres.
        assertNear(
            volumeWithin(triangles),
            core ** 3 + 6 * core ** 2 * radius + 0.96 * rounds,
            0.025 * rounds,
        );
    }
});

test('an inner edge is filled to the same radius', () => {
    const step = openBoxes(
        [
            [0, 0, 0],
            [3, 1, 3],
        ],
        [
            [0, 1, 0],
            [1, 3, 3],
        ],
    );
    const points = pointsOf(onFace(shapedTriangles(step, [bevel(0.25)]), '1,0,1 2'));
    const curved = points.filter(([x]) => x < 1.25);
    assert.ok(curved.length > 0);
    for (const [x, y] of curved) assertNear(Math.hypot(x - 1.25, y - 1.25), 0.25, 0.002);
});

test('flush blocks show no seam, and faces away from the edges stay two triangles in place', () => {
    const model = box(3, 3, 1);
    const glass = paletteIndex(model.project.palette, { rgb: 0x88ccff, material: 'glass' });
    const check = () => {
        const middle = onFace(shapedTriangles(model, [bevel(0.5)]), '1,1,0 4');
        assert.equal(middle.length, 2);
        assert.deepEqual(
            new Set(pointsOf(middle).map(String)),
            new Set(['1,1,1', '2,1,1', '2,2,1', '1,2,1']),
        );
    };
    check();
    model.document.run('fill', (edit) => setBlock(edit, model.objectId, 1, 1, 0, glass));
    check();
});

test('a roof stays flat, and its ridge and sloping ends are rounded evenly', () => {
    const triangles = shapedTriangles(gable(), [bevel(0.15)]);
    const slope = onFace(triangles, '1,2,1 2');
    assert.equal(slope.length, 2);
    for (const [x, y] of pointsOf(slope)) assert.equal(y, x + 1);
    assertNear(
        Math.max(...pointsOf(triangles).map(([, y]) => y)),
        4 - 0.15 * (Math.SQRT2 - 1),
        0.002,
    );
    for (const [x, y, z] of pointsOf(onFace(triangles, '1,2,0 2')).filter((at) => at[2] < 1)) {
        assertNear(Math.hypot((x + 1 - y) / Math.SQRT2 - 0.15, z - 0.15), 0.15, 0.002);
    }
});

test('blocks that meet only along an edge are rounded as if each stood alone', () => {
    const pair = shapedTriangles(
        openBoxes(
            [
                [0, 0, 0],
                [1, 1, 1],
            ],
            [
                [1, 1, 0],
                [2, 2, 1],
            ],
        ),
        [bevel(0.3)],
    );
    const first = pair.filter(({ cell }) => cell[0] === 0);
    const lone = shapedTriangles(box(1, 1, 1), [bevel(0.3)]);
    const verticesOf = (triangles) => new Set(pointsOf(triangles).map(String));
    assert.deepEqual([first.length, verticesOf(first)], [lone.length, verticesOf(lone)]);
});

test('paint stays put on the flat and covers each whole tile once', () => {
    const model = openBoxes(
        [
            [0, 0, 0],
            [3, 1, 2],
        ],
        [
            [0, 1, 0],
            [1, 2, 1],
        ],
    );
    for (const effects of [[bevel(0.2)], [roughen(0.25)], [roughen(0.1), bevel(0.5)]]) {
        const areas = new Map();
        for (const { cell, face, uvs } of shapedTriangles(model, effects)) {
            const [[u0, v0], [u1, v1], [u2, v2]] = uvs;
            const area = Math.abs((u1 - u0) * (v2 - v0) - (u2 - u0) * (v1 - v0)) / 2;
            areas.set(`${cell} ${face}`, (areas.get(`${cell} ${face}`) ?? 0) + area);
        }
        for (const area of areas.values()) assertNear(area, 256, 1e-6);
    }
    const flats = shapedTriangles(model, [bevel(0.2)]).filter(
        ({ normal, face }) => Math.abs(normalise(normal)[face >> 1]) === 1,
    );
    assert.ok(flats.length >= 52);
    for (const { cell, face, points, uvs } of flats) {
        points.forEach((point, at) => {
            const fromMiddle = subtract(point, add(cell, [0.5, 0.5, 0.5]));
            assertNear(uvs[at][0], 8 + 16 * dot(fromMiddle, FACE_U[face]), 1e-6);
            assertNear(uvs[at][1], 8 + 16 * dot(fromMiddle, FACE_V[face]), 1e-6);
        });
    }
});

test('roughening bends every face of a lone block, and never past its amplitude', () => {
    const smooth = pointsOf(shapedTriangles(box(1, 1, 1), [roughen(1e-9)]));
    for (let seed = 0; seed < 20; seed++) {
        const triangles = shapedTriangles(box(1, 1, 1), [roughen(0.08, seed)]);
        pointsOf(triangles).forEach((point, at) =>
            subtract(point, smooth[at]).forEach((move) => assertNear(move, 0, 0.0805)),
        );
        for (let face = 0; face < 6; face++) {
            const normals = onFace(triangles, `0,0,0 ${face}`).map(({ normal }) =>
                normalise(normal),
            );
            assert.ok(normals.some((normal) => dot(normal, normals[0]) < Math.cos(0.05)));
        }
    }
});

test('roughening depends on position and seed, and not on the blocks around', () => {
    const top = (model, name, seed) =>
        pointsOf(onFace(shapedTriangles(model, [roughen(0.2, seed)]), name));
    const alone = openBoxes([
        [-33, 0, 31],
        [-32, 1, 32],
    ]);
    const floor = openBoxes(
        [
            [-35, -1, 29],
            [-30, 1, 34],
        ],
        [
            [-1, 0, 31],
            [0, 1, 32],
        ],
    );
    assert.deepEqual(top(floor, '-33,0,31 2', 7), top(alone, '-33,0,31 2', 7));
    assert.notDeepEqual(top(alone, '-33,0,31 2', 8), top(alone, '-33,0,31 2', 7));
    const heights = (name) => top(floor, name, 7).map(([, y]) => y);
    assert.notDeepEqual(heights('-1,0,31 2'), heights('-33,0,31 2'));
});

test('order and repeats count', () => {
    const shape = (...effects) => pointsOf(shapedTriangles(box(2, 1, 1), effects));
    assert.notDeepEqual(shape(bevel(0.3), roughen(0.2)), shape(roughen(0.2), bevel(0.3)));
    assert.notDeepEqual(shape(roughen(0.1), roughen(0.1, 2)), shape(roughen(0.1)));
    assert.deepEqual(shape(bevel(0.1), bevel(0.3), bevel(0.2)), shape(bevel(0.3)));
});
