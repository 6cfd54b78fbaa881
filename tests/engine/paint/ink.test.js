import assert from 'node:assert/strict';
import test from 'node:test';

import { mirrorSpans } from '../../../engine/mirror/planes.js';
import { beginLine, pickColour, pickTile } from '../../../engine/paint/index.js';
import { changeObject } from '../../../engine/tree/records.js';
import {
    at,
    BLUE,
    boxes,
    CENTRE,
    drag,
    fillAt,
    fromAbove,
    fromFront,
    lookAt,
    paintedCentres,
    paintedNames,
    RED,
} from '../../support/painting.js';
import { push } from '../../support/pushes.js';

const front = (model) => fromFront(model.project, [0.5, 0.5, 9]);

/** The colours that a view shows over a square of texels about its middle, as text. */
const pictureOf = (view, half, flip = 1) =>
    Array.from({ length: 4 * half * half }, (_, cell) => {
        const [x, y] = [(cell % (2 * half)) - half + 0.5, Math.floor(cell / 2 / half) - half + 0.5];
        return pickColour(view, at(x * flip, y))?.rgb;
    }).join();

test('stripes are slabs in the object, so they meet at every corner', () => {
    const directions = { level: [0, 1, 0], x: [1, 0, 0], z: [0, 0, 1], diagonal: [1, 1, 1] };
    const model = boxes('-1,-1,-1 2,1,1');
    fillAt(model, front(model), { fillMode: 'surface' });
    const everywhere = paintedCentres(model);
    model.document.undo();
    for (const [direction, weights] of Object.entries(directions)) {
        const stencil = { kind: 'stripes', width: 2, gap: 3, direction };
        fillAt(model, front(model), { fillMode: 'surface', stencil });
        const inSlab = (point) => {
            const under = point.map((value, axis) => Math.min(Math.floor(value), axis ? 15 : 31));
            return (
                (under.reduce((sum, value, axis) => sum + value * weights[axis], 0) + 500) % 5 < 2
            );
        };
        assert.deepEqual(paintedCentres(model), everywhere.filter(inSlab), direction);
        model.document.undo();
    }
});

test('speckle covers its density, the same under brush, line and fill, and grain runs in streaks', () => {
    for (const [grain, streak] of [
        ['none', null],
        ['level', [1, 0]],
        ['upright', [0, 1]],
    ]) {
        const stencil = { kind: 'speckle', density: 0.3, grain };
        const model = boxes('0,0,0 8,8,1');
        fillAt(model, front(model), { stencil });
        const centres = paintedCentres(model);
        assert.ok(Math.abs(centres.length / 128 ** 2 - 0.3) < 0.04, grain);
        const painted = new Set(centres.map(String));
        const followed = ([dx, dy]) =>
            centres.filter(([x, y, z]) => painted.has(`${[x + dx, y + dy, z]}`)).length /
            centres.length;
        if (streak) assert.ok(followed(streak) > 0.85 && followed([streak[1], streak[0]]) < 0.4);
        model.document.undo();
        drag(model, front(model), { stencil, size: 12 }, [at(9, 9), at(50, 30)]);
        drag(model, front(model), { stencil, size: 12 }, [at(9, 70), at(50, 70)], beginLine);
        assert.ok(paintedNames(model).length > 200);
        assert.ok(paintedCentres(model).every((point) => painted.has(`${point}`)));
    }
});

test('a picked tile leaves bare texels bare, and lands upright in another project', () => {
    const source = boxes('0,0,0 1,1,1');
    drag(source, front(source), { size: 1 }, [at(-6, 6), at(-6, -6), at(2, -6)]);
    const stencil = JSON.parse(JSON.stringify(pickTile(front(source), CENTRE)));
    assert.deepEqual(
        stencil.colours.map((colour) => colour?.rgb),
        [undefined, RED.rgb],
    );
    for (const rotation of [
        [0, 0, 0],
        [0, 0, 1],
        [1, 1, 0],
        [2, 0, 0],
    ]) {
        const target = boxes('-1,-1,-1 1,1,1');
        target.document.run('turn', (edit) => changeObject(edit, target.objectId, { rotation }));
        fillAt(target, front(target), { stencil });
        assert.equal(pictureOf(front(target), 8), pictureOf(front(source), 8));
        assert.deepEqual(pickTile(front(target), CENTRE), stencil);
        fillAt(target, front(target), { fillMode: 'blocks', colour: BLUE });
        assert.deepEqual(pickColour(front(target), CENTRE), BLUE);
    }
});

test('the mirror is exact for odd and even brushes and objects, stencils included', () => {
    const speckle = { kind: 'speckle', density: 0.5 };
    const stripes = { kind: 'stripes', width: 2, gap: 1, direction: 'diagonal' };
    for (const mirror of [0, 1, 2]) {
        for (const [size, stencil = null] of [[1], [4], [7], [16, speckle], [9, stripes]]) {
            const model = boxes('-1,0,30 2,2,33');
            const view = lookAt(model.project, [0.5, 1, 31.5], [0.7, 0.6, 1]);
            const path = [at(-20, -8), at(22, 3), at(3, 19)];
            drag(model, view, { size, stencil }, path);
            const alone = paintedCentres(model);
            model.document.undo();
            drag(model, view, { size, stencil, mirror: [mirror] }, path);
            const plane = mirrorSpans(model.project, model.objectId)[mirror] * 8;
            assert.equal(plane, [8, 16, 504][mirror]);
            const image = (point) =>
                point.map((at, axis) => (axis === mirror ? 2 * plane - at : at));
            const source = stencil ? paintedCentres(model) : alone;
            const expected = new Set([...source, ...source.map(image)].map(String));
            assert.deepEqual(paintedCentres(model).map(String).sort(), [...expected].sort());
        }
    }
});

test('the mirror goes by position where two slopes were pushed from different faces', () => {
    const model = boxes('0,0,0 2,2,2');
    push(model, [0, 1, 0], '-x+y y16', 'all');
    push(model, [1, 1, 0], '+x+y x16', 'all');
    const above = () => fromAbove(model.project, [1, 2, 1]);
    const bare = pictureOf(above(), 16);
    drag(model, above(), { size: 3, mirror: [0] }, [at(-12, -9), at(-3, 10)]);
    assert.notEqual(pictureOf(above(), 16), bare);
    assert.equal(pictureOf(above(), 16), pictureOf(above(), 16, -1));
    fillAt(model, above(), { colour: BLUE, mirror: [0] }, at(-14, 12));
    assert.equal(pictureOf(above(), 16), pictureOf(above(), 16, -1));
});
