import { inBatches, overEntries } from '../jobs.js';
import { cellAt, TILE_TEXELS, tileCellIndex, tileFace } from '../project/lattice.js';
import { colourKey, PALETTE_LIMIT } from '../project/palette.js';
import { shareTile } from '../project/tiles.js';
import { remembered } from '../remembered.js';
import { isLocked } from './locks.js';

// A colour with this many uses never merges.
const PINNED = 2 ** 30;
const TILES_A_STEP = 128;

const chunksOf = (project, objectId) => project.volumes.get(objectId)?.chunks.values() ?? [];

/**
 * A job that gives how often each palette entry shows in the model's different tiles. Those of
 * blocks, of locked objects and of an unfinished stroke are pinned, and so are the indexes in `kept`.
 */
export function* countUses(project, kept) {
    const uses = new Int32Array(PALETTE_LIMIT);
    const counted = new Set();
    const pinned = new Set([[...kept]]);
    for (const object of project.objects.values()) {
        const into = isLocked(project, object) ? pinned : counted;
        for (const { table, tiles, drafts } of chunksOf(project, object.id)) {
            pinned.add(table);
            tiles.forEach((texels) => into.add(texels));
            drafts?.forEach(({ texels, before }) => pinned.add(texels).add(before ?? texels));
            yield 0;
        }
    }
    function count(texels) {
        for (let at = 0; at < TILE_TEXELS; at++) uses[texels[at]]++;
    }
    function pin(indexes) {
        for (let at = 0; at < indexes.length; at++) uses[indexes[at]] = PINNED;
    }
    yield* overEntries(counted, count, TILES_A_STEP);
    yield* overEntries(pinned, pin, TILES_A_STEP);
    return uses;
}

/** The indexes in use, commonest first. */
function byUse(uses) {
    const keys = new Uint32Array(PALETTE_LIMIT);
    let length = 0;
    for (let index = 1; index < PALETTE_LIMIT; index++) {
        const count = uses[index];
        if (count > 0) keys[length++] = (count < 0xffff ? ~count << 16 : 0) | index;
    }
    return new Uint16Array(keys.subarray(0, length).sort());
}

/**
 * The last resort, for a model that shows nearly all the colours that an index can tell apart. A job
 * that pairs `count` of the rarest with a commoner one of the same material. They differ in the
 * lowest bit of each channel alone, or in as few more as it takes.
 */
function* pairRarest({ entries }, uses, count) {
    const used = byUse(uses);
    let pairs = [];
    for (let bits = 1; bits <= 8 && pairs.length < count; bits++) {
        const lowBits = ((1 << bits) - 1) * 0x010101;
        const commonest = new Map();
        pairs = [];
        yield 0;
        yield* inBatches(used.length, (from, to) => {
            for (const index of used.subarray(from, to)) {
                const bucket = colourKey(entries[index]) - (entries[index].rgb & lowBits);
                if (!commonest.has(bucket)) commonest.set(bucket, index);
                else if (uses[index] < PINNED) pairs.push([index, commonest.get(bucket)]);
            }
        });
    }
    return pairs.slice(-count);
}

/**
 * A job that plans to merge `count` colours into others, and changes nothing. It gives the indexes
 * `freed`, and the `repaints` that free them, each as the arguments of `edit.setTile`.
 */
export function* planMerge(project, uses, count) {
    const pairs = yield* pairRarest(project.palette, uses, count);
    const targets = new Uint16Array(PALETTE_LIMIT);
    for (let at = 0; at < pairs.length; at++) targets[pairs[at][0]] = pairs[at][1];

    function merge(texels) {
        let merged = null;
        for (let at = 0; at < TILE_TEXELS; at++) {
            const target = targets[texels[at]];
            if (target !== 0) (merged ??= new Uint16Array(texels))[at] = target;
        }
        return merged && shareTile(merged);
    }

    const known = new Map();
    const repaints = [];
    for (const objectId of project.objects.keys()) {
        for (const { origin, tiles } of chunksOf(project, objectId)) {
            function repaint(texels, key) {
                const tile = remembered(known, texels, () => merge(texels));
                if (tile === null) return;
                const [x, y, z] = cellAt(origin, tileCellIndex(key));
                repaints.push([objectId, x, y, z, tileFace(key), tile]);
            }
            yield 0;
            yield* overEntries(tiles, repaint, TILES_A_STEP);
        }
    }
    return { freed: pairs.map((pair) => pair[0]), repaints };
}
