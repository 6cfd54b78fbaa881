'worklet';

// Row masks of the cells that show one face: those of `rows` with nothing in front of them.
// `beyond` holds the rows of the chunk that the face looks at, or null.

function exposeAlongX({ masks, firstRow, endRow }, rows, beyond, face) {
    for (let row = firstRow; row < endRow; row++) {
        const cells = rows[row];
        if (cells === 0) continue;
        const next = beyond === null ? 0 : beyond[row];
        masks[row] =
            cells & ~(face === 0 ? (cells >>> 1) | (next << 31) : (cells << 1) | (next >>> 31));
    }
}

function exposeAcrossRows({ masks, firstRow, endRow }, rows, beyond, face) {
    const stride = face < 4 ? 1 : 32;
    const field = 31 * stride;
    const step = face & 1 ? -stride : stride;
    const edge = face & 1 ? 0 : field;
    for (let row = firstRow; row < endRow; row++) {
        const cells = rows[row];
        if (cells === 0) continue;
        if ((row & field) !== edge) masks[row] = cells & ~rows[row + step];
        else masks[row] = beyond === null ? cells : cells & ~beyond[row ^ field];
    }
}

/** Writes to `exposed.masks`, which must be all zero. */
export function exposeFaces(exposed, rows, beyond, face) {
    if (face < 2) exposeAlongX(exposed, rows, beyond, face);
    else exposeAcrossRows(exposed, rows, beyond, face);
}
