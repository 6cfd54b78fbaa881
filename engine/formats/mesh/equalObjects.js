import { hasCuts } from '../../cuts/cuts.js';
import { effectsOn } from '../../mesh/chunkJob.js';
import { objectSummary } from '../../project/bounds.js';
import { chunkRuns } from '../../project/chunk.js';
import { volumeOf } from '../../project/project.js';
import { sameTile, tileHash } from '../../project/tiles.js';
import { remembered } from '../../remembered.js';

// Copies are found by what they hold, so it does not matter how they came to be equal.

const chunksOf = (project, { id }) => volumeOf(project, id).chunks;

function chunkHash(chunk) {
    const runs = chunkRuns(chunk);
    let hash = 0;
    for (let at = 0; at < runs.length; at += 2) {
        hash = ((hash << 5) - hash + (runs[at] << 12) + chunk.table[runs[at + 1]]) | 0;
    }
    // Sums, since a map's order is its history.
    chunk.offsets.forEach(
        (offset, index) => (hash = (hash + Math.imul(offset, 2 * index + 1)) | 0),
    );
    chunk.tiles.forEach(
        (texels, key) => (hash = (hash + Math.imul(tileHash(texels), 2 * key + 1)) | 0),
    );
    return hash;
}

const sameEntries = (a, b, same) =>
    a.size === b.size && [...a].every(([key, value]) => b.has(key) && same(value, b.get(key)));

function sameChunk(a, b) {
    const first = chunkRuns(a);
    const second = chunkRuns(b);
    if (first.length !== second.length) return false;
    for (let at = 0; at < first.length; at += 2) {
        if (first[at] !== second[at] || a.table[first[at + 1]] !== b.table[second[at + 1]])
            return false;
    }
    return sameEntries(a.offsets, b.offsets, Object.is) && sameEntries(a.tiles, b.tiles, sameTile);
}

/** A job giving an object's hash. `hashes` keeps those of chunks, which copies share. */
function* contentHash(chunks, hashes) {
    let hash = 0;
    for (const chunk of chunks.values()) {
        hash = (hash + remembered(hashes, chunk, () => chunkHash(chunk))) | 0;
        yield 0;
    }
    return hash;
}

function* sameChunks(first, second) {
    if (first.size !== second.size) return false;
    for (const [key, chunk] of first) {
        const other = second.get(key);
        if (other === chunk) continue;
        if (other === undefined || !sameChunk(chunk, other)) return false;
        yield 0;
    }
    return true;
}

/** A job that sorts objects into lists whose members have one and the same surface. */
export function* groupEqualObjects(project, objects) {
    const lookalikes = new Map();
    for (const object of objects) {
        const { count, bounds } = objectSummary(project, object.id);
        const effects = JSON.stringify(effectsOn(project, object.id));
        const outline = hasCuts(project, object.id)
            ? object
            : `${count} ${bounds.min} ${bounds.max} ${effects}`;
        remembered(lookalikes, outline, () => []).push(object);
        yield 0;
    }
    const groups = [];
    const hashes = new Map();
    for (const alike of lookalikes.values()) {
        const byHash = new Map();
        for (const object of alike) {
            const chunks = chunksOf(project, object);
            const hash = alike.length > 1 ? yield* contentHash(chunks, hashes) : 0;
            const group = byHash.get(hash);
            if (group && (yield* sameChunks(chunks, chunksOf(project, group[0]))))
                group.push(object);
            else byHash.set(hash, groups[groups.push([object]) - 1]);
        }
    }
    return groups;
}
