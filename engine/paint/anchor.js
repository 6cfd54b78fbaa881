import { isShownSolid } from '../project/project.js';
import { directionToLocal } from '../project/transform.js';
import { remembered } from '../remembered.js';
import { cross } from '../vector.js';
import { createSurface } from './surface/surface.js';
import { surfacePointOn, texelCentre } from './surface/surfacePoint.js';

// An anchor is a surface point as plain data, which outlasts its view: `{ objectId, cell, face, uv,
// turn }`. `turn` is the quarter turns, anticlockwise in the face's tile, that are upright there. One
// that holds a picture also has the `screenRight` of an Area (drag.js).

export const anchorOf = ({ faceChart: { face }, u, v }, turn) => ({
    objectId: face.surface.objectId,
    cell: [face.x, face.y, face.z],
    face: face.direction,
    uv: [u, v],
    turn,
});

/** The direction, in the object, that runs to the right of a view at a surface point. */
export const screenRightAt = (view, surfacePoint) =>
    cross(
        view.sight(surfacePoint, surfacePoint),
        directionToLocal(surfacePoint.faceChart.face.surface.transform, view.up),
    );

/** The anchor under a point of a view, or null. */
export function anchorAt(view, point) {
    const surfacePoint = view.locate(point);
    if (surfacePoint === null) return null;
    const screenRight = screenRightAt(view, surfacePoint);
    return { ...anchorOf(surfacePoint, view.turnAt(surfacePoint)), screenRight };
}

/** Whether an anchor's object is still there to be seen. */
export function isPaintable(project, { objectId }) {
    const object = project.objects.get(objectId);
    return object !== undefined && isShownSolid(project, object);
}

/** The surface point at `uv` on an anchor's face, or null if that face is gone. */
export function surfacePointOfAnchor(surface, { cell, face: direction }, uv) {
    const face = surface.findFace(cell[0], cell[1], cell[2], direction);
    return face && surfacePointOn(face, uv[0], uv[1]);
}

/**
 * Gives `areaAt`, from a picture's size, its anchor and its quarter turns from upright,
 * anticlockwise, to the Area (drag.js) that it covers, or null if its face is gone. It serves one
 * edit.
 */
export function areaFinder(edit) {
    const surfaces = new Map();
    const surfaceOf = (id) => remembered(surfaces, id, () => createSurface(edit.project, id));

    function areaAt({ width, height, origin = [(width - 1) >> 1, height >> 1] }, anchor, turns) {
        if (!isPaintable(edit.project, anchor)) return null;
        edit.claim(anchor.objectId);
        const face = surfaceOf(anchor.objectId).findFace(...anchor.cell, anchor.face);
        if (face === null) return null;
        const surfacePoint = texelCentre(face, ...anchor.uv);
        const [turn, { screenRight }] = [(anchor.turn + turns) & 3, anchor];
        return { surfacePoint, turn, width, height, origin, screenRight, turns };
    }

    return { surfaceOf, areaAt };
}
