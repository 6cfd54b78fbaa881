import { overEntries, runToEnd } from '../jobs.js';
import { NO_ROWS, openChunk } from '../project/chunk.js';
import { volumeOf } from '../project/project.js';
import { KEYS_ONWARD } from '../geometry/blockOffsets.js';

/** Gives the function that tells whether any block uses a corner of a chunk, by its index. */
export function cornerUse(chunks, chunkKey) {
    const around = KEYS_ONWARD.map((step) => {
        const chunk = chunks.get(chunkKey - step);
        return chunk?.count ? openChunk(chunk).rows : NO_ROWS;
    });
    let knownRow = -1;
    let used = 0;
    return (index) => {
        if (index >> 5 !== knownRow) {
            knownRow = index >> 5;
            used = 0;
            for (let side = 0; side < 4; side++) {
                const y = (knownRow & 31) - (side & 1);
                const z = (knownRow >> 5) - (side >> 1);
                const place = (y < 0 ? 2 : 0) | (z < 0 ? 4 : 0);
                const row = (y & 31) | ((z & 31) << 5);
                const cells = around[place][row];
                used |= cells | (cells << 1) | (around[place | 1][row] >>> 31);
            }
        }
        return (used & (1 << (index & 31))) !== 0;
    };
}

/** A job that removes blocks listed by chunk, and drops the offsets that no block uses now. */
export function* removingBlocks(edit, objectId, lists) {
    const { chunks } = volumeOf(edit.project, objectId);
    const reached = new Set();
    yield* overEntries(lists, (indexes, key) => {
        edit.setBlocks(objectId, key, indexes, 0);
        for (const step of KEYS_ONWARD) reached.add(key + step);
    });
    yield* overEntries(reached, (key) => {
        const offsets = chunks.get(key)?.offsets;
        if (!offsets?.size) return;
        const isUsed = cornerUse(chunks, key);
        const unused = [...offsets.keys()].filter((index) => !isUsed(index));
        if (unused.length > 0)
            edit.setOffsets(objectId, key, unused, new Int32Array(unused.length));
    });
}

/** The same at once. */
export const removeBlocks = (edit, objectId, lists) =>
    runToEnd(removingBlocks(edit, objectId, lists));
