import { remembered } from '../../remembered.js';
import { reflectRows } from '../ink/mirror.js';
import { forEachTexel, noRows, texelAt } from '../surface/rows.js';
import { shownAt } from '../surface/surface.js';
import { addToRegion, flood, inPlaneOf } from './flood.js';
import { leastFaces } from './leastFaces.js';

export const FACES_A_TURN = 64;
const MIRRORED_A_TURN = 4;

/**
 * The palette indexes that a fill spreads over, or null for all. A shade has no colour to replace.
 * A tile covers the whole pattern of the face that is tapped, so that a tiled wall can be tiled
 * again.
 */
function coloursToCover({ faceChart: { face }, u, v }, settings) {
    if (settings.anyColour || settings.shade !== null) return null;
    const colours = new Set([shownAt(face, texelAt(u, v))]);
    if (settings.gradient === undefined && settings.stencil?.kind === 'tile') {
        forEachTexel(face.geometry.visible, (texel) => colours.add(shownAt(face, texel)));
    }
    return colours;
}

/** A job that gives the region that a fill covers, or null if it has more than `limit` faces. */
export function* regionAt(surfacePoint, settings, limit) {
    const { face } = surfacePoint.faceChart;
    const { fillMode } = settings;
    if (fillMode === 'face') return new Map([[face, face.geometry.visible]]);
    const least = yield* leastFaces(face.surface.project, face, fillMode === 'surface', limit);
    if (least > limit) return null;
    const admits = fillMode === 'plane' ? inPlaneOf(surfacePoint.faceChart) : () => true;
    return yield* flood(surfacePoint, coloursToCover(surfacePoint, settings), admits, limit);
}

/** A job that adds a region's mirror images to it. */
export function* addMirrorImage(region, mirror) {
    const reflections = new Map();
    const faces = [...region.keys()];
    const sources = [...region.values()];
    for (let at = 0; at < faces.length; at++) {
        if (at % MIRRORED_A_TURN === 0) yield at / faces.length;
        for (const { face, images } of mirror.facesOpposite(faces[at])) {
            const reflect = () => reflectRows(images, sources[at], noRows());
            const known = remembered(reflections, images, () => new Map());
            addToRegion(region, face, remembered(known, sources[at], reflect));
        }
    }
}
