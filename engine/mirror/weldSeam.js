import { someCellAround } from '../geometry/blockOffsets.js';
import { VALID } from '../geometry/blockValidity.js';
import { hasBlock, validityAt } from '../geometry/fitCorners.js';
import { orientFace, orientOffset, reflection, tileOrienter } from '../geometry/orientation.js';
import { writeOffset, writeTile } from '../project/chunk.js';
import {
    cellAt,
    cellIndex,
    chunkKeyAt,
    CORNER_STEPS,
    FACE_U,
    FACE_V,
    offsetAlong,
    STEPS,
    tileCellIndex,
    tileFace,
    tileKey,
} from '../project/lattice.js';
import { shareTile } from '../project/tiles.js';
import { chunkForWriting } from '../project/volume.js';
import { add } from '../vector.js';
import { withOffsetAlong } from './planes.js';

// Makes the cut end of one half of a model its own mirror image. A plane between blocks has one layer
// of corners in it. A plane through blocks has a layer on the kept side, `near`, and one opposite.

const chunksAt = ({ chunks }, axis, level) =>
    [...chunks.values()].filter(({ origin }) => origin[axis] === (level & -32));

const levelOf = (index, axis) => (index >> (5 * axis)) & 31;

/** The pushed corners in one lattice plane, each `[corner, offset]`. */
function* cornersAt(volume, axis, level) {
    const found = [];
    for (const { origin, offsets } of chunksAt(volume, axis, level)) {
        offsets.forEach((offset, index) => {
            if (levelOf(index, axis) === (level & 31)) found.push([cellAt(origin, index), offset]);
        });
        yield 0;
    }
    return found;
}

function* weldCorners(volume, axis, span, side) {
    const { chunks } = volume;
    const near = side > 0 ? Math.ceil(span / 2) : Math.floor(span / 2);
    const transform = reflection(axis, span);
    const imageOf = (corner) => corner.map((at, along) => (along === axis ? span - at : at));
    const isUsed = (corner) => someCellAround(...corner, (x, y, z) => hasBlock(chunks, x, y, z));
    const suspects = [];

    function write(corner, offset) {
        const [key, index] = [chunkKeyAt(...corner), cellIndex(...corner)];
        if ((chunks.get(key)?.offsets.get(index) ?? 0) === offset || !isUsed(corner)) return;
        writeOffset(chunkForWriting(volume, key), index, offset);
        someCellAround(...corner, (...cell) => void suspects.push(cell));
    }

    function writeBoth(corner, offset) {
        write(corner, offset);
        write(imageOf(corner), orientOffset(transform, offset));
    }

    const kept = yield* cornersAt(volume, axis, near);
    for (const [corner] of span & 1 ? yield* cornersAt(volume, axis, span - near) : []) {
        write(corner, 0);
        yield 0.2;
    }
    for (const [corner, offset] of kept) {
        const toPlane = ((span - 2 * near) * STEPS) / 2;
        const passes = toPlane === 0 || offsetAlong(offset, axis) / toPlane > 1;
        writeBoth(
            corner,
            passes && isUsed(imageOf(corner)) ? withOffsetAlong(offset, axis, toPlane) : offset,
        );
        yield 0.4;
    }
    // A block that welding has spoilt is squared up, which may spoil the next.
    while (suspects.length > 0) {
        const cell = suspects.pop();
        if (hasBlock(chunks, ...cell) && validityAt(chunks, ...cell) !== VALID) {
            for (const step of CORNER_STEPS) writeBoth(add(cell, step), 0);
        }
        yield 0.6;
    }
}

/** Gives the middle blocks' faces the paint of their kept halves. */
function* weldTiles(volume, axis, span, side) {
    const transform = reflection(axis, span);
    const level = span >> 1;
    const lostFace = 2 * axis + (side > 0 ? 1 : 0);

    function folded(texels, face) {
        const image = tileOrienter(transform, face)(texels);
        const isKept = (u, v) =>
            (FACE_U[face][axis] * (u - 7.5) + FACE_V[face][axis] * (v - 7.5)) * side > 0;
        return shareTile(texels.map((own, at) => (isKept(at & 15, at >> 4) ? own : image[at])));
    }

    for (const { key, tiles } of chunksAt(volume, axis, level)) {
        const middle = [...tiles].filter(
            ([tile]) => levelOf(tileCellIndex(tile), axis) === (level & 31),
        );
        const write = (tile, texels) => writeTile(chunkForWriting(volume, key), tile, texels);
        for (const [tile] of middle) if (tileFace(tile) === lostFace) write(tile, null);
        for (const [tile, texels] of middle) {
            const face = tileFace(tile);
            if (face >> 1 !== axis) write(tile, folded(texels, face));
            else if (face !== lostFace) {
                write(
                    tileKey(tileCellIndex(tile), orientFace(transform, face)),
                    tileOrienter(transform, face)(texels),
                );
            }
            yield 1;
        }
    }
}

/** A job on a volume that holds only the blocks on one `side` of a plane, and those that it cuts. */
export function* weldSeam(volume, axis, span, side) {
    yield* weldCorners(volume, axis, span, side);
    if (span & 1) yield* weldTiles(volume, axis, span, side);
}
