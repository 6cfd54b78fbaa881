import assert from 'node:assert/strict';
import test from 'node:test';

import { anchorOf } from '../../../engine/paint/anchor.js';
import {
    anchorAt,
    beginLine,
    beginText,
    brushOutline,
    flatView,
    pickColour,
    unfold,
} from '../../../engine/paint/index.js';
import { surfacePointOn } from '../../../engine/paint/surface/surfacePoint.js';
import { channelsOf } from '../../../engine/project/colour.js';
import { FACE_NORMALS } from '../../../engine/project/lattice.js';
import { MATERIALS } from '../../../engine/project/palette.js';
import { changeObject } from '../../../engine/tree/records.js';
import { add, times } from '../../../engine/vector.js';
import {
    at,
    boxes,
    CENTRE,
    countsByFace,
    drag,
    facesOf,
    fillAt,
    fromAbove,
    fromFront,
    letter,
    lookAt,
    maskOf,
    paintedCentres,
    paintedNames,
    reading,
    RED,
} from '../../support/painting.js';
import { contentsOf } from '../../support/projects.js';
import { cellBox, erase, push, randomPushedModel } from '../../support/pushes.js';

const F = ['####', '#...', '###.', '#...', '#...', '#...'];

const redCells = (unfolding) => {
    const pixels = unfolding.pixels();
    const cells = Array.from({ length: pixels.length / 4 }, (_, cell) => cell);
    return cells.filter((cell) => pixels[cell * 4] === 255);
};

const topOfCube = (model) =>
    unfold(model.project, anchorAt(fromAbove(model.project, [0.5, 1, 0.5]), CENTRE));

test('text reads the right way on all six sides, however the object is turned', () => {
    for (const rotation of [
        [0, 0, 0],
        [1, 0, 0],
        [0, 3, 1],
        [2, 1, 0],
    ]) {
        const model = boxes('-1,-1,-1 1,1,1');
        model.document.run('turn', (edit) => changeObject(edit, model.objectId, { rotation }));
        for (const normal of FACE_NORMALS) {
            for (const up of normal[1] === 0
                ? [[0, 1, 0]]
                : [
                      [1, 0, 0],
                      [0, 0, 1],
                  ]) {
                const view = lookAt(model.project, normal, normal, up);
                letter(model, maskOf(F), anchorAt(view, at(0.3, 0.3)));
                assert.deepEqual(reading(view), F, `${rotation} ${normal} ${up}`);
                model.document.undo();
            }
        }
    }
});

test('text stands uphill on slopes, a texel to a dot, from wherever it is seen', () => {
    for (const [edge, out] of [
        ['+x+y', [1, 0, 0]],
        ['-x+y', [-1, 0, 0]],
        ['+y+z', [0, 0, 1]],
        ['+y-z', [0, 0, -1]],
    ]) {
        const model = boxes('0,0,0 1,1,1');
        push(model, [0, 0, 0], `${edge} y16`);
        letter(model, maskOf(F), anchorAt(fromAbove(model.project, [0.51, 1, 0.51]), CENTRE));
        assert.deepEqual(reading(lookAt(model.project, [0.5, 0.5, 0.5], out)), F);
    }
});

test('text turns, runs whole over edges, and each preview replaces the last', () => {
    const model = boxes('0,0,0 2,1,2');
    const view = fromFront(model.project, [1.5, 0.5, 2]);
    model.document.run('text', (edit) => {
        const text = beginText(edit, { colour: RED });
        text.show(maskOf(F), anchorAt(view, at(-20, 6)));
        text.show(maskOf(F), anchorAt(view, CENTRE), 1);
    });
    assert.deepEqual(reading(view), ['#.....', '#.#...', '#.#...', '######']);
    assert.equal(paintedNames(model).length, 11);
    model.document.undo();
    letter(model, maskOf(Array(8).fill('#'.repeat(100))), anchorAt(view, CENTRE));
    assert.equal(paintedNames(model).length, 800);
    const huge = { width: 5000, height: 8, bits: [] };
    assert.throws(() => letter(model, huge, anchorAt(view, CENTRE)), {
        code: 'painting.textTooLarge',
    });
});

test('lettering longer than the way round says that it was cut', () => {
    for (const [length, expected] of [
        [64, []],
        [65, ['painting.cutOff']],
    ]) {
        const model = boxes('0,0,0 1,1,1');
        const warnings = [];
        const anchor = anchorAt(fromFront(model.project, [0.5, 0.5, 1]), CENTRE);
        letter(model, maskOf(['#'.repeat(length)]), anchor, {
            warn: (code) => warnings.push(code),
        });
        assert.deepEqual([paintedNames(model).length, warnings], [64, expected]);
    }
});

test('mirrored lettering lies opposite and still reads, and is not doubled on the plane', () => {
    const model = boxes('-1,-1,-1 1,1,1');
    const side = (x, z) => lookAt(model.project, [x, 0, z], [x, 0, 0]);
    letter(model, maskOf(F), anchorAt(side(1, 0.5), at(0.3, 0.3)), { mirror: [0] });
    assert.deepEqual([reading(side(1, 0.5)), reading(side(-1, 0.5))], [F, F]);
    const depths = (sign) =>
        new Set(
            paintedCentres(model)
                .filter(([x]) => x * sign > 0)
                .map(([, , z]) => z),
        );
    assert.deepEqual(depths(1), depths(-1));
    model.document.undo();
    const front = fromFront(model.project, [0, 0, 1]);
    letter(model, maskOf(F), anchorAt(front, at(0.3, 0.3)), { mirror: [0] });
    assert.deepEqual(reading(front), F);
});

test('the canvas shows matte paint true, and each material differently', () => {
    for (const rgb of [0, 0x3f74d1, 0xffffff]) {
        const looks = MATERIALS.map((material) => {
            const model = boxes('0,0,0 1,1,1');
            fillAt(model, fromAbove(model.project, [0.5, 1, 0.5]), { colour: { rgb, material } });
            return topOfCube(model).pixels();
        });
        assert.equal(new Set(looks.map(String)).size, 4);
        assert.deepEqual([...looks[0].subarray(4 * 49 * 20, 4 * 49 * 20 + 3)], channelsOf(rgb));
    }
});

test("a 48x48 canvas on a lone cube's top shows 1,280 texels, in a cross", () => {
    const unfolding = topOfCube(boxes('0,0,0 1,1,1'));
    const pixels = unfolding.pixels();
    const middle = (value) => value >= 16 && value < 32;
    for (let cell = 0; cell < 48 * 48; cell++) {
        assert.equal(pixels[cell * 4 + 3], middle(cell % 48) || middle(cell / 48) ? 255 : 0);
    }
    assert.equal(unfolding.borders.length / 4, 8);
});

test('on random pushed models the canvas shows its own face whole and no texel twice', () => {
    for (let seed = 0; seed < 6; seed++) {
        const model = randomPushedModel(seed);
        facesOf(model).forEach((face, index) => {
            if (index % 4 !== 0) return;
            const unfolding = unfold(model.project, anchorOf(surfacePointOn(face, 8, 8), seed & 3));
            const { windows, texels } = unfolding.layout;
            const nameOf = ({ x, y, z, direction }) => `${x},${y},${z} ${direction}`;
            const names = windows.flatMap((it, cell) =>
                it ? [`${nameOf(it.faceChart.face)} ${texels[cell]}`] : [],
            );
            assert.equal(new Set(names).size, names.length);
            const visible = face.geometry.visible
                .map((bits) => bits.toString(2))
                .join('')
                .replaceAll('0', '');
            const own = names.filter((name) => name.startsWith(`${nameOf(face)} `));
            assert.equal(own.length, visible.length, `seed ${seed}: ${nameOf(face)}`);
            assert.ok(unfold(model.project, unfolding.beside('left')));
        });
    }
});

test('a tap on any cell of the canvas paints that cell, also where a slope cuts its texel', () => {
    const model = boxes('0,0,0 1,1,1');
    push(model, [0, 0, 0], '+x+y y11');
    const unfolding = unfold(
        model.project,
        anchorAt(fromFront(model.project, [0.2, 0.2, 1]), CENTRE),
    );
    const cells = unfolding.layout.windows.flatMap((window, cell) => (window ? [cell] : []));
    for (const cell of cells.filter((it) => it % 48 === 27)) {
        const point = { x: (cell % 48) + 0.9, y: Math.floor(cell / 48) + 0.1 };
        drag(model, flatView(unfolding), { size: 1 }, [point]);
        assert.deepEqual(redCells(unfolding), [cell]);
        model.document.undo();
    }
});

test('the arrows walk right round a box and come home the same way up', () => {
    const model = boxes('0,0,0 2,1,3');
    const start = anchorAt(fromFront(model.project, [0.5, 0.5, 3]), CENTRE);
    for (const [arrow, count] of Object.entries({ left: 10, right: 10, up: 8, down: 8 })) {
        const visited = [];
        for (let anchor = start; visited.length < count;) {
            anchor = unfold(model.project, anchor).beside(arrow);
            visited.push(`${anchor.cell} ${anchor.face} ${anchor.turn}`);
        }
        assert.equal(new Set(visited).size, count);
        assert.equal(visited.at(-1), '0,0,2 4 0');
    }
    assert.deepEqual(unfold(model.project, start).beside('right').cell, [1, 0, 2]);
    assert.equal(unfold(model.project, start).beside('up').face, 2);
    erase(model, cellBox([0, 0, 2]));
    assert.equal(unfold(model.project, start), null);
    model.document.undo();
    model.document.run('hide', (edit) => changeObject(edit, model.objectId, { visible: false }));
    assert.equal(unfold(model.project, start), null);
});

test('every tool works on the flat canvas, and shows there where it was used', () => {
    const model = boxes('0,0,0 1,1,1');
    const start = contentsOf(model.project);
    const unfolding = topOfCube(model);
    const view = flatView(unfolding);
    const row = Array.from({ length: 44 }, (_, step) => 20 * 48 + 2 + step);
    const after = (act) => {
        act();
        const cells = redCells(unfolding);
        model.document.undo();
        return cells;
    };
    const ends = [
        { x: 2.5, y: 20.5 },
        { x: 45.5, y: 20.5 },
    ];
    assert.deepEqual(
        after(() => drag(model, view, { size: 1 }, ends)),
        row,
    );
    const askew = [ends[0], { x: 45.5, y: 23 }];
    assert.deepEqual(
        after(() => drag(model, view, { size: 1 }, askew, beginLine)),
        row,
    );
    assert.equal(after(() => fillAt(model, view, { fillMode: 'face' }, ends[0])).length, 256);
    const dots = after(() => letter(model, maskOf(F), anchorAt(view, ends[0])));
    const offsets = [0, 1, 2, 3, 48, 96, 97, 98, 144, 192, 240];
    assert.deepEqual(
        dots.map((cell) => cell - dots[0]),
        offsets,
    );
    drag(model, view, { size: 1 }, [
        { x: 4.5, y: 20.5 },
        { x: 20.5, y: 4.5 },
    ]);
    const nearTear = paintedNames(model);
    assert.ok(countsByFace(nearTear).length === 2 && nearTear.length <= 12, 'it lifts over a tear');
    assert.equal(pickColour(view, { x: 1, y: 1 }), null);
    model.document.undo();
    assert.deepEqual(contentsOf(model.project), start);
});

test('the brush outline is a closed loop that bends over edges', () => {
    const model = boxes('0,0,0 2,1,1');
    push(model, [1, 0, 0], '+x+y y16');
    for (const [target, sides] of [
        [[0.5, 1, 0.5], 32],
        [[1, 1, 0.5], 24 + 6 * Math.SQRT2],
        [[0.01, 1, 0.99], 24],
        [[1.5, 1, 0.9]],
    ]) {
        const { objectId, lines } = brushOutline(
            fromAbove(model.project, target),
            { size: 8 },
            CENTRE,
        );
        assert.equal(objectId, model.objectId);
        let around = 0;
        for (let from = 0; from < lines.length; from += 6) {
            around += Math.hypot(
                ...[0, 1, 2].map((axis) => lines[from + axis] - lines[from + axis + 3]),
            );
        }
        if (sides) assert.ok(Math.abs(around * 16 - sides) < 1e-6, `${around * 16}`);
        const loose = new Set();
        for (let from = 0; from < lines.length; from += 3) {
            const name = `${add(times(lines.slice(from, from + 3), 16), [9, 9, 9]).map((it) => it.toFixed(4))}`;
            if (!loose.delete(name)) loose.add(name);
        }
        assert.deepEqual([...loose], []);
    }
    assert.equal(brushOutline(fromAbove(model.project, [9, 9, 9]), {}, CENTRE), null);
});
