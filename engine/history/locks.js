import { Refusal } from '../Refusal.js';

// Hiding, showing and unlocking stay possible under a lock.
const FREE_FIELDS = ['visible', 'locked'];

export function refuseIfLocked(record) {
    if (record?.locked) throw new Refusal('common.locked', { name: record.name });
}

export const isLocked = (project, object) =>
    object.locked || project.layers.get(object.layerId).locked;

export function checkObjectLock(project, object) {
    refuseIfLocked(project.layers.get(object.layerId));
    refuseIfLocked(object);
}

export function checkRecordLock(project, table, before, after) {
    if (table === 'layerOrder') return;
    const isFree = (field) => FREE_FIELDS.includes(field) || before[field] === after[field];
    if (before !== null && after !== null && Object.keys(after).every(isFree)) return;
    if (table === 'layers') refuseIfLocked(before);
    else checkObjectLock(project, before ?? after);
}
