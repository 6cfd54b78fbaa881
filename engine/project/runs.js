'worklet';

import { CHUNK_CELLS, CHUNK_ROWS, CHUNK_SIZE } from './lattice.js';

// The packed form of a chunk's cells is run-length encoded: pairs of (length, slot) in cell order.

export const createRunScratch = () => new Uint16Array(2 * CHUNK_CELLS);

/** Encodes a chunk's slots, comparing a whole word of them at a time within a run. */
export function packRuns(rows, slots, scratch) {
    const words = new Int32Array(slots.buffer, slots.byteOffset, slots.byteLength >> 2);
    const slotsAWord = 4 / slots.BYTES_PER_ELEMENT;
    const wordsARow = CHUNK_SIZE / slotsAWord;
    const repeated = slotsAWord === 4 ? 0x01010101 : 0x00010001;
    const runs = scratch ?? createRunScratch();
    let length = 0;
    let start = 0;
    let current = slots[0];
    let currentWord = Math.imul(current, repeated);
    for (let row = 0; row < CHUNK_ROWS; row++) {
        if (current === 0 && rows[row] === 0) continue;
        for (let word = row * wordsARow, end = word + wordsARow; word < end; word++) {
            if (words[word] === currentWord) continue;
            for (let index = word * slotsAWord, stop = index + slotsAWord; index < stop; index++) {
                if (slots[index] === current) continue;
                runs[length++] = index - start;
                runs[length++] = current;
                start = index;
                current = slots[index];
            }
            currentWord = Math.imul(current, repeated);
        }
    }
    runs[length++] = CHUNK_CELLS - start;
    runs[length++] = current;
    return new Uint16Array(runs.subarray(0, length));
}

/** Adds a run to a plain array of them, or lengthens the last one if it has the same slot. */
export function appendRun(runs, length, slot) {
    if (runs[runs.length - 1] === slot) runs[runs.length - 2] += length;
    else runs.push(length, slot);
}

/** The runs of several stretches of cells, end to end. */
export function joinRuns(stretches) {
    const joined = new Uint16Array(stretches.reduce((sum, runs) => sum + runs.length, 0));
    let length = 0;
    for (let at = 0; at < stretches.length; at++) {
        const runs = stretches[at];
        // A first run that goes on from the last one takes its place.
        const carried = length > 0 && joined[length - 1] === runs[1] ? joined[length - 2] : 0;
        if (carried > 0) length -= 2;
        joined.set(runs, length);
        joined[length] += carried;
        length += runs.length;
    }
    return new Uint16Array(joined.subarray(0, length));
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
