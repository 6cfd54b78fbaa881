import { Refusal } from '../Refusal.js';

// Hiding, showing and unlocking stay possible under a lock.
const FREE_FIELDS = ['visible', 'locked'];
const PLACEMENT_FIELDS = ['position', 'rotation', 'scale'];

export function refuseIfLocked(record) {
    if (record?.locked) throw new Refusal('common.locked', { name: record.name });
}

export const isLocked = (project, object) =>
    object.locked || project.layers.get(object.layerId).locked;

export function checkObjectLock(project, object) {
    refuseIfLocked(project.layers.get(object.layerId));
    refuseIfLocked(object);
}

/** A cut changes how its target looks, so the target's lock counts too. */
function checkTargetLocks(project, targetIds) {
    for (const id of targetIds) {
        if (project.objects.has(id)) checkObjectLock(project, project.objects.get(id));
    }
}

export function checkBlocksLock(project, object) {
    checkObjectLock(project, object);
    checkTargetLocks(project, object.cutTargets);
}

function checkCutLocks(project, before, after) {
    const [old, wanted] = [before?.cutTargets ?? [], after?.cutTargets ?? []];
    if (old.length + wanted.length === 0) return;
    const hasMoved = PLACEMENT_FIELDS.some((field) => before?.[field] !== after?.[field]);
    const inBoth = new Set(hasMoved ? [] : old.filter((id) => wanted.includes(id)));
    checkTargetLocks(
        project,
        [...old, ...wanted].filter((id) => !inBoth.has(id)),
    );
}

function changesOnlyFreeFields(before, after) {
    if (before === null || after === null) return false;
    for (const field in after) {
        if (before[field] !== after[field] && !FREE_FIELDS.includes(field)) return false;
    }
    return true;
}

export function checkRecordLock(project, table, before, after) {
    if (table === 'layerOrder' || changesOnlyFreeFields(before, after)) return;
    if (table === 'layers') {
        refuseIfLocked(before);
    } else {
        checkObjectLock(project, before ?? after);
        checkCutLocks(project, before, after);
    }
}
