import { offsetAlong, packOffset, STEPS } from '../project/lattice.js';
import { storedShape } from '../project/shape.js';
import { alongAxis } from '../vector.js';
import { someCellAround } from '../geometry/blockOffsets.js';
import { latticePlane, SIDE_ENDS, SIDE_STEPS } from '../geometry/plane.js';
import { cornersOfElement, isRingOfEdges, reachedCells, rimOf } from './reach.js';
import {
    addBits,
    addPoint,
    bitsBeside,
    forEachPoint,
    hasPoint,
    dilate,
} from '../geometry/planeBitset.js';

/** The offset that puts the corner one step along `axis` at the same point as this one. */
function meetingOffset(offset, axis, step) {
    const [x, y, z] = alongAxis(axis, step * STEPS);
    return packOffset(
        offsetAlong(offset, 0) - x,
        offsetAlong(offset, 1) - y,
        offsetAlong(offset, 2) - z,
    );
}

/** A flat a, b list of the points that have a neighbour outside the bitset. */
function boundaryOf(bitset) {
    const boundary = [];
    bitset.forEach((bits, key) => {
        let inner = bits;
        for (let side = 0; side < 4; side++) inner &= bitsBeside(bitset, key, SIDE_STEPS[side]);
        forEachPoint(key, bits & ~inner, (a, b) => boundary.push(a, b));
    });
    return boundary;
}

/**
 * A job that adds the neighbours at the same point as a corner of the bitset. Those joined along the
 * plane's axis are in another plane, so they stay, which is what lets a collapsed face be opened.
 */
function* addMerged(shape, { first, second, locate }, level, bitset) {
    const boundary = boundaryOf(bitset);
    for (let next = 0; next < boundary.length; next += 2) {
        if (next % 256 === 0) yield 0;
        const from = locate(boundary[next], boundary[next + 1], level);
        const offset = shape.offset(from[0], from[1], from[2]);
        for (let side = 0; side < 4; side++) {
            const a = boundary[next] + SIDE_STEPS[side][0];
            const b = boundary[next + 1] + SIDE_STEPS[side][1];
            if (hasPoint(bitset, a, b)) continue;
            const at = locate(a, b, level);
            const found = shape.offset(at[0], at[1], at[2]);
            if ((found | offset) === 0) continue;
            const meets =
                found === meetingOffset(offset, side < 2 ? first : second, side & 1 ? 1 : -1);
            if (!meets || !someCellAround(at[0], at[1], at[2], shape.has)) continue;
            addPoint(bitset, a, b);
            boundary.push(a, b);
        }
    }
}

/** @typedef {{ axis: number, sign: number, bitset: Map }} CornerSet Corners that move one way. */

/** The CornerSets that take each side of a rim toward the middle of its face. */
function rimSets(project, element, plane) {
    return rimOf(project, element, plane).sides.map((cells, side) => ({
        axis: side < 2 ? plane.first : plane.second,
        sign: side & 1 ? -1 : 1,
        bitset: dilate(cells, SIDE_ENDS[side]),
    }));
}

/**
 * A job that gives the corners that a push along `axis` moves, as `sets`. All lie at one `level` of
 * one `plane`. There is one set, unless a ring is drawn in from all sides.
 */
export function* movedCorners(project, element, reach, axis) {
    const isRing = isRingOfEdges(element, reach);
    const plane = latticePlane(isRing ? element.face >> 1 : axis);
    const { level, steps } = cornersOfElement(element, plane);
    const sides = isRing ? rimSets(project, element, plane) : [];
    if (axis !== plane.axis) return { plane, level, sets: sides };
    const cells = isRing ? new Map() : reachedCells(project, element, reach, plane);
    yield 0;
    const bitset = dilate(cells, steps);
    for (const side of sides) side.bitset.forEach((bits, key) => addBits(bitset, key, bits));
    yield* addMerged(storedShape(project, element.objectId), plane, level, bitset);
    return { plane, level, sets: [{ axis, sign: -element.sides[axis], bitset }] };
}
