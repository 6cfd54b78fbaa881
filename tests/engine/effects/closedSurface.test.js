import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runToEnd } from '../../../engine/jobs.js';
import { paletteIndex } from '../../../engine/project/palette.js';
import { smoothAll } from '../../../engine/smooth/smoothAll.js';
import { add, dot, length, subtract } from '../../../engine/vector.js';
import { bevel, roughen, shapedTriangles } from '../../support/effectSurface.js';
import { openBoxes, openSpans, storedCells, setBlock } from '../../support/projects.js';
import { surfaceTriangles } from '../../support/pushedSurface.js';
import { push, randomPushedModel, slope } from '../../support/pushes.js';
import { seededRandom } from '../../support/random.js';
import { openSolid } from '../../support/shapes.js';
import { openEdges, volumeWithin } from '../../support/triangles.js';

// Every model here straddles three chunk borders, two of them at negative coordinates.
const ORIGIN = [-1, 31, -34];
const BEVELS = [[bevel(0.02)], [bevel(0.15)], [bevel(0.5)]];
const STACKS = [
    ...BEVELS,
    [roughen(0.25)],
    [bevel(0.15), roughen(0.08)],
    [roughen(0.25), bevel(0.5)],
    [roughen(0.08, 2), bevel(0.3), roughen(0.08, 3), bevel(0.1)],
];

function glaze(model, random) {
    const glass = paletteIndex(model.project.palette, { rgb: 0x88ccff, material: 'glass' });
    const cells = storedCells(model).filter(() => random.next() < 0.4);
    model.document.run('fill', (edit) =>
        cells.forEach((cell) => setBlock(edit, model.objectId, ...cell, glass)),
    );
    return model;
}

function scatteredBlocks(random) {
    const cells = Array.from({ length: random.between(4, 30) }, () =>
        ORIGIN.map((low) => low + random.between(0, 2)),
    );
    return openBoxes(...cells.map((cell) => [cell, add(cell, [1, 1, 1])]));
}

function assertClosed(triangles, message) {
    // The outside being closed by itself means that no gap opens between glass and solid.
    const shells = [({ kind }) => kind === 1, ({ kind }) => kind === 2, ({ inner }) => !inner];
    const glazed = triangles.some(shells[1]);
    for (const shell of glazed ? shells : [shells[0]])
        assert.deepEqual(openEdges(triangles.filter(shell)), [], message);
    assert.ok(
        triangles.every(({ normal }) => length(normal) > 0),
        `no area, ${message}`,
    );
}

function assertFacingOut(model, triangles, message) {
    const normals = new Map();
    for (const { cell, face, normal } of surfaceTriangles(model)) {
        normals.set(`${cell} ${face}`, [...(normals.get(`${cell} ${face}`) ?? []), normal]);
    }
    const facesOut = ({ cell, face, normal }) =>
        normals.get(`${cell} ${face}`).some((before) => dot(before, normal) > 0);
    assert.ok(triangles.every(facesOut), `flipped, ${message}`);
}

function checkStacks(model, stacks, name) {
    for (const effects of stacks) {
        const triangles = shapedTriangles(model, effects);
        const message = `${name}, ${JSON.stringify(effects)}`;
        assertClosed(triangles, message);
        if (BEVELS.includes(effects)) assertFacingOut(model, triangles, message);
    }
}

const someStacks = (seed) => [STACKS[seed % 3], STACKS[3 + (seed % 4)]];

test('random pushed models stay closed under each effect and both orders', () => {
    for (let seed = 1; seed <= 36; seed++) {
        checkStacks(
            randomPushedModel(seed, { origin: ORIGIN, size: 2 + (seed & 1) }),
            someStacks(seed),
            `seed ${seed}`,
        );
    }
});

test('glass and solid stay closed, each and together, and so do blocks that only touch', () => {
    for (let seed = 1; seed <= 12; seed++) {
        const random = seededRandom(seed);
        checkStacks(glaze(scatteredBlocks(random), random), someStacks(seed), `blocks ${seed}`);
        checkStacks(
            glaze(randomPushedModel(seed, { origin: ORIGIN }), random),
            someStacks(seed),
            `pushes ${seed}`,
        );
    }
});

test('slivers, wedges, pyramids and collapsed faces stay closed', () => {
    for (const drags of [
        '+y y15',
        '+x+y y16',
        '+y y15, +x+y y16',
        '+x+y x8, -x+y x8, +y+z z8, +y-z z8',
        '+x+y x16, +y+z z16, +x-y+z x16',
        '+x+y+z y8, +x+z x16',
        '+y+z y8, +x+z x16, +y+z z16',
        '+x-y+z x10, -x+y x16, +y-z z16, -x+y y15',
    ]) {
        const model = openBoxes([
            [31, -1, 0],
            [32, 0, 1],
        ]);
        push(model, [31, -1, 0], drags);
        checkStacks(model, STACKS, drags);
    }
});

/** The widths, before roughening, of the triangles that it turns by a right angle or more. */
function rolledWidths(model, stackWith, seed, amplitude = 0.25) {
    const nameOf = ({ cell, face, uvs }) => `${cell} ${face} ${uvs}`;
    const smooth = new Map();
    for (const triangle of shapedTriangles(model, stackWith(roughen(1e-9)))) {
        smooth.set(nameOf(triangle), smooth.has(nameOf(triangle)) ? null : triangle);
    }
    return shapedTriangles(model, stackWith(roughen(amplitude, seed))).flatMap((triangle) => {
        const before = smooth.get(nameOf(triangle));
        if (!before || dot(before.normal, triangle.normal) > 0) return [];
        const { points, normal } = before;
        const sides = points.map((point, at) => length(subtract(point, points[(at + 1) % 3])));
        return [length(normal) / Math.max(...sides)];
    });
}

test('the strongest Roughen rolls no triangle over but slivers of pushed blocks', () => {
    const stacks = [
        (rough) => [rough],
        (rough) => [rough, bevel(0.02)],
        (rough) => [bevel(0.5), rough],
    ];
    for (let seed = 1; seed <= 15; seed++) {
        const stackWith = stacks[seed % 3];
        assert.deepEqual(rolledWidths(scatteredBlocks(seededRandom(seed)), stackWith, seed), []);
        const widths = rolledWidths(randomPushedModel(seed, { origin: ORIGIN }), stackWith, seed);
        assert.ok(Math.max(0, ...widths) < 1 / 8, `seed ${seed}`);
    }
});

test('slivers that the usual Roughen would roll over are mended, and the surface stays closed', () => {
    const alone = (rough) => [rough];
    const bevelled = (rough) => [rough, bevel(0.15)];
    // Each of these has such a sliver, under one of its two seeds.
    for (const [number, stackWith] of [
        [45, alone],
        [9, bevelled],
        [37, bevelled],
        [45, bevelled],
    ]) {
        const model = randomPushedModel(number, { origin: [3, 3, 3] });
        for (const seed of [7 * number + 1, 7 * number + 2]) {
            assert.deepEqual(rolledWidths(model, stackWith, seed, 0.08), [], `${number}`);
            const triangles = shapedTriangles(model, stackWith(roughen(0.08, seed)));
            assertClosed(triangles, `${number}`);
            if (stackWith === alone) assertFacingOut(model, triangles, `${number}`);
        }
    }
});

test('two usual Roughens roll nothing over on plain, sloped or smoothed blocks, bevelled or not', () => {
    const twice = (rough) => [rough, rough];
    const bevelled = (rough) => [bevel(0.15), rough, rough];
    for (let seed = 1; seed <= 4; seed++) {
        const { between, next } = seededRandom(seed);
        const roof = openSpans([0, 0, 0, 4, 2, 3]);
        slope(roof, [0, 1, 0], '+y-x', 'y1', { run: between(1, 4), reach: 'ring' });
        const radius = 1.5 + 0.7 * next();
        const ball = openSolid(2, (...cell) => Math.hypot(...cell) <= radius);
        ball.document.run('smooth', (edit) => runToEnd(smoothAll(edit, ball.objectId)));
        for (const model of [scatteredBlocks(seededRandom(seed)), roof, ball])
            assert.deepEqual(rolledWidths(model, seed % 2 ? twice : bevelled, seed, 0.08), []);
    }
    // This has a sliver that cannot be mended without the bevel's facets round it.
    assert.deepEqual(rolledWidths(randomPushedModel(45), bevelled, 45, 0.08), []);
});

test('a bevel stops short of a corner that lies part of the way along an edge', () => {
    checkStacks(
        randomPushedModel(748, { origin: [-1, 31, -2], size: 2, edits: 58 }),
        BEVELS,
        'pinched blocks',
    );
});

test('a model gets the same bevel wherever it lies among the chunks', () => {
    const shapeAt = (seed, origin) =>
        shapedTriangles(randomPushedModel(seed, { origin }), [bevel(0.3)])
            .map(
                ({ points, uvs }) =>
                    `${points.map((point) => subtract(point, origin))} ${uvs.flat().map((at) => at.toFixed(6))}`,
            )
            .sort();
    for (let seed = 1; seed <= 6; seed++) {
        const inside = shapeAt(seed, [10, 10, 10]);
        assert.deepEqual(shapeAt(seed, ORIGIN), inside);
        assert.deepEqual(shapeAt(seed, [2 ** 20 - 34, -(2 ** 20) + 30, 30]), inside);
    }
});

test('faces built in one orientation meet their turned and mirrored neighbours at any radius', () => {
    const random = seededRandom(3);
    const plain = openSolid(1, () => random.next() < 0.6, ORIGIN);
    // Beside a push, each face is built where it lies.
    const pushed = openSpans([0, 0, 0, 5, 1, 1]);
    push(pushed, [4, 0, 0], '+x+y y5');
    for (let hundredths = 1; hundredths <= 50; hundredths++) {
        const effects = [bevel(hundredths / 100), ...(hundredths % 4 === 1 ? [roughen(0.1)] : [])];
        for (const model of [plain, pushed])
            assertClosed(shapedTriangles(model, effects), `${hundredths}`);
    }
});

test('making some blocks glass leaves the bevelled outside as it was', () => {
    for (let seed = 1; seed <= 8; seed++) {
        const random = seededRandom(seed);
        const column = (at) => [
            [at % 3, 0, Math.floor(at / 3)],
            [(at % 3) + 1, random.between(1, 3), Math.floor(at / 3) + 1],
        ];
        const model = openBoxes(...Array.from({ length: 9 }, (_, at) => column(at)));
        const outside = () => {
            const triangles = shapedTriangles(model, BEVELS[1 + (seed & 1)]).filter(
                ({ inner }) => !inner,
            );
            const vertices = new Set(triangles.flatMap(({ points }) => points.map(String)));
            return [triangles.length, volumeWithin(triangles).toFixed(3), [...vertices].sort()];
        };
        const before = outside();
        glaze(model, random);
        assert.deepEqual(outside(), before, `seed ${seed}`);
    }
});
