import { overItems, runToEnd } from '../jobs.js';
import { TILE_TEXELS } from '../project/lattice.js';
import {
    colourKey,
    noteUsed,
    PALETTE_LIMIT,
    paletteIndex,
    rewriteEntry,
} from '../project/palette.js';
import { Refusal } from '../Refusal.js';
import { countUses, planMerge } from './colourCensus.js';

// Tracing garbage collection of the palette. A patch records the entries that it rewrote, and steps
// are undone in order, so each step meets the palette that it was made with. Only the model as it
// stands keeps an entry alive; the history keeps none.

/** More new colours than any one stroke was seen to mix. */
export const MIXED_COLOURS = 8192;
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

const mergeFor = (project, uses, count) =>
    planMerge(project, uses, count + Math.max(count, MERGE_MARGIN) - roomIn(project.palette));

/** Whether the stroke after next may have to wait for a census. */
export const isShortOfRoom = (palette) => roomIn(palette) < 2 * MIXED_COLOURS;

// By project, the `{ revision, uses, merge }` that was planned ahead for the model as it then stood.
const plannedAhead = new WeakMap();

/** A job for between edits. It finds the unused entries, and if they are too few, plans a merge. */
export function* prepareRoom(project) {
    plannedAhead.delete(project);
    const uses = yield* countUses(project, []);
    markUnused(project.palette, uses);
    if (roomIn(project.palette) >= MIXED_COLOURS) return;
    const merge = yield* mergeFor(project, uses, MIXED_COLOURS);
    plannedAhead.set(project, { revision: project.revision, uses, merge });
}

/** Hands out palette indexes for one edit. `rewrites` is its patch's `colours`. */
export function createColourSlots(project, setTile) {
    const { palette } = project;
    const handedOut = new Set();
    const rewrites = [];

    function* applyMerge(uses, { freed, repaints }) {
        yield* overItems(repaints, (repaint) => setTile(...repaint));
        for (let at = 0; at < freed.length; at++) uses[freed[at]] = 0;
        markUnused(palette, uses);
    }

    /** A job that makes room for so many new colours, if it can. */
    function* reserving(count) {
        if (roomIn(palette) >= count) return;
        // An edit that has its first colour may hold copies of texels, which a merge would miss.
        const mayMerge = handedOut.size === 0;
        const ahead = plannedAhead.get(project);
        plannedAhead.delete(project);
        if (mayMerge && count <= MIXED_COLOURS && ahead?.revision === project.revision) {
            yield* applyMerge(ahead.uses, ahead.merge);
            return;
        }
        const uses = yield* countUses(project, handedOut);
        markUnused(palette, uses);
        if (roomIn(palette) >= count || !mayMerge) return;
        yield* applyMerge(uses, yield* mergeFor(project, uses, count));
    }

    function add(colour) {
        if (roomIn(palette) === 0) runToEnd(reserving(1));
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

    return { indexOf, reserving, rewrites };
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
