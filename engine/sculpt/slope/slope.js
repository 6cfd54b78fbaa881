import { latticePlane } from '../../geometry/plane.js';
import { boundsOf, countPoints, hasPoint, listPoints } from '../../geometry/planeBitset.js';
import { mirrorSpans, reflectionsOf } from '../../mirror/planes.js';
import { objectSummary } from '../../project/bounds.js';
import { cutShape, storedShape } from '../../project/shape.js';
import { directionToWorld, transformOf } from '../../project/transform.js';
import { add, alongAxis } from '../../vector.js';
import { localFrame } from '../localFrame.js';
import { exposedFaces, reachedCells, rimOf } from '../reach.js';
import { carve } from './carve.js';
import { refuseIfTooWide, topBeside } from './columns.js';
import { creasePastEnd } from './edgeColumns.js';
import { edgeCut } from './edgeCut.js';
import { edgeFrame, isOnSlope, otherAxis } from './edgeFrame.js';
import { ringCut } from './ringCut.js';

/** The blocks that a slope runs for each one that it drops. */
export const RUNS = [1, 2, 3, 4];

/** How many blocks the face beside an edge runs along `axis`, on through any slope that ends it. */
function faceDepth(project, element, axis) {
    const { objectId, cell, sides } = element;
    const plane = latticePlane(otherAxis(element, axis));
    const faces = exposedFaces(project, element, plane);
    const { min, max } = faces ? boundsOf(faces) : objectSummary(project, objectId).bounds;
    const along = faces ? (axis === plane.first ? 0 : 1) : axis;
    const flat = sides[axis] > 0 ? cell[axis] + 1 - min[along] : max[along] - cell[axis];

    const frame = edgeFrame(cutShape(project, objectId), element, plane.axis);
    let u = 0;
    for (let top = 0; top !== null; u++) top = topBeside(frame, { u, t: 0, top }, 1, 0);
    return Math.max(flat, u);
}

/**
 * The eave of an earlier slope is at a depth of 1 already, which is the drag's `start`. That slope
 * may rise as many rows above it as the object's `headroom`.
 */
function startOf(project, element, axis) {
    if (!isOnSlope(project, element, axis)) return { start: 0, headroom: 0 };
    const { objectId, cell, sides } = element;
    const { min, max } = objectSummary(project, objectId).bounds;
    return {
        start: 1,
        headroom: sides[axis] > 0 ? max[axis] - cell[axis] - 1 : cell[axis] - min[axis],
    };
}

function planEdge(project, element, reach, dragged, run) {
    const { objectId, cell, sides } = element;
    const across = otherAxis(element, dragged);
    // At 1:1 both drags cut the same plane, and a roof is best made of top faces.
    const upright = directionToWorld(
        transformOf(project.objects.get(objectId)),
        alongAxis(across, 1),
    );
    const axis = run === 1 && upright[1] !== 0 ? across : dragged;

    const plane = latticePlane(axis);
    const along = sides.indexOf(0);
    const { min, max } = boundsOf(reachedCells(project, element, reach, plane));
    const [first, end] = [min, max].map((at) => at[along === plane.first ? 0 : 1] - cell[along]);
    refuseIfTooWide(end - first);
    const crease = Array.from({ length: end - first }, (_, at) => ({
        u: 0,
        t: first + at,
        top: 0,
    }));
    const frames = [axis, otherAxis(element, axis)].map((at) =>
        edgeFrame(cutShape(project, objectId), element, at),
    );
    const pastEnds = () => [
        ...creasePastEnd(frames, first, -1),
        ...creasePastEnd(frames, end - 1, 1),
    ];
    return {
        frameOn: (shape) => edgeFrame(shape, element, axis),
        cut: edgeCut,
        ...startOf(project, element, axis),
        crease: reach === 'all' ? crease.concat(pastEnds()) : crease,
        rows: faceDepth(project, element, axis),
        most: faceDepth(project, element, dragged),
    };
}

function planRing(project, element, dragged, run) {
    const { cell, sides, face } = element;
    const plane = latticePlane(face >> 1);
    const { axis, first, second } = plane;
    const { cells, gaps } = rimOf(project, element, plane);
    refuseIfTooWide(countPoints(gaps));
    const rows = faceDepth(project, element, axis);
    const { min, max } = boundsOf(cells);
    const isSteep = dragged !== axis && run > 1;
    const toMiddle = Math.ceil(Math.min(max[0] - min[0], max[1] - min[1]) / 2);
    const frameOn = (shape) => localFrame(shape, cell, [first, second, axis], [1, 1, -sides[axis]]);
    const inFrame = ([a, b]) => [a - cell[first], b - cell[second]];
    return {
        frameOn,
        cut: ringCut,
        ring: {
            gaps: listPoints(gaps).map(inFrame),
            isInFace: (u, t) => hasPoint(cells, u + cell[first], t + cell[second]),
        },
        isSteep,
        ...(isSteep ? { start: 0, headroom: 0 } : startOf(project, element, axis)),
        rows,
        most: dragged === axis ? rows : Math.max(toMiddle, Math.floor(rows / run)),
    };
}

const planOne = (project, element, { reach, dragged, run }) => ({
    run,
    ...(reach === 'ring'
        ? planRing(project, element, dragged, run)
        : planEdge(project, element, reach, dragged, run)),
});

/**
 * Mirror copies a slope to the other side, but a slope that passes a mirror plane must first meet
 * its image in a ridge. These are the plans of such images, each with the depth that it comes `after`.
 */
function planImages(project, element, options, { most, headroom }) {
    const { objectId, cell, sides } = element;
    const { reach, dragged, run, mirrorAxes = [] } = options;
    const spans = mirrorSpans(project, objectId);
    const { has } = cutShape(project, objectId);
    const isRing = reach === 'ring';

    function depthToPlane(axis) {
        const distance = (cell[axis] + Math.max(0, sides[axis]) - spans[axis] / 2) * sides[axis];
        const isCrossed = distance > 0 && (!isRing || axis === element.face >> 1);
        return isCrossed ? distance / (axis === dragged ? 1 : run) : Infinity;
    }

    return reflectionsOf(mirrorAxes).flatMap((flipped) => {
        const after = Math.max(...flipped.map(depthToPlane)) - headroom;
        const flip = (values, turn) =>
            values.map((at, axis) => (flipped.includes(axis) ? turn(at, axis) : at));
        const image = {
            ...element,
            cell: flip(cell, (at, axis) => spans[axis] - 1 - at),
            sides: flip(sides, (side) => -side),
            face: element.face ^ (flipped.includes(element.face >> 1) ? 1 : 0),
        };
        const isOpen = (side, axis) =>
            side === 0 || !has(...add(image.cell, alongAxis(axis, side)));
        if (after > most || !has(...image.cell) || !image.sides.every(isOpen)) return [];
        return { ...planOne(project, image, options), after };
    });
}

/**
 * Works out the slope of an outer edge that is dragged inward along the axis `dragged`. At a depth
 * of n, from above `start` to `most`, the slope meets the face along that axis n blocks from the edge, and the
 * other face `run` times as far. The `reach` 'ring' takes the whole rim of the face touched.
 *
 * @param {{ reach, dragged: number, run: number, mirrorAxes?: number[] }} options
 */
export function planSlope(project, element, options) {
    const own = { ...planOne(project, element, options), after: 0 };
    const slopes = [own, ...planImages(project, element, options, own)];
    return { objectId: element.objectId, start: own.start, most: own.most, slopes };
}

/** A job that cuts the planned slope to a depth in blocks. */
export function* cutSlope(edit, { objectId, start, most, slopes }, wantedDepth) {
    edit.claim(objectId);
    const depth = Math.min(wantedDepth, most);
    for (const slope of slopes.filter(({ after }) => depth > start && depth >= after)) {
        const cut = yield* slope.cut(slope.frameOn(cutShape(edit.project, objectId)), slope, depth);
        yield* carve(edit, slope.frameOn(storedShape(edit.project, objectId)), cut, slope);
    }
}
