// Walls one block deep with painted fronts, for the tests of exported paint.
import { paletteIndex } from '../../engine/project/palette.js';
import { openBoxes } from './projects.js';

export const FRONT = 4;
export const FORWARD = [0, 0, 1];

export const wall = (width, height) =>
    openBoxes([
        [0, 0, 0],
        [width, height, 1],
    ]);

/** Paints `[cell, face, (u, v) => palette entry or null]` in one step. */
export function paintFaces({ document, project, objectId }, faces) {
    document.run('paint', (edit) => {
        for (const [cell, face, entryAt] of faces) {
            const texels = new Uint16Array(256).map((_, at) => {
                const entry = entryAt(at % 16, at >> 4);
                return entry ? paletteIndex(project.palette, entry) : 0;
            });
            edit.setTile(objectId, ...cell, face, texels);
        }
    });
}

export const frontTexel = (u, v) => [(u + 0.5) / 16, (v + 0.5) / 16, 1];

export const everyFront = (width, height, entryAt) =>
    Array.from({ length: width * height }, (_, at) => [
        [at % width, Math.floor(at / width), 0],
        FRONT,
        (u, v) => entryAt(at, u, v),
    ]);
