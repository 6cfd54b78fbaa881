import { STEPS } from '../../project/lattice.js';
import { remembered } from '../../remembered.js';
import { clamp } from '../../vector.js';
import { chartPoint } from '../surface/chart.js';
import { forEachCentre } from '../surface/texelCover.js';

// A solid texture is a function of position in the object, so it meets itself at every corner. It
// is sampled in the cell, a texel wide, that lies just under each texel.

export const wrapped = (value, period) => ((value % period) + period) % period;

/** Gives `make(face)`, once for all the faces of one geometry that have the same key. */
export function memoByGeometry(keyOf, make) {
    const byGeometry = new Map();
    return (face) => {
        const known = remembered(byGeometry, face.geometry, () => new Map());
        return remembered(known, keyOf(face), () => make(face));
    };
}

/**
 * Gives `make(face, forEachCell)` for a texture with these `periods` along the object's axes, once
 * for all the faces that are in phase. `forEachCell(visit)` calls `visit(texel, cell)`. Under a
 * mirror, the far half of the texture is the near half's image.
 */
export function sampleSolidTexture(periods, mirror, make) {
    function phaseOf(objectId, axis, block) {
        if (!mirror?.axes.includes(axis)) return wrapped(block * STEPS, periods[axis]);
        const opposite = mirror.spansOf(objectId)[axis] - 1 - block;
        // A pushed face can reach into the next block, so those near the plane are told apart.
        const side = clamp(block - opposite, -4, 4);
        return `${side}:${wrapped(Math.min(block, opposite) * STEPS, periods[axis])}`;
    }

    function forEachCell({ surface, geometry, x, y, z }, visit) {
        const corner = [x * STEPS, y * STEPS, z * STEPS];
        forEachCentre(geometry, (texel, chart, u, v) => {
            const cell = chartPoint(chart, u, v);
            for (let axis = 0; axis < 3; axis++) {
                cell[axis] = corner[axis] + Math.floor(cell[axis] - chart.normal[axis] / 2 + 1e-9);
            }
            mirror?.fold(surface.objectId, cell, STEPS);
            visit(texel, cell);
        });
    }

    return memoByGeometry(
        ({ surface: { objectId: id }, x, y, z }) =>
            `${phaseOf(id, 0, x)} ${phaseOf(id, 1, y)} ${phaseOf(id, 2, z)} ${id}`,
        (face) => make(face, (visit) => forEachCell(face, visit)),
    );
}
