import { commitVolume } from '../../blocks/commitVolume.js';
import { asPart, inTurn } from '../../jobs.js';
import { chunkRuns, copyChunk, packChunk } from '../../project/chunk.js';
import { volumeOf } from '../../project/project.js';
import { appendRun } from '../../project/runs.js';
import { shareTile } from '../../project/tiles.js';
import { blockCounts } from '../../project/usedColours.js';
import { createVolume } from '../../project/volume.js';

// A tile that is new to the job costs as much as this many that it has met.
const TILES_A_TURN = 2048;
const NEW_TILE_COST = 32;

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

/**
 * Gives the job from a chunk to a copy with the palette index `to` for `from`, or to itself if it
 * has none. Chunks and tiles that were shared stay so.
 */
function chunkRecolourer(from, to) {
    const chunks = new Map();
    const tiles = new Map();

    function recolourTile(texels) {
        if (!texels.includes(from)) return texels;
        const copy = new Uint16Array(texels);
        for (let at = 0; at < copy.length; at++) if (copy[at] === from) copy[at] = to;
        return shareTile(copy);
    }

    function* recolour(chunk) {
        let copy = null;
        function writable() {
            if (copy !== null) return copy;
            chunkRuns(chunk);
            packChunk((copy = copyChunk(chunk)));
            copy.revision++;
            return copy;
        }
        const slot = chunk.table.indexOf(from);
        // Blocks cannot be erased to a bare colour, as paint can.
        if (to !== 0 && slot > 0 && blockCounts(chunk)[slot] > 0) {
            recolourBlocks(writable(), from, to);
        }
        let work = 0;
        for (const [key, texels] of chunk.tiles) {
            if (!tiles.has(texels)) {
                tiles.set(texels, recolourTile(texels));
                work += NEW_TILE_COST;
            }
            const tile = tiles.get(texels);
            if (tile === null) writable().tiles.delete(key);
            else if (tile !== texels) writable().tiles.set(key, tile);
            if (++work < TILES_A_TURN) continue;
            work = 0;
            yield 0;
        }
        return copy ?? chunk;
    }

    return function* (chunk) {
        if (!chunks.has(chunk)) chunks.set(chunk, yield* recolour(chunk));
        yield 1;
        return chunks.get(chunk);
    };
}

/**
 * A job that replaces one palette index with another in all the blocks and paint of some objects,
 * covered ones too. It gives whether anything changed.
 */
export function* replaceColour(edit, objects, from, to) {
    if (from === to) return false;
    const recolour = chunkRecolourer(from, to);
    const chunksOf = ({ id }) => volumeOf(edit.project, id).chunks;

    function* replaceIn(object) {
        const before = [...chunksOf(object).values()];
        const after = yield* asPart(inTurn(before, recolour), 0, 0.8);
        if (after.every((chunk, at) => chunk === before[at])) return false;
        const volume = { ...createVolume(), chunks: new Map(after.map((at) => [at.key, at])) };
        yield* asPart(commitVolume(edit, object.id, volume), 0.8, 1);
        return true;
    }

    const changed = yield* inTurn(objects, replaceIn, (object) => chunksOf(object).size);
    return changed.includes(true);
}
