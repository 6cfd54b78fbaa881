import { FACE_NORMALS, FACE_U, FACE_V, STEPS } from '../../project/lattice.js';
import { add, dot, subtract } from '../../vector.js';
import { createGate } from './gate.js';

// The one edge map. Side s of a face runs from its corner s to the next.

const SIDE_DIRECTIONS = FACE_NORMALS.map((_, direction) => {
    const right = FACE_NORMALS.indexOf(FACE_U[direction]);
    const up = FACE_NORMALS.indexOf(FACE_V[direction]);
    return [up ^ 1, right, up, right ^ 1];
});

const SIDE_TOWARDS = SIDE_DIRECTIONS.map((sides) => FACE_NORMALS.map((_, to) => sides.indexOf(to)));

// The side by which the face that `faceBeside` last gave is entered.
let enteredSide = 0;

/** The face over one side. Blocks that share only an edge are never joined. */
function faceBeside({ surface, x, y, z, direction }, side) {
    const sideways = SIDE_DIRECTIONS[direction][side];
    const step = FACE_NORMALS[sideways];
    const nextX = x + step[0];
    const nextY = y + step[1];
    const nextZ = z + step[2];
    if (!surface.shape.has(nextX, nextY, nextZ)) {
        enteredSide = SIDE_TOWARDS[sideways][direction];
        return surface.faceAt(x, y, z, sideways);
    }
    const out = FACE_NORMALS[direction];
    if (!surface.shape.has(nextX + out[0], nextY + out[1], nextZ + out[2])) {
        enteredSide = side ^ 2;
        return surface.faceAt(nextX, nextY, nextZ, direction);
    }
    enteredSide = SIDE_TOWARDS[sideways ^ 1][direction ^ 1];
    return surface.faceAt(nextX + out[0], nextY + out[1], nextZ + out[2], sideways ^ 1);
}

/** What takes a point from one face's cell to another's. */
export const shiftBetween = (from, to) => [
    (from.x - to.x) * STEPS,
    (from.y - to.y) * STEPS,
    (from.z - to.z) * STEPS,
];

function addGate(facet, other, key, start, end) {
    let known = facet.plate.gates.get(other.plate);
    if (known === undefined) facet.plate.gates.set(other.plate, (known = new Map()));
    let gate = known.get(key);
    if (gate === undefined) {
        const shift = shiftBetween(facet.face, other.face);
        known.set(key, (gate = createGate(facet.plate, other.plate, start, end, shift)));
    }
    facet.gates.push(gate);
    facet.beyond.push(other);
}

const cornerAfter = ({ corners }, at) => corners[(at + 1) % corners.length];

/** The face and part that lie over the edge leaving corner number `at` of a part. */
function partBeyond(face, part, at) {
    const corner = part.corners[at];
    if (cornerAfter(part, at) !== ((corner + 1) & 3)) {
        return { face, part: face.form.parts.find((other) => other !== part) };
    }
    const next = faceBeside(face, corner);
    const hasSide = ({ corners }) =>
        corners.includes(enteredSide) && corners.includes((enteredSide + 1) & 3);
    return { face: next, part: next.form.parts.find(hasSide) };
}

/** Follows the stretch of border from `start` to `end` through any parts that have no area. */
function addGatesOnto(facet, { face, part }, start, end) {
    if (part.plate >= 0) {
        const key = `${start} ${end} ${shiftBetween(facet.face, face)}`;
        addGate(facet, face.facets[part.plate], key, start, end);
        return;
    }
    const shift = shiftBetween(face, facet.face);
    const heading = subtract(end, start);
    const reach = (point) => dot(point, heading);
    const exits = part.corners.map((corner, at) => {
        const from = add(face.form.points[corner], shift);
        const to = add(face.form.points[cornerAfter(part, at)], shift);
        return {
            at,
            from: reach(from) > reach(start) ? from : start,
            to: reach(to) < reach(end) ? to : end,
        };
    });
    exits
        .filter(({ from, to }) => reach(from) < reach(to))
        .sort((a, b) => reach(a.from) - reach(b.from))
        .forEach(({ at, from, to }) => addGatesOnto(facet, partBeyond(face, part, at), from, to));
}

/**
 * A facet's gates, anticlockwise round its whole border. `facet.beyond` then holds the facet that
 * each leads to.
 */
export function gatesOf(facet) {
    if (facet.gates !== null) return facet.gates;
    facet.gates = [];
    facet.beyond = [];
    const { face } = facet;
    const { points, parts } = face.form;
    const part = parts[face.facets.indexOf(facet)];
    for (let at = 0; at < part.corners.length; at++) {
        const start = points[part.corners[at]];
        const end = points[cornerAfter(part, at)];
        const next = parts.length === 1 ? faceBeside(face, at) : null;
        if (next !== null && next.form.parts.length === 1 && next.facets.length === 1) {
            addGate(facet, next.facets[0], at * 4 + enteredSide, start, end);
        } else {
            addGatesOnto(facet, partBeyond(face, part, at), start, end);
        }
    }
    return facet.gates;
}
