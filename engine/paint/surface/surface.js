import { cellIndex, chunkKeyAt, FACE_CORNERS, FACE_NORMALS } from '../../project/lattice.js';
import { cutShape } from '../../project/shape.js';
import { transformOf } from '../../project/transform.js';
import { formOf } from './form.js';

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
    const facesByChunk = new Map();
    let chunkX, chunkY, chunkZ, faces;

    const offsetAt = (x, y, z, corner) =>
        shape.offset(x + (corner & 1), y + ((corner >> 1) & 1), z + (corner >> 2));

    function createFace(x, y, z, direction) {
        const corners = FACE_CORNERS[direction];
        const form = formOf(
            direction,
            offsetAt(x, y, z, corners[0]),
            offsetAt(x, y, z, corners[1]),
            offsetAt(x, y, z, corners[2]),
            offsetAt(x, y, z, corners[3]),
        );
        const face = { surface, x, y, z, direction, form, facets: null };
        face.facets = form.plates.map((plate) => ({
            face,
            plate,
            // Filled in by edgeMap.js and fan.js.
            gates: null,
            beyond: null,
            fans: null,
        }));
        return face;
    }

    /** A face that is known to be exposed. */
    function faceAt(x, y, z, direction) {
        if (x >> 5 !== chunkX || y >> 5 !== chunkY || z >> 5 !== chunkZ) {
            chunkX = x >> 5;
            chunkY = y >> 5;
            chunkZ = z >> 5;
            const key = chunkKeyAt(x, y, z);
            faces = facesByChunk.get(key);
            if (faces === undefined) facesByChunk.set(key, (faces = new Map()));
        }
        const key = cellIndex(x, y, z) * 6 + direction;
        let face = faces.get(key);
        if (face === undefined) faces.set(key, (face = createFace(x, y, z, direction)));
        return face;
    }

    /** A face, or null if it is missing, covered or collapsed. */
    function findFace(x, y, z, direction) {
        const out = FACE_NORMALS[direction];
        if (!shape.has(x, y, z) || shape.has(x + out[0], y + out[1], z + out[2])) return null;
        const face = faceAt(x, y, z, direction);
        return face.facets.length > 0 ? face : null;
    }

    const transform = transformOf(project.objects.get(objectId));
    const surface = { project, objectId, shape, transform, faceAt, findFace };
    return surface;
}

/** A face's texels as they show now, or null if it has no paint. */
export const tileOf = ({ surface, x, y, z, direction }) => surface.shape.tile(x, y, z, direction);

export const blockColourOf = ({ surface, x, y, z }) => surface.shape.colour(x, y, z);
