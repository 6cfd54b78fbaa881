'worklet';

import { STEPS } from '../../project/lattice.js';
import { add, dot, length, times } from '../../vector.js';
import { POSITION_STEPS } from '../meshFormat.js';
import { ringOf } from './fans.js';
import { centreFrom } from './polygons.js';
import { planSetback } from './setback.js';
import { facesOutward } from './loft.js';

/*
 * A bevel is a loft over profiles: arcs that run from the crown of a rounded edge or point down to a
 * foot on the flat surface. A profile is a list of vertices `[x, y, z, restX, restY, restZ]`, in the
 * mesh's steps from the point. The rest position is where that half of paint lay before.
 * Polygons that share a spoke take their vertices on it from the same profile, so no crack can open.
 */

export const STEPS_PER_SIXTEENTH = POSITION_STEPS / STEPS;

export const SHARP_JOINT = {
    profiles: [[[0, 0, 0, 0, 0, 0]]],
    creaseOut: false,
    creaseBack: false,
};

// In sixteenths: the flat strip that is left between two bevels, and the narrowest bevel whose
// facets the mesh's steps can still tell apart.
const CLEARANCE = 1 / 16;
const NARROWEST = 1 / 8;
const ROOM_USED = 31 / 32;

// A bevel narrower than this, in sixteenths, has two facets across; a wider one has four.
const FOUR_FACET_WIDTH = 1.5;

// A true arc on a knife edge would be a blunt stub, with facets too small to stay in order.
const MOST_PULL = 0.7;

// A lopsided point would fold if it sank as far as an even one, so these shares are tried in turn.
const CROWN_DEPTHS = [1, 0.75, 0.5, 0.25, 0];

/** The crown of the sphere round which these feet stand, and how far out its arcs are pulled. */
function crownOver(feet, depth) {
    const mean = times(feet.reduce(add), 1 / feet.length);
    const cosine = (length(mean) * feet.length) / feet.reduce((sum, at) => sum + length(at), 0);
    const pull = Math.min(MOST_PULL, 1 / (1 + Math.sqrt(Math.max(0, 1 - cosine * cosine))));
    return { top: times(mean, pull * depth), pull };
}

/**
 * Faces are built in one orientation and used in all, so a value must round alike whatever its sign
 * and however the last bits of its sum fell.
 */
const toStep = (value) => (value + (value < 0 ? -0.500001 : 0.500001)) | 0;

/** A rational quadratic from the crown over `base` to the foot: circular over an even edge. */
function profileTo(foot, base, { top, pull }, { width, levels }) {
    const scale = width * STEPS_PER_SIXTEENTH;
    const weight = Math.sqrt(0.5 / pull);
    const profile = [];
    for (let level = 0; level <= levels; level++) {
        const share = level / levels;
        const early = (1 - share) * (1 - share);
        const middle = 2 * weight * share * (1 - share);
        const late = share * share;
        const vertex = [0, 0, 0, 0, 0, 0];
        for (let axis = 0; axis < 3; axis++) {
            const reach = foot[axis] - base[axis];
            const arc =
                (early * top[axis] + (middle * pull + late) * reach) / (early + middle + late);
            vertex[axis] = toStep((base[axis] + arc) * scale);
            vertex[axis + 3] = toStep((base[axis] + share * reach) * scale);
        }
        profile.push(vertex);
    }
    return profile;
}

/** Gives each outside corner its joint, and each spoke the vertices that lie along it. */
function raiseProfiles(sectors, size, depth) {
    const joints = new Map();
    const paths = new Map();
    const crown = crownOver(
        sectors.map(({ middle }) => middle),
        depth,
    );
    const fromPoint = (foot) => profileTo(foot, [0, 0, 0], crown, size);
    const fromCrease = (section, foot) =>
        profileTo(foot, section.base, crownOver(section.sideways, 1), size);
    const top = fromPoint(sectors[0].middle)[0];
    sectors.forEach(({ spoke, section, parts }, at) => {
        const next = sectors[(at + 1) % sectors.length];
        paths.set(spoke, [top]);
        for (const { corner, feet } of parts) {
            const profiles = feet.map(fromPoint);
            const creaseOut = corner.out === spoke;
            const creaseBack = corner.back === next.spoke;
            if (!creaseOut) paths.set(corner.out, profiles[0]);
            if (creaseOut && section !== null) {
                profiles.unshift(fromCrease(section, section.ahead));
                paths.set(spoke, [top, profiles[0][0]]);
            }
            if (creaseBack && section !== null)
                profiles.push(fromCrease(next.section, next.section.behind));
            joints.set(corner, { profiles: profiles.reverse(), creaseOut, creaseBack });
        }
    });
    return { joints, paths, top };
}

/** A face between glass and solid has no bevel of its own: its rim follows the outside. */
function innerJoint({ back, out }, { paths, top }) {
    const rim = [...(paths.get(back) ?? [top])].reverse().concat(paths.get(out) ?? [top]);
    return { profiles: rim.map((vertex) => [vertex]), creaseOut: false, creaseBack: false };
}

/** Whether nothing folds at a corner. An inner face's rim is tried as a fan from its centre. */
function isUnfolded(point, { polygon, back, out }, { profiles }) {
    if (!polygon.inner) return facesOutward(profiles, polygon.unitNormal);
    const centre = times(centreFrom(point, polygon), STEPS_PER_SIXTEENTH);
    const onToHalfway = ([end], { vector }) => {
        const share = STEPS_PER_SIXTEENTH / 2 - dot(end, vector) / dot(vector, vector);
        return [add(end, times(vector, share))];
    };
    const rim = [
        onToHalfway(profiles[0], back),
        ...profiles,
        onToHalfway(profiles[profiles.length - 1], out),
    ];
    const spokes = rim.map(([vertex]) => [vertex, centre]);
    return facesOutward(spokes, polygon.unitNormal);
}

/**
 * Rounds one fan by `radius` blocks, or by as much as there is room for. It gives the Joint of
 * each of its corners, or null if the point stays as it is.
 */
export function roundFan(point, fan, radius) {
    const ring = radius > 0 ? ringOf(fan) : null;
    const plan = ring && planSetback(point, ring);
    if (plan === null) return null;
    const room = Math.min(plan.room * ROOM_USED, plan.room - CLEARANCE);
    const widest = Math.min(Math.max(radius * STEPS, NARROWEST), room);
    for (let width = widest; width >= NARROWEST; width /= 2) {
        const size = { width, levels: width < FOUR_FACET_WIDTH ? 1 : 2 };
        for (const depth of CROWN_DEPTHS) {
            const raised = raiseProfiles(plan.sectors, size, depth);
            const joints = fan.map(
                (corner) => raised.joints.get(corner) ?? innerJoint(corner, raised),
            );
            if (fan.every((corner, at) => isUnfolded(point, corner, joints[at]))) return joints;
        }
    }
    return null;
}
