import { offsetAlong, STEPS } from '../project/lattice.js';
import { volumeOf } from '../project/project.js';
import { clamp } from '../vector.js';
import { blockValidity, INVALID, FLAT } from '../geometry/blockValidity.js';
import { listBits } from '../geometry/chunkLists.js';
import { movedCorners } from './movedCorners.js';
import { latticePlane } from '../geometry/plane.js';
import { cornerUse, removeBlocks } from './removeBlocks.js';
import { reshapedBlocks } from './reshapedBlocks.js';

// A drag's `depth` starts at the plan's `start`, the depth of the least-pushed corner. Each step
// above it brings the shallowest corners in by one, and each step below lifts the deepest by one.
// So where the corners differ, `least` can be under 0; `shownDepth` is the figure for the user.

/** The inward directions that an element may take, in its object's coordinates. */
export const pushAxes = ({ sides }) =>
    sides.flatMap((side, axis) => (side === 0 ? [] : [{ axis, sign: -side }]));

/** The depth of the corners that are moving at this point of the drag. */
export function shownDepth({ start, deepest }, depth) {
    'worklet';
    return depth >= start ? depth : deepest - (start - depth);
}

function offsetAtDepth(plan, offset, depth) {
    const shift = 8 * plan.axis;
    // offsetAlong, inlined for speed.
    const own = ((offset << (24 - shift)) >> 24) * plan.sign;
    const target = shownDepth(plan, depth);
    if (depth >= plan.start ? own >= target : own <= target) return offset;
    return (offset & ~(255 << shift)) | (((target * plan.sign) & 255) << shift);
}

const trial = new Int32Array(8);

function validityAtDepth(plan, { offsets, moved }, depth) {
    for (let at = 0; at < 8; at++) {
        trial[at] = moved & (1 << at) ? offsetAtDepth(plan, offsets[at], depth) : offsets[at];
    }
    return blockValidity(trial);
}

/** The last depth on the way to `end` at which no block is invalid. */
function lastGoodDepth(plan, end) {
    const step = Math.sign(end - plan.start);
    let depth = plan.start;
    const breaksNext = (group) => validityAtDepth(plan, group, depth + step) === INVALID;
    while (depth !== end && !plan.groups.some(breaksNext)) depth += step;
    return depth;
}

/**
 * Works out a push of `element` along `axis` (0, 1 or 2, from `pushAxes`); `reach` is 'one' or 'all'.
 * The drag may go from `least` to `most`. The plan holds until the object is next changed.
 */
export function planPush(project, element, reach, axis) {
    const sign = -element.sides[axis];
    const plane = latticePlane(axis);
    const corners = movedCorners(project, element, reach, plane);
    const groups = reshapedBlocks(project, element.objectId, plane, corners);
    let start = STEPS;
    let deepest = 0;
    for (const { offsets, moved } of groups) {
        for (let at = 0; at < 8; at++) {
            if ((moved & (1 << at)) === 0) continue;
            const depth = (offsetAlong(offsets[at], axis) * sign) | 0;
            if (depth < start) start = depth;
            if (depth > deepest) deepest = depth;
        }
    }
    const plan = { element, axis, sign, corners, groups, start, deepest };
    return {
        ...plan,
        least: lastGoodDepth(plan, start - deepest),
        most: lastGoodDepth(plan, STEPS),
    };
}

/** Lists by chunk the points of each `{ level, bitset }`. */
function listBitsets(axis, bitsets) {
    const { wordAt, indexShift } = latticePlane(axis);
    const lists = new Map();
    for (const { level, bitset } of bitsets) {
        bitset.forEach((bits, key) => {
            const { chunkKey, index } = wordAt(key, level);
            listBits(lists, chunkKey, index, bits, indexShift);
        });
    }
    return lists;
}

function moveCorners(edit, plan, depth, chunkKey, indexes) {
    const { objectId } = plan.element;
    const known = volumeOf(edit.project, objectId).chunks.get(chunkKey)?.offsets;
    const moving = [];
    const offsets = [];
    const isPlain = !known?.size;
    for (let at = 0, last = -1, after = 0; at < indexes.length; at++) {
        const before = isPlain ? 0 : (known.get(indexes[at]) ?? 0);
        if (before !== last) after = offsetAtDepth(plan, (last = before), depth);
        if (after === before) continue;
        moving.push(indexes[at]);
        offsets.push(after);
    }
    if (moving.length > 0) edit.setOffsets(objectId, chunkKey, moving, offsets);
}

/** Moves the plan's corners to a depth, kept within its range, and removes the blocks left flat. */
export function applyPush(edit, plan, wantedDepth) {
    const { objectId } = plan.element;
    edit.claim(objectId);
    const depth = clamp(Math.round(wantedDepth), plan.least, plan.most);
    const flat = plan.groups.filter((group) => validityAtDepth(plan, group, depth) === FLAT);
    removeBlocks(edit, objectId, listBitsets(plan.axis, flat));
    const { chunks } = volumeOf(edit.project, objectId);
    listBitsets(plan.axis, [plan.corners]).forEach((indexes, key) => {
        const used = flat.length > 0 ? indexes.filter(cornerUse(chunks, key)) : indexes;
        moveCorners(edit, plan, depth, key, used);
    });
}
