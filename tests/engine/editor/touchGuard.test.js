import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createTouchGuard, DOUBLE_TAP_MS } from '../../../hooks/gestures/touchGuard.js';

const finger = (target, time, x = 100, size = 30) => ({
    kind: 'touch',
    target,
    time,
    x,
    y: 0,
    size,
});

/** Whether each of these taps counts. */
const counted = (taps, guard = createTouchGuard()) =>
    taps.map((tap) => [guard.down(1, tap), guard.up(1, tap)].every((isStray) => !isStray));

test('only a tap soon after another, on the same spot and on something else, is ignored', () => {
    const first = finger('card', 0);
    assert.deepEqual(counted([first, finger('viewport', 150, 108)]), [true, false]);
    assert.deepEqual(counted([first, finger('card', 150), finger('card', 300)]), [
        true,
        true,
        true,
    ]);
    assert.deepEqual(counted([first, finger('next card', 150, 148)]), [true, true]);
    const late = finger('viewport', DOUBLE_TAP_MS);
    assert.deepEqual(counted([first, finger('viewport', 300), late]), [true, false, true]);
});

test('a tap counts where a scroll has just ended', () => {
    const guard = createTouchGuard();
    guard.down(1, finger('row 1', 0, 300));
    guard.up(1, finger('row 1', 100));
    assert.deepEqual(counted([finger('row 5', 200), finger('row 1', 900, 300)], guard), [
        true,
        true,
    ]);
});

test('no touch counts that was on the glass while the pen was, nor a palm afterwards', () => {
    const guard = createTouchGuard();
    assert.deepEqual(counted([finger('undo', 0, 100, 120)], guard), [true]);
    guard.down(2, finger('undo', 0));
    guard.penDown('viewport');
    assert.deepEqual(counted([finger('undo', 100)], guard), [false]);
    guard.penUp('viewport', 200);
    assert.equal(guard.up(2, finger('undo', 300)), true);
    const [palm, fingertip] = [finger('undo', 400, 100, 120), finger('undo', 500)];
    assert.deepEqual(counted([palm, fingertip], guard), [false, true]);
});

test('with a pen in use, a hand is told from fingers by its size, or else by when it lands', () => {
    const guard = createTouchGuard();
    const taps = [
        { time: 1100, size: 30 },
        { time: 5000, size: 60 },
        { time: 1100, size: 0 },
        { time: 5000, size: 0 },
    ];
    assert.deepEqual(taps.map(guard.mayBeHand), [false, false, false, false]);
    guard.penDown('viewport');
    guard.penUp('flat canvas', 500);
    assert.deepEqual(taps.map(guard.mayBeHand), [true, true, true, true]);
    guard.penUp('viewport', 1000);
    assert.deepEqual(taps.map(guard.mayBeHand), [false, true, true, false]);
});
