import { lowestBit } from '../../bits.js';
import { rowsAfterCuts } from '../../cuts/cuts.js';
import { NO_ROWS } from '../../project/chunk.js';
import { FACE_NORMALS } from '../../project/lattice.js';
import { volumeOf } from '../../project/project.js';
import { mayBePushed } from '../../geometry/blockOffsets.js';
import { latticePlane, SIDE_STEPS } from '../../geometry/plane.js';
import {
    bitsBeside,
    countPoints,
    floodFill,
    wordRow,
    wordStart,
} from '../../geometry/planeBitset.js';
import { add } from '../../vector.js';

// Flooding over the edge map takes seconds to reach a fill's limit. Wide, bare planes can be
// counted 32 faces at a time, which is enough to refuse most such fills at once.

const WIDE = 1024;

/** Gives the function from a chunk to its rows, or to none if it has paint, pushes or other colours. */
function bareRowsFor(project, objectId, colour) {
    const { chunks } = volumeOf(project, objectId);
    const known = new Map();
    const isBare = ({ key, table, tiles }) =>
        tiles.size === 0 &&
        table.every((index) => index === 0 || index === colour) &&
        !mayBePushed(chunks, key);
    return (chunk) => {
        if (!known.has(chunk)) {
            known.set(chunk, isBare(chunk) ? rowsAfterCuts(project, objectId, chunk) : NO_ROWS);
        }
        return known.get(chunk);
    };
}

/** Some of the faces that lie over the edges of a plane's `bitset`, as `[cell, direction]`. */
function facesBeyond({ has }, plane, bitset, level, direction) {
    const faces = [];
    bitset.forEach((bits, key) => {
        for (let side = 0; side < 4; side++) {
            const rim = bits & ~bitsBeside(bitset, key, SIDE_STEPS[side]);
            if (rim === 0) continue;
            const cell = [...plane.locate(wordStart(key) + lowestBit(rim), wordRow(key), level)];
            const toward = 2 * (side < 2 ? plane.first : plane.second) + 1 - (side & 1);
            const next = add(cell, FACE_NORMALS[toward]);
            const above = add(next, FACE_NORMALS[direction]);
            if (!has(...next)) faces.push([cell, toward]);
            else if (has(...above)) faces.push([above, toward ^ 1]);
        }
    });
    return faces;
}

/** A job that gives a count of faces that a fill from one is sure to reach: Infinity past `limit`. */
export function* leastFaces(project, { surface, x, y, z, direction }, crossesEdges, limit) {
    const { objectId, shape } = surface;
    const { chunks } = volumeOf(project, objectId);
    const shownRows = (chunk) => rowsAfterCuts(project, objectId, chunk);
    const bareRows = bareRowsFor(project, objectId, shape.colour(x, y, z));
    const planes = [0, 1, 2].map(latticePlane);
    const unfoundByPlane = new Map();
    const waiting = [[[x, y, z], direction]];
    let count = 0;
    while (waiting.length > 0) {
        const [cell, facing] = waiting.pop();
        const plane = planes[facing >> 1];
        const level = cell[plane.axis];
        const bare = plane.filledReader(chunks, bareRows, level);
        const covered = plane.filledReader(chunks, shownRows, level + (facing & 1 ? -1 : 1));
        const exposed = (key) => bare(key) & ~covered(key);
        const name = 8 * level + facing;
        if (!unfoundByPlane.has(name)) unfoundByPlane.set(name, new Map());
        const start = [cell[plane.first], cell[plane.second]];
        const bitset = floodFill(start, exposed, limit - count, unfoundByPlane.get(name));
        if (bitset === null) return Infinity;
        const found = countPoints(bitset);
        count += found;
        if (!crossesEdges || found < WIDE) continue;
        for (const face of facesBeyond(shape, plane, bitset, level, facing)) waiting.push(face);
        yield 0;
    }
    return count;
}
