import { listCell } from '../../geometry/chunkLists.js';
import { SIDE_STEPS } from '../../geometry/plane.js';
import { overItems } from '../../jobs.js';
import { FACE_NORMALS } from '../../project/lattice.js';
import { dot, length } from '../../vector.js';
import { areaNormal, isExposed, lookOf, lookPainter } from '../faceLook.js';
import { moveWhereValid } from '../moveWhereValid.js';
import { removingBlocks } from '../removeBlocks.js';
import { creaseValleys } from '../valleys.js';
import { T, U, W } from './columns.js';

/**
 * What a slope does: each column loses its rows from `top` to `kept`, and then the corners move.
 *
 * @typedef {object} Cut
 * @property {import('./columns.js').Column[]} columns
 * @property {import('../moveWhereValid.js').Move[]} moves
 */

const sideFace = (frame, [du, dt]) => frame.faceBehind(du === 0 ? T : U) ^ (du + dt > 0 ? 1 : 0);

/** 1 if a face looks up, 0 if it is upright and -1 if it looks down; or null if it does not show. */
function tiltOf(frame, cell, face) {
    if (!isExposed(frame.shape, cell, face)) return null;
    const normal = areaNormal(frame.shape, cell, face);
    if (length(normal) === 0) return null;
    return Math.sign(dot(normal, FACE_NORMALS[frame.faceBehind(W)]));
}

/** Calls `offer(cell, face, look)` for a column's top block, with the look of the old top. */
function looksFromAbove(frame, { u, t, top, kept }, offer) {
    const up = frame.faceBehind(W);
    const look = lookOf(frame.shape, frame.cell(u, t, top), up);
    const cell = frame.cell(u, t, kept);
    offer(cell, up, look);
    // A ridge block slopes by its sides.
    for (const step of SIDE_STEPS) offer(cell, sideFace(frame, step), look);
}

/** The walls of what stands beside a column come down with the slope, in their own look. */
function looksFromStanding(frame, { u, t, top, kept }, offer) {
    for (const step of kept > top ? SIDE_STEPS : []) {
        const [wallU, wallT] = [u + step[0], t + step[1]];
        if (!frame.has(wallU, wallT, top - 1)) continue;
        const [wall, face] = [frame.cell(wallU, wallT, top - 1), sideFace(frame, step) ^ 1];
        if (tiltOf(frame, wall, face) !== 0) continue;
        const look = lookOf(frame.shape, wall, face);
        for (let w = top; w < kept; w++) offer(frame.cell(wallU, wallT, w), face, look, 0);
    }
}

/** On a steep ring, each side of the column takes the look of the wall that it is behind. */
const looksFromWalls =
    (run) =>
    (frame, { u, t, kept, floor, distance }, offer) => {
        for (const step of SIDE_STEPS) {
            const [wallU, wallT] = [u + step[0] * distance, t + step[1] * distance];
            const face = sideFace(frame, step);
            for (let w = kept; w < Math.min(floor, kept + run); w++) {
                const wall = frame.cell(wallU, wallT, w);
                if (!isExposed(frame.shape, wall, face)) continue;
                offer(frame.cell(u, t, w), face, lookOf(frame.shape, wall, face));
            }
        }
    };

/** A job that makes a Cut. The faces that it uncovers take the look of those that they replace. */
export function* carve(edit, frame, { columns, moves }, { run, isSteep }) {
    const { shape } = frame;
    const up = frame.faceBehind(W);

    const repaints = [];
    /** The face takes the look if it does not show now, and then shows with that tilt. */
    function offer(cell, face, look, tilt = 1) {
        const own = lookOf(shape, cell, face);
        if (own.colour === 0 || look.colour === 0) return;
        if (own.colour === look.colour && own.tile === look.tile) return;
        if (tiltOf(frame, cell, face) === null) repaints.push({ cell, face, look, tilt });
    }
    const offerLooks = isSteep ? looksFromWalls(run) : looksFromAbove;
    const gone = new Map();
    yield* overItems(columns, (column) => {
        offerLooks(frame, column, offer);
        looksFromStanding(frame, column, offer);
        for (let w = column.top; w < column.kept; w++) {
            const cell = frame.cell(column.u, column.t, w);
            listCell(gone, cell[0], cell[1], cell[2]);
        }
    });

    yield* removingBlocks(edit, shape.objectId, gone);
    yield* moveWhereValid(edit, shape.objectId, moves);

    const twisted = [];
    yield* overItems(isSteep ? [] : columns, ({ u, t, kept }) => {
        const drop = (dt) => frame.shift(u, t + dt, kept, W) - frame.shift(u + 1, t + dt, kept, W);
        if (drop(0) !== drop(1)) twisted.push(frame.cell(u, t, kept));
    });
    yield* creaseValleys(edit, shape.objectId, twisted, up);

    const paint = lookPainter(edit, shape);
    yield* overItems(repaints, ({ cell, face, look, tilt }) => {
        if (tiltOf(frame, cell, face) === tilt) paint(cell, face, look);
    });
}
