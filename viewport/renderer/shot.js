'worklet';

import { sunDirection } from '../sun.js';
import { refreshGroups, selectGroups } from './chunkGroups.js';
import { beginOpaque, lineUniforms } from './drawSurfaces.js';
import { bloomCell } from './lightPasses.js';
import { uploadRecords } from './renderChunks.js';
import { ageShadowMaps, castShadows } from './shadowMaps.js';
import { drawInto, targetOf } from './target.js';
import { createView } from './view.js';

/**
 * One picture being drawn, for the screen or for a capture.
 *
 * @typedef {object} Shot
 * @property {string} name - Starts the names of its targets.
 * @property {object} view
 * @property {object} selection - From `selectGroups`.
 * @property {object} target - Its 'surfaces' are lit to make its 'picture'.
 * @property {?{sun: number[], ground: ?number, hardAlpha: boolean}} light - Null for flat light.
 * @property {{cell: number, taps: number}} quality - Of the occlusion.
 * @property {number} bloomPixels - Along a texel of the bloom.
 * @property {object} uniforms - Of the view, the light and the lines.
 */

function lightOf({ flatLight, sunTurn, groundShadow, groundHeight, hardAlpha }, { solidBounds }) {
    if (flatLight || solidBounds === null) return null;
    const ground = groundShadow ? (groundHeight ?? Math.min(0, solidBounds.min[1])) : null;
    return { sun: sunDirection(sunTurn), ground, hardAlpha };
}

/** Binds a Shot's shadow maps, drawing them first if they are stale, and completes its uniforms. */
export function lightShot(renderer, shot, shadowMaps) {
    const { selection, light, view } = shot;
    Object.assign(
        shot.uniforms,
        castShadows(renderer, shadowMaps, selection, light?.sun ?? null, view),
    );
}

/** Sets up to draw a Shot's opaque surfaces. */
export function bindSurfaces(renderer, { target, light }, clears, depth = 'sceneDepth') {
    drawInto(renderer, target, light === null ? 'picture' : 'surfaces', depth);
    beginOpaque(renderer, clears);
}

/** The arguments of `createView` are joined by a `display`, as in the scene state. */
export function createShot(renderer, name, { camera, size, part, density, display, quality }) {
    uploadRecords(renderer);
    refreshGroups(renderer);
    ageShadowMaps(renderer);
    // Solo ends with its object.
    const solo = renderer.objects.has(display.solo) ? display.solo : null;
    const selection = selectGroups(renderer, solo);
    const view = createView(camera, selection.bounds, size, part, density);
    const light = lightOf(display, selection);
    return {
        name,
        view,
        selection,
        target: targetOf(renderer, name, view.width, view.height),
        light,
        quality,
        bloomPixels: Math.max(1, Math.round(bloomCell(size.height) * density)),
        uniforms: {
            ...view.uniforms,
            ...lineUniforms(display),
            uFlatLight: light === null,
            uSun: light?.sun ?? [0, 1, 0],
        },
    };
}
