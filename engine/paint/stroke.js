import { isLocked } from '../history/locks.js';
import { runToEnd } from '../jobs.js';
import { keptToFace } from './brush/coverage.js';
import { gridCrossings, isUsable, sampleBetween } from './brush/resample.js';
import { tipsFor } from './brush/tip.js';
import { createRasteriser } from './brush/rasteriser.js';
import { pathOverStep, pathSeenAlong } from './hiddenPath.js';
import { createPainter } from './ink/painter.js';
import { withDefaults } from './settings.js';

// How often a move is halved to find where the pointer leaves the surface or jumps.
const HALVINGS = 7;

const isOnLocked = ({ project, objectId }) => isLocked(project, project.objects.get(objectId));

/** The path between two surface points as the pointer saw it, or null if it jumped. */
function pathBetween(view, from, to, mayStep) {
    if (from === null || to === null) return null;
    if (from.faceChart.face.surface !== to.faceChart.face.surface) return null;
    const sight = view.sight(from, to);
    const path = runToEnd(pathSeenAlong(sight, from, to, view.longestHiddenPath));
    return path ?? (mayStep && !view.unfolded ? pathOverStep(sight, from, to) : null);
}

/**
 * Starts a Brush or Eraser stroke at a sample `{ x, y, pressure }`, within an open edit. Call
 * `move` with each later sample and `end` once. It refuses to start on a locked object.
 */
export function beginStroke(edit, view, chosenSettings, firstSample) {
    const settings = withDefaults(chosenSettings);
    const painter = createPainter(edit, settings, view.up);
    const tipFor = tipsFor(settings);
    let rasteriser = null;

    function stopAt(sample, surfacePoint = view.locate(sample)) {
        const usable = surfacePoint !== null && !isOnLocked(surfacePoint.faceChart.face.surface);
        return { sample, surfacePoint: usable ? surfacePoint : null };
    }

    function startOn({ face }) {
        const coverage = settings.keepToFace
            ? keptToFace(painter.coverage, face)
            : painter.coverage;
        return createRasteriser(coverage, { isPixelPerfect: true });
    }

    function touch({ sample, surfacePoint }) {
        if (surfacePoint === null) return;
        rasteriser ??= startOn(surfacePoint.faceChart);
        rasteriser.dab(tipFor(sample.pressure), surfacePoint);
    }

    function join(from, to, halvings) {
        if (from.surfacePoint === null && to.surfacePoint === null) return;
        const path = pathBetween(view, from.surfacePoint, to.surfacePoint, halvings === 0);
        if (path !== null) {
            rasteriser ??= startOn(path[0].faceChart);
            const tip = tipFor(to.sample.pressure);
            for (const segment of path) rasteriser.follow(tip, segment);
        } else if (halvings > 0) {
            const middle = stopAt(sampleBetween(from.sample, to.sample, 0.5));
            join(from, middle, halvings - 1);
            join(middle, to, halvings - 1);
        } else {
            touch(from);
            touch(to);
        }
    }

    const firstSurfacePoint = view.locate(firstSample);
    if (firstSurfacePoint !== null) edit.claim(firstSurfacePoint.faceChart.face.surface.objectId);
    let pointer = firstSample;
    let reached = stopAt(firstSample, firstSurfacePoint);
    // The first stop, for as long as the pointer stays near enough to make this a tap.
    let tap = reached;
    touch(reached);
    painter.flush();

    /** A stylus lands lightly and then presses, so a tap grows to its greatest pressure. */
    function pressTap({ x, y, pressure }) {
        if (Math.hypot(x - firstSample.x, y - firstSample.y) > view.spacing) tap = null;
        else if (pressure > tap.sample.pressure) tap = { ...tap, sample: { x, y, pressure } };
    }

    function advanceTo(sample) {
        const next = stopAt(sample);
        join(reached, next, HALVINGS);
        reached = next;
    }

    return {
        move(sample) {
            if (!isUsable(sample)) return;
            if (isUsable(pointer)) gridCrossings(pointer, sample, view.spacing).forEach(advanceTo);
            if (tap !== null) pressTap(sample);
            pointer = sample;
            painter.flush();
        },
        end() {
            if (pointer !== firstSample) {
                advanceTo(pointer);
                touch(reached);
                if (tap !== null) touch(tap);
                painter.flush();
            }
            painter.end();
        },
    };
}
