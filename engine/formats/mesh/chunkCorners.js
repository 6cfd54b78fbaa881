import { CHUNK_SIZE, chunkKeyAt, FACE_NORMALS } from '../../project/lattice.js';
import { add, times } from '../../vector.js';
import { UNITS } from './meshBuilder.js';
import { appendTriple, shareTriple } from './triples.js';

// The ids of one chunk's lattice corners, so that each is looked up once however many faces meet.

const SIDE = CHUNK_SIZE + 1;

/** A corner's index is the sum of its coordinates in the chunk times these. */
export const CORNER_STRIDES = [1, SIDE, SIDE * SIDE];

/** The index of the corner at the low end of the cell with this index. */
export const cornerOfCell = (index) =>
    (index & 31) + ((index >> 5) & 31) * SIDE + (index >> 10) * SIDE * SIDE;

/** Room for one chunk's corners at a time. */
export const createScratch = () => new Int32Array(SIDE ** 3);

/** `chunks` are all those of the object. */
export const createCorners = ({ points, onlyPlain = false, scratch }, chunks, [x, y, z]) => ({
    points,
    x,
    y,
    z,
    onlyPlain,
    // By face direction, 2 if a chunk lies that way and 1 if none does.
    borders: FACE_NORMALS.map((step) =>
        chunks.has(chunkKeyAt(...add([x, y, z], times(step, CHUNK_SIZE)))) ? 2 : 1,
    ),
    // Ids plus one.
    known: scratch.fill(0),
});

/** Gives a new corner's id plus one. Hot loops look in `known` themselves, and then call this. */
export function addCorner(corners, index) {
    const x = index % SIDE;
    const y = ((index / SIDE) | 0) % SIDE;
    const z = (index / (SIDE * SIDE)) | 0;
    const pointX = (corners.x + x) * UNITS;
    const pointY = (corners.y + y) * UNITS;
    const pointZ = (corners.z + z) * UNITS;
    // If the object has only plain faces, nothing else can reach a corner inside this chunk, or one
    // in the middle of a side with no chunk beyond.
    const { borders } = corners;
    const met =
        (x & 31 ? 0 : borders[x ? 0 : 1]) +
        (y & 31 ? 0 : borders[y ? 2 : 3]) +
        (z & 31 ? 0 : borders[z ? 4 : 5]);
    const isAlone = corners.onlyPlain && met < 2;
    const id = isAlone
        ? appendTriple(corners.points, pointX, pointY, pointZ)
        : shareTriple(corners.points, pointX, pointY, pointZ);
    return (corners.known[index] = id + 1);
}

export const cornerAt = (corners, index) => (corners.known[index] || addCorner(corners, index)) - 1;
