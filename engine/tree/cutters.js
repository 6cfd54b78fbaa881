import { Refusal } from '../Refusal.js';
import { without } from './order.js';
import { changeObject } from './records.js';

/** Flags an object as a cutter, or makes it a plain object again with no targets. */
export function setCutter(edit, id, isCutter) {
    const { cutTargets } = edit.project.objects.get(id);
    changeObject(edit, id, { isCutter, cutTargets: isCutter ? cutTargets : [] });
}

/**
 * Links a cutter to a target, or parts them, and gives whether they are now linked. A cutter that
 * is left with no target is solid again.
 */
export function toggleCutTarget(edit, cutterId, targetId) {
    if (cutterId === targetId) throw new Refusal('layers.cutsItself');
    const old = edit.project.objects.get(cutterId).cutTargets;
    const links = !old.includes(targetId);
    const cutTargets = links ? [...old, targetId] : without(old, targetId);
    changeObject(edit, cutterId, { isCutter: cutTargets.length > 0, cutTargets });
    return links;
}
