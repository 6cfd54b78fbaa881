import {
    CORNER_STEPS,
    cornerPosition,
    FACE_CORNERS,
    FACE_NORMALS,
    TILE_TEXELS,
} from '../project/lattice.js';
import { add, cross, subtract } from '../vector.js';

/** @typedef {{ colour: number, tile: Uint16Array | null }} Look A face's block colour and paint. */

export const lookOf = (shape, [x, y, z], face) => ({
    colour: shape.colour(x, y, z),
    tile: shape.tile(x, y, z, face),
});

/** A face's normal, as long as twice its area, from its diagonals. */
export function areaNormal(shape, cell, face) {
    const [a, b, c, d] = FACE_CORNERS[face].map((corner) =>
        cornerPosition(corner, shape.offset(...add(cell, CORNER_STEPS[corner]))),
    );
    return cross(subtract(c, a), subtract(d, b));
}

export const isExposed = (shape, cell, face) =>
    shape.has(...cell) && !shape.has(...add(cell, FACE_NORMALS[face]));

/**
 * Gives the function that makes a face show a Look. Where the block has another colour, the look's
 * is painted under its tile, so that the block's other faces stay as they are.
 */
export function lookPainter(edit, shape) {
    const known = new Map();

    function overColour({ colour, tile }) {
        if (!known.has(tile)) known.set(tile, new Map());
        const byColour = known.get(tile);
        if (!byColour.has(colour)) {
            const texels = tile ?? new Uint16Array(TILE_TEXELS);
            byColour.set(
                colour,
                texels.map((texel) => texel || colour),
            );
        }
        return byColour.get(colour);
    }

    return (cell, face, look) => {
        const own = lookOf(shape, cell, face);
        const tile = own.colour === look.colour ? look.tile : overColour(look);
        if (tile !== own.tile) edit.setTile(shape.objectId, ...cell, face, tile);
    };
}
