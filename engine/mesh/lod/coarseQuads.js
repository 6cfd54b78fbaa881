'worklet';

import { HEIGHT_AXES, WIDTH_AXES } from '../../project/lattice.js';
import { FACE_SHIFT, HEIGHT_SHIFT, LOD_QUAD, WIDTH_SHIFT } from '../meshFormat.js';

// Faces merge when their channels differ by no more than this in all; a quad takes their mean.
const TOLERANCE_BY_LEVEL = [0, 20, 32, 48];

export const packTint = (red, green, blue, glow, weight) =>
    (((red / weight + 0.5) & 255) << 16) |
    (((green / weight + 0.5) & 255) << 8) |
    ((blue / weight + 0.5) & 255) |
    (((glow / weight + 0.5) & 255) << 24);

function isNear(a, b, tolerance) {
    const { abs } = Math;
    return (
        abs((a & 255) - (b & 255)) +
            abs(((a >> 8) & 255) - ((b >> 8) & 255)) +
            abs(((a >> 16) & 255) - ((b >> 16) & 255)) +
            abs((a >>> 24) - (b >>> 24)) <=
        tolerance
    );
}

/** The quad, in blocks and cut back to the grid's bounds, of a rectangle of cells' faces. */
function quadWord({ level, bounds }, cell, width, height, face) {
    const shift = 5 - level;
    const normalAxis = face >> 1;
    let word = LOD_QUAD | (face << FACE_SHIFT);
    for (let axis = 0; axis < 3; axis++) {
        const first = (cell >> (shift * axis)) & ((1 << shift) - 1);
        const isWidth = axis === WIDTH_AXES[normalAxis];
        const cells = axis === normalAxis ? 1 : isWidth ? width : height;
        const low = Math.max(first << level, bounds.min[axis]);
        const high = Math.min((first + cells) << level, bounds.max[axis]);
        word |= (axis === normalAxis && (face & 1) === 0 ? high - 1 : low) << (5 * axis);
        if (axis !== normalAxis) word |= (high - low - 1) << (isWidth ? WIDTH_SHIFT : HEIGHT_SHIFT);
    }
    return word;
}

/** Appends quads for the faces in `masks`, which it clears. `tints` has a tint for each cell. */
export function mergeCoarseFaces(grid, masks, tints, face, quads) {
    const shift = 5 - grid.level;
    const last = (1 << shift) - 1;
    const tolerance = TOLERANCE_BY_LEVEL[grid.level];
    const widthShift = shift * WIDTH_AXES[face >> 1];
    const heightShift = shift * HEIGHT_AXES[face >> 1];
    const across = 1 << widthShift;
    const along = 1 << heightShift;

    /** How many cells from `start`, up to `most`, show a face near this tint. */
    const runFrom = (start, most, tint) => {
        let count = 0;
        for (let at = start; count < most; count++, at += across) {
            if (((masks[at >> shift] >> (at & last)) & 1) === 0) break;
            if (tints[at] !== tint && !isNear(tints[at], tint, tolerance)) break;
        }
        return count;
    };

    for (let row = grid.firstRow, { endRow } = grid; row < endRow; row++) {
        while (masks[row] !== 0) {
            // lowestBit, inlined for speed.
            const cell = (row << shift) | (31 - Math.clz32(masks[row] & -masks[row]));
            const width = runFrom(cell, last + 1 - ((cell >> widthShift) & last), tints[cell]);
            const mostHeight = last + 1 - ((cell >> heightShift) & last);
            let height = 0;
            let red = 0;
            let green = 0;
            let blue = 0;
            let glow = 0;
            do {
                for (let at = cell + height * along, left = width; left > 0; left--, at += across) {
                    const tint = tints[at];
                    masks[at >> shift] ^= 1 << (at & last);
                    red += (tint >> 16) & 255;
                    green += (tint >> 8) & 255;
                    blue += tint & 255;
                    glow += tint >>> 24;
                }
                height++;
            } while (
                height < mostHeight &&
                runFrom(cell + height * along, width, tints[cell]) === width
            );
            quads.push(
                quadWord(grid, cell, width, height, face),
                packTint(red, green, blue, glow, width * height),
            );
        }
    }
}

/** Merges the faces of `masks` that are also in `chosen`, which may be null, with a `flag`. */
export function mergeChosen(grid, masks, chosen, tints, face, quads, flag) {
    if (chosen === null) return;
    const taken = new Int32Array(chosen.length);
    let any = 0;
    for (let row = grid.firstRow, { endRow } = grid; row < endRow; row++) {
        const bits = masks[row] & chosen[row];
        if (bits === 0) continue;
        any = taken[row] = bits;
        masks[row] ^= bits;
    }
    const start = quads.length;
    if (any !== 0) mergeCoarseFaces(grid, taken, tints, face, quads);
    for (let at = start; at < quads.length; at += 2) quads[at] |= flag;
}
