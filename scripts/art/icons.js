import { readFileSync } from 'node:fs';

import { INK } from '../../constants/look.js';
import { parseHex } from '../../engine/project/colour.js';
import { createPicture } from './picture.js';

const GRID = 14;
const DISC_ROW_WIDTHS = [6, 10, 12, 12, 14, 14, 14, 14, 14, 14, 12, 12, 10, 6];
const GLYPH_MARGIN = 2;

const isOnDisc = (x, y) => Math.abs(2 * x + 1 - GRID) < DISC_ROW_WIDTHS[y];

/** icons.txt holds bands of 10x10 glyphs, side by side under their names. */
export function readGlyphs() {
    const text = readFileSync(new URL('icons.txt', import.meta.url), 'utf8');
    return text
        .trim()
        .split('\n\n')
        .flatMap((band) => {
            const [names, ...rows] = band.split('\n').map((line) => line.split(/ +/));
            return names.map((name, column) => ({ name, rows: rows.map((row) => row[column]) }));
        });
}

export const drawIcon = ({ rows }, disc, ink) =>
    createPicture(GRID, GRID, (x, y) => {
        if (!isOnDisc(x, y)) return null;
        return rows[y - GLYPH_MARGIN]?.[x - GLYPH_MARGIN] === '#' ? ink : disc;
    });

/** The disc grown by one pixel, to lie behind a selected icon. */
export function drawRing() {
    const yellow = parseHex(INK.yellow);
    const touchesDisc = (x, y) =>
        [-1, 1].some((step) => isOnDisc(x + step, y) || isOnDisc(x, y + step));
    return createPicture(GRID + 2, GRID + 2, (x, y) => (touchesDisc(x - 1, y - 1) ? yellow : null));
}
