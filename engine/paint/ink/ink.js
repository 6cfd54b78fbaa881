import { STEPS, TILE_TEXELS } from '../../project/lattice.js';
import { clamp } from '../../vector.js';
import { uprightTurn } from '../surface/surfacePoint.js';
import { chartPoint } from '../surface/chart.js';
import { forEachCentre } from '../surface/texelCover.js';
import { patternOf, wrapped } from './patterns.js';

/** In a face's ink, a texel that the stencil keeps paint off. */
export const MASKED = -1;

/** Where a texel of an upright picture lands on a tile when turned by quarters, anticlockwise. */
export const turnTexel = (texel, turn) =>
    turn === 0 ? texel : turnTexel((15 - (texel >> 4)) | ((texel & 15) << 4), turn - 1);

function pickedTileInk(edit, { colours, texels }) {
    const indexes = colours.map((colour) => edit.colourIndex(colour));
    const byTurn = [0, 1, 2, 3].map((turn) => {
        const ink = new Int32Array(TILE_TEXELS);
        texels.forEach((slot, texel) => (ink[turnTexel(texel, turn)] = indexes[slot]));
        return ink;
    });
    return memoByGeometry(
        (face) => face.surface.objectId,
        (face) => byTurn[uprightTurn(face.faceCharts[0])],
    );
}

function memoByGeometry(keyOf, make) {
    const byGeometry = new Map();
    return (face) => {
        if (!byGeometry.has(face.geometry)) byGeometry.set(face.geometry, new Map());
        const known = byGeometry.get(face.geometry);
        const key = keyOf(face);
        if (!known.has(key)) known.set(key, make(face));
        return known.get(key);
    };
}

/**
 * Under a mirror, the far half of a pattern is the near half's image. `span` is twice the plane.
 */
export const folded = (coordinate, span) => Math.min(coordinate, span - 1 - coordinate);

function patternInk({ period, covers }, index, mirror) {
    function phaseOf(face, axis, block) {
        if (mirror?.axis !== axis) return wrapped(block * STEPS, period);
        const opposite = mirror.spanOf(face.surface.objectId) - 1 - block;
        // A pushed face can reach into the next block, so those near the plane are told apart.
        const side = clamp(block - opposite, -4, 4);
        return `${side}:${wrapped(Math.min(block, opposite) * STEPS, period)}`;
    }
    function inkOn(face) {
        const ink = new Int32Array(TILE_TEXELS).fill(MASKED);
        const span = mirror && mirror.spanOf(face.surface.objectId) * STEPS;
        const corner = [face.x * STEPS, face.y * STEPS, face.z * STEPS];
        forEachCentre(face.geometry, (texel, chart, u, v) => {
            const under = chartPoint(chart, u, v);
            for (let axis = 0; axis < 3; axis++) {
                under[axis] =
                    corner[axis] + Math.floor(under[axis] - chart.normal[axis] / 2 + 1e-9);
            }
            if (mirror !== null) under[mirror.axis] = folded(under[mirror.axis], span);
            if (covers(under[0], under[1], under[2], face.direction)) ink[texel] = index;
        });
        return ink;
    }
    const keyOf = (face) =>
        `${phaseOf(face, 0, face.x)} ${phaseOf(face, 1, face.y)} ${phaseOf(face, 2, face.z)}`;
    return memoByGeometry(keyOf, inkOn);
}

/**
 * Gives the function from a face to its ink: for each texel, the palette index that full coverage
 * leaves there (0 for the eraser), or MASKED. Faces that take the same ink get the same array.
 */
export function createInk(edit, { colour, stencil }, mirror) {
    if (colour !== null && stencil?.kind === 'tile') return pickedTileInk(edit, stencil);
    const index = colour === null ? 0 : edit.colourIndex(colour);
    if (colour !== null && stencil) return patternInk(patternOf(stencil, colour), index, mirror);
    const ink = new Int32Array(TILE_TEXELS).fill(index);
    return () => ink;
}
