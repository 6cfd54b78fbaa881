import { meanOfTexels, meanOfTile } from '../../engine/mesh/far/tint.js';
import { createPaintTable, setPaintEntry } from './paintTable.js';
import { byNearness } from './stock.js';

// Keeps the paint tables and the tile atlas in step with the project. The atlas is a cache with a
// place for each distinct tile; a face whose tile has no place shows that tile's mean colour.

const UNPAINTED = { tint: 0, shares: 0, painted: 0 };
// Nearer paint takes the places of paint that is this much further off.
const SWAP_MARGIN = 1.3;
const SWAPS_AT_ONCE = 4;
const SLICE_MS = 8;

export function createPaint(stock, outbox, atlasTiles) {
    const { palette } = stock.project;
    const { atlas } = stock;
    const freePlaces = [];
    // Pieces with faces that the atlas had no room for.
    const starved = new Set();
    let drafted = [];
    // A large fill is taken in over several frames: `{ piece, tiles, done }` for each chunk.
    const behind = [];

    function hold(texels, isDraft) {
        if (!atlas.has(texels)) {
            if (!isDraft && atlas.size >= atlasTiles) return 0;
            atlas.set(texels, { place: freePlaces.pop() ?? atlas.size + 1, users: 0 });
            outbox.tile(texels);
        }
        atlas.get(texels).users++;
        return atlas.get(texels).place;
    }

    function letGo(piece, key) {
        const texels = piece.held.get(key);
        if (texels === undefined) return;
        piece.held.delete(key);
        if (--atlas.get(texels).users > 0) return;
        freePlaces.push(atlas.get(texels).place);
        atlas.delete(texels);
    }

    function setFace(piece, key, place, mean) {
        piece.paint ??= createPaintTable();
        setPaintEntry(piece.paint, key, place, mean);
        outbox.piece(piece, 'paint');
    }

    function syncFace(piece, key, texels) {
        if (texels === undefined) {
            letGo(piece, key);
            if (piece.paint !== null) setFace(piece, key, 0, UNPAINTED);
        } else if (piece.held.get(key) !== texels) {
            letGo(piece, key);
            const place = hold(texels, false);
            if (place === 0) starved.add(piece);
            else piece.held.set(key, texels);
            setFace(piece, key, place, meanOfTile(palette, texels));
        }
    }

    function syncKey(piece, key) {
        const chunk = stock.chunkOf(piece);
        if (!chunk?.drafts?.has(key)) syncFace(piece, key, chunk?.tiles.get(key));
    }

    function catchUp() {
        const deadline = Date.now() + SLICE_MS;
        while (behind.length > 0 && Date.now() < deadline) {
            const work = behind[behind.length - 1];
            const end = work.piece.isDropped ? 0 : Math.min(work.tiles.length, work.done + 64);
            while (work.done < end) syncKey(work.piece, work.tiles[work.done++].key);
            if (end === 0 || end === work.tiles.length) behind.pop();
        }
    }

    function showDraft(piece, key, texels) {
        if (piece.held.get(key) !== texels) {
            letGo(piece, key);
            hold(texels, true);
            piece.held.set(key, texels);
            drafted.push({ piece, key });
        }
        outbox.tile(texels);
        setFace(piece, key, atlas.get(texels).place, meanOfTexels(palette, texels));
    }

    function load(piece) {
        const chunk = stock.chunkOf(piece);
        starved.delete(piece);
        chunk?.tiles.forEach((_, key) => syncKey(piece, key));
        chunk?.drafts?.forEach(({ texels }, key) => showDraft(piece, key, texels));
    }

    function blur(piece) {
        for (const [key, texels] of [...piece.held]) {
            letGo(piece, key);
            setFace(piece, key, 0, meanOfTile(palette, texels));
        }
        starved.add(piece);
    }

    return {
        load,
        /** Notes a patch's tile changes in one piece, for `catchUp` to take in. */
        changed: (piece, tiles) => behind.push({ piece, tiles, done: 0 }),
        catchUp,
        isBehind: () => behind.length > 0,
        showDraft,
        /** A draft's array may have become a finished tile, so all are let go before any is held. */
        endDrafts() {
            const faces = drafted.filter(({ piece }) => !piece.isDropped);
            drafted = [];
            for (const { piece, key } of faces) letGo(piece, key);
            for (const { piece, key } of faces) syncKey(piece, key);
        },
        unload(piece) {
            for (const key of [...piece.held.keys()]) letGo(piece, key);
            starved.delete(piece);
        },
        /** Gives a full atlas to the paint nearest the eye, a few pieces at a time. */
        balance() {
            if (starved.size === 0 || drafted.length > 0) return;
            const holders = byNearness(
                stock,
                stock.all().filter(({ held }) => held.size > 0),
            );
            for (const piece of byNearness(stock, [...starved]).slice(0, SWAPS_AT_ONCE)) {
                const needed = stock.chunkOf(piece)?.tiles.size - piece.held.size;
                while (atlas.size + needed > atlasTiles) {
                    if (!(holders[holders.length - 1]?.range > piece.range * SWAP_MARGIN)) break;
                    blur(holders.pop());
                }
                if (atlas.size < atlasTiles) load(piece);
            }
        },
    };
}
