import { asPart, inBatches } from '../../jobs.js';
import { chunkJob, effectsOn } from '../../mesh/chunkJob.js';
import { findFaces } from '../../mesh/meshChunk.js';
import { PART_WORDS } from '../../mesh/meshFormat.js';
import { STEPS } from '../../project/lattice.js';
import { Refusal } from '../../Refusal.js';
import { clamp } from '../../vector.js';
import { INDEXED_LIMIT } from '../image/pngChunks.js';
import { createAtlas } from './atlas.js';
import { createScratch } from './chunkCorners.js';
import { createSource, gatherFaces } from './gatherFaces.js';
import { costOf, PLANNED_BYTES, TILE_BYTES, tooLarge } from './memoryBudget.js';
import { createMeshBuilder } from './meshBuilder.js';
import { shapesSlowly } from './singleFaces.js';
import { filledChunks } from '../overChunks.js';

// Estimates an export's memory from some faces of some chunks, so that a refusal comes at once.

const TILE_LIMIT = 300000;

/** No block can cost more than about this, so a small export needs no estimate. */
const BLOCK_BYTES = { plain: 3000, withEffects: 50000 };

const FACES_A_SAMPLE = 24;
const SLOW_FACES_A_SAMPLE = 4;
const [FEWEST_SAMPLES, MOST_SAMPLES] = [6, 48];

// Steps of the golden ratio spread any number of samples evenly, and fall in with no grid.
const GOLDEN = (Math.sqrt(5) - 1) / 2;
const spread = (step, count) => Math.floor(((0.5 + step * GOLDEN) % 1) * count);

/** A guess at what a tile adds to the images, which are held twice: its colour changes, as pixels. */
function imageBytes(texels, palette, padding) {
    const changes = texels.filter(
        (colour, at) => colour !== texels[at - 1] && colour !== texels[at - STEPS],
    ).length;
    return (
        2 *
        changes *
        (1 + (2 * padding) / STEPS) ** 2 *
        (palette.entries.length > INDEXED_LIMIT ? 3 : 1)
    );
}

/** A job giving the memory that the chunks' different tiles will take. */
function* costOfTiles(chunks, palette, padding) {
    const tiles = new Set();
    for (const { chunk } of chunks) {
        if (chunk.tiles.size === 0) continue;
        chunk.tiles.forEach((texels) => tiles.add(texels));
        if (tiles.size > TILE_LIMIT)
            throw new Refusal('exporting.tooMuchPaint', { limit: TILE_LIMIT });
        yield 0;
    }
    const all = [...tiles];
    const count = Math.min(all.length, FACES_A_SAMPLE);
    let bytes = 0;
    for (let step = 0; step < count; step++)
        bytes += imageBytes(all[spread(step, all.length)], palette, padding);
    return all.length * (TILE_BYTES + bytes / Math.max(1, count));
}

/** Each `turn` goes on from the last, so that a few faces of many chunks are a fair sample. */
function someQuads(words, count, turn) {
    const size = PART_WORDS[0];
    if (words.length <= size * count) return words;
    return Array.from({ length: count }, (_, step) => {
        const at = size * spread(turn * count + step, words.length / size);
        return words.slice(at, at + size);
    }).flat();
}

/** A job giving a chunk's cost with normals on its effects, and without. */
function* sampleChunk(project, { objectId, chunk, copies }, shared, fileBytes, turn) {
    const job = chunkJob(project, objectId, chunk.key, { borrows: true });
    const costs = [0, 0];
    const lists = findFaces(job);
    for (const [part, words] of lists.entries()) {
        if (words.length === 0) continue;
        yield 0;
        const quads = someQuads(
            words,
            shapesSlowly(job) ? SLOW_FACES_A_SAMPLE : FACES_A_SAMPLE,
            turn,
        );
        const some = lists.map((_, at) => (at === part ? quads : []));
        const builder = createMeshBuilder({ ...shared, hasEffects: job.effects.length > 0 });
        yield* asPart(
            gatherFaces(createSource(builder, project, objectId, chunk, job), some),
            0,
            0,
        );
        [true, false].forEach((hasNormals, at) => {
            costs[at] +=
                (costOf(builder, fileBytes, copies, hasNormals) * words.length) / quads.length;
        });
    }
    return costs;
}

/** The total for `count` chunks that these samples suggest, and two standard errors of it. */
function extrapolate(samples, count) {
    const mean = samples.reduce((sum, cost) => sum + cost, 0) / samples.length;
    const squares = samples.reduce((sum, cost) => sum + (cost - mean) ** 2, 0);
    const unseen = 1 - samples.length / count;
    return {
        total: mean * count,
        doubt: (2 * count * Math.sqrt(squares * unseen)) / samples.length,
    };
}

/**
 * A job that refuses an export which would not fit in memory. It gives whether effects can have
 * `hasNormals`: flat normals make such a mesh three times as large, and readers can work them out.
 */
export function* planExport(project, groups, { padding, fileBytes, hasInstances }) {
    const chunks = [];
    let worst = 0;
    const list = (from, to) => {
        for (const { objects, meshCount } of groups.slice(from, to)) {
            const objectId = objects[0].id;
            const copies = hasInstances ? meshCount : objects.length;
            const blockBytes =
                BLOCK_BYTES[effectsOn(project, objectId).length > 0 ? 'withEffects' : 'plain'];
            for (const chunk of filledChunks(project, objects[0])) {
                chunks.push({ objectId, chunk, copies });
                worst += chunk.count * copies * blockBytes;
            }
        }
    };
    yield* asPart(inBatches(groups.length, list, 256), 0, 0);
    const room = PLANNED_BYTES - (yield* costOfTiles(chunks, project.palette, padding));
    if (worst <= room) return { hasNormals: true };

    const count = chunks.length;
    const shared = {
        atlas: createAtlas(project.palette, padding),
        scratch: createScratch(),
        hasNormals: false,
    };
    const fewest = Math.min(count, clamp(count >> 5, FEWEST_SAMPLES, MOST_SAMPLES / 2));
    const samples = [];
    for (let step = 0; ; step++) {
        const [next] = chunks.splice(spread(step, chunks.length), 1);
        samples.push(yield* sampleChunk(project, next, shared, fileBytes, step));
        if (samples.length < fewest) continue;
        const [full, bare] = [0, 1].map((at) =>
            extrapolate(
                samples.map((costs) => costs[at]),
                count,
            ),
        );
        if (full.total + full.doubt <= room) return { hasNormals: true };
        if (bare.total - bare.doubt > room) throw tooLarge();
        const onlyBareFits = full.total - full.doubt > room && bare.total + bare.doubt <= room;
        if (!onlyBareFits && samples.length < MOST_SAMPLES) continue;
        // In doubt it goes ahead, since the budget still guards the limit.
        return { hasNormals: full.total <= room };
    }
}
