import { spanMask } from '../bits.js';
import { rowsAfterCuts } from '../cuts/cuts.js';
import { chunkBounds } from '../project/bounds.js';
import { CHUNK_SIZE } from '../project/lattice.js';
import { mayBePushed } from '../geometry/blockOffsets.js';
import { castBlock, castCube, SEAM } from './castBlock.js';
import { rayBox } from './rayBox.js';

/** Casts at the blocks within `margin` of `cell`: all of them, or the side that a step uncovered. */
function castAround(cast, chunk, rows, cell, margin, axis, step) {
    const shift = step * margin;
    const x = cell[0] + (axis === 0 ? shift : 0);
    const y = cell[1] + (axis === 1 ? shift : 0);
    const z = cell[2] + (axis === 2 ? shift : 0);
    const marginX = axis === 0 ? 0 : margin;
    const marginY = axis === 1 ? 0 : margin;
    const marginZ = axis === 2 ? 0 : margin;
    if (x + marginX < 0 || x - marginX > 31) return;
    const mask = spanMask(x > 0 ? x - marginX : 0, x < 31 ? x + marginX + 1 : CHUNK_SIZE);
    const { origin } = chunk;
    for (let atZ = z - marginZ; atZ <= z + marginZ; atZ++) {
        for (let atY = y - marginY; atY <= y + marginY; atY++) {
            if ((atY | atZ) & ~31) continue;
            for (let bits = rows[atY | (atZ << 5)] & mask; bits !== 0; bits &= bits - 1) {
                // lowestBit, inlined for speed.
                const blockX = origin[0] + 31 - Math.clz32(bits & -bits);
                if (margin === 0) castCube(cast, blockX, origin[1] + atY, origin[2] + atZ);
                else castBlock(cast, blockX, origin[1] + atY, origin[2] + atZ);
            }
        }
    }
}

/**
 * Walks the ray through a chunk cell by cell: the 3D DDA of Amanatides and Woo. A pushed block can
 * stand a cell outside its own, so near pushes the walk has a margin of one cell.
 */
export function castChunk(cast, project, chunk) {
    const { ray, chunks } = cast;
    const { min, max } = chunkBounds(chunk);
    const margin = mayBePushed(chunks, chunk.key) ? 1 : 0;
    const span = rayBox(ray, min, max, margin + SEAM);
    if (span === null || span.enter >= cast.nearest.distance) return;
    const rows = rowsAfterCuts(project, cast.shape.objectId, chunk);

    const cell = [0, 0, 0];
    const nextWall = [0, 0, 0];
    for (let axis = 0; axis < 3; axis++) {
        const speed = ray.direction[axis];
        const from = ray.origin[axis] - chunk.origin[axis];
        cell[axis] = Math.floor(from + speed * span.enter);
        nextWall[axis] = speed === 0 ? Infinity : (cell[axis] + (speed > 0 ? 1 : 0) - from) / speed;
    }
    castAround(cast, chunk, rows, cell, margin, -1, 0);
    for (;;) {
        let axis = nextWall[0] < nextWall[1] ? 0 : 1;
        if (nextWall[2] < nextWall[axis]) axis = 2;
        if (nextWall[axis] > span.exit || nextWall[axis] > cast.nearest.distance) return;
        const step = ray.direction[axis] > 0 ? 1 : -1;
        cell[axis] += step;
        nextWall[axis] += step / ray.direction[axis];
        castAround(cast, chunk, rows, cell, margin, axis, step);
    }
}
