'worklet';

import { enlarged } from '../../engine/arrays.js';
import { PAGE_SIZE, pageCount, PART_WORDS, partStart } from '../../engine/mesh/meshFormat.js';
import { toWorld } from '../../engine/project/transform.js';
import { add, length, subtract, times } from '../../engine/vector.js';
import { allocate, release } from './heap.js';
import { writeWords } from './wordTexture.js';

// A piece is one chunk of one object as the renderer holds it, found by its slot. Its `levels`
// are four `{ parts, triangles }`, where each part that is not empty says where its pages lie.

const RECORD_WORDS = 12;
export const NO_MESH = { parts: [], triangles: 0 };

// Glass is drawn twice: its opaque texels, and then the rest.
const TRIANGLES_BY_PART = [2, 1, 4, 2];

/** Copies words to the mesh memory and gives their span, or null if there is no room. */
export function upload(renderer, words) {
    const span = allocate(renderer.heap, words.length / 4);
    if (span !== null) writeWords(renderer.gl, renderer.memory, span.start, words);
    return span;
}

/** The levels of the meshes that lie end to end in `words`, uploaded at `span`. */
export function levelsAt(span, words) {
    const levels = [];
    for (let at = 0; span !== null && at < words.length;) {
        const counts = [words[at], words[at + 1], words[at + 2], words[at + 3]];
        const level = { parts: [], triangles: 0 };
        for (let kind = 0; kind < 4; kind++) {
            const pages = pageCount(counts[kind]);
            if (pages === 0) continue;
            const start = span.start + (at + partStart(counts, kind)) / 4;
            const pageTexels = (PAGE_SIZE * PART_WORDS[kind]) / 4;
            level.parts.push({ kind, start, pages, pageTexels, words: null });
            level.triangles += PAGE_SIZE * pages * TRIANGLES_BY_PART[kind];
        }
        levels.push(level);
        at += partStart(counts, 4);
    }
    return levels;
}

const faceOf = ([x, y, z]) => (x ? 0 : y ? 2 : 4) + (x + y + z < 0 ? 1 : 0);

/** Works out a piece's place in the world, and the record that tells the shaders. */
export function placePiece(renderer, piece) {
    const { transform } = piece.object;
    const { min, max } = piece.bounds;
    const centre = toWorld(transform, times(add(min, max), 0.5));
    piece.x = centre[0];
    piece.y = centre[1];
    piece.z = centre[2];
    // Pushes and effects reach a little outside the cells.
    piece.radius = (length(subtract(max, min)) / 2 + 2) * transform.scale;

    const at = piece.slot * RECORD_WORDS;
    if (at >= renderer.recordWords.length) {
        renderer.recordWords = enlarged(renderer.recordWords, 2 * (at + RECORD_WORDS));
    }
    const origin = toWorld(transform, piece.origin);
    const cell = origin.map(Math.floor);
    const paintMask = piece.paint === null ? 0 : piece.paint.size - 1;
    renderer.recordWords.set(cell, at);
    new Float32Array(renderer.recordWords.buffer, 4 * (at + 4), 4).set([
        ...subtract(origin, cell),
        transform.scale,
    ]);
    renderer.recordWords.set(
        [faceOf(transform.axes[0]), faceOf(transform.axes[1]), piece.paint?.start ?? 0, paintMask],
        at + 8,
    );
    renderer.staleRecords[0] = Math.min(renderer.staleRecords[0], at);
    renderer.staleRecords[1] = Math.max(renderer.staleRecords[1], at + RECORD_WORDS);
}

export function uploadRecords(renderer) {
    const [from, to] = renderer.staleRecords;
    if (from >= to) return;
    writeWords(renderer.gl, renderer.records, from / 4, renderer.recordWords.subarray(from, to));
    renderer.staleRecords = [Infinity, 0];
}

export function dropPiece(renderer, slot) {
    const piece = renderer.pieces[slot];
    if (!piece) return;
    for (const span of [piece.fine, piece.far, piece.paint]) release(renderer.heap, span);
    piece.object.pieces.delete(piece);
    renderer.pieces[slot] = null;
}

function addPiece(renderer, { slot, object, origin }) {
    const piece = {
        slot,
        object: renderer.objects.get(object),
        origin,
        bounds: null,
        x: 0,
        y: 0,
        z: 0,
        radius: 0,
        fine: null,
        far: null,
        paint: null,
        levels: [null, NO_MESH, NO_MESH, NO_MESH],
        // The level last chosen, which it keeps near a threshold.
        level: 0,
        // Blocks to a point on screen, in this frame.
        smallness: 0,
        // A level 0 that stands in for the piece's own during a push.
        preview: null,
    };
    while (renderer.pieces.length < slot) renderer.pieces.push(null);
    renderer.pieces[slot] = piece;
    piece.object.pieces.add(piece);
    return piece;
}

/** `fine`, `far` and `paint` are new words, null for none, or absent if unchanged. */
export function updatePiece(renderer, message) {
    const piece = renderer.pieces[message.slot] ?? addPiece(renderer, message);
    for (const field of ['far', 'paint', 'fine']) {
        if (message[field] === undefined) continue;
        release(renderer.heap, piece[field]);
        piece[field] = message[field] && upload(renderer, message[field]);
    }
    if (message.fine !== undefined) piece.levels[0] = levelsAt(piece.fine, message.fine)[0] ?? null;
    if (message.far !== undefined) {
        const far = levelsAt(piece.far, message.far);
        for (let level = 1; level < 4; level++)
            piece.levels[level] = far[level - 1] ?? far[0] ?? NO_MESH;
    }
    piece.bounds = message.bounds;
    placePiece(renderer, piece);
}
