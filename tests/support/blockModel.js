import { blockValidity, VALID } from '../../engine/geometry/blockValidity.js';
import { runToEnd } from '../../engine/jobs.js';
import { forEachBit, openChunk, readCell } from '../../engine/project/chunk.js';
import {
    cellAt,
    CORNER_STEPS,
    FACE_NORMALS,
    FACE_U,
    FACE_V,
    offsetAlong,
    packOffset,
    TILE_TEXELS,
} from '../../engine/project/lattice.js';
import { volumeOf } from '../../engine/project/project.js';
import { storedShape } from '../../engine/project/shape.js';
import { toWorld, transformOf } from '../../engine/project/transform.js';
import { Refusal } from '../../engine/Refusal.js';
import { placeBlocks } from '../../engine/sculpt/place.js';
import { openBoxes } from './projects.js';

// A slow, obvious description of blocks by where their corners and texels are in space.

const plus = (a, b, factor = 1) => a.map((value, axis) => value + b[axis] * factor);
const text = (point) => point.map((value) => Math.round(value * 1e4) / 1e4 + 0).join();

export function cellsOf(project, objectId) {
    const cells = [];
    volumeOf(project, objectId).chunks.forEach((chunk) =>
        forEachBit(openChunk(chunk).rows, (index) => cells.push(cellAt(chunk.origin, index))),
    );
    return cells;
}

const offsetsOf = (shape, cell) => CORNER_STEPS.map((step) => shape.offset(...plus(cell, step)));

/**
 * A sorted line for each block, corner and painted texel of the objects, at its place in the world
 * once `move(point, cell)` has taken it elsewhere, or to null.
 */
export function describeBlocks(project, ids, move = (point) => point) {
    const lines = [];
    const colourOf = (index) => Object.values(project.palette.entries[index]).join();
    for (const id of ids) {
        const shape = storedShape(project, id);
        const transform = transformOf(project.objects.get(id));
        for (const cell of cellsOf(project, id)) {
            const centre = plus(cell, [0.5, 0.5, 0.5]);
            if (move(toWorld(transform, centre), cell) === null) continue;
            const at = (point) => text(move(toWorld(transform, point), cell));
            lines.push(`block ${at(centre)} ${colourOf(shape.colour(...cell))}`);
            offsetsOf(shape, cell).forEach((offset, corner) => {
                const unpushed = plus(cell, CORNER_STEPS[corner]);
                const pushed = plus(
                    unpushed,
                    [0, 1, 2].map((axis) => offsetAlong(offset, axis)),
                    1 / 16,
                );
                if (offset !== 0)
                    lines.push(`corner of ${at(centre)} ${at(unpushed)} ${at(pushed)}`);
            });
            FACE_NORMALS.forEach((normal, face) =>
                shape.tile(...cell, face)?.forEach((index, texel) => {
                    if (index === 0) return;
                    const across = plus(
                        plus(centre, normal, 0.5),
                        FACE_U[face],
                        ((texel & 15) - 7.5) / 16,
                    );
                    const point = plus(across, FACE_V[face], ((texel >> 4) - 7.5) / 16);
                    lines.push(`texel of ${at(centre)} ${at(point)} ${colourOf(index)}`);
                }),
            );
        }
    }
    return lines.sort();
}

/** What is wrong with an object's stored blocks: invalid ones, and corners or tiles of none. */
export function faultsOf(project, objectId) {
    const shape = storedShape(project, objectId);
    const faults = cellsOf(project, objectId)
        .filter((cell) => blockValidity(offsetsOf(shape, cell)) !== VALID)
        .map((cell) => `invalid ${cell}`);
    volumeOf(project, objectId).chunks.forEach((chunk) => {
        let count = 0;
        forEachBit(openChunk(chunk).rows, (index) => (count += readCell(chunk, index) !== 0));
        if (count !== chunk.count || count !== chunk.slots.filter(Boolean).length)
            faults.push('miscounted');
        for (const index of chunk.offsets.keys()) {
            const corner = cellAt(chunk.origin, index);
            if (!CORNER_STEPS.some((step) => shape.has(...plus(corner, step, -1))))
                faults.push(`stray corner ${corner}`);
        }
        for (const key of chunk.tiles.keys()) {
            if (readCell(chunk, key >> 3) === 0) faults.push(`stray tile ${key}`);
        }
    });
    return faults;
}

/** An open model of a lumpy part from `low`, of several colours, pushed and painted at random. */
export function openPart({ between, pick, next }, low = [-2, 30, -3]) {
    const model = openBoxes();
    const { project, document, objectId } = model;
    const colour = (edit) => edit.colourIndex({ rgb: between(1, 5) * 0x2a1503 });
    document.run('place', (edit) => {
        for (let count = 0; count < 7; count++) {
            const min = low.map((at) => at + between(0, 3));
            placeBlocks(
                edit,
                objectId,
                { min, max: min.map((at) => at + between(1, 2)) },
                colour(edit),
            );
        }
    });
    const cells = cellsOf(project, objectId);
    const shape = storedShape(project, objectId);
    const isValid = (cell) =>
        !shape.has(...cell) || blockValidity(offsetsOf(shape, cell)) === VALID;
    document.run('push', (edit) => {
        for (let count = 0; count < 150; count++) {
            const corner = plus(pick(cells), pick(CORNER_STEPS));
            const old = shape.offset(...corner);
            edit.setOffset(
                objectId,
                ...corner,
                packOffset(...[0, 1, 2].map(() => (next() < 0.5 ? 0 : between(-8, 8)))),
            );
            if (!CORNER_STEPS.every((step) => isValid(plus(corner, step, -1))))
                edit.setOffset(objectId, ...corner, old);
        }
        for (let count = 0; count < 12; count++) {
            const texels = new Uint16Array(TILE_TEXELS);
            for (let dots = 0; dots < 5; dots++) texels[between(0, 255)] = colour(edit);
            edit.setTile(objectId, ...pick(cells), count % 6, texels);
        }
    });
    /** Runs a job as one step. Gives its result, or the code of its refusal. */
    function run(job, ...args) {
        try {
            return document.run('test', (edit) => runToEnd(job(edit, ...args)));
        } catch (error) {
            if (!(error instanceof Refusal)) throw error;
            return error.code;
        }
    }
    return { ...model, run };
}
