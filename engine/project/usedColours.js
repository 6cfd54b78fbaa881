import { chunkRuns } from './chunk.js';
import { TILE_TEXELS } from './lattice.js';

const TILES_A_TURN = 64;

/** How many of a chunk's cells hold each slot. Its table may keep colours that none has any more. */
export function blockCounts(chunk) {
    const runs = chunkRuns(chunk);
    const counts = new Int32Array(chunk.table.length);
    for (let at = 0; at < runs.length; at += 2) counts[runs[at + 1]] += runs[at];
    return counts;
}

/** A job that gives, by palette index, how many `blocks` and `texels` of these objects have it. */
export function* colourCounts({ volumes, palette }, objects) {
    const chunks = new Set(
        objects.flatMap(({ id }) => [...(volumes.get(id)?.chunks.values() ?? [])]),
    );
    const blocks = new Float64Array(palette.entries.length);
    const texels = new Float64Array(palette.entries.length);
    const tileUses = new Map();
    let done = 0;
    for (const chunk of chunks) {
        blockCounts(chunk).forEach((count, slot) => (blocks[chunk.table[slot]] += count));
        chunk.tiles.forEach((tile) => tileUses.set(tile, (tileUses.get(tile) ?? 0) + 1));
        yield ++done / chunks.size / 2;
    }
    done = 0;
    for (const [tile, uses] of tileUses) {
        for (let at = 0; at < TILE_TEXELS; at++) texels[tile[at]] += uses;
        if (++done % TILES_A_TURN === 0) yield 0.5 + done / tileUses.size / 2;
    }
    return { blocks, texels };
}

/** The count that `limit` of these counts reach, so that only those need sorting. */
function cutOff(counts, limit) {
    return new Float64Array(counts).sort()[counts.length - limit - 1] ?? 0;
}

/**
 * A job that gives up to `limit` of the model's colours, as 0xRRGGBB: those of its blocks, oldest
 * first, then those of its paint, commonest first, since soft strokes leave many rare ones.
 */
export function* usedColours(project, limit) {
    const { blocks, texels } = yield* colourCounts(project, [...project.objects.values()]);
    yield 1;
    const least = Math.max(1, cutOff(texels, limit));
    yield 1;
    const [built, painted, tied] = [[], [], []];
    for (let index = 1; index < blocks.length; index++) {
        if (blocks[index] > 0) built.push(index);
        else if (texels[index] > least) painted.push(index);
        else if (texels[index] === least) tied.push(index);
    }
    painted.sort((a, b) => texels[b] - texels[a]);
    const indexes = [built, painted, tied].flatMap((some) => some.slice(0, limit));
    return [...new Set(indexes.map((index) => project.palette.entries[index].rgb))].slice(0, limit);
}
