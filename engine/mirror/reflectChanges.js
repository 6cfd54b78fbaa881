import { someCellAround } from '../geometry/blockOffsets.js';
import { orientFace, orientOffset, reflection, tileOrienter } from '../geometry/orientation.js';
import { openChunk } from '../project/chunk.js';
import {
    cellAt,
    CHUNK_ROWS,
    chunkKeyAt,
    chunkOrigin,
    COORDINATE_LIMIT,
    CORNER_STEPS,
    FACE_NORMALS,
    offsetAlong,
    STEPS,
    tileCellIndex,
    tileFace,
} from '../project/lattice.js';
import { volumeOf } from '../project/project.js';
import { storedShape } from '../project/shape.js';
import { Refusal } from '../Refusal.js';
import { remembered } from '../remembered.js';
import { removeBlocks } from '../sculpt/removeBlocks.js';
import { withOffsetAlong } from './planes.js';

/**
 * The work of copying an edit's changes across one plane. Each job here copies those of one `side`,
 * 1 or -1, as they stand now; so where both sides were changed, the side that goes first wins.
 *
 * @typedef {object} Pass
 * @property {number} axis
 * @property {number} span - See planes.js.
 * @property {object[]} changes - The edit's net change to each chunk, as in a patch.
 * @property {number} landed - How many changes have an image now.
 * @property {number} missed - How many had nowhere to go.
 * @property {boolean} isPartial - Whether some new blocks had to be left out.
 * @property {Map<number, number[]>} born - By chunk, the blocks that it added.
 * @property {Map<number, number[]>} moved - By chunk, the corners that it moved.
 */

const listIn = (lists, key) => remembered(lists, key, () => []);

/**
 * Sorts one side's triples of a chunk by the chunk, one of two, in which their images lie. Each part
 * has flat pairs of a triple's position and its image's index. A place and its image add up to `sum`.
 */
function imagesOf({ axis }, key, triples, sum, side) {
    const origin = chunkOrigin(key);
    const shift = 5 * axis;
    const base = sum - origin[axis];
    const parts = [base, base - 32].map((level) => {
        const low = origin.map((at, along) => (along === axis ? level & -32 : at));
        return { key: chunkKeyAt(...low), origin: low, pairs: [] };
    });
    for (let at = 0, end = triples.length; at < end; at += 3) {
        const local = (triples[at] >> shift) & 31;
        const image = base - local;
        if ((origin[axis] + local - image) * side < 0) continue;
        const index = (triples[at] & ~(31 << shift)) | ((image & 31) << shift);
        parts[image >> 5 === base >> 5 ? 0 : 1].pairs.push(at, index);
    }
    return parts.filter(({ pairs }) => pairs.length > 0);
}

/** A job that copies added, recoloured and removed blocks. Like Place, it fills only empty cells. */
export function* reflectCells(pass, side) {
    const { edit, objectId, axis, span, changes } = pass;
    const { chunks } = volumeOf(edit.project, objectId);
    const removed = new Map();
    for (const { key, cells } of changes) {
        yield 1;
        for (const { key: imageKey, origin, pairs } of imagesOf(pass, key, cells, span - 1, side)) {
            const { table, slots } = openChunk(chunks.get(key));
            const target = chunks.has(imageKey) ? openChunk(chunks.get(imageKey)) : null;
            const isChanged = changedCellTest(changes, imageKey);
            const byColour = new Map([[0, listIn(removed, imageKey)]]);
            const born = listIn(pass.born, imageKey);
            for (let at = 0, last = -1, list = null; at < pairs.length; at += 2) {
                const index = pairs[at + 1];
                const colour = table[slots[cells[pairs[at]]]];
                const there = target === null ? 0 : target.table[target.slots[index]];
                const isNew = cells[pairs[at] + 1] === 0;
                if (isNew !== (there === 0) && !isChanged(index)) {
                    pass.missed++;
                    continue;
                }
                pass.landed++;
                if (there === colour) continue;
                if (there === 0) born.push(index);
                if (colour !== last) list = listIn(byColour, (last = colour));
                list.push(index);
            }
            if (
                born.length > 0 &&
                (origin[axis] < -COORDINATE_LIMIT || origin[axis] >= COORDINATE_LIMIT)
            ) {
                throw new Refusal('sculpt.outOfRange', { limit: COORDINATE_LIMIT });
            }
            byColour.forEach(
                (list, colour) => colour && edit.setBlocks(objectId, imageKey, list, colour),
            );
            yield 1;
        }
    }
    for (const [key, indexes] of removed) {
        if (indexes.length > 0) removeBlocks(edit, objectId, new Map([[key, indexes]]));
        yield 1;
    }
}

function changedCellTest(changes, key) {
    let rows = null;
    return (index) => {
        if (rows === null) {
            rows = new Int32Array(CHUNK_ROWS);
            const cells = changes.find((change) => change.key === key)?.cells ?? [];
            for (let at = 0; at < cells.length; at += 3) rows[cells[at] >> 5] |= 1 << cells[at];
        }
        return (rows[index >> 5] & (1 << index)) !== 0;
    };
}

/** Whether the blocks round a corner on the plane are each other's images. */
const isShared = (has, [x, y, z], axis) =>
    CORNER_STEPS.every((step, cell) => {
        const other = CORNER_STEPS[cell ^ (1 << axis)];
        return (
            has(x - step[0], y - step[1], z - step[2]) ===
            has(x - other[0], y - other[1], z - other[2])
        );
    });

/** A corner that both halves share stays in the plane, and one beside it goes no further than it. */
function clipped({ axis, span }, has, corner, offset) {
    const gap = span - 2 * corner[axis];
    const along = offsetAlong(offset, axis);
    const passes = gap === 0 ? along !== 0 && isShared(has, corner, axis) : along / gap > STEPS / 2;
    return passes ? withOffsetAlong(offset, axis, (gap * STEPS) / 2) : offset;
}

/** A job that copies corner offsets, to corners that show wherever their originals do. */
export function* reflectCorners(pass, side) {
    const { edit, objectId, axis, span, changes } = pass;
    const { chunks } = volumeOf(edit.project, objectId);
    const { has } = storedShape(edit.project, objectId);
    const transform = reflection(axis, span);
    const isEmpty = (x, y, z) => !has(x, y, z);
    const touches = (corner, test) => someCellAround(corner[0], corner[1], corner[2], test);

    function write(key, indexes, values) {
        if (indexes.length === 0) return;
        edit.setOffsets(objectId, key, indexes, values);
        pass.moved.set(key, listIn(pass.moved, key).concat(indexes));
    }

    for (const { key, offsets } of changes) {
        yield 1;
        const origin = chunkOrigin(key);
        for (const part of imagesOf(pass, key, offsets, span, side)) {
            const [own, image] = [
                [[], []],
                [[], []],
            ];
            const known = chunks.get(key).offsets;
            const opposite = chunks.get(part.key)?.offsets;
            for (let at = 0; at < part.pairs.length; at += 2) {
                if (at % 1024 === 1022) yield 1;
                const from = offsets[part.pairs[at]];
                const corner = cellAt(origin, from);
                const wanted = known.get(from) ?? 0;
                if (wanted === 0 && !touches(corner, has)) continue;
                const offset = clipped(pass, has, corner, wanted);
                const reflected = orientOffset(transform, offset);
                const index = part.pairs[at + 1];
                if (2 * corner[axis] !== span && (opposite?.get(index) ?? 0) !== reflected) {
                    const target = cellAt(part.origin, index);
                    if (
                        !touches(target, has) ||
                        (!touches(target, isEmpty) && touches(corner, isEmpty))
                    ) {
                        pass.missed++;
                        continue;
                    }
                    image[0].push(index);
                    image[1].push(reflected);
                }
                pass.landed++;
                if (offset === wanted) continue;
                own[0].push(from);
                own[1].push(offset);
            }
            write(key, ...own);
            write(part.key, ...image);
            yield 1;
        }
    }
}

/** A job that copies the tiles that the edit gave to faces or took from them. */
export function* reflectTiles({ edit, objectId, axis, span, changes }, side) {
    const shape = storedShape(edit.project, objectId);
    const transform = reflection(axis, span);
    const faces = FACE_NORMALS.map((_, face) => orientFace(transform, face));
    const orienters = FACE_NORMALS.map((_, face) => tileOrienter(transform, face));
    let done = 0;
    for (const { key, tiles } of changes) {
        const origin = chunkOrigin(key);
        for (const tile of tiles) {
            if (++done % 64 === 0) yield 1;
            const cell = cellAt(origin, tileCellIndex(tile.key));
            const face = tileFace(tile.key);
            const middle = 2 * cell[axis] + 1 + FACE_NORMALS[face][axis] / 2;
            if ((middle - span) * side <= 0 || !shape.has(...cell)) continue;
            const texels = shape.tile(...cell, face);
            cell[axis] = span - 1 - cell[axis];
            if (shape.has(...cell))
                edit.setTile(objectId, ...cell, faces[face], texels && orienters[face](texels));
        }
    }
}
