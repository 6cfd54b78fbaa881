import assert from 'node:assert/strict';
import { test } from 'node:test';

import { blockCount } from '../../../engine/project/bounds.js';
import { offsetAlong } from '../../../engine/project/lattice.js';
import { volumeOf } from '../../../engine/project/project.js';
import { storedShape } from '../../../engine/project/shape.js';
import { reachOutline } from '../../../engine/sculpt/reachOutline.js';
import { applyPush, planPush, pushAxes, shownDepth } from '../../../engine/sculpt/push.js';
import { REACH_LIMIT } from '../../../engine/sculpt/reach.js';
import { contentsOf, openLoneBlock, openSpans } from '../../support/projects.js';
import { erase, namedElement, push } from '../../support/pushes.js';

const ORIGIN = [0, 0, 0];

const offsetAt = ({ project, objectId }, ...corner) =>
    [0, 1, 2].map((axis) => offsetAlong(storedShape(project, objectId).offset(...corner), axis));

const pushedCorners = ({ project, objectId }) =>
    [...volumeOf(project, objectId).chunks.values()].reduce((sum, at) => sum + at.offsets.size, 0);

test('an element may go inward along each axis that it faces', () => {
    const axesOf = (name) => pushAxes(namedElement(openLoneBlock(), ORIGIN, name));
    assert.deepEqual(axesOf('-z'), [{ axis: 2, sign: 1 }]);
    assert.deepEqual(axesOf('+x-y'), [
        { axis: 0, sign: -1 },
        { axis: 1, sign: 1 },
    ]);
    assert.deepEqual(
        axesOf('+x+y-z').map(({ sign }) => sign),
        [-1, -1, 1],
    );
});

test('One moves 4, 2 or 1 corners, and All the plane or the crease', () => {
    for (const [drag, one, all] of [
        ['+y y4', 4, 24],
        ['+y-z y4', 2, 6],
        ['+x+y-z y4', 1, 1],
    ]) {
        for (const [reach, expected] of [
            ['one', one],
            ['all', all],
        ]) {
            const model = openSpans([0, 0, 0, 5, 1, 3]);
            push(model, [2, 0, 0], drag, reach);
            assert.equal(pushedCorners(model), expected, `${drag} ${reach}`);
        }
    }
});

test('All stops where a crease is broken or a plane is covered or parted', () => {
    const cornersMoved = (drag, ...others) => {
        const model = openSpans([0, 0, 0, 6, 1, 1], ...others);
        push(model, ORIGIN, drag, 'all');
        return pushedCorners(model);
    };
    assert.equal(cornersMoved('+y-z y4', [3, 1, 0, 4, 2, 1]), 4);
    assert.equal(cornersMoved('+y-z y4', [2, 0, -1, 3, 1, 0]), 3);
    assert.equal(cornersMoved('+y-z y4', [2, 1, -1, 3, 2, 0]), 7);
    assert.equal(cornersMoved('+y y4', [3, 1, 0, 4, 2, 1]), 8);
    assert.equal(cornersMoved('+y y4', [6, 0, 1, 7, 1, 2]), 14);
});

test('deeper corners wait for the drag, and dragging back lifts the deepest first', () => {
    const model = openLoneBlock();
    push(model, ORIGIN, '+y y2, +x+y y8');
    const plan = planPush(model.project, namedElement(model, ORIGIN, '+y'), 'one', 1);
    assert.deepEqual([plan.start, plan.least, plan.most], [2, -6, 16]);
    const depthsAt = (depth) =>
        model.document.dryRun(
            (edit) => applyPush(edit, plan, depth),
            () => [
                0 - offsetAt(model, 0, 1, 0)[1],
                0 - offsetAt(model, 1, 1, 0)[1],
                shownDepth(plan, depth),
            ],
        );
    assert.deepEqual([2, 5, 11, 1, -5, -6].map(depthsAt), [
        [2, 8, 2],
        [5, 8, 5],
        [11, 11, 11],
        [2, 7, 7],
        [1, 1, 1],
        [0, 0, 0],
    ]);
});

test('a corner pushed from the other side starts below 0 and can be pushed back through it', () => {
    const model = openSpans([0, 0, 0, 2, 1, 1]);
    push(model, ORIGIN, '+x+y x6');
    const plan = push(model, [1, 0, 0], '-x+y x16');
    assert.deepEqual([plan.start, plan.least], [-6, -6]);
    assert.deepEqual(offsetAt(model, 1, 1, 0), [16, 0, 0]);
});

test('merged corners move together, but element along the axis that joins them', () => {
    const model = openLoneBlock();
    const cube = contentsOf(model.project);
    push(model, ORIGIN, '+x+y x16, +x+y y4');
    assert.deepEqual(offsetAt(model, 0, 1, 1), [0, -4, 0]);
    push(model, ORIGIN, '+x+y y0, +x+y x0');
    assert.deepEqual(contentsOf(model.project), cube);
});

test('a push stops before an edge runs backwards, and a deeper drag goes no further', () => {
    const model = openLoneBlock();
    const plan = push(model, ORIGIN, '-x+y x5, +x+y x16');
    assert.equal(plan.most, 11);
    assert.deepEqual(offsetAt(model, 1, 1, 0), [-11, 0, 0]);
});

test('a collapse takes the block and its paint in one undo step; a lesser push keeps both', () => {
    const model = openLoneBlock();
    const { document, project, objectId, grey } = model;
    const tile = new Uint16Array(256).fill(grey);
    document.run('paint', (edit) => edit.setTile(objectId, 0, 0, 0, 2, tile));
    push(model, ORIGIN, '+y y15');
    assert.deepEqual(storedShape(project, objectId).tile(0, 0, 0, 2), tile);
    const thin = contentsOf(project);
    push(model, ORIGIN, '+y y16');
    assert.equal(volumeOf(project, objectId).chunks.size, 0);
    document.undo();
    assert.deepEqual(contentsOf(project), thin);
});

test('a wide plane goes down in one push, and one past the limit is refused', () => {
    const wide = openSpans([-40, 0, -40, 40, 2, 40]);
    push(wide, [3, 1, 3], '+y y16', 'all');
    assert.deepEqual([blockCount(wide.project), pushedCorners(wide)], [80 * 80, 0]);

    const vast = openSpans([0, 0, 0, 512, 1, REACH_LIMIT / 512 + 1]);
    assert.throws(() => push(vast, ORIGIN, '+y y1', 'all'), { code: 'sculpt.pushTooLarge' });
    assert.equal(pushedCorners(vast), 0);
});

test('the outline lies on the pushed surface, round all that will move', () => {
    const model = openSpans([0, 0, 0, 2, 1, 1]);
    push(model, ORIGIN, '+y-z y8', 'all');
    const outline = (name, reach) =>
        reachOutline(model.project, namedElement(model, ORIGIN, name), reach);
    assert.deepEqual(outline('+x+y-z', 'all'), { lines: [], points: [1, 0.5, 0], count: 1 });
    assert.deepEqual(outline('+y-z', 'all').lines, [0, 0.5, 0, 1, 0.5, 0, 1, 0.5, 0, 2, 0.5, 0]);
    assert.deepEqual(
        [outline('+y', 'one').lines.length, outline('+y', 'all').lines.length],
        [4 * 6, 6 * 6],
    );
});

test('the outline follows the pointer to another plane, and follows an edit', () => {
    const model = openSpans([0, 0, 0, 2, 1, 1], [5, 0, 0, 6, 1, 1]);
    const linesAt = (x) =>
        reachOutline(model.project, namedElement(model, [x, 0, 0], '+y'), 'all').lines;
    assert.deepEqual(
        [0, 1, 5, 1].map((x) => linesAt(x).length / 6),
        [6, 6, 4, 6],
    );
    push(model, ORIGIN, '+y y8', 'all');
    assert.equal(linesAt(1)[1], 0.5);
});

test('a plane with a hole goes in alike along each axis, over chunk borders', () => {
    for (const axis of [0, 1, 2]) {
        const turn = (depth, a, b) => [0, 1, 2].map((at) => [depth, a, b][(at + 3 - axis) % 3]);
        const model = openSpans([...turn(30, -35, -3), ...turn(32, 35, 37)]);
        erase(model, { min: turn(30, -2, 30), max: turn(32, 2, 34) });
        const name = 'xyz'[axis];
        push(model, turn(31, 0, 0), `+${name} ${name}5`, 'all');
        assert.equal(pushedCorners(model), 71 * 41 - 3 * 3);
        assert.deepEqual(offsetAt(model, ...turn(32, -35, 37)), turn(-5, 0, 0));
        push(model, turn(31, 0, 0), `+${name} ${name}16`, 'all');
        assert.deepEqual([blockCount(model.project), pushedCorners(model)], [70 * 40 - 16, 0]);
    }
});
