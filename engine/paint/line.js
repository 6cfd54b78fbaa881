import { length, subtract } from '../vector.js';
import { isUsable } from './brush/resample.js';
import { snap, tipsFor } from './brush/tip.js';
import { createRasteriser } from './brush/rasteriser.js';
import { createPainter } from './ink/painter.js';
import { lineInPlane, lineTowards } from './linePath.js';
import { withDefaults } from './settings.js';
import { surfacePointInside, positionOf } from './surface/surfacePoint.js';
import { bandAxis, bandFrom } from './wrap.js';

// A drag shorter than this, in texels, does not yet tell a row from a column.
const LEAST_WRAP_DRAG = 1.5;

/**
 * Starts a Line, within an open edit. Each `move` draws it afresh from the first sample to that
 * one, along a texel row, column or diagonal; with `wrap`, right round the model.
 */
export function beginLine(edit, view, chosenSettings, firstSample) {
    const settings = withDefaults(chosenSettings);
    const touched = view.locate(firstSample);
    if (touched === null) return { move() {}, end() {} };
    const { face } = touched.faceChart;
    edit.claim(face.surface.objectId);
    const painter = createPainter(edit, settings);
    const tip = tipsFor(settings)();
    const start = surfacePointInside(face, snap(tip, touched.u), snap(tip, touched.v));
    let drawnAxis = null;
    painter.startOn(face);

    function draw(path) {
        painter.clear();
        const rasteriser = createRasteriser(painter.coverage);
        rasteriser.dab(tip, start);
        for (const segment of path) rasteriser.follow(tip, segment);
        painter.flush();
    }

    function move(sample) {
        const target = isUsable(sample) ? view.aim(touched, sample) : null;
        if (target === null) return;
        if (!settings.wrap) {
            draw((view.unfolded ? lineInPlane : lineTowards)(start, target));
            return;
        }
        const drag = subtract(target, positionOf(touched.faceChart, touched.u, touched.v));
        if (length(drag) < LEAST_WRAP_DRAG) return;
        const axis = bandAxis(start, drag);
        if (axis !== drawnAxis) draw(bandFrom(start, axis));
        drawnAxis = axis;
    }

    draw([]);
    return { move, end() {} };
}
