import { asPart, inTurn, overEntries } from '../jobs.js';
import { chunkBounds, objectSummary } from '../project/bounds.js';
import { chunkRuns, createChunk } from '../project/chunk.js';
import { TILE_TEXELS } from '../project/lattice.js';
import { createId, createLayer, objectsInOrder, volumeOf } from '../project/project.js';
import { shareTile } from '../project/tiles.js';
import { Refusal } from '../Refusal.js';
import { remembered } from '../remembered.js';
import { checkedName, createCopyNamer } from './names.js';
import { changeOrder } from './objects.js';

const TILES_A_STEP = 64;

/** Gives a job that makes a chunk of another project fit this one's palette. Sharing is kept. */
function createChunkImporter(edit, { entries }) {
    const indexes = new Uint16Array(entries.length);
    const indexOf = (index) => index && (indexes[index] ||= edit.colourIndex(entries[index]));
    const tiles = new Map();
    const chunks = new Map();

    function importTile(texels) {
        const own = new Uint16Array(TILE_TEXELS);
        for (let at = 0; at < TILE_TEXELS; at++) {
            if (texels[at] !== 0) own[at] = indexes[texels[at]] || indexOf(texels[at]);
        }
        return shareTile(own);
    }

    return function* importChunk(chunk) {
        if (chunks.has(chunk)) return chunks.get(chunk);
        const own = {
            ...createChunk(chunk.key),
            count: chunk.count,
            bounds: chunkBounds(chunk),
            table: chunk.table.map(indexOf),
            runs: chunkRuns(chunk),
            offsets: new Map(chunk.offsets),
        };
        const addTile = (texels, key) =>
            own.tiles.set(
                key,
                remembered(tiles, texels, () => importTile(texels)),
            );
        yield* overEntries(chunk.tiles, addTile, TILES_A_STEP);
        chunks.set(chunk, own);
        return own;
    };
}

/** By each of the source's layers, the layer that its objects go to. */
function addLayers(edit, source, objects, layerId) {
    const layers = [...new Set(objects.map((object) => source.layers.get(object.layerId)))];
    const [{ id: firstId, effects: firstEffects, visible: isFirstShown }] = layers;
    const isPlain = layers.length === 1 && firstEffects.length === 0 && isFirstShown;
    if (isPlain && layerId !== null) return new Map([[firstId, layerId]]);
    const freeName = createCopyNamer(edit.project.layers);
    const ids = new Map();
    for (const { id, name, visible, effects } of layers) {
        const layer = createLayer(freeName(name), { visible, effects });
        edit.setLayer(layer.id, layer);
        ids.set(id, layer.id);
    }
    edit.setLayerOrder([...ids.values(), ...edit.project.layerOrder]);
    return ids;
}

/**
 * A job that brings in all the objects of another project, where they stand, and gives their ids.
 * They join the layer `layerId`, unless they have several layers or effects, which then come too.
 * A lone object takes its project's name.
 */
export function* addObjectsFrom(edit, source, layerId) {
    const objects = objectsInOrder(source).filter(({ id }) => objectSummary(source, id).count > 0);
    if (objects.length === 0) throw new Refusal('select.nothingToAdd', { name: source.name });
    yield* asPart(edit.reservingColours(source.palette.entries.length), 0, 0);
    const layerIds = addLayers(edit, source, objects, layerId);
    const importChunk = createChunkImporter(edit, source.palette);
    const freeName = createCopyNamer(edit.project.objects);
    const ids = new Map();
    const idOf = (sourceId) => remembered(ids, sourceId, createId);
    const kept = new Set(objects.map(({ id }) => id));
    const added = new Map();

    function* addObject(object) {
        const record = {
            ...object,
            id: idOf(object.id),
            layerId: layerIds.get(object.layerId),
            name: freeName(checkedName(objects.length === 1 ? source.name : object.name)),
            locked: false,
            cutTargets: object.cutTargets.filter((id) => kept.has(id)).map(idOf),
        };
        edit.setObject(record.id, record);
        remembered(added, record.layerId, () => []).push(record.id);
        yield* inTurn([...volumeOf(source, object.id).chunks.values()], function* (chunk) {
            edit.replaceChunk(record.id, chunk.key, yield* importChunk(chunk));
            yield 1;
        });
    }
    yield* inTurn(objects, addObject, ({ id }) => volumeOf(source, id).chunks.size);
    added.forEach((own, id) => changeOrder(edit, id, (order) => [...own, ...order]));
    return [...added.values()].flat();
}
