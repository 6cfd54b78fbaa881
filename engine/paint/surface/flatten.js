import { overItems } from '../../jobs.js';
import { STEPS } from '../../project/lattice.js';
import { remembered } from '../../remembered.js';
import { halfEdgesOf } from './edgeMap.js';

// An as-rigid-as-possible flattening (Liu, Zhang, Xu, Gotsman and Gortler), grown outward from one
// face chart. Unlike an unfolding it stretches a little, and so never tears.

const RELAXATIONS = 3;
export const PATCHES_A_TURN = 16;
const MOST_PATCHES = 12000;
// Neighbours that disagree by this much have met round the back of the model.
const SEAM = 1.5 * STEPS;

/**
 * A face chart, laid in the plane.
 *
 * @typedef {object} Patch
 * @property {import('./surface.js').FaceChart} faceChart
 * @property {object[]} corners - Each has its `u` and `v`, its `x` and `y` in the chart's true
 *   lengths, and the `vertex` in the plane that it shares with other patches.
 * @property {number} cos - With `sin`, its turn.
 */

const mean = (items, read) => items.reduce((sum, item) => sum + read(item), 0) / items.length;

function cornersOf(faceChart, from, vertices) {
    const { x, y, z } = faceChart.face;
    const cell = [x - from.x, y - from.y, z - from.z];
    return halfEdgesOf(faceChart).map(({ start, near, byLength }) => {
        const key = start.reduce((sum, at, axis) => sum * 2 ** 17 + at + STEPS * cell[axis], 0);
        const vertex = remembered(vertices, key, () => ({ x: 0, y: 0, weight: 0 }));
        return { u: near[0], v: near[1], x: byLength.ax, y: byLength.ay, vertex };
    });
}

function turnTo(patch, cos, sin) {
    const size = Math.hypot(cos, sin);
    if (size > 1e-9) [patch.cos, patch.sin] = [cos / size, sin / size];
}

/** Turns a patch as its laid neighbours would, each counting by the length that they share. */
function turnLikeNeighbours(patch, patches) {
    const { halfEdges, neighbours } = patch.faceChart;
    let [cos, sin] = [0, 0];
    halfEdges.forEach(({ byLength: over }, at) => {
        const other = patches.get(neighbours[at]);
        if (other === undefined) return;
        const shared = Math.hypot(over.bx - over.ax, over.by - over.ay);
        cos += shared * (other.cos * over.cos - other.sin * over.sin);
        sin += shared * (other.sin * over.cos + other.cos * over.sin);
    });
    turnTo(patch, cos, sin);
}

/** The Procrustes turn that fits a patch best to its vertices. */
function turnToVertices(patch) {
    const { corners } = patch;
    const [middleX, middleY] = [mean(corners, ({ x }) => x), mean(corners, ({ y }) => y)];
    let [cos, sin] = [0, 0];
    for (const { x, y, vertex } of corners) {
        cos += (x - middleX) * vertex.x + (y - middleY) * vertex.y;
        sin += (x - middleX) * vertex.y - (y - middleY) * vertex.x;
    }
    turnTo(patch, cos, sin);
}

/**
 * Slides a turned patch onto those of its vertices that are laid, and draws each of them toward
 * its own corner. It gives false, with no change, if one is further off than `limit`.
 */
function settle({ corners, cos, sin }, limit) {
    let [dx, dy, laid] = [0, 0, 0];
    for (let at = 0; at < corners.length; at++) {
        const { x, y, vertex } = corners[at];
        if (vertex.weight === 0) continue;
        laid++;
        dx += (vertex.x - cos * x + sin * y - dx) / laid;
        dy += (vertex.y - sin * x - cos * y - dy) / laid;
    }
    const isFarOff = ({ x, y, vertex }) =>
        vertex.weight > 0 &&
        Math.hypot(cos * x - sin * y + dx - vertex.x, sin * x + cos * y + dy - vertex.y) > limit;
    if (limit < Infinity && corners.some(isFarOff)) return false;
    for (let at = 0; at < corners.length; at++) {
        const { x, y, vertex } = corners[at];
        vertex.weight++;
        vertex.x += (cos * x - sin * y + dx - vertex.x) / vertex.weight;
        vertex.y += (sin * x + cos * y + dy - vertex.y) / vertex.weight;
    }
    return true;
}

function relax(patch) {
    turnToVertices(patch);
    settle(patch, Infinity);
}

/** The least-squares affine map from a patch's tile to the plane: `x + xPerU * u + xPerV * v`. */
export function affineOf({ corners }) {
    const [middleU, middleV] = [mean(corners, ({ u }) => u), mean(corners, ({ v }) => v)];
    const uu = mean(corners, ({ u }) => (u - middleU) ** 2);
    const vv = mean(corners, ({ v }) => (v - middleV) ** 2);
    const uv = mean(corners, ({ u, v }) => (u - middleU) * (v - middleV));
    const [[x, xPerU, xPerV], [y, yPerU, yPerV]] = ['x', 'y'].map((side) => {
        const byU = mean(corners, ({ u, vertex }) => (u - middleU) * vertex[side]);
        const byV = mean(corners, ({ v, vertex }) => (v - middleV) * vertex[side]);
        const perU = (byU * vv - byV * uv) / (uu * vv - uv * uv);
        const perV = (byV * uu - byU * uv) / (uu * vv - uv * uv);
        const middle = mean(corners, ({ vertex }) => vertex[side]);
        return [middle - perU * middleU - perV * middleV, perU, perV];
    });
    return { x, xPerU, xPerV, y, yPerU, yPerV };
}

/** Where a point of a patch's tile lies in the plane. */
export function flatPoint(patch, u, v) {
    const { x, xPerU, xPerV, y, yPerU, yPerV } = affineOf(patch);
    return [x + xPerU * u + xPerV * v, y + yPerU * u + yPerV * v];
}

function centreOn(vertices, [x, y]) {
    for (const vertex of vertices.values()) {
        vertex.x -= x;
        vertex.y -= y;
    }
}

/**
 * A job that lays the surface round a surface point in the plane, in true lengths, with that point at the
 * origin and its chart turned by `[cos, sin]`. It spreads on from each patch that `isWanted`, and
 * gives a Map from face chart to Patch.
 */
export function* flattening({ faceChart: first, u, v }, [cos, sin], isWanted) {
    const [patches, vertices] = [new Map(), new Map()];
    const reached = new Set([first]);
    for (const faceChart of reached) {
        const patch = { faceChart, corners: cornersOf(faceChart, first.face, vertices), cos, sin };
        turnLikeNeighbours(patch, patches);
        if (patches.size % PATCHES_A_TURN === 0) yield 0;
        if (!settle(patch, SEAM)) continue;
        patches.set(faceChart, patch);
        if (faceChart === first) centreOn(vertices, flatPoint(patch, u, v));
        if (reached.size < MOST_PATCHES && (faceChart === first || isWanted(patch)))
            faceChart.neighbours.forEach((neighbour) => reached.add(neighbour));
    }
    for (let round = 0; round < RELAXATIONS; round++) {
        for (const vertex of vertices.values()) vertex.weight = 1;
        yield* overItems([...patches.values()], relax, 16 * PATCHES_A_TURN);
    }
    centreOn(vertices, flatPoint(patches.get(first), u, v));
    return patches;
}
