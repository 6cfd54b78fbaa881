import { effectsOn } from '../../engine/mesh/chunkJob.js';
import { reaches } from '../../engine/cuts/cutLinks.js';
import { cutSignature, rowsAfterCuts } from '../../engine/cuts/cuts.js';
import { createCutWatcher } from '../../engine/cuts/cutWatcher.js';
import { inBatches, overEntries, overItems } from '../../engine/jobs.js';
import { keysDirtiedBy, keysDirtiedByRows } from '../../engine/mesh/dirtyChunks.js';
import { meanOfTile } from '../../engine/mesh/lod/tint.js';
import { rewritesGlass } from '../../engine/project/glass.js';
import { isShown, volumeOf } from '../../engine/project/project.js';
import { transformOf } from '../../engine/project/transform.js';
import { locate } from './sceneState.js';

// A larger step has had a long turn already, so the scene waits for the next.
const MOST_CHANGES_AT_ONCE = 100;
const RECORDS_A_STEP = 32;
const TILES_A_STEP = 64;

/** The tiles that a change to a chunk may have touched, as `{ key }`. */
function tilesOf({ tiles, replaced }) {
    if (!replaced) return tiles;
    const keys = [replaced.before, replaced.after].flatMap((chunk) => [
        ...(chunk?.tiles.keys() ?? []),
    ]);
    return keys.map((key) => ({ key }));
}

/**
 * Keeps the scene state in step with a document, and tells the scheduler what to mesh. A large
 * change is taken in over several frames. Gives `unsubscribe`.
 */
export function syncWithDocument(document, { state, uploads, paint, scheduler }) {
    const { project } = document;
    const { renderObjects } = state;
    const takeCutChanges = createCutWatcher(project);
    // Each layer's record as it was last taken in.
    const layers = new Map(project.layers);

    /** The render chunk for a chunk that has blocks or had them, or undefined. */
    function renderChunkAt(renderObject, key) {
        if (renderObject.renderChunks.has(key)) return renderObject.renderChunks.get(key);
        const chunk = volumeOf(project, renderObject.id).chunks.get(key);
        if (!chunk?.count) return undefined;
        const renderChunk = state.addRenderChunk(renderObject, key);
        renderChunk.cut.signature = cutSignature(project, renderObject.id, chunk);
        return renderChunk;
    }

    const renderChunksAt = (renderObject, keys) =>
        keys.flatMap((key) => renderChunkAt(renderObject, key) ?? []);

    function dropRenderObject(renderObject) {
        [...renderObject.renderChunks.values()].forEach(scheduler.drop);
        renderObjects.delete(renderObject.id);
        uploads.renderObject(renderObject);
    }

    function syncRenderObject(id) {
        const object = project.objects.get(id);
        if (object === undefined)
            return renderObjects.has(id) && dropRenderObject(renderObjects.get(id));
        if (!renderObjects.has(id))
            renderObjects.set(id, { id, renderChunks: new Map(), meshSettings: null });
        const renderObject = renderObjects.get(id);
        const effects = object.isCutter ? [] : effectsOn(project, id);
        const meshSettings = JSON.stringify([object.isCutter, effects]);
        if (meshSettings !== renderObject.meshSettings) {
            scheduler.renew(renderChunksAt(renderObject, [...volumeOf(project, id).chunks.keys()]));
        }
        const transform = transformOf(object);
        renderObject.renderChunks.forEach((renderChunk) => locate(renderChunk, transform));
        return uploads.renderObject(
            Object.assign(renderObject, {
                meshSettings,
                transform,
                isShown: isShown(project, object),
                isCutter: object.isCutter,
                hasEffects: effects.length > 0,
            }),
        );
    }

    function* syncRecords(records) {
        const ids = new Set();
        function note({ table, id }) {
            if (table === 'objects') ids.add(id);
            if (table !== 'layers') return;
            const [old, layer] = [layers.get(id), project.layers.get(id)];
            if (layer === undefined) layers.delete(id);
            else layers.set(id, layer);
            if (old?.visible === layer?.visible && old?.effects === layer?.effects) return;
            layer?.objectOrder.forEach((objectId) => ids.add(objectId));
        }
        yield* inBatches(records.length, (from, to) => records.slice(from, to).forEach(note));
        for (const id of ids) {
            const renderObject = project.objects.has(id) ? undefined : renderObjects.get(id);
            if (!(renderObject?.renderChunks.size > 1)) continue;
            // Should it come back meanwhile, all of it is meshed again.
            renderObject.meshSettings = null;
            yield* overEntries(renderObject.renderChunks, scheduler.drop);
        }
        yield* overEntries(ids, syncRenderObject, RECORDS_A_STEP);
    }

    function syncCut(renderChunk) {
        const { renderObject, key, cut } = renderChunk;
        const signature = cutSignature(project, renderObject.id, renderChunk);
        if (signature === cut.signature) return;
        renderChunk.cut = { signature, rows: null };
        const chunk = state.chunkOf(renderChunk);
        if (chunk === undefined) return;
        const rows = rowsAfterCuts(project, renderObject.id, chunk);
        if (signature !== '') renderChunk.cut.rows = new Int32Array(rows);
        const before = cut.signature === '' ? chunk.rows : cut.rows;
        const keys = keysDirtiedByRows(key, before, rows, renderObject.hasEffects);
        scheduler.edited(renderChunksAt(renderObject, keys));
    }

    function* syncCuts() {
        for (const [id, changed] of takeCutChanges()) {
            const all = [...(renderObjects.get(id)?.renderChunks.values() ?? [])];
            for (const renderChunk of all) {
                if (!changed.some((reach) => reaches(reach, renderChunk.origin))) continue;
                if (!renderChunk.isDropped) syncCut(renderChunk);
                yield;
            }
        }
    }

    /** `isOutdated` if the project has changed again since, or the palette no longer fits both sides. */
    function syncChunk(change, isOutdated) {
        const renderObject = renderObjects.get(change.objectId);
        if (renderObject === undefined || !project.objects.has(change.objectId)) return;
        // Which blocks gained or lost their glass can no longer be told from the chunk.
        const isUnknown = isOutdated && change.tiles.length > 0 && project.palette.hasGlass;
        const dirtied = isUnknown ? { ...change, replaced: true } : change;
        const keys = keysDirtiedBy(project, dirtied, renderObject.hasEffects);
        scheduler.edited(renderChunksAt(renderObject, keys));
        const renderChunk = renderObject.renderChunks.get(change.key);
        if (renderChunk === undefined) return;
        if (change.replaced || change.cells.length > 0) renderChunk.cut.rows = null;
        const tiles = tilesOf(change);
        if (tiles.length === 0) return;
        if (renderChunk.followsPaint) paint.changed(renderChunk, tiles);
        scheduler.repainted(renderChunk);
    }

    /** Meshing needs each tile's mean colour, and here the working out of new ones can be sliced. */
    function* averageTiles({ objectId, key }) {
        const tiles = project.volumes.get(objectId)?.chunks.get(key)?.tiles ?? [];
        yield* overEntries(tiles, (texels) => meanOfTile(project.palette, texels), TILES_A_STEP);
    }

    function showDraft({ objectId, chunkKey, key, texels }) {
        if (!renderObjects.has(objectId)) return;
        const renderChunk = renderChunkAt(renderObjects.get(objectId), chunkKey);
        if (renderChunk?.followsPaint) paint.showDraft(renderChunk, key, texels);
        else if (renderChunk !== undefined) scheduler.edited([renderChunk]);
    }

    function* sync({ patch, drafts = [] }, { records, chunks }, revision) {
        if (patch) yield* paint.endDrafts();
        yield* syncRecords(records);
        const hasRewritten = patch !== undefined && rewritesGlass(patch);
        for (const change of chunks) {
            if (change.replaced) yield* averageTiles(change);
            syncChunk(change, hasRewritten || project.revision !== revision);
            yield;
        }
        yield* overItems(drafts, showDraft, TILES_A_STEP);
        if (!patch && records.length + chunks.length === 0) return;
        yield* syncCuts();
        paint.catchUp();
    }

    for (const id of project.objects.keys()) syncRenderObject(id);

    return document.subscribe((event) => {
        const changes = event.patch ?? event;
        const isLong = changes.records.length + changes.chunks.length > MOST_CHANGES_AT_ONCE;
        scheduler.beforeMeshing(sync(event, changes, project.revision), isLong);
    });
}
