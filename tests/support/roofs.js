import assert from 'node:assert/strict';

import { assertSoundSurface, surfaceTriangles } from './pushedSurface.js';

// In sixteenths: what rounding may leave on a ridge.
const SLACK = 1;

/** The chessboard distance from a point to the nearest cell outside the `[x0, z0, x1, z1]` areas. */
export function rimDistance(areas, x, z) {
    const isInside = (a, b) =>
        areas.some(([x0, z0, x1, z1]) => a >= x0 && a < x1 && b >= z0 && b < z1);
    const [lowX, lowZ] = [0, 1].map((at) => Math.min(...areas.map((area) => area[at])) - 1);
    const [highX, highZ] = [2, 3].map((at) => Math.max(...areas.map((area) => area[at])));
    let least = Infinity;
    for (let a = lowX; a <= highX; a++) {
        for (let b = lowZ; b <= highZ; b++) {
            if (isInside(a, b)) continue;
            least = Math.min(least, Math.max(a - x, x - a - 1, b - z, z - b - 1, 0));
        }
    }
    return least;
}

/** Asserts a sound surface whose upward triangles all lie at `heightAt(x, z)`, in blocks. */
export function assertRoof(model, heightAt, message = '', slack = SLACK) {
    assertSoundSurface(model, message);
    const upward = surfaceTriangles(model).filter(({ normal }) => normal[1] > 0);
    assert.ok(upward.length > 0, message);
    for (const { points, cell } of upward) {
        for (const weights of [
            [1, 1, 1],
            [8, 1, 1],
            [1, 8, 1],
            [1, 1, 8],
        ]) {
            const total = weights[0] + weights[1] + weights[2];
            const [x, y, z] = [0, 1, 2].map(
                (axis) =>
                    points.reduce((sum, at, n) => sum + at[axis] * weights[n], 0) / total / 16,
            );
            const error = Math.abs(y - heightAt(x, z)) * 16;
            assert.ok(
                error <= slack,
                `${message}: ${error} sixteenths out at ${cell}: ${points.join(' ')}`,
            );
        }
    }
}
