import { Refusal } from '../Refusal.js';
import { without } from './order.js';
import { changeObject } from './records.js';

/** Flags an object as a cutter, or makes it a plain object again with no targets. */
export function setCutter(edit, id, isCutter) {
    const { cutTargets } = edit.project.objects.get(id);
    const kept = isCutter ? cutTargets : [];
    if (!isCutter) cutTargets.forEach(edit.claim);
    changeObject(edit, id, { isCutter, cutTargets: kept });
}

/** Links a cutter to a target, or parts them. Gives whether they are now linked. */
export function toggleCutTarget(edit, cutterId, targetId) {
    if (cutterId === targetId) throw new Refusal('layers.cutsItself');
    // A link changes how the target looks, so its lock counts too.
    edit.claim(targetId);
    const { cutTargets } = edit.project.objects.get(cutterId);
    const links = !cutTargets.includes(targetId);
    changeObject(edit, cutterId, {
        isCutter: true,
        cutTargets: links ? [...cutTargets, targetId] : without(cutTargets, targetId),
    });
    return links;
}
