import { asPart, overEntries, overItems } from '../jobs.js';
import { createId, createObject } from '../project/project.js';
import { Refusal } from '../Refusal.js';
import { add } from '../vector.js';
import { checkedName, createCopyNamer } from './names.js';
import { changeOrder } from './objects.js';
import { placeObject } from './placement.js';
import { changeObject } from './records.js';

export const COPY_LIMIT = 4096;

const cuttersOf = ({ objects }, ids) => {
    const cutters = [];
    objects.forEach((object) => {
        if (object.isCutter && object.cutTargets.some((id) => ids.has(id))) cutters.push(object);
    });
    return cutters;
};

/** Lists each new object just above the one that it was made from. `newIds` is by that one's id. */
function listAbove(edit, newIds) {
    const layerIds = new Set();
    newIds.forEach((_, id) => layerIds.add(edit.project.objects.get(id).layerId));
    for (const layerId of layerIds) {
        changeOrder(edit, layerId, (order) => {
            const longer = [];
            for (const id of order) {
                if (newIds.has(id)) longer.push(newIds.get(id));
                longer.push(id);
            }
            return longer;
        });
    }
}

/**
 * A job that copies objects, moved by `offset`, and gives the copies' ids. They share their
 * originals' chunks. An object's cutters are copied with it, and cut the copy; a cutter that is
 * copied without any of its targets cuts the same ones.
 */
export function* duplicateObjects(edit, ids, offset) {
    const { project } = edit;
    const chosen = new Set(ids);
    for (const { id } of cuttersOf(project, chosen)) chosen.add(id);
    if (chosen.size > COPY_LIMIT) throw new Refusal('select.tooManyCopies', { limit: COPY_LIMIT });
    const copyIds = new Map();
    yield* asPart(
        overEntries(chosen, (id) => copyIds.set(id, createId()), 256),
        0,
        0.1,
    );
    const nameAfter = createCopyNamer(project.objects);

    function copy([sourceId, id]) {
        const source = project.objects.get(sourceId);
        const copiedTargets = source.cutTargets.flatMap((targetId) => copyIds.get(targetId) ?? []);
        const cutTargets = copiedTargets.length > 0 ? copiedTargets : source.cutTargets;
        edit.setObject(id, {
            ...source,
            id,
            name: nameAfter(source.name),
            locked: false,
            cutTargets,
        });
        edit.copyBlocks(id, sourceId);
        placeObject(edit, id, { position: add(source.position, offset) });
    }
    yield* asPart(overItems([...copyIds], copy), 0.1, 1);
    listAbove(edit, copyIds);
    return [...copyIds.values()];
}

/** Adds an empty object with the placement and the cuts of another, and gives its id. */
export function addObjectLike(edit, sourceId, name) {
    const { layerId, position, rotation, scale, isCutter, cutTargets } =
        edit.project.objects.get(sourceId);
    const object = createObject(checkedName(name), layerId, {
        position,
        rotation,
        scale,
        isCutter,
        cutTargets,
    });
    edit.setObject(object.id, object);
    listAbove(edit, new Map([[sourceId, object.id]]));
    for (const cutter of cuttersOf(edit.project, new Set([sourceId]))) {
        const linked = [...cutter.cutTargets, object.id];
        changeObject(edit, cutter.id, { cutTargets: linked }, { ignoresLock: true });
    }
    return object.id;
}
