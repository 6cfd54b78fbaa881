import { commitVolume } from '../blocks/commitVolume.js';
import { checkBlockCount } from '../blocks/mask.js';
import { pasteBlocks } from '../blocks/pasteBlocks.js';
import { transformBlocks } from '../blocks/transformBlocks.js';
import { gridTransform } from '../geometry/orientation.js';
import { checkBlocksLock } from '../history/locks.js';
import { asPart, inTurn, overItems } from '../jobs.js';
import { objectSummary } from '../project/bounds.js';
import { volumeOf } from '../project/project.js';
import { directionToLocal, toLocal, transformOf } from '../project/transform.js';
import { forkVolume } from '../project/volume.js';
import { Refusal } from '../Refusal.js';
import { deleteObjects } from './objects.js';
import { changeObject } from './records.js';

const GRID_TOLERANCE = 1e-3;

/** The grid transform from one object's own coordinates to another's, or a refusal if none fits. */
function transformInto(target, object) {
    const names = { name: object.name, target: target.name };
    if (object.scale !== target.scale) throw new Refusal('select.mergeScale', names);
    const to = transformOf(target);
    const position = toLocal(to, object.position);
    if (position.some((value) => Math.abs(value - Math.round(value)) > GRID_TOLERANCE)) {
        throw new Refusal('select.mergeGrid', names);
    }
    const axes = transformOf(object).axes.map((axis) => directionToLocal(to, axis));
    return gridTransform(axes, position.map(Math.round));
}

/** Gives the target the cut links of the objects that join it, as a cutter or as what is cut. */
function takeOverCuts(edit, targetId, ids) {
    const { objects } = edit.project;
    const joining = new Set(ids);
    const link = (cutterId, added) => {
        const { cutTargets } = objects.get(cutterId);
        const all = [...new Set([...cutTargets, ...added])].filter((id) => id !== cutterId);
        if (all.length > cutTargets.length)
            changeObject(edit, cutterId, { cutTargets: all }, { ignoresLock: true });
    };
    objects.forEach(({ id, cutTargets }) => {
        if (cutTargets.length === 0) return;
        if (joining.has(id)) link(targetId, cutTargets);
        else if (cutTargets.some((cut) => joining.has(cut))) link(id, [targetId]);
    });
}

/**
 * A job that moves the blocks of the objects `ids` into the target, where they stand, and deletes
 * those objects. Gives whether any of their corners had to change to fit.
 */
export function* mergeObjects(edit, targetId, ids) {
    const { project } = edit;
    const target = project.objects.get(targetId);
    const countOf = (id) => objectSummary(project, id).count;
    const transforms = new Map();
    let count = 0;
    edit.claim(targetId);
    function plan(id) {
        const object = project.objects.get(id);
        checkBlocksLock(project, object);
        if (object.isCutter !== target.isCutter) throw new Refusal('select.mergeCutter');
        checkBlockCount((count += countOf(id)));
        if (countOf(id) > 0) transforms.set(id, transformInto(target, object));
    }
    yield* asPart(overItems(ids, plan), 0, 0.05);

    const volume = forkVolume(volumeOf(project, targetId));
    function* paste(id) {
        const moving = transformBlocks(volumeOf(project, id), transforms.get(id));
        return yield* asPart(pasteBlocks(volume, yield* asPart(moving, 0, 0.5)), 0.5, 1);
    }
    const changes = yield* asPart(inTurn([...transforms.keys()], paste, countOf), 0.05, 0.85);
    yield* asPart(commitVolume(edit, targetId, volume), 0.85, 0.95);
    takeOverCuts(edit, targetId, ids);
    yield* asPart(deleteObjects(edit, ids), 0.95, 1);
    return changes.includes(true);
}
