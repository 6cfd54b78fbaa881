import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runToEnd } from '../../../engine/jobs.js';
import { mirrorEdit } from '../../../engine/mirror/mirrorEdit.js';
import { blockCount } from '../../../engine/project/bounds.js';
import { paletteIndex } from '../../../engine/project/palette.js';
import { volumeOf } from '../../../engine/project/project.js';
import { storedShape } from '../../../engine/project/shape.js';
import { fillBox } from '../../../engine/project/volume.js';
import { cutSlope, planSlope } from '../../../engine/sculpt/slope/slope.js';
import { contentsOf, openSpans } from '../../support/projects.js';
import {
    assertSoundSurface,
    enclosedVolume,
    surfaceTriangles,
} from '../../support/pushedSurface.js';
import { namedElement, push, slope } from '../../support/pushes.js';
import { assertRoof, rimDistance } from '../../support/roofs.js';
import { assertSymmetric } from '../../support/symmetry.js';

const volumeIn = (model) => enclosedVolume(surfaceTriangles(model));

// The drag for a depth, and the rise of its slope, at each pitch.
const PITCHES = [1, 2, 3, 4].flatMap((run) => [
    { run, axis: 'y', rise: 1 / run, drop: 1 },
    { run, axis: 'x', rise: run, drop: run },
]);

/** The roof that a slope of `depth` leaves on a box `top` high, at a distance from its edge. */
const roofOf =
    ({ rise, drop }, top, depth) =>
    (distance) =>
        Math.min(top, top - depth * drop + distance * rise);

test('two slopes make a gable with a symmetric ridge, at every pitch and at odd widths too', () => {
    for (const pitch of PITCHES) {
        for (const width of [4, 5]) {
            const { run, axis, rise, drop } = pitch;
            const depth = axis === 'x' ? 3 : Math.ceil(2.5 / run);
            const top = depth * drop + 1;
            const model = openSpans([30, 0, -1, 30 + width, top, 1]);
            const name = `1:${run} along ${axis}, ${width} wide`;
            slope(model, [30, top - 1, 0], '+y-x', axis + depth, { run });
            slope(
                model,
                [29 + width, top - 1 - (depth * drop > width * rise ? 1 : 0), 0],
                '+y+x',
                axis + depth,
                { run },
            );
            const roof = roofOf(pitch, top, depth);
            assertRoof(
                model,
                (x) => roof(Math.min(x - 30, 30 + width - x)),
                name,
                0.7 * Math.max(1, rise),
            );
            if (run !== 3) assertSymmetric(model, 0, 60 + width, name);
            assert.equal(model.document.history.cursor, 2);
        }
    }
});

test('one drag on a ring makes a hip roof or a spire, at every pitch', () => {
    for (const pitch of PITCHES) {
        for (const [width, length] of [
            [3, 3],
            [4, 5],
            [5, 6],
        ]) {
            const { run, axis, rise, drop } = pitch;
            const depth = axis === 'x' ? Math.ceil(width / 2) : Math.ceil(width / 2 / run);
            const top = depth * drop + 1;
            const model = openSpans([-2, 0, -2, width - 2, top, length - 2]);
            const name = `1:${run} along ${axis}, ${width}x${length}`;
            slope(model, [-2, top - 1, 0], '+y-x', axis + depth, { run, reach: 'ring' });
            const roof = roofOf(pitch, top, depth);
            const heightAt = (x, z) => roof(Math.min(x + 2, width - 2 - x, z + 2, length - 2 - z));
            assertRoof(model, heightAt, name, 0.7 * Math.max(1, rise));
            assertSymmetric(model, 0, width - 4, name);
        }
    }
});

test('a slope at 1:3 is exactly flat', () => {
    const model = openSpans([0, 0, 0, 7, 3, 1]);
    slope(model, [0, 2, 0], '+y-x', 'y2', { run: 3 });
    assertRoof(model, (x) => Math.min(3, 1 + x / 3), '', 1e-9);
});

test('four slopes, one after another, meet in hips and a ridge', () => {
    for (const [run, depth] of [
        [1, 3],
        [2, 1],
    ]) {
        const model = openSpans([0, 0, 0, 5, 4, 7]);
        slope(model, [0, 3, 3], '+y-x', `y${depth}`, { run });
        slope(model, [4, 3, 3], '+y+x', `y${depth}`, { run });
        slope(model, [2, 3, 0], '+y-z', `y${depth}`, { run });
        slope(model, [2, 3, 6], '+y+z', `y${depth}`, { run });
        assertRoof(model, (x, z) => Math.min(4, 4 - depth + Math.min(x, 5 - x, z, 7 - z) / run));
    }
});

test('a second drag, from any step of a slope, cuts it deeper and still spares a chimney', () => {
    for (const [run, reach, first] of [
        [1, 'all', 2],
        [2, 'all', 2],
        [1, 'ring', 2],
        [1, 'ring', 4],
        [2, 'ring', 2],
    ]) {
        const model = openSpans([0, 0, 0, 7, 7, 9], [1, 7, 5, 2, 8, 6]);
        slope(model, [0, 6, 0], '+y-x', `y${first}`, { run, reach });
        const plan = slope(model, [run, 8 - first, 4], '+y-x', 'y3', { run, reach });
        assert.equal(plan.start, 1);
        const distance = (x, z) => (reach === 'ring' ? Math.min(x, 7 - x, z, 9 - z) : x);
        const isChimney = (x, z) => x > 1 && x < 2 && z > 5 && z < 6;
        const heightAt = (x, z) =>
            isChimney(x, z) ? 8 : Math.min(7, 5 - first + distance(x, z) / run);
        assertRoof(model, heightAt, `1:${run}, ${reach}, ${first} deep`);
    }
});

test('with Mirror, one drag makes a gable, and a second lowers it', () => {
    for (const [width, run] of [
        [6, 1],
        [7, 1],
        [5, 2],
        [7, 3],
        [8, 3],
    ]) {
        const model = openSpans([0, 0, 0, width, 8, 2]);
        for (const [top, depth] of [
            [7, 5],
            [3, 2],
        ]) {
            const element = namedElement(model, [0, top, 0], '-x+y');
            const plan = planSlope(model.project, element, {
                reach: 'all',
                dragged: 1,
                run,
                mirrorAxes: [0],
            });
            const cutting = (edit) =>
                mirrorEdit(edit, model.objectId, [0], () => cutSlope(edit, plan, depth));
            assert.equal(
                model.document.run('slope', (edit) => runToEnd(cutting(edit))),
                null,
            );
            assertRoof(
                model,
                (x) => top + 1 - depth + Math.min(x, width - x) / run,
                `${width} wide at 1:${run}`,
            );
            assertSymmetric(model, 0, width);
        }
    }
});

const ell = (one, other) => [
    [0, 0, one, 8],
    [0, 0, 8, other],
];
const openAreas = (areas, top) =>
    openSpans(...areas.map(([x, z, ...far]) => [x, 0, z, far[0], top, far[1]]));

test('a ring gives an L-shaped roof a clean valley', () => {
    for (const pitch of PITCHES.filter(({ run }) => run < 3)) {
        for (const areas of [ell(4, 4), ell(5, 5), ell(3, 4), ell(3, 6)]) {
            const { run, axis, rise, drop } = pitch;
            const depth = rise < 1 ? 2 : 3;
            const top = depth * drop + 1;
            const model = openAreas(areas, top);
            slope(model, [0, top - 1, 0], '+y-x', axis + depth, { run, reach: 'ring' });
            const roof = roofOf(pitch, top, depth);
            const name = `1:${run} along ${axis} on ${areas.join(' ')}`;
            assertRoof(
                model,
                (x, z) => roof(rimDistance(areas, x, z)),
                name,
                run === 1 ? 1e-9 : 1.5,
            );
        }
    }
});

test('so do two slopes, though the first alone keeps to its crease', () => {
    for (const [run, depth] of [
        [1, 3],
        [2, 1],
    ]) {
        const model = openAreas(ell(4, 4), 4);
        const roof = (distance) => Math.min(4, 4 - depth + distance / run);
        slope(model, [3, 3, 6], '+y+x', `y${depth}`, { run });
        if (run === 1) assertRoof(model, (x, z) => (z < 4 ? 4 : roof(4 - x)), 'the first');
        slope(model, [6, 3, 3], '+y+z', `y${depth}`, { run });
        assertRoof(model, (x, z) => roof(Math.max(4 - x, 4 - z)), `1:${run}`);
    }
});

test('so do nudges of its steps, in any order', () => {
    const steps = [
        [[3, 0, 6], '+x+y y16'],
        [[6, 0, 3], '+y+z y16'],
        [[2, 1, 6], '+x+y y16'],
        [[6, 1, 2], '+y+z y16'],
    ];
    for (const order of [
        [0, 1, 2, 3],
        [3, 2, 1, 0],
        [0, 2, 1, 3],
    ]) {
        const model = openSpans(
            [0, 0, 0, 4, 1, 8],
            [0, 0, 0, 8, 1, 4],
            [0, 1, 0, 3, 2, 8],
            [0, 1, 0, 8, 2, 3],
        );
        for (const at of order) push(model, ...steps[at], 'all');
        assertRoof(model, (x, z) => Math.min(2, Math.max(4 - x, 4 - z)), `${order}`, 1e-9);
    }
});

test('a slope spares a chimney on one face and a porch on the other', () => {
    const model = openSpans([0, 0, 0, 6, 5, 7], [1, 5, 1, 2, 7, 2], [-1, 0, 4, 0, 3, 6]);
    slope(model, [0, 4, 0], '+y-x', 'y4');
    assertRoof(model, (x, z) => {
        if (x > 1 && x < 2 && z > 1 && z < 2) return 7;
        return Math.max(Math.min(5, 1 + x), z > 4 && z < 6 ? 3 : 0);
    });
});

test('a slope keeps to the faces beside its crease, and to the marked run', () => {
    // A slab on a narrower stem, with a tower beyond a gap.
    const model = openSpans([0, 3, 0, 3, 5, 4], [1, 0, 1, 2, 3, 3], [4, 0, 0, 5, 5, 4]);
    const whole = volumeIn(model);
    assert.equal(slope(model, [0, 4, 0], '+y-x', 'y9', { run: 4 }).most, 2);
    assertSoundSurface(model);
    assert.equal(volumeIn(model), whole - 24 + (4 * 3 * 0.75) / 2);

    const box = openSpans([0, 0, 0, 4, 4, 6]);
    slope(box, [0, 3, 2], '+y-x', 'y3', { reach: { min: [0, 3, 2], max: [1, 4, 4] } });
    assertRoof(box, (x, z) => (z > 2 && z < 4 ? Math.min(4, 1 + x) : 4));
});

test('slopes from four sides make a wheel, and rings on its ends a barrel', () => {
    const model = openSpans([0, 0, 0, 5, 6, 5]);
    for (const [cell, name] of [
        [[0, 2, 0], '-x-z'],
        [[4, 2, 0], '+x-z'],
        [[0, 2, 4], '-x+z'],
        [[4, 2, 4], '+x+z'],
    ]) {
        slope(model, cell, name, 'x1');
    }
    assert.equal(volumeIn(model), 23 * 6);
    slope(model, [0, 5, 2], '+y-x', 'x1', { run: 2, reach: 'ring' });
    slope(model, [0, 0, 2], '-y-x', 'x1', { run: 2, reach: 'ring' });
    assertSoundSurface(model);
    assertSymmetric(model, 1, 6);
    // Each end is a prismoid from the octagon to a square 3 wide, with an octagon of 16 - 1/2 between.
    assert.ok(Math.abs(volumeIn(model) - (23 * 2 + (2 * 2 * (23 + 4 * 15.5 + 9)) / 6)) < 1e-9);
});

test('new faces take the colour and paint of those they replace, and walls keep theirs', () => {
    const model = openSpans([0, 0, 0, 5, 4, 2]);
    const { document, project, objectId, grey } = model;
    const [red, blue] = [0xff0000, 0x0000ff].map((rgb) => paletteIndex(project.palette, { rgb }));
    fillBox(volumeOf(project, objectId), [0, 3, 0], [5, 4, 2], red);
    const striped = new Uint16Array(256).fill(blue, 0, 16);
    document.run('paint', (edit) => {
        edit.setTile(objectId, 0, 3, 0, 2, striped);
        edit.setTile(objectId, 0, 1, 1, 4, striped);
    });
    const before = contentsOf(project);
    slope(model, [0, 3, 0], '+y-x', 'y3');
    slope(model, [4, 3, 0], '+y+x', 'y3');
    const shape = storedShape(project, objectId);
    const shown = (cell, face, texel) =>
        shape.tile(...cell, face)?.[texel] || shape.colour(...cell);
    for (const { cell, face, normal } of surfaceTriangles(model)) {
        if (normal[1] > 0) assert.equal(shown(cell, face, 100), red, `${cell} ${face}`);
        else if (cell[1] < 3) assert.equal(shown(cell, face, 100), grey, `${cell} ${face}`);
    }
    assert.deepEqual([shown([0, 1, 0], 2, 0), shown([0, 1, 1], 4, 0)], [blue, blue]);
    document.undo();
    document.undo();
    assert.deepEqual(contentsOf(project), before);
});

test('a chimney comes down to the slope in its own colour', () => {
    const model = openSpans([0, 0, 0, 5, 4, 3]);
    const { project, objectId } = model;
    const red = paletteIndex(project.palette, { rgb: 0xff0000 });
    fillBox(volumeOf(project, objectId), [1, 4, 1], [2, 5, 2], red);
    slope(model, [0, 3, 0], '+y-x', 'y4');
    const shape = storedShape(project, objectId);
    const stack = surfaceTriangles(model).filter(
        ({ cell: [x, y, z] }) => x === 1 && z === 1 && y > 0,
    );
    const colours = stack.map(
        ({ cell, face }) => shape.tile(...cell, face)?.[0] ?? shape.colour(...cell),
    );
    assert.deepEqual(new Set(colours), new Set([red]));
});

test('a slope on an upright edge runs on through an earlier one, whichever way it is dragged', () => {
    for (const drag of ['x2', 'z2']) {
        const model = openSpans([0, 0, 0, 4, 4, 4]);
        slope(model, [3, 3, 1], '+y+x', 'y2');
        slope(model, [3, 1, 3], '+z+x', drag);
        assertSoundSurface(model);
        // Two prisms, which overlap in a pyramid.
        assert.ok(Math.abs(volumeIn(model) - (64 - 8 - 8 + 8 / 3)) < 1e-9, drag);
    }
});

test('a slope past its limits is refused, and changes nothing', () => {
    const wide = openSpans([0, 0, 0, 300, 40, 300]);
    const count = blockCount(wide.project);
    assert.throws(() => slope(wide, [0, 39, 0], '+y-x', 'y40', { run: 4, reach: 'ring' }), {
        code: 'sculpt.slopeTooWide',
    });
    assert.throws(() => slope(wide, [0, 39, 0], '+y-x', 'y40', { run: 2 }), {
        code: 'sculpt.slopeTooDeep',
    });
    assert.equal(blockCount(wide.project), count);
});
