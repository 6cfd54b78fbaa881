import { STEPS } from '../project/lattice.js';
import { directionToLocal } from '../project/transform.js';
import { Refusal } from '../Refusal.js';
import { alongAxis, cross, dot, length } from '../vector.js';
import { WORLD_UP } from './surface/surfacePoint.js';
import { sectionBetween } from './surface/planeSection.js';

/** The longest band, in blocks. */
const WRAP_LIMIT = 2048;

/**
 * A band lies in a plane square to one of the object's axes, which is why it always closes. This
 * gives the axis whose band sets off most nearly along `heading`; on a slope a level band wins.
 */
export function bandAxis({ faceChart: { face, chart } }, heading) {
    const up = directionToLocal(face.surface.transform, WORLD_UP);
    const fits = [0, 1, 2].map((axis) => {
        const course = cross(chart.normal, alongAxis(axis, 1));
        if (length(course) < 1e-6) return -1;
        const preference = 1e-6 * (2 * Math.abs(up[axis]) + length(course));
        return (Math.abs(dot(course, heading)) / length(course)) * (1 + preference);
    });
    return fits.indexOf(Math.max(...fits));
}

export function* bandFrom(start, axis) {
    const path = yield* sectionBetween(start, start, alongAxis(axis, 1), WRAP_LIMIT * STEPS);
    if (path === null) throw new Refusal('painting.wrapTooLong', { limit: WRAP_LIMIT });
    return path;
}
