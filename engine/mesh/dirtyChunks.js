import { readCell } from '../project/chunk.js';
import { isGlassColour, tileHasGlass } from '../project/glass.js';
import { CHUNK_ROWS, chunkKeyAt, tileCellIndex, tileKey } from '../project/lattice.js';
import { EFFECT_MARGIN } from './effects/index.js';

// Which chunks' meshes a change to one chunk makes dirty. `used` is three masks: the x, y and z of
// the cells or corners that changed.

const ALL = [-1, -1, -1];

function markUsed(used, index) {
    used[0] |= 1 << (index & 31);
    used[1] |= 1 << ((index >> 5) & 31);
    used[2] |= 1 << (index >> 10);
}

function usedBy(triples) {
    const used = [0, 0, 0];
    for (let at = 0; at < triples.length; at += 3) markUsed(used, triples[at]);
    return used;
}

/** `below` and `above` are how many of a chunk's first and last layers its neighbours read. */
function keysAround(key, used, { below, above, withDiagonals }) {
    if (used[0] === 0) return [];
    const [xs, ys, zs] = used.map((bits) => [
        0,
        ...(bits & ((1 << below) - 1) ? [-1] : []),
        ...(bits & ~(-1 >>> above) ? [1] : []),
    ]);
    return xs
        .flatMap((x) => ys.flatMap((y) => zs.map((z) => [x, y, z])))
        .filter(([x, y, z]) => withDiagonals || x * x + y * y + z * z <= 1)
        .map(([x, y, z]) => key + chunkKeyAt(x << 5, y << 5, z << 5));
}

function keysForCells(key, used, hasEffects) {
    const margin = hasEffects ? EFFECT_MARGIN : 1;
    return keysAround(key, used, { below: margin, above: margin, withDiagonals: hasEffects });
}

function keysForCorners(key, used, hasEffects) {
    const margin = hasEffects ? EFFECT_MARGIN : 0;
    return keysAround(key, used, { below: margin + 1, above: margin, withDiagonals: true });
}

/** Adds the blocks that gained their first glass, or lost their last, by these tile changes. */
function addGlassChanges(used, palette, chunk, tiles) {
    const hasGlass = (texels) => tileHasGlass(palette, texels);
    const flips = tiles.filter(({ before, after }) => hasGlass(before) !== hasGlass(after));
    const flipByKey = new Map(flips.map((flip) => [flip.key, flip]));
    for (const flip of flips) {
        const index = tileCellIndex(flip.key);
        const isGlass = (side) =>
            [0, 1, 2, 3, 4, 5].some((face) => {
                const key = tileKey(index, face);
                return hasGlass(
                    (flipByKey.has(key) ? flipByKey.get(key)[side] : chunk.tiles.get(key)) ?? null,
                );
            });
        if (isGlassColour(palette, readCell(chunk, index))) continue;
        if (isGlass('before') !== isGlass('after')) markUsed(used, index);
    }
}

/** The keys of the chunks to mesh again after one chunk's part of a patch; some may not exist. */
export function keysDirtiedBy(project, change, hasEffects) {
    const { objectId, key, cells, offsets, tiles, replaced } = change;
    if (replaced) {
        return [...keysForCells(key, ALL, hasEffects), ...keysForCorners(key, ALL, hasEffects)];
    }
    const chunk = project.volumes.get(objectId).chunks.get(key);
    const used = usedBy(cells);
    if (chunk !== undefined) addGlassChanges(used, project.palette, chunk, tiles);
    return [
        ...keysForCells(key, used, hasEffects),
        ...keysForCorners(key, usedBy(offsets), hasEffects),
    ];
}

/** The same for a chunk whose occupancy went from `before`, or from unknown for null, to `after`. */
export function keysDirtiedByRows(key, before, after, hasEffects) {
    if (before === null) return keysForCells(key, ALL, hasEffects);
    const used = [0, 0, 0];
    for (let row = 0; row < CHUNK_ROWS; row++) {
        if (before[row] === after[row]) continue;
        used[0] |= before[row] ^ after[row];
        used[1] |= 1 << (row & 31);
        used[2] |= 1 << (row >> 5);
    }
    return keysForCells(key, used, hasEffects);
}
