import { mayBePushed, someCellAround } from '../geometry/blockOffsets.js';
import { listCell } from '../geometry/chunkLists.js';
import { latticePlane, SQUARE } from '../geometry/plane.js';
import { countPoints, dilate, hasPoint, listPoints } from '../geometry/planeBitset.js';
import { overItems } from '../jobs.js';
import { objectSummary } from '../project/bounds.js';
import { chunkKeyAt, offsetAlong, packOffset } from '../project/lattice.js';
import { volumeOf } from '../project/project.js';
import { storedShape } from '../project/shape.js';
import { checkExtent } from './boxCells.js';
import { areaNormal, isExposed, lookOf, lookPainter } from './faceLook.js';
import { bendsSparedFace, moveWhereValid } from './moveWhereValid.js';
import { reachedCells } from './reach.js';
import { removingBlocks } from './removeBlocks.js';

// Row 0 holds the blocks whose faces are dragged, and row n is n blocks out from them. A row's
// corners are those on its outer side.

const CELLS_A_STEP = 256;

/** Works out an extrusion of the faces in reach. A drag may go in as far as `least`, under 0. */
export function planExtrude(project, element, reach) {
    const { objectId, cell, face, sides } = element;
    const plane = latticePlane(face >> 1);
    const { axis } = plane;
    const { min, max } = objectSummary(project, objectId).bounds;
    return {
        objectId,
        face,
        plane,
        cells: reachedCells(project, element, reach, plane),
        cellAt: (a, b, row) => [...plane.locate(a, b, cell[axis] + sides[axis] * row)],
        cornerAt: (a, b, row) => [
            ...plane.locate(a, b, cell[axis] + sides[axis] * row + (sides[axis] > 0 ? 1 : 0)),
        ],
        rowOf: (level) => (level - cell[axis]) * sides[axis],
        least: sides[axis] > 0 ? min[axis] - cell[axis] - 1 : cell[axis] - max[axis],
    };
}

const batchSize = (rows) => Math.ceil(CELLS_A_STEP / rows);

/** A job that calls `visit(a, b)` for each point of a bitset, where each takes in so many rows. */
function* overPoints(bitset, visit, rows = 1) {
    for (const word of bitset) {
        yield* overItems(listPoints(new Map([word])), (at) => visit(...at), batchSize(rows));
        yield 0;
    }
}

const componentsOf = (offset) => [0, 1, 2].map((axis) => offsetAlong(offset, axis));

/** A job that gives `{ a, b, offset }` for the pushed corners of the faces. */
function* pushedCorners(shape, { cells, cornerAt }) {
    const found = [];
    yield* overPoints(dilate(cells, SQUARE), (a, b) => {
        const offset = shape.offset(...cornerAt(a, b, 0));
        if (offset !== 0) found.push({ a, b, offset });
    });
    return found;
}

/** Gives the Move toward `wanted`, less any part that would bend a face beside the extrusion. */
function gentleMover(shape, { plane, cells, rowOf }, lastRow) {
    const isSpared = (...cell) =>
        rowOf(cell[plane.axis]) > lastRow ||
        !hasPoint(cells, cell[plane.first], cell[plane.second]);
    return (corner, wanted) => {
        const own = componentsOf(shape.offset(...corner));
        const allowed = (axis) =>
            wanted[axis] !== null && !bendsSparedFace(shape.has, isSpared, corner, axis);
        const offset = packOffset(
            ...own.map((value, axis) => (allowed(axis) ? wanted[axis] : value)),
        );
        return { corner, offset };
    };
}

function* addRows(edit, shape, plan, count) {
    const { objectId, face, plane, cells, cellAt, cornerAt } = plan;
    const { chunks } = volumeOf(edit.project, objectId);
    const sideFaces = [plane.first, plane.second].flatMap((axis) => [2 * axis, 2 * axis + 1]);
    const corners = yield* pushedCorners(shape, plan);
    // The corners of blocks that were there already keep any push that they have.
    const isTaken = (corner) =>
        shape.offset(...corner) !== 0 && someCellAround(...corner, shape.has);
    const listsByColour = new Map();
    const [nearPushes, painted] = [[], []];

    function extend(a, b) {
        const source = cellAt(a, b, 0);
        const key = chunkKeyAt(...source);
        // A collapsed face has no outline to continue.
        if (corners.length > 0 && areaNormal(shape, source, face)[plane.axis] === 0) return;
        const colour = shape.colour(...source);
        if (!listsByColour.has(colour)) listsByColour.set(colour, new Map());
        const isPainted = chunks.get(key).tiles.size > 0;
        for (let row = 1; row <= count; row++) {
            const cell = cellAt(a, b, row);
            if (shape.has(cell[0], cell[1], cell[2])) continue;
            listCell(listsByColour.get(colour), cell[0], cell[1], cell[2]);
            if (isPushedChunk(chunkKeyAt(cell[0], cell[1], cell[2]))) nearPushes.push(cell);
            if (isPainted) painted.push({ source, cell, isEnd: row === count });
        }
    }

    const pushedChunks = new Map();
    function isPushedChunk(key) {
        if (!pushedChunks.has(key)) pushedChunks.set(key, mayBePushed(chunks, key));
        return pushedChunks.get(key);
    }

    const wanted = [];
    yield* overPoints(cells, extend, count);
    yield* overItems(
        corners,
        ({ a, b, offset }) => {
            const end = componentsOf(offset);
            const outline = end.map((value, axis) => (axis === plane.axis ? 0 : value));
            for (let row = 0; row <= count; row++) {
                const corner = cornerAt(a, b, row);
                if (row === 0 || !isTaken(corner))
                    wanted.push([corner, row === count ? end : outline]);
            }
        },
        batchSize(count),
    );
    for (const [colour, lists] of listsByColour) {
        yield* overItems([...lists], (list) => edit.setBlocks(objectId, ...list, colour), 1);
    }
    const moveToward = gentleMover(shape, plan, count);
    const moves = [];
    yield* overItems(wanted, (target) => moves.push(moveToward(...target)));
    yield* moveWhereValid(edit, objectId, moves, nearPushes);

    yield* overItems(painted, ({ source, cell, isEnd }) => {
        for (const side of isEnd ? [...sideFaces, face] : sideFaces) {
            const tile = shape.tile(...source, side);
            if (tile === null || !isExposed(shape, cell, side)) continue;
            edit.setTile(objectId, ...cell, side, tile);
            if (side === face) edit.setTile(objectId, ...source, face, null);
        }
    });
}

function* removeRows(edit, shape, plan, count) {
    const { objectId, face, plane, cells, cellAt, cornerAt } = plan;
    const corners = yield* pushedCorners(shape, plan);
    const gone = new Map();
    const ends = [];
    yield* overPoints(
        cells,
        (a, b) => {
            const look = lookOf(shape, cellAt(a, b, 0), face);
            // It stops at a gap, so a doorway does not go on through the far wall.
            for (let row = 0; row >= -count; row--) {
                const cell = cellAt(a, b, row);
                if (!shape.has(cell[0], cell[1], cell[2])) return;
                if (row > -count) listCell(gone, cell[0], cell[1], cell[2]);
                else ends.push({ cell, look });
            }
        },
        count,
    );
    yield* removingBlocks(edit, objectId, gone);

    const moveToward = gentleMover(shape, plan, 0);
    const moves = [];
    yield* overItems(corners, ({ a, b, offset }) => {
        const tilt = componentsOf(offset).map((value, axis) =>
            axis === plane.axis ? value : null,
        );
        if (tilt[plane.axis] !== 0) moves.push(moveToward(cornerAt(a, b, -count), tilt));
    });
    yield* moveWhereValid(edit, objectId, moves);

    const paint = lookPainter(edit, shape);
    yield* overItems(ends, ({ cell, look }) => shape.has(...cell) && paint(cell, face, look));
}

/**
 * A job that moves the planned faces out by `blocks`, or in if that is under 0. The faces keep their
 * look and tilt, and new blocks continue the colours, outline and side paint of those behind them.
 */
export function* extrude(edit, plan, blocks) {
    edit.claim(plan.objectId);
    const count = Math.abs(Math.max(blocks, plan.least));
    if (count === 0) return;
    const end = plan.cornerAt(0, 0, blocks > 0 ? count : 0);
    checkExtent(end, countPoints(plan.cells) * count);
    const shape = storedShape(edit.project, plan.objectId);
    yield* (blocks > 0 ? addRows : removeRows)(edit, shape, plan, count);
}
