import { volumeOf } from '../project/project.js';
import { storedShape } from '../project/shape.js';
import { readOffsets } from './blockOffsets.js';
import { latticePlane, SQUARE } from './plane.js';

/**
 * The blocks that share a moved corner, grouped by shape so that a wide push has few to judge.
 * A group is `{ offsets, moved, cells }`: eight offsets, a bit for each corner that moves, and a
 * flat x, y, z list.
 */
export function reshapedBlocks(project, { objectId, cell }, axis, corners) {
    const { first, second, locate } = latticePlane(cell, axis);
    const { chunks } = volumeOf(project, objectId);
    const { has } = storedShape(project, objectId);
    const cornerBits = [0, 1 << first, 1 << second, (1 << first) | (1 << second)].map(
        (at) => 1 << at,
    );

    // For each cell on the plane's high side, which of its corners move.
    const columns = new Map();
    corners.offsets.forEach((_, key) => {
        for (let at = 0; at < 4; at++) {
            const column = key - SQUARE[at];
            columns.set(column, (columns.get(column) ?? 0) | cornerBits[at]);
        }
    });

    const groups = new Map();
    const offsets = [0, 0, 0, 0, 0, 0, 0, 0];
    let group = null;

    function groupOf(isPushed, moved) {
        let isSame = group !== null && group.moved === moved && group.isPushed === isPushed;
        for (let at = 0; at < 8 && isSame && isPushed; at++)
            isSame = group.offsets[at] === offsets[at];
        if (isSame) return group;
        const name = isPushed ? `${moved} ${offsets.join()}` : moved;
        if (!groups.has(name)) {
            const own = offsets.map((offset) => (isPushed ? offset : 0));
            groups.set(name, { offsets: own, isPushed, moved, cells: [] });
        }
        return groups.get(name);
    }

    for (const below of [0, 1]) {
        const level = corners.level - below;
        columns.forEach((bits, key) => {
            const at = locate(key, level);
            if (!has(at[0], at[1], at[2])) return;
            group = groupOf(
                readOffsets(chunks, at[0], at[1], at[2], offsets),
                bits << (below << axis),
            );
            group.cells.push(at[0], at[1], at[2]);
        });
    }
    return [...groups.values()];
}
