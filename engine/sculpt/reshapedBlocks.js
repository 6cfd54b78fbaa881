import { lowestBit } from '../bits.js';
import { overEntries } from '../jobs.js';
import { openChunk } from '../project/chunk.js';
import { volumeOf } from '../project/project.js';
import { SQUARE } from '../geometry/plane.js';
import { addBits, bitsBeside, ROW, dilate } from '../geometry/planeBitset.js';

const UNPUSHED = new Int32Array(33);
const CORNER_TO_CELLS = SQUARE.map(([da, db]) => [-da, -db]);

const storedRows = (chunk) => openChunk(chunk).rows;

/** Gives the function from a word's key to its 32 corners' offsets at a level, and the next one's. */
function offsetReader(chunks, { wordAt, indexShift }, level) {
    const known = new Map();

    function read(key) {
        const own = wordAt(key, level);
        const next = wordAt(key + 1, level);
        const offsets = chunks.get(own.chunkKey)?.offsets;
        const last = chunks.get(next.chunkKey)?.offsets.get(next.index) ?? 0;
        if (!offsets?.size && last === 0) return UNPUSHED;
        const row = new Int32Array(33);
        let pushed = (row[32] = last);
        for (let bit = offsets?.size ? 0 : 32, { index } = own; bit < 32; bit++) {
            pushed |= row[bit] = offsets.get(index + (bit << indexShift)) ?? 0;
        }
        return pushed === 0 ? UNPUSHED : row;
    }

    /** `changes` has a bit for each cell whose two corners differ from those of the cell before. */
    function describe(row) {
        let steps = 0;
        for (let bit = row === UNPUSHED ? 32 : 0; bit < 32; bit++) {
            if (row[bit + 1] !== row[bit]) steps |= 1 << bit;
        }
        return { row, changes: steps | (steps << 1) };
    }

    return (key) => {
        if (!known.has(key)) known.set(key, describe(read(key)));
        return known.get(key);
    };
}

/**
 * A job that gives the blocks that share a moved corner, grouped by shape so that a wide push has
 * few to judge. A group is `{ offsets, moved, level, bitset }`: eight offsets; for each CornerSet, a
 * bit for each corner that it moves; and its cells at that level.
 */
export function* reshapedBlocks(project, objectId, corners) {
    const { plane, sets } = corners;
    const { axis, first, second, filledReader } = plane;
    const { chunks } = volumeOf(project, objectId);
    const readers = [-1, 0, 1].map((step) => offsetReader(chunks, plane, corners.level + step));
    const filled = [0, 1].map((below) => filledReader(chunks, storedRows, corners.level - below));
    const groups = new Map();
    const offsets = [0, 0, 0, 0, 0, 0, 0, 0];

    /** `edges` are the offsets along a word's four long edges, and `moves` each set's corners. */
    function groupAt(bit, below, edges, moves) {
        const moved = sets.map(() => 0);
        for (let at = 0; at < 4; at++) {
            const corner = ((at >> 1) << axis) | ((at & 1) << second);
            offsets[corner] = edges[at].row[bit];
            offsets[corner | (1 << first)] = edges[at].row[bit + 1];
            const moving = ((at & 1) << first) | ((at >> 1) << second) | (below << axis);
            for (let set = 0; set < sets.length; set++) {
                moved[set] |= ((moves[set][at] >>> bit) & 1) << moving;
            }
        }
        const name = `${moved} ${offsets.join()}`;
        if (!groups.has(name)) {
            const level = corners.level - below;
            groups.set(name, { offsets: offsets.slice(), moved, level, bitset: new Map() });
        }
        return groups.get(name);
    }

    const touching = new Map();
    for (const { bitset } of sets) dilate(bitset, CORNER_TO_CELLS, touching);
    yield 0;
    function groupWord(columns, key) {
        const moves = sets.map(({ bitset }) => SQUARE.map((step) => bitsBeside(bitset, key, step)));
        for (let below = 0; below < 2; below++) {
            let left = columns & filled[below](key);
            if (left === 0) continue;
            const low = readers[1 - below];
            const high = readers[2 - below];
            const edges = [low(key), low(key + ROW), high(key), high(key + ROW)];
            // Blocks in a row are alike until an offset, or which corners move, changes.
            let changes = 0;
            for (let at = 0; at < 4; at++) {
                changes |= edges[at].changes;
                for (let set = 0; set < moves.length; set++) {
                    changes |= moves[set][at] ^ (moves[set][at] << 1);
                }
            }
            while (left !== 0) {
                const later = changes & -((left & -left) << 1);
                const alike = left & ((later & -later) - 1);
                addBits(groupAt(lowestBit(left), below, edges, moves).bitset, key, alike);
                left ^= alike;
            }
        }
    }
    yield* overEntries(touching, groupWord, 8);
    return [...groups.values()];
}
