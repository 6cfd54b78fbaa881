import { boxBetween, objectSummary, worldBox } from '../project/bounds.js';
import { COORDINATE_LIMIT } from '../project/lattice.js';
import { isShown, objectsInOrder } from '../project/project.js';
import { toLocal, toWorld, transformOf } from '../project/transform.js';
import { changeObject } from '../tree/records.js';
import { clamp, times } from '../vector.js';

// An object has a mirror plane square to each of its own axes. A plane is held as its `span`, twice
// its coordinate, so corner c lies opposite corner `span - c`, and cell c opposite `span - 1 - c`.
// Until it is first used or moved it is not stored, and passes through the object's middle.

const UNSET = [null, null, null];

const storedSpans = (project, objectId) => project.objects.get(objectId)?.mirrorPlanes ?? UNSET;

/** What an empty object takes its planes from, since the origin may be far from the model. */
const topSolid = (project) =>
    objectsInOrder(project).find(
        (object) =>
            !object.isCutter &&
            isShown(project, object) &&
            objectSummary(project, object.id).count > 0,
    );

const localTo = (project, objectId, point) =>
    toLocal(transformOf(project.objects.get(objectId)), point);

function borrowedSpans(project, objectId) {
    const lender = topSolid(project);
    if (lender === undefined) return [0, 0, 0];
    const crossing = toWorld(transformOf(lender), times(mirrorSpans(project, lender.id), 0.5));
    return localTo(project, objectId, crossing).map((at) => Math.round(2 * at) + 0);
}

/** The box that an object's planes are drawn round, in its own coordinates, or null. */
export function boundsForPlanes(project, objectId) {
    const { bounds } = objectSummary(project, objectId);
    const lender = bounds === null ? topSolid(project) : undefined;
    if (lender === undefined) return bounds;
    const { min, max } = worldBox(project, lender);
    return boxBetween(localTo(project, objectId, min), localTo(project, objectId, max));
}

function middleSpans(project, objectId) {
    const { bounds } = objectSummary(project, objectId);
    return (
        bounds?.min.map((low, axis) => low + bounds.max[axis]) ?? borrowedSpans(project, objectId)
    );
}

export function mirrorSpans(project, objectId) {
    const stored = storedSpans(project, objectId);
    if (!stored.includes(null)) return stored;
    const middle = middleSpans(project, objectId);
    return stored.map((span, axis) => span ?? middle[axis]);
}

function storeSpans(edit, objectId, change) {
    const stored = storedSpans(edit.project, objectId);
    const mirrorPlanes = stored.map(change);
    if (mirrorPlanes.some((span, axis) => span !== stored[axis])) {
        changeObject(edit, objectId, { mirrorPlanes });
    }
}

/** Keeps the planes of `axes` where an edit has used them, however the object grows. */
export const pinPlanes = (edit, objectId, axes, spans) =>
    storeSpans(edit, objectId, (span, axis) => (axes.includes(axis) ? spans[axis] : span));

export function movePlane(edit, objectId, axis, span) {
    const within = clamp(span, -2 * COORDINATE_LIMIT, 2 * COORDINATE_LIMIT);
    storeSpans(edit, objectId, (stored, at) => (at === axis ? within : stored));
}

export const centrePlanes = (edit, objectId, axes) =>
    pinPlanes(edit, objectId, axes, middleSpans(edit.project, objectId));

export const withOffsetAlong = (offset, axis, value) =>
    (offset & ~(255 << (8 * axis))) | ((value & 255) << (8 * axis));

/** Every way to reflect in one or more of the planes of `axes`, each as the axes that it flips. */
export const reflectionsOf = (axes) =>
    axes.reduce((sets, axis) => [...sets, ...sets.map((set) => [...set, axis])], [[]]).slice(1);

/** The image of a flat list of x, y, z in the planes of the `flipped` axes. */
export const reflectPoints = (points, flipped, spans) =>
    points.map((value, at) => (flipped.includes(at % 3) ? spans[at % 3] - value : value));
