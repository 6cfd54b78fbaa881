import { cellAt, TILE_TEXELS, tileCellIndex, tileFace } from '../project/lattice.js';
import {
    colourKey,
    noteUsed,
    PALETTE_LIMIT,
    paletteIndex,
    rewriteEntry,
} from '../project/palette.js';
import { Refusal } from '../Refusal.js';
import { remembered } from '../remembered.js';
import { countUses, planMerges } from './colourCensus.js';

// Tracing garbage collection of the palette. A patch records the entries that it rewrote, and steps
// are undone in order, so each step meets the palette that it was made with. Only the model as it
// stands keeps an entry alive; the history keeps none.

// The least that a merge frees beyond the need, so that the next is far off.
const MERGE_MARGIN = 2048;

const roomIn = ({ entries, unused }) => PALETTE_LIMIT - entries.length + (unused?.count ?? 0);

function markUnused(palette, uses) {
    const flags = new Uint8Array(PALETTE_LIMIT);
    let count = 0;
    for (let index = 1, end = palette.entries.length; index < end; index++) {
        if (uses[index] === 0) count += flags[index] = 1;
    }
    palette.unused = { flags, count, next: 1 };
}

/** Repaints every texel of each colour in `merges`, a Map, with the colour that it maps to. */
function applyMerges(project, merges, setTile) {
    const merged = new Map();
    const mergedTile = (texels) =>
        texels.some((index) => merges.has(index))
            ? texels.map((index) => merges.get(index) ?? index)
            : texels;
    for (const objectId of project.objects.keys()) {
        for (const { origin, tiles } of project.volumes.get(objectId)?.chunks.values() ?? []) {
            tiles.forEach((texels, key) => {
                const tile = remembered(merged, texels, () => mergedTile(texels));
                if (tile === texels) return;
                setTile(objectId, ...cellAt(origin, tileCellIndex(key)), tileFace(key), tile);
            });
        }
    }
}

/** Hands out palette indexes for one edit. `rewrites` is its patch's `colours`. */
export function createColourSlots(project, setTile) {
    const { palette } = project;
    const handedOut = new Set();
    const rewrites = [];

    /** Makes room for so many new colours, if it can. */
    function reserve(count) {
        if (roomIn(palette) >= count) return;
        const uses = countUses(project, handedOut);
        markUnused(palette, uses);
        // An edit that has its first colour may hold copies of texels, which a merge would miss.
        if (roomIn(palette) >= count || handedOut.size > 0) return;
        const wanted = count + Math.max(count, MERGE_MARGIN);
        const merges = planMerges(palette, uses, wanted - roomIn(palette));
        applyMerges(project, merges, setTile);
        merges.forEach((_, index) => (uses[index] = 0));
        markUnused(palette, uses);
    }

    function add(colour) {
        reserve(1);
        if (palette.entries.length < PALETTE_LIMIT) return paletteIndex(palette, colour);
        const { unused } = palette;
        if (unused.count === 0) throw new Refusal('painting.tooManyColours');
        while (unused.flags[unused.next] === 0) unused.next++;
        const index = unused.next;
        rewrites.push(index, colourKey(palette.entries[index]), colourKey(colour));
        rewriteEntry(palette, index, colourKey(colour));
        return index;
    }

    function indexOf(colour) {
        const index = palette.indexByKey.get(colourKey(colour)) ?? add(colour);
        noteUsed(palette, index);
        handedOut.add(index);
        return index;
    }

    return { indexOf, reserve, rewrites };
}

/** Brings the palette to a patch's `side`, and takes note of the colours that come back with it. */
export function applyColours(palette, { colours = [], records, chunks }, side) {
    const column = side === 'before' ? 1 : 2;
    for (let at = 0; at < colours.length; at += 3) {
        rewriteEntry(palette, colours[at], colours[at + column]);
    }
    // An object or a whole chunk may come back that the last census passed over.
    const comesOrGoes = ({ before, after }) => before === null || after === null;
    if (records.some(comesOrGoes) || chunks.some(({ replaced }) => replaced)) {
        palette.unused = null;
    }
    if (palette.unused === null) return;
    const { flags } = palette.unused;
    const seen = new Set([null]);
    for (const { cells, tiles } of chunks) {
        for (let at = column; at < cells.length; at += 3) {
            if (flags[cells[at]] === 1) noteUsed(palette, cells[at]);
        }
        for (const { [side]: texels } of tiles) {
            if (seen.has(texels)) continue;
            seen.add(texels);
            for (let at = 0; at < TILE_TEXELS; at++) {
                if (flags[texels[at]] === 1) noteUsed(palette, texels[at]);
            }
        }
    }
}
