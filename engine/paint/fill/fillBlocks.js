import { cellIndex, CHUNK_ROWS, chunkKeyAt, FACE_NORMALS } from '../../project/lattice.js';
import { paletteIndex } from '../../project/palette.js';
import { Refusal } from '../../Refusal.js';
import { folded } from '../ink/ink.js';
import { patternOf } from '../ink/patterns.js';

/** The most blocks that one fill recolours, not counting their mirror images. */
const FILL_BLOCK_LIMIT = 2 ** 19;

const BLOCKS_A_TURN = 512;

/** A job that gives the blocks of one colour joined to a face's, as a flat list of x, y, z. */
function* joinedBlocks({ surface: { shape }, x, y, z }) {
    const colour = shape.colour(x, y, z);
    const seenByChunk = new Map();
    const cells = [];
    let chunkX, chunkY, chunkZ, seen;

    function consider(x, y, z) {
        if (x >> 5 !== chunkX || y >> 5 !== chunkY || z >> 5 !== chunkZ) {
            chunkX = x >> 5;
            chunkY = y >> 5;
            chunkZ = z >> 5;
            const key = chunkKeyAt(x, y, z);
            if (!seenByChunk.has(key)) seenByChunk.set(key, new Int32Array(CHUNK_ROWS));
            seen = seenByChunk.get(key);
        }
        const row = cellIndex(x, y, z) >> 5;
        if (seen[row] & (1 << (x & 31))) return;
        seen[row] |= 1 << (x & 31);
        if (shape.colour(x, y, z) === colour) cells.push(x, y, z);
    }

    consider(x, y, z);
    for (let at = 0; at < cells.length; at += 3) {
        if (cells.length > 3 * FILL_BLOCK_LIMIT) {
            throw new Refusal('painting.tooManyBlocks', { limit: FILL_BLOCK_LIMIT });
        }
        if (at % (3 * BLOCKS_A_TURN) === 0) yield (0.5 * at) / (at + 60000);
        for (let direction = 0; direction < 6; direction++) {
            const step = FACE_NORMALS[direction];
            consider(cells[at] + step[0], cells[at + 1] + step[1], cells[at + 2] + step[2]);
        }
    }
    return cells;
}

/** A job that recolours whole blocks. Stripes and speckle then count in blocks, not in texels. */
export function* fillBlocks(edit, face, { colour, stencil, keepToFace }, mirror) {
    if (colour === null || stencil?.kind === 'tile') throw new Refusal('painting.blocksNeedColour');
    const { objectId, shape } = face.surface;
    const cells = keepToFace ? [face.x, face.y, face.z] : yield* joinedBlocks(face);
    const index = paletteIndex(edit.project.palette, colour);
    const pattern = stencil && patternOf(stencil, colour);

    function isCovered(cell) {
        if (mirror !== null) cell[mirror.axis] = folded(cell[mirror.axis], mirror.spanOf(objectId));
        return pattern.covers(cell[0], cell[1], cell[2], face.direction);
    }

    for (let at = 0; at < cells.length; at += 3) {
        if (at % (3 * BLOCKS_A_TURN) === 0) yield 0.5 + (0.5 * at) / cells.length;
        if (pattern && !isCovered(cells.slice(at, at + 3))) continue;
        edit.setBlock(objectId, cells[at], cells[at + 1], cells[at + 2], index);
        if (mirror === null) continue;
        const [x, y, z] = mirror.cellOpposite(objectId, cells.slice(at, at + 3));
        if (shape.has(x, y, z)) edit.setBlock(objectId, x, y, z, index);
    }
}
