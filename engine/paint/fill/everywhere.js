import { isLocked } from '../../history/locks.js';
import { asPart } from '../../jobs.js';
import { forEachBit, NO_ROWS, readCells } from '../../project/chunk.js';
import { CHUNK_ROWS, tileCellIndex } from '../../project/lattice.js';
import { isShownSolid, objectsInOrder, volumeOf } from '../../project/project.js';
import { colourCounts } from '../../project/usedColours.js';
import { createSurface } from '../surface/surface.js';
import { addToRegion, matcherFor } from './flood.js';

const BLOCKS_A_TURN = 128;
const OBJECTS_A_TURN = 1024;

/** A job: the objects that Everywhere changes, and those `spared` as locked or out of sight. */
export function* objectsInReach(project) {
    const [reached, spared] = [[], []];
    let count = 0;
    for (const object of objectsInOrder(project)) {
        if (count++ % OBJECTS_A_TURN === 0) yield 0;
        if (object.isCutter) continue;
        const isReached = isShownSolid(project, object) && !isLocked(project, object);
        (isReached ? reached : spared).push(object);
    }
    return { reached, spared };
}

/** A job that gives whether any block or texel of these objects has a palette index. */
export function* hasColour(project, objects, index) {
    const { blocks, texels } = yield* colourCounts(project, objects);
    return blocks[index] + texels[index] > 0;
}

/**
 * The blocks of a chunk that may show a colour, or any for null: painted ones, and its own that are
 * not buried.
 */
function candidatesIn(chunk, colour, mayBeCut) {
    const slot = chunk.table.indexOf(colour);
    const found = new Set(Array.from(chunk.tiles.keys(), tileCellIndex));
    if (slot < 0 && colour !== null) return found;
    const { rows, slots } = readCells(chunk);
    const inner = mayBeCut ? NO_ROWS : rows;
    const outer = new Int32Array(CHUNK_ROWS);
    for (let row = 0; row < CHUNK_ROWS; row++) {
        const isAtBorder = (row & 31) === 0 || (row & 31) === 31;
        const around = inner[row - 1] & inner[row + 1] & inner[row - 32] & inner[row + 32];
        outer[row] =
            rows[row] & ~(isAtBorder ? 0 : around & (inner[row] << 1) & (inner[row] >>> 1));
    }
    forEachBit(outer, (index) => (colour === null || slots[index] === slot) && found.add(index));
    return found;
}

function* addTexelsShowing(region, surface, chunk, colour, openOn, mayBeCut) {
    const [left, bottom, back] = chunk.origin;
    let done = 0;
    for (const index of candidatesIn(chunk, colour, mayBeCut)) {
        const [x, y, z] = [left + (index & 31), bottom + ((index >> 5) & 31), back + (index >> 10)];
        for (let direction = 0; direction < 6; direction++) {
            const face = surface.faceAt(x, y, z, direction);
            if (face === null) continue;
            for (const faceChart of face.faceCharts) {
                const rows = openOn(faceChart);
                if (rows?.some(Boolean)) addToRegion(region, face, rows);
            }
        }
        if (++done % BLOCKS_A_TURN === 0) yield 0;
    }
    yield 1;
}

/**
 * A job that gives the region of all the texels of some objects that show a palette index, or any
 * for null. It gives null as soon as that has more than `limit` faces.
 */
export function* regionShowing(project, objects, colour, limit) {
    const region = new Map();
    const openOn = matcherFor(colour === null ? null : new Set([colour]));
    const cutIds = new Set([...project.objects.values()].flatMap(({ cutTargets }) => cutTargets));
    const share = 1 / objects.reduce((sum, { id }) => sum + volumeOf(project, id).chunks.size, 0);
    let done = 0;
    for (const { id } of objects) {
        const surface = createSurface(project, id);
        for (const chunk of volumeOf(project, id).chunks.values()) {
            const job = addTexelsShowing(region, surface, chunk, colour, openOn, cutIds.has(id));
            yield* asPart(job, done, (done += share));
            if (region.size > limit) return null;
        }
    }
    return region;
}
