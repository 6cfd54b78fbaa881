import { atOnce } from '../jobs.js';
import { directionToWorld } from '../project/transform.js';
import { Refusal } from '../Refusal.js';
import { dot, times } from '../vector.js';
import { areaFinder } from './anchor.js';
import { createMirror, flipped } from './ink/mirror.js';
import { createPainter } from './ink/painter.js';
import { withDefaults } from './settings.js';
import { layingOn, valuesOver } from './surface/decal.js';
import { coverCells } from './surface/layout.js';
import { texelAt } from './surface/rows.js';
import { directionOn, texelCentre, uprightTurn } from './surface/surfacePoint.js';

/** The largest lettering, in texels. */
export const TEXT_LIMIT = { width: 1024, height: 128 };

// Over a curve a letter's pixels are as long as a slope's texels, so that no stroke drops out.
const DECAL_CELL = 1.5;

/** The Areas opposite one, each the right way round, so that lettering there still reads. */
function areasOpposite(mirror, area, turns) {
    const { faceChart, u, v } = area.surfacePoint;
    const { transform } = faceChart.face.surface;
    return mirror.facesOpposite(faceChart.face).flatMap(({ face, images, axes }) => {
        const texel = images[texelAt(u, v)]?.[0];
        if (texel === undefined) return [];
        const surfacePoint = texelCentre(face, texel & 15, texel >> 4);
        const imageOf = (turn) => flipped(directionOn(faceChart, turn), axes);
        const up = directionToWorld(transform, imageOf(area.turn - turns + 1));
        const turn = uprightTurn(surfacePoint.faceChart, up) + turns;
        const origin = [area.width, area.height].map((size, side) => {
            const agrees =
                dot(imageOf(area.turn + side), directionOn(surfacePoint.faceChart, turn + side)) >
                0;
            return agrees ? area.origin[side] : size - 1 - area.origin[side];
        });
        const across = flipped(area.screenRight, axes);
        const isBackwards = dot(across, directionOn(surfacePoint.faceChart, turn - turns)) < 0;
        const screenRight = times(across, isBackwards ? -1 : 1);
        return [{ ...area, surfacePoint, turn, origin, screenRight }];
    });
}

const overlap = (region, other) =>
    [...region].some(([face, rows]) => other.get(face)?.some((bits, row) => bits & rows[row]));

/**
 * Starts lettering within an open edit. Each `show(mask, anchor, turns)` replaces the last, and
 * gives the region that its box covers. The mask is `{ width, height, bits }`, one entry a texel
 * from the top left, non-zero for ink. It is centred on the anchor and turned from upright by
 * quarters, anticlockwise. `showing` is the same as a job. Call `end` once. Lettering takes no
 * stencil.
 */
export function beginText(edit, chosenSettings) {
    const settings = withDefaults(chosenSettings, { hardness: 1, stencil: null });
    const painter = createPainter(edit, { ...settings, mirror: [] });
    const mirror = createMirror(edit, settings);
    const { areaAt } = areaFinder(edit);
    const rowsOn = (face) => painter.coverage.maskOn(face).rings[0];
    let isCut = false;

    function* showing(mask, anchor, turns = 0) {
        if (mask.width > TEXT_LIMIT.width || mask.height > TEXT_LIMIT.height) {
            throw new Refusal('painting.textTooLarge');
        }
        const area = areaAt(mask, anchor, turns);
        const copies =
            area === null ? [] : [area, ...(mirror ? areasOpposite(mirror, area, turns) : [])];
        const regions = [];
        isCut = false;
        painter.coverage.clear();
        for (const copy of copies) {
            const layout = yield* layingOn(copy, DECAL_CELL);
            const { region } = layout;
            yield 0;
            // Lettering across a mirror plane is its own copy.
            if (regions.some((other) => overlap(region, other))) continue;
            regions.push(region);
            const bits = valuesOver(layout, mask.bits);
            yield 0;
            if (coverCells(layout, bits, rowsOn) > 0) isCut = true;
            yield 0;
        }
        yield* painter.flushing();
        return regions[0] ?? new Map();
    }

    function end() {
        mirror?.end(painter.changedObjects());
        if (isCut) settings.warn('painting.cutOff');
    }

    return { showing, show: atOnce(showing), end };
}
