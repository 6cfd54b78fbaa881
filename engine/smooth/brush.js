import { someCellAround } from '../geometry/blockOffsets.js';
import { createLatticeMap } from '../geometry/latticeMap.js';
import { tripleColumn } from '../history/chunkChange.js';
import { loggedChange } from '../history/chunkLog.js';
import { mirrorSpans, pinPlanes, reflectionsOf, reflectPoints } from '../mirror/planes.js';
import { offsetAlong, STEPS } from '../project/lattice.js';
import { storedShape } from '../project/shape.js';
import { clamp } from '../vector.js';
import { createSurfaceFitter } from './fitSurface.js';
import { moveCorners } from './moveCorners.js';
import { createSurfaceGraph } from './surfaceGraph.js';

/** The range of a brush's radius, in blocks. */
export const LEAST_RADIUS = 1.5;
export const MOST_RADIUS = 6;

// A brush is made for one stroke on one shape. It is a job that gives a corner's goal offset, or null.

export function smoothingBrush(shape) {
    const graph = createSurfaceGraph(shape);
    const fit = createSurfaceFitter(graph);
    const isEmpty = (x, y, z) => !shape.has(x, y, z);
    return function* (x, y, z) {
        if (!someCellAround(x, y, z, shape.has) || !someCellAround(x, y, z, isEmpty)) return null;
        const vertex = graph.vertexAt(x, y, z);
        return vertex.isFree ? yield* fit(vertex) : null;
    };
}

export const squaringBrush = (shape) =>
    function* (x, y, z) {
        return shape.offset(x, y, z) === 0 ? null : 0;
    };

/** Whether a corner is within a ball, either where it stands or at its lattice point. */
function isWithin(centre, radius, x, y, z, offset) {
    const reaches = (share) =>
        (x + offsetAlong(offset, 0) * share - centre[0]) ** 2 +
            (y + offsetAlong(offset, 1) * share - centre[1]) ** 2 +
            (z + offsetAlong(offset, 2) * share - centre[2]) ** 2 <=
        radius ** 2;
    return reaches(0) || (offset !== 0 && reaches(1 / STEPS));
}

/** A job that lists the corners in a ball for which `goalAt` has a goal, and gives how many there are. */
function* gatherCorners({ shape, goalAt, seen, corners }, centre, radius) {
    const [min, max] = [-1, 1].map((way) => centre.map((at) => at + way * (radius + 1)));
    let met = 0;
    for (let z = Math.ceil(min[2]); z <= max[2]; z++) {
        for (let y = Math.ceil(min[1]); y <= max[1]; y++) {
            for (let x = Math.ceil(min[0]); x <= max[0]; x++) {
                if (!isWithin(centre, radius, x, y, z, shape.offset(x, y, z))) continue;
                const goal = yield* goalAt(x, y, z);
                if (goal === null) continue;
                met++;
                if (!seen.get(x, y, z)) corners.push({ x, y, z, goal });
                seen.set(x, y, z, true);
                yield 0;
            }
            yield 0;
        }
    }
    return met;
}

/**
 * One stroke of a brush on an object. As paint does, Mirror reflects the brush and not its result,
 * so that each side is smoothed as its own blocks ask.
 */
export function createBrushStroke(project, objectId, createBrush, axes) {
    const shape = storedShape(project, objectId);
    const goalAt = createBrush(shape);
    const spans = mirrorSpans(project, objectId);
    const reflections = [[], ...reflectionsOf(axes)];
    const dabs = [];
    // For the brush and each of its images, how many corners it has had a goal for.
    const met = reflections.map(() => 0);
    let written = [];
    let applied = 0;

    /** A job that writes the first `count` dabs to a new edit. Each dab is worked out only once. */
    function* apply(edit, count) {
        const logs = edit.claim(objectId);
        for (const { key, offsets } of written) {
            edit.setOffsets(objectId, key, tripleColumn(offsets, 0), tripleColumn(offsets, 2));
            yield 0;
        }
        const gathered = { shape, goalAt, seen: createLatticeMap(), corners: [] };
        for (const { centre, radius } of dabs.slice(applied, count)) {
            for (const [at, flipped] of reflections.entries()) {
                met[at] += yield* gatherCorners(
                    gathered,
                    reflectPoints(centre, flipped, spans),
                    radius,
                );
            }
        }
        yield* moveCorners(edit, objectId, gathered.corners);
        applied = count;
        written = [...logs.values()].map(loggedChange).filter(({ offsets }) => offsets.length > 0);
        if (written.length > 0) pinPlanes(edit, objectId, axes, spans);
    }

    return {
        apply,
        /** Adds a dab, in the object's own blocks, and gives how many there are. */
        add: (centre, radius) =>
            dabs.push({ centre, radius: clamp(radius, LEAST_RADIUS, MOST_RADIUS) }),
        hasMetAny: () => met.some(Boolean),
        hasMissedImage: () => met[0] > 0 && met.includes(0),
    };
}
