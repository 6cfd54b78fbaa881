import { isShownSolid } from '../project/project.js';
import { remembered } from '../remembered.js';
import { createSurface } from './surface/surface.js';
import { surfacePointOn, texelCentre } from './surface/surfacePoint.js';

// An anchor is a surface point as plain data, which outlasts its view: `{ objectId, cell, face, uv,
// turn }`. `turn` is the quarter turns, anticlockwise in the face's tile, that are upright there.

export const anchorOf = ({ faceChart: { face }, u, v }, turn) => ({
    objectId: face.surface.objectId,
    cell: [face.x, face.y, face.z],
    face: face.direction,
    uv: [u, v],
    turn,
});

/** The anchor under a point of a view, or null. */
export function anchorAt(view, point) {
    const surfacePoint = view.locate(point);
    return surfacePoint && anchorOf(surfacePoint, view.turnAt(surfacePoint));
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
        return { surfacePoint, turn: (anchor.turn + turns) & 3, width, height, origin };
    }

    return { surfaceOf, areaAt };
}
