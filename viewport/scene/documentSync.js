import { effectsOn } from '../../engine/mesh/chunkJob.js';
import { cutSignature, cutTargetIds, rowsAfterCuts } from '../../engine/cuts/cuts.js';
import { keysDirtiedBy, keysDirtiedByRows } from '../../engine/mesh/dirtyChunks.js';
import { isShown, volumeOf } from '../../engine/project/project.js';
import { transformOf } from '../../engine/project/transform.js';

/** Mirrors a document in the scene state, and tells the scheduler what to mesh. Gives `unsubscribe`. */
export function syncWithDocument(document, { state, uploads, paint, scheduler }) {
    const { project } = document;
    const { renderObjects } = state;
    let targetIds = [];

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
        renderObject.renderChunks.forEach((renderChunk) => (renderChunk.centre = null));
        return uploads.renderObject(
            Object.assign(renderObject, {
                meshSettings,
                transform: transformOf(object),
                isShown: isShown(project, object),
                isCutter: object.isCutter,
                hasEffects: effects.length > 0,
            }),
        );
    }

    function syncRecords(records) {
        const ids = records.flatMap(({ table, id }) => {
            if (table === 'layers') return project.layers.get(id)?.objectOrder ?? [];
            return table === 'objects' ? [id] : [];
        });
        new Set(ids).forEach(syncRenderObject);
    }

    function syncCut(renderChunk) {
        const { renderObject, key, cut } = renderChunk;
        const chunk = state.chunkOf(renderChunk);
        const signature = chunk === undefined ? '' : cutSignature(project, renderObject.id, chunk);
        if (chunk === undefined || signature === cut.signature) return;
        const rows = rowsAfterCuts(project, renderObject.id, chunk);
        const before = cut.signature === '' ? chunk.rows : cut.rows;
        renderChunk.cut = { signature, rows: signature === '' ? null : new Int32Array(rows) };
        scheduler.edited(
            renderChunksAt(
                renderObject,
                keysDirtiedByRows(key, before, rows, renderObject.hasEffects),
            ),
        );
    }

    function syncCuts() {
        const earlier = targetIds;
        targetIds = cutTargetIds(project);
        for (const id of new Set([...earlier, ...targetIds]))
            renderObjects.get(id)?.renderChunks.forEach(syncCut);
    }

    function syncChunk(part) {
        const renderObject = renderObjects.get(part.objectId);
        if (renderObject === undefined) return;
        scheduler.edited(
            renderChunksAt(renderObject, keysDirtiedBy(project, part, renderObject.hasEffects)),
        );
        const renderChunk = renderObject.renderChunks.get(part.key);
        if (renderChunk === undefined) return;
        if (part.cells.length > 0) renderChunk.cut.rows = null;
        if (part.tiles.length === 0) return;
        if (renderChunk.isMeshed) paint.changed(renderChunk, part.tiles);
        scheduler.repainted(renderChunk);
    }

    function showDraft({ objectId, chunkKey, key, texels }) {
        const renderChunk = renderChunkAt(renderObjects.get(objectId), chunkKey);
        if (renderChunk?.isMeshed) paint.showDraft(renderChunk, key, texels);
        else if (renderChunk !== undefined) scheduler.edited([renderChunk]);
    }

    for (const id of project.objects.keys()) syncRenderObject(id);
    targetIds = cutTargetIds(project);

    return document.subscribe(({ patch, drafts, records = patch.records }) => {
        if (patch) paint.endDrafts();
        syncRecords(records);
        if (patch) patch.chunks.forEach(syncChunk);
        else drafts.forEach(showDraft);
        if (patch) paint.catchUp();
        if (patch || records.length > 0) syncCuts();
    });
}
