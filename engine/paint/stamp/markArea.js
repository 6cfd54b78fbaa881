import { runToEnd } from '../../jobs.js';
import { Refusal } from '../../Refusal.js';
import { remembered } from '../../remembered.js';
import { anchorOf } from '../anchor.js';
import { draggedArea, isSameArea } from '../drag.js';
import { layingOn, valuesByCell, valuesOver } from '../surface/decal.js';
import { quartersOf } from '../surface/halfEdge.js';
import { coverCells } from '../surface/layout.js';
import { noRows } from '../surface/rows.js';
import { tileOf } from '../surface/surface.js';
import { texelCentre, uprightTurn } from '../surface/surfacePoint.js';
import { PICTURE_LIMIT } from './picture.js';

// A decal resamples. So that it can be put back unchanged, a picture that was taken from one keeps
// what each texel had, as `{ cells, slots }`.
const takenFromDecals = new WeakMap();

/** A picture's slots, in the order of the texels that it is laid on. */
export function slotsOver(layout, picture) {
    const { cells, slots } = takenFromDecals.get(picture) ?? {};
    const liesAsTaken =
        cells &&
        cells.length === layout.cells?.length &&
        cells.every((cell, at) => cell === layout.cells[at]);
    return liesAsTaken ? slots : valuesOver(layout, picture.cells);
}

/** A decal's area, held by the texel that is nearest its middle. */
function centredDecal(area, { windows, texels, cells }) {
    const { width, height } = area;
    const columnOf = (at) => cells[at] % width;
    const rowOf = (at) => Math.floor(cells[at] / width);
    let [best, least] = [-1, Infinity];
    windows.forEach((window, at) => {
        const distance = (2 * columnOf(at) - width) ** 2 + (2 * rowOf(at) - height) ** 2;
        if (window !== null && distance < least) [best, least] = [at, distance];
    });
    if (best < 0) return area;
    const { face } = windows[best].faceChart;
    const surfacePoint = texelCentre(face, texels[best] & 15, texels[best] >> 4);
    return {
        ...area,
        surfacePoint,
        turn: uprightTurn(surfacePoint.faceChart),
        origin: [columnOf(best), rowOf(best)],
    };
}

/**
 * The same area unfolded about its middle, as a stamp is placed, unless a tear leaves that blank.
 */
function centred(area, layout) {
    const { width, height } = area;
    if (layout.cells) return centredDecal(area, layout);
    const { windows, texels } = layout;
    const origin = [(width - 1) >> 1, height >> 1];
    const cell = origin[0] + origin[1] * width;
    if (windows[cell] === null) return area;
    const { faceChart, cos, sin } = windows[cell];
    const surfacePoint = texelCentre(faceChart.face, texels[cell] & 15, texels[cell] >> 4);
    return { ...area, surfacePoint, turn: quartersOf(cos, sin), origin };
}

function readPicture({ entries }, { width, height, windows, texels }) {
    const slots = new Map();
    const cells = new Uint16Array(windows.length);
    let window = null;
    let tile = null;
    for (let cell = 0; cell < cells.length; cell++) {
        if (windows[cell] === null) continue;
        if (windows[cell] !== window) tile = tileOf((window = windows[cell]).faceChart.face);
        const index = tile === null ? 0 : tile[texels[cell]];
        if (index !== 0) cells[cell] = slots.get(index) ?? slots.set(index, slots.size + 1).size;
    }
    return { width, height, colours: [...slots.keys()].map((index) => entries[index]), cells };
}

/**
 * Starts marking a rectangle of the surface at a corner, or gives null off the model. It changes
 * nothing. The job `moving(sample)` gives the `{ width, height, region }` so far. After that, the job
 * `taking()` gives its paint as `{ picture, anchor, region, source }`: placed at that anchor, the
 * picture lies on the `source` texels that it came from. Bare texels are clear.
 */
export function markArea(view, firstSample) {
    const start = view.locate(firstSample);
    if (start === null) return null;
    let area = null;
    let marked = null;

    function* moving(sample) {
        const next = yield* draggedArea(view, start, sample, PICTURE_LIMIT);
        if (next !== null && (area === null || !isSameArea(next, area))) {
            marked = yield* layingOn(next);
            area = next;
        }
        return marked;
    }

    function* taking() {
        if (area.width * area.height === 1) throw new Refusal('painting.markNeedsDrag');
        const taken = centred(area, marked);
        yield 0;
        const layout = yield* layingOn(taken);
        yield 0;
        const picture = { ...readPicture(view.project.palette, layout), origin: taken.origin };
        if (picture.colours.length === 0) throw new Refusal('painting.noPaint');
        yield 0;
        const source = new Map();
        coverCells(layout, picture.cells, (face) => remembered(source, face, noRows));
        if (layout.cells) {
            takenFromDecals.set(picture, { cells: layout.cells, slots: picture.cells });
            picture.cells = yield* valuesByCell(layout, picture.cells);
        }
        const anchor = {
            ...anchorOf(taken.surfacePoint, taken.turn),
            screenRight: taken.screenRight,
        };
        return { picture, anchor, region: layout.region, source };
    }

    runToEnd(moving(null));
    return { moving, taking };
}
