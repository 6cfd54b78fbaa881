import assert from 'node:assert/strict';
import { test } from 'node:test';

import { IDLE, HOLD_MS, recognise } from '../../../hooks/gestures/recognise.js';
import { createToolDriver } from '../../../hooks/gestures/toolDriver.js';
import { seededRandom } from '../../support/random.js';

/** Plays `[type, id, x, time, fields]` events to a tool whose drags mean `drags`. */
function play(drags, events, { answers = true } = {}) {
    const heard = [];
    const note = (word) => () => heard.at(-1) !== word && heard.push(word);
    const gesture = { drags, move: note('move'), release: note('release'), cancel: note('cancel') };
    const driver = createToolDriver(
        () => heard.push('press') && gesture,
        (step) => step(),
    );
    let state = IDLE;
    let claim = { press: 0 };
    for (const [type, id, x, time = 0, fields] of events) {
        const next = recognise(state, { type, id, x, y: 0, time, kind: 'touch', ...fields }, claim);
        state = next.state;
        for (const action of next.actions) {
            if (action.type === 'press') {
                const answer = { press: action.press, drags: driver.press(action.pointer) };
                if (answers) claim = answer;
            } else if (driver[action.type]) driver[action.type](action);
            else if (action.type !== 'penUp') note(action.type)();
        }
    }
    return heard.join(' ');
}

const dragAt = (time, fields) => [
    ['down', 1, 0, 0, fields],
    ['move', 1, 50, time, fields],
    ['up', 1, 50, time, fields],
];
const tapWith = (ids, time) => [
    ...ids.map((id) => ['down', id, id * 60]),
    ...ids.map((id) => ['up', id, id * 60, time]),
];

test('a tap uses the tool, even with a shaky finger', () => {
    assert.equal(
        play('held', [
            ['down', 1, 0],
            ['move', 1, 7],
            ['up', 1, 7],
        ]),
        'press release',
    );
});

test('a drag orbits unless the tool claims it, at once or after a hold', () => {
    assert.equal(play('never', dragAt(900)), 'press cancel orbit');
    assert.equal(play('held', dragAt(HOLD_MS - 1)), 'press cancel orbit');
    assert.equal(play('held', dragAt(HOLD_MS)), 'press move release');
    assert.equal(play('now', dragAt(0)), 'press move release');
});

test('a flick that ends before the tool has answered is never taken for a tap', () => {
    assert.equal(play('held', dragAt(0), { answers: false }), 'press cancel');
    assert.equal(play('now', dragAt(0), { answers: false }), 'press move release');
});

test('a second finger cancels the stroke and does not undo the one before', () => {
    const events = [
        ['down', 1, 0],
        ['move', 1, 50],
        ['down', 2, 99],
        ['up', 2, 99],
        ['up', 1, 50],
    ];
    assert.equal(play('now', events), 'press move cancel');
});

test('quick taps of two and three fingers undo and redo; slow ones and pinches do not', () => {
    assert.equal(play('now', tapWith([1, 2], 100)), 'press cancel undo');
    assert.equal(play('now', tapWith([1, 2, 3], 100)), 'press cancel redo');
    assert.equal(play('now', tapWith([1, 2], 900)), 'press cancel');
    const pinch = [
        ['down', 1, 0],
        ['down', 2, 60],
        ['move', 2, 120],
        ['up', 1, 0],
        ['up', 2, 120],
    ];
    assert.equal(play('now', pinch), 'press cancel panZoom');
});

test('the smallest pinch is no undo, even if only its end is reported; a shaky tap is one', () => {
    const fingers = (type, half) => [1, 2].map((id) => [type, id, 200 + (id === 1 ? -half : half)]);
    const from70 = (...rest) => play('now', [fingers('down', 35), ...rest].flat());
    assert.equal(from70(fingers('move', 43), fingers('up', 43)), 'press cancel panZoom');
    assert.equal(from70(fingers('move', 30), fingers('up', 30)), 'press cancel panZoom');
    assert.equal(from70(fingers('up', 43)), 'press cancel');
    assert.equal(from70(fingers('move', 37), fingers('up', 37)), 'press cancel undo');
});

test('the right button orbits and the middle one pans', () => {
    assert.match(play('never', dragAt(0, { kind: 'mouse', button: 'right' })), /orbit$/);
    assert.match(play('never', dragAt(0, { kind: 'mouse', button: 'middle' })), /panZoom$/);
});

test('a palm does not interrupt the stylus', () => {
    const [down, ...rest] = dragAt(0, { kind: 'pen' });
    assert.equal(
        play('now', [down, ['down', 2, 300], ['move', 2, 350], ...rest]),
        'press move release',
    );
});

test('whatever the fingers do, each press ends once', () => {
    const random = seededRandom(7);
    for (let round = 0; round < 300; round++) {
        const events = [];
        const down = new Set();
        for (let step = 0; step < 20; step++) {
            const id = random.between(1, 3);
            const type = down.has(id) ? random.pick(['move', 'move', 'up', 'cancel']) : 'down';
            if (type === 'down') down.add(id);
            else if (type !== 'move') down.delete(id);
            events.push([
                type,
                id,
                random.between(0, 30),
                step * 90,
                { kind: id === 3 ? 'pen' : 'touch' },
            ]);
        }
        events.push(...[...down].map((id) => ['up', id, 0, 9999]));
        const heard = play(random.pick(['now', 'held', 'never']), events);
        const endings = heard.split(' ').filter((word) => /press|release|cancel/.test(word));
        assert.match(`${endings.join(' ')} `, /^(press (release|cancel) )*$/);
    }
});
