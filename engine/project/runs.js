'worklet';

import { CHUNK_CELLS, CHUNK_ROWS } from './lattice.js';

// The packed form of a chunk's cells: pairs of (length, colour slot) in cell order.

export function packRuns(rows, slots) {
    const runs = [];
    let start = 0;
    let current = slots[0];
    for (let row = 0; row < CHUNK_ROWS; row++) {
        if (current === 0 && rows[row] === 0) continue;
        for (let index = row << 5, end = index + 32; index < end; index++) {
            if (slots[index] === current) continue;
            runs.push(index - start, current);
            start = index;
            current = slots[index];
        }
    }
    runs.push(CHUNK_CELLS - start, current);
    return new Uint16Array(runs);
}

function writeRuns(runs, rows, slots) {
    for (let at = 0, start = 0; at < runs.length; at += 2) {
        const end = start + runs[at];
        const slot = runs[at + 1];
        if (slot !== 0 && end - start === 1) {
            // A call to `fill` would be most of a speckled chunk's time.
            slots[start] = slot;
            rows[start >> 5] |= 1 << start;
        } else if (slot !== 0) {
            slots.fill(slot, start, end);
            const first = start >> 5;
            const last = (end - 1) >> 5;
            const head = -1 << (start & 31);
            const tail = -1 >>> (31 - ((end - 1) & 31));
            if (first === last) {
                rows[first] |= head & tail;
            } else {
                rows[first] |= head;
                for (let row = first + 1; row < last; row++) rows[row] = -1;
                rows[last] = tail;
            }
        }
        start = end;
    }
}

export function unpackRuns(runs, tableLength) {
    const rows = new Int32Array(CHUNK_ROWS);
    const slots = tableLength > 256 ? new Uint16Array(CHUNK_CELLS) : new Uint8Array(CHUNK_CELLS);
    writeRuns(runs, rows, slots);
    return { rows, slots };
}
