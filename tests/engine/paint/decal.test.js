import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runToEnd } from '../../../engine/jobs.js';
import * as paint from '../../../engine/paint/index.js';
import { smoothAll } from '../../../engine/smooth/smoothAll.js';
import {
    at,
    BLUE,
    drag,
    letter,
    lookAt,
    maskOf,
    RED,
    stamp,
    takeArea,
} from '../../support/painting.js';
import { openSolid } from '../../support/shapes.js';

// Pictures on a smoothed ball, judged by what rays from the camera meet.

const MIDDLE = [30, -2, 0];
const BACKS = [
    [0.2, 0.1, 1],
    [1, 1, 1],
    [-1, 0.4, -0.6],
    [0.3, 1.5, 1],
    [1, -1, 0.3],
];

const ball = openSolid(6, (x, y, z) => Math.hypot(x, y, z) <= 6.3, MIDDLE);
ball.document.run('smooth', (edit) => runToEnd(smoothAll(edit, ball.objectId)));

/** Runs `check(view)` from all round, each time on a bare ball. */
function fromAllRound(check) {
    for (const back of BACKS) {
        const centre = MIDDLE.map((cell) => cell + 0.5);
        check(lookAt(ball.project, centre, back), `from ${back}`);
        while (ball.document.history.cursor > 2) ball.document.undo();
    }
}

/** The colours that show in a square of texels about a point. */
function coloursRound(view, right, up, half) {
    const colours = new Set();
    for (let y = -half; y <= half; y += 1.3) {
        for (let x = -half; x <= half; x += 1.3)
            colours.add(paint.pickColour(view, at(right + x, up + y)).rgb);
    }
    return [...colours];
}

const QUARTERS = [
    [-1, 1],
    [1, 1],
    [-1, -1],
    [1, -1],
];
const INKS = [0xff0000, 0x00ff00, 0x0000ff, 0xffff00];
const FLAG = {
    width: 48,
    height: 48,
    colours: INKS.map((rgb) => ({ ...RED, rgb })),
    cells: new Uint16Array(48 * 48).map((_, cell) => 1 + (cell % 48 >= 24) + 2 * (cell >= 24 * 48)),
};
const quartersOf = (view, half = 6) =>
    QUARTERS.flatMap(([x, y]) => coloursRound(view, 12 * x, 12 * y, half));

test('a filled oval has no cracks, and lies between the ends of its drag', () => {
    fromAllRound((view, message) => {
        drag(ball, view, { filled: true }, [at(-28, 28), at(28, -28)], paint.beginOval);
        assert.deepEqual(coloursRound(view, 0, 0, 15), [RED.rgb], message);
        for (const [x, y] of QUARTERS)
            assert.deepEqual(coloursRound(view, 30 * x, 30 * y, 2), [0x808080], message);
    });
});

test('a stamp lies whole, upright and at its true size, and turns', () => {
    fromAllRound((view, message) => {
        const anchor = paint.anchorAt(view, at(0.3, 0.3));
        stamp(ball, FLAG, anchor, { warn: assert.fail });
        assert.deepEqual(quartersOf(view), INKS, message);
        assert.deepEqual(coloursRound(view, 31, 0, 3), [0x808080], message);
        stamp(ball, FLAG, anchor, { turns: 1 });
        assert.deepEqual(
            quartersOf(view),
            [1, 3, 0, 2].map((ink) => INKS[ink]),
            message,
        );
    });
});

test('marked paint goes back unchanged, and is copied whole', () => {
    fromAllRound((view, message) => {
        stamp(ball, FLAG, paint.anchorAt(view, at(0.3, 0.3)));
        const { picture, anchor, source } = takeArea(view, at(-28, 28), at(28, -28));
        for (const lifted of [undefined, source]) stamp(ball, picture, anchor, { lifted });
        assert.equal(ball.document.history.cursor, 3, message);
        const behind = lookAt(ball.project, MIDDLE, [-1, -0.7, 0.8]);
        stamp(ball, picture, paint.anchorAt(behind, at(0.3, 0.3)));
        assert.deepEqual(quartersOf(behind, 4), INKS, message);
    });
});

test('lettering keeps its thinnest strokes, and says when it is longer than the way round', () => {
    fromAllRound((view, message) => {
        const anchor = paint.anchorAt(view, at(0.3, 0.3));
        letter(ball, maskOf(['#'.repeat(40)]), anchor, { colour: BLUE, warn: assert.fail });
        const stations = Array.from({ length: 13 }, (_, step) => 3 * step - 18);
        const heights = Array.from({ length: 54 }, (_, step) => step / 3 - 9);
        const isCrossed = (x) => heights.some((y) => coloursRound(view, x, y, 0)[0] === BLUE.rgb);
        // Slanting texels may touch only by their corners.
        assert.ok(
            stations.every((x) => [x, x + 0.7].some(isCrossed)),
            message,
        );
    });
    const warnings = [];
    const anchor = paint.anchorAt(lookAt(ball.project, MIDDLE, [1, 0, 1]), at(0, 0));
    letter(ball, maskOf(['#'.repeat(600)]), anchor, { warn: (code) => warnings.push(code) });
    assert.deepEqual(warnings, ['painting.cutOff']);
});
