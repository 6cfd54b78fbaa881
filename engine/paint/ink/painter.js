import { inBatches, runToEnd } from '../../jobs.js';
import { createCoverage } from '../brush/coverage.js';
import { ringCount } from '../brush/tip.js';
import { BIT_NUMBERS, fillTexels } from '../surface/rows.js';
import { blockColourOf } from '../surface/surface.js';
import { changedObjects, draftOf } from './drafts.js';
import { createInk, MASKED } from './ink.js';
import { createMirror } from './mirror.js';
import { mirrorCoverage } from './mirroredCoverage.js';
import { createMixer, mixes } from './mixer.js';

const FACES_A_STEP = 16;

/**
 * Writes coverage into an open edit's draft tiles. A texel is always worked out from what it was
 * before the edit and the greatest coverage it has now, so a translucent stroke is even however
 * often it crosses itself, and coverage can also be taken back.
 */
export function createPainter(edit, settings, screenUp) {
    const rings = ringCount(settings);
    const coverage = createCoverage(rings);
    const mirror = createMirror(edit, settings);
    const reflect = mirror && mirrorCoverage(coverage, mirror);
    const mix = createMixer(edit, settings);
    const inkOn = createInk(edit, settings, mirror, screenUp);
    const isSolid = !mixes(settings) && settings.stencil === null;
    const drafts = new Map();
    // Neighbouring texels mostly mix alike.
    let [lastBefore, lastBlock, lastInk, lastRing, lastMixed] = [-1, 0, 0, 0, 0];

    function open(painted, face) {
        painted.draft = draftOf(edit, face);
        painted.ink = inkOn(face);
        painted.block = isSolid ? 0 : blockColourOf(face);
        drafts.set(face, painted.draft);
    }

    function paintRow({ shown, draft: { texels, before }, ink, block }, row, stale) {
        for (let bits = stale; bits !== 0; bits &= bits - 1) {
            const bit = bits & -bits;
            const texel = (row << 4) | BIT_NUMBERS[bit % 19];
            const over = ink[texel];
            if (over === MASKED) continue;
            const was = before === null ? 0 : before[texel];
            let ring = 0;
            while (ring < rings && (shown[ring][row] & bit) === 0) ring++;
            if (
                was !== lastBefore ||
                over !== lastInk ||
                ring !== lastRing ||
                block !== lastBlock
            ) {
                lastMixed = ring < rings ? mix(was, block, over, ring) : was;
                lastBefore = was;
                lastBlock = block;
                lastInk = over;
                lastRing = ring;
            }
            texels[texel] = lastMixed;
        }
    }

    function paintSoft({ face, rings: own, mirrored }, painted) {
        const { visible } = face.geometry;
        const { shown } = painted;
        let isTouched = false;
        for (let row = 0; row < 16; row++) {
            let stale = 0;
            let fuller = 0;
            for (let ring = 0; ring < rings; ring++) {
                const bits = own[ring][row] | (mirrored === null ? 0 : mirrored[ring][row]);
                stale |= (bits ^ shown[ring][row]) & ~fuller;
                fuller |= shown[ring][row] = bits;
            }
            if ((stale &= visible[row]) === 0) continue;
            if (painted.draft === null) open(painted, face);
            paintRow(painted, row, stale);
            isTouched = true;
        }
        if (isTouched) edit.touchDraft(painted.draft);
    }

    /** The same for one ring, with solid ink written a run at a time. */
    function paintHard({ face, rings: ownRings, mirrored }, painted) {
        const own = ownRings[0];
        const { visible } = face.geometry;
        const showing = painted.shown[0];
        let isTouched = false;
        for (let row = 0; row < 16; row++) {
            const bits = mirrored === null ? own[row] : own[row] | mirrored[0][row];
            if (bits === showing[row]) continue;
            const stale = (bits ^ showing[row]) & visible[row];
            showing[row] = bits;
            if (stale === 0) continue;
            if (painted.draft === null) open(painted, face);
            if (isSolid && (stale & bits) === stale) {
                fillTexels(painted.draft.texels, row, stale, painted.ink[0]);
            } else {
                paintRow(painted, row, stale);
            }
            isTouched = true;
        }
        if (isTouched) edit.touchDraft(painted.draft);
    }

    const paint = rings === 1 ? paintHard : paintSoft;

    function paintChanged(from, to) {
        const { changed } = coverage;
        for (let at = from; at < to; at++) {
            const mask = changed[at];
            mask.changed = false;
            mask.painted ??= { shown: coverage.blankRings(), draft: null, ink: null, block: 0 };
            paint(mask, mask.painted);
        }
    }

    return {
        coverage,
        /** Brings the drafts up to date with the coverage. */
        flush() {
            if (reflect !== null) runToEnd(reflect());
            paintChanged(0, coverage.changed.length);
            coverage.changed = [];
        },
        /** The same as a job, for a preview that may cover thousands of faces. */
        *flushing() {
            if (reflect !== null) yield* reflect();
            yield* inBatches(coverage.changed.length, paintChanged, FACES_A_STEP);
            coverage.changed = [];
        },
        changedObjects: () => changedObjects(drafts),
        end: () => mirror?.end(changedObjects(drafts)),
    };
}
