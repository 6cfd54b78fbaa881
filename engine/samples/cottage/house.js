import { FACE_U } from '../../project/lattice.js';
import { subtract } from '../../vector.js';
import { glass } from '../drawTile.js';
import { BACK, BOTTOM, FRONT, LEFT, RIGHT, SIDES, TOP } from '../faces.js';
import {
    BRICK,
    bricks,
    grain,
    leavesWith,
    LEAF,
    planks,
    PLASTER,
    roofTiles,
    STONE,
    stones,
    TIMBER,
    WOOD,
} from './patterns.js';
import { BRASS, door, flue, gableEnd, shutters, windowFrame } from './pictures.js';
import { blockOn } from './objectTools.js';

// The house is 8 by 6 blocks, with its ridge along x and its door towards +z.

const WALLPAPER = 0x4d5f80;

// Each window's wall, its lower left block as seen from outside, and its box.
const WINDOWS = [
    [FRONT, [1, 1, 5], [1, 1, 5], [2, 3, 6]],
    [FRONT, [6, 1, 5], [6, 1, 5], [7, 3, 6]],
    [RIGHT, [7, 1, 3], [7, 1, 2], [8, 3, 4]],
    [LEFT, [0, 1, 2], [0, 1, 2], [1, 3, 4]],
    [BACK, [4, 1, 0], [3, 1, 0], [5, 3, 1]],
];

/** Slopes the front and back of a course that runs from `z` to `6 - z`. */
function slopeCourse({ push }, y, z) {
    push([0, y, z], [TOP, BACK], 16);
    push([0, y, 5 - z], [TOP, FRONT], 16);
}

const footing = (u, v, variant) => (v < 8 ? stones : bricks)(u, v, variant);

export function walls(tools) {
    const { place, erase, cover, mural } = tools;
    place([0, 0, 0], [8, 4, 6], BRICK);
    for (const step of [0, 1, 2]) place([0, 4 + step, step], [8, 5 + step, 6 - step], PLASTER);
    for (const step of [0, 1, 2]) slopeCourse(tools, 4 + step, step);
    erase([1, 1, 1], [7, 4, 5]);
    for (const [, , min, max] of WINDOWS) {
        erase(min, max);
        place(min, max, glass(0x7cc8f2));
    }
    // Every wall is papered; the outer ones are then painted over.
    const brickwork = [
        [FRONT, [0, 0, 5], [8, 4, 6]],
        [BACK, [0, 0, 0], [8, 4, 1]],
        [RIGHT, [7, 0, 0], [8, 4, 6]],
        [LEFT, [0, 0, 0], [1, 4, 6]],
    ];
    cover([0, 1, 0], [8, 4, 6], SIDES, () => WALLPAPER);
    cover([0, 0, 0], [8, 1, 6], [TOP], planks);
    for (const [face, min, max] of brickwork) {
        cover(min, max, [face], bricks);
        cover(min, [max[0], 1, max[2]], [face], footing);
    }
    for (const [face, corner, min, max] of WINDOWS) {
        const blocks = (max[0] - min[0]) * (max[2] - min[2]);
        cover(min, max, SIDES, () => null);
        mural(corner, face, [blocks, 2], windowFrame(blocks * 16));
        mural(subtract(corner, FACE_U[face]), face, [blocks + 2, 3], shutters(blocks * 16));
    }
    mural([3, 0, 5], FRONT, [2, 3], door);
    mural([7, 4, 5], RIGHT, [6, 3], gableEnd);
    mural([0, 4, 0], LEFT, [6, 3], gableEnd);
}

const backTiles = (u, v, variant) => roofTiles(u, 15 - v, variant);
const ridgeTiles = (u, v) => (v < 12 ? null : u % 8 === 0 || v === 12 ? 0x356c84 : 0x9fd4dc);

/** A sloping shell that rests on the gables and overhangs the walls. */
export function roof(tools) {
    const { place, erase, push, cover, mural } = tools;
    for (const step of [0, 1, 2, 3])
        place([-1, 4 + step, step - 1], [9, 5 + step, 7 - step], TIMBER);
    for (const step of [0, 1]) erase([-1, 4 + step, step + 1], [9, 5 + step, 5 - step]);
    for (const step of [0, 1, 2, 3]) slopeCourse(tools, 4 + step, step - 1);
    for (const step of [0, 1]) {
        push([0, 4 + step, step], [BOTTOM, FRONT], 16);
        push([0, 4 + step, 5 - step], [BOTTOM, BACK], 16);
    }
    push([0, 6, 2], [BOTTOM, FRONT], 16);
    push([-1, 7, 3], [LEFT], 9);
    push([8, 7, 3], [RIGHT], 9);
    cover([-1, 4, 3], [9, 8, 7], [TOP], roofTiles);
    cover([-1, 4, -1], [9, 8, 3], [TOP], backTiles);
    cover([-1, 4, -1], [9, 8, 7], [LEFT, RIGHT], grain);
    mural([-1, 7, 3], TOP, [10, 1], ridgeTiles);
    mural([-1, 7, 2], TOP, [10, 1], (u, v) => ridgeTiles(u, 15 - v));
}

export function chimney({ place, push, cover, mural }) {
    place([1, 6, 2], [3, 9, 4], BRICK);
    for (const face of SIDES) push(blockOn(face, [1, 6, 2], [2, 6, 3]), [face], 3);
    place([1, 9, 2], [3, 10, 4], STONE);
    push([1, 9, 2], [TOP], 8);
    cover([1, 6, 2], [3, 9, 4], SIDES, bricks);
    cover([1, 9, 2], [3, 10, 4], [...SIDES, TOP], stones);
    mural([1, 9, 3], TOP, [2, 2], flue);
}

const geraniums = leavesWith([0xe8485c, 0xf79ab0, 0xfdf8ec], 1);

export function windowBoxes({ place, push, cover }) {
    for (const [face, [x, z], [farX, farZ]] of [
        [FRONT, [1, 6], [2, 7]],
        [FRONT, [6, 6], [7, 7]],
        [RIGHT, [8, 2], [9, 4]],
    ]) {
        place([x, 0, z], [farX, 1, farZ], WOOD);
        place([x, 1, z], [farX, 2, farZ], LEAF);
        push([x, 0, z], [face], 10);
        push([x, 0, z], [BOTTOM], 10);
        push([x, 1, z], [TOP], 12);
    }
    cover([0, 0, 0], [9, 1, 7], SIDES, planks);
    cover([0, 1, 0], [9, 2, 7], [...SIDES, TOP], geraniums);
}

export function doorstep({ place, push, cover }) {
    place([3, 0, 6], [5, 1, 7], STONE);
    push([3, 0, 6], [TOP], 14);
    push([3, 0, 6], [FRONT], 6);
    cover([3, 0, 6], [5, 1, 7], [TOP], stones);
}

/** The weathervane's blocks are this much smaller than the house's. */
export const VANE_SCALE = 1 / 8;

const COCKEREL = [
    '.##......##..',
    '####....####.',
    '#.###...##...',
    '..########...',
    '...#######...',
    '....#####....',
    '......#......',
    '#.....#....#.',
    '.############',
    '#.....#....#.',
    '......#......',
    '......#......',
    '......#......',
];

/** It stands on the ridge, near the right gable. */
export function weathervane({ place }) {
    const [left, foot, z] = [50, 63, 24];
    COCKEREL.forEach((line, down) => {
        const y = foot + COCKEREL.length - 1 - down;
        for (const { 0: run, index } of line.matchAll(/#+/g)) {
            place([left + index, y, z], [left + index + run.length, y + 1, z + 1], BRASS);
        }
    });
}
