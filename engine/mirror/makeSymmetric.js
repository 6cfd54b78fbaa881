import { commitVolume } from '../blocks/commitVolume.js';
import { boxMask } from '../blocks/mask.js';
import { pasteBlocks } from '../blocks/pasteBlocks.js';
import { extractBlocks } from '../blocks/splitBlocks.js';
import { transformBlocks } from '../blocks/transformBlocks.js';
import { reflection } from '../geometry/orientation.js';
import { asPart } from '../jobs.js';
import { objectSummary, volumeSummary } from '../project/bounds.js';
import { volumeOf } from '../project/project.js';
import { Refusal } from '../Refusal.js';
import { mirrorSpans, pinPlanes } from './planes.js';
import { weldSeam } from './weldSeam.js';

/** The part of a box on one `side` of a plane, 1 or -1, with the cells that the plane passes through. */
export function halfOfBox({ min, max }, axis, span, side) {
    const cut = (point, pick, level) =>
        point.map((at, along) => (along === axis ? pick(at, level) : at));
    return side > 0
        ? { min: cut(min, Math.max, Math.floor(span / 2)), max }
        : { min, max: cut(max, Math.min, Math.ceil(span / 2)) };
}

function* symmetricVolume(source, axis, span, side) {
    const box = halfOfBox(volumeSummary(source).bounds, axis, span, side);
    const mask = yield* asPart(boxMask(source, box), 0, 0.1);
    if (mask.size === 0) throw new Refusal('mirror.emptyHalf');
    const volume = yield* asPart(extractBlocks(source, mask), 0.1, 0.3);
    yield* asPart(weldSeam(volume, axis, span, side), 0.3, 0.35);
    const image = yield* asPart(transformBlocks(volume, reflection(axis, span)), 0.35, 0.8);
    yield* asPart(pasteBlocks(volume, image), 0.8, 1);
    return volume;
}

/**
 * A job that copies the blocks, corners and paint on `sides[axis]` of each plane of `axes` in place of
 * those on the other side.
 */
export function* makeSymmetric(edit, objectId, axes, sides) {
    const { project } = edit;
    edit.claim(objectId);
    if (objectSummary(project, objectId).count === 0) throw new Refusal('mirror.emptyHalf');
    const spans = mirrorSpans(project, objectId);
    let volume = volumeOf(project, objectId);
    const share = 0.9 / axes.length;
    for (const [done, axis] of axes.entries()) {
        const job = symmetricVolume(volume, axis, spans[axis], sides[axis]);
        volume = yield* asPart(job, done * share, (done + 1) * share);
    }
    yield* asPart(commitVolume(edit, objectId, volume), 0.9, 1);
    pinPlanes(edit, objectId, axes, spans);
}
