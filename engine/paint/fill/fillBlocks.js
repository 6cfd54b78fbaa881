import { asPart } from '../../jobs.js';
import { cellAt, cellIndex, chunkKeyAt, chunkOrigin } from '../../project/lattice.js';
import { Refusal } from '../../Refusal.js';
import { countListed, listBits } from '../../geometry/chunkLists.js';
import { folded } from '../ink/ink.js';
import { patternOf } from '../ink/patterns.js';
import { joinedMask } from '../../blocks/joinedMask.js';
import { listMask } from '../../blocks/mask.js';

/** The most blocks that one fill recolours, not counting their mirror images. */
const FILL_BLOCK_LIMIT = 2 ** 19;

const BLOCKS_A_TURN = 1024;

const listCell = (lists, [x, y, z]) => listBits(lists, chunkKeyAt(x, y, z), cellIndex(x, y, z), 1);

function* blocksFrom(project, { surface: { objectId, shape }, x, y, z }, keepToFace) {
    if (keepToFace) return new Map([[chunkKeyAt(x, y, z), [cellIndex(x, y, z)]]]);
    const colour = shape.colour(x, y, z);
    const mask = yield* joinedMask(project, objectId, [x, y, z], {
        colour,
        limit: FILL_BLOCK_LIMIT,
    });
    if (mask === null) throw new Refusal('painting.tooManyBlocks', { limit: FILL_BLOCK_LIMIT });
    return yield* asPart(listMask(mask), 1, 1);
}

/** A job that recolours whole blocks. Stripes and speckle then count in blocks, not in texels. */
export function* fillBlocks(edit, face, { colour, stencil, keepToFace }, mirror) {
    if (colour === null || stencil?.kind === 'tile') throw new Refusal('painting.blocksNeedColour');
    const { objectId, shape } = face.surface;
    const lists = yield* asPart(blocksFrom(edit.project, face, keepToFace), 0, 0.3);
    const index = edit.colourIndex(colour);
    const pattern = stencil && patternOf(stencil, colour);

    function isCovered(cell) {
        if (mirror !== null) cell[mirror.axis] = folded(cell[mirror.axis], mirror.spanOf(objectId));
        return pattern.covers(cell[0], cell[1], cell[2], face.direction);
    }

    function recolour(key, indexes) {
        const origin = chunkOrigin(key);
        const covered = pattern ? indexes.filter((at) => isCovered(cellAt(origin, at))) : indexes;
        edit.setBlocks(objectId, key, covered, index);
        if (mirror === null) return;
        const images = new Map();
        for (const at of covered) {
            const image = mirror.cellOpposite(objectId, cellAt(origin, at));
            if (shape.has(image[0], image[1], image[2])) listCell(images, image);
        }
        images.forEach((list, imageKey) => edit.setBlocks(objectId, imageKey, list, index));
    }

    const total = countListed(lists);
    let done = 0;
    for (const [key, indexes] of lists) {
        for (let at = 0; at < indexes.length; at += BLOCKS_A_TURN) {
            yield 0.3 + (0.7 * (done + at)) / total;
            recolour(key, indexes.slice(at, at + BLOCKS_A_TURN));
        }
        done += indexes.length;
    }
}
