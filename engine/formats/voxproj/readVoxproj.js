import { mendBlocks } from '../../geometry/mendBlocks.js';
import { asPart } from '../../jobs.js';
import { isValidExtra, writeExtra } from '../../project/extras.js';
import { TILE_TEXELS } from '../../project/lattice.js';
import { appendEntry, PALETTE_LIMIT } from '../../project/palette.js';
import { createProject, volumeOf } from '../../project/project.js';
import { shareTile } from '../../project/tiles.js';
import { Refusal } from '../../Refusal.js';
import { readChunkArrays, restoreChunk, restoreTiles } from '../../serialise/chunkCodec.js';
import { restoreArrays } from '../../serialise/typedJson.js';
import { isValidChunk } from '../../serialise/validChunk.js';
import { isLayer, isName, isObject, isPaletteEntry, listOf } from '../../serialise/validRecords.js';
import { checkedName } from '../../tree/names.js';
import { isVoxelSize } from '../exportSettings.js';
import { checkLimits } from './limits.js';
import { damaged, readEntries } from './sections.js';

// The file may be anyone's, so nothing in it is taken on trust. An entry refers only to earlier ones.

// The rest of the progress is for checking the blocks' shapes.
const READ_SHARE = 0.7;

function expect(isTrue) {
    if (!isTrue) throw damaged();
}

function tally({ totals }, name, more) {
    totals[name] += more;
    checkLimits(totals);
}

/** Each takes the reading's state and an entry, and may be a job. */
const READERS = {
    project({ project }, { name, voxelSizeM, totals }) {
        checkLimits(totals);
        expect(isName(name) && isVoxelSize(voxelSizeM));
        Object.assign(project, { name, voxelSizeM });
    },

    colours({ project: { palette } }, entries) {
        expect(listOf(isPaletteEntry)(entries));
        expect(palette.entries.length + entries.length <= PALETTE_LIMIT);
        for (const entry of entries) appendEntry(palette, entry);
    },

    *tiles({ project, tiles }, _, arrayAt, first) {
        const texels = arrayAt(first, Uint16Array);
        const colours = project.palette.entries.length;
        expect(texels.length % TILE_TEXELS === 0);
        for (let start = 0; start < texels.length; start += TILE_TEXELS) {
            const end = start + TILE_TEXELS;
            for (let at = start; at < end; at++) if (texels[at] >= colours) throw damaged();
            tiles.push(shareTile(texels.slice(start, end)));
            yield 0;
        }
    },

    *chunk(state, [key, ...value], arrayAt, first) {
        const { project, tiles, chunks } = state;
        const arrays = readChunkArrays(arrayAt, first);
        expect(isValidChunk(key, value, arrays));
        expect(value[2].every((index) => index < project.palette.entries.length));
        tally(state, 'details', (arrays.offsets.length + arrays.tilePairs.length) / 2);
        checkLimits({ chunks: chunks.length + 1 });
        yield 0;
        const chunk = restoreChunk(key, value, arrays);
        yield* restoreTiles(chunk, arrays, (id) => (expect(tiles[id]), tiles[id]));
        chunks.push(chunk);
    },

    object(state, object, arrayAt, first) {
        const { project, chunks, placed } = state;
        expect(isObject(object) && !project.objects.has(object.id));
        const chunkIds = arrayAt(first, Int32Array);
        tally(state, 'objects', 1);
        tally(state, 'chunks', chunkIds.length);
        project.objects.set(object.id, object);
        const volume = volumeOf(project, object.id);
        for (const id of chunkIds) {
            if (placed.has(id)) chunks[id].isShared = true;
            placed.add(id);
            volume.chunks.set(chunks[id].key, chunks[id]);
        }
        expect(volume.chunks.size === chunkIds.length);
    },

    layer(state, layer) {
        const { project, listed } = state;
        expect(isLayer(layer) && !project.layers.has(layer.id));
        tally(state, 'layers', 1);
        for (const id of layer.objectOrder) {
            expect(project.objects.get(id).layerId === layer.id && !listed.has(id));
            listed.add(id);
        }
        project.layers.set(layer.id, layer);
        project.layerOrder.push(layer.id);
    },

    extra({ project }, [name, json], arrayAt, first) {
        const value = restoreArrays(json, arrayAt, first);
        expect(isValidExtra(name, value));
        writeExtra(project, name, value);
    },

    end({ project: { objects }, listed }) {
        expect(listed.size === objects.size);
        objects.forEach(({ id, cutTargets }) =>
            expect(cutTargets.every((target) => target !== id && objects.has(target))),
        );
    },
};

/** A job that gives a file's `{ project, warnings }`. `hasVoxelSize` says that it is the file's. */
export function* readVoxproj(bytes) {
    const state = {
        project: createProject(''),
        tiles: [],
        chunks: [],
        placed: new Set(),
        listed: new Set(),
        totals: { objects: 0, layers: 0, chunks: 0, details: 0 },
    };
    let last = null;
    try {
        const reading = readEntries(bytes, function* (kind, ...entry) {
            expect(Object.hasOwn(READERS, kind) && last !== 'end');
            expect((last === null) === (kind === 'project'));
            last = kind;
            yield* READERS[kind](state, ...entry) ?? [];
        });
        yield* asPart(reading, 0, READ_SHARE);
    } catch (error) {
        // Whatever is of the wrong type or is missing throws as it is used.
        throw error instanceof Refusal ? error : damaged();
    }
    expect(last === 'end');
    const { project } = state;
    project.name = checkedName(project.name);
    const count = yield* asPart(mendBlocks([...project.volumes.values()]), READ_SHARE, 1);
    const warnings = count > 0 ? [{ code: 'projects.file.squared', values: { count } }] : [];
    return { project, warnings, hasVoxelSize: true };
}
