import { effectsOn } from '../../engine/mesh/chunkJob.js';
import { cutSignature, cutTargetIds, rowsAfterCuts } from '../../engine/cuts/cuts.js';
import { keysReachedBy, keysReachedByRows } from '../../engine/mesh/reach.js';
import { isShown, volumeOf } from '../../engine/project/project.js';
import { transformOf } from '../../engine/project/transform.js';

/** Mirrors a document in the stock, and tells the builder what to mesh. Gives `unsubscribe`. */
export function followDocument(document, { stock, outbox, paint, builder }) {
    const { project } = document;
    const { models } = stock;
    let targetIds = [];

    /** The piece for a chunk that has blocks or had them, or undefined. */
    function pieceAt(model, key) {
        if (model.pieces.has(key)) return model.pieces.get(key);
        const chunk = volumeOf(project, model.id).chunks.get(key);
        if (!chunk?.count) return undefined;
        const piece = stock.addPiece(model, key);
        piece.cut.signature = cutSignature(project, model.id, chunk);
        return piece;
    }

    const piecesAt = (model, keys) => keys.flatMap((key) => pieceAt(model, key) ?? []);

    function dropModel(model) {
        [...model.pieces.values()].forEach(builder.drop);
        models.delete(model.id);
        outbox.model(model);
    }

    function syncModel(id) {
        const object = project.objects.get(id);
        if (object === undefined) return models.has(id) && dropModel(models.get(id));
        if (!models.has(id)) models.set(id, { id, pieces: new Map(), recipe: null });
        const model = models.get(id);
        const effects = object.isCutter ? [] : effectsOn(project, id);
        // All that its meshes depend on besides blocks and cuts.
        const recipe = JSON.stringify([object.isCutter, effects]);
        if (recipe !== model.recipe) {
            builder.renew(piecesAt(model, [...volumeOf(project, id).chunks.keys()]));
        }
        model.pieces.forEach((piece) => (piece.centre = null));
        return outbox.model(
            Object.assign(model, {
                recipe,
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
        new Set(ids).forEach(syncModel);
    }

    function syncCut(piece) {
        const { model, key, cut } = piece;
        const chunk = stock.chunkOf(piece);
        const signature = chunk === undefined ? '' : cutSignature(project, model.id, chunk);
        if (chunk === undefined || signature === cut.signature) return;
        const rows = rowsAfterCuts(project, model.id, chunk);
        const before = cut.signature === '' ? chunk.rows : cut.rows;
        piece.cut = { signature, rows: signature === '' ? null : new Int32Array(rows) };
        builder.edited(piecesAt(model, keysReachedByRows(key, before, rows, model.hasEffects)));
    }

    function syncCuts() {
        const earlier = targetIds;
        targetIds = cutTargetIds(project);
        for (const id of new Set([...earlier, ...targetIds]))
            models.get(id)?.pieces.forEach(syncCut);
    }

    function syncChunk(part) {
        const model = models.get(part.objectId);
        if (model === undefined) return;
        builder.edited(piecesAt(model, keysReachedBy(project, part, model.hasEffects)));
        const piece = model.pieces.get(part.key);
        if (piece === undefined) return;
        if (part.cells.length > 0) piece.cut.rows = null;
        if (part.tiles.length === 0) return;
        if (piece.isMeshed) paint.changed(piece, part.tiles);
        builder.repainted(piece);
    }

    function showDraft({ objectId, chunkKey, key, texels }) {
        const piece = pieceAt(models.get(objectId), chunkKey);
        if (piece?.isMeshed) paint.showDraft(piece, key, texels);
        else if (piece !== undefined) builder.edited([piece]);
    }

    for (const id of project.objects.keys()) syncModel(id);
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
