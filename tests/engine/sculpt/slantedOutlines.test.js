import assert from 'node:assert/strict';
import { test } from 'node:test';

import { contentsOf, openSpans } from '../../support/projects.js';
import { slope } from '../../support/pushes.js';
import { assertRoof } from '../../support/roofs.js';
import { assertSymmetric } from '../../support/symmetry.js';

// Slopes on shapes whose walls an earlier slope has set aslant: towers, bows and gables.

const [X, Z] = [29, -3];

/** A tower with each corner cut off by `cut` blocks, and the distance of a point from its rim. */
function octagon(width, length, cut, top) {
    const model = openSpans([X, 0, Z, X + width, top, Z + length]);
    for (const [x, xSide] of [
        [X, '-x'],
        [X + width - 1, '+x'],
    ]) {
        for (const [z, zSide] of [
            [Z, '-z'],
            [Z + length - 1, '+z'],
        ])
            slope(model, [x, 0, z], zSide + xSide, `z${cut}`);
    }
    function distance(x, z) {
        const [a, b] = [Math.min(x - X, X + width - x), Math.min(z - Z, Z + length - z)];
        return Math.min(a, b, a + b - cut);
    }
    return { model, distance };
}

test('a ring roofs an eight-sided tower in eight planes, at every pitch', () => {
    for (const [width, length, cut] of [
        [5, 5, 2],
        [6, 7, 3],
    ]) {
        for (const run of [1, 2, 3, 4]) {
            for (const [axis, rise, drop] of [
                ['y', 1 / run, 1],
                ['z', run, run],
            ]) {
                for (const depth of width === 5 ? [1] : [axis === 'z' ? 3 : 2]) {
                    const top = depth * drop + 1;
                    const { model, distance } = octagon(width, length, cut, top);
                    const edge = [X + (width >> 1), top - 1, Z + length - 1];
                    slope(model, edge, '+y+z', axis + depth, { run, reach: 'ring' });
                    const name = `${width}x${length}, 1:${run}, ${axis}${depth}`;
                    const heightAt = (x, z) => Math.min(top, 1 + distance(x, z) * rise);
                    assertRoof(model, heightAt, name, Math.max(1.01, 0.7 * rise));
                    assertSymmetric(model, 0, 2 * X + width, name);
                }
            }
        }
    }
});

test('a second drag on that ring cuts it deeper', () => {
    for (const [run, first] of [
        [1, 1],
        [1, 2],
        [2, 1],
        [2, 2],
    ]) {
        const { model, distance } = octagon(9, 9, 3, 6);
        slope(model, [X + 4, 5, Z + 8], '+y+z', `y${first}`, { run, reach: 'ring' });
        slope(model, [X + 4, 6 - first, Z + 8], '+y+z', 'y3', { run, reach: 'ring' });
        assertRoof(
            model,
            (x, z) => Math.min(6, 4 - first + distance(x, z) / run),
            `1:${run}, ${first}`,
        );
    }
});

test("a hull's side slopes cleanly into its bow, from any step of the bow's edge", () => {
    for (const run of [1, 2, 3, 4]) {
        const [fromSide, fromBow] = [
            [1, 3, 5],
            [14 - 2 * run, 3, 4],
        ].map((cell) => {
            const model = openSpans([0, 0, 0, 14, 4, 6]);
            slope(model, [13, 1, 5], '+z+x', 'z3', { run });
            slope(model, cell, '+y+z', 'y2');
            assertRoof(model, (x, z) => Math.min(4, 8 - z), `1:${run} from ${cell}`);
            return contentsOf(model.project).objects[0].chunks;
        });
        assert.deepEqual(fromBow, fromSide);
    }
});

test("any step of a gable's edge makes a hip", () => {
    for (const [cell, name] of [
        [[0, 1, 6], '+y+z'],
        [[4, 2, 6], '+z+y'],
        [[1, 2, 6], '+z-x'],
    ]) {
        const model = openSpans([0, 0, 0, 6, 4, 7]);
        slope(model, [0, 3, 3], '+y-x', 'y3');
        slope(model, [5, 3, 3], '+y+x', 'y3');
        slope(model, cell, name, 'y3');
        assertRoof(model, (x, z) => 1 + Math.min(x, 6 - x, 7 - z), `${cell}`);
    }
});

test('slopes of different pitch meet in a clean hip', () => {
    const heightOf = (drag, run, distance) =>
        drag === 'y' ? 5 + distance / run : 7 + (distance - 2) * run;
    for (const [first, firstRun, second, secondRun] of [
        ['y', 1, 'y', 2],
        ['y', 1, 'y', 3],
        ['y', 1, 'y', 4],
        ['y', 2, 'y', 4],
        ['x', 3, 'y', 1],
        ['x', 3, 'z', 2],
    ]) {
        const model = openSpans([0, 0, 0, 5, 7, 9]);
        slope(model, [0, 6, 8], '+y-x', `${first}2`, { run: firstRun });
        slope(model, [4, 6, 0], '+y-z', `${second}2`, { run: secondRun });
        const heightAt = (x, z) =>
            Math.min(7, heightOf(first, firstRun, x), heightOf(second, secondRun, z));
        assertRoof(
            model,
            heightAt,
            `${first} 1:${firstRun}, ${second} 1:${secondRun}`,
            first === 'x' ? 2 : 1,
        );
    }
});
