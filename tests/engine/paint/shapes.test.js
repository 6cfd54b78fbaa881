import assert from 'node:assert/strict';
import test from 'node:test';

import { anchorAt, beginBox, beginOval, flatView, unfold } from '../../../engine/paint/index.js';
import {
    at,
    boxes,
    CENTRE,
    drag,
    fromFront,
    letter,
    lookAt,
    maskOf,
    paintedCentres,
    paintedNames,
    reading,
} from '../../support/painting.js';

function drawn(begin, width, height, settings) {
    const model = boxes('-2,-2,0 2,2,1');
    const view = fromFront(model.project, [0, 0, 1]);
    drag(
        model,
        view,
        { size: 1, ...settings },
        [at(-10.5, 10.5), at(20, 9), at(width - 11.5, 11.5 - height)],
        begin,
    );
    return { model, view, centres: paintedCentres(model) };
}

test('a box and an oval fill the drag, outlined or solid', () => {
    const shape = (...values) => reading(drawn(...values).view, 12);
    assert.deepEqual(shape(beginBox, 5, 4), ['#####', '#...#', '#...#', '#####']);
    assert.deepEqual(shape(beginBox, 6, 5, { size: 2 }), [
        '######',
        '######',
        '##..##',
        '######',
        '######',
    ]);
    assert.deepEqual(shape(beginOval, 3, 3), ['.#.', '#.#', '.#.']);
    assert.deepEqual(shape(beginOval, 7, 5), [
        '.#####.',
        '#.....#',
        '#.....#',
        '#.....#',
        '.#####.',
    ]);
    assert.equal(drawn(beginBox, 30, 21, { filled: true }).centres.length, 630);
    const area = drawn(beginOval, 40, 30, { filled: true }).centres.length;
    assert.ok(Math.abs(area - Math.PI * 20 * 15) < 15);
});

test("an oval's thin outline is one closed loop with no doubled corner, and touches its box", () => {
    for (let width = 4; width <= 30; width++) {
        for (const height of [width, 5, 10, 17].filter(
            (it) => it <= 2 * width && width <= 2 * it,
        )) {
            const { centres } = drawn(beginOval, width, height);
            const spans = [0, 1].map((axis) => new Set(centres.map((point) => point[axis])).size);
            assert.deepEqual(spans, [width, height]);
            for (const [x, y] of centres) {
                const touching = centres.filter(
                    ([toX, toY]) => Math.max(Math.abs(toX - x), Math.abs(toY - y)) === 1,
                );
                assert.equal(touching.length, 2, `${width}x${height} at ${x}, ${y}`);
            }
        }
    }
});

test('a shape bends over an edge as text does, from any corner, and on the flat canvas', () => {
    const model = boxes('0,0,0 2,2,2');
    const view = lookAt(model.project, [2, 1, 2], [1, 0, 1]);
    const point = (along, up) => at(along / Math.SQRT2, up);
    const painted = (act) => {
        act();
        const names = paintedNames(model);
        model.document.undo();
        return names;
    };
    const frame = maskOf(['#'.repeat(21), ...Array(7).fill(`#${'.'.repeat(19)}#`), '#'.repeat(21)]);
    const expected = painted(() => letter(model, frame, anchorAt(view, point(-2.5, 0.5))));
    assert.equal(expected.length, 56);
    for (const ends of [
        [point(-12.5, 4.5), point(7.5, -3.5)],
        [point(7.5, 4.5), point(-12.5, -3.5)],
    ]) {
        assert.deepEqual(
            painted(() => drag(model, view, { size: 1 }, ends, beginBox)),
            expected,
        );
    }
    const canvas = flatView(unfold(model.project, anchorAt(view, point(-2.5, 0.5))));
    const corners = [
        { x: 19.5, y: 27.5 },
        { x: 39.5, y: 35.5 },
    ];
    assert.deepEqual(
        painted(() => drag(model, canvas, { size: 1 }, corners, beginBox)),
        expected,
    );
});

test('a box dragged off the model stops at its edge', () => {
    const model = boxes('0,0,0 2,1,1');
    drag(
        model,
        fromFront(model.project, [1, 0.5, 1]),
        { filled: true },
        [at(0.5, 0.5), at(90, 70)],
        beginBox,
    );
    assert.equal(paintedNames(model).length, 16 * 8);
    drag(model, fromFront(model.project, [1, 0.5, 1]), {}, [at(-90, 0), CENTRE], beginBox);
    assert.equal(model.document.history.cursor, 1);
});
