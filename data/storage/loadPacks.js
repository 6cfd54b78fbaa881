import { writeRecord } from '../../engine/history/patch.js';
import { writeExtra } from '../../engine/project/extras.js';
import { PALETTE_PAGE } from '../../engine/project/palette.js';
import { volumeOf } from '../../engine/project/project.js';
import { shareTile } from '../../engine/project/tiles.js';
import { readChunkArrays, restoreChunk, restoreTiles } from '../../engine/serialise/chunkCodec.js';
import { restoreArrays } from '../../engine/serialise/typedJson.js';
import { restoreColours } from './journal.js';
import { addEntry, addPack, outdateIfSpent } from './packIndex.js';

/**
 * Fills a save context's empty project, and its pack index. Run the job `add(number, file)` for
 * each pack, newest first, so that the first value met for a key is its current one; then `finish`.
 */
export function createPackLoader(context) {
    const { project, packIndex, shared } = context;
    const palettePages = [];
    const tilesById = new Map();
    const painted = [];
    const references = [];

    function restore(key, value, arrayAt, first) {
        const [kind, id, chunkKey] = key.split('/');
        if (kind === 'tile') {
            const texels = shareTile(arrayAt(first, Uint16Array));
            if (texels) tilesById.set(Number(id), shared.addTile(texels, Number(id)));
        } else if (kind === 'chunk' && typeof value === 'string') {
            references.push({ key, objectId: id, target: value });
        } else if (kind === 'chunk' || kind === 'shared') {
            const arrays = readChunkArrays(arrayAt, first);
            const chunk = restoreChunk(Number(chunkKey), value, arrays);
            if (kind === 'chunk') volumeOf(project, id).chunks.set(chunk.key, chunk);
            else shared.addChunk(Object.assign(chunk, { isShared: true }), Number(id));
            if (arrays.tilePairs.length > 0) painted.push({ key, chunk, arrays });
        } else if (kind === 'palette') {
            palettePages[Number(id)] = value;
        } else if (kind === 'extra') {
            writeExtra(project, id, restoreArrays(value, arrayAt, first));
        } else if (kind === 'deleted') {
            context.deleted.set(id, value);
        } else {
            writeRecord(project, kind, id, value);
        }
    }

    function* add(number, { value: entries, arrayAt, checksum, wasCorrected }) {
        const pack = Object.assign(addPack(packIndex, number), { checksum });
        if (wasCorrected) pack.mustRewrite = true;
        for (const [key, value, first, size] of entries) {
            const isCurrent = addEntry(packIndex, pack, key, value, size);
            if (isCurrent && value !== null) restore(key, value, arrayAt, first);
            yield 0;
        }
    }

    function* finish() {
        packIndex.locations.forEach((location, key) => outdateIfSpent(packIndex, location, key));
        palettePages.forEach((entries, page) =>
            restoreColours(project.palette, { from: page * PALETTE_PAGE, entries }),
        );
        context.packedColours = project.palette.entries.length;
        for (const { key, chunk, arrays } of painted) {
            const used = [];
            yield* restoreTiles(chunk, arrays, (id) => {
                const tile = tilesById.get(id);
                if (tile) used.push(tile);
                return tile?.texels;
            });
            yield* shared.assign(key, used);
            yield 0;
        }
        for (const { key, objectId, target } of references) {
            const entry = shared.withKey(target);
            if (entry === undefined) continue;
            volumeOf(project, objectId).chunks.set(entry.chunk.key, entry.chunk);
            yield* shared.assign(key, [entry]);
            yield 0;
        }
        yield* shared.releaseUnused();
    }

    return { add, finish };
}
