import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runToEnd } from '../../../engine/jobs.js';
import { hasMisshapen, keepSquare } from '../../../engine/sculpt/keepSquare.js';
import { addObject } from '../../../engine/tree/objects.js';
import { contentsOf, openSpans, storedCells } from '../../support/projects.js';
import { enclosedVolume, surfaceTriangles } from '../../support/pushedSurface.js';
import { cellBox, place, push } from '../../support/pushes.js';

function placed(model, cell) {
    place(model, cellBox(cell));
    return model.document.history.patches.at(-1);
}

test('blocks bent by a slope can move to an object of their own, square and in the same place', () => {
    const model = openSpans([30, 0, 0, 33, 1, 1]);
    const { document, project } = model;
    push(model, [32, 0, 0], '+x+y y16');
    assert.equal(hasMisshapen(project, placed(model, [30, 1, 0])), false);
    const [before] = contentsOf(project).objects;
    const patches = [placed(model, [32, 1, 0])];
    assert.equal(hasMisshapen(project, patches[0]), true);
    patches.push(placed(model, [32, 2, 0]));

    const square = document.run('keepSquare', (edit) => {
        const id = addObject(edit, project.layerOrder[0], 'Chimney');
        runToEnd(keepSquare(edit, id, patches));
        return { project, objectId: id };
    });
    const [, source] = contentsOf(project).objects;
    assert.deepEqual(source, before);
    assert.deepEqual(storedCells(square), [
        [32, 1, 0],
        [32, 2, 0],
    ]);
    assert.equal(enclosedVolume(surfaceTriangles(square)), 2);
});
