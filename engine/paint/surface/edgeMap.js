import { FACE_NORMALS, FACE_U, FACE_V, STEPS } from '../../project/lattice.js';
import { add, dot, subtract } from '../../vector.js';
import { createGate } from './gate.js';

// The one edge map. Side s of a face runs from its corner s to the next.

const SIDE_DIRECTIONS = FACE_NORMALS.map((_, direction) => {
    const right = FACE_NORMALS.indexOf(FACE_U[direction]);
    const up = FACE_NORMALS.indexOf(FACE_V[direction]);
    return [up ^ 1, right, up, right ^ 1];
});

/** The face over one side: level with it, else round an outer edge, else up an inner one. */
function faceBeside({ surface, x, y, z, direction }, side) {
    const sideways = SIDE_DIRECTIONS[direction][side];
    const step = FACE_NORMALS[sideways];
    const out = FACE_NORMALS[direction];
    return (
        surface.faceAt(x + step[0], y + step[1], z + step[2], direction) ??
        // This comes before the inner edge, so blocks that share only an edge are never joined.
        surface.faceAt(x, y, z, sideways) ??
        surface.faceAt(
            x + step[0] + out[0],
            y + step[1] + out[1],
            z + step[2] + out[2],
            sideways ^ 1,
        )
    );
}

/** The side by which the face beside is entered. */
function sideEntered({ direction }, side, next) {
    if (next.direction === direction) return side ^ 2;
    const isOuter = next.direction === SIDE_DIRECTIONS[direction][side];
    return SIDE_DIRECTIONS[next.direction].indexOf(isOuter ? direction : direction ^ 1);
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
    const entered = sideEntered(face, corner, next);
    const hasSide = ({ corners }) =>
        corners.includes(entered) && corners.includes((entered + 1) & 3);
    return { face: next, part: next.form.parts.find(hasSide) };
}

// Points lie within a block of their cell, and faces that meet within three blocks of each other.
const pointKey = (point) => ((point[0] + 32) << 14) | ((point[1] + 32) << 7) | (point[2] + 32);
const stretchKey = (start, end, shift) =>
    (pointKey(start) * 2 ** 21 + pointKey(end)) * 512 +
    (shift[0] * 64 + shift[1] * 8 + shift[2]) / STEPS;

/** Follows the stretch of border from `start` to `end` through any parts that have no area. */
function addGatesOnto(facet, { face, part }, start, end) {
    if (part.plate >= 0) {
        const key = stretchKey(start, end, shiftBetween(facet.face, face));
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

// Between plain faces, a gate depends only on their two directions and the side.
const plainGates = new Array(6 * 4 * 6).fill(null);

function plainGate(face, side, next) {
    const { plates, points } = face.form;
    return (plainGates[(face.direction * 4 + side) * 6 + next.direction] ??= createGate(
        plates[0],
        next.form.plates[0],
        points[side],
        points[(side + 1) & 3],
        shiftBetween(face, next),
    ));
}

/** The usual case, made quick: a plain facet among plain ones. Gives false for any other. */
function linkPlain(facet) {
    const { face } = facet;
    const a = faceBeside(face, 0);
    const b = faceBeside(face, 1);
    const c = faceBeside(face, 2);
    const d = faceBeside(face, 3);
    if (!(a.form.plain && b.form.plain && c.form.plain && d.form.plain)) return false;
    facet.beyond = [a.facets[0], b.facets[0], c.facets[0], d.facets[0]];
    facet.gates = [
        plainGate(face, 0, a),
        plainGate(face, 1, b),
        plainGate(face, 2, c),
        plainGate(face, 3, d),
    ];
    return true;
}

/**
 * A facet's gates, anticlockwise round its whole border. `facet.beyond` then holds the facet that
 * each leads to.
 */
export function gatesOf(facet) {
    if (facet.gates !== null || (facet.face.form.plain && linkPlain(facet))) return facet.gates;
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
            addGate(facet, next.facets[0], at * 6 + next.direction, start, end);
        } else {
            addGatesOnto(facet, partBeyond(face, part, at), start, end);
        }
    }
    return facet.gates;
}
