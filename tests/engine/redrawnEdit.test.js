import assert from 'node:assert/strict';
import test from 'node:test';

import { beginRedrawnEdit } from '../../engine/history/redrawnEdit.js';
import { SLICE_MS } from '../../engine/jobs.js';
import { beginOval } from '../../engine/paint/index.js';
import { Refusal } from '../../engine/Refusal.js';
import { at, boxes, drag, fromFront, paintedTexels } from '../support/painting.js';

const SETTINGS = { colour: { rgb: 0xff0000 }, filled: true, mirror: [0] };
const START = at(-40, -20);

const picture = (model) => paintedTexels(model).map(({ name }) => name);
const wall = () => boxes('0,0,0 8,4,1');
const front = ({ project }) => fromFront(project, [4, 2, 1]);

function drawnAtOnce(point) {
    const model = wall();
    drag(model, front(model), SETTINGS, [START, point], beginOval);
    assert.ok(picture(model).length > 0);
    return picture(model);
}

function* slowly(job) {
    for (const end = Date.now() + SLICE_MS; Date.now() <= end;);
    yield 0;
    yield* job;
}

function beginSlowOval() {
    const model = wall();
    const [begun, errors] = [[], []];
    const onError = (error) => errors.push(error.code);
    const handle = beginRedrawnEdit(model.document, 'paint', { onError });
    const oval = beginOval(handle.edit, front(model), SETTINGS, START);
    function* moving(point) {
        begun.push(point);
        yield* slowly(oval.moving(point));
    }
    return { model, handle, begun, errors, move: (point) => handle.redraw(moving(point)) };
}

test('a slow drawing is followed by the latest alone, and ends as if drawn at once', async () => {
    const { model, handle, begun, move } = beginSlowOval();
    const points = [at(30, 20), at(0, 0), at(-10, 10)];
    points.forEach(move);
    await new Promise(handle.whenDrawn);
    handle.finish();
    assert.deepEqual(begun, [points[0], points[2]]);
    assert.deepEqual(picture(model), drawnAtOnce(points[2]));
});

test('drafts that were made ready to finish can still be drawn again', async () => {
    const { model, handle, move } = beginSlowOval();
    move(at(30, 20));
    await new Promise(handle.whenDrawn);
    move(at(-10, 10));
    model.document.flush();
    assert.deepEqual(picture(model), drawnAtOnce(at(-10, 10)));
});

test('an undo just after the release takes back the whole drawing, and redo has all of it', () => {
    const { model, handle, move } = beginSlowOval();
    move(at(30, 20));
    handle.whenDrawn(handle.finish);
    model.document.undo();
    assert.deepEqual(picture(model), []);
    model.document.redo();
    assert.deepEqual(picture(model), drawnAtOnce(at(30, 20)));
});

test('a drawing that is refused part of the way changes nothing, and says why', () => {
    const { model, handle, errors, move } = beginSlowOval();
    function* refused() {
        yield 0;
        throw new Refusal('painting.tooManyColours');
    }
    move(at(30, 20));
    handle.redraw(refused());
    model.document.flush();
    assert.deepEqual([errors, picture(model)], [['painting.tooManyColours'], []]);
});
