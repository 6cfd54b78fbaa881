import { PALETTE_PAGE } from '../../engine/project/palette.js';
import {
    objectMessage,
    overlayMessage,
    paletteMessage,
    renderChunkMessages,
    tilesMessage,
} from './messages.js';

// Notes what the renderer has yet to hear, and sends it. All that goes in one flush is shown in
// one frame. With no renderer attached it notes nothing, as a new one is told everything.

const CHUNKS_AT_ONCE = 512;
const TILES_AT_ONCE = 4096;
// Background results wait this long for company, so that drawing them does not slow their making.
const LAZY_MS = 400;

const nothingStale = () => ({
    first: [],
    tiles: new Set(),
    renderObjects: new Set(),
    droppedSlots: [],
    renderChunks: new Map(),
    overlays: new Set(),
    last: [],
});

const sameValue = (a, b) =>
    a === b ||
    (Array.isArray(a) && a.length === b?.length && a.every((value, at) => value === b[at]));

const sameOverlay = (a, b) =>
    a && b ? Object.keys({ ...a, ...b }).every((key) => sameValue(a[key], b[key])) : a === b;

function takeSome(collection, most, keep) {
    const taken = [];
    for (const entry of collection.entries()) {
        if (taken.length === most) break;
        collection.delete(entry[0]);
        if (keep(entry[0])) taken.push(entry);
    }
    return taken;
}

export function createUploadQueue(state, onFlush) {
    const { palette } = state.project;
    let send = null;
    let stale = nothingStale();
    const rewritesSent = new Uint32Array(palette.pageRewrites);
    let editionSent = palette.edition;
    let paletteSent = 0;
    let isDue = false;
    let isLazy = false;
    let timer = null;

    // A hovering pointer sets the same highlight again and again, which should draw no frame.
    const overlaysSent = new Map();

    function overlayChanges(name) {
        const overlay = state.overlays.get(name);
        if (sameOverlay(overlay, overlaysSent.get(name))) return [];
        overlaysSent.set(name, overlay);
        return [overlayMessage(name, overlay)];
    }

    function paletteChanges() {
        const messages = [];
        const { entries, pageRewrites, edition } = palette;
        for (let page = 0; edition !== editionSent && page * PALETTE_PAGE < paletteSent; page++) {
            if (pageRewrites[page] === rewritesSent[page]) continue;
            messages.push(paletteMessage(palette, page * PALETTE_PAGE, (page + 1) * PALETTE_PAGE));
        }
        if (paletteSent < entries.length) {
            messages.push(paletteMessage(palette, paletteSent, entries.length));
        }
        paletteSent = entries.length;
        editionSent = edition;
        rewritesSent.set(pageRewrites);
        return messages;
    }

    function gather() {
        const { first, tiles, renderObjects, droppedSlots, renderChunks, overlays, last } = stale;
        stale = { ...nothingStale(), tiles, renderChunks };
        const colours = paletteChanges();
        const someTiles = takeSome(tiles, TILES_AT_ONCE, (texels) => state.atlas.has(texels));
        // A table must not name an atlas slot before its tile is there.
        const most = tiles.size > 0 ? 0 : CHUNKS_AT_ONCE;
        const someChunks = takeSome(
            renderChunks,
            most,
            (renderChunk) => !renderChunk.isDropped && renderChunk.bounds,
        );
        if (!isEmpty()) stale.last = last.splice(0);
        return [
            ...first,
            ...colours,
            ...(someTiles.length > 0
                ? [
                      tilesMessage(
                          state.atlas,
                          someTiles.map(([tile]) => tile),
                      ),
                  ]
                : []),
            ...(droppedSlots.length > 0 ? [{ type: 'dropRenderChunks', slots: droppedSlots }] : []),
            ...[...renderObjects].map((id) =>
                state.renderObjects.has(id)
                    ? objectMessage(state.renderObjects.get(id), state.depthRanks.get(id) ?? 0)
                    : { type: 'dropObject', id },
            ),
            ...someChunks.flatMap(([renderChunk, fields]) =>
                renderChunkMessages(renderChunk, fields),
            ),
            ...[...overlays].flatMap(overlayChanges),
            ...last,
        ];
    }

    const isEmpty = () => stale.tiles.size + stale.renderChunks.size === 0;

    function flush() {
        clearTimeout(timer);
        timer = null;
        isDue = false;
        const messages = send === null ? [] : gather();
        if (messages.length > 0) send(messages);
        if (!isEmpty()) timer = setTimeout(flush);
        onFlush();
    }

    function schedule() {
        if (isLazy) timer ??= setTimeout(flush, LAZY_MS);
        else if (!isDue) Promise.resolve().then(flush);
        isDue ||= !isLazy;
    }

    const noting =
        (note) =>
        (...values) => {
            if (send === null) return;
            note(...values);
            schedule();
        };

    const showDisplay = () => stale.first.push({ type: 'display', display: { ...state.display } });

    function resendAll() {
        const everything = { isNew: true, lod0: true, coarseLods: true, paint: true };
        stale = {
            ...nothingStale(),
            first: [{ type: 'clearMemory' }],
            tiles: new Set(state.atlas.keys()),
            renderObjects: new Set(state.renderObjects.keys()),
            renderChunks: new Map(
                state.all().map((renderChunk) => [renderChunk, { ...everything }]),
            ),
            overlays: new Set(state.overlays.keys()),
            last: stale.last,
        };
        paletteSent = 0;
        overlaysSent.clear();
        showDisplay();
    }

    return {
        flush,
        isEmpty,
        tile: noting((texels) => stale.tiles.add(texels)),
        renderObject: noting(({ id }) => stale.renderObjects.add(id)),
        droppedRenderChunk: noting(({ slot }) => stale.droppedSlots.push(slot)),
        /** `field` is 'lod0', 'coarseLods' or 'paint'. */
        renderChunk: noting((renderChunk, field) => {
            if (!stale.renderChunks.has(renderChunk)) stale.renderChunks.set(renderChunk, {});
            stale.renderChunks.get(renderChunk)[field] = true;
        }),
        overlay: noting((name) => stale.overlays.add(name)),
        display: noting(showDisplay),
        /** Sends a message after all that has been noted so far. */
        post: noting((message) => stale.last.push(message)),
        resendAll: noting(resendAll),
        /** What `note()` notes may wait a little. */
        lazily(note) {
            isLazy = true;
            note();
            isLazy = false;
        },
        /** `sender(messages)` reaches a new renderer; null means that there is none. */
        connect(sender) {
            send = sender;
            stale = nothingStale();
            if (send !== null) resendAll();
            schedule();
        },
    };
}
