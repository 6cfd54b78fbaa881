import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runToEnd } from '../../../engine/jobs.js';
import { makeSymmetric } from '../../../engine/mirror/makeSymmetric.js';
import { mirrorStep } from '../../../engine/mirror/mirrorEdit.js';
import { planeFrame } from '../../../engine/mirror/planeOutline.js';
import { centrePlanes, mirrorSpans, movePlane } from '../../../engine/mirror/planes.js';
import { packOffset } from '../../../engine/project/lattice.js';
import { storedShape } from '../../../engine/project/shape.js';
import { planPush, pushing } from '../../../engine/sculpt/push.js';
import { addObject } from '../../../engine/tree/objects.js';
import { changeObject } from '../../../engine/tree/records.js';
import { contentsOf, openSpans, storedCells } from '../../support/projects.js';
import {
    assertSoundSurface,
    enclosedVolume,
    surfaceTriangles,
} from '../../support/pushedSurface.js';
import {
    cellBox,
    erase,
    namedElement,
    place,
    push,
    randomPushedModel,
} from '../../support/pushes.js';
import { seededRandom } from '../../support/random.js';
import { assertSymmetric, withMirror } from '../../support/symmetry.js';

function noticeOf(model, axes, edit) {
    const mirrored = withMirror(model, axes);
    edit(mirrored);
    return mirrored.notice;
}

const placeAt = (model, axes, cell) => noticeOf(model, axes, (own) => place(own, cellBox(cell)));
const eraseAt = (model, axes, cell) => noticeOf(model, axes, (own) => erase(own, cellBox(cell)));

function pushAt(model, axes, cell, name, axis, step, reach = 'one') {
    const { document, project, objectId } = model;
    const plan = planPush(project, namedElement(model, cell, name), reach, 'xyz'.indexOf(axis));
    const command = (edit, depth) => pushing(edit, plan, depth);
    return document.run('push', (edit) =>
        runToEnd(mirrorStep(edit, objectId, axes, command, { step, start: plan.start })),
    );
}

const symmetrise = ({ document, objectId }, axes, sides) =>
    document.run('symmetry', (edit) => runToEnd(makeSymmetric(edit, objectId, axes, sides)));

const volumeOf = (model) => enclosedVolume(surfaceTriangles(model));
const spansOf = ({ project, objectId }) => mirrorSpans(project, objectId);

test('X, Y and Z combine, in one undo step', () => {
    const model = openSpans([30, -1, 0, 34, 2, 4]);
    const before = contentsOf(model.project);
    assert.equal(eraseAt(model, [0, 1, 2], [30, -1, 0]), null);
    assert.equal(storedCells(model).length, 48 - 8);
    model.document.undo();
    assert.deepEqual(contentsOf(model.project), before);
});

test('a plane starts through the middle, stays put as the object grows, and moves by half blocks', () => {
    const model = openSpans([0, 0, 0, 5, 1, 1]);
    const { document, objectId } = model;
    const { has } = storedShape(model.project, objectId);
    placeAt(model, [0], [0, 1, 0]);
    place(model, cellBox([5, 0, 0]));
    placeAt(model, [0], [1, 1, 0]);
    assert.ok(has(4, 1, 0) && has(3, 1, 0));
    document.run('mirrorPlane', (edit) => movePlane(edit, objectId, 0, 4));
    placeAt(model, [0], [0, 2, 0]);
    assert.ok(has(3, 2, 0));
    document.run('mirrorPlane', (edit) => centrePlanes(edit, objectId, [0]));
    assert.equal(spansOf(model)[0], 6);
});

test("a new object is mirrored about the model's planes, and not about a distant origin", () => {
    const model = openSpans([0, 0, 0, 4, 1, 5]);
    const { document, project } = model;
    const objectId = document.run('tree', (edit) => {
        // It then spans -900 to -895 in x, and 66 to 70 in z.
        changeObject(edit, model.objectId, { position: [-900, 0, 70], rotation: [0, 1, 0] });
        return addObject(edit, project.layerOrder[0], 'Wheels');
    });
    for (const [, , z] of planeFrame(project, objectId, 0, 0)) assert.ok(z > 64 && z < 72);
    const wheels = { ...model, objectId };
    placeAt(wheels, [0, 2], [-901, 0, 66]);
    assert.deepEqual(storedCells(wheels).map(String).sort(), [
        '-895,0,66',
        '-895,0,69',
        '-901,0,66',
        '-901,0,69',
    ]);
});

test('an edit with nowhere to land is kept, and says so', () => {
    const model = openSpans([0, 0, 0, 6, 2, 3], [0, 2, 0, 1, 4, 1]);
    assert.equal(pushAt(model, [0], [0, 3, 0], '+y', 'y', 8).notice, 'mirror.missed');
    assert.equal(eraseAt(model, [0], [0, 3, 0]), 'mirror.missed');
    assert.equal(placeAt(model, [0], [5, 2, 0]), 'mirror.missed');
    assert.equal(volumeOf(model), 38);
    assertSoundSurface(model);
});

test('a push never moves buried corners out of sight on the other side', () => {
    const model = openSpans([0, 0, 0, 6, 1, 5], [0, 1, 0, 3, 3, 5]);
    assert.equal(pushAt(model, [0], [4, 0, 2], '+y', 'y', 8).notice, 'mirror.missed');
    assert.equal(storedShape(model.project, model.objectId).offset(1, 1, 2), 0);
});

test('an image that would spoil a block is left out, with all that it did', () => {
    const model = openSpans([0, 0, 0, 4, 1, 1]);
    push(model, [3, 0, 0], '+x-y y12');
    assert.equal(pushAt(model, [0], [0, 0, 0], '-x+y', 'y', 12).notice, 'mirror.missed');
    assert.equal(volumeOf(model), 4 - 2 * 0.375);
    assertSoundSurface(model);
});

test('corners meet in the plane and go no further, and shared ones stay in it', () => {
    const odd = openSpans([0, 0, 0, 1, 1, 3]);
    pushAt(odd, [0], [0, 0, 0], '+x+y', 'x', 14, 'all');
    assert.equal(storedShape(odd.project, odd.objectId).offset(1, 1, 2), packOffset(-8, 0, 0));
    assert.equal(volumeOf(odd), 1.5);
    const even = openSpans([0, 0, 0, 2, 1, 1]);
    assert.equal(pushAt(even, [0], [0, 0, 0], '+x+y', 'x', 8).notice, 'mirror.heldByPlane');
    assert.equal(even.document.history.cursor, 0);
});

test('a push stops where it would run into its own image', () => {
    const model = openSpans([0, 0, 0, 1, 1, 1]);
    const { step } = pushAt(model, [0], [0, 0, 0], '+x+y', 'y', 16);
    assert.equal(step, 16);
    assert.equal(storedCells(model).length, 0);
    const slab = openSpans([0, 0, 0, 1, 1, 1]);
    assert.equal(pushAt(slab, [1], [0, 0, 0], '+x+y', 'y', 16).step, 16);
    assert.equal(volumeOf(slab), 0.5);
});

test('Make symmetric copies the chosen half, with its corners and paint, and welds the seam', () => {
    for (let seed = 0; seed < 40; seed++) {
        const random = seededRandom(seed);
        const model = randomPushedModel(seed, { origin: [30, -2, -34], size: 4, edits: 40 });
        const { document, objectId, project } = model;
        const cells = storedCells(model);
        if (cells.length === 0) continue;
        document.run('paint', (edit) => {
            const texel = () =>
                random.pick([0, 0, 0, edit.colourIndex({ rgb: random.between(0, 3) })]);
            for (let count = 0; count < 6; count++) {
                edit.setTile(
                    objectId,
                    ...random.pick(cells),
                    random.between(0, 5),
                    Uint16Array.from({ length: 256 }, texel),
                );
            }
        });
        const axes = random.pick([[0], [1], [2], [0, 2]]);
        const sides = [0, 1, 2].map(() => random.pick([1, -1]));
        const [before, spans] = [contentsOf(project), spansOf(model)];
        const isKept = (cell) =>
            axes.every((axis) => (2 * cell[axis] + 1 - spans[axis]) * sides[axis] >= 0);
        if (!cells.some(isKept)) {
            assert.throws(() => symmetrise(model, axes, sides), { code: 'mirror.emptyHalf' });
            continue;
        }
        symmetrise(model, axes, sides);
        assertSoundSurface(model, `seed ${seed}`);
        for (const axis of axes) assertSymmetric(model, axis, spans[axis], `seed ${seed}`);
        assert.deepEqual(storedCells(model).filter(isKept).sort(), cells.filter(isKept).sort());
        const after = contentsOf(project);
        symmetrise(
            model,
            axes,
            sides.map((side) => -side),
        );
        assert.deepEqual(contentsOf(project), after, `seed ${seed}`);
        while (document.history.patches[document.history.cursor - 1].kind === 'symmetry')
            document.undo();
        assert.deepEqual(contentsOf(project), before);
    }
});
