import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runToEnd } from '../../../engine/jobs.js';
import { smoothAll } from '../../../engine/smooth/smoothAll.js';
import { openSpans } from '../../support/projects.js';
import { assertSoundSurface, surfaceTriangles } from '../../support/pushedSurface.js';
import { slope } from '../../support/pushes.js';
import { seededRandom } from '../../support/random.js';
import { assertRoof } from '../../support/roofs.js';
import { assertSymmetric } from '../../support/symmetry.js';

// Rings on rims that slant or curve. Each roof is held against the planes of its outline's sides.

const PITCHES = [1, 2, 3, 4]
    .map((run) => ({ axis: 'y', run, rise: 1 / run }))
    .concat([2, 3, 4].map((run) => ({ axis: 'z', run, rise: run })));

/** The distance from a convex outline of `[x, z]` corners, along the lattice. */
const distanceFrom = (corners) => (x, z) =>
    Math.min(
        ...corners.map(([fromX, fromZ], at) => {
            const [toX, toZ] = corners[(at + 1) % corners.length];
            const [dx, dz] = [toX - fromX, toZ - fromZ];
            return (dx * (z - fromZ) - dz * (x - fromX)) / Math.max(Math.abs(dx), Math.abs(dz));
        }),
    );

/** Rings `open(top)` from the +z side of a column, to `inset` blocks or more. Its eave is 1 high. */
function ringed(open, [x, z], { axis, run, rise }, inset, distance) {
    const depth = axis === 'y' ? Math.ceil(inset / run) : inset;
    const top = (axis === 'y' ? depth : depth * run) + 1;
    const model = open(top);
    slope(model, [x, top - 1, z], '+y+z', axis + depth, { run, reach: 'ring' });
    return { model, heightAt: (...point) => Math.min(top, 1 + distance(...point) * rise) };
}

/** How far the furthest corner of an upward face is outside a roof, in blocks along its steeper axis. */
function furthestOutside(model, heightAt, rise) {
    const errors = surfaceTriangles(model)
        .filter(({ normal }) => normal[1] > 0)
        .flatMap(({ points }) => points)
        .map(([x, y, z]) => y / 16 - heightAt(x / 16, z / 16));
    return Math.max(...errors) / Math.max(1, rise);
}

/** A hull 4 wide at its stern, whose sides close in at 1:`slant` to a point. */
function hull(slant) {
    const length = 3 + 2 * slant;
    function open(top) {
        const model = openSpans([0, 0, 0, length, top, 4]);
        slope(model, [length - 1, 0, 3], '+z+x', 'z2', { run: slant });
        slope(model, [length - 1, 0, 0], '-z+x', 'z2', { run: slant });
        return model;
    }
    const corners = [
        [0, 0],
        [3, 0],
        [length, 2],
        [3, 4],
        [0, 4],
    ];
    return { open, distance: distanceFrom(corners) };
}

function openDisc(width, top) {
    const spans = Array.from({ length: width }, (_, x) => {
        const half = Math.sqrt((width / 2) ** 2 - (x + 0.5 - width / 2) ** 2);
        const from = Math.ceil(width / 2 - half - 0.5);
        return [x, 0, from, x + 1, top, width - from];
    });
    return openSpans(...spans);
}

// The tips of the steps of a disc 12 across.
const DISC_TIPS = [
    [8, 0],
    [10, 1],
    [11, 2],
    [12, 4],
]
    .flatMap((tip) => [0, 1, 2, 3].map((turns) => [tip, turns]))
    .map(
        ([[x, z], turns]) =>
            [
                [x, z],
                [12 - z, x],
                [12 - x, 12 - z],
                [z, 12 - x],
            ][turns],
    )
    .sort((a, b) => Math.atan2(a[1] - 6, a[0] - 6) - Math.atan2(b[1] - 6, b[0] - 6));

test('a ring gives each side of a bow one plane', () => {
    for (const [slant, pitches] of [
        [2, PITCHES],
        [3, PITCHES.slice(0, 2)],
        [4, [PITCHES[0], PITCHES[3], PITCHES[4]]],
    ]) {
        const { open, distance } = hull(slant);
        for (const pitch of pitches) {
            const name = `a 1:${slant} bow, 1:${pitch.run} along ${pitch.axis}`;
            const { model, heightAt } = ringed(open, [1, 3], pitch, 2, distance);
            assertRoof(model, heightAt, name, Math.max(1.01, 0.7 * pitch.rise));
            assertSymmetric(model, 2, 4, name);
        }
    }
});

test('and a 45° side that is not at a corner of the bounds', () => {
    const areas = [
        [0, 0, 9, 4],
        [0, 4, 4, 9],
    ];
    const open = (top) => {
        const model = openSpans(...areas.map(([x, z, toX, toZ]) => [x, 0, z, toX, top, toZ]));
        slope(model, [8, 0, 3], '+z+x', 'z2');
        return model;
    };
    const distance = (x, z) =>
        Math.min(x, z, 9 - x, 9 - z, Math.max(4 - x, Math.min(4 - z, 11 - x - z)));
    for (const pitch of PITCHES.filter(({ run }) => run < 3)) {
        const { model, heightAt } = ringed(open, [1, 8], pitch, 2, distance);
        assertRoof(model, heightAt, `1:${pitch.run} along ${pitch.axis}`, 1.5);
    }
});

test('a stepped circle gets a cone through the tips of its steps, in one drag or two', () => {
    const distance = distanceFrom(DISC_TIPS);
    for (const pitch of PITCHES.slice(0, 2)) {
        const { model, heightAt } = ringed((top) => openDisc(12, top), [6, 11], pitch, 6, distance);
        assertRoof(model, heightAt, `1:${pitch.run}`);
        assertSymmetric(model, 0, 12);
    }
    const model = openDisc(12, 7);
    slope(model, [6, 6, 11], '+y+z', 'y2', { reach: 'ring' });
    slope(model, [6, 5, 11], '+y+z', 'y5', { reach: 'ring' });
    assertRoof(model, (x, z) => 1 + distance(x, z), 'two drags');
});

test('so does a smoothed one, and either gets a spire', () => {
    const openSmoothed = (top) => {
        const model = openDisc(12, top);
        model.document.run('smooth', (edit) => runToEnd(smoothAll(edit, model.objectId)));
        return model;
    };
    for (const [open, pitch, most] of [
        [openSmoothed, PITCHES[1], 1 / 16],
        [openSmoothed, PITCHES[0], 1 / 2],
        [(top) => openDisc(12, top), PITCHES[4], 1 / 16],
    ]) {
        const { model, heightAt } = ringed(open, [6, 11], pitch, 6, distanceFrom(DISC_TIPS));
        assertSoundSurface(model);
        const error = furthestOutside(model, heightAt, pitch.rise);
        assert.ok(error <= most, `1:${pitch.run} along ${pitch.axis}: ${error}`);
    }
});

test('a bay one block deep is not taken for a step, and a thin wall gets a ridge', () => {
    const bay = openSpans([0, 0, 0, 10, 2, 4], [3, 0, 4, 7, 2, 5]);
    slope(bay, [4, 1, 4], '+y+z', 'y1', { reach: 'ring' });
    const inBay = (x, z) => Math.min(5 - z, Math.max(4 - z, Math.min(x - 3, 7 - x)));
    const heightAt = (x, z) => 1 + Math.min(1, x, 10 - x, z, inBay(x, z));
    assert.equal(furthestOutside(bay, heightAt, 1), 0);

    const wall = openSpans([0, 0, 0, 4, 2, 1]);
    slope(wall, [1, 1, 0], '+y+z', 'y1', { reach: 'ring' });
    assertRoof(wall, (x, z) => 1 + Math.min(x, 4 - x, z, 1 - z), 'wall');
});

test('on random slanted outlines no corner is left outside the roof', () => {
    for (let seed = 1; seed <= 16; seed++) {
        const { between, pick } = seededRandom(seed);
        const [slant, cut, length] = [between(1, 4), between(1, 3), between(4, 7)];
        const width = slant * cut + between(1, 4);
        const open = (top) => {
            const model = openSpans([0, 0, 0, width, top, length]);
            slope(model, [width - 1, 0, length - 1], '+z+x', `z${cut}`, { run: slant });
            return model;
        };
        const corners = [
            [0, 0],
            [width, 0],
            [width, length - cut],
            [width - slant * cut, length],
            [0, length],
        ];
        const pitch = pick(PITCHES);
        const { model, heightAt } = ringed(
            open,
            [0, length - 1],
            pitch,
            between(1, 4),
            distanceFrom(corners),
        );
        assertSoundSurface(model, `seed ${seed}`);
        const error = furthestOutside(model, heightAt, pitch.rise);
        assert.ok(error <= 1.01 / 16, `seed ${seed}: ${error}`);
    }
});
