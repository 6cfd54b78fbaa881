import { TILE_TEXELS } from '../../project/lattice.js';
import { remembered } from '../../remembered.js';
import { addTexel, hasTexel, noRows } from '../surface/rows.js';
import { uprightTurn } from '../surface/surfacePoint.js';
import { edgeStencil } from './edgeStencil.js';
import { gradientColours } from './gradient.js';
import { patternIn, patternOf } from './patterns.js';
import { memoByGeometry, sampleSolidTexture } from './solidTexture.js';

/**
 * A face's ink: for each texel, the palette index that full coverage leaves there, 0 to bare the
 * block, or MASKED to leave it alone. Faces that take the same ink share one array.
 *
 * @typedef {Int32Array} Ink
 */
export const MASKED = -1;

/** Where a texel of an upright picture lands on a tile when turned by quarters, anticlockwise. */
export const turnTexel = (texel, turn) =>
    turn === 0 ? texel : turnTexel((15 - (texel >> 4)) | ((texel & 15) << 4), turn - 1);

function tileColours(edit, { colours, texels }, screenUp) {
    const indexes = colours.map((colour) => (colour === null ? 0 : edit.colourIndex(colour)));
    const byTurn = [0, 1, 2, 3].map((turn) => {
        const ink = new Int32Array(TILE_TEXELS);
        texels.forEach((slot, texel) => (ink[turnTexel(texel, turn)] = indexes[slot]));
        return ink;
    });
    return memoByGeometry(
        (face) => face.surface.objectId,
        (face) => byTurn[uprightTurn(face.faceCharts[0], screenUp)],
    );
}

function coloursFor(edit, { colour, endColour, gradient, stencil }, mirror, screenUp) {
    if (gradient) {
        const [first, last] = [colour, endColour].map(edit.colourIndex);
        return gradientColours(gradient, first, last, mirror);
    }
    if (stencil?.kind === 'tile') return tileColours(edit, stencil, screenUp);
    const ink = new Int32Array(TILE_TEXELS).fill(colour === null ? 0 : edit.colourIndex(colour));
    return () => ink;
}

/**
 * Gives the function from a face to the rows that the stencil lets paint reach, or null for all.
 */
export function createStencil({ stencil, colour }, mirror) {
    if (stencil === null || stencil.kind === 'tile') return null;
    if (stencil.kind === 'edges') return edgeStencil(stencil);
    const pattern = patternOf(stencil, colour);
    const periods = [pattern.period, pattern.period, pattern.period];
    return sampleSolidTexture(periods, mirror, ({ surface, direction }, forEachCell) => {
        const covers = patternIn(surface.transform, pattern);
        const rows = noRows();
        forEachCell((texel, cell) => covers(cell, direction) && addTexel(rows, texel));
        return rows;
    });
}

/** Gives the function from a face to its Ink. A tile on a level face stands towards `screenUp`. */
export function createInk(edit, settings, mirror, screenUp = null) {
    const coloursOn = coloursFor(edit, settings, mirror, screenUp);
    const stencilOn = createStencil(settings, mirror);
    if (stencilOn === null) return coloursOn;
    const byColours = new Map();
    return (face) => {
        const colours = coloursOn(face);
        const rows = stencilOn(face);
        const known = remembered(byColours, colours, () => new Map());
        return remembered(known, rows, () =>
            colours.map((index, texel) => (hasTexel(rows, texel) ? index : MASKED)),
        );
    };
}
