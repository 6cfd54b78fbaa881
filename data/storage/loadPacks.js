import { writeRecord } from '../../engine/history/patch.js';
import { appendEntry } from '../../engine/project/palette.js';
import { volumeOf } from '../../engine/project/project.js';
import { shareTile } from '../../engine/project/tiles.js';
import { addEntry, addPack, outdateIfSpent } from './packIndex.js';
import { restoreChunk } from './format/entries.js';
import { damaged } from './format/container.js';

/** Fills a save context's empty project, and its packIndex, from the packs that a manifest lists. */
export async function loadPacks(context, manifest, pacer, share) {
    const { folder, project, packIndex, tiles } = context;
    const palettePages = [];
    const tilesById = new Map();
    const painted = [];

    function restore(key, value, arrayAt, first) {
        const [kind, id, chunkKey] = key.split('/');
        if (kind === 'chunk') {
            const { chunk, tilePairs } = restoreChunk(Number(chunkKey), value, arrayAt, first);
            volumeOf(project, id).chunks.set(chunk.key, chunk);
            if (tilePairs.length > 0) painted.push({ key, chunk, tilePairs });
        } else if (kind === 'tile') {
            const texels = shareTile(arrayAt(first, Uint16Array));
            tilesById.set(Number(id), tiles.add(texels, Number(id)));
        } else if (kind === 'palette') {
            palettePages[Number(id)] = value;
        } else {
            writeRecord(project, kind, id, value);
        }
    }

    // Newest first, so that the first value met for a key is its current one.
    const packs = [...manifest.packs].sort((a, b) => b[0] - a[0]);
    for (const [done, [number, checksum]] of packs.entries()) {
        const file = await folder.read('pack', number);
        if (file?.checksum !== checksum) throw damaged();
        const pack = addPack(packIndex, number);
        pack.checksum = checksum;
        for (let at = 0; at < file.value.length; at++) {
            const entry = file.value[at];
            const isCurrent = addEntry(packIndex, pack, entry[0], entry[1], entry[3]);
            if (isCurrent && entry[1] !== null) restore(entry[0], entry[1], file.arrayAt, entry[2]);
            if (pacer.isDue()) await pacer.rest((share * done) / packs.length);
        }
    }

    packIndex.locations.forEach((location, key) => outdateIfSpent(packIndex, location, key));

    for (const entry of palettePages.flat().slice(1)) appendEntry(project.palette, entry);
    context.packedColours = project.palette.entries.length;

    for (const { key, chunk, tilePairs } of painted) {
        const used = [];
        for (let at = 0; at < tilePairs.length; at += 2) {
            const tile = tilesById.get(tilePairs[at + 1]);
            chunk.tiles.set(tilePairs[at], tile.texels);
            used.push(tile);
        }
        tiles.assign(key, used);
        if (pacer.isDue()) await pacer.rest(share);
    }
    tiles.dropUnused();
}
