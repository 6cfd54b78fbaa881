import assert from 'node:assert/strict';
import { test } from 'node:test';

import { blockCount } from '../../../engine/project/bounds.js';
import { COORDINATE_LIMIT } from '../../../engine/project/lattice.js';
import { paletteIndex } from '../../../engine/project/palette.js';
import { volumeOf } from '../../../engine/project/project.js';
import { storedShape } from '../../../engine/project/shape.js';
import { contentsOf, openLoneBlock, openSpans } from '../../support/projects.js';
import {
    assertSoundSurface,
    enclosedVolume,
    surfaceTriangles,
} from '../../support/pushedSurface.js';
import { cellBox, erase, place, push } from '../../support/pushes.js';

const ORIGIN = [0, 0, 0];
const volumeIn = (model) => enclosedVolume(surfaceTriangles(model));

test('Place fills only the empty cells of its box, and Erase counts what it removes', () => {
    const model = openLoneBlock();
    const red = paletteIndex(model.project.palette, { rgb: 0xff0000 });
    const box = { min: [-1, 0, -1], max: [2, 1, 2] };
    assert.equal(place({ ...model, grey: red }, box), 8);
    const { colour } = storedShape(model.project, model.objectId);
    assert.deepEqual([colour(0, 0, 0), colour(-1, 0, 1), colour(2, 0, 0)], [model.grey, red, 0]);
    assert.equal(place(model, box), 0);
    assert.equal(model.document.history.cursor, 1);
    assert.equal(erase(model, { min: [0, -5, -5], max: [5, 5, 5] }), 6);
    assert.equal(blockCount(model.project), 3);
});

test('a new block shares the pushed corners beside it', () => {
    const model = openLoneBlock();
    push(model, ORIGIN, '+y y8');
    place(model, cellBox([1, 0, 0]));
    assert.equal(volumeIn(model), 0.5 + 0.75);
});

test('a box placed over a sunken hole resets what it must, in one undo step', () => {
    const model = openSpans([0, 0, 0, 4, 1, 3]);
    for (const x of [1, 2]) push(model, [x, 0, 1], '+y y16');
    const sunken = contentsOf(model.project);
    assert.equal(place(model, { min: [0, 0, 0], max: [4, 2, 3] }), 14);
    assertSoundSurface(model);
    assert.equal(volumeIn(model), 24);
    model.document.undo();
    assert.deepEqual(contentsOf(model.project), sunken);
});

test('Erase drops the offsets that no block uses, also those kept in the next chunk', () => {
    const model = openSpans([30, 31, 31, 32, 32, 32]);
    push(model, [30, 31, 31], '+y y8', 'all');
    erase(model, cellBox([31, 31, 31]));
    assertSoundSurface(model);
    assert.equal(volumeIn(model), 0.5);
    erase(model, cellBox([30, 31, 31]));
    assert.equal(volumeOf(model.project, model.objectId).chunks.size, 0);
});

test('boxes that are too large or out of range are refused, up to the very edge', () => {
    const model = openLoneBlock();
    for (const tool of [place, erase]) {
        assert.throws(() => tool(model, { min: ORIGIN, max: [513, 1, 512] }), {
            code: 'sculpt.boxTooLarge',
        });
        for (const x of [COORDINATE_LIMIT, -COORDINATE_LIMIT - 1, NaN]) {
            assert.throws(() => tool(model, cellBox([x, 0, 0])), { code: 'sculpt.outOfRange' });
        }
    }
    assert.equal(model.document.history.cursor, 0);
    for (const x of [COORDINATE_LIMIT - 1, -COORDINATE_LIMIT])
        assert.equal(place(model, cellBox([x, 0, 0])), 1);
});

test('a locked object refuses every tool, even one that would change nothing', () => {
    const model = openLoneBlock();
    const { document, project, objectId } = model;
    document.run('lock', (edit) =>
        edit.setObject(objectId, { ...project.objects.get(objectId), locked: true }),
    );
    const locked = { code: 'common.locked' };
    assert.throws(() => place(model, cellBox(ORIGIN)), locked);
    assert.throws(() => erase(model, cellBox([5, 5, 5])), locked);
    assert.throws(() => push(model, ORIGIN, '+y y0'), locked);
});
