import assert from 'node:assert/strict';
import { test } from 'node:test';

import { blockCount } from '../../../engine/project/bounds.js';
import { add } from '../../../engine/vector.js';
import { contentsOf, openBoxes } from '../../support/projects.js';
import {
    assertSoundSurface,
    enclosedVolume,
    surfaceTriangles,
} from '../../support/pushedSurface.js';
import { cellBox, place, push } from '../../support/pushes.js';

const ORIGINS = [
    [0, 0, 0],
    [30, 31, 31],
    [-2, -1, -1],
    [-34, -65, -(2 ** 20)],
];

const box = (...values) => [values.slice(0, 3), values.slice(3)];
const LONE = [box(0, 0, 0, 1, 1, 1)];
const onLone = (drags) => drags.split(', ').map((drag) => [[0, 0, 0], drag]);

function gable(width) {
    const boxes = [box(0, 0, 0, width, 1, 3)];
    const drags = [];
    for (let step = 0; 2 * step < width; step++) {
        const [y, last] = [step + 1, width - step - 1];
        boxes.push(box(step, y, 0, last + 1, y + 1, 3));
        if (step < last)
            drags.push([[step, y, 1], '-x+y y16', 'all'], [[last, y, 0], '+x+y y16', 'all']);
        else
            drags.push(
                ...['+y y8', '-x+y x8', '+x+y x8'].map((drag) => [[step, y, 2], drag, 'all']),
            );
    }
    return { boxes, drags };
}

const topEdges = (low, high) => [
    [low, '-x+y y16', 'all'],
    [low, '+y-z y16', 'all'],
    [high, '+x+y y16', 'all'],
    [high, '+y+z y16', 'all'],
];

const PYRAMID = '+x+y x8, -x+y x8, +y+z z8, +y-z z8';
const ROW = [box(0, 0, 0, 3, 1, 1)];
const HOLE = { boxes: [box(0, 0, 0, 3, 1, 3)], drags: [[[1, 0, 1], '+y y16']] };

// Drags, blocks, volume and triangles.
const FIGURES = {
    'row of 5': [
        { boxes: [box(0, 0, 0, 5, 1, 1)], drags: [[[2, 0, 0], '+y-z y16', 'all']] },
        [1, 5, 2.5, 32],
    ],
    'gable 2 wide': [gable(2), [2, 12, 9, 48]],
    'gable 4 wide': [gable(4), [4, 30, 24, 92]],
    'gable 6 wide': [gable(6), [6, 54, 45, 144]],
    'gable 7 wide': [gable(7), [9, 69, 57.75, 180]],
    'hip roof': [
        {
            boxes: [box(0, 0, 0, 4, 1, 4), box(1, 1, 1, 3, 2, 3)],
            drags: [...topEdges([0, 0, 0], [3, 0, 3]), ...topEdges([1, 1, 1], [2, 1, 2])],
        },
        [8, 20, 32 / 3, 64],
    ],
    pyramid: [{ boxes: LONE, drags: onLone(PYRAMID) }, [4, 1, 1 / 3, 6]],
    'low pyramid': [{ boxes: LONE, drags: onLone(`${PYRAMID}, +x+y+z y8`) }, [5, 1, 1 / 6, 6]],
    tetrahedron: [
        { boxes: LONE, drags: onLone('+x+y x16, +y+z z16, +x-y+z x16') },
        [3, 1, 1 / 6, 4],
    ],
    octagon: [
        {
            boxes: [box(0, 0, 0, 3, 2, 3)],
            drags: [
                [[0, 0, 0], '-x-z x16', 'all'],
                [[2, 1, 0], '+x-z z16', 'all'],
                [[2, 0, 2], '+x+z x16', 'all'],
                [[0, 1, 2], '-x+z z16', 'all'],
            ],
        },
        [4, 18, 14, 60],
    ],
    'thin row': [
        { boxes: ROW, drags: [0, 1, 2].map((x) => [[x, 0, 0], '+y y14']) },
        [3, 3, 0.375, 28],
    ],
    'floor with a hole': [HOLE, [1, 8, 16 / 3, 56]],
    'floor with its hole filled': [{ ...HOLE, placed: [1, 0, 1] }, [2, 9, 9, 60]],
    'row pushed away': [
        { boxes: ROW, drags: [0, 2].map((x) => [[x, 0, 0], '+y y16']) },
        [2, 0, 0, 0],
    ],
};

function build({ boxes, drags, placed }, origin) {
    const model = openBoxes(...boxes.map((ends) => ends.map((end) => add(origin, end))));
    const start = contentsOf(model.project);
    for (const [cell, drag, reach] of drags) {
        push(model, add(origin, cell), drag, reach);
        assertSoundSurface(model, `after ${drag}`);
    }
    if (placed) place(model, cellBox(add(origin, placed)));
    assertSoundSurface(model);
    return { ...model, start };
}

function assertUndoes({ document, project, start }) {
    while (document.undo());
    assert.deepEqual(contentsOf(project), start);
}

for (const [name, [recipe, figures]] of Object.entries(FIGURES)) {
    test(`${name} has its blocks, volume and triangles, wherever it stands`, () => {
        for (const origin of ORIGINS) {
            const model = build(recipe, origin);
            const triangles = surfaceTriangles(model);
            const steps = model.document.history.cursor;
            const found = [
                steps,
                blockCount(model.project),
                enclosedVolume(triangles),
                triangles.length,
            ];
            assert.deepEqual(found, figures);
            assertUndoes(model);
        }
    });
}

const AWKWARD = {
    'a flap': '+y+z y8, +x+z x16, +y+z z16',
    'a flipped triangle': '+x-y+z x10, -x+y x16, +y-z z16, -x+y y15',
    'a flat block': '-x-y y16, +x-y-z x16, +x+y x16',
    'a crack': '+x+y+z y8, +x+z x16',
};

for (const [name, drags] of Object.entries(AWKWARD)) {
    test(`${drags} does not leave ${name}`, () => {
        for (const origin of ORIGINS)
            assertUndoes(build({ boxes: LONE, drags: onLone(drags) }, origin));
    });
}

test('a block whose reset corners would invert its neighbour is refused, and nothing changes', () => {
    for (const origin of ORIGINS) {
        const model = build({ boxes: LONE, drags: onLone('+x-y-z y8, +y+z y8, +x-z z16') }, origin);
        const before = contentsOf(model.project);
        assert.throws(() => place(model, cellBox(add(origin, [0, 1, 0]))), {
            code: 'sculpt.noRoom',
        });
        assert.deepEqual(contentsOf(model.project), before);
        assertUndoes(model);
    }
});
