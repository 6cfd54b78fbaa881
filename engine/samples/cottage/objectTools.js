import { elementAt } from '../../picking/pickElement.js';
import { cellAt, chunkOrigin, FACE_NORMALS, FACE_U, FACE_V, STEPS } from '../../project/lattice.js';
import { volumeOf } from '../../project/project.js';
import { storedShape } from '../../project/shape.js';
import { boxCells } from '../../sculpt/boxCells.js';
import { eraseBlocks } from '../../sculpt/erase.js';
import { placeBlocks } from '../../sculpt/place.js';
import { applyPush, planPush } from '../../sculpt/push.js';
import { add, times } from '../../vector.js';
import { drawTile, indexOfColour } from '../drawTile.js';
import { FRONT, RIGHT } from '../faces.js';

/** Of a course's lowest and highest blocks, the one that lies on its side `face`. */
export const blockOn = (face, low, high) => (face === RIGHT || face === FRONT ? high : low);

const VARIANTS = 4;

/** The editor's own tools, held to one object. A `min` and `max` are x, y, z, max exclusive. */
export function createObjectTools(edit, objectId, random) {
    const { project } = edit;
    const shape = storedShape(project, objectId);
    const tilesByPattern = new Map();

    function variantsOf(pattern) {
        if (!tilesByPattern.has(pattern)) {
            const draw = (_, variant) =>
                drawTile(project.palette, (u, v) => pattern(u, v, variant));
            tilesByPattern.set(pattern, Array.from({ length: VARIANTS }, draw));
        }
        return tilesByPattern.get(pattern);
    }

    return {
        place: (min, max, colour) =>
            placeBlocks(edit, objectId, { min, max }, indexOfColour(project.palette, colour)),

        erase: (min, max) => eraseBlocks(edit, objectId, { min, max }),

        /** Pushes the part where a block's `faces` meet, in the direction of the first. */
        push(cell, faces, depth, reach = 'all') {
            const sides = faces.map((face) => FACE_NORMALS[face]).reduce(add);
            const part = elementAt({ objectId, cell, face: faces[0] }, sides);
            applyPush(edit, planPush(project, part, reach, faces[0] >> 1), depth);
        },

        /** Tiles the showing `faces` of a box with a few variants of `pattern(u, v, variant)`. */
        cover(min, max, faces, pattern) {
            const lists = boxCells(volumeOf(project, objectId).chunks, { min, max }, true);
            const cells = [...lists].flatMap(([key, indexes]) =>
                indexes.map((index) => cellAt(chunkOrigin(key), index)),
            );
            for (const cell of cells) {
                for (const face of faces) {
                    if (shape.kind(...add(cell, FACE_NORMALS[face])) === shape.kind(...cell))
                        continue;
                    edit.setTile(objectId, ...cell, face, random.pick(variantsOf(pattern)));
                }
            }
        },

        /** Paints `picture(u, v)` over several blocks, right and up from the face of `corner`. */
        mural(corner, face, [wide, high], picture) {
            for (let up = 0; up < high; up++) {
                for (let across = 0; across < wide; across++) {
                    const cell = add(
                        corner,
                        add(times(FACE_U[face], across), times(FACE_V[face], up)),
                    );
                    if (!shape.has(...cell)) continue;
                    const crop = (u, v) => picture(across * STEPS + u, up * STEPS + v);
                    const tile = drawTile(project.palette, crop, shape.tile(...cell, face));
                    edit.setTile(objectId, ...cell, face, tile);
                }
            }
        },
    };
}
