import { countBits, runsTouching } from '../bits.js';
import { rowsAfterCuts } from '../cuts/cuts.js';
import { cellIndex, CHUNK_ROWS, chunkKeyAt, FACE_NORMALS } from '../project/lattice.js';
import { volumeOf } from '../project/project.js';

const KEY_STEPS = FACE_NORMALS.map(([x, y, z]) => chunkKeyAt(x << 5, y << 5, z << 5));
const ROWS_A_TURN = 256;

/**
 * A job that gives the mask of the blocks joined to a cell, or null as soon as there are more than
 * `limit`. With a `colour`, only blocks of that palette index count. It is a scanline flood fill,
 * a row of 32 at a time.
 */
export function* joinedMask(project, objectId, [x, y, z], { colour, limit }) {
    const { chunks } = volumeOf(project, objectId);
    const parts = new Map();
    // The parts with rows to visit. Each has its own stack, as one for all would grow to millions.
    const waiting = [];
    const mask = new Map();

    /** `room` has the blocks not yet found, and those of other colours go as a row is `sifted`. */
    function partAt(key) {
        if (!parts.has(key)) {
            const chunk = chunks.get(key);
            const slot = colour === undefined ? 0 : chunk?.table.indexOf(colour);
            const hasRoom = chunk?.count > 0 && slot >= 0;
            const room = hasRoom ? new Int32Array(rowsAfterCuts(project, objectId, chunk)) : null;
            const sifted = room && new Uint8Array(CHUNK_ROWS).fill(colour === undefined ? 1 : 0);
            parts.set(
                key,
                room && { key, slot, slots: chunk.slots, room, sifted, stack: [], found: null },
            );
        }
        return parts.get(key);
    }

    function sift({ slot, slots, room, sifted }, row) {
        sifted[row] = 1;
        for (let bits = room[row]; bits !== 0; bits &= bits - 1) {
            const bit = bits & -bits;
            // lowestBit, inlined for speed.
            if (slots[(row << 5) | (31 - Math.clz32(bit))] !== slot) room[row] ^= bit;
        }
    }

    const beyond = (part, face) => partAt(part.key + KEY_STEPS[face]);

    function enter(part, row, seeds) {
        if (part === null || (part.room[row] & seeds) === 0) return;
        if (part.stack.length === 0) waiting.push(part);
        part.stack.push(row, seeds);
    }

    enter(partAt(chunkKeyAt(x, y, z)), cellIndex(x, y, z) >> 5, 1 << (x & 31));
    for (let count = 0, turn = 1; waiting.length > 0; turn++) {
        if (turn % ROWS_A_TURN === 0) yield count / (count + 20000);
        const part = waiting[waiting.length - 1];
        const seeds = part.stack.pop();
        const row = part.stack.pop();
        if (part.stack.length === 0) waiting.pop();
        if (part.sifted[row] === 0) sift(part, row);
        if ((seeds & part.room[row]) === 0) continue;
        const bits = runsTouching(seeds, part.room[row]);
        count += countBits(bits);
        if (count > limit) return null;
        part.room[row] ^= bits;
        if (part.found === null) mask.set(part.key, (part.found = new Int32Array(CHUNK_ROWS)));
        part.found[row] |= bits;
        if (bits < 0) enter(beyond(part, 0), row, 1);
        if (bits & 1) enter(beyond(part, 1), row, 1 << 31);
        if ((row & 31) < 31) enter(part, row + 1, bits);
        else enter(beyond(part, 2), row - 31, bits);
        if ((row & 31) > 0) enter(part, row - 1, bits);
        else enter(beyond(part, 3), row + 31, bits);
        enter(row < CHUNK_ROWS - 32 ? part : beyond(part, 4), (row + 32) & (CHUNK_ROWS - 1), bits);
        enter(row >= 32 ? part : beyond(part, 5), (row - 32) & (CHUNK_ROWS - 1), bits);
    }
    return mask;
}
