import { isLocked } from '../history/locks.js';
import { cross, subtract } from '../vector.js';
import { gridCrossings, isUsable, sampleBetween } from './brush/resample.js';
import { tipsFor } from './brush/tip.js';
import { createTrail } from './brush/trail.js';
import { createPainter } from './ink/painter.js';
import { withDefaults } from './settings.js';
import { positionOf } from './surface/place.js';
import { sliceBetween } from './surface/slice.js';

// How often a move is halved to find where the pointer leaves the surface or jumps.
const HALVINGS = 7;

const isOnLocked = ({ project, objectId }) => isLocked(project, project.objects.get(objectId));

/** The way between two places as the pointer saw it, hidden stretches included, or null. */
function wayBetween(view, from, to) {
    if (from === null || to === null) return null;
    if (from.facet.face.surface !== to.facet.face.surface) return null;
    const move = subtract(positionOf(to.facet, to.u, to.v), positionOf(from.facet, from.u, from.v));
    return sliceBetween(from, to, cross(view.sight(from, to), move), view.longestLeap);
}

/**
 * Starts a Brush or Eraser stroke at a sample `{ x, y, pressure }`, within an open edit. Call
 * `move` with each later sample and `end` once. It refuses to start on a locked object.
 */
export function beginStroke(edit, view, chosenSettings, firstSample) {
    const settings = withDefaults(chosenSettings);
    const painter = createPainter(edit, settings);
    const trail = createTrail(painter.marks);
    const tipFor = tipsFor(settings);
    let started = false;

    function stopAt(sample, place = view.locate(sample)) {
        const usable = place !== null && !isOnLocked(place.facet.face.surface);
        return { sample, place: usable ? place : null };
    }

    function touch({ sample, place }) {
        if (place === null) return;
        if (!started) painter.startOn(place.facet.face);
        started = true;
        trail.dab(tipFor(sample.pressure), place);
    }

    function join(from, to, halvings) {
        if (from.place === null && to.place === null) return;
        const way = wayBetween(view, from.place, to.place);
        if (way !== null) {
            const tip = tipFor(to.sample.pressure);
            for (const leg of way) trail.follow(tip, leg);
        } else if (halvings > 0) {
            const middle = stopAt(sampleBetween(from.sample, to.sample, 0.5));
            join(from, middle, halvings - 1);
            join(middle, to, halvings - 1);
        } else {
            touch(from);
            touch(to);
        }
    }

    const firstPlace = view.locate(firstSample);
    if (firstPlace !== null) edit.claim(firstPlace.facet.face.surface.objectId);
    let pointer = firstSample;
    let reached = stopAt(firstSample, firstPlace);
    // The first stop, for as long as the pointer stays near enough to make this a tap.
    let tap = reached;
    touch(reached);
    painter.flush();

    /** A stylus lands lightly and then presses, so a tap grows to its greatest pressure. */
    function pressTap({ x, y, pressure }) {
        if (Math.hypot(x - firstSample.x, y - firstSample.y) > view.pitch) tap = null;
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
            if (isUsable(pointer)) gridCrossings(pointer, sample, view.pitch).forEach(advanceTo);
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
