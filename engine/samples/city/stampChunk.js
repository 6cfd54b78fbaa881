import { lowestBit, spanMask } from '../../bits.js';
import { boundsOfBits } from '../../project/bounds.js';
import { createChunk } from '../../project/chunk.js';
import { CHUNK_SIZE } from '../../project/lattice.js';
import { appendRun, joinRuns } from '../../project/runs.js';

// Packs a chunk straight from stamps `{ x, y, z, slot }`, whose masks cross to cover its cells.
// Slices and rows that the same stamps cover are alike, so each kind is worked out only once.
// A row, slice or chunk is a piece: its `runs`, its `count` of blocks, and where they are `used`.

/** Joins 32 pieces along an axis, 1 or 2, calling `build(covering stamps)` once for each kind. */
function buildAlong(stamps, axis, build) {
    const pieces = new Array(CHUNK_SIZE);
    const used = [0, 0, 0];
    for (let left = -1; left !== 0;) {
        const lowest = left & -left;
        const covering = [];
        let alike = left;
        for (let at = 0; at < stamps.length; at++) {
            const mask = axis === 1 ? stamps[at].y : stamps[at].z;
            if (mask & lowest) covering.push(stamps[at]);
            alike &= mask & lowest ? mask : ~mask;
        }
        const piece = build(covering);
        used[0] |= piece.used[0];
        used[1] |= piece.used[1];
        if (piece.count > 0) used[axis] |= alike;
        left &= ~alike;
        // lowestBit, inlined for speed.
        for (; alike !== 0; alike &= alike - 1) pieces[31 - Math.clz32(alike & -alike)] = piece;
    }
    const count = pieces.reduce((sum, piece) => sum + piece.count, 0);
    return { runs: joinRuns(pieces.map(({ runs }) => runs)), count, used };
}

function buildRow(stamps) {
    const row = { runs: [], count: 0, used: [0, 0, 0] };
    for (let start = 0, end; start < CHUNK_SIZE; start = end) {
        // The last stamp on a cell wins, until it stops or a later one starts.
        let top = stamps.length - 1;
        let stops = 0;
        while (top >= 0 && ((stamps[top].x >> start) & 1) === 0) stops |= stamps[top--].x;
        const slot = top < 0 ? 0 : stamps[top].slot;
        stops = (top < 0 ? stops : stops | ~stamps[top].x) & (-1 << start);
        end = stops === 0 ? CHUNK_SIZE : lowestBit(stops);
        appendRun(row.runs, end - start, slot);
        if (slot === 0) continue;
        row.count += end - start;
        row.used[0] |= spanMask(start, end);
    }
    return row;
}

const buildSlice = (stamps) => buildAlong(stamps, 1, buildRow);

/** A packed chunk with its bounds known, or null if the stamps leave it empty. */
export function stampChunk(key, table, stamps) {
    const { runs, count, used } = buildAlong(stamps, 2, buildSlice);
    if (count === 0) return null;
    const chunk = createChunk(key);
    return Object.assign(chunk, { table, runs, count, bounds: boundsOfBits(chunk.origin, used) });
}
