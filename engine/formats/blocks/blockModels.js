import { asPart, inTurn, overItems } from '../../jobs.js';
import { cutSignature, rowsAfterCuts } from '../../cuts/cuts.js';
import {
    boxCentre,
    boxToWorld,
    chunkBounds,
    joinBoxes,
    objectSummary,
    worldBox,
} from '../../project/bounds.js';
import { chunkRuns, createChunk, forEachBit, openChunk, writeCells } from '../../project/chunk.js';
import { cellAt, tileCellIndex } from '../../project/lattice.js';
import { cutShape } from '../../project/shape.js';
import { transformOf } from '../../project/transform.js';
import { Refusal } from '../../Refusal.js';
import { overChunks } from '../overChunks.js';
import { createColourVote } from './colourVote.js';
import { createOutsideColours } from './outsideColour.js';
import { enlarge, packed, shrink } from './resample.js';

// VOX and SCHEM hold unit blocks of one colour each.

/**
 * @typedef {object} BlockModel - An object in that form.
 * @property {object} object
 * @property {object} transform - Has scale 1.
 * @property {object[]} chunks - They may be the project's own, so they are never written to.
 */

const PAINTED_BLOCKS_A_STEP = 16;

/** A job that gives a chunk with its cuts made and its paint turned into block colours. */
function* plainChunk(project, shape, chunk, colourAt) {
    yield 0;
    const isCut = cutSignature(project, shape.objectId, chunk) !== '';
    if (!isCut && chunk.tiles.size === 0) return chunk;
    const { key, count, table } = chunk;
    const copy = { ...createChunk(key), count, table: [...table], runs: chunkRuns(chunk) };
    if (isCut) {
        const left = rowsAfterCuts(project, shape.objectId, chunk);
        const removed = openChunk(chunk).rows.map((bits, row) => bits & ~left[row]);
        forEachBit(removed, (index) => writeCells(copy, index, 1, 0));
    }
    let done = 0;
    for (const index of new Set([...chunk.tiles.keys()].map(tileCellIndex))) {
        const [x, y, z] = cellAt(chunk.origin, index);
        if (shape.has(x, y, z)) writeCells(copy, index, 1, colourAt(x, y, z));
        if (++done % PAINTED_BLOCKS_A_STEP === 0) yield done / chunk.tiles.size;
    }
    return packed(copy);
}

function* blockModelOf(project, object, middle, vote) {
    const shape = cutShape(project, object.id);
    const colourAt = createOutsideColours(project, object, shape, middle, vote);
    const plain = overChunks(project, object, (chunk) =>
        plainChunk(project, shape, chunk, colourAt),
    );
    const all = yield* asPart(plain, 0, object.scale === 1 ? 1 : 0.2);
    let chunks = all.filter(({ count }) => count > 0);
    if (object.scale > 1) chunks = yield* asPart(enlarge(chunks, object.scale), 0.2, 1);
    if (object.scale < 1) chunks = yield* asPart(shrink(chunks, object.scale, shape), 0.2, 1);
    const position = object.position.map(Math.round);
    return { object, transform: transformOf({ ...object, position, scale: 1 }), chunks };
}

/** The world box round some of a block model's chunks. */
export function boxRound({ transform }, chunks) {
    return boxToWorld(transform, chunks.map(chunkBounds).reduce(joinBoxes));
}

/** A job giving the `box` round objects and their `count` of blocks once scaled, before any cut. */
function* survey(project, objects) {
    const all = { box: null, count: 0 };
    yield* overItems(objects, (object) => {
        all.box = joinBoxes(all.box, worldBox(project, object));
        all.count += objectSummary(project, object.id).count * object.scale ** 3;
    });
    return all;
}

/**
 * A job that gives the `blockModels` of those objects that have blocks left, the `box` round them
 * and `warnings`. `checkBox` may refuse the box round the uncut objects, before any work is done.
 */
export function* toBlockModels(project, objects, blockLimit, checkBox) {
    const checkCount = (count) => {
        if (count > blockLimit) throw new Refusal('vox.exportTooManyBlocks', { limit: blockLimit });
    };
    const uncut = yield* asPart(survey(project, objects), 0, 0);
    if (uncut.box === null) throw new Refusal('vox.nothingLeft');
    checkBox?.(uncut.box);
    checkCount(uncut.count);

    const middle = boxCentre(uncut.box);
    const vote = createColourVote(project.palette);
    const blockModels = [];
    let box = null;
    let made = 0;
    function* addModel(object) {
        const blockModel = yield* blockModelOf(project, object, middle, vote);
        if (blockModel.chunks.length === 0) return;
        for (const chunk of blockModel.chunks) {
            // These are the slow part of what follows, and here they can yield.
            chunkRuns(chunk);
            chunkBounds(chunk);
            checkCount((made += chunk.count));
            yield 1;
        }
        blockModels.push(blockModel);
        box = joinBoxes(box, boxRound(blockModel, blockModel.chunks));
    }
    yield* inTurn(objects, addModel, ({ id }) => objectSummary(project, id).count);
    if (box === null) throw new Refusal('vox.nothingLeft');
    const warnings = [{ code: 'vox.blocksOnly', values: {} }];
    if (blockModels.some(({ object }) => object.scale !== 1)) {
        warnings.push({ code: 'vox.resampled', values: {} });
    }
    return { blockModels, box, warnings };
}
