import { directionToLocal, transformOf } from '../project/transform.js';
import { remembered } from '../remembered.js';
import { subtract } from '../vector.js';

// A centre that lies exactly between two of the cutter's cells goes to the one higher along the
// world's axis, whatever the turns, and whatever rounding a scale such as 0.1 brings.
const TIE_BREAK = 1e-6;

const indexByProject = new WeakMap();

/**
 * How a target lies in one cutter. Along each of the target's own axes, the centre of cell `n` is
 * at `start + step * n` on the cutter's `axis`. `placement` is the same as text.
 */
function createLink(target, cutter) {
    const from = transformOf(target);
    const to = transformOf(cutter);
    const gap = subtract(from.position, to.position).map((value) => value + TIE_BREAK);
    const origin = directionToLocal(to, gap);
    const axes = from.axes.map((direction) => {
        const turned = directionToLocal(to, direction);
        const axis = turned.findIndex((value) => value !== 0);
        const step = (turned[axis] * from.scale) / to.scale;
        return { axis, step, start: origin[axis] / to.scale + step / 2 };
    });
    return { cutterId: cutter.id, axes, placement: axes.map(Object.values).join() };
}

function findLinks({ objects }) {
    const links = new Map();
    objects.forEach((cutter) => {
        if (!cutter.isCutter) return;
        for (const targetId of cutter.cutTargets) {
            if (targetId === cutter.id || !objects.has(targetId)) continue;
            remembered(links, targetId, () => []).push(createLink(objects.get(targetId), cutter));
        }
    });
    return links;
}

/** Each cut object's links to its cutters, by its id. Made again only when a record changes. */
export function cutLinks(project) {
    const revision = project.recordRevision;
    let index = indexByProject.get(project);
    if (index === undefined || index.revision !== revision) {
        index = { revision, links: findLinks(project) };
        indexByProject.set(project, index);
    }
    return index.links;
}
