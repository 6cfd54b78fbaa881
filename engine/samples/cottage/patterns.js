import { createRandom } from '../random.js';

// Patterns give the colour of texel (u, v) in one of a few variants. Any two variants join up.

export const BRICK = 0xd46f50;
export const PLASTER = 0xfff4d8;
export const TIMBER = 0x7d5134;
export const WOOD = 0xb87c44;
export const STONE = 0xa9a59b;
export const GRASS = 0x74b04e;
export const LEAF = 0x4ca552;
const SOIL = 0x93683f;

const MORTAR = 0xf0d6b4;

/** One of `items`, always the same for the same numbers. */
function scatter(items, a, b, c = 0) {
    const random = createRandom(a * 7919 + b * 104729 + c * 1299709);
    random.between(0, 1);
    return random.pick(items);
}

/** Where a texel falls in staggered courses of `wide` by `high` units, and that unit's shade. */
function coursed(u, v, variant, [wide, high], shades) {
    const row = Math.floor(v / high);
    const shifted = u + (row % 2) * (wide / 2);
    const column = Math.floor((shifted % 16) / wide);
    // The unit that lies over the tile's edge has to match in every variant.
    const isSplit = row % 2 === 1 && column === 0;
    return {
        x: shifted % wide,
        y: v % high,
        shade: scatter(shades, column, row, isSplit ? 9 : variant),
    };
}

export function bricks(u, v, variant) {
    const { x, y, shade } = coursed(u, v, variant, [8, 4], [BRICK, BRICK, 0xe0805a, 0xc46048]);
    return x === 0 || y === 0 ? MORTAR : shade;
}

export function stones(u, v, variant) {
    const { x, y, shade } = coursed(u, v, variant, [8, 8], [STONE, 0xb7b2a6, 0x9b9890]);
    if (x === 0 || y === 0) return 0x77746e;
    return y === 7 ? 0xc6c1b4 : shade;
}

export function roofTiles(u, v, variant) {
    const { x, y, shade } = coursed(
        u,
        v,
        variant,
        [8, 4],
        [0x54a0b4, 0x54a0b4, 0x60aec0, 0x4a92a8],
    );
    const fromEdge = Math.min(x, 7 - x);
    if (x === 0 || (y === 0 && fromEdge < 2)) return 0x356c84;
    if (y === 3) return 0x428298;
    return y === 0 ? 0x7cc4cf : shade;
}

export function planks(u, v, variant) {
    if (u % 4 === 0) return 0x85552e;
    return scatter([WOOD, WOOD, WOOD, 0xc4894e, 0xaa703c], u, (v + u * 3) >> 2, variant);
}

export const grain = (u, v, variant) =>
    scatter([TIMBER, TIMBER, 0x8a5c3c, 0x70472d], u, (v + u * 2) >> 2, variant);

export function lawn(u, v, variant) {
    const isDaisy = variant === 0 && Math.abs(u - 5) + Math.abs(v - 10) <= 1;
    if (isDaisy) return u === 5 && v === 10 ? 0xf6cf4a : 0xfdf8ec;
    return scatter(
        [null, null, null, null, null, null, 0x80bb57, 0x69a547],
        u >> 1,
        v >> 1,
        variant,
    );
}

export function turfEdge(u, v, variant) {
    if (v > scatter([9, 10, 11], u >> 1, 0, variant)) return 0x5f9a42;
    return scatter([SOIL, SOIL, SOIL, 0x825a37, 0xa37a4e], u >> 1, v >> 1, variant);
}

export function cobbles(u, v, variant) {
    const { x, y, shade } = coursed(u, v, variant, [8, 8], [0xd3c6a8, 0xc4b799, 0xdcd1b6]);
    return x === 0 || y === 0 || (x % 6 === 1 && y % 6 === 1) ? 0x978b70 : shade;
}

const leaves = (u, v, variant) =>
    scatter([LEAF, LEAF, LEAF, 0x62b85a, 0x3f924c], u >> 1, v >> 1, variant);

/** Leaves with two-texel spots of these colours, one in about `rarity` places. */
export const leavesWith = (colours, rarity) => (u, v, variant) => {
    const [x, y] = [u >> 1, v >> 1];
    const isSpot = (x + y) % 2 === 0 && scatter([true, ...Array(rarity)], x, y, variant + 5);
    return isSpot ? scatter(colours, y, x, variant) : leaves(u, v, variant);
};
