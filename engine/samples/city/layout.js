import { createRandom } from '../random.js';

// The street plan, in world blocks: a grid of squares, each a park or four lots.

export const SQUARES = 7;
export const STREET = 28;
export const SQUARE = 184;
export const PITCH = STREET + SQUARE;
export const CITY_SIDE = SQUARES * PITCH + STREET;

/** The ground is made of blocks this many times as large, like terrain in a game. */
export const GROUND_SCALE = 4;
export const PAVEMENT_TOP = GROUND_SCALE + 1;

const PAVEMENT = 6;
const LOT = (SQUARE - 2 * PAVEMENT) / 2;
const PARKS = [8, 19, 32, 36];

function kindAndHeight(random, fromCentre) {
    const ring = fromCentre + random.between(-10, 10) / 100;
    if (ring < 0.46) return ['tower', random.between(190, 270) + (0.46 - ring) * 520];
    if (ring < 0.72) return ['offices', random.between(80, 180)];
    if (ring < 0.98) return ['flats', random.between(45, 95)];
    return ['house', random.between(18, 42)];
}

function planLot(square, quarter) {
    const seed = square.index * 4 + quarter;
    const random = createRandom(seed);
    const [east, south] = [quarter & 1, quarter >> 1];
    const x = square.x + PAVEMENT + (east + 0.5) * LOT;
    const z = square.z + PAVEMENT + (south + 0.5) * LOT;
    const [kind, height] = kindAndHeight(random, Math.hypot(x, z) / (CITY_SIDE / 2));
    const sides = kind === 'tower' ? [64, 76, 78, 80] : [58, 60, 62, 64, 64, 74, 78, 80];
    const [width, depth] = [random.pick(sides), random.pick(sides)];
    // Its front, which is its own +z, faces one of the two streets beside it.
    const turns = random.pick([south ? 0 : 2, east ? 1 : 3]);
    return { seed, kind, height, width, depth, turns, x, z };
}

/** Every square `{ index, x, z, lots }`, from its low corner. A park has no lots. */
export const planSquares = () =>
    Array.from({ length: SQUARES * SQUARES }, (_, index) => {
        const start = (step) => STREET + step * PITCH - CITY_SIDE / 2;
        const square = { index, x: start(index % SQUARES), z: start(Math.floor(index / SQUARES)) };
        const quarters = PARKS.includes(index) ? [] : [0, 1, 2, 3];
        return { ...square, lots: quarters.map((quarter) => planLot(square, quarter)) };
    });
