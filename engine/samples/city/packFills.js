import { lowestBit, spanMask } from '../../bits.js';
import { boundsOfBits } from '../../project/bounds.js';
import { createChunk } from '../../project/chunk.js';
import { CHUNK_SIZE } from '../../project/lattice.js';
import { appendRun, joinRuns } from '../../project/runs.js';

// Packs a chunk straight from fills `{ x, y, z, slot }`, whose masks cross to cover its cells.
// Slices and rows that the same fills cover are alike, so each kind is worked out only once.
// A row, slice or chunk is a section: its `runs`, its `count` of blocks, and where they are `used`.

/** Joins 32 sections along an axis, 1 or 2, calling `build(covering fills)` once for each kind. */
function buildAlong(fills, axis, build) {
    const sections = new Array(CHUNK_SIZE);
    const used = [0, 0, 0];
    for (let left = -1; left !== 0;) {
        const lowest = left & -left;
        const covering = [];
        let alike = left;
        for (let at = 0; at < fills.length; at++) {
            const mask = axis === 1 ? fills[at].y : fills[at].z;
            if (mask & lowest) covering.push(fills[at]);
            alike &= mask & lowest ? mask : ~mask;
        }
        const section = build(covering);
        used[0] |= section.used[0];
        used[1] |= section.used[1];
        if (section.count > 0) used[axis] |= alike;
        left &= ~alike;
        // lowestBit, inlined for speed.
        for (; alike !== 0; alike &= alike - 1) sections[31 - Math.clz32(alike & -alike)] = section;
    }
    const count = sections.reduce((sum, section) => sum + section.count, 0);
    return { runs: joinRuns(sections.map(({ runs }) => runs)), count, used };
}

function buildRow(fills) {
    const row = { runs: [], count: 0, used: [0, 0, 0] };
    for (let start = 0, end; start < CHUNK_SIZE; start = end) {
        // The last fill on a cell wins, until it stops or a later one starts.
        let top = fills.length - 1;
        let stops = 0;
        while (top >= 0 && ((fills[top].x >> start) & 1) === 0) stops |= fills[top--].x;
        const slot = top < 0 ? 0 : fills[top].slot;
        stops = (top < 0 ? stops : stops | ~fills[top].x) & (-1 << start);
        end = stops === 0 ? CHUNK_SIZE : lowestBit(stops);
        appendRun(row.runs, end - start, slot);
        if (slot === 0) continue;
        row.count += end - start;
        row.used[0] |= spanMask(start, end);
    }
    return row;
}

const buildSlice = (fills) => buildAlong(fills, 1, buildRow);

/** A packed chunk with its bounds known, or null if the fills leave it empty. */
export function packFills(key, table, fills) {
    const { runs, count, used } = buildAlong(fills, 2, buildSlice);
    if (count === 0) return null;
    const chunk = createChunk(key);
    return Object.assign(chunk, { table, runs, count, bounds: boundsOfBits(chunk.origin, used) });
}
