import { asPart, inTurn } from '../../jobs.js';
import { isValidExtra } from '../../project/extras.js';
import { TILE_TEXELS } from '../../project/lattice.js';
import { PALETTE_PAGE } from '../../project/palette.js';
import { volumeOf } from '../../project/project.js';
import { createTileSet } from '../../project/tileSet.js';
import { chunkArrays, snapshotChunk } from '../../serialise/chunkCodec.js';
import { splitArrays } from '../../serialise/typedJson.js';
import { checkLimits } from './limits.js';
import { createSectionWriter } from './sections.js';

// The file is for others' eyes, so it holds only what is in use: no deleted object, and no colour
// that was painted over.

const TILES_PER_ENTRY = 64;
const SURVEY_SHARE = 0.15;

/** Numbers the different chunks, and refuses at once what no file may hold. */
function* listChunks(project) {
    const ids = new Map();
    const totals = {
        objects: project.objects.size,
        layers: project.layers.size,
        chunks: 0,
        details: 0,
    };
    for (const id of project.objects.keys()) {
        for (const chunk of volumeOf(project, id).chunks.values()) {
            totals.chunks++;
            if (ids.has(chunk)) continue;
            ids.set(chunk, ids.size);
            totals.details += chunk.offsets.size + chunk.tiles.size;
        }
        checkLimits(totals);
        yield 0;
    }
    return { ids, totals };
}

/** A snapshot whose table has only the colours that its runs use. */
function withoutSpareSlots(snapshot) {
    const { runs, value } = snapshot;
    const [count, bounds, table] = value;
    const slots = new Uint16Array(table.length);
    for (let at = 1; at < runs.length; at += 2) slots[runs[at]] = 1;
    slots[0] = 0;
    const kept = [0];
    for (let slot = 1; slot < table.length; slot++) {
        if (slots[slot] !== 0) slots[slot] = kept.push(table[slot]) - 1;
    }
    if (kept.length === table.length) return snapshot;
    const moved = runs.map((word, at) => (at % 2 === 1 ? slots[word] : word));
    return { ...snapshot, runs: moved, value: [count, bounds, kept] };
}

/** Gives each chunk as it is stored, the different tiles, and a flag for each colour in use. */
function* survey(chunks, colours) {
    const isUsed = new Uint8Array(colours);
    const tileSet = createTileSet();
    const tiles = [];
    function idOf(texels) {
        const known = tileSet.find(texels);
        if (known) return known.id;
        for (let at = 0; at < TILE_TEXELS; at++) isUsed[texels[at]] = 1;
        return tileSet.add({ texels, id: tiles.push(texels) - 1 }).id;
    }
    const stored = yield* inTurn(chunks, function* (chunk) {
        const snapshot = withoutSpareSlots(snapshotChunk(chunk));
        for (const index of snapshot.value[2]) isUsed[index] = 1;
        yield 0;
        return {
            key: chunk.key,
            value: snapshot.value,
            arrays: yield* chunkArrays(snapshot, idOf),
        };
    });
    return { stored, tiles, isUsed };
}

function renumberTiles(tiles, newIndexes) {
    const texels = new Uint16Array(tiles.length * TILE_TEXELS);
    tiles.forEach((tile, number) => {
        const start = number * TILE_TEXELS;
        for (let at = 0; at < TILE_TEXELS; at++) texels[start + at] = newIndexes[tile[at]];
    });
    return texels;
}

const pagesOf = (list, size) =>
    Array.from({ length: Math.ceil(list.length / size) }, (_, page) =>
        list.slice(page * size, (page + 1) * size),
    );

/** A job that gives a whole project's `{ bytes, warnings }`. */
export function* writeVoxproj(project) {
    const { name, voxelSizeM, palette } = project;
    const { ids, totals } = yield* listChunks(project);
    const surveying = survey([...ids.keys()], palette.entries.length);
    const { stored, tiles, isUsed } = yield* asPart(surveying, 0, SURVEY_SHARE);
    const newIndexes = new Uint16Array(isUsed.length);
    const colours = [];
    for (let index = 1; index < isUsed.length; index++) {
        if (isUsed[index] === 1) newIndexes[index] = colours.push(palette.entries[index]);
    }

    const file = createSectionWriter();
    const addChunk = ({ key, value: [count, bounds, table], arrays }) =>
        file.add('chunk', [key, count, bounds, table.map((index) => newIndexes[index])], arrays);
    const addObject = (object) => {
        const chunkIds = Array.from(volumeOf(project, object.id).chunks.values(), (at) =>
            ids.get(at),
        );
        return file.add('object', object, [new Int32Array(chunkIds)]);
    };
    const addExtra = ([extra, value]) => {
        const arrays = [];
        return file.add('extra', [extra, splitArrays(value, arrays)], arrays);
    };
    const parts = [
        [[{ name, voxelSizeM, totals }], (details) => file.add('project', details)],
        [pagesOf(colours, PALETTE_PAGE), (page) => file.add('colours', page)],
        [
            pagesOf(tiles, TILES_PER_ENTRY),
            (page) => file.add('tiles', null, [renumberTiles(page, newIndexes)]),
        ],
        [stored, addChunk],
        [[...project.objects.values()], addObject],
        [project.layerOrder, (id) => file.add('layer', project.layers.get(id))],
        [Object.entries(project.extras).filter((extra) => isValidExtra(...extra)), addExtra],
        [[null], () => file.add('end', null)],
    ];
    const writing = inTurn(
        parts,
        ([items, add]) => inTurn(items, add),
        ([items]) => items.length,
    );
    yield* asPart(writing, SURVEY_SHARE, 1);
    return { bytes: yield* asPart(file.finish(), 1, 1), warnings: [] };
}
