import { SQUARE } from '../geometry/plane.js';
import { forEachPoint } from '../geometry/planeBitset.js';
import { overEntries, overItems } from '../jobs.js';
import { HEIGHT_AXES, STEPS, WIDTH_AXES } from '../project/lattice.js';
import { storedShape } from '../project/shape.js';
import { add, cross, dot, length, subtract, times } from '../vector.js';
import { isExposed } from './faceLook.js';
import { localFrame } from './localFrame.js';
import { moveWhereValid } from './moveWhereValid.js';

// Where two slopes meet at an inner corner, the valley runs along a face's diagonal. A face always
// folds outward, so it would show a bump there. Sliding one of its other corners onto the valley
// makes the face flat and the valley an edge, with nothing but ordinary offsets:
//
//     other ---- head          other ---- head, side
//       |      /  |              |      /  |
//       |    /    |      to      |    /    |
//     foot ---- side           foot        |      The face beside it stretches to fill the gap.

// In sixteenths. A pitch of 1:3 cannot be met exactly everywhere.
const TOLERANCE = 0.75;
const LEAST_FOLD = 1.5;

function distanceFromPlane(point, [a, b, c]) {
    const normal = cross(subtract(b, a), subtract(c, a));
    return Math.abs(dot(normal, subtract(point, a))) / length(normal);
}

/** The moves that crease the face of `cell`, or none if it is no valley. */
function valleyMoves(shape, cell, face) {
    const axis = face >> 1;
    const axes = [WIDTH_AXES[axis], HEIGHT_AXES[axis], axis];
    const inward = face & 1 ? 1 : -1;
    const square = localFrame(shape, cell, axes, [1, 1, inward]);
    const depths = SQUARE.map(([u, t]) => square.shift(u, t, 0, 2));
    const deepest = Math.max(...depths);
    if (depths.indexOf(deepest) !== depths.lastIndexOf(deepest)) return [];

    const signs = SQUARE[depths.indexOf(deepest)].map((step) => 1 - 2 * step);
    const frame = localFrame(shape, cell, axes, [...signs, inward]);
    const at = (u, t) => frame.position(u, t, 0);
    const [foot, side, other, head] = SQUARE.map(([u, t]) => at(u, t));
    const isFolded = distanceFromPlane(other, [foot, side, head]) >= LEAST_FOLD;
    if (!isFolded || foot[2] + head[2] <= side[2] + other[2]) return [];

    const carriesOn = (u, t, corners, third) =>
        isExposed(shape, frame.cell(u, t, 0), face) &&
        corners.every((point) => distanceFromPlane(point, [foot, third, head]) <= TOLERANCE);
    if (!carriesOn(0, -1, [at(0, -1), at(1, -1)], side)) return [];
    if (!carriesOn(-1, 0, [at(-1, 0), at(-1, 1)], other)) return [];

    const share = Math.min(1, (STEPS - foot[1]) / (head[1] - foot[1]));
    const target = add(foot, times(subtract(head, foot), share)).map(Math.round);
    // The corners above and below it that have met it go too.
    return [-1, 0, 1]
        .filter((w) => length(subtract(frame.position(1, 0, w), side)) === 0)
        .flatMap((w) => frame.moveTo(1, 0, w, target) ?? []);
}

/** A job that gives the cells, under `face`, which lie diagonally in from an inner corner moved. */
export function* cellsAtInnerCorners(project, objectId, { plane, level, sets }, face) {
    const { has } = storedShape(project, objectId);
    const row = level - 1 + (face & 1);
    const cells = [];
    function visit(a, b) {
        const empty = SQUARE.filter(([da, db]) => !has(...plane.locate(a - da, b - db, row)));
        if (empty.length !== 1) return;
        cells.push([...plane.locate(a - 1 + empty[0][0], b - 1 + empty[0][1], row)]);
    }
    yield* overEntries(sets[0].bitset, (bits, key) => forEachPoint(key, bits, visit), 4);
    return cells;
}

/** A job that creases those of the cells whose `face` is a valley between two flat slopes. */
export function* creaseValleys(edit, objectId, cells, face) {
    const shape = storedShape(edit.project, objectId);
    const moves = [];
    yield* overItems(cells, (cell) => {
        if (isExposed(shape, cell, face)) moves.push(...valleyMoves(shape, cell, face));
    });
    yield* moveWhereValid(edit, objectId, moves);
}
