'worklet';

// How cells, corners, faces and texels are numbered. Y is up and the axes are right-handed.

export const CHUNK_SIZE = 32;
export const CHUNK_CELLS = CHUNK_SIZE ** 3;
export const CHUNK_ROWS = CHUNK_SIZE ** 2;

/** Push steps, and texels, along one block. */
export const STEPS = 16;
export const TILE_TEXELS = STEPS * STEPS;

export const COORDINATE_LIMIT = 2 ** 20;

const KEY_STRIDE = 2 ** 17;

/** The key of the chunk that holds a cell, and also the lattice corner at that cell's low end. */
export const chunkKeyAt = (x, y, z) =>
    (x >> 5) + (y >> 5) * KEY_STRIDE + (z >> 5) * KEY_STRIDE * KEY_STRIDE;

export function chunkOrigin(key) {
    const z = Math.round(key / KEY_STRIDE / KEY_STRIDE);
    const rest = key - z * KEY_STRIDE * KEY_STRIDE;
    const y = Math.round(rest / KEY_STRIDE);
    return [(rest - y * KEY_STRIDE) << 5, y << 5, z << 5];
}

/** A cell's or corner's place in its chunk. `index >> 5` is its row and `index & 31` its bit. */
export const cellIndex = (x, y, z) => (x & 31) | ((y & 31) << 5) | ((z & 31) << 10);

export const cellAt = (origin, index) => [
    origin[0] + (index & 31),
    origin[1] + ((index >> 5) & 31),
    origin[2] + (index >> 10),
];

export const tileKey = (index, face) => (index << 3) | face;
export const tileCellIndex = (key) => key >> 3;
export const tileFace = (key) => key & 7;

/** A corner's offset is one integer holding three signed sixteenths; 0 is an unpushed corner. */
export const packOffset = (x, y, z) => (x & 255) | ((y & 255) << 8) | ((z & 255) << 16);
export const offsetAlong = (offset, axis) => (offset << (24 - 8 * axis)) >> 24;

/** Faces are +x, -x, +y, -y, +z, -z: `face >> 1` is the axis and `face ^ 1` the opposite face. */
export const FACE_NORMALS = [
    [1, 0, 0],
    [-1, 0, 0],
    [0, 1, 0],
    [0, -1, 0],
    [0, 0, 1],
    [0, 0, -1],
];

/** Seen from outside, a tile's u runs right and its v up. Texel (u, v) is at `u + 16 * v`. */
export const FACE_U = [5, 4, 0, 0, 0, 1].map((face) => FACE_NORMALS[face]);
export const FACE_V = [2, 2, 5, 4, 2, 2].map((face) => FACE_NORMALS[face]);

/** The two axes in the plane across each axis. Width runs along x where it can, as rows do. */
export const WIDTH_AXES = [1, 0, 0];
export const HEIGHT_AXES = [2, 2, 1];

/** The next axis in right-handed order: an axis, its next and the one after make such a frame. */
export const NEXT_AXIS = [1, 2, 0];

/** A block's corner is numbered `dx + 2 dy + 4 dz`. These are each one's `[dx, dy, dz]`. */
export const CORNER_STEPS = [0, 1, 2, 3, 4, 5, 6, 7].map((corner) => [
    corner & 1,
    (corner >> 1) & 1,
    corner >> 2,
]);

/** Where a block's corner stands with this offset, in sixteenths from its cell's low corner. */
export const cornerPosition = (corner, offset) =>
    CORNER_STEPS[corner].map((step, axis) => step * STEPS + offsetAlong(offset, axis));

/** Each face's corners at (u, v) = 00, 10, 11, 01. */
export const FACE_CORNERS = [
    [5, 1, 3, 7],
    [0, 4, 6, 2],
    [6, 7, 3, 2],
    [0, 1, 5, 4],
    [4, 5, 7, 6],
    [1, 0, 2, 3],
];
