import { readOffsets } from '../geometry/blockOffsets.js';
import { blockValidity, VALID } from '../geometry/blockValidity.js';
import { createLatticeMap } from '../geometry/latticeMap.js';
import { asPart, inBatches } from '../jobs.js';
import { CORNER_STEPS, offsetAlong, packOffset } from '../project/lattice.js';
import { volumeOf } from '../project/project.js';
import { storedShape } from '../project/shape.js';
import { roundFromZero } from '../vector.js';

const SHARES = 12;
const BATCH = 64;

/** Takes a move one share nearer to no offset, and after that back to the offset that it had. */
function backOff(move) {
    move.share--;
    const along = (axis) => roundFromZero((offsetAlong(move.goal, axis) * move.share) / SHARES);
    move.offset = move.share < 0 ? move.before : packOffset(along(0), along(1), along(2));
}

function isValid({ offsets, moves }) {
    for (let at = 0; at < 8; at++) if (moves[at] !== undefined) offsets[at] = moves[at].offset;
    return blockValidity(offsets) === VALID;
}

/** A job that backs off the corners of invalid blocks, all in step, so that no order favours a side. */
function* repair(blocks) {
    for (let suspects = blocks, done = 0; suspects.length > 0; done = 0.9) {
        const blamed = new Set();
        const check = (from, to) => {
            for (const block of suspects.slice(from, to)) {
                if (isValid(block)) continue;
                for (const move of block.moves) if (move?.share >= 0) blamed.add(move);
            }
        };
        yield* asPart(inBatches(suspects.length, check, BATCH), done, 0.9);
        const next = new Set();
        for (const move of blamed) {
            backOff(move);
            for (const block of move.blocks) next.add(block);
            yield 0.9;
        }
        suspects = [...next];
    }
}

/**
 * A job that moves corners, each `{ x, y, z, goal }`, as near to their goal offsets as leaves every
 * block valid and none flat. It gives how many it moved.
 */
export function* moveCorners(edit, objectId, corners) {
    const { chunks } = volumeOf(edit.project, objectId);
    const shape = storedShape(edit.project, objectId);
    const moves = createLatticeMap();
    const blockMap = createLatticeMap();
    const blocks = [];

    function blockAt(x, y, z) {
        let block = blockMap.get(x, y, z);
        if (block !== undefined) return block;
        block = { offsets: [0, 0, 0, 0, 0, 0, 0, 0], moves: new Array(8) };
        readOffsets(chunks, x, y, z, block.offsets);
        blockMap.set(x, y, z, block);
        blocks.push(block);
        return block;
    }

    function addMove({ x, y, z, goal }) {
        const before = shape.offset(x, y, z);
        const move = { before, goal, offset: goal, share: goal === 0 ? 0 : SHARES, blocks: [] };
        moves.set(x, y, z, move);
        CORNER_STEPS.forEach((step, corner) => {
            if (!shape.has(x - step[0], y - step[1], z - step[2])) return;
            const block = blockAt(x - step[0], y - step[1], z - step[2]);
            block.moves[corner] = move;
            move.blocks.push(block);
        });
    }

    const addMoves = (from, to) => corners.slice(from, to).forEach(addMove);
    yield* asPart(inBatches(corners.length, addMoves, BATCH), 0, 0.25);
    yield* asPart(repair(blocks), 0.25, 1);
    let count = 0;
    for (const [key, byIndex] of moves.chunks) {
        const moved = [...byIndex].filter(([, { offset, before }]) => offset !== before);
        if (moved.length === 0) continue;
        edit.setOffsets(
            objectId,
            key,
            moved.map(([index]) => index),
            moved.map(([, { offset }]) => offset),
        );
        count += moved.length;
        yield 1;
    }
    return count;
}
