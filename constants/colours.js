/** The swatches that are always at hand, by the key of their name. */
export const STARTER_COLOURS = {
    orange: 0xe8913a,
    red: 0xc9403a,
    yellow: 0xf6d44a,
    green: 0x58a84b,
    blue: 0x3f74d1,
    white: 0xf4f1ea,
    grey: 0x8d939c,
    black: 0x24242c,
    brown: 0x8a5a35,
    darkBrown: 0x523420,
    sand: 0xdcc08f,
    sky: 0x8fd3f0,
    darkGreen: 0x2c6140,
    slate: 0x4d5566,
    purple: 0x8550b5,
    pink: 0xee8fb0,
};
