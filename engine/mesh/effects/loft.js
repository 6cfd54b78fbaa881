'worklet';

import { cross, dot, length, subtract } from '../../vector.js';
import { triangulate } from './triangulate.js';

// The cosine of the furthest that a facet may turn from the face it was cut from.
const LEAST_FACING = 0.15;

/** A profile's vertex at a level. A profile with fewer levels stays at its foot. */
export const atLevel = (profile, level) => profile[Math.min(level, profile.length - 1)];

const sameVertex = (a, b) =>
    a[0] === b[0] &&
    a[1] === b[1] &&
    a[2] === b[2] &&
    a[3] === b[3] &&
    a[4] === b[4] &&
    a[5] === b[5];

export const withoutRepeats = (vertices) =>
    vertices.filter((vertex, at) => !sameVertex(vertex, vertices[(at + 1) % vertices.length]));

/** Fills the gap between two profiles that follow one another round a polygon. */
export function loft(first, second, normal, emit) {
    for (let level = 0; level < Math.max(first.length, second.length) - 1; level++) {
        const quad = [
            atLevel(first, level),
            atLevel(second, level),
            atLevel(second, level + 1),
            atLevel(first, level + 1),
        ];
        triangulate(withoutRepeats(quad), normal, emit);
    }
}

/** Whether the loft over a corner's profiles all faces the way that its polygon does. */
export function facesOutward(profiles, normal) {
    let isGood = true;
    const check = (a, b, c) => {
        const facing = cross(subtract(b, a), subtract(c, a));
        if (dot(facing, normal) <= LEAST_FACING * length(facing)) isGood = false;
    };
    for (let at = 1; isGood && at < profiles.length; at++)
        loft(profiles[at - 1], profiles[at], normal, check);
    return isGood;
}
