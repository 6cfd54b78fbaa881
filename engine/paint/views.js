import { nearbyPicker } from '../picking/nearbyPicker.js';
import { STEPS } from '../project/lattice.js';
import { directionToLocal, directionToWorld, toLocal } from '../project/transform.js';
import { add, dot, subtract, times } from '../vector.js';
import { isUsable } from './brush/resample.js';
import { QUARTER_TURNS, quartersOf } from './surface/halfEdge.js';
import {
    directionOn,
    surfacePointInside,
    positionOf,
    uprightTurn,
} from './surface/surfacePoint.js';
import { createSurface } from './surface/surface.js';

/*
 * A view is how a tool sees the surface, so that each works alike in the viewport and on the flat
 * canvas. It lasts for one gesture. Points are `{ x, y }`, with y down.
 *
 *   locate(point)        the surface point under a point, or null
 *   sight(from, to)      the direction of looking, in the object, between two nearby surface points
 *   turnAt(surfacePoint) the quarter turns that stand a picture upright there
 *   aim(start, point)    where in the object of the surface point `start` a point is, even off the model
 *   up                   the direction in the world that is up on the screen
 *   unfolded             whether that aim is in the plane of `start`, as if the surface lay flat
 *   spacing              how far apart the points of a stroke are taken
 *   longestHiddenPath    the longest unseen path, in sixteenths, that a stroke walks between them
 */

/** `rayAt(point)` gives the world ray of a fixed camera, whose up in the world is `screenUp`. */
export function viewportView(project, rayAt, screenUp) {
    const surfaces = new Map();
    const pick = nearbyPicker(project);

    function locate(point) {
        if (!isUsable(point)) return null;
        const ray = rayAt(point);
        const hit = pick(ray);
        if (hit === null) return null;
        const { objectId, cell, uv } = hit;
        if (!surfaces.has(objectId)) surfaces.set(objectId, createSurface(project, objectId));
        const face = surfaces.get(objectId).findFace(cell[0], cell[1], cell[2], hit.face);
        return face && { ...surfacePointInside(face, uv[0], uv[1]), ray };
    }

    function aim(start, point) {
        const { surface } = start.faceChart.face;
        const surfacePoint = locate(point);
        if (surfacePoint?.faceChart.face.surface === surface)
            return positionOf(surfacePoint.faceChart, surfacePoint.u, surfacePoint.v);
        // Off the object, the pointer moves in the plane of the face where it began.
        const ray = rayAt(point);
        const origin = times(toLocal(surface.transform, ray.origin), STEPS);
        const direction = directionToLocal(surface.transform, ray.direction);
        const { normal } = start.faceChart.chart;
        const height = dot(subtract(positionOf(start.faceChart, start.u, start.v), origin), normal);
        const distance = height / dot(direction, normal);
        return distance > 0 && distance < Infinity ? add(origin, times(direction, distance)) : null;
    }

    return {
        project,
        locate,
        aim,
        sight: ({ faceChart, ray }) =>
            directionToLocal(faceChart.face.surface.transform, ray.direction),
        turnAt: ({ faceChart }) => uprightTurn(faceChart, screenUp),
        up: screenUp,
        unfolded: false,
        spacing: 3,
        longestHiddenPath: 3 * STEPS + 0.25,
    };
}

/** The flat canvas. Its points are in cells, from the unfolding's top left. */
export function flatView({ project, width, height, layout, middle, anchor }) {
    // As for a camera that looks down on the middle face a little.
    const up = subtract(directionOn(middle, anchor.turn + 1), times(middle.chart.normal, 0.5));

    function locate({ x, y }) {
        if (!(x >= 0 && x < width && y >= 0 && y < height)) return null;
        const cell = Math.floor(x) + Math.floor(y) * width;
        if (layout.windows[cell] === null) return null;
        const { faceChart, cos, sin } = layout.windows[cell];
        const [right, rise] = [(x % 1) - 0.5, 0.5 - (y % 1)];
        const u = (layout.texels[cell] & 15) + 0.5 + cos * right - sin * rise;
        const v = (layout.texels[cell] >> 4) + 0.5 + sin * right + cos * rise;
        const turn = quartersOf(cos, sin);
        return { ...surfacePointInside(faceChart.face, u, v), turn, x, y };
    }

    function aim(start, { x, y }) {
        const [cos, sin] = QUARTER_TURNS[start.turn];
        const [right, rise] = [x - start.x, start.y - y];
        const [u, v] = [start.u + cos * right - sin * rise, start.v + sin * right + cos * rise];
        return positionOf(start.faceChart, u, v);
    }

    return {
        project,
        locate,
        aim,
        sight: (from, to) =>
            subtract(times(from.faceChart.chart.normal, -1.01), to.faceChart.chart.normal),
        turnAt: ({ turn }) => turn,
        up: directionToWorld(middle.face.surface.transform, up),
        unfolded: true,
        spacing: 0.5,
        longestHiddenPath: 3,
    };
}
