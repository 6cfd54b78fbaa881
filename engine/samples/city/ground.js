import { TOP } from '../faces.js';
import { ASPHALT, BARK, GRASS, LEAVES, PATH, PAVING, WATER } from './colours.js';
import { CITY_SIDE, GROUND_SCALE, PITCH, SQUARE, SQUARES, STREET } from './layout.js';
import { inset, pitchedRoof, slab } from './parts.js';
import { spaced, span, spansAt } from './spans.js';

const [side, pitch, square, street] = [CITY_SIDE, PITCH, SQUARE, STREET].map(
    (length) => length / GROUND_SCALE,
);
const WHOLE_SQUARE = { x0: 0, x1: square, z0: 0, z1: square };

/** The whole grid of roads, with painted centre lines and crossings, in ground blocks. */
export function streets({ builder, tiles }) {
    const starts = Array.from({ length: SQUARES + 1 }, (_, at) => at * pitch);
    builder.fill(spansAt(starts, street), span(0, 1), span(0, side), ASPHALT);
    builder.fill(span(0, side), span(0, 1), spansAt(starts, street), ASPHALT);
    for (const heading of [0, 1]) {
        const cell = (along, y, across) =>
            heading === 0 ? [along, y, across] : [across, y, along];
        const mark = (along, length, across, width, tile) =>
            builder.paint(
                cell(along, 0, across),
                cell(along + length, 1, across + width),
                TOP,
                () => tile[heading],
            );
        for (const road of starts) {
            for (const from of starts.slice(0, -1).map((start) => start + street)) {
                for (const end of [from, from + square - 2])
                    mark(end, 2, road, street, tiles.crossing);
                for (const dash of spaced(from + 4, from + square - 4, 5, 2)) {
                    mark(dash, 2, road + (street >> 1), 1, tiles.centreLine);
                }
            }
        }
    }
}

/** The pavement of one square, in ground blocks. */
export const pavement = (site) => slab(site, WHOLE_SQUARE, 0, 1, PAVING);

/** A square of houses, with back gardens in the middle, in ground blocks. */
export function gardens(site) {
    pavement(site);
    slab(site, inset(WHOLE_SQUARE, 7), 0, 1, GRASS);
}

/** A square of lawns with two paths that meet at a pond, in ground blocks. */
export function lawns(site) {
    pavement(site);
    slab(site, inset(WHOLE_SQUARE, 2), 0, 1, GRASS);
    slab(site, inset(WHOLE_SQUARE, 2, square / 2 - 1), 0, 1, PATH);
    slab(site, inset(WHOLE_SQUARE, square / 2 - 1, 2), 0, 1, PATH);
    slab(site, inset(WHOLE_SQUARE, 16), 0, 1, PATH);
    slab(site, inset(WHOLE_SQUARE, 18), 0, 1, WATER);
}

/** A park's trees, in ordinary blocks, clear of its paths and pond. */
export function trees(site) {
    const { random } = site;
    const rows = spaced(16, SQUARE - 16, 26, 0);
    const fromMiddle = (at) => Math.abs(at - SQUARE / 2);
    for (const row of rows) {
        for (const column of rows) {
            const [near, far] = [row, column].map(fromMiddle).sort((a, b) => a - b);
            if (near < 12 || far < 40 || random.chance(0.15)) continue;
            const [x, z] = [column + random.between(-3, 3), row + random.between(-3, 3)];
            const trunk = { x0: x - 1, x1: x + 1, z0: z - 1, z1: z + 1 };
            const crown = inset(trunk, -random.between(5, 8));
            const leaves = random.pick(LEAVES);
            const fork = slab(site, trunk, 0, random.between(6, 10), BARK);
            const shoulder = slab(
                site,
                crown,
                slab(site, inset(crown, 2), fork, 2, leaves),
                random.between(6, 12),
                leaves,
            );
            pitchedRoof(site, crown, shoulder, [leaves], { courses: 4 });
        }
    }
}
