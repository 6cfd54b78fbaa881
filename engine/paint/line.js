import { STEPS } from '../project/lattice.js';
import { add, clamp, dot, length, subtract, times } from '../vector.js';
import { isUsable } from './brush/resample.js';
import { snap, tipsFor } from './brush/tip.js';
import { createTrail } from './brush/trail.js';
import { createPainter } from './ink/painter.js';
import { withDefaults } from './settings.js';
import { march } from './surface/march.js';
import { placeInside, positionOf } from './surface/place.js';
import { bandAxis, bandFrom, WRAP_LIMIT } from './wrap.js';

const HEADINGS = [-1, 0, 1]
    .flatMap((du) => [-1, 0, 1].map((dv) => [du, dv]))
    .filter(([du, dv]) => du !== 0 || dv !== 0);

// A line that winds round the model must end this much nearer the pointer, a texel of its length.
const WINDING_COST = 0.2;

// A drag shorter than this, in texels, does not yet tell a row from a column.
const LEAST_WRAP_DRAG = 1.5;

/** Of the eight lines from `start`, the one that comes nearest `target`, as far as it does. */
function lineTowards(start, target) {
    const gap = length(subtract(target, positionOf(start.facet, start.u, start.v)));
    let best = { cost: gap, legs: [], count: 0, share: 0 };
    // The likeliest headings go first, so that the rest can be given up early.
    const away = subtract(target, positionOf(start.facet, start.u, start.v));
    const { alongU, alongV } = start.facet.plate;
    const promise = ([du, dv]) =>
        (du * dot(alongU, away) + dv * dot(alongV, away)) / Math.hypot(du, dv);
    for (const [du, dv] of [...HEADINGS].sort((a, b) => promise(b) - promise(a))) {
        const legs = [];
        let walked = 0;
        let nearing = false;
        for (const leg of march(start, du, dv)) {
            const from = positionOf(leg.facet, leg.u, leg.v);
            const run = subtract(positionOf(leg.facet, leg.toU, leg.toV), from);
            const span = length(run);
            legs.push(leg);
            if (legs.length > 4 * WRAP_LIMIT) break;
            if (span < 0.01) continue;
            const foot = dot(subtract(target, from), run) / (span * span);
            const share = clamp(foot, 0, 1);
            const miss = length(subtract(target, add(from, times(run, share))));
            const cost = miss + (walked + span * share) * WINDING_COST;
            if (foot < 1 && (foot > 0 || nearing) && cost < best.cost) {
                best = { cost, legs, count: legs.length, share };
            }
            nearing = foot >= 1;
            if (Math.min(cost, (walked + miss) * WINDING_COST) > best.cost + span) break;
            walked += span;
            if (walked > WRAP_LIMIT * STEPS) break;
        }
    }
    return best.legs.slice(0, best.count).map((leg, at) => {
        if (at < best.count - 1) return leg;
        const toU = leg.u + (leg.toU - leg.u) * best.share;
        return { ...leg, toU, toV: leg.v + (leg.toV - leg.v) * best.share };
    });
}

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
            draw(lineTowards(start, target));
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
