import { writeOffset, writeTile } from '../../project/chunk.js';
import {
    cellIndex,
    CHUNK_SIZE,
    chunkKeyAt,
    packOffset,
    STEPS,
    tileKey,
} from '../../project/lattice.js';
import { chunkForWriting } from '../../project/volume.js';
import { indexOfColour } from '../drawTile.js';
import { span } from './spans.js';
import { packFills } from './packFills.js';

const PUSHED_DOWN = packOffset(0, -STEPS, 0);

function packedChunk(fills, x, y, z) {
    const table = [0];
    const inside = [];
    for (let at = 0; at < fills.length; at++) {
        const { xs, ys, zs, colour } = fills[at];
        if (!xs[x] || !ys[y] || !zs[z]) continue;
        if (!table.includes(colour)) table.push(colour);
        inside.push({ x: xs[x], y: ys[y], z: zs[z], slot: table.indexOf(colour) });
    }
    if (inside.length === 0) return null;
    const key = chunkKeyAt(x * CHUNK_SIZE, y * CHUNK_SIZE, z * CHUNK_SIZE);
    return packFills(key, table, inside);
}

function forEachIn([x0, y0, z0], [x1, y1, z1], volume, visit) {
    for (let z = z0; z < z1; z++) {
        for (let y = y0; y < y1; y++) {
            for (let x = x0; x < x1; x++) {
                visit(chunkForWriting(volume, chunkKeyAt(x, y, z)), cellIndex(x, y, z), x, y, z);
            }
        }
    }
}

/**
 * Gathers one object's blocks, pushes and paint, then writes them as packed chunks. No chunk is
 * ever opened, which is what makes a city quick to build in little memory. A `min` and `max` are
 * x, y, z, none negative, with max exclusive.
 */
export function createVolumeBuilder(palette) {
    const fills = [];
    const details = [];

    /** Sets every cell whose x, y and z are in these spans. The colour null empties them. */
    function fill(xs, ys, zs, colour) {
        fills.push({ xs, ys, zs, colour: colour === null ? 0 : indexOfColour(palette, colour) });
    }

    function addDetail(min, max, visit) {
        details.push((volume) => forEachIn(min, max, volume, visit));
    }

    function* writeTo(volume) {
        const extent = (axis) => Math.max(...fills.map((each) => each[axis].length));
        const [wide, high, deep] = ['xs', 'ys', 'zs'].map(extent);
        for (let y = 0; y < high; y++) {
            const level = fills.filter(({ ys }) => ys[y]);
            for (let z = 0; z < deep; z++) {
                for (let x = 0; x < wide; x++) {
                    const chunk = packedChunk(level, x, y, z);
                    if (chunk !== null) volume.chunks.set(chunk.key, chunk);
                }
                yield (y * deep + z) / (high * deep);
            }
        }
        volume.revision++;
        for (const write of details) write(volume);
    }

    return {
        fill,
        box: (min, max, colour) => fill(...min.map((low, axis) => span(low, max[axis])), colour),
        /** Pushes a box of lattice corners down by a whole block. */
        lower: (min, max) =>
            addDetail(min, max, (chunk, index) => writeOffset(chunk, index, PUSHED_DOWN)),
        /** Gives one face of a box of blocks the tiles that `tileAt(x, y, z)` chooses. */
        paint: (min, max, face, tileAt) =>
            addDetail(min, max, (chunk, index, x, y, z) =>
                writeTile(chunk, tileKey(index, face), tileAt(x, y, z)),
            ),
        writeTo,
    };
}
