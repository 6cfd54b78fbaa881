import { createBlocks } from './isometric.js';
import { mix } from './picture.js';

const GRASS = 0x62c84e;
const SOIL = 0xa8693e;
const ROCK = 0x8c86a8;
const WATER = 0x58c8f4;
const WOOD = 0x7a4a2a;
const PLASTER = 0xfaecd0;
const LAMP = 0xffe66a;

/** A repeatable number from 0 to 1 for each place. */
export function grain(x, y, z) {
    const wave = Math.sin(x * 127.1 + y * 311.7 + z * 74.7) * 43758.5453;
    return wave - Math.floor(wave);
}

const speckled = (colour) => (x, y, z) => mix(colour, 0x203020, 0.12 * grain(x, y, z));

function createIsland(radius) {
    const blocks = createBlocks();
    blocks.fill([-radius, -2 * radius, -radius], [radius, 0, radius], (x, y, z) => {
        const shore = radius * (0.92 + 0.08 * Math.sin(5 * Math.atan2(z, x)));
        const inland = shore - Math.hypot(x, z);
        if (inland < 0 || -y > 2 + inland * 1.9 + 3 * grain(x, 0, z)) return null;
        if (y === 0) return speckled(GRASS)(x, y, z);
        return speckled(y > -3 - 2 * grain(z, 1, x) ? SOIL : ROCK)(x, y, z);
    });
    return blocks;
}

function addTree(blocks, x, z, leaves, height = 6) {
    blocks.fill([x, 1, z], [x, height, z], () => WOOD);
    blocks.fill([x - 2, height - 2, z - 2], [x + 2, height + 2, z + 2], (i, j, k) =>
        Math.hypot(i - x, j - height, k - z) < 2.6 ? speckled(leaves)(i, j, k) : null,
    );
}

function addCottage(blocks, x, z, roof) {
    blocks.fill([x - 4, 1, z - 3], [x + 4, 5, z + 3], (i, j, k) => {
        const isPost = Math.abs(i - x) === 4 && Math.abs(k - z) === 3;
        return isPost ? WOOD : j === 1 ? ROCK : PLASTER;
    });
    for (let rise = 0; rise <= 4; rise++) {
        const reach = 4 - rise;
        blocks.fill([x - 4, 6 + rise, z - reach], [x + 4, 6 + rise, z + reach], (i, j, k) =>
            Math.abs(k - z) === reach ? speckled(roof)(i, j, k) : PLASTER,
        );
    }
    blocks.fill([x - 3, 8, z - 1], [x - 2, 12, z - 1], speckled(ROCK));
    blocks.fill([x, 1, z + 3], [x, 3, z + 3], () => WOOD);
    for (const y of [2, 3]) {
        for (const side of [-2, 2]) blocks.put(x + side, y, z + 3, LAMP, true);
        for (const side of [-1, 1]) blocks.put(x + 4, y + 1, z + side, LAMP, true);
    }
    blocks.put(x + 4, 7, z, LAMP, true);
}

export function cottageIsland() {
    const blocks = createIsland(14);
    addCottage(blocks, -2, -3, 0xe0483c);
    addTree(blocks, -9, 6, 0xff9cc8);
    addTree(blocks, 7, -8, 0x2f9e52, 7);
    blocks.fill([-2, 0, 1], [-1, 0, 12], speckled(0xe8cc8c));
    blocks.fill([4, 0, 1], [9, 0, 6], (x, y, z) =>
        Math.hypot(x - 6.5, z - 3.5) < 3 ? speckled(WATER)(x, y, z) : null,
    );
    blocks.fill([8, 0, 3], [13, 0, 4], speckled(WATER));
    blocks.fill([13, -26, 3], [13, 0, 4], (x, y, z) =>
        grain(x, y, z) > (-y - 16) / 10 ? mix(WATER, 0xffffff, 0.6 * grain(y, z, x)) : null,
    );
    blocks.fill([1, 1, 8], [1, 3, 8], () => WOOD);
    blocks.put(1, 4, 8, LAMP, true);
    return blocks;
}

export function lighthouseIsland() {
    const blocks = createIsland(8);
    blocks.fill([-3, 1, -3], [1, 12, 1], (x, y, z) => {
        if (Math.hypot(x + 1, z + 1) > 2.5) return null;
        return Math.ceil(y / 3) % 2 ? PLASTER : 0xe0483c;
    });
    blocks.fill([-3, 13, -3], [1, 13, 1], () => 0x4a4a70);
    for (let at = 0; at < 27; at++) {
        blocks.put((at % 3) - 2, 14 + Math.floor(at / 9), (Math.floor(at / 3) % 3) - 2, LAMP, true);
    }
    blocks.fill([-2, 17, -2], [0, 17, 0], () => 0xe0483c);
    blocks.put(-1, 18, -1, 0xe0483c);
    addTree(blocks, 5, -2, 0xf4a83c, 4);
    return blocks;
}

export function groveIsland() {
    const blocks = createIsland(6);
    addTree(blocks, -2, 1, 0x2f9e52, 6);
    addTree(blocks, 2, -2, 0xff9cc8, 4);
    return blocks;
}

/** One cottage on a square of turf: the app's emblem. */
export function emblem() {
    const blocks = createBlocks();
    blocks.fill([-6, -2, -6], [6, 0, 6], (x, y, z) => speckled(y === 0 ? GRASS : SOIL)(x, y, z));
    addCottage(blocks, 0, 0, 0xe0483c);
    return blocks;
}
