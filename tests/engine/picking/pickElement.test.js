import assert from 'node:assert/strict';
import { test } from 'node:test';

import { pickBlock } from '../../../engine/picking/pickBlock.js';
import { pickElement } from '../../../engine/picking/pickElement.js';
import { applyPush, planPush } from '../../../engine/sculpt/push.js';
import { subtract, times } from '../../../engine/vector.js';
import { contentsOf, openLoneBlock, openSpans } from '../../support/projects.js';
import { push } from '../../support/pushes.js';

const ORIGIN = [0, 0, 0];
const DOWN = [0, -1, 0];
const AWAY = [0, 0, -1];

function partThrough({ project }, point, direction, forcedKind) {
    const hit = pickBlock(project, { origin: subtract(point, times(direction, 9)), direction });
    return pickElement(project, hit, forcedKind);
}

const nameOf = ({ sides }) =>
    sides.map((side, axis) => (side ? `${side > 0 ? '+' : '-'}${'xyz'[axis]}` : '')).join('');
const fromAbove = (model, x, z, forcedKind) =>
    nameOf(partThrough(model, [x, 0, z], DOWN, forcedKind));

test('a lone block gives its face, edges and corners by nearness, or the forced kind', () => {
    const model = openLoneBlock();
    assert.equal(fromAbove(model, 0.35, 0.65), '+y');
    assert.equal(fromAbove(model, 0.76, 0.5), '+x+y');
    assert.equal(fromAbove(model, 0.24, 0.8), '-x+y+z');
    assert.equal(fromAbove(model, 0.02, 0.02, 'face'), '+y');
    assert.equal(fromAbove(model, 0.45, 0.4, 'edge'), '+y-z');
    assert.equal(fromAbove(model, 0.55, 0.4, 'corner'), '+x+y-z');
    assert.deepEqual(
        [0.5, 0.1].map((z) => partThrough(model, [0.1, 0, z], DOWN).kind),
        ['edge', 'corner'],
    );
});

test('flat seams are narrow edges, and give way to a crease nearby', () => {
    const floor = openSpans([0, 0, 0, 3, 1, 3]);
    assert.equal(fromAbove(floor, 1.2, 1.5), '+y');
    assert.equal(fromAbove(floor, 1.1, 1.5), '-x+y');
    assert.equal(fromAbove(floor, 1.1, 1.9), '-x+y+z');
    assert.equal(fromAbove(floor, 1.02, 0.2), '+y-z');
    assert.equal(fromAbove(floor, 1.02, 0.2, 'edge'), '+y-z');
});

test('a ridge and an inner edge are creases', () => {
    const roof = openSpans([0, 0, 0, 2, 1, 3]);
    push(roof, ORIGIN, '-x+y y16', 'all');
    assert.equal(fromAbove(roof, 1.2, 1.02), '-x+y');
    const step = openSpans([0, 0, 0, 2, 1, 3], [0, 1, 0, 1, 2, 3]);
    assert.equal(fromAbove(step, 1.2, 1.02), '-x+y');
});

test('the side of a thin slab keeps a middle', () => {
    const model = openLoneBlock();
    push(model, ORIGIN, '+y y14');
    const names = [0.01, 0.06, 0.12].map((y) => nameOf(partThrough(model, [0.5, y, 1], AWAY)));
    assert.deepEqual(names, ['-y+z', '+z', '+y+z']);
});

test("a wedge's collapsed edge can be picked on its slope and dragged back", () => {
    for (const [drag, x, axis] of [
        ['+x+y y16', 0.9, 1],
        ['+x+y x16', 0.1, 0],
        ['-x+y y16', 0.1, 1],
    ]) {
        const model = openLoneBlock();
        const cube = contentsOf(model.project);
        push(model, ORIGIN, drag);
        const plan = planPush(model.project, partThrough(model, [x, 0, 0.5], DOWN), 'all', axis);
        model.document.run('push', (edit) => applyPush(edit, plan, plan.least));
        assert.deepEqual(contentsOf(model.project), cube);
    }
});

test("a wedge's tip gives its pushed corner, or when forced the edge that is a point there", () => {
    const model = openLoneBlock();
    push(model, ORIGIN, '+x+y y16');
    assert.equal(nameOf(partThrough(model, [0.85, 0.05, 1], AWAY)), '+x+y+z');
    assert.equal(nameOf(partThrough(model, [0.85, 0.05, 1], AWAY, 'edge')), '+x+z');
    assert.equal(nameOf(partThrough(model, [0.33, 0.33, 1], AWAY)), '+z');
});
