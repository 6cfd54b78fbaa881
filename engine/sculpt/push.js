import { blockValidity, FLAT, INVALID } from '../geometry/blockValidity.js';
import { listBits } from '../geometry/chunkLists.js';
import { overEntries, overItems, runToEnd } from '../jobs.js';
import { offsetAlong, STEPS } from '../project/lattice.js';
import { volumeOf } from '../project/project.js';
import { clamp } from '../vector.js';
import { movedCorners } from './movedCorners.js';
import { cornerUse, removingBlocks } from './removeBlocks.js';
import { reshapedBlocks } from './reshapedBlocks.js';
import { cellsAtInnerCorners, creaseValleys } from './valleys.js';

// A drag's `depth` starts at the plan's `start`, the depth of the least-pushed corner. Each step
// above it brings the shallowest corners in by one, and each step below lifts the deepest by one.
// So where the corners differ, `least` can be under 0; `shownDepth` is the figure for the user.

/** The inward directions that an element may take, in its object's coordinates. */
export const pushAxes = ({ sides }) =>
    sides.flatMap((side, axis) => (side === 0 ? [] : [{ axis, sign: -side }]));

/** The depth of the corners that are moving at this point of the drag. */
export const shownDepth = ({ start, deepest }, depth) =>
    depth >= start ? depth : deepest - (start - depth);

function offsetAtDepth(plan, { axis, sign }, offset, depth) {
    const shift = 8 * axis;
    // offsetAlong, inlined for speed.
    const own = ((offset << (24 - shift)) >> 24) * sign;
    const target = shownDepth(plan, depth);
    if (depth >= plan.start ? own >= target : own <= target) return offset;
    return (offset & ~(255 << shift)) | (((target * sign) & 255) << shift);
}

/** Calls `visit(corner, set)` for each of a group's corners that each CornerSet moves. */
function forEachMoved(sets, { moved }, visit) {
    sets.forEach((set, index) => {
        for (let at = 0; at < 8; at++) if (moved[index] & (1 << at)) visit(at, set);
    });
}

const trial = new Int32Array(8);

function validityAtDepth(plan, group, depth) {
    trial.set(group.offsets);
    forEachMoved(plan.sets, group, (at, set) => {
        trial[at] = offsetAtDepth(plan, set, trial[at], depth);
    });
    return blockValidity(trial);
}

/** A job that gives the last depth on the way to `end` at which no block is invalid. */
function* lastGoodDepth(plan, end) {
    const step = Math.sign(end - plan.start);
    let last = end;
    yield* overItems(
        plan.groups,
        (group) => {
            let depth = plan.start;
            while (depth !== last && validityAtDepth(plan, group, depth + step) !== INVALID)
                depth += step;
            last = depth;
        },
        8,
    );
    return last;
}

/**
 * A job that works out a push of `element` and all in its Reach, along an `axis` of `pushAxes`.
 * The drag may go from `least` to `most`. The plan holds until the object is next changed.
 */
export function* planningPush(project, element, reach, axis) {
    const corners = yield* movedCorners(project, element, reach, axis);
    const groups = yield* reshapedBlocks(project, element.objectId, corners);
    let start = STEPS;
    let deepest = 0;
    yield* overItems(groups, (group) => {
        forEachMoved(corners.sets, group, (at, set) => {
            const depth = (offsetAlong(group.offsets[at], set.axis) * set.sign) | 0;
            if (depth < start) start = depth;
            if (depth > deepest) deepest = depth;
        });
    });
    const plan = { element, ...corners, groups, start, deepest };
    return {
        ...plan,
        least: yield* lastGoodDepth(plan, start - deepest),
        most: yield* lastGoodDepth(plan, STEPS),
    };
}

/** The same at once. */
export const planPush = (project, element, reach, axis) =>
    runToEnd(planningPush(project, element, reach, axis));

/** A job that lists by chunk the points of each `{ level, bitset }`. */
function* listBitsets({ wordAt, indexShift }, bitsets) {
    const lists = new Map();
    for (const { level, bitset } of bitsets) {
        const listWord = (bits, key) => {
            const { chunkKey, index } = wordAt(key, level);
            listBits(lists, chunkKey, index, bits, indexShift);
        };
        yield* overEntries(bitset, listWord, 128);
    }
    return lists;
}

function moveCorners(edit, plan, set, depth, chunkKey, indexes) {
    const { objectId } = plan.element;
    const known = volumeOf(edit.project, objectId).chunks.get(chunkKey)?.offsets;
    const moving = [];
    const offsets = [];
    const isPlain = !known?.size;
    for (let at = 0, last = -1, after = 0; at < indexes.length; at++) {
        const before = isPlain ? 0 : (known.get(indexes[at]) ?? 0);
        if (before !== last) after = offsetAtDepth(plan, set, (last = before), depth);
        if (after === before) continue;
        moving.push(indexes[at]);
        offsets.push(after);
    }
    if (moving.length > 0) edit.setOffsets(objectId, chunkKey, moving, offsets);
}

/** A job that moves the plan's corners to a depth within its range, and removes flat blocks. */
export function* pushing(edit, plan, wantedDepth) {
    const { element, plane, level, sets } = plan;
    const { objectId } = element;
    edit.claim(objectId);
    const depth = clamp(Math.round(wantedDepth), plan.least, plan.most);
    const flat = [];
    yield* overItems(plan.groups, (group) => {
        if (validityAtDepth(plan, group, depth) === FLAT) flat.push(group);
    });
    yield* removingBlocks(edit, objectId, yield* listBitsets(plane, flat));
    const { chunks } = volumeOf(edit.project, objectId);
    for (const set of sets) {
        const lists = yield* listBitsets(plane, [{ level, bitset: set.bitset }]);
        yield* overEntries(lists, (indexes, key) => {
            const used = flat.length > 0 ? indexes.filter(cornerUse(chunks, key)) : indexes;
            moveCorners(edit, plan, set, depth, key, used);
        });
    }
    if (element.kind !== 'edge' || sets.length > 1 || depth === plan.start) return;
    const face = 2 * plane.axis + (sets[0].sign > 0 ? 1 : 0);
    const cells = yield* cellsAtInnerCorners(edit.project, objectId, plan, face);
    yield* creaseValleys(edit, objectId, cells, face);
}

/** The same at once. */
export const applyPush = (edit, plan, depth) => runToEnd(pushing(edit, plan, depth));
