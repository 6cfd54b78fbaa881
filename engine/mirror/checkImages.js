import { mayBePushed } from '../geometry/blockOffsets.js';
import { INVALID, VALID } from '../geometry/blockValidity.js';
import { hasBlock, validityAt } from '../geometry/fitCorners.js';
import { openChunk } from '../project/chunk.js';
import {
    cellAt,
    cellIndex,
    CHUNK_ROWS,
    chunkKeyAt,
    chunkOrigin,
    CORNER_STEPS,
} from '../project/lattice.js';
import { volumeOf } from '../project/project.js';
import { Refusal } from '../Refusal.js';
import { remembered } from '../remembered.js';
import { removeBlocks } from '../sculpt/removeBlocks.js';
import { lowestBit } from '../bits.js';

const rowsIn = (mask, key) => remembered(mask, key, () => new Int32Array(CHUNK_ROWS));

function markCellsAround(mask, key, corners) {
    const own = rowsIn(mask, key);
    const origin = chunkOrigin(key);
    for (const index of corners) {
        if (index & 31 && index & (31 << 5) && index >> 10) {
            const bits = 3 << (index - 1);
            const row = index >> 5;
            own[row] |= bits;
            own[row - 1] |= bits;
            own[row - 32] |= bits;
            own[row - 33] |= bits;
            continue;
        }
        const corner = cellAt(origin, index);
        for (const step of CORNER_STEPS) {
            const [x, y, z] = [corner[0] - step[0], corner[1] - step[1], corner[2] - step[2]];
            rowsIn(mask, chunkKeyAt(x, y, z))[cellIndex(x, y, z) >> 5] |= 1 << x;
        }
    }
}

/**
 * A job that judges the blocks that a Pass added or reshaped, and gives whether its work can stand.
 * Flat blocks go, as after a push, and so do new ones that the corners on their side would spoil.
 * If a block and its image are both spoilt, the edit has run into its own image, and is refused.
 */
export function* checkImages(pass) {
    const { edit, objectId, axis, span, born, moved } = pass;
    const { chunks } = volumeOf(edit.project, objectId);
    const suspects = new Map();
    for (const [key, indexes] of born) {
        if (!mayBePushed(chunks, key)) continue;
        const rows = rowsIn(suspects, key);
        for (const index of indexes) rows[index >> 5] |= 1 << index;
        yield 1;
    }
    const isBorn = new Map([...suspects].map(([key, rows]) => [key, new Int32Array(rows)]));
    for (const [key, corners] of moved) {
        markCellsAround(suspects, key, corners);
        yield 1;
    }

    const removed = new Map();
    let judged = 0;
    for (const [key, marks] of suspects) {
        if (!chunks.get(key)?.count) continue;
        const { rows, origin } = openChunk(chunks.get(key));
        for (let row = 0; row < CHUNK_ROWS; row++) {
            for (let bits = marks[row] & rows[row]; bits !== 0; bits &= bits - 1) {
                if (++judged % 128 === 0) yield 1;
                const index = (row << 5) | lowestBit(bits);
                const cell = cellAt(origin, index);
                const validity = validityAt(chunks, cell[0], cell[1], cell[2]);
                if (validity === VALID) continue;
                cell[axis] = span - 1 - cell[axis];
                const isAlike =
                    hasBlock(chunks, ...cell) && validityAt(chunks, ...cell) === validity;
                if (isAlike && validity === INVALID) throw new Refusal('mirror.clash');
                const isNew = (isBorn.get(key)?.[row] & (1 << index)) !== 0;
                if (validity === INVALID && !isNew) return false;
                if (isNew && !isAlike) pass.isPartial = true;
                remembered(removed, key, () => []).push(index);
            }
        }
    }
    removeBlocks(edit, objectId, removed);
    return true;
}
