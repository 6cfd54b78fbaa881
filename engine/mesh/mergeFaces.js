'worklet';

import { FACE_SHIFT, HEIGHT_SHIFT, WIDTH_SHIFT } from './meshFormat.js';

// Binary greedy meshing: faces of one colour are merged straight on the row masks. These loops are
// the mesher's cost where there is no JIT, so they make no calls but the one that finds a bit.

/** Faces of x: each lies in its own row, so a quad grows through rows along y and then z. */
function mergeAcrossRows({ masks, slots, table, firstRow, endRow }, face, quads) {
    const { clz32 } = Math;
    const faceBits = face << FACE_SHIFT;
    let length = quads.length;
    for (let row = firstRow; row < endRow; row++) {
        let bits = masks[row];
        if (bits === 0) continue;
        masks[row] = 0;
        const rowLimit = (row | 31) + 1;
        do {
            const bit = bits & -bits;
            bits ^= bit;
            const x = 31 - clz32(bit);
            const index = (row << 5) | x;
            const slot = slots[index];
            let end = row + 1;
            while (end < rowLimit && (masks[end] & bit) !== 0 && slots[(end << 5) | x] === slot) {
                masks[end++] ^= bit;
            }
            const width = end - row;
            let first = row + 32;
            for (; first < 1024; first += 32) {
                const stop = first + width;
                let at = first;
                while (at < stop && (masks[at] & bit) !== 0 && slots[(at << 5) | x] === slot) at++;
                if (at < stop) break;
                for (at = first; at < stop; at++) masks[at] ^= bit;
            }
            // A step along z is 32 rows, so this is the height less one, already shifted by 5.
            const extraRows = first - row - 32;
            quads[length++] =
                index | ((width - 1) << WIDTH_SHIFT) | (extraRows << (HEIGHT_SHIFT - 5)) | faceBits;
            quads[length++] = table[slot];
        } while (bits !== 0);
    }
}

/** Faces of y and z: a quad is a span of one row, repeated in the rows that follow. */
function mergeAlongRows({ masks, slots, table, firstRow, endRow }, face, quads) {
    const { clz32 } = Math;
    const faceBits = face << FACE_SHIFT;
    const stride = face < 4 ? 32 : 1;
    const field = 31 * stride;
    const isMixed = table.length > 2;
    let length = quads.length;
    for (let row = firstRow; row < endRow; row++) {
        let bits = masks[row];
        if (bits === 0) continue;
        masks[row] = 0;
        const lastRow = row | field;
        do {
            const bit = bits & -bits;
            const x = 31 - clz32(bit);
            const index = (row << 5) | x;
            const slot = slots[index];
            // Adding the lowest bit carries through the run of ones above it, and so clears just that.
            let span = bits & ~(bits + bit);
            let width = 32 - clz32(span) - x;
            if (isMixed && width > 1) {
                let same = 1;
                while (same < width && slots[index + same] === slot) same++;
                width = same;
                span = (-1 >>> (32 - same)) << x;
            }
            bits ^= span;
            let extra = 0;
            for (let next = row + stride; next <= lastRow; next += stride) {
                if ((masks[next] & span) !== span) break;
                if (isMixed) {
                    let at = (next << 5) | x;
                    const stop = at + width;
                    while (at < stop && slots[at] === slot) at++;
                    if (at < stop) break;
                }
                masks[next] ^= span;
                extra++;
            }
            quads[length++] =
                index | ((width - 1) << WIDTH_SHIFT) | (extra << HEIGHT_SHIFT) | faceBits;
            quads[length++] = table[slot];
        } while (bits !== 0);
    }
}

/** Appends quads that cover the exposed faces, and leaves those all zero. */
export function mergeFaces(exposed, face, quads) {
    if (face < 2) mergeAcrossRows(exposed, face, quads);
    else mergeAlongRows(exposed, face, quads);
}

/** Moves the faces in `chosen`, or all for null, from the masks to `quads`, one quad each. */
export function takeSingleFaces({ masks, slots, table, firstRow, endRow }, chosen, face, quads) {
    for (let row = firstRow; row < endRow; row++) {
        let bits = chosen === null ? masks[row] : masks[row] & chosen[row];
        if (bits === 0) continue;
        masks[row] ^= bits;
        for (; bits !== 0; bits &= bits - 1) {
            const index = (row << 5) | (31 - Math.clz32(bits & -bits));
            quads.push(index | (face << FACE_SHIFT), table[slots[index]]);
        }
    }
}
