import { countBits, runsTouching } from '../../bits.js';
import { rowsAfterCuts } from '../../cuts/cuts.js';
import { cellIndex, CHUNK_ROWS, chunkKeyAt, FACE_NORMALS } from '../../project/lattice.js';
import { volumeOf } from '../../project/project.js';
import { listBits } from '../../geometry/chunkLists.js';

const KEY_STEPS = FACE_NORMALS.map(([x, y, z]) => chunkKeyAt(x << 5, y << 5, z << 5));
const ROWS_A_TURN = 256;

/**
 * A job that gives the blocks of one colour joined to a cell, listed by chunk, or null as soon as
 * there are more than `limit`. It floods a row of 32 at a time, and lists nothing until it ends.
 */
export function* joinedBlocks(project, objectId, [x, y, z], colour, limit) {
    const { chunks } = volumeOf(project, objectId);
    const parts = new Map();
    const waiting = [];
    const found = [];

    /** `room` has the blocks not yet found, and those of other colours go as a row is `sifted`. */
    function elementAt(key) {
        if (!parts.has(key)) {
            const chunk = chunks.get(key);
            const slot = chunk?.count ? chunk.table.indexOf(colour) : -1;
            const room = slot < 0 ? null : new Int32Array(rowsAfterCuts(project, objectId, chunk));
            const sifted = room && new Uint8Array(CHUNK_ROWS);
            parts.set(key, room && { key, slot, slots: chunk.slots, room, sifted });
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

    const beyond = (part, face) => elementAt(part.key + KEY_STEPS[face]);

    function enter(part, row, seeds) {
        if (part !== null && (part.room[row] & seeds) !== 0) waiting.push(part, row, seeds);
    }

    enter(elementAt(chunkKeyAt(x, y, z)), cellIndex(x, y, z) >> 5, 1 << (x & 31));
    for (let count = 0, turn = 1; waiting.length > 0; turn++) {
        if (turn % ROWS_A_TURN === 0) yield count / (count + 20000);
        const seeds = waiting.pop();
        const row = waiting.pop();
        const part = waiting.pop();
        if (part.sifted[row] === 0) sift(part, row);
        if ((seeds & part.room[row]) === 0) continue;
        const bits = runsTouching(seeds, part.room[row]);
        count += countBits(bits);
        if (count > limit) return null;
        part.room[row] ^= bits;
        found.push(part.key, row, bits);
        if (bits < 0) enter(beyond(part, 0), row, 1);
        if (bits & 1) enter(beyond(part, 1), row, 1 << 31);
        if ((row & 31) < 31) enter(part, row + 1, bits);
        else enter(beyond(part, 2), row - 31, bits);
        if ((row & 31) > 0) enter(part, row - 1, bits);
        else enter(beyond(part, 3), row + 31, bits);
        enter(row < CHUNK_ROWS - 32 ? part : beyond(part, 4), (row + 32) & (CHUNK_ROWS - 1), bits);
        enter(row >= 32 ? part : beyond(part, 5), (row - 32) & (CHUNK_ROWS - 1), bits);
    }
    const lists = new Map();
    for (let at = 0; at < found.length; at += 3) {
        if (at % (3 * ROWS_A_TURN) === 3 * ROWS_A_TURN - 3) yield 1;
        listBits(lists, found[at], found[at + 1] << 5, found[at + 2]);
    }
    return lists;
}
