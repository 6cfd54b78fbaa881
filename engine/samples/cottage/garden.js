import { FACE_NORMALS } from '../../project/lattice.js';
import { add } from '../../vector.js';
import { BACK, BOTTOM, FRONT, LEFT, RIGHT, SIDES, TOP } from '../faces.js';
import {
    cobbles,
    grain,
    GRASS,
    lawn,
    LEAF,
    leavesWith,
    planks,
    TIMBER,
    turfEdge,
    WOOD,
} from './patterns.js';
import { IRON, lanternPane, signBoard } from './pictures.js';
import { blockOn } from './objectTools.js';

// Everything here stands round the house, in the same coordinates.

const EVERY_FACE = [...SIDES, TOP, BOTTOM];

const apples = leavesWith([0xe0453a], 14);
const roses = leavesWith([0xf79ab0, 0xfdf8ec], 4);

/** Cuts the four upright edges of the box that runs from block `low` to block `high`. */
function cutCorners({ push }, low, high, depth) {
    for (const x of [LEFT, RIGHT]) {
        for (const z of [BACK, FRONT]) {
            push([blockOn(x, low, high)[0], low[1], blockOn(z, low, high)[2]], [x, z], depth);
        }
    }
}

export function ground(tools) {
    const { place, cover } = tools;
    const [min, max] = [
        [-2, -1, -2],
        [13, 0, 10],
    ];
    place(min, max, GRASS);
    cutCorners(tools, min, [12, -1, 9], 16);
    cover(min, max, [TOP], lawn);
    cover(min, max, SIDES, turfEdge);
    cover([3, -1, 6], [5, 0, 10], [TOP], cobbles);
}

export function appleTree({ place, push, cover }) {
    const [min, max] = [
        [10, 2, -2],
        [13, 5, 1],
    ];
    place(min, max, LEAF);
    // The middle block of each side stays proud, and the ring round it falls away.
    for (const face of EVERY_FACE) {
        const middle = add([11, 3, -1], FACE_NORMALS[face]);
        for (const side of EVERY_FACE.filter((other) => other >> 1 !== face >> 1)) {
            push(add(middle, FACE_NORMALS[side]), [face, side], 6);
        }
    }
    place([11, 0, -1], [12, 2, 0], TIMBER);
    for (const face of SIDES) push([11, 0, -1], [face], 4, 'one');
    cover(min, max, EVERY_FACE, apples);
    cover([11, 0, -1], [12, 2, 0], SIDES, grain);
}

export function bushes({ place, push, cover }) {
    for (const [x, z] of [
        [-1, 5],
        [8, 0],
        [11, 4],
    ]) {
        place([x, 0, z], [x + 1, 2, z + 1], LEAF);
        push([x, 0, z], [TOP], 5, 'one');
        push([x, 1, z], [TOP], 16, 'one');
        for (const face of SIDES) push([x, 1, z], [face, TOP], 4);
    }
    cover([-1, 0, 0], [12, 2, 6], [...SIDES, TOP], roses);
}

/** One column of four blocks: a post, a bracket, the glowing head and a pointed cap. */
export function lantern({ place, push, cover }) {
    const block = (y) => [1, y, 8];
    place(block(0), [2, 4, 9], IRON);
    for (const face of SIDES) push(block(0), [face], 3);
    for (const face of SIDES) push(block(0), [face], 7, 'one');
    for (const face of SIDES) push(block(3), [face, TOP], 8);
    push(block(1), [BOTTOM], 13, 'one');
    push(block(2), [TOP], 4, 'one');
    push(block(3), [TOP], 14, 'one');
    cover(block(2), [2, 3, 9], SIDES, lanternPane);
}

export function sign({ place, push, cover, mural }) {
    place([8, 1, 8], [11, 2, 9], WOOD);
    push([8, 1, 8], [FRONT], 5);
    push([8, 1, 8], [BACK], 9);
    cover([8, 1, 8], [11, 2, 9], [BACK], planks);
    mural([8, 1, 8], FRONT, [3, 1], signBoard);
}

// An object of their own, since blocks of one object would share the board's corners.
export function signPosts({ place, push, cover }) {
    for (const x of [8, 10]) {
        place([x, 0, 8], [x + 1, 3, 9], TIMBER);
        for (const face of SIDES) push([x, 0, 8], [face], face === FRONT ? 7 : 6);
        push([x, 2, 8], [TOP], 13);
    }
    cover([8, 0, 8], [11, 3, 9], SIDES, grain);
}
