import { isLocked } from '../history/locks.js';
import { cross, subtract } from '../vector.js';
import { gridCrossings, isUsable, sampleBetween } from './brush/resample.js';
import { tipsFor } from './brush/tip.js';
import { createRasteriser } from './brush/rasteriser.js';
import { createPainter } from './ink/painter.js';
import { withDefaults } from './settings.js';
import { positionOf } from './surface/surfacePoint.js';
import { sectionBetween } from './surface/planeSection.js';

// How often a move is halved to find where the pointer leaves the surface or jumps.
const HALVINGS = 7;

const isOnLocked = ({ project, objectId }) => isLocked(project, project.objects.get(objectId));

/**
 * The path between two surface points as the pointer saw it, hidden stretches included, or null.
 */
function pathBetween(view, from, to) {
    if (from === null || to === null) return null;
    if (from.faceChart.face.surface !== to.faceChart.face.surface) return null;
    const move = subtract(
        positionOf(to.faceChart, to.u, to.v),
        positionOf(from.faceChart, from.u, from.v),
    );
    return sectionBetween(from, to, cross(view.sight(from, to), move), view.longestHiddenPath);
}

/**
 * Starts a Brush or Eraser stroke at a sample `{ x, y, pressure }`, within an open edit. Call
 * `move` with each later sample and `end` once. It refuses to start on a locked object.
 */
export function beginStroke(edit, view, chosenSettings, firstSample) {
    const settings = withDefaults(chosenSettings);
    const painter = createPainter(edit, settings);
    const rasteriser = createRasteriser(painter.coverage);
    const tipFor = tipsFor(settings);
    let started = false;

    function stopAt(sample, surfacePoint = view.locate(sample)) {
        const usable = surfacePoint !== null && !isOnLocked(surfacePoint.faceChart.face.surface);
        return { sample, surfacePoint: usable ? surfacePoint : null };
    }

    function touch({ sample, surfacePoint }) {
        if (surfacePoint === null) return;
        if (!started) painter.startOn(surfacePoint.faceChart.face);
        started = true;
        rasteriser.dab(tipFor(sample.pressure), surfacePoint);
    }

    function join(from, to, halvings) {
        if (from.surfacePoint === null && to.surfacePoint === null) return;
        const path = pathBetween(view, from.surfacePoint, to.surfacePoint);
        if (path !== null) {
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
            if (pointer === firstSample) return;
            advanceTo(pointer);
            touch(reached);
            if (tap !== null) touch(tap);
            painter.flush();
        },
    };
}
