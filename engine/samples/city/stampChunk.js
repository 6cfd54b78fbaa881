import { CHUNK_CELLS, CHUNK_SIZE } from '../../project/lattice.js';

// Packs a chunk straight from stamps `{ x, y, z, slot }`, whose masks cross to cover its cells.
// Slices and rows that the same stamps cover are alike, so each kind is worked out only once.

const chunkRuns = new Uint16Array(2 * CHUNK_CELLS);
const rowSlots = new Uint8Array(CHUNK_SIZE);

/** `build(covering stamps)` for each of the 32 places along an axis, called once for each kind. */
function buildAlong(stamps, axis, build) {
    const built = new Array(CHUNK_SIZE);
    for (let left = -1; left !== 0;) {
        const lowest = left & -left;
        const covering = [];
        let alike = left;
        for (let at = 0; at < stamps.length; at++) {
            const mask = stamps[at][axis];
            if (mask & lowest) covering.push(stamps[at]);
            alike &= mask & lowest ? mask : ~mask;
        }
        const runs = build(covering);
        left &= ~alike;
        for (; alike !== 0; alike &= alike - 1) built[31 - Math.clz32(alike & -alike)] = runs;
    }
    return built;
}

function rowRuns(stamps) {
    rowSlots.fill(0);
    // Later stamps cover earlier ones.
    for (let at = stamps.length - 1, left = -1; at >= 0 && left !== 0; at--) {
        const { x, slot } = stamps[at];
        if (x === -1 && left === -1) return [CHUNK_SIZE, slot];
        for (let bits = x & left; bits !== 0; bits &= bits - 1) {
            rowSlots[31 - Math.clz32(bits & -bits)] = slot;
        }
        left &= ~x;
    }
    const runs = [];
    for (let start = 0, end = 1; end <= CHUNK_SIZE; end++) {
        if (end < CHUNK_SIZE && rowSlots[end] === rowSlots[start]) continue;
        runs.push(end - start, rowSlots[start]);
        start = end;
    }
    return runs;
}

function joinRuns(pieces) {
    let length = 0;
    for (let piece = 0; piece < CHUNK_SIZE; piece++) {
        const runs = pieces[piece];
        // A first run that goes on from the last one takes its place.
        const carried = length > 0 && chunkRuns[length - 1] === runs[1] ? chunkRuns[length - 2] : 0;
        if (carried > 0) length -= 2;
        chunkRuns.set(runs, length);
        chunkRuns[length] += carried;
        length += runs.length;
    }
    return new Uint16Array(chunkRuns.subarray(0, length));
}

const sliceRuns = (stamps) => joinRuns(buildAlong(stamps, 'y', rowRuns));

export const stampedRuns = (stamps) => joinRuns(buildAlong(stamps, 'z', sliceRuns));
