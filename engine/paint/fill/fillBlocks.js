import { joinedMask } from '../../blocks/joinedMask.js';
import { listMask } from '../../blocks/mask.js';
import { asPart } from '../../jobs.js';
import { cellAt, cellIndex, chunkKeyAt, chunkOrigin } from '../../project/lattice.js';
import { Refusal } from '../../Refusal.js';
import { countListed, listBits } from '../../geometry/chunkLists.js';
import { createMixer } from '../ink/mixer.js';
import { patternIn, patternOf } from '../ink/patterns.js';

/** The most blocks that one fill recolours, not counting their mirror images. */
const FILL_BLOCK_LIMIT = 2 ** 19;

const BLOCKS_A_TURN = 1024;

const listCell = (lists, [x, y, z]) => listBits(lists, chunkKeyAt(x, y, z), cellIndex(x, y, z), 1);

/** A job that recolours whole blocks. Stripes and speckle then count in blocks, not in texels. */
export function* fillBlocks(edit, { surface, x, y, z, direction }, settings, mirror) {
    const { colour, stencil } = settings;
    if (colour === null || ['tile', 'edges'].includes(stencil?.kind)) {
        throw new Refusal('painting.blocksNeedColour');
    }
    const { objectId, shape, transform } = surface;
    const tapped = shape.colour(x, y, z);
    const search = joinedMask(edit.project, objectId, [x, y, z], {
        colour: tapped,
        limit: FILL_BLOCK_LIMIT,
    });
    const mask = yield* asPart(search, 0, 0.25);
    if (mask === null) throw new Refusal('painting.tooManyBlocks', { limit: FILL_BLOCK_LIMIT });
    const lists = yield* asPart(listMask(mask), 0.25, 0.3);
    const index = createMixer(edit, settings)(tapped, tapped, edit.colourIndex(colour), 0);
    const covers = stencil && patternIn(transform, patternOf(stencil, colour));

    function isCovered(cell) {
        mirror?.fold(objectId, cell, 1);
        return covers(cell, direction);
    }

    function recolour(key, indexes) {
        const origin = chunkOrigin(key);
        const covered = covers ? indexes.filter((at) => isCovered(cellAt(origin, at))) : indexes;
        edit.setBlocks(objectId, key, covered, index);
        if (mirror === null) return;
        const images = new Map();
        for (const at of covered) {
            for (const { cell } of mirror.blocksOpposite(surface, cellAt(origin, at)))
                listCell(images, cell);
        }
        images.forEach((list, imageKey) => edit.setBlocks(objectId, imageKey, list, index));
    }

    const total = countListed(lists);
    const batch = BLOCKS_A_TURN >> (mirror?.axes.length ?? 0);
    let done = 0;
    for (const [key, indexes] of lists) {
        for (let at = 0; at < indexes.length; at += batch) {
            yield 0.3 + (0.7 * (done + at)) / total;
            recolour(key, indexes.slice(at, at + batch));
        }
        done += indexes.length;
    }
    if (index !== tapped) mirror?.end([objectId]);
}
