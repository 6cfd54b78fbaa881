import { STEPS } from '../../project/lattice.js';
import { gatesOf } from './edgeMap.js';
import { pointAlong } from './gate.js';
import { platePoint } from './plate.js';

// A way over the surface is a list of legs, `{ facet, u, v, toU, toV }`, each straight on its facet.

function legLength({ facet: { plate }, u, v, toU, toV }) {
    const x = (toU - u) * plate.wide + (toV - v) * plate.lean;
    const y = (toV - v) * plate.tall;
    return Math.sqrt(x * x + y * y);
}

/**
 * The way from one place to another along the line where a plane through both cuts the surface,
 * with the plane's `normal` on the walker's right. From a place to itself it goes right round.
 * Gives null if that is longer than `limit` sixteenths.
 */
export function sliceBetween(from, to, normal, limit) {
    const home = from.facet.face;
    const through = platePoint(from.facet.plate, from.u, from.v);
    // A vertex gets the very same height from every facet round it, so the walk cannot slip through.
    const heightOf = ({ x, y, z }, point) =>
        normal[0] * ((x - home.x) * STEPS + point[0] - through[0]) +
        normal[1] * ((y - home.y) * STEPS + point[1] - through[1]) +
        normal[2] * ((z - home.z) * STEPS + point[2] - through[2]);

    const legs = [];
    let { facet, u, v } = from;
    for (let length = 0; length <= limit && legs.length <= limit + 64;) {
        if (facet === to.facet && (from !== to || legs.length > 0)) {
            const last = { facet, u, v, toU: to.u, toV: to.v };
            return length + legLength(last) <= limit ? [...legs, last] : null;
        }
        const { face } = facet;
        const exit = gatesOf(facet).findIndex(
            ({ start, end }) => heightOf(face, start) > 0 && heightOf(face, end) <= 0,
        );
        if (exit < 0) return null;
        const { start, end, near, far } = facet.gates[exit];
        const share = heightOf(face, start) / (heightOf(face, start) - heightOf(face, end));
        const [toU, toV] = pointAlong(near, share);
        legs.push({ facet, u, v, toU, toV });
        length += legLength(legs[legs.length - 1]);
        [u, v] = pointAlong(far, share);
        facet = facet.beyond[exit];
        if (facet === from.facet && facet !== to.facet) return null;
    }
    return null;
}
