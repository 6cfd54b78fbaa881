import { createCoverage } from '../brush/coverage.js';
import { ringCount } from '../brush/tip.js';
import { BIT_NUMBERS, fillTexels } from '../surface/rows.js';
import { blockColourOf } from '../surface/surface.js';
import { createBlender } from './blend.js';
import { createInk, MASKED } from './ink.js';
import { createMirror, reflectRows } from './mirror.js';

/**
 * Writes coverage into an open edit's draft tiles. A texel is always worked out from what it was
 * before the edit and the greatest coverage it has now, so coverage can also be taken back.
 */
export function createPainter(edit, settings) {
    const { project } = edit;
    const coverage = createCoverage(ringCount(settings));
    const mirror = settings.mirror === null ? null : createMirror(project, settings.mirror);
    if (ringCount(settings) > 1) edit.reserveColours(8192);
    const inkOn = createInk(edit, settings, mirror);
    const blend = createBlender(edit);
    let onlyFace = null;
    let solid = ringCount(settings) === 1 && !settings.stencil && !mirror && !settings.keepToFace;

    const laidOf = (mask) =>
        (mask.laid ??= {
            // What the draft shows, and the coverage mirrored onto this face.
            shown: coverage.blankRings(),
            mirrored: mirror && coverage.blankRings(),
            opposites: null,
            draft: null,
            ink: null,
        });

    function openDraft({ face, laid }) {
        laid.draft = edit.draftTile(face.surface.objectId, face.x, face.y, face.z, face.direction);
        laid.ink = inkOn(face);
    }

    function thinly(face, before, ink, ring) {
        const block = blockColourOf(face);
        const mixed = blend(before || block, ink || block, ring);
        return mixed === (before || block) ? before : mixed;
    }

    function layRow({ face, laid }, row, stale) {
        const { shown, ink } = laid;
        const { texels, before } = laid.draft;
        const whole = shown[0][row];
        for (let bits = stale; bits !== 0; bits &= bits - 1) {
            const bit = bits & -bits;
            const texel = (row << 4) | BIT_NUMBERS[bit % 19];
            if (ink[texel] === MASKED) continue;
            if (whole & bit) {
                texels[texel] = ink[texel];
                continue;
            }
            const was = before === null ? 0 : before[texel];
            let ring = 1;
            while (ring < shown.length && (shown[ring][row] & bit) === 0) ring++;
            texels[texel] = ring < shown.length ? thinly(face, was, ink[texel], ring) : was;
        }
    }

    function lay(mask) {
        const { rings, face } = mask;
        const laid = laidOf(mask);
        const { shown, mirrored } = laid;
        const { visible } = face.geometry;
        const allowed = onlyFace === null || onlyFace === face ? -1 : 0;
        let touched = false;
        for (let ring = 0; ring < rings.length; ring++) {
            const own = rings[ring];
            const showing = shown[ring];
            const echo = mirrored === null ? null : mirrored[ring];
            for (let row = 0; row < 16; row++) {
                if (echo === null && own[row] === showing[row]) continue;
                const bits =
                    ((own[row] & allowed) | (echo === null ? 0 : echo[row])) & visible[row];
                const stale = bits ^ showing[row];
                if (stale === 0) continue;
                if (laid.draft === null) openDraft(mask);
                showing[row] = bits;
                layRow(mask, row, stale);
                touched = true;
            }
        }
        if (touched) edit.touchDraft(laid.draft);
    }

    /** The same, made quick for the usual stroke: hard, of one colour, and only ever added to. */
    function laySolid(mask) {
        const laid = laidOf(mask);
        const own = mask.rings[0];
        const showing = laid.shown[0];
        const { visible } = mask.face.geometry;
        let texels = null;
        let index = 0;
        for (let row = 0; row < 16; row++) {
            if (own[row] === showing[row]) continue;
            const fresh = own[row] & ~showing[row] & visible[row];
            showing[row] |= fresh;
            if (texels === null) {
                if (laid.draft === null) openDraft(mask);
                edit.touchDraft(laid.draft);
                texels = laid.draft.texels;
                index = laid.ink[0];
            }
            fillTexels(texels, row, fresh, index);
        }
    }

    function reflect(mask) {
        if (onlyFace !== null && onlyFace !== mask.face) return;
        const laid = laidOf(mask);
        laid.opposites ??= mirror.facesOpposite(mask.face);
        for (const { face, images } of laid.opposites) {
            const { mirrored } = laidOf(coverage.maskOn(face));
            mask.rings.forEach((rows, ring) => reflectRows(images, rows, mirrored[ring]));
        }
    }

    return {
        coverage,
        /** Says where the work begins, for the setting that keeps paint on that face. */
        startOn(face) {
            onlyFace = settings.keepToFace ? face : null;
        },
        /** Takes all coverage back, for a preview that is about to be drawn afresh. */
        clear() {
            solid &&= coverage.masks.size === 0;
            coverage.masks.forEach(({ face, rings, laid }) => {
                const marked = [...rings, ...(laid?.mirrored ?? [])].filter((at) =>
                    at.some(Boolean),
                );
                for (const rows of marked) rows.fill(0);
                if (marked.length > 0) coverage.maskOn(face);
            });
        },
        /** Brings the drafts up to date with the coverage. */
        flush() {
            const { changed } = coverage;
            if (mirror !== null) changed.slice().forEach(reflect);
            for (let at = 0; at < changed.length; at++) {
                changed[at].changed = false;
                if (solid) laySolid(changed[at]);
                else lay(changed[at]);
            }
            coverage.changed = [];
        },
    };
}
