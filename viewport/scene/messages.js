import { entryShares, entryTint } from '../../engine/mesh/lod/tint.js';
import { TILE_TEXELS } from '../../engine/project/lattice.js';

// The renderer's messages. Each holds fresh copies: between runtimes an array is cached by its
// identity and an object is frozen.

const MOST_SINGLE_ENTRIES = 32;

const copy = (words) => words && new Int32Array(words);

export function paletteMessage({ entries }, first, end) {
    const words = new Int32Array(4 * (end - first));
    for (let index = first; index < end; index++) {
        words[4 * (index - first)] = entryTint(entries[index]);
        words[4 * (index - first) + 1] = entryShares(entries[index]);
    }
    const hasGlow = entries.slice(first, end).some((entry) => entry?.emissiveStrength > 0);
    return { type: 'palette', first, words, hasGlow };
}

export function tilesMessage(atlas, tiles) {
    const texels = new Uint16Array(tiles.length * TILE_TEXELS);
    tiles.forEach((tile, at) => texels.set(tile, at * TILE_TEXELS));
    const atlasSlots = new Int32Array(tiles.map((tile) => atlas.get(tile).atlasSlot));
    return { type: 'tiles', atlasSlots, words: new Int32Array(texels.buffer) };
}

export const objectMessage = (
    { id, transform: { axes, scale, position }, isShown, isCutter },
    depthRank,
) => ({
    type: 'object',
    id,
    transform: { axes: axes.map((axis) => [...axis]), scale, position: [...position] },
    isShown,
    isCutter,
    depthRank,
});

function paintEntriesMessage({ slot, paint }) {
    const indexes = new Int32Array([...paint.stale]);
    const words = new Int32Array(4 * indexes.length);
    indexes.forEach((index, at) =>
        words.set(paint.words.subarray(4 * index, 4 * index + 4), 4 * at),
    );
    return { type: 'paintEntries', slot, indexes, words };
}

/**
 * What has changed in a render chunk; `stale` is true for each of 'lod0', 'coarseLods' and 'paint'
 * that has.
 */
export function renderChunkMessages(renderChunk, stale) {
    const { slot, renderObject, origin, bounds, paint, lacksEffects } = renderChunk;
    const hasPaint = Boolean(stale.paint) && paint !== null;
    const byEntry = hasPaint && !stale.isNew && paint.stale?.size <= MOST_SINGLE_ENTRIES;
    const messages = byEntry ? [paintEntriesMessage(renderChunk)] : [];
    if (hasPaint) paint.stale = new Set();
    if (byEntry && !stale.lod0 && !stale.coarseLods) return messages;
    return [
        ...messages,
        {
            type: 'renderChunk',
            slot,
            object: renderObject.id,
            origin: [...origin],
            lacksEffects,
            bounds: { min: [...bounds.min], max: [...bounds.max] },
            ...(stale.lod0 && { lod0: copy(renderChunk.lod0) }),
            ...(stale.coarseLods && { coarseLods: copy(renderChunk.coarseLods) }),
            ...(hasPaint && !byEntry && { paint: copy(paint.words) }),
        },
    ];
}

/** Points go as offsets from the first, a texel each: triangles, then lines, then dots twice. */
export function overlayMessage(name, overlay) {
    const { triangles = [], lines = [], points = [] } = overlay ?? {};
    const counts = [triangles.length / 3, lines.length / 3, (2 * points.length) / 3];
    const firstList = [triangles, lines, points].find((list) => list.length > 0);
    if (firstList === undefined) return { type: 'overlay', name, overlay: null };
    const anchor = [firstList[0], firstList[1], firstList[2]];
    const floats = new Float32Array(4 * (counts[0] + counts[1] + counts[2]));
    let to = 0;
    const append = (list, repeats) => {
        for (let from = 0; from < list.length; from += 3) {
            for (let left = repeats; left > 0; left--, to += 4) {
                floats[to] = list[from] - anchor[0];
                floats[to + 1] = list[from + 1] - anchor[1];
                floats[to + 2] = list[from + 2] - anchor[2];
            }
        }
    };
    append(triangles, 1);
    append(lines, 1);
    append(points, 2);
    const { objectId: object = null, colour, width = 2, onTop = false } = overlay;
    return {
        type: 'overlay',
        name,
        overlay: { object, anchor, counts, colour: [...colour], width, onTop },
        words: new Int32Array(floats.buffer),
    };
}
