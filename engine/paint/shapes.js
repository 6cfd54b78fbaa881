import { atOnce } from '../jobs.js';
import { draggedArea, isSameArea } from './drag.js';
import { createPainter } from './ink/painter.js';
import { withDefaults } from './settings.js';
import { layingOn, valuesOver } from './surface/decal.js';
import { coverCells } from './surface/layout.js';

/** A box or oval stops growing at this many texels a side. */
const SHAPE_LIMIT = 320;

// A shape is symmetric and convex, so it is told by how far each row is inset from either side.

const boxInsets = (width, height) => new Array(height).fill(0);

function ovalInsets(width, height) {
    const half = Array.from({ length: (height + 1) >> 1 }, (_, row) => {
        const reach = (width / 2) * Math.sqrt(1 - (1 - (2 * row + 1) / height) ** 2);
        return Math.min((width - 1) >> 1, Math.ceil(width / 2 - reach - 0.5));
    });
    half[half.length - 1] = 0;
    const insets = [...half, ...half.slice(0, height >> 1).reverse()];
    if (Math.min(width, height) < 3) return insets;
    // Where a run along a row meets a run down a column, the texel in the corner is a doubled one.
    half.forEach((inset, row) => {
        const run = (row === 0 ? width - inset : insets[row - 1]) - inset;
        const isCorner =
            run > (row === 0 ? 2 : 1) && insets[row + 1] === inset && 2 * row + 2 < height;
        if (isCorner) insets[row] = insets[height - 1 - row] = inset + 1;
    });
    return insets;
}

/** One byte a cell from the top left: the shape, or its outline of `size` texels on the inside. */
function shapeBits(insetsOf, { width, height }, { filled, size }) {
    const bits = new Uint8Array(width * height);
    const outer = insetsOf(width, height);
    const isHollow = !filled && Math.min(width, height) > 2 * size;
    const inner = isHollow && size > 1 ? insetsOf(width - 2 * size, height - 2 * size) : null;
    outer.forEach((inset, row) => {
        const start = row * width;
        bits.fill(1, start + inset, start + width - inset);
        if (!isHollow || row < size || row >= height - size) return;
        const thin = Math.max(inset + 1, outer[row - 1], outer[row + 1]);
        const hole = inner === null ? thin : Math.max(thin, size + inner[row - size]);
        if (2 * hole < width) bits.fill(0, start + hole, start + width - hole);
    });
    return bits;
}

/**
 * Each starts a shape at a corner, within an open edit. The job `starting` draws that corner. Each `move`
 * draws it afresh to that sample, on the surface unfolded about the corner; `moving` is the same as
 * a job. `size()` is its width and height in texels.
 */
const beginShape = (insetsOf) => (edit, view, chosenSettings, firstSample) => {
    const settings = withDefaults(chosenSettings, { hardness: 1 });
    const start = view.locate(firstSample);
    if (start === null) return { move() {}, end() {} };
    edit.claim(start.faceChart.face.surface.objectId);
    const { coverage, flushing, end } = createPainter(edit, settings, view.up);
    let drawn = null;

    function* moving(sample) {
        const area = yield* draggedArea(view, start, sample, SHAPE_LIMIT);
        if (area === null || (drawn !== null && isSameArea(area, drawn))) return;
        drawn = area;
        coverage.clear();
        const layout = yield* layingOn(area);
        // A decal's thinnest line would slip between the longer texels of a slope.
        const size = Math.max(settings.size, layout.cells ? 2 : 1);
        const bits = valuesOver(layout, shapeBits(insetsOf, area, { ...settings, size }));
        yield 0;
        coverCells(layout, bits, (face) => coverage.maskOn(face).rings[0]);
        yield* flushing();
    }

    return {
        starting: () => moving(null),
        moving,
        move: atOnce(moving),
        end,
        size: () => ({ width: drawn.width, height: drawn.height }),
    };
};

export const beginBox = beginShape(boxInsets);
export const beginOval = beginShape(ovalInsets);
