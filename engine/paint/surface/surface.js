import {
    cellIndex,
    chunkKeyAt,
    FACE_CORNERS,
    FACE_NORMALS,
    tileKey,
} from '../../project/lattice.js';
import { volumeOf } from '../../project/project.js';
import { cutShape } from '../../project/shape.js';
import { transformOf } from '../../project/transform.js';
import { formOf, PLAIN_FORMS } from './form.js';

// The rest of a facet is filled in on demand, by edgeMap.js and fan.js.
const createFacet = (face, plate) => ({ face, plate, gates: null, beyond: null, fans: null });

/**
 * One object's outside, read only as far as it is asked for. It holds while the object's blocks,
 * pushes and cuts stay as they are; painting does not disturb it.
 *
 * A face is `{ surface, x, y, z, direction, form, facets }`, and a facet is one of the form's
 * plates on that face. Each is made once, so they can be compared and used as keys. Only
 * occupancy counts here, so the faces between glass and solid blocks are no part of it.
 */
export function createSurface(project, objectId) {
    const shape = cutShape(project, objectId);
    const { chunks } = volumeOf(project, objectId);
    const facesByChunk = new Map();
    let chunkX, chunkY, chunkZ, faces, hasPushes;

    const offsetAt = (x, y, z, corner) =>
        shape.offset(x + (corner & 1), y + ((corner >> 1) & 1), z + (corner >> 2));

    function formAt(x, y, z, direction) {
        const ownsCorners = (x & 31) < 31 && (y & 31) < 31 && (z & 31) < 31;
        if (ownsCorners && !hasPushes) return PLAIN_FORMS[direction];
        const corners = FACE_CORNERS[direction];
        return formOf(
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
        const form = formAt(x, y, z, direction);
        const face = { surface, x, y, z, direction, form, facets: null };
        face.facets = form.plain
            ? [createFacet(face, form.plates[0])]
            : form.plates.map((plate) => createFacet(face, plate));
        faces.set(key, face);
        return face;
    }

    /** The same, but null for a collapsed face too. */
    function findFace(x, y, z, direction) {
        const face = faceAt(x, y, z, direction);
        return face?.facets.length > 0 ? face : null;
    }

    const transform = transformOf(project.objects.get(objectId));
    const surface = { project, objectId, shape, transform, faceAt, findFace };
    return surface;
}

/** A face's texels as they show now, or null if it has no paint. */
export const tileOf = ({ surface, x, y, z, direction }) => surface.shape.tile(x, y, z, direction);

export const blockColourOf = ({ surface, x, y, z }) => surface.shape.colour(x, y, z);
