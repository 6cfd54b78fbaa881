import { TILE_TEXELS } from '../project/lattice.js';
import { colourKey, PALETTE_LIMIT } from '../project/palette.js';
import { isLocked } from './locks.js';

// A colour with this many uses never merges.
const PINNED = 2 ** 30;

/**
 * How often each palette entry shows in the model's different tiles. Those of blocks, of locked
 * objects and of an unfinished stroke are pinned, and so are the indexes in `kept`.
 */
export function countUses(project, kept) {
    const uses = new Int32Array(PALETTE_LIMIT);
    const counted = new Set();
    const pinned = new Set([[...kept]]);
    project.objects.forEach((object, objectId) => {
        const into = isLocked(project, object) ? pinned : counted;
        project.volumes.get(objectId)?.chunks.forEach(({ table, tiles, drafts }) => {
            pinned.add(table);
            tiles.forEach((texels) => into.add(texels));
            drafts?.forEach(({ texels, before }) => pinned.add(texels).add(before ?? texels));
        });
    });
    for (const texels of counted) for (let at = 0; at < TILE_TEXELS; at++) uses[texels[at]]++;
    for (const indexes of pinned) {
        for (let at = 0; at < indexes.length; at++) uses[indexes[at]] = PINNED;
    }
    return uses;
}

/**
 * The last resort, for a model that shows nearly all the colours that an index can tell apart: a
 * Map that sends `count` of the rarest to a commoner one of the same material. They differ in the
 * lowest bit of each channel alone, or in as few more as it takes.
 */
export function planMerges({ entries }, uses, count) {
    const used = [];
    for (let index = 1; index < entries.length; index++) if (uses[index] > 0) used.push(index);
    used.sort((a, b) => uses[b] - uses[a]);
    let pairs = [];
    for (let bits = 1; bits <= 8 && pairs.length < count; bits++) {
        const lowBits = ((1 << bits) - 1) * 0x010101;
        const commonest = new Map();
        pairs = [];
        for (const index of used) {
            const bucket = colourKey(entries[index]) - (entries[index].rgb & lowBits);
            if (!commonest.has(bucket)) commonest.set(bucket, index);
            else if (uses[index] < PINNED) pairs.push([index, commonest.get(bucket)]);
        }
    }
    return new Map(pairs.slice(-count));
}
