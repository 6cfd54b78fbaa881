import { atOnce } from '../jobs.js';
import { length, subtract } from '../vector.js';
import { isUsable } from './brush/resample.js';
import { snap, tipsFor } from './brush/tip.js';
import { createRasteriser } from './brush/rasteriser.js';
import { measureDrag } from './drag.js';
import { createPainter } from './ink/painter.js';
import { freeLine, lineInPlane, lineTowards } from './linePath.js';
import { withDefaults } from './settings.js';
import { surfacePointInside, positionOf } from './surface/surfacePoint.js';
import { bandAxis, bandFrom } from './wrap.js';

// A drag shorter than this, in texels, does not yet tell a row from a column.
const LEAST_WRAP_DRAG = 1.5;

/**
 * Starts a Line, within an open edit. Each `move` draws it afresh from the first sample to that
 * one: with `snap`, along a texel row, column or diagonal, and with `wrap`, right round the model.
 * `moving` is the same as a job, and the job `starting` draws the first sample alone.
 */
export function beginLine(edit, view, chosenSettings, firstSample) {
    const settings = withDefaults(chosenSettings);
    const touched = view.locate(firstSample);
    if (touched === null) return { move() {}, end() {} };
    const { face } = touched.faceChart;
    edit.claim(face.surface.objectId);
    const painter = createPainter(edit, settings, view.up);
    const tip = tipsFor(settings)();
    const start = surfacePointInside(face, snap(tip, touched.u), snap(tip, touched.v));
    const isFree = !settings.snap && !settings.wrap;
    let drawnAxis = null;

    function* draw(path) {
        painter.coverage.clear();
        const rasteriser = createRasteriser(painter.coverage, { isPixelPerfect: isFree });
        rasteriser.dab(tip, start);
        for (const segment of path) {
            yield 0;
            rasteriser.follow(tip, segment);
        }
        yield* painter.flushing();
    }

    function* moveFreely(sample) {
        const drag = yield* measureDrag(view, touched, sample, { keepsHeading: true });
        if (drag === null) return;
        const whole = tip.size & 1 ? Math.floor : Math.round;
        const du = whole(touched.u + drag.du) - whole(touched.u);
        const dv = whole(touched.v + drag.dv) - whole(touched.v);
        yield* draw(yield* freeLine(start, du, dv, drag.path));
    }

    function* moveSnapped(sample) {
        const target = isUsable(sample) ? view.aim(touched, sample) : null;
        if (target === null) return;
        if (!settings.wrap) {
            yield* draw(yield* (view.unfolded ? lineInPlane : lineTowards)(start, target));
            return;
        }
        const drag = subtract(target, positionOf(touched.faceChart, touched.u, touched.v));
        if (length(drag) < LEAST_WRAP_DRAG) return;
        const axis = bandAxis(start, drag);
        if (axis !== drawnAxis) yield* draw(yield* bandFrom(start, axis));
        drawnAxis = axis;
    }

    const moving = isFree ? moveFreely : moveSnapped;
    return { starting: () => draw([]), moving, move: atOnce(moving), end: painter.end };
}
