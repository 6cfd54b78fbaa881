import { CHUNK_SIZE } from '../../project/lattice.js';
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

export const createCorners = ({ points, onlyPlain = false, scratch }, [x, y, z]) => ({
    points,
    x,
    y,
    z,
    onlyPlain,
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
    // If the object has only plain faces, nothing else can reach a corner inside this chunk.
    const isAlone = corners.onlyPlain && (x & 31) !== 0 && (y & 31) !== 0 && (z & 31) !== 0;
    const id = isAlone
        ? appendTriple(corners.points, pointX, pointY, pointZ)
        : shareTriple(corners.points, pointX, pointY, pointZ);
    return (corners.known[index] = id + 1);
}

export const cornerAt = (corners, index) => (corners.known[index] || addCorner(corners, index)) - 1;
