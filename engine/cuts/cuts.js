import { countBits } from '../bits.js';
import { boxRows, forEachChunkIn } from '../project/bounds.js';
import { openChunk } from '../project/chunk.js';
import { CHUNK_SIZE, chunkKeyAt, chunkOrigin } from '../project/lattice.js';
import { remembered } from '../remembered.js';
import { cutLinks, reaches, reachOf } from './cutLinks.js';
import { subtractOverlap } from './cutRows.js';

// Boolean subtraction, point-sampled: a target loses each cell whose centre is in a cutter.

// Keyed on a chunk's open rows, so packing an idle chunk frees its cut too, and then by object,
// as copies share their chunks.
const cutByRows = new WeakMap();

// A chunk that is emptied and made again counts its revisions afresh, so it needs a new name.
const serialByChunk = new WeakMap();
let serials = 0;

function serialOf(chunk) {
    if (!serialByChunk.has(chunk)) serialByChunk.set(chunk, serials++);
    return serialByChunk.get(chunk);
}

/** Splits the 32 cells from `origin` along one of the target's axes by the cutter's chunks. */
function spansAlong({ axis, start, step }, origin, { min, max }) {
    const spans = [];
    const from = start + step * origin;
    const to = start + step * (origin + CHUNK_SIZE - 1);
    if (Math.max(from, to) < min[axis] || Math.min(from, to) >= max[axis]) return spans;
    let span = null;
    for (let at = 0; at < CHUNK_SIZE; at++) {
        const cell = Math.floor(start + step * (origin + at));
        if (cell < min[axis] || cell >= max[axis]) continue;
        if (span === null || span.origin !== (cell & -CHUNK_SIZE)) {
            span = { axis, origin: cell & -CHUNK_SIZE, first: at, cells: [] };
            spans.push(span);
        }
        span.cells.push(cell - span.origin);
    }
    return spans;
}

/** The cutters' chunks that the target's chunk at `origin` has a centre in. */
function findOverlaps(links, origin) {
    const overlaps = [];
    const place = [0, 0, 0];
    for (const link of links) {
        if (!reaches(reachOf(link), origin)) continue;
        const { bounds } = link.reach;
        const [xs, ys, zs] = link.axes.map((along, at) => spansAlong(along, origin[at], bounds));
        for (const x of xs) {
            for (const y of ys) {
                for (const z of zs) {
                    place[x.axis] = x.origin;
                    place[y.axis] = y.origin;
                    place[z.axis] = z.origin;
                    const chunk = link.volume.chunks.get(chunkKeyAt(place[0], place[1], place[2]));
                    if (chunk?.count > 0) overlaps.push({ link, chunk, spans: [x, y, z] });
                }
            }
        }
    }
    return overlaps;
}

const signatureOf = (overlaps) =>
    overlaps
        .map(({ link, chunk }) => `${link.placement} ${serialOf(chunk)}.${chunk.revision};`)
        .join('');

function cutterRevisions(links) {
    let sum = 0;
    for (let at = 0; at < links.length; at++) sum += links[at].volume.revision;
    return sum;
}

function cutRows(rows, overlaps) {
    if (overlaps.length === 0) return rows;
    const left = new Int32Array(rows);
    for (const overlap of overlaps) subtractOverlap(left, overlap);
    return left;
}

/** A chunk's occupancy less its object's cutters. The result must not be written to. */
export function rowsAfterCuts(project, objectId, chunk) {
    const { rows, revision } = openChunk(chunk);
    const links = cutLinks(project).get(objectId);
    if (links === undefined) return rows;
    const cutters = cutterRevisions(links);
    const byObject = remembered(cutByRows, rows, () => new Map());
    const known = byObject.get(objectId);
    const sameTarget = known?.revision === revision;
    if (sameTarget && known.links === links && known.cutters === cutters) return known.left;
    const overlaps = findOverlaps(links, chunk.origin);
    const signature = signatureOf(overlaps);
    const left = sameTarget && known.signature === signature ? known.left : cutRows(rows, overlaps);
    byObject.set(objectId, { revision, links, cutters, signature, left });
    return left;
}

/** How many of a box's cells, filled or not, an object's cutters take away. */
export function countCutCells(project, objectId, { min, max }) {
    const links = cutLinks(project).get(objectId) ?? [];
    let count = 0;
    if (links.length === 0) return count;
    forEachChunkIn({ min, max }, (key) => {
        const origin = chunkOrigin(key);
        const overlaps = findOverlaps(links, origin);
        if (overlaps.length === 0) return;
        const rows = boxRows({ min, max }, origin);
        cutRows(rows, overlaps).forEach((left, row) => (count += countBits(rows[row] ^ left)));
    });
    return count;
}

export const hasCuts = (project, objectId) => cutLinks(project).has(objectId);

/**
 * Text that changes whenever what the cutters take from a chunk may have, and is empty when none
 * reaches it. It opens no target chunk, and holds only while the project stays open.
 */
export function cutSignature(project, objectId, { origin }) {
    const links = cutLinks(project).get(objectId);
    return links === undefined ? '' : signatureOf(findOverlaps(links, origin));
}
