import { CORNER_STEPS, FACE_CORNERS, FACE_NORMALS, STEPS } from '../project/lattice.js';
import { cutShape } from '../project/shape.js';
import { faceShape } from '../geometry/faceShape.js';
import { add, clamp, cross, dot, length, subtract, times } from '../vector.js';

// How far across a face an edge's zone goes. Shares, not lengths, so thin faces keep a middle.
const CREASE_ZONE = 0.28;
const SEAM_ZONE = 0.14;

const KINDS = ['face', 'edge', 'corner'];

/**
 * A face, edge or corner of one block.
 *
 * @typedef {object} Element
 * @property {string} objectId
 * @property {number[]} cell
 * @property {number} face - The face through which it was touched.
 * @property {'face' | 'edge' | 'corner'} kind
 * @property {number[]} sides - -1, 0 or 1 an axis, so [1, 1, 0] is the +x+y edge.
 */

export const elementAt = ({ objectId, cell, face }, sides) => ({
    objectId,
    cell,
    face,
    kind: KINDS[sides.filter((side) => side !== 0).length - 1],
    sides,
});

const cornerSides = (corner) => CORNER_STEPS[corner].map((step) => 2 * step - 1);

function shapeOfFace(shape, cell, face) {
    const corners = new Int8Array(24);
    shape.corners(...cell, corners);
    return faceShape(corners, face);
}

function distanceToSegment(point, from, to) {
    const along = subtract(to, from);
    const offset = subtract(point, from);
    const share = clamp(dot(offset, along) / (dot(along, along) || 1), 0, 1);
    return length(subtract(offset, times(along, share)));
}

/** Whether the surface runs on over a face's edge with no step and no bend. */
function isSeam(shape, { cell, face }, triangles, edge, sides) {
    const beyond = add(cell, subtract(sides, FACE_NORMALS[face]));
    if (!shape.has(...beyond) || shape.has(...add(cell, sides))) return false;
    const normalAt = (all, at) =>
        all.find(({ corners }) => corners.includes(at) && corners.includes((at + 1) % 4))?.normal;
    const near = normalAt(triangles, edge);
    const far = normalAt(shapeOfFace(shape, beyond, face).triangles, (edge + 2) % 4);
    return near !== undefined && far !== undefined && length(cross(near, far)) === 0;
}

function describeFace(project, hit) {
    const shape = cutShape(project, hit.objectId);
    const { points, triangles } = shapeOfFace(shape, hit.cell, hit.face);
    const point = times(subtract(hit.local, hit.cell), STEPS);
    const corners = FACE_CORNERS[hit.face].map((corner, at) => {
        const sides = cornerSides(corner);
        const home = sides.map((side) => (side > 0 ? STEPS : 0));
        const pushed = length(subtract(points[at], home));
        return { sides, pushed, distance: length(subtract(point, points[at])) };
    });
    const distances = points.map((from, at) =>
        distanceToSegment(point, from, points[(at + 1) % 4]),
    );
    const edges = distances.map((distance, at) => {
        const next = (at + 1) % 4;
        const sides = times(add(corners[at].sides, corners[next].sides), 0.5);
        const share = distance / (distance + distances[(at + 2) % 4] || 1);
        const isCrease = !isSeam(shape, hit, triangles, at, sides);
        return {
            sides,
            distance,
            isCrease,
            isNear: share < (isCrease ? CREASE_ZONE : SEAM_ZONE),
            isPoint: length(subtract(points[at], points[next])) === 0,
        };
    });
    // Of two corners at one point, the pushed one is the one that can be dragged back.
    corners.sort((a, b) => a.distance - b.distance || b.pushed - a.pushed);
    edges.sort((a, b) => a.distance - b.distance);
    return { corner: corners[0], edges };
}

/**
 * The face, edge or corner that a `pickBlock` hit is nearest to, or the nearest of `forcedKind`.
 * Near a crease, flat seams do not count.
 */
export function pickElement(project, hit, forcedKind) {
    if (forcedKind === 'face') return elementAt(hit, FACE_NORMALS[hit.face]);
    const { corner, edges } = describeFace(project, hit);
    const near = edges.filter((edge) => edge.isNear);
    const creases = near.filter((edge) => edge.isCrease);
    const rivals = creases.length > 0 ? creases : near;
    const tip = rivals.find((edge) => edge.isPoint);
    if (forcedKind === 'edge') return elementAt(hit, (tip ?? rivals[0] ?? edges[0]).sides);
    if (forcedKind === 'corner' || tip || rivals.length > 1) return elementAt(hit, corner.sides);
    return elementAt(hit, rivals[0]?.sides ?? FACE_NORMALS[hit.face]);
}
