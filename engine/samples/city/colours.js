const metal = (rgb) => ({ rgb, material: 'metal' });
const glowing = (rgb, emissiveStrength) => ({ rgb, material: 'emissive', emissiveStrength });

export const LIT_WINDOW = glowing(0xffd98a, 1);
export const BEACON = glowing(0xff5040, 3);
export const SKYLIGHT = { rgb: 0x9fd8ea, material: 'glass' };
export const STEEL = metal(0xb4bcc6);
export const ROOF_FELT = 0x6f747c;
export const DOOR = 0x4a3226;
export const WHITE = 0xf4f0e6;

export const ASPHALT = 0x474b55;
export const PAVING = 0xbdb7aa;
export const WATER = 0x4a9cc4;
export const GRASS = 0x76ad52;
export const PATH = 0xdcc999;
export const BARK = 0x6b4a32;
export const LEAVES = [0x3f8a48, 0x58a04a, 0x2f7350, 0xd69a3c];

export const AWNINGS = [0xd1483c, 0x2f8f6b, 0x2f6db5, 0xe2a12f];
export const TILED_ROOFS = [
    [0xb5523b, 0xa74834],
    [0xc9703f, 0xbb6538],
    [0x566178, 0x4d576d],
    [0x8f4438, 0x833c32],
];
export const METAL_ROOFS = [
    [0x5fae9a, 0x56a390],
    [0x4b566b, 0x444e62],
    [0xd2a94e, 0xc79e45],
];

// A scheme is the wall, its trim and its window panes.
export const MASONRY = [
    [0xb9654a, 0xeadfc8, 0x34495e],
    [0xe3cfa4, 0xf6efdd, 0x3b5368],
    [0xd99a6c, 0xf3e6cf, 0x35485a],
    [0x9a5343, 0xd9c8ad, 0x2e3f52],
    [0xe8bd6a, 0xf7eed8, 0x3b5368],
    [0xa9bfb0, 0xf1eee2, 0x33505c],
    [0xe0aa9a, 0xf8efe4, 0x44506a],
];
export const MODERN = [
    [0xe6e8ea, 0xc3cad2, 0x3f7fb0],
    [0x8fa3b8, 0xd5dde5, 0x2b5686],
    [0xd8ccb4, 0xb5a78c, 0x3d6f80],
    [0x4f5d73, 0x8794a8, 0x79b6d6],
    [0xc9d6d6, 0xf0f3f1, 0x2f8a94],
    [0xb98d6c, 0xe2cfb4, 0x3a4c66],
];
