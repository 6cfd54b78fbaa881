import { cellAt, chunkOrigin, tileCellIndex, tileFace } from '../project/lattice.js';
import { remembered } from '../remembered.js';

const START = { cells: 0, offsets: 0, tiles: new Map() };

/** What each place held before the triples of a log from `from` on. */
function firstValues(writes, from) {
    const values = new Map();
    for (let at = writes.length - 3; at >= from; at -= 3) values.set(writes[at], writes[at + 1]);
    return values;
}

function rewindLog(edit, log, mark) {
    const { objectId, key } = log;
    const byColour = new Map();
    firstValues(log.cells, mark.cells).forEach((colour, index) =>
        remembered(byColour, colour, () => []).push(index),
    );
    byColour.forEach((indexes, colour) => edit.setBlocks(objectId, key, indexes, colour));
    const offsets = firstValues(log.offsets, mark.offsets);
    edit.setOffsets(objectId, key, [...offsets.keys()], [...offsets.values()]);
    log.tiles.forEach(({ before }, tile) => {
        const cell = cellAt(chunkOrigin(key), tileCellIndex(tile));
        edit.setTile(
            objectId,
            ...cell,
            tileFace(tile),
            mark.tiles.has(tile) ? mark.tiles.get(tile) : before,
        );
    });
    // The writes and their reversal cancel out.
    log.cells.length = mark.cells;
    log.offsets.length = mark.offsets;
}

/**
 * Gives a job that takes back the blocks, corners and tiles that an edit writes to an object from
 * now on.
 */
export function savepoint(edit, objectId) {
    const logs = edit.claim(objectId);
    const marks = new Map();
    logs.forEach(({ cells, offsets, tiles, chunk }, key) => {
        const now = new Map([...tiles.keys()].map((tile) => [tile, chunk.tiles.get(tile) ?? null]));
        marks.set(key, { cells: cells.length, offsets: offsets.length, tiles: now });
    });
    return function* rewind() {
        for (const log of logs.values()) {
            rewindLog(edit, log, marks.get(log.key) ?? START);
            yield 1;
        }
    };
}
