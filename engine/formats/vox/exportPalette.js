import { asPart } from '../../jobs.js';
import { chunkRuns } from '../../project/chunk.js';
import { MATERIALS } from '../../project/palette.js';
import { quantise } from '../quantise.js';
import { COLOUR_LIMIT } from './limits.js';

function addCounts(counts, runs, table) {
    for (let at = 0; at < runs.length; at += 2) counts[table[runs[at + 1]]] += runs[at];
}

function* usedColours({ entries }, chunks) {
    const counts = new Uint32Array(entries.length);
    for (const [done, chunk] of chunks.entries()) {
        addCounts(counts, chunkRuns(chunk), chunk.table);
        yield done / chunks.length;
    }
    // The root keeps a few blocks of a colour of their own from being averaged away.
    return entries
        .map((entry, index) => ({ ...entry, index, weight: Math.sqrt(counts[index]) }))
        .filter(({ index, weight }) => index > 0 && weight > 0);
}

/**
 * A job that gives the file's colours: `entries`, from index 1, and the `fileIndexes` of the
 * project's palette. Colours are merged only when there are too many, and only within a material.
 */
export function* exportPalette(palette, chunks) {
    const used = yield* asPart(usedColours(palette, chunks), 0, 0.5);
    const byMaterial = MATERIALS.map((name) => used.filter(({ material }) => material === name));
    const merges = used.length > COLOUR_LIMIT;
    const clusters = merges
        ? yield* asPart(quantise(byMaterial, COLOUR_LIMIT), 0.5, 1)
        : used.map((sample) => ({ rgb: sample.rgb, samples: [sample] }));

    const fileIndexes = new Uint8Array(palette.entries.length);
    const entries = clusters.map(({ rgb, samples }, at) => {
        for (const { index } of samples) fileIndexes[index] = at + 1;
        return { ...samples.reduce((a, b) => (b.weight > a.weight ? b : a)), rgb };
    });
    const values = { count: used.length, limit: COLOUR_LIMIT };
    return { entries, fileIndexes, warnings: merges ? [{ code: 'vox.quantised', values }] : [] };
}
