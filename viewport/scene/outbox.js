import {
    objectMessage,
    overlayMessage,
    paletteMessage,
    pieceMessages,
    tilesMessage,
} from './messages.js';

// Notes what the renderer has yet to hear, and sends it. All that goes in one flush is shown in
// one frame. With no renderer attached it notes nothing, as a new one is told everything.

const PIECES_AT_ONCE = 512;
const TILES_AT_ONCE = 8192;
// Background results wait this long for company, so that drawing them does not slow their making.
const LAZY_MS = 400;

const nothingStale = () => ({
    first: [],
    tiles: new Set(),
    models: new Set(),
    droppedSlots: [],
    pieces: new Map(),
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

export function createOutbox(stock, onFlush) {
    const { palette } = stock.project;
    let send = null;
    let stale = nothingStale();
    let paletteSent = 0;
    let isDue = false;
    let isLazy = false;
    let timer = null;

    // A hovering pointer sets the same highlight again and again, which should draw no frame.
    const overlaysSent = new Map();

    function overlayChanges(name) {
        const overlay = stock.overlays.get(name);
        if (sameOverlay(overlay, overlaysSent.get(name))) return [];
        overlaysSent.set(name, overlay);
        return [overlayMessage(name, overlay)];
    }

    function gather() {
        const { first, tiles, models, droppedSlots, pieces, overlays, last } = stale;
        stale = { ...nothingStale(), tiles, pieces };
        const hasNewColours = paletteSent < palette.entries.length;
        const colours = hasNewColours ? [paletteMessage(palette, paletteSent)] : [];
        paletteSent = palette.entries.length;
        const someTiles = takeSome(tiles, TILES_AT_ONCE, (texels) => stock.atlas.has(texels));
        // A table must not name a place before its tile is there.
        const most = tiles.size > 0 ? 0 : PIECES_AT_ONCE;
        const somePieces = takeSome(pieces, most, (piece) => !piece.isDropped && piece.bounds);
        if (!isEmpty()) stale.last = last.splice(0);
        return [
            ...first,
            ...colours,
            ...(someTiles.length > 0
                ? [
                      tilesMessage(
                          stock.atlas,
                          someTiles.map(([tile]) => tile),
                      ),
                  ]
                : []),
            ...(droppedSlots.length > 0 ? [{ type: 'dropPieces', slots: droppedSlots }] : []),
            ...[...models].map((id) =>
                stock.models.has(id)
                    ? objectMessage(stock.models.get(id))
                    : { type: 'dropObject', id },
            ),
            ...somePieces.flatMap(([piece, fields]) => pieceMessages(piece, fields)),
            ...[...overlays].flatMap(overlayChanges),
            ...last,
        ];
    }

    const isEmpty = () => stale.tiles.size + stale.pieces.size === 0;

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

    const showDisplay = () => stale.first.push({ type: 'display', display: { ...stock.display } });

    function resendAll() {
        const everything = { isNew: true, fine: true, far: true, paint: true };
        stale = {
            ...nothingStale(),
            first: [{ type: 'clearMemory' }],
            tiles: new Set(stock.atlas.keys()),
            models: new Set(stock.models.keys()),
            pieces: new Map(stock.all().map((piece) => [piece, { ...everything }])),
            overlays: new Set(stock.overlays.keys()),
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
        model: noting(({ id }) => stale.models.add(id)),
        droppedPiece: noting(({ slot }) => stale.droppedSlots.push(slot)),
        /** `field` is 'fine', 'far' or 'paint'. */
        piece: noting((piece, field) => {
            if (!stale.pieces.has(piece)) stale.pieces.set(piece, {});
            stale.pieces.get(piece)[field] = true;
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
