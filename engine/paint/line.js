import { length, subtract } from '../vector.js';
import { isUsable } from './brush/resample.js';
import { snap, tipsFor } from './brush/tip.js';
import { createTrail } from './brush/trail.js';
import { createPainter } from './ink/painter.js';
import { lineInPlane, lineTowards } from './lineWay.js';
import { withDefaults } from './settings.js';
import { placeInside, positionOf } from './surface/place.js';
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
    const { face } = touched.facet;
    edit.claim(face.surface.objectId);
    const painter = createPainter(edit, settings);
    const tip = tipsFor(settings)();
    const start = placeInside(face, snap(tip, touched.u), snap(tip, touched.v));
    let drawnAxis = null;
    painter.startOn(face);

    function draw(way) {
        painter.clear();
        const trail = createTrail(painter.marks);
        trail.dab(tip, start);
        for (const leg of way) trail.follow(tip, leg);
        painter.flush();
    }

    function move(sample) {
        const target = isUsable(sample) ? view.aim(touched, sample) : null;
        if (target === null) return;
        if (!settings.wrap) {
            draw((view.unfolded ? lineInPlane : lineTowards)(start, target));
            return;
        }
        const drag = subtract(target, positionOf(touched.facet, touched.u, touched.v));
        if (length(drag) < LEAST_WRAP_DRAG) return;
        const axis = bandAxis(start, drag);
        if (axis !== drawnAxis) draw(bandFrom(start, axis));
        drawnAxis = axis;
    }

    draw([]);
    return { move, end() {} };
}
