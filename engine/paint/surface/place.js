import { STEPS } from '../../project/lattice.js';
import { directionToLocal } from '../../project/transform.js';
import { dot, normalise } from '../../vector.js';
import { platePoint, shareInside } from './plate.js';
import { texelAt } from './rows.js';

// A place is a point of the surface: `{ facet, u, v }`.

const JUST_INSIDE = 1 - 1e-5;

export const WORLD_UP = [0, 1, 0];

function towardsHeart(facet, u, v, share) {
    const { heart } = facet.plate;
    return { facet, u: heart[0] + (u - heart[0]) * share, v: heart[1] + (v - heart[1]) * share };
}

/** The place at a point of a face's tile, drawn onto the face if a push hides that point. */
export function placeOn(face, u, v) {
    let facet = face.facets[0];
    let share = shareInside(facet.plate, u, v);
    if (share < 1 && face.facets.length > 1) {
        const second = shareInside(face.facets[1].plate, u, v);
        if (second > share) [facet, share] = [face.facets[1], second];
    }
    return share === 1 ? { facet, u, v } : towardsHeart(facet, u, v, share);
}

/** The centre of what shows of a texel that an edge cuts, if this is one. */
function centreOfCut(face, texel) {
    for (const facet of face.facets) {
        const centre = facet.plate.offCentre.find((cut) => cut.texel === texel);
        if (centre !== undefined) return { facet, u: centre.u, v: centre.v };
    }
    return null;
}

/**
 * The same, but still in that point's texel if any of it shows, and a hair clear of every edge and
 * texel line, so that a walk from it meets no ties.
 */
export function placeInside(face, u, v) {
    let place = placeOn(face, u, v);
    if (place.u !== u || place.v !== v) place = centreOfCut(face, texelAt(u, v)) ?? place;
    return towardsHeart(place.facet, place.u, place.v, JUST_INSIDE);
}

/** Where a place is in its object, in sixteenths. */
export function positionOf({ face, plate }, u, v) {
    const point = platePoint(plate, u, v);
    point[0] += face.x * STEPS;
    point[1] += face.y * STEPS;
    point[2] += face.z * STEPS;
    return point;
}

/**
 * The quarter turns, anticlockwise, that stand a picture upright on a facet: up a wall or a slope,
 * and on a level facet towards `screenUp`, a direction in the world, if there is one.
 */
export function uprightTurn({ face, plate }, screenUp = null) {
    let up = directionToLocal(face.surface.transform, WORLD_UP);
    if (Math.abs(dot(up, plate.normal)) > 1 - 1e-9) {
        if (screenUp === null) return 0;
        up = directionToLocal(face.surface.transform, screenUp);
    }
    const byU = dot(up, normalise(plate.alongU));
    const byV = dot(up, normalise(plate.alongV));
    if (Math.abs(byV) >= Math.abs(byU) - 1e-9) return byV >= 0 ? 0 : 2;
    return byU < 0 ? 1 : 3;
}
