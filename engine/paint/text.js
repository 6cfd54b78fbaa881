import { STEPS } from '../project/lattice.js';
import { Refusal } from '../Refusal.js';
import { isPaintable, surfacePointOfAnchor } from './anchor.js';
import { createPainter } from './ink/painter.js';
import { withDefaults } from './settings.js';
import { layOut } from './surface/layout.js';
import { addTexel } from './surface/rows.js';
import { createSurface } from './surface/surface.js';

/** The largest lettering, in texels. */
export const TEXT_LIMIT = { width: 1024, height: 128 };

/**
 * Starts lettering within an open edit. Each `show(mask, anchor, turns)` replaces the last. The
 * mask is `{ width, height, bits }`, one entry a texel from the top left, non-zero for ink. It is
 * centred on the anchor and turned from upright by quarters, anticlockwise. Lettering takes no
 * stencil and no mirror, which would make it read backwards.
 */
export function beginText(edit, settings) {
    const plain = { hardness: 1, stencil: null, mirror: null };
    const painter = createPainter(edit, { ...withDefaults(settings), ...plain });
    const surfaces = new Map();

    function cover({ width, height, bits }, surfacePoint, turn) {
        const { windows, texels } = layOut(surfacePoint, turn, width, height);
        for (let cell = 0; cell < windows.length; cell++) {
            if (!bits[cell] || windows[cell] === null) continue;
            addTexel(painter.coverage.maskOn(windows[cell].faceChart.face).rings[0], texels[cell]);
        }
    }

    function surfacePointOf(anchor) {
        const { objectId, uv } = anchor;
        if (!isPaintable(edit.project, anchor)) return null;
        edit.claim(objectId);
        if (!surfaces.has(objectId)) surfaces.set(objectId, createSurface(edit.project, objectId));
        const centre = uv.map((value) => Math.min(STEPS - 1, Math.floor(value)) + 0.5);
        return surfacePointOfAnchor(surfaces.get(objectId), anchor, centre);
    }

    function show(mask, anchor, turns = 0) {
        if (mask.width > TEXT_LIMIT.width || mask.height > TEXT_LIMIT.height) {
            throw new Refusal('painting.textTooLarge');
        }
        const surfacePoint = surfacePointOf(anchor);
        painter.clear();
        if (surfacePoint !== null) {
            painter.startOn(surfacePoint.faceChart.face);
            cover(mask, surfacePoint, anchor.turn + turns);
        }
        painter.flush();
    }

    return { show };
}
