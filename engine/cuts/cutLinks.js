import { boxBetween, volumeSummary } from '../project/bounds.js';
import { CHUNK_SIZE } from '../project/lattice.js';
import { volumeOf } from '../project/project.js';
import { directionToLocal, transformOf } from '../project/transform.js';
import { remembered } from '../remembered.js';
import { subtract } from '../vector.js';

// A centre that lies exactly between two of the cutter's cells goes to the one higher along the
// world's axis, whatever the turns, and whatever rounding a scale such as 0.1 brings.
const TIE_BREAK = 1e-6;

const indexByProject = new WeakMap();

/**
 * How a target lies in one cutter. Along each of the target's own axes, the centre of cell `n` is
 * at `start + step * n` on the cutter's `axis`. `placement` is the same as text, and `volume` is
 * the cutter's.
 */
function createLink(project, target, cutter) {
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
    const volume = volumeOf(project, cutter.id);
    return { target, volume, axes, placement: axes.map(Object.values).join(), reach: null };
}

/** A link lasts for as long as both of its records do, so its identity tells that neither moved. */
function findLinks(project, earlier) {
    const { objects } = project;
    const byTarget = new Map();
    const byCutter = new Map();
    objects.forEach((cutter) => {
        if (!cutter.isCutter) return;
        const own = cutter.cutTargets
            .filter((id) => id !== cutter.id && objects.has(id))
            .map((id, at) => {
                const known = earlier?.get(cutter)?.[at];
                const target = objects.get(id);
                return known?.target === target ? known : createLink(project, target, cutter);
            });
        byCutter.set(cutter, own);
        for (const link of own) remembered(byTarget, link.target.id, () => []).push(link);
    });
    return { revision: project.recordRevision, byTarget, byCutter };
}

/** Each cut object's links to its cutters, by its id. The Map is new after any record changes. */
export function cutLinks(project) {
    let index = indexByProject.get(project);
    if (index?.revision !== project.recordRevision) {
        index = findLinks(project, index?.byCutter);
        indexByProject.set(project, index);
    }
    return index.byTarget;
}

/**
 * What a link may cut: the cutter's `bounds`, and a `box` of the target's cells that takes in all
 * of them. Both are null for an empty cutter. It is made anew whenever the cutter's blocks change.
 */
export function reachOf(link) {
    const { revision } = link.volume;
    if (link.reach?.revision === revision) return link.reach;
    const { bounds } = volumeSummary(link.volume);
    const cellsAt = (point) =>
        link.axes.map(({ axis, start, step }) => (point[axis] - start) / step);
    const exact = bounds && boxBetween(cellsAt(bounds.min), cellsAt(bounds.max));
    const box = exact && {
        min: exact.min.map(Math.floor),
        max: exact.max.map((at) => Math.ceil(at) + 1),
    };
    link.reach = { revision, bounds, box };
    return link.reach;
}

/** Whether the `box` of a reach meets the target's chunk at `origin`. */
export const reaches = ({ box }, origin) =>
    box !== null &&
    box.max[0] > origin[0] &&
    box.max[1] > origin[1] &&
    box.max[2] > origin[2] &&
    box.min[0] < origin[0] + CHUNK_SIZE &&
    box.min[1] < origin[1] + CHUNK_SIZE &&
    box.min[2] < origin[2] + CHUNK_SIZE;
