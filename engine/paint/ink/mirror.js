import { mirrorSpans, pinPlanes, reflectionsOf } from '../../mirror/planes.js';
import { STEPS, TILE_TEXELS } from '../../project/lattice.js';
import { remembered } from '../../remembered.js';
import { dot, subtract } from '../../vector.js';
import { chartPoint, chartUv, shareInside } from '../surface/chart.js';
import { addTexel, forEachTexel, texelAt } from '../surface/rows.js';
import { forEachCentre } from '../surface/texelCover.js';

/** A direction's mirror image along these axes. */
export const flipped = (vector, axes) =>
    vector.map((at, axis) => (axes.includes(axis) ? 0 - at : at));

/**
 * For each texel of one face geometry, the texels of another that lie at its mirror image; null if
 * none do. It goes by position, since one slope can be pushed from either of two faces.
 */
function matchTexels(source, target, axes) {
    const facing = new Map(
        target.charts.map((chart) => {
            const normal = flipped(chart.normal, axes);
            return [chart, source.charts.filter((other) => dot(normal, other.normal) > 0.9)];
        }),
    );
    if ([...facing.values()].every((others) => others.length === 0)) return null;
    let images = null;
    forEachCentre(target, (texel, chart, u, v) => {
        const others = facing.get(chart);
        const point = chartPoint(chart, u, v);
        for (let at = 0; at < axes.length; at++) point[axes[at]] = STEPS - point[axes[at]];
        for (let at = 0; at < others.length; at++) {
            const other = others[at];
            if (Math.abs(dot(subtract(point, other.origin), other.normal)) > 0.5) continue;
            const uv = chartUv(other, point);
            if (shareInside(other, uv[0], uv[1]) < 1) continue;
            images ??= new Array(TILE_TEXELS).fill(null);
            (images[texelAt(uv[0], uv[1])] ??= []).push(texel);
            return;
        }
    });
    return images;
}

const matchesByAxes = new Map();

function knownMatch(source, target, axes) {
    const bySource = remembered(matchesByAxes, axes.join(), () => new WeakMap());
    const byTarget = remembered(bySource, source, () => new WeakMap());
    return remembered(byTarget, target, () => matchTexels(source, target, axes));
}

/** Mirrors in each object's own planes, for one edit. With no axes it is null. */
export function createMirror(edit, { mirror: axes, warn }) {
    if (axes.length === 0) return null;
    const reflections = reflectionsOf(axes);
    const spans = new Map();
    let hasLanded = false;

    const spansOf = (objectId) =>
        remembered(spans, objectId, () => mirrorSpans(edit.project, objectId));

    /** The blocks that lie opposite a cell, as `{ cell, axes }`. */
    function blocksOpposite({ objectId, shape }, from, among = reflections) {
        const found = [];
        for (const flips of among) {
            const cell = [...from];
            for (const axis of flips) cell[axis] = spansOf(objectId)[axis] - 1 - cell[axis];
            if (shape.has(cell[0], cell[1], cell[2])) found.push({ cell, axes: flips });
        }
        return found;
    }

    /** The faces that paint on this one is mirrored to, as `{ face, images, axes }`. */
    function facesOpposite({ surface, x, y, z, geometry }, among) {
        const found = [];
        for (const { cell, axes: flips } of blocksOpposite(surface, [x, y, z], among)) {
            for (let direction = 0; direction < 6; direction++) {
                const face = surface.findFace(cell[0], cell[1], cell[2], direction);
                const images = face && knownMatch(geometry, face.geometry, flips);
                if (images !== null) found.push({ face, images, axes: flips });
            }
        }
        return found;
    }

    const noting = (find) => (first, second) => {
        const found = find(first, second);
        hasLanded ||= found.length > 0;
        return found;
    };

    return {
        axes,
        reflections,
        spansOf,
        blocksOpposite: noting(blocksOpposite),
        facesOpposite: noting(facesOpposite),
        /** Moves a cell, of which a block has `perBlock` to a side, to the planes' low side. */
        fold(objectId, cell, perBlock) {
            const about = spansOf(objectId);
            for (let at = 0; at < axes.length; at++) {
                const axis = axes[at];
                cell[axis] = Math.min(cell[axis], about[axis] * perBlock - 1 - cell[axis]);
            }
        },
        /** Ends an edit that changed these objects. */
        end(objectIds) {
            for (const objectId of objectIds) pinPlanes(edit, objectId, axes, spansOf(objectId));
            if (objectIds.length > 0 && !hasLanded) warn('mirror.missed');
        },
    };
}

/** Adds the mirror image of `rows` to `into`. */
export function reflectRows(images, rows, into) {
    forEachTexel(rows, (texel) => {
        const targets = images[texel];
        for (let at = 0; targets !== null && at < targets.length; at++) addTexel(into, targets[at]);
    });
    return into;
}
