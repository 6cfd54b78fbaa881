import assert from 'node:assert/strict';
import test from 'node:test';

import { pickColour } from '../../../engine/paint/index.js';
import { at, boxes, countsByFace, drag, fromFront, paintedNames } from '../../support/painting.js';
import { contentsOf } from '../../support/projects.js';

test('pressure scales the size only when it is switched on', () => {
    const count = (pressure) => {
        const model = boxes('0,0,0 2,2,1');
        drag(model, fromFront(model.project, [1, 1, 1]), { size: 16, pressure }, [at(0, 0, 0.25)]);
        return paintedNames(model).length;
    };
    assert.deepEqual([true, false].map(count), [12, 208]);
});

test('a stylus tap grows to its greatest pressure', () => {
    const model = boxes('0,0,0 2,2,1');
    const samples = [0.05, 0.5, 0.1].map((pressure, step) => at(step / 10, 0, pressure));
    drag(model, fromFront(model.project, [1, 1, 1]), { size: 16, pressure: true }, samples);
    assert.equal(paintedNames(model).length, 52);
});

test('soft paint takes the greatest coverage, in a few steps, and its material from half', () => {
    const model = boxes('0,0,0 4,2,1');
    const view = () => fromFront(model.project, [2, 1, 1]);
    const settings = { colour: { rgb: 0xff0000, material: 'metal' }, size: 16, hardness: 0 };
    drag(model, view(), settings, [at(-10, 0), at(10, 0)]);
    const once = contentsOf(model.project);
    const across = [0.5, 2.5, 4.5, 7.5, 8.5].map((up) => pickColour(view(), at(0.5, up)));
    assert.deepEqual(
        across.map(({ rgb, material }) => `${rgb.toString(16)} ${material}`),
        ['ff0000 metal', 'df2020 metal', 'c04040 metal', 'a06060 matte', '808080 matte'],
    );
    model.document.undo();
    drag(model, view(), settings, [at(-10, 0), at(10, 0), at(-10, 0), at(10, 0)]);
    assert.deepEqual(contentsOf(model.project), once);
    assert.equal(model.project.palette.entries.length, 6);
});

test('the eraser goes back to the block and leaves no tile, whatever the stencil', () => {
    const model = boxes('0,0,0 2,2,1');
    const start = contentsOf(model.project);
    const view = () => fromFront(model.project, [1, 1, 1]);
    drag(model, view(), { size: 4 }, [at(-5, 0), at(5, 0)]);
    const stencil = { kind: 'speckle', density: 0.2 };
    drag(model, view(), { colour: null, size: 6, stencil }, [at(-5, 0), at(5, 0)]);
    assert.deepEqual(contentsOf(model.project), start);
});

test('paint can be kept to the face where the stroke began', () => {
    const model = boxes('0,0,0 2,2,1');
    const settings = { size: 16, keepToFace: true };
    drag(model, fromFront(model.project, [1, 1, 1]), settings, [at(-8, -8), at(12, 12)]);
    assert.equal(countsByFace(paintedNames(model)).length, 1);
});
