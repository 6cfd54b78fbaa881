'worklet';

import { STEPS } from '../../project/lattice.js';
import { add, cross, dot, length, normalise, subtract, times } from '../../vector.js';
import { centreFrom, oppositeDirection, sameDirection } from './polygons.js';

/*
 * Where the flat surface ends round one point, for a bevel of width 1.
 *
 * A spoke between polygons in two planes is a crease; any other is a seam. The corners from one
 * crease to the next are a sector. A foot is a place, counted from the point, where the rounded
 * surface lands on a sector.
 */

const RIGHT_ANGLE = Math.PI / 2;
const NEARLY = 1e-6;
// A corner wider than this needs a foot of its own, or the flat part would come up to the point.
const WIDE_CORNER = (5 * Math.PI) / 6;
// Feet closer than this are made one, since a strip between them would be a sliver.
const CLOSE_FEET = 0.3;
const SHORTEST_RUN = 0.5;

function angleOf({ out, back, polygon }) {
    const sine = dot(cross(out.vector, back.vector), polygon.unitNormal);
    return Math.atan2(Math.abs(sine), dot(out.vector, back.vector));
}

function findSectors(ring) {
    const before = (at) => ring[(at + ring.length - 1) % ring.length].polygon.normal;
    if (ring.some(({ polygon }, at) => oppositeDirection(polygon.normal, before(at)))) return [];
    const creased = ring.map(({ polygon }, at) => !sameDirection(polygon.normal, before(at)));
    const first = creased.indexOf(true);
    const sectors = [];
    for (let step = 0; first >= 0 && step < ring.length; step++) {
        const at = (first + step) % ring.length;
        const corner = ring[at];
        if (creased[at]) {
            const along = normalise(corner.out.vector);
            const across = cross(corner.polygon.unitNormal, along);
            sectors.push({ spoke: corner.out, along, across, angle: 0, parts: [] });
        }
        const sector = sectors[sectors.length - 1];
        const angle = angleOf(corner);
        sector.parts.push({ corner, from: sector.angle, angle });
        sector.angle += angle;
    }
    return sectors;
}

/** The first place, at this angle into a sector, that is clear of both its creases. */
function footAt({ along, across, angle: whole }, angle) {
    const distance = 1 / Math.sin(Math.min(angle, whole - angle, RIGHT_ANGLE));
    return add(times(along, Math.cos(angle) * distance), times(across, Math.sin(angle) * distance));
}

/** The foot that a corner needs between its spokes, or null. */
function innerFoot(sector, { from, angle }) {
    const middle = sector.angle / 2;
    if (sector.angle < Math.PI - NEARLY && middle > from && middle < from + angle) {
        const mitre = footAt(sector, middle);
        const seams = [from, from + angle].filter((at) => at > 0 && at < sector.angle - NEARLY);
        const apart = (at) => length(subtract(footAt(sector, at), mitre)) > CLOSE_FEET;
        if (seams.every(apart)) return mitre;
    }
    return angle > WIDE_CORNER ? footAt(sector, from + angle / 2) : null;
}

/** Each corner's feet, from its `out` spoke round to its `back` one, leaving out the creases. */
function placeFeet(sector) {
    const { parts } = sector;
    const seams = parts.map(({ from }, at) => (at === 0 ? null : footAt(sector, from)));
    parts.forEach((part, at) => {
        part.feet = [seams[at], innerFoot(sector, part), seams[at + 1] ?? null].filter(Boolean);
    });
}

/**
 * The cross-section at which a crease gets its full, even profile, just past all the feet beside
 * it: its `base` on the crease, and where it lands `ahead` in its own sector and `behind`.
 */
function placeSection(sector, previous) {
    const { along, across, parts } = sector;
    const last = previous.parts[previous.parts.length - 1];
    const nearest = [parts[0].feet[0], last.feet[last.feet.length - 1]];
    const run = Math.max(SHORTEST_RUN, dot(nearest[0], along), dot(nearest[1], along));
    const base = times(along, run);
    const sideways = [across, cross(along, last.corner.polygon.unitNormal)];
    const [ahead, behind] = sideways.map((side, at) => {
        const foot = add(base, side);
        return length(subtract(foot, nearest[at])) < CLOSE_FEET ? nearest[at] : foot;
    });
    return { base, sideways, ahead, behind };
}

/** The widest bevel that keeps these feet in the corner's own share of its polygon. */
function roomInCorner(point, { polygon, out, back }, feet, creases) {
    const centre = centreFrom(point, polygon);
    let room = Infinity;
    for (const spoke of [out, back]) {
        const middle = times(spoke.vector, 0.5);
        const border = cross(polygon.unitNormal, subtract(centre, middle));
        for (const foot of feet) {
            const share = dot(foot, border) / dot(middle, border);
            if (share > 0) room = Math.min(room, 1 / share);
        }
        if (creases.includes(spoke)) {
            room = Math.min(room, length(cross(centre, normalise(spoke.vector))));
        }
    }
    return room;
}

/**
 * The room at the end of a one-block wedge as sharp as this straight crease. Keeping to it along
 * the way rim a blade from being eaten hollow between its ends.
 */
function roomOnBlade([{ middle: left }, { middle: right }]) {
    return ((STEPS / 2) * length(subtract(left, right))) / length(add(left, right));
}

/**
 * Plans the bevel of a ring of corners: `{ sectors, room }`, or null if there is nothing to round.
 * `room` is the greatest width, in sixteenths, that keeps clear of the bevels at other points.
 */
export function planSetback(point, ring) {
    const sectors = findSectors(ring);
    const count = sectors.length;
    if (count < 2) return null;
    sectors.forEach(placeFeet);
    // A crease that runs straight on has its full profile at the point itself.
    const straight =
        count === 2 && oppositeDirection(sectors[0].spoke.vector, sectors[1].spoke.vector);
    sectors.forEach((sector, at) => {
        sector.middle = footAt(sector, sector.angle / 2);
        sector.section = straight ? null : placeSection(sector, sectors[(at + count - 1) % count]);
    });
    const creases = sectors.map(({ spoke }) => spoke);
    let room = straight ? roomOnBlade(sectors) : Infinity;
    sectors.forEach(({ spoke, section, parts }, at) => {
        room = Math.min(room, length(spoke.vector) / 2 / (straight ? 1 : length(section.base)));
        for (const { corner, feet } of parts) {
            const next = sectors[(at + 1) % count];
            const all = [...feet];
            if (!straight && corner.out === spoke) all.push(section.ahead);
            if (!straight && corner.back === next.spoke) all.push(next.section.behind);
            room = Math.min(room, roomInCorner(point, corner, all, creases));
        }
    });
    return { sectors, room };
}
