import { spanMask } from '../bits.js';
import { orientFace, orientOffset, tileOrienter } from '../geometry/orientation.js';
import { asPart, inTurn, overEntries } from '../jobs.js';
import { boxBetween, boxToWorld, chunkBounds, forEachChunkIn } from '../project/bounds.js';
import { createChunk, packChunk, readCells } from '../project/chunk.js';
import {
    cellIndex,
    CHUNK_CELLS,
    CHUNK_ROWS,
    CHUNK_SIZE,
    chunkKeyAt,
    COORDINATE_LIMIT,
    FACE_NORMALS,
    tileCellIndex,
    tileFace,
    tileKey,
} from '../project/lattice.js';
import { toLocal, toWorld } from '../project/transform.js';
import { chunkForWriting, createVolume } from '../project/volume.js';
import { Refusal } from '../Refusal.js';
import { remembered } from '../remembered.js';
import { add, clamp, dot, subtract } from '../vector.js';

const INDEX_STRIDES = [1, CHUNK_SIZE, CHUNK_ROWS];
const CHUNK_SIDES = [CHUNK_SIZE, CHUNK_SIZE, CHUNK_SIZE];
const CELL_CENTRE = [0.5, 0.5, 0.5];
const ITEMS_A_STEP = 128;

/** Where a chunk's first cell goes. Its first corner goes to `toWorld` of its origin. */
const firstCell = (transform, { origin }) =>
    toWorld(transform, add(origin, CELL_CENTRE)).map(Math.floor);

/** Notes a chunk under the key of each chunk that its blocks go to. */
function listTargets(sourcesByKey, transform, chunk) {
    if (chunk.count === 0) return;
    const { min, max } = boxToWorld(transform, chunkBounds(chunk));
    if ([...min, ...max].some((value) => Math.abs(value) > COORDINATE_LIMIT)) {
        throw new Refusal('sculpt.outOfRange', { limit: COORDINATE_LIMIT });
    }
    forEachChunkIn({ min, max }, (key) => remembered(sourcesByKey, key, () => []).push(chunk));
}

/** Copies the blocks of `source` that land in the open chunk `target`. */
function copyCells(target, source, transform) {
    const within = (point) =>
        subtract(toLocal(transform, point), source.origin).map((at) => clamp(at, 0, CHUNK_SIZE));
    const { min, max } = boxBetween(within(target.origin), within(add(target.origin, CHUNK_SIDES)));
    // Within one chunk, a cell's new index is linear in its old x, y and z.
    const start = dot(subtract(firstCell(transform, source), target.origin), INDEX_STRIDES);
    const [stepX, stepY, stepZ] = transform.axes.map((axis) => dot(axis, INDEX_STRIDES));
    const newSlots = source.table.map((colour) => target.table.indexOf(colour));
    const { rows: oldRows, slots: oldSlots } = readCells(source);
    const { rows, slots } = target;
    const span = spanMask(min[0], max[0]);
    let { count } = target;
    for (let z = min[2]; z < max[2]; z++) {
        for (let y = min[1], row = y | (z << 5); y < max[1]; y++, row++) {
            if ((oldRows[row] & span) === 0) continue;
            let to = start + min[0] * stepX + y * stepY + z * stepZ;
            for (
                let from = (row << 5) + min[0], end = (row << 5) + max[0];
                from < end;
                to += stepX
            ) {
                const slot = oldSlots[from++];
                if (slot === 0) continue;
                slots[to] = newSlots[slot];
                rows[to >> 5] |= 1 << to;
                count++;
            }
        }
    }
    target.count = count;
}

function gatherChunk(volume, key, sources, transform) {
    const chunk = createChunk(key);
    chunk.table = [...new Set(sources.flatMap(({ table }) => table))];
    chunk.rows = new Int32Array(CHUNK_ROWS);
    chunk.slots = new (chunk.table.length > 256 ? Uint16Array : Uint8Array)(CHUNK_CELLS);
    chunk.runs = null;
    for (const source of sources) copyCells(chunk, source, transform);
    if (chunk.count === 0) return;
    chunkBounds(chunk);
    packChunk(chunk);
    volume.chunks.set(key, chunk);
}

/** Gives the function that calls `write(chunk, index)` where a place of a source chunk goes. */
function placer(volume, { axes: [alongX, alongY, alongZ] }, [x0, y0, z0]) {
    return (index, write) => {
        const dx = index & 31;
        const dy = (index >> 5) & 31;
        const dz = index >> 10;
        const x = x0 + dx * alongX[0] + dy * alongY[0] + dz * alongZ[0];
        const y = y0 + dx * alongX[1] + dy * alongY[1] + dz * alongZ[1];
        const z = z0 + dx * alongX[2] + dy * alongY[2] + dz * alongZ[2];
        write(chunkForWriting(volume, chunkKeyAt(x, y, z)), cellIndex(x, y, z));
    };
}

/** A job that gives a new volume: the blocks, corners and paint of one, through a grid transform. */
export function* transformBlocks(source, transform) {
    const volume = createVolume();
    const sourcesByKey = new Map();
    const list = (chunk) => listTargets(sourcesByKey, transform, chunk);
    yield* asPart(overEntries(source.chunks, list), 0, 0.05);
    const gather = (sources, key) => gatherChunk(volume, key, sources, transform);
    yield* asPart(overEntries(sourcesByKey, gather), 0.05, 0.7);

    const faces = FACE_NORMALS.map((_, face) => orientFace(transform, face));
    const orienters = FACE_NORMALS.map((_, face) => tileOrienter(transform, face));
    function* copyCornersAndTiles(chunk) {
        const atCorner = placer(volume, transform, toWorld(transform, chunk.origin));
        const atCell = placer(volume, transform, firstCell(transform, chunk));
        const copyCorner = (offset, from) =>
            atCorner(from, ({ offsets }, to) => offsets.set(to, orientOffset(transform, offset)));
        const copyTile = (texels, key) =>
            atCell(tileCellIndex(key), ({ tiles }, to) =>
                tiles.set(tileKey(to, faces[tileFace(key)]), orienters[tileFace(key)](texels)),
            );
        yield* asPart(overEntries(chunk.offsets, copyCorner, ITEMS_A_STEP), 0, 0.3);
        yield* asPart(overEntries(chunk.tiles, copyTile, ITEMS_A_STEP), 0.3, 1);
        yield 1;
    }
    const sizeOf = ({ offsets, tiles }) => offsets.size + tiles.size;
    const detailed = [...source.chunks.values()].filter(sizeOf);
    yield* asPart(inTurn(detailed, copyCornersAndTiles, sizeOf), 0.7, 1);
    return volume;
}
