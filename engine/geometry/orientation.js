import { boxSize, boxToWorld } from '../project/bounds.js';
import {
    FACE_NORMALS,
    FACE_U,
    FACE_V,
    offsetAlong,
    packOffset,
    STEPS,
    TILE_TEXELS,
} from '../project/lattice.js';
import { shareTile } from '../project/tiles.js';
import { directionToWorld, toWorld, transformOf } from '../project/transform.js';
import { alongAxis, dot, subtract } from '../vector.js';

/**
 * A transform (project/transform.js) that maps the lattice onto itself: its `axes` are one of the
 * cube's 48 orientations, half of which reflect, its `position` is whole and its `scale` is 1.
 * `toWorld` takes a lattice corner through it.
 *
 * @typedef {import('../project/transform.js').Transform} GridTransform
 */

const AXES = [0, 1, 2];
const TO_CENTRE = 0.5;

/** @returns {GridTransform} */
export const gridTransform = (axes, position = [0, 0, 0]) => ({ axes, scale: 1, position });

export const translation = (position) =>
    gridTransform(
        AXES.map((axis) => alongAxis(axis, 1)),
        position,
    );

/** Reflects in the plane square to `axis` at half of `span`: a corner at c goes to `span - c`. */
export const reflection = (axis, span) =>
    gridTransform(
        AXES.map((at) => alongAxis(at, at === axis ? -1 : 1)),
        alongAxis(axis, span),
    );

/**
 * Turns a box a quarter turn anticlockwise about `axis`, or clockwise for a `sign` of -1, as nearly
 * about its centre as the lattice allows. Two such turns bring the box back exactly.
 */
export function turnInPlace(box, axis, sign = 1) {
    const { axes } = transformOf({ rotation: alongAxis(axis, sign > 0 ? 1 : 3) });
    const turned = boxToWorld(gridTransform(axes), box);
    const [oldSize, newSize] = [boxSize(box), boxSize(turned)];
    const min = box.min.map((low, at) => low + Math.trunc((oldSize[at] - newSize[at]) / 2));
    return gridTransform(axes, subtract(min, turned.min));
}

export const flipInPlace = ({ min, max }, axis) => reflection(axis, min[axis] + max[axis]);

export const orientCell = (transform, cell) =>
    toWorld(
        transform,
        cell.map((low) => low + TO_CENTRE),
    ).map(Math.floor);

export function orientOffset({ axes: [alongX, alongY, alongZ] }, offset) {
    const x = offsetAlong(offset, 0);
    const y = offsetAlong(offset, 1);
    const z = offsetAlong(offset, 2);
    return packOffset(
        x * alongX[0] + y * alongY[0] + z * alongZ[0],
        x * alongX[1] + y * alongY[1] + z * alongZ[1],
        x * alongX[2] + y * alongY[2] + z * alongZ[2],
    );
}

export function orientFace(transform, face) {
    const normal = directionToWorld(transform, FACE_NORMALS[face]);
    return FACE_NORMALS.findIndex((other) => dot(other, normal) > 0);
}

// For each of the square's symmetries, the tiles already taken through it.
const knownTiles = new Map();

/** Gives the function from a finished tile on `face` to the tile of the face that it becomes. */
export function tileOrienter(transform, face) {
    const target = orientFace(transform, face);
    const stepOf = (direction) => {
        const turned = directionToWorld(transform, direction);
        return dot(turned, FACE_U[target]) + STEPS * dot(turned, FACE_V[target]);
    };
    const stepU = stepOf(FACE_U[face]);
    const stepV = stepOf(FACE_V[face]);
    if (stepU === 1 && stepV === STEPS) return (texels) => texels;
    const first = (1 - STEPS) * (Math.min(0, stepU) + Math.min(0, stepV));
    const symmetry = `${stepU} ${stepV}`;
    if (!knownTiles.has(symmetry)) knownTiles.set(symmetry, new WeakMap());
    const known = knownTiles.get(symmetry);
    return (texels) => {
        if (known.has(texels)) return known.get(texels);
        const turned = new Uint16Array(TILE_TEXELS);
        for (let from = 0, row = first; from < TILE_TEXELS; row += stepV) {
            for (let to = row, end = from + STEPS; from < end; to += stepU) {
                turned[to] = texels[from++];
            }
        }
        const shared = shareTile(turned);
        known.set(texels, shared);
        return shared;
    };
}
