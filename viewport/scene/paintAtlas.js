import { overEntries, overItems, runToEnd, startSlice } from '../../engine/jobs.js';
import { meanOfTexels, meanOfTile } from '../../engine/mesh/lod/tint.js';
import { createPaintTable, setPaintEntry } from './paintTable.js';
import { byNearness } from './sceneState.js';

// Keeps the paint tables and the tile atlas in step with the project. The atlas is a cache with a
// slot for each distinct tile; a face whose tile has no slot shows that tile's mean colour.

const UNPAINTED = { tint: 0, shares: 0, painted: 0 };
// Nearer paint takes the slots of paint that is this much further off.
const SWAP_MARGIN = 1.3;
const SWAPS_AT_ONCE = 4;
const SLICE_MS = 8;
const TILES_A_STEP = 64;

export function createPaintAtlas(state, uploads, atlasTiles) {
    const { palette } = state.project;
    const { atlas } = state;
    const freeSlots = [];
    // Render chunks with faces that the atlas had no room for.
    const overflowed = new Set();
    const drafted = [];
    // A large fill is taken in over several frames: `{ renderChunk, tiles, done }` for each chunk.
    const behind = [];

    function hold(texels, isDraft) {
        if (!atlas.has(texels)) {
            if (!isDraft && atlas.size >= atlasTiles) return 0;
            atlas.set(texels, { atlasSlot: freeSlots.pop() ?? atlas.size + 1, users: 0 });
            uploads.tile(texels);
        }
        atlas.get(texels).users++;
        return atlas.get(texels).atlasSlot;
    }

    function release(renderChunk, key) {
        const texels = renderChunk.held.get(key);
        if (texels === undefined) return;
        renderChunk.held.delete(key);
        if (--atlas.get(texels).users > 0) return;
        freeSlots.push(atlas.get(texels).atlasSlot);
        atlas.delete(texels);
    }

    function setFace(renderChunk, key, atlasSlot, mean) {
        renderChunk.paint ??= createPaintTable();
        setPaintEntry(renderChunk.paint, key, atlasSlot, mean);
        uploads.renderChunk(renderChunk, 'paint');
    }

    function syncFace(renderChunk, key, texels) {
        if (texels === undefined) {
            release(renderChunk, key);
            if (renderChunk.paint !== null) setFace(renderChunk, key, 0, UNPAINTED);
        } else if (renderChunk.held.get(key) !== texels) {
            release(renderChunk, key);
            const atlasSlot = hold(texels, false);
            if (atlasSlot === 0) overflowed.add(renderChunk);
            else renderChunk.held.set(key, texels);
            setFace(renderChunk, key, atlasSlot, meanOfTile(palette, texels));
        }
    }

    function syncKey(renderChunk, key) {
        const chunk = state.chunkOf(renderChunk);
        if (!chunk?.drafts?.has(key)) syncFace(renderChunk, key, chunk?.tiles.get(key));
    }

    function catchUp() {
        const isOver = startSlice(SLICE_MS);
        while (behind.length > 0 && !isOver()) {
            const work = behind[behind.length - 1];
            const end = work.renderChunk.isDropped
                ? 0
                : Math.min(work.tiles.length, work.done + TILES_A_STEP);
            while (work.done < end) syncKey(work.renderChunk, work.tiles[work.done++].key);
            if (end === 0 || end === work.tiles.length) behind.pop();
        }
    }

    function showDraft(renderChunk, key, texels) {
        if (renderChunk.held.get(key) !== texels) {
            release(renderChunk, key);
            hold(texels, true);
            renderChunk.held.set(key, texels);
            drafted.push({ renderChunk, key });
        }
        uploads.tile(texels);
        setFace(renderChunk, key, atlas.get(texels).atlasSlot, meanOfTexels(palette, texels));
    }

    function endDraft({ renderChunk, key }) {
        if (renderChunk.isDropped) return;
        const draft = renderChunk.held.get(key);
        release(renderChunk, key);
        syncFace(renderChunk, key, state.chunkOf(renderChunk)?.tiles.get(key));
        // Its array may have become a finished tile, with texels that were never shown.
        if (atlas.has(draft)) uploads.tile(draft);
    }

    /** A job. From its start, the render chunk is told of each change to its paint. */
    function* loading(renderChunk) {
        const tiles = state.chunkOf(renderChunk)?.tiles ?? [];
        const load = (_, key) => renderChunk.isDropped || syncKey(renderChunk, key);
        renderChunk.followsPaint = true;
        overflowed.delete(renderChunk);
        yield* overEntries(tiles, load, TILES_A_STEP);
        if (renderChunk.isDropped) return;
        const drafts = state.chunkOf(renderChunk)?.drafts;
        drafts?.forEach(({ texels }, key) => showDraft(renderChunk, key, texels));
    }

    function evictTiles(renderChunk) {
        for (const [key, texels] of [...renderChunk.held]) {
            release(renderChunk, key);
            setFace(renderChunk, key, 0, meanOfTile(palette, texels));
        }
        overflowed.add(renderChunk);
    }

    return {
        loading,
        /** Notes a patch's tile changes in one render chunk, for `catchUp` to take in. */
        changed: (renderChunk, tiles) => behind.push({ renderChunk, tiles, done: 0 }),
        catchUp,
        isBehind: () => behind.length > 0,
        showDraft,
        /** A job that shows finished tiles in place of the drafts so far. */
        endDrafts: () => overItems(drafted.splice(0), endDraft, TILES_A_STEP),
        unload(renderChunk) {
            for (const key of [...renderChunk.held.keys()]) release(renderChunk, key);
            overflowed.delete(renderChunk);
        },
        /** Gives a full atlas to the paint nearest the eye, a few render chunks at a time. */
        balance() {
            if (overflowed.size === 0 || drafted.length > 0) return;
            const holders = byNearness(
                state,
                state.all().filter(({ held }) => held.size > 0),
            );
            for (const renderChunk of byNearness(state, [...overflowed]).slice(0, SWAPS_AT_ONCE)) {
                const needed = state.chunkOf(renderChunk)?.tiles.size - renderChunk.held.size;
                while (atlas.size + needed > atlasTiles) {
                    if (!(holders[holders.length - 1]?.range > renderChunk.range * SWAP_MARGIN))
                        break;
                    evictTiles(holders.pop());
                }
                if (atlas.size < atlasTiles) runToEnd(loading(renderChunk));
            }
        },
    };
}
