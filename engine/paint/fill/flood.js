import { STEPS } from '../../project/lattice.js';
import { dot } from '../../vector.js';
import { gatesOf } from '../surface/edgeMap.js';
import { texelPairs } from '../surface/gate.js';
import { addTexel, forEachTexel, hasTexel, joinRows, noRows, texelAt } from '../surface/rows.js';
import { blockColourOf, tileOf } from '../surface/surface.js';

/** Spreads `rows` through `open`, sideways and up and down. */
function spread(rows, open) {
    for (let step = 1, grew = true; grew; step = -step) {
        grew = false;
        for (let row = step > 0 ? 0 : 15; row >= 0 && row < STEPS; row += step) {
            const room = open[row];
            let bits =
                (rows[row] | (row > 0 ? rows[row - 1] : 0) | (row < 15 ? rows[row + 1] : 0)) & room;
            for (let last = 0; bits !== last;) {
                last = bits;
                bits |= ((bits << 1) | (bits >> 1)) & room;
            }
            grew ||= bits !== rows[row];
            rows[row] = bits;
        }
    }
    return rows;
}

/** Gives the function from a facet to its texels that show `colour`, or null if none does. */
function matcherFor(colour) {
    const byPlate = new Map();
    return ({ face, plate }) => {
        const tile = tileOf(face);
        const bare = blockColourOf(face) === colour;
        if (tile === null) return bare ? plate.touched : null;
        if (!byPlate.has(plate)) byPlate.set(plate, [new Map(), new Map()]);
        const known = byPlate.get(plate)[bare ? 1 : 0];
        if (!known.has(tile)) {
            const rows = noRows();
            let all = true;
            forEachTexel(plate.touched, (texel) => {
                if (tile[texel] === colour || (bare && tile[texel] === 0)) addTexel(rows, texel);
                else all = false;
            });
            known.set(tile, all ? plate.touched : rows);
        }
        return known.get(tile);
    };
}

/**
 * A job that gives a Map from face to rows: the texels joined to a place that show its colour,
 * over the facets that `admits` lets in. It gives null as soon as there are more than `limit`.
 * A facet that is filled whole shares its plate's rows, so that a large wall costs little.
 */
export function* flood({ facet: first, u, v }, admits, limit) {
    const texel = texelAt(u, v);
    const openOn = matcherFor(tileOf(first.face)?.[texel] || blockColourOf(first.face));
    const filled = new Map();
    const queue = [];

    /** Fills on from the far texel of each pair whose near one is in `from`. */
    function enter(facet, pairs, from) {
        const before = filled.get(facet);
        const { touched } = facet.plate;
        if (before === touched || !admits(facet)) return;
        const open = openOn(facet);
        if (open === null) return;
        let rows = null;
        for (let at = 0; at < pairs.length && rows !== touched; at++) {
            const { near, far } = pairs[at];
            if (!hasTexel(from, near) || !hasTexel(open, far)) continue;
            if (before !== undefined && hasTexel(before, far)) continue;
            rows ??= open === touched ? touched : (before ?? noRows());
            if (rows !== touched) addTexel(rows, far);
        }
        if (rows === null) return;
        filled.set(facet, rows === touched ? rows : spread(rows, open));
        queue.push(facet);
    }

    enter(first, [{ near: texel, far: texel }], first.plate.touched);
    for (let next = 0; next < queue.length; next++) {
        if (filled.size > limit) return null;
        if (next % 256 === 255) yield next / (next + 20000);
        const facet = queue[next];
        const gates = gatesOf(facet);
        const rows = filled.get(facet);
        for (let at = 0; at < gates.length; at++)
            enter(facet.beyond[at], texelPairs(gates[at]), rows);
    }
    const region = new Map();
    filled.forEach((rows, { face }) => addToRegion(region, face, rows));
    return region;
}

export function addToRegion(region, face, rows) {
    const known = region.get(face);
    region.set(face, known === undefined || known === rows ? rows : joinRows(known, rows));
}

/** Joined facets that face the same way lie in one plane. */
export const inPlaneOf = (first) => (facet) =>
    facet.plate === first.plate || dot(facet.plate.normal, first.plate.normal) > 1 - 1e-9;
