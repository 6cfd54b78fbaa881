import { spanMask } from '../bits.js';
import { rowsAfterCuts } from '../cuts/cuts.js';
import { chunkBounds } from '../project/bounds.js';
import { CHUNK_SIZE } from '../project/lattice.js';
import { mayBePushed } from '../geometry/blockOffsets.js';
import { castBlock, castCube, SEAM } from './castBlock.js';
import { rayBox } from './rayBox.js';

/** Casts at the blocks within `reach` of `cell`: all of them, or the side that a step uncovered. */
function castAround(cast, chunk, rows, cell, reach, axis, step) {
    const shift = step * reach;
    const x = cell[0] + (axis === 0 ? shift : 0);
    const y = cell[1] + (axis === 1 ? shift : 0);
    const z = cell[2] + (axis === 2 ? shift : 0);
    const reachX = axis === 0 ? 0 : reach;
    const reachY = axis === 1 ? 0 : reach;
    const reachZ = axis === 2 ? 0 : reach;
    if (x + reachX < 0 || x - reachX > 31) return;
    const mask = spanMask(x > 0 ? x - reachX : 0, x < 31 ? x + reachX + 1 : CHUNK_SIZE);
    const { origin } = chunk;
    for (let atZ = z - reachZ; atZ <= z + reachZ; atZ++) {
        for (let atY = y - reachY; atY <= y + reachY; atY++) {
            if ((atY | atZ) & ~31) continue;
            for (let bits = rows[atY | (atZ << 5)] & mask; bits !== 0; bits &= bits - 1) {
                // lowestBit, inlined for speed.
                const blockX = origin[0] + 31 - Math.clz32(bits & -bits);
                if (reach === 0) castCube(cast, blockX, origin[1] + atY, origin[2] + atZ);
                else castBlock(cast, blockX, origin[1] + atY, origin[2] + atZ);
            }
        }
    }
}

/** Walks the ray through a chunk cell by cell. The chunk is opened only if the ray gets to it. */
export function castChunk(cast, project, chunk) {
    const { ray, chunks } = cast;
    const { min, max } = chunkBounds(chunk);
    const reach = mayBePushed(chunks, chunk.key) ? 1 : 0;
    const span = rayBox(ray, min, max, reach + SEAM);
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
    castAround(cast, chunk, rows, cell, reach, -1, 0);
    for (;;) {
        let axis = nextWall[0] < nextWall[1] ? 0 : 1;
        if (nextWall[2] < nextWall[axis]) axis = 2;
        if (nextWall[axis] > span.exit || nextWall[axis] > cast.nearest.distance) return;
        const step = ray.direction[axis] > 0 ? 1 : -1;
        cell[axis] += step;
        nextWall[axis] += step / ray.direction[axis];
        castAround(cast, chunk, rows, cell, reach, axis, step);
    }
}
