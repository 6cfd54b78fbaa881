import { perceptualDistance, toOklab } from '../oklab.js';

/** Minecraft 1.13.2, which has every block below. Later versions and their tools upgrade it. */
export const DATA_VERSION = 1631;

// Full blocks with no states, which neither fall, melt nor decay. Colours are texture averages.

const DYED_KINDS = ['concrete', 'wool', 'terracotta', 'stained_glass'];

const DYED = {
    white: [0xcfd5d6, 0xe9ecec, 0xd1b2a1, 0xffffff],
    orange: [0xe06100, 0xf07613, 0xa15325, 0xd87f33],
    magenta: [0xa9309f, 0xbd44b3, 0x95586c, 0xb24cd8],
    light_blue: [0x2389c6, 0x3aafd9, 0x716c89, 0x6699d8],
    yellow: [0xf0af15, 0xf8c627, 0xba8523, 0xe5e533],
    lime: [0x5ea818, 0x70b919, 0x677534, 0x7fcc19],
    pink: [0xd5658e, 0xed8dac, 0xa14e4e, 0xf27fa5],
    gray: [0x36393d, 0x3e4447, 0x392a23, 0x4c4c4c],
    light_gray: [0x7d7d73, 0x8e8e86, 0x876a61, 0x999999],
    cyan: [0x157788, 0x158991, 0x565b5b, 0x4c7f99],
    purple: [0x641f9c, 0x792aac, 0x764656, 0x7f3fb2],
    blue: [0x2c2e8f, 0x35399d, 0x4a3b5b, 0x334cb2],
    brown: [0x603b1f, 0x724728, 0x4d3323, 0x664c33],
    green: [0x495b24, 0x546d1b, 0x4c532a, 0x667f33],
    red: [0x8e2020, 0xa12722, 0x8f3d2e, 0x993333],
    black: [0x080a0f, 0x141519, 0x251610, 0x191919],
};

const UNDYED = {
    terracotta: 0x985e43,
    stone: 0x7d7d7d,
    clay: 0xa0a6b3,
    snow_block: 0xf9fefe,
    quartz_block: 0xebe5de,
    smooth_sandstone: 0xdfd6aa,
    oak_planks: 0xa2824e,
    birch_planks: 0xc0af79,
    spruce_planks: 0x725430,
    dark_oak_planks: 0x422b14,
    iron_block: 0xdcdcdc,
    gold_block: 0xf6d03d,
    diamond_block: 0x62ede4,
    emerald_block: 0x2acb57,
    lapis_block: 0x1e438c,
    packed_ice: 0x8db4fa,
    prismarine_bricks: 0x63ab9e,
    dark_prismarine: 0x335b4b,
    purpur_block: 0xa97da9,
    nether_wart_block: 0x720202,
};

/** With air they number under 128, so a block's varint is always one byte. */
export const BLOCKS = [
    ...Object.entries(DYED).flatMap(([dye, colours]) =>
        colours.map((rgb, kind) => [`${dye}_${DYED_KINDS[kind]}`, rgb]),
    ),
    ...Object.entries(UNDYED),
].map(([name, rgb]) => ({
    name: `minecraft:${name}`,
    rgb,
    oklab: toOklab(rgb),
    isGlass: name.endsWith('glass'),
}));

const GLASS_BLOCKS = BLOCKS.filter(({ isGlass }) => isGlass);
const OPAQUE_BLOCKS = BLOCKS.filter(({ isGlass }) => !isGlass);

/** The name of the block that looks most like a palette entry. Glass, and only glass, becomes glass. */
export function nearestBlock({ rgb, material }) {
    const blocks = material === 'glass' ? GLASS_BLOCKS : OPAQUE_BLOCKS;
    const oklab = toOklab(rgb);
    const distances = blocks.map((block) => perceptualDistance(block.oklab, oklab));
    return blocks[distances.indexOf(Math.min(...distances))].name;
}
