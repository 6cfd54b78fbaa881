import { buildMask } from '../blocks/mask.js';
import { spanMask } from '../bits.js';
import { overItems } from '../jobs.js';
import { boxCentre, boxSize, chunkBounds, worldBox } from '../project/bounds.js';
import { readCells } from '../project/chunk.js';
import { CHUNK_ROWS, CHUNK_SIZE } from '../project/lattice.js';
import { volumeOf } from '../project/project.js';
import { directionToLocal, transformOf } from '../project/transform.js';
import { add, cross, dot, normalise, subtract, times } from '../vector.js';

/**
 * The space behind a rectangle on screen, as four planes. A point is inside where
 * `dot(normal, point) >= level` for each.
 *
 * @typedef {{ normal: number[], level: number }[]} Frustum
 */

// A box is sampled at these shares of its size from its centre, along each axis.
const SAMPLES = [-0.375, -0.125, 0.125, 0.375];

/** @returns {Frustum} From the rays through a rectangle's corners, in turn, of either projection. */
export function frustumOf(rays) {
    const pointOn = ({ origin, direction }) => add(origin, direction);
    return rays.map(({ origin, direction }, at) => {
        const [next, opposite] = [1, 2].map((step) =>
            subtract(pointOn(rays[(at + step) % 4]), origin),
        );
        const across = normalise(cross(direction, next));
        const normal = times(across, Math.sign(dot(across, opposite)));
        return { normal, level: dot(normal, origin) };
    });
}

/** 1 if a box is wholly inside, 0 if it is wholly outside one plane, and otherwise `otherwise()`. */
function shareInside(frustum, box, otherwise) {
    const [centre, size] = [boxCentre(box), boxSize(box)];
    let isWhole = true;
    for (const { normal, level } of frustum) {
        const depth = dot(normal, centre) - level;
        const radius = dot(normal.map(Math.abs), size) / 2;
        if (depth < -radius) return 0;
        isWhole &&= depth >= radius;
    }
    return isWhole ? 1 : otherwise(centre, size);
}

function sampledShare(frustum, centre, size) {
    let inside = 0;
    for (const x of SAMPLES) {
        for (const y of SAMPLES) {
            for (const z of SAMPLES) {
                const point = add(centre, [x * size[0], y * size[1], z * size[2]]);
                if (frustum.every(({ normal, level }) => dot(normal, point) >= level)) inside++;
            }
        }
    }
    return inside / SAMPLES.length ** 3;
}

/** A job that gives those of the `objects` whose boxes lie mostly inside. */
export function* objectsInside(project, objects, frustum) {
    const sampled = (centre, size) => sampledShare(frustum, centre, size);
    const isInside = (object) => {
        const box = worldBox(project, object);
        return box !== null && shareInside(frustum, box, sampled) > 0.5;
    };
    const inside = [];
    yield* overItems(objects, (object) => isInside(object) && inside.push(object), 16);
    return inside;
}

/** Along a row, each plane keeps the cells to one side of a point, so the rest are one span. */
function rowsInside(frustum, rows, origin) {
    const inside = new Int32Array(rows);
    for (const { normal, level } of frustum) {
        const [alongX, alongY, alongZ] = normal;
        const first = dot(normal, add(origin, [0.5, 0.5, 0.5])) - level;
        for (let row = 0; row < CHUNK_ROWS; row++) {
            if (inside[row] === 0) continue;
            const depth = first + (row & 31) * alongY + (row >> 5) * alongZ;
            const from = alongX > 0 ? Math.max(0, Math.ceil(-depth / alongX)) : 0;
            const to =
                alongX < 0 ? Math.min(CHUNK_SIZE, Math.floor(-depth / alongX) + 1) : CHUNK_SIZE;
            inside[row] &= from >= to || (alongX === 0 && depth < 0) ? 0 : spanMask(from, to);
        }
    }
    return inside;
}

/** A job that gives the mask of an object's blocks whose centres are inside, seen or not. */
export function blocksInside(project, object, frustum) {
    const transform = transformOf(object);
    const local = frustum.map(({ normal, level }) => ({
        normal: directionToLocal(transform, normal),
        level: (level - dot(normal, transform.position)) / transform.scale,
    }));
    return buildMask(volumeOf(project, object.id).chunks, (chunk) => {
        if (chunk.count === 0 || shareInside(local, chunkBounds(chunk), () => 1) === 0) return null;
        return rowsInside(local, readCells(chunk).rows, chunk.origin);
    });
}
