import assert from 'node:assert/strict';
import test from 'node:test';

import { beginLine, pickColour } from '../../../engine/paint/index.js';
import { boxCentre } from '../../../engine/project/bounds.js';
import {
    at,
    boxes,
    CENTRE,
    drag,
    fromAbove,
    fromFront,
    lookAt,
    paintedCentres,
    paintedNames,
    paintedTexels,
    RED,
} from '../../support/painting.js';
import { contentsOf } from '../../support/projects.js';
import { push, randomPushedModel } from '../../support/pushes.js';
import { seededRandom } from '../../support/random.js';

const line = (model, view, settings, samples) => drag(model, view, settings, samples, beginLine);
const distinct = (points, read) => new Set(points.map(read)).size;

test('a line snaps to the nearest row, column or diagonal', () => {
    for (let eighth = 0; eighth < 8; eighth++) {
        const angle = (eighth * Math.PI) / 4;
        const [dx, dy] = [Math.round(Math.cos(angle)), Math.round(Math.sin(angle))];
        const model = boxes('0,0,0 6,6,1');
        const end = at(0.5 + 30 * dx - 6 * dy, 0.5 + 30 * dy + 6 * dx);
        line(model, fromFront(model.project, [3, 3, 1]), { size: 1 }, [at(0.5, 0.5), end]);
        const expected = Array.from(
            { length: 31 },
            (_, n) => `${[48.5 + n * dx, 48.5 + n * dy, 16]}`,
        );
        assert.deepEqual(paintedCentres(model).map(String).sort(), expected.sort());
    }
});

test('with no snap a line runs straight at any angle, a texel thin, also round a corner', () => {
    for (let rise = -20; rise <= 20; rise += 4) {
        const model = boxes('0,0,0 4,4,4');
        const view = lookAt(model.project, [4, 2, 4], [1, 0, 1]);
        const ends = [at(-20.5 / Math.SQRT2, 0.5), at(9, 30), at(16.5 / Math.SQRT2, 0.5 + rise)];
        line(model, view, { size: 1, snap: false }, ends);
        const unfolded = paintedCentres(model)
            .map(([x, y, z]) => [x + 64 - z, y])
            .sort((a, b) => a[0] - b[0]);
        assert.equal(unfolded.length, 38, `rise ${rise}`);
        unfolded.forEach(([along, y], step) => {
            assert.equal(along, 43.5 + step);
            assert.ok(Math.abs(y - 32.5 - (rise * step) / 37) <= 0.501);
        });
    }
});

test('a line walks round a corner and down hidden risers', () => {
    const corner = boxes('0,0,0 2,2,2');
    const view = lookAt(corner.project, [2, 1, 2], [1, 0, 1]);
    line(corner, view, { size: 1 }, [at(-20.5 / Math.SQRT2, 0.5), at(20.5 / Math.SQRT2, 3)]);
    assert.equal(paintedNames(corner).length, 42);
    assert.equal(
        distinct(paintedCentres(corner), ([, y]) => y),
        1,
    );

    const stairs = boxes('0,0,0 3,1,1', '0,1,0 2,2,1', '0,2,0 1,3,1');
    line(stairs, fromAbove(stairs.project, [0, 0, 0.5]), { size: 1 }, [at(8.5, 0.5), at(39.5, 1)]);
    assert.equal(paintedNames(stairs).length, 64);
});

test('a line dragged off the model runs to its edge', () => {
    const model = boxes('0,0,0 2,1,1');
    line(model, fromFront(model.project, [0, 0.5, 1]), { size: 1 }, [at(4.5, 0.5), at(90, 2)]);
    assert.deepEqual(
        paintedTexels(model).map(({ face }) => face),
        Array(28).fill(4),
    );
});

test('the preview leaves nothing of its earlier shapes', () => {
    const settings = { size: 5, hardness: 0.5, mirror: [1] };
    const results = [[], [at(-30, 20), at(0, -40), at(35, 35)]].map((detour) => {
        const model = boxes('0,0,0 6,6,1');
        drag(model, fromFront(model.project, [3, 3, 1]), { size: 9 }, [at(-40, 9), at(40, 9)]);
        const blue = { ...settings, colour: { rgb: 0xff } };
        line(model, fromFront(model.project, [3, 3, 1]), blue, [at(3, 7), ...detour, at(25, 8)]);
        return paintedTexels(model);
    });
    assert.deepEqual(results[0], results[1]);
});

test('Wrap puts a closed band of any size right round a chest, either way', () => {
    for (const size of [1, 2, 3, 4]) {
        for (const [end, axis, around] of [
            [at(9, 6), 1, 14],
            [at(6, -9), 0, 12],
        ]) {
            const model = boxes('0,0,0 4,3,3');
            line(model, fromFront(model.project, [2, 1.5, 3]), { size, wrap: true }, [
                at(0.2, 0.2),
                end,
            ]);
            assert.equal(paintedNames(model).length, around * 16 * size);
            assert.equal(
                distinct(paintedCentres(model), (point) => point[axis]),
                size,
            );
        }
    }
});

test('a band goes over a roof, and stays level along one', () => {
    const house = () => {
        const model = boxes('0,0,0 2,2,3');
        push(model, [0, 1, 0], '-x+y y16', 'all');
        push(model, [1, 1, 0], '+x+y y16', 'all');
        return model;
    };
    const over = house();
    const side = (model, y) => lookAt(model.project, [2, y, 1.5], [1, 0, 0]);
    line(over, side(over, 0.5), { size: 1, wrap: true }, [at(0.5, 0.5), at(0.5, 6)]);
    assert.equal(paintedNames(over).length, 6 * 16);
    const level = house();
    line(level, side(level, 1.5), { size: 1, wrap: true }, [at(0.5, 0.5), at(9, 0.5)]);
    assert.equal(paintedNames(level).length, 2 * 48 + 2 * 16);
    assert.deepEqual(pickColour(fromFront(level.project, [1, 1.5, 3]), at(0.5, 0.5)), RED);
});

test('lines and bands end on any pushed model', () => {
    let drawn = 0;
    for (let seed = 0; seed < 25; seed++) {
        const random = seededRandom(seed);
        const model = randomPushedModel(seed);
        const point = () => at(random.between(-20, 20), random.between(-20, 20));
        for (const [wrap, snap] of [
            [false, true],
            [false, false],
            [true, true],
        ]) {
            const back = [random.between(-1, 1), random.between(-1, 1), random.pick([1, -1])];
            const view = lookAt(model.project, boxCentre(model.box), back);
            const start = point();
            if (view.locate(start) === null) continue;
            const colour = { ...RED, rgb: 1 + drawn };
            line(model, view, { colour, size: 4, wrap, snap }, [start, point(), point(), point()]);
            assert.deepEqual(pickColour(view, start), colour, `seed ${seed}`);
            drawn++;
        }
    }
    assert.ok(drawn > 12);
});

test('a band past the limit is refused and changes nothing', () => {
    const model = boxes('0,0,0 1100,1,1');
    const before = contentsOf(model.project);
    const view = fromFront(model.project, [3.5, 0.5, 1]);
    assert.throws(() => line(model, view, { wrap: true }, [CENTRE, at(9, 0)]), {
        code: 'painting.wrapTooLong',
    });
    assert.deepEqual(contentsOf(model.project), before);
});
