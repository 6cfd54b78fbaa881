import { commitVolume } from '../blocks/commitVolume.js';
import { checkBlockCount } from '../blocks/mask.js';
import { transformBlocks } from '../blocks/transformBlocks.js';
import { flipInPlace } from '../geometry/orientation.js';
import { asPart, inTurn } from '../jobs.js';
import { objectSummary, worldBox } from '../project/bounds.js';
import { volumeOf } from '../project/project.js';
import { ownAxis, transformOf } from '../project/transform.js';
import { add, alongAxis } from '../vector.js';
import { boxToTurn, placeObject } from './placement.js';

/**
 * A job that mirrors objects together along one of the world's axes, where they stand. It rewrites
 * their blocks, so that no transform anywhere has to reflect.
 */
export function* flipObjects(edit, ids, worldAxis) {
    const { project } = edit;
    const all = yield* asPart(boxToTurn(project, ids), 0, 0.05);
    const countOf = (id) => objectSummary(project, id).count;
    checkBlockCount(ids.reduce((sum, id) => sum + countOf(id), 0));
    const spanOf = ({ min, max }) => min[worldAxis] + max[worldAxis];

    function* flipObject(id) {
        edit.claim(id);
        const object = project.objects.get(id);
        const { axis } = ownAxis(transformOf(object), worldAxis);
        const flip = flipInPlace(objectSummary(project, id).bounds, axis);
        const shift = alongAxis(worldAxis, spanOf(all) - spanOf(worldBox(project, object)));
        const mirrorPlanes = object.mirrorPlanes?.map((span, at) =>
            at === axis && span !== null ? 2 * flip.position[axis] - span : span,
        );
        placeObject(edit, id, {
            position: add(object.position, shift),
            ...(mirrorPlanes && { mirrorPlanes }),
        });
        const flipped = yield* asPart(transformBlocks(volumeOf(project, id), flip), 0, 0.9);
        yield* asPart(commitVolume(edit, id, flipped), 0.9, 1);
    }
    yield* asPart(inTurn(ids.filter(countOf), flipObject, countOf), 0.05, 1);
}
