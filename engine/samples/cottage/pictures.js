import { glowing, metal } from '../drawTile.js';
import { planks, PLASTER, TIMBER } from './patterns.js';

// Pictures span several faces. Each gives the colour of texel (u, v), or null to leave it.

export const IRON = metal(0x4a4f5a);
export const BRASS = metal(0xe8b84a);

const WHITE = 0xfaf4e4;
const LINTEL = 0xd9d2c0;

/** Two blocks by three: an arched plank door with iron straps and a brass knob. */
export function door(u, v) {
    const fromMiddle = Math.hypot(u - 15.5, Math.max(0, v - 29.5));
    if (fromMiddle > 16) return null;
    if (fromMiddle > 13) return v % 6 === 5 && v < 32 ? 0xaaa392 : LINTEL;
    if (fromMiddle > 12) return 0x3f2818;
    if (Math.hypot(u - 23, v - 18) < 1.6) return BRASS;
    const fromStrap = Math.min(Math.abs(v - 7.5), Math.abs(v - 27.5));
    if ((fromStrap < 1 && u < 19) || (fromStrap < 2 && (u === 16 || u === 17))) return IRON;
    if (Math.abs(u - 15.5) + Math.abs(v - 35.5) < 4) return glowing(0xffb84d, 1);
    return planks(u, v, 0);
}

/** The white frame and bars of a window `wide` texels by 32. The glass block shows between. */
export const windowFrame = (wide) => (u, v) => {
    const isFrame = u < 2 || u >= wide - 2 || v < 2 || v >= 30;
    return isFrame || Math.abs(u - (wide - 1) / 2) < 1 || v === 18 ? WHITE : null;
};

/** Shutters and a lintel round such a window, which starts one block in from the left. */
export const shutters = (wide) => (u, v) => {
    const outside = Math.max(16 - u, u - 15 - wide);
    if (v >= 32) return v < 36 && outside <= 2 ? LINTEL : null;
    if (outside < 1 || outside > 7) return null;
    const isStile = outside === 1 || outside === 7 || v < 2 || v >= 30;
    return isStile || v % 3 !== 0 ? 0x45a88c : 0x2c7a66;
};

/** Six blocks by three: half-timbering round a lit attic window. */
export function gableEnd(u, v) {
    const fromMiddle = Math.abs(u - 47.5);
    const fromWindow = Math.hypot(fromMiddle, v - 16.5);
    if (fromWindow < 7)
        return fromMiddle < 1 || v === 16 || v === 17 ? TIMBER : glowing(0xffb84d, 1);
    const isPost = fromMiddle < 2 || Math.abs(fromMiddle - 16) < 2;
    const isBrace = fromMiddle > 16 && Math.abs(34 - fromMiddle - v) < 2;
    return fromWindow < 9.5 || v < 4 || isPost || isBrace ? TIMBER : PLASTER;
}

/** Two blocks by two: the sooty mouth of a chimney. */
export const flue = (u, v) =>
    Math.max(Math.abs(u - 15.5), Math.abs(v - 15.5)) < 9 ? 0x2a2626 : null;

/** The lantern's head shows texels 3 to 12 across and 0 to 11 up. */
export function lanternPane(u, v) {
    if (u < 4 || u > 11 || v < 1 || v > 10) return null;
    return Math.hypot(u - 7.5, (v - 5) * 0.7) < 2.4 ? glowing(0xfff3c4, 4) : glowing(0xffa62e, 1);
}

const LETTERING = [
    '#...#.####.#.....###...###..#...#.####',
    '#...#.#....#....#...#.#...#.##.##.#...',
    '#...#.#....#....#.....#...#.#.#.#.#...',
    '#.#.#.###..#....#.....#...#.#.#.#.###.',
    '#.#.#.#....#....#.....#...#.#...#.#...',
    '##.##.#....#....#...#.#...#.#...#.#...',
    '#...#.####.####..###...###..#...#.####',
];

/** Three blocks by one: a lettered board. */
export function signBoard(u, v) {
    if (u < 1 || u > 46 || v < 1 || v > 14) return TIMBER;
    if ((u === 2 || u === 45) && (v === 2 || v === 13)) return BRASS;
    return LETTERING[11 - v]?.[u - 5] === '#' ? WHITE : 0x2c7a66;
}
