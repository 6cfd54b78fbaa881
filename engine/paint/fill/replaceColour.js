import { commitVolume } from '../../blocks/commitVolume.js';
import { asPart, inBatches, inTurn } from '../../jobs.js';
import { chunkRuns, copyChunk, packChunk, writeTile } from '../../project/chunk.js';
import { cellAt, TILE_TEXELS, tileCellIndex, tileFace } from '../../project/lattice.js';
import { volumeOf } from '../../project/project.js';
import { appendRun } from '../../project/runs.js';
import { shareTile } from '../../project/tiles.js';
import { blockCounts } from '../../project/usedColours.js';
import { createVolume } from '../../project/volume.js';
import { remembered } from '../../remembered.js';

const TILES_A_TURN = 128;

// What an undo step holds: for a replaced chunk all its different tiles, or else a list of changes.
const BYTES = { tile: 2 * TILE_TEXELS, listedTile: 16, listedBlock: 6 };

function recolourTile(texels, from, to) {
    if (!texels.includes(from)) return texels;
    const copy = new Uint16Array(texels);
    for (let at = 0; at < TILE_TEXELS; at++) if (copy[at] === from) copy[at] = to;
    return shareTile(copy);
}

/** Gives the blocks of one colour in a packed chunk another, by its table where it can. */
function recolourBlocks(chunk, from, to) {
    const { table, runs } = chunk;
    const [oldSlot, newSlot] = [table.indexOf(from), table.indexOf(to)];
    if (newSlot < 0) {
        table[oldSlot] = to;
        return;
    }
    const merged = [];
    for (let at = 0; at < runs.length; at += 2) {
        appendRun(merged, runs[at], runs[at + 1] === oldSlot ? newSlot : runs[at + 1]);
    }
    chunk.runs = new Uint16Array(merged);
}

function cellsWith(chunk, colour) {
    const runs = chunkRuns(chunk);
    const cells = [];
    for (let at = 0, start = 0; at < runs.length; start += runs[at], at += 2) {
        if (chunk.table[runs[at + 1]] !== colour) continue;
        for (let cell = start; cell < start + runs[at]; cell++) cells.push(cell);
    }
    return cells;
}

/**
 * A job that gives how many `blocks` of a chunk change and its new `tiles` by key, and also a
 * recoloured `copy` of it where that makes the smaller undo step.
 */
function* planChunk(chunk, from, to, tileFor) {
    const slot = chunk.table.indexOf(from);
    // Blocks cannot be erased to a bare colour, as paint can.
    const blocks = to === 0 || slot < 0 ? 0 : blockCounts(chunk)[slot];
    const tiles = [];
    let done = 0;
    for (const [key, texels] of chunk.tiles) {
        if (tileFor(texels) !== texels) tiles.push([key, tileFor(texels)]);
        if (++done % TILES_A_TURN === 0) yield done / chunk.tiles.size;
    }
    const listBytes = blocks * BYTES.listedBlock + tiles.length * BYTES.listedTile;
    if (listBytes <= new Set(chunk.tiles.values()).size * BYTES.tile) return { blocks, tiles };
    chunkRuns(chunk);
    const copy = { ...copyChunk(chunk), revision: chunk.revision + 1 };
    packChunk(copy);
    if (blocks > 0) recolourBlocks(copy, from, to);
    for (const [key, tile] of tiles) writeTile(copy, key, tile);
    return { blocks, tiles, copy };
}

/**
 * A job that replaces one palette index with another in all the blocks and paint of some objects,
 * covered ones too. It gives whether anything changed. Tiles and replaced chunks stay shared.
 */
export function* replaceColour(edit, objects, from, to) {
    if (from === to) return false;
    const newTiles = new Map();
    const tileFor = (texels) => remembered(newTiles, texels, () => recolourTile(texels, from, to));
    const plans = new Map();
    const chunksOf = ({ id }) => volumeOf(edit.project, id).chunks;
    let hasChanged = false;

    /** Gives the chunk that is to replace it, or else writes to it. */
    function* replaceInChunk(objectId, chunk) {
        const plan =
            plans.get(chunk) ?? (yield* asPart(planChunk(chunk, from, to, tileFor), 0, 0.5));
        if (chunk.isShared) plans.set(chunk, plan);
        const { blocks, tiles, copy = null } = plan;
        hasChanged ||= blocks + tiles.length > 0;
        yield 0.5;
        if (copy !== null) return copy;
        if (blocks > 0) edit.setBlocks(objectId, chunk.key, cellsWith(chunk, from), to);
        function setTiles(first, end) {
            for (const [key, tile] of tiles.slice(first, end)) {
                edit.setTile(
                    objectId,
                    ...cellAt(chunk.origin, tileCellIndex(key)),
                    tileFace(key),
                    tile,
                );
            }
        }
        yield* asPart(inBatches(tiles.length, setTiles, TILES_A_TURN), 0.5, 1);
        return null;
    }

    function* replaceInObject(object) {
        const each = inTurn([...chunksOf(object).values()], (chunk) =>
            replaceInChunk(object.id, chunk),
        );
        const copies = (yield* asPart(each, 0, 0.8)).filter((copy) => copy !== null);
        if (copies.length === 0) return;
        const chunks = new Map(chunksOf(object));
        for (const copy of copies) chunks.set(copy.key, copy);
        yield* asPart(commitVolume(edit, object.id, { ...createVolume(), chunks }), 0.8, 1);
    }

    yield* inTurn(objects, replaceInObject, (object) => chunksOf(object).size);
    return hasChanged;
}
