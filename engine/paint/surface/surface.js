import {
    cellIndex,
    chunkKeyAt,
    CORNER_STEPS,
    FACE_CORNERS,
    FACE_NORMALS,
    tileKey,
} from '../../project/lattice.js';
import { volumeOf } from '../../project/project.js';
import { cutShape } from '../../project/shape.js';
import { transformOf } from '../../project/transform.js';
import { geometryOf, PLAIN_GEOMETRIES } from './faceGeometry.js';

/**
 * An exposed side of a block, after cuts. Each is made once, so faces can be compared and be keys.
 *
 * @typedef {object} Face
 * @property {object} surface
 * @property {number} x - With `y` and `z`, its block's cell.
 * @property {number} direction - An index into FACE_NORMALS.
 * @property {import('./faceGeometry.js').FaceGeometry} geometry
 * @property {FaceChart[]} faceCharts
 */

/**
 * One of a geometry's charts on one face: a polygon of the half-edge mesh. Its links
 * are filled in on demand, by edgeMap.js and vertexFan.js.
 *
 * @typedef {object} FaceChart
 * @property {Face} face
 * @property {import('./chart.js').Chart} chart
 * @property {?import('./halfEdge.js').HalfEdge[]} halfEdges - Anticlockwise round its border.
 * @property {?FaceChart[]} neighbours - What lies over each half-edge.
 * @property {?object[]} fans - The vertex at the start of each half-edge.
 * @property {number} queuedAt - Where windowPropagation.js last queued a window on it.
 */

const createFaceChart = (face, chart) => ({
    face,
    chart,
    halfEdges: null,
    neighbours: null,
    fans: null,
    queuedAt: -1,
});

/**
 * One object's outside, read only as far as it is asked for. It holds while the object's blocks,
 * pushes and cuts stay as they are; painting does not disturb it.
 * Only occupancy counts here, so the faces between glass and solid blocks are no part of it.
 */
export function createSurface(project, objectId) {
    const shape = cutShape(project, objectId);
    const { chunks } = volumeOf(project, objectId);
    const facesByChunk = new Map();
    let chunkX, chunkY, chunkZ, faces, hasPushes;

    function offsetAt(x, y, z, corner) {
        const step = CORNER_STEPS[corner];
        return shape.offset(x + step[0], y + step[1], z + step[2]);
    }

    function geometryAt(x, y, z, direction) {
        const ownsCorners = (x & 31) < 31 && (y & 31) < 31 && (z & 31) < 31;
        if (ownsCorners && !hasPushes) return PLAIN_GEOMETRIES[direction];
        const corners = FACE_CORNERS[direction];
        return geometryOf(
            direction,
            offsetAt(x, y, z, corners[0]),
            offsetAt(x, y, z, corners[1]),
            offsetAt(x, y, z, corners[2]),
            offsetAt(x, y, z, corners[3]),
        );
    }

    function enterChunkAt(x, y, z) {
        chunkX = x >> 5;
        chunkY = y >> 5;
        chunkZ = z >> 5;
        const key = chunkKeyAt(x, y, z);
        faces = facesByChunk.get(key);
        if (faces === undefined) facesByChunk.set(key, (faces = new Map()));
        hasPushes = chunks.get(key)?.offsets.size > 0;
    }

    /** A face with or without area, or null if its block is missing or it is covered. */
    function faceAt(x, y, z, direction) {
        if (x >> 5 !== chunkX || y >> 5 !== chunkY || z >> 5 !== chunkZ) enterChunkAt(x, y, z);
        const key = tileKey(cellIndex(x, y, z), direction);
        const known = faces.get(key);
        if (known !== undefined) return known;
        const out = FACE_NORMALS[direction];
        if (!shape.has(x, y, z) || shape.has(x + out[0], y + out[1], z + out[2])) return null;
        const geometry = geometryAt(x, y, z, direction);
        const face = { surface, x, y, z, direction, geometry, faceCharts: null };
        face.faceCharts = geometry.plain
            ? [createFaceChart(face, geometry.charts[0])]
            : geometry.charts.map((chart) => createFaceChart(face, chart));
        faces.set(key, face);
        return face;
    }

    /** The same, but null for a collapsed face too. */
    function findFace(x, y, z, direction) {
        const face = faceAt(x, y, z, direction);
        return face?.faceCharts.length > 0 ? face : null;
    }

    const transform = transformOf(project.objects.get(objectId));
    const surface = { project, objectId, shape, transform, faceAt, findFace };
    return surface;
}

/** A face's texels as they show now, or null if it has no paint. */
export const tileOf = ({ surface, x, y, z, direction }) => surface.shape.tile(x, y, z, direction);

export const blockColourOf = ({ surface, x, y, z }) => surface.shape.colour(x, y, z);

/** The palette index that a texel shows, painted or bare. */
export const shownAt = (face, texel) => tileOf(face)?.[texel] || blockColourOf(face);
