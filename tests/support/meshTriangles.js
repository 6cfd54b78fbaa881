import {
    forEachItem,
    POSITION_STEPS,
    quadCell,
    quadFace,
    triangleColour,
    triangleQuad,
    UV_STEPS,
    VERTEX_WORDS,
    vertexPoint,
    vertexUv,
} from '../../engine/mesh/meshFormat.js';
import { cellAt } from '../../engine/project/lattice.js';

/**
 * Calls `visit({ points, uvs, cell, face, colour, glass })` for each triangle of a pushed face or
 * an effect. The three points are in blocks from the chunk's origin, anticlockwise from outside,
 * and the three uvs in texels of the tile on that `face` of `cell`.
 */
export function forEachTriangle(mesh, visit) {
    forEachItem(mesh, [1, 3], (start, glass) => {
        const vertices = [0, 1, 2].map((vertex) => start + vertex * VERTEX_WORDS);
        const cell = cellAt([0, 0, 0], quadCell(triangleQuad(mesh, start)));
        const face = quadFace(triangleQuad(mesh, start));
        const inBlocks = (steps, axis) => cell[axis] + steps / POSITION_STEPS;
        visit({
            points: vertices.map((at) => vertexPoint(mesh, at, face, [0, 0, 0]).map(inBlocks)),
            uvs: vertices.map((at) => [
                (vertexUv(mesh, at) & 0xffff) / UV_STEPS,
                (vertexUv(mesh, at) >>> 16) / UV_STEPS,
            ]),
            cell,
            face,
            colour: triangleColour(mesh, start),
            glass,
        });
    });
}
