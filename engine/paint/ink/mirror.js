import { objectSummary } from '../../project/bounds.js';
import { STEPS, TILE_TEXELS } from '../../project/lattice.js';
import { remembered } from '../../remembered.js';
import { dot, subtract } from '../../vector.js';
import { chartPoint, chartUv, shareInside } from '../surface/chart.js';
import { addTexel, forEachTexel, texelAt } from '../surface/rows.js';
import { forEachCentre } from '../surface/texelCover.js';

const PLANE_MARGIN = 0.5;

/** The mirror's plane as four corners in the object's blocks, or null for an empty object. */
export function mirrorPlane(project, objectId, axis) {
    const { bounds } = objectSummary(project, objectId);
    if (bounds === null) return null;
    const edge = (along, high) =>
        high ? bounds.max[along] + PLANE_MARGIN : bounds.min[along] - PLANE_MARGIN;
    return [0, 1, 3, 2].map((corner) => {
        const point = [0, 0, 0];
        point[axis] = (bounds.min[axis] + bounds.max[axis]) / 2;
        point[(axis + 1) % 3] = edge((axis + 1) % 3, corner & 1);
        point[(axis + 2) % 3] = edge((axis + 2) % 3, corner & 2);
        return point;
    });
}

const flipped = (vector, axis, about) => vector.map((at, on) => (on === axis ? about - at : at));

/**
 * For each texel of one face geometry, the texels of another that lie at its mirror image; null if
 * none do. It goes by position, since one slope can be pushed from either of two faces.
 */
function matchTexels(source, target, axis) {
    const faces = (chart, other) => dot(flipped(chart.normal, axis, 0), other.normal) > 0.9;
    if (!target.charts.some((chart) => source.charts.some((at) => faces(chart, at)))) return null;
    let images = null;
    forEachCentre(target, (texel, chart, u, v) => {
        const point = flipped(chartPoint(chart, u, v), axis, STEPS);
        for (const other of source.charts) {
            const height = dot(subtract(point, other.origin), other.normal);
            if (!faces(chart, other) || Math.abs(height) > 0.5) continue;
            const uv = chartUv(other, point);
            if (shareInside(other, uv[0], uv[1]) < 1) continue;
            images ??= new Array(TILE_TEXELS).fill(null);
            (images[texelAt(uv[0], uv[1])] ??= []).push(texel);
            return;
        }
    });
    return images;
}

const matchesByAxis = [0, 1, 2].map(() => new WeakMap());

function knownMatch(source, target, axis) {
    const byTarget = remembered(matchesByAxis[axis], source, () => new WeakMap());
    return remembered(byTarget, target, () => matchTexels(source, target, axis));
}

/** Mirrors about the centre of each object's blocks, along one of the object's own axes. */
export function createMirror(project, axis) {
    const spans = new Map();

    /** Twice the plane's coordinate, in blocks. */
    function spanOf(objectId) {
        if (!spans.has(objectId)) {
            const { min, max } = objectSummary(project, objectId).bounds;
            spans.set(objectId, min[axis] + max[axis]);
        }
        return spans.get(objectId);
    }

    const cellOpposite = (objectId, cell) => flipped(cell, axis, spanOf(objectId) - 1);

    /** The faces that paint on this one is mirrored to, as `{ face, images }`. */
    function facesOpposite({ surface, x, y, z, geometry }) {
        const cell = cellOpposite(surface.objectId, [x, y, z]);
        const found = [];
        for (let direction = 0; direction < 6; direction++) {
            const face = surface.findFace(cell[0], cell[1], cell[2], direction);
            const images = face && knownMatch(geometry, face.geometry, axis);
            if (images !== null) found.push({ face, images });
        }
        return found;
    }

    return { axis, spanOf, cellOpposite, facesOpposite };
}

/** Adds the mirror image of `rows` to `into`. */
export function reflectRows(images, rows, into) {
    forEachTexel(rows, (texel) => {
        const targets = images[texel];
        for (let at = 0; targets !== null && at < targets.length; at++) addTexel(into, targets[at]);
    });
    return into;
}
