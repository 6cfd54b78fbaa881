import { runToEnd } from '../../engine/jobs.js';
import { elementAt } from '../../engine/picking/pickElement.js';
import { FACE_NORMALS } from '../../engine/project/lattice.js';
import { storedShape } from '../../engine/project/shape.js';
import { Refusal } from '../../engine/Refusal.js';
import { eraseBlocks } from '../../engine/sculpt/erase.js';
import { extrude, planExtrude } from '../../engine/sculpt/extrude.js';
import { placeBlocks } from '../../engine/sculpt/place.js';
import { applyPush, planPush, pushAxes } from '../../engine/sculpt/push.js';
import { crestOf } from '../../engine/sculpt/slope/crest.js';
import { eaveOf } from '../../engine/sculpt/slope/edgeFrame.js';
import { cutSlope, planSlope } from '../../engine/sculpt/slope/slope.js';
import { add } from '../../engine/vector.js';
import { openBoxes } from './projects.js';
import { seededRandom } from './random.js';

// A `model` is what openBoxes gives: `{ document, project, objectId, grey }`.

export const cellBox = (cell) => ({ min: cell, max: add(cell, [1, 1, 1]) });

/** The element of a block named like '+y' (a face), '+x+y' (an edge) or '+x-y+z' (a corner). */
export function namedElement({ objectId }, cell, name) {
    const sides = [...'xyz'].map((axis) => name.includes(`+${axis}`) - name.includes(`-${axis}`));
    const axis = sides.findIndex((side) => side !== 0);
    return elementAt({ objectId, cell, face: axis * 2 + (sides[axis] > 0 ? 0 : 1) }, sides);
}

/**
 * Makes drags such as '+x+y y8, +y+z z16' on one block, an undo step each: that element goes inward
 * along that axis to that depth, or until it stops. Gives the last drag's plan.
 */
export function push(model, cell, drags, reach = 'one') {
    let plan = null;
    for (const drag of drags.split(', ')) {
        const [, name, axis, depth] = drag.match(/^(\S+) ([xyz])(-?\d+)$/);
        plan = planPush(model.project, namedElement(model, cell, name), reach, 'xyz'.indexOf(axis));
        model.document.run('push', (edit) => applyPush(edit, plan, Number(depth)));
    }
    return plan;
}

export const place = ({ document, objectId, grey }, box) =>
    document.run('place', (edit) => placeBlocks(edit, objectId, box, grey));

export const erase = ({ document, objectId }, box) =>
    document.run('erase', (edit) => eraseBlocks(edit, objectId, box));

function randomPush(model, random, cell) {
    const { has } = storedShape(model.project, model.objectId);
    const open = [0, 1, 2, 3, 4, 5].filter((face) => !has(...add(cell, FACE_NORMALS[face])));
    if (open.length === 0) return;
    const face = random.pick(open);
    const sides = FACE_NORMALS[face].map((side) => side || random.between(-1, 1));
    const element = elementAt({ objectId: model.objectId, cell, face }, sides);
    const { axis } = random.pick(pushAxes(element));
    const plan = planPush(model.project, element, random.pick(['one', 'all']), axis);
    const depth = random.pick([16, 16, 8, random.between(plan.least, plan.most)]);
    model.document.run('push', (edit) => applyPush(edit, plan, depth));
}

/** One random push, place or erase within a box. It may come to nothing, or be refused. */
export function randomSculpt(model, random, { min, max }) {
    const cell = min.map((low, axis) => random.between(low, max[axis] - 1));
    const far = cell.map((low, axis) => Math.min(max[axis], low + random.pick([1, 1, 1, 2])));
    try {
        if (!storedShape(model.project, model.objectId).has(...cell)) {
            place(model, { min: cell, max: far });
        } else if (random.next() < 0.15) erase(model, cellBox(cell));
        else randomPush(model, random, cell);
    } catch (error) {
        if (!(error instanceof Refusal)) throw error;
    }
}

/** A model made by seeded random edits in its `box`, a cube of `size` cells from `origin`. */
export function randomPushedModel(seed, { origin = [0, 0, 0], size = 3, edits = 25 } = {}) {
    const random = seededRandom(seed);
    const box = { min: origin, max: add(origin, [size, size, size]) };
    const model = openBoxes([origin, origin.map((low) => low + random.between(1, size))]);
    for (let edit = 0; edit < edits; edit++) randomSculpt(model, random, box);
    return { ...model, box };
}

/**
 * Cuts a slope from an edge named like '+y+x', whose first side is the face touched: `drag` such as
 * 'y3' takes it 3 blocks inward along y.
 */
export function slope(model, cell, name, drag, { run = 1, reach = 'all' } = {}) {
    const face = 2 * 'xyz'.indexOf(name[1]) + (name[0] === '-' ? 1 : 0);
    const touched = { ...namedElement(model, cell, name), face };
    const element = eaveOf(
        model.project,
        reach === 'all' ? crestOf(model.project, touched) : touched,
    );
    const plan = planSlope(model.project, element, { reach, dragged: 'xyz'.indexOf(drag[0]), run });
    model.document.run('slope', (edit) => runToEnd(cutSlope(edit, plan, Number(drag.slice(1)))));
    return plan;
}

export function extrudeFace(model, cell, name, blocks, reach = 'all') {
    const plan = planExtrude(model.project, namedElement(model, cell, name), reach);
    model.document.run('extrude', (edit) => runToEnd(extrude(edit, plan, blocks)));
}
