import { spanMask } from '../bits.js';
import { openChunk } from '../project/chunk.js';
import { cellIndex, chunkKeyAt, COORDINATE_LIMIT } from '../project/lattice.js';
import { Refusal } from '../Refusal.js';
import { listBits } from '../geometry/chunkLists.js';

/** The most cells that one Place, Erase, Extrude or Slope covers. */
export const BOX_CELL_LIMIT = 512 * 512;

const isCoordinate = (value) => Number.isInteger(value) && Math.abs(value) <= COORDINATE_LIMIT;

/** Refuses an edit of `size` cells that is too large, or reaches too far by these coordinates. */
export function checkExtent(coordinates, size) {
    if (!coordinates.every(isCoordinate)) {
        throw new Refusal('sculpt.outOfRange', { limit: COORDINATE_LIMIT });
    }
    if (size > BOX_CELL_LIMIT) throw new Refusal('sculpt.boxTooLarge', { limit: BOX_CELL_LIMIT });
}

export const cellCount = ({ min, max }) =>
    min.reduce((product, low, axis) => product * Math.max(0, max[axis] - low), 1);

/** A range cut at chunk borders, as `[from, to]` pairs. */
function spansByChunk(from, to) {
    const spans = [];
    for (let at = from; at < to; at = (at | 31) + 1) spans.push([at, Math.min(to, (at | 31) + 1)]);
    return spans;
}

function listInChunk(lists, chunks, [x, endX], [lowY, endY], [lowZ, endZ], isFilled) {
    const key = chunkKeyAt(x, lowY, lowZ);
    const rows = chunks.get(key)?.count ? openChunk(chunks.get(key)).rows : null;
    if (rows === null && isFilled) return;
    const span = spanMask(0, endX - x);
    const flip = isFilled ? 0 : -1;
    for (let z = lowZ; z < endZ; z++) {
        for (let y = lowY, index = cellIndex(x, y, z); y < endY; y++, index += 32) {
            const row = rows === null ? 0 : rows[index >> 5] >>> (x & 31);
            listBits(lists, key, index, (row ^ flip) & span);
        }
    }
}

/** The filled cells of a box, or else its empty ones, listed by chunk. */
export function boxCells(chunks, { min, max }, isFilled) {
    const size = cellCount({ min, max });
    checkExtent([...min, ...max], size);
    const lists = new Map();
    if (size === 0) return lists;
    const [xs, ys, zs] = min.map((low, axis) => spansByChunk(low, max[axis]));
    for (const z of zs) {
        for (const y of ys) for (const x of xs) listInChunk(lists, chunks, x, y, z, isFilled);
    }
    return lists;
}
