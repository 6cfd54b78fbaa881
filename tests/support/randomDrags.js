import { pickCrease } from '../../engine/picking/pickCrease.js';
import { elementAt } from '../../engine/picking/pickElement.js';
import { FACE_NORMALS } from '../../engine/project/lattice.js';
import { cutShape } from '../../engine/project/shape.js';
import { extrude, planExtrude } from '../../engine/sculpt/extrude.js';
import { planPush, pushAxes, pushing } from '../../engine/sculpt/push.js';
import { eaveOf } from '../../engine/sculpt/slope/edgeFrame.js';
import { cutSlope, planSlope } from '../../engine/sculpt/slope/slope.js';
import { add } from '../../engine/vector.js';
import { storedCells } from './projects.js';

// Each mode gives a drag's `command`, its `start` and a `step`, from a hit; or null.

function randomReach(random, { cell, sides }) {
    const spread = (way) =>
        cell.map((at, axis) => at + (sides[axis] ? 0 : way * random.between(0, 2)));
    const mark = { min: spread(-1), max: add(spread(1), [1, 1, 1]) };
    return random.pick(['one', 'all', 'all', 'ring', mark]);
}

const faceOf = (hit) => elementAt(hit, FACE_NORMALS[hit.face]);

export const DRAG_MODES = {
    nudge(project, random, hit) {
        const element = random.pick([faceOf(hit), pickCrease(project, hit)]) ?? faceOf(hit);
        const { axis } = random.pick(pushAxes(element));
        const plan = planPush(project, element, randomReach(random, element), axis);
        const step = random.pick([plan.most, random.between(plan.least, plan.most)]);
        return { command: (edit, depth) => pushing(edit, plan, depth), start: plan.start, step };
    },
    slope(project, random, hit, mirrorAxes) {
        const crease = pickCrease(project, hit);
        if (crease === null) return null;
        const element = eaveOf(project, crease);
        const plan = planSlope(project, element, {
            reach: randomReach(random, element),
            dragged: random.pick(pushAxes(element)).axis,
            run: random.pick([1, 1, 2, 3, 4]),
            mirrorAxes,
        });
        const step = plan.start + random.between(1, 3);
        return { command: (edit, depth) => cutSlope(edit, plan, depth), start: plan.start, step };
    },
    extrude(project, random, hit) {
        const plan = planExtrude(project, faceOf(hit), randomReach(random, faceOf(hit)));
        const step = random.pick([1, 1, 2, -1, -2]);
        return { command: (edit, blocks) => extrude(edit, plan, blocks), start: 0, step };
    },
};

export function randomHit(model, random) {
    const { has } = cutShape(model.project, model.objectId);
    const hits = (model.cells ?? storedCells(model))
        .filter((cell) => has(...cell))
        .flatMap((cell) =>
            FACE_NORMALS.map((_, face) => ({ objectId: model.objectId, cell, face })),
        )
        .filter(({ cell, face }) => !has(...add(cell, FACE_NORMALS[face])));
    const hit = random.pick(hits);
    return hit && { ...hit, local: hit.cell.map((low) => low + random.next()) };
}
