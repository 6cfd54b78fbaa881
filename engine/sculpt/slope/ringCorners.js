import { createLatticeMap } from '../../geometry/latticeMap.js';
import { SQUARE } from '../../geometry/plane.js';
import { STEPS } from '../../project/lattice.js';
import { remembered } from '../../remembered.js';
import { climbToCrease, headingAt } from './climb.js';
import { columnKey, T, U, W } from './columns.js';
import { EPSILON } from './rimDistance.js';
import { shallowPitch, steepPitch } from './ringPitch.js';

/** Reads the lattice's upright lines in plan, and tells where the roof would put their corners. */
export function ringCorners(frame, field, roof, profile) {
    const { isSteep } = profile;
    const lines = new Map();
    const cutPositions = createLatticeMap();

    const lineAt = (u, t) =>
        remembered(lines, columnKey(u, t), () => {
            const place = frame.position(u, t, 1);
            const spot = roof.spotAt(place[U], place[T]);
            const isGap = ([du, dt]) => field.get(columnKey(u - du, t - dt))?.distance === -1;
            const isOnWall = SQUARE.some(isGap);
            const crest =
                isOnWall && !isSteep && spot.distance > EPSILON ? spot : climbToCrease(roof, spot);
            return { u, t, spot, isOnWall, crest, heading: headingAt(roof, spot) };
        });

    /** A RingCorner, with how far it is outside the roof as its `excess`. */
    function cornerAt(u, t, w) {
        const from = frame.position(u, t, w);
        const { spot: below, crest, isOnWall } = lineAt(u, t);
        const isInLine = below.u === from[U] && below.t === from[T];
        const spot = isInLine ? below : roof.spotAt(from[U], from[T]);
        const excess = profile.depthAt(spot.distance) - from[W];
        const foot = isOnWall ? frame.position(u, t, w + Math.ceil(excess / STEPS)) : null;
        return { at: [u, t, w], from, spot, foot, excess, isPlain: spot === crest };
    }

    /** Those of a corner's positions that it can reach, or else the last. */
    function withinReach({ at }, positions) {
        if (positions.length === 1) return positions;
        const near = positions.filter((position) => frame.moveTo(...at, position) !== null);
        return near.length > 0 ? near : positions.slice(-1);
    }

    function cutBack(u, t, w) {
        let found = cutPositions.get(u, t, w);
        if (found !== undefined) return found;
        const corner = cornerAt(u, t, w);
        found =
            corner.excess > EPSILON ? withinReach(corner, pitch.cutBack(corner)) : [corner.from];
        cutPositions.set(u, t, w, found);
        return found;
    }

    const wallAt = (u, t, w) =>
        lineAt(u, t).isOnWall && cornerAt(u, t, w).excess > -EPSILON ? cutBack(u, t, w)[0] : null;
    const pitch = (isSteep ? steepPitch : shallowPitch)(roof, profile, wallAt);

    function drawOut(u, t, w, top) {
        const corner = cornerAt(u, t, w);
        return corner.excess < -EPSILON
            ? withinReach(corner, pitch.drawOut(corner, top * STEPS))
            : cutBack(u, t, w);
    }

    const linesOf = ({ u, t }) => SQUARE.map((step) => lineAt(u + step[0], t + step[1]));
    return { lineAt, linesOf, cutBack, drawOut };
}
