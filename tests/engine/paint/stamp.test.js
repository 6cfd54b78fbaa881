import assert from 'node:assert/strict';
import test from 'node:test';

import * as paint from '../../../engine/paint/index.js';
import { isTray, TRAY_LIMIT } from '../../../engine/paint/stamp/tray.js';
import { boxCentre } from '../../../engine/project/bounds.js';
import { FACE_NORMALS, FACE_U, FACE_V } from '../../../engine/project/lattice.js';
import { add, dot, times } from '../../../engine/vector.js';
import { colourAt, exportAndRead } from '../../support/exportChecks.js';
import {
    at,
    BLUE,
    boxes,
    CENTRE,
    drag,
    facesOf,
    fillAt,
    fromFront,
    letter,
    lookAt,
    maskOf,
    paintedCentres,
    paintedNames,
    paintedTexels,
    reading,
    RED,
    stamp,
    takeArea,
} from '../../support/painting.js';
import { contentsOf } from '../../support/projects.js';
import { randomPushedModel } from '../../support/pushes.js';
import { seededRandom } from '../../support/random.js';

const F = ['####', '#...', '###.', '#...', '#...'];

/** A picture of a different colour in each pixel, with every fifth clear. */
function rainbow(width, height, warn) {
    const rgba = Uint8Array.from({ length: width * height * 4 }, (_, byte) => {
        const pixel = byte >> 2;
        return [pixel & 255, pixel >> 8, (pixel * 7) & 255, pixel % 5 === 4 ? 60 : 255][byte & 3];
    });
    return paint.pictureOfPixels(rgba, width, height, warn);
}

test('on random pushed models, a stamp taken and put back changes nothing', () => {
    let taken = 0;
    for (let seed = 0; seed < 20; seed++) {
        const random = seededRandom(seed);
        const model = randomPushedModel(seed, { origin: [-1, 30, 0] });
        const { document, project, objectId } = model;
        document.run('paint', (edit) => {
            const inks = [
                0,
                ...[1, 2, 3, 4].map((rgb) => edit.colourIndex({ rgb, material: 'metal' })),
            ];
            for (const { x, y, z, direction } of facesOf(model)) {
                edit.setTile(
                    objectId,
                    x,
                    y,
                    z,
                    direction,
                    new Uint16Array(256).map(() => random.pick(inks)),
                );
            }
        });
        const steps = document.history.cursor;
        for (let attempt = 0; attempt < 4; attempt++) {
            const back = [random.next() - 0.5, random.next() - 0.5, random.pick([0.5, -0.5])];
            const view = lookAt(project, boxCentre(model.box), back);
            const [from, to] = [-1, 1].map((side) =>
                at(side * random.between(3, 20), side * random.between(3, 20)),
            );
            if (view.locate(from) === null) continue;
            const { picture, anchor, source } = takeArea(view, from, to);
            const warn = (code) => assert.fail(`seed ${seed}: ${code}`);
            for (const lifted of [undefined, source])
                stamp(model, picture, anchor, { lifted, warn });
            assert.equal(document.history.cursor, steps, `seed ${seed}`);
            if (source.size > 1) taken++;
        }
    }
    assert.ok(taken > 30);
});

test('paint that is marked over an edge is copied, moved, turned and flipped whole', () => {
    const model = boxes('0,0,0 2,2,2');
    const corner = lookAt(model.project, [2, 1, 2], [1, 0, 1]);
    letter(model, maskOf(F), paint.anchorAt(corner, at(-0.3, 0.3)));
    const { picture, source } = takeArea(corner, at(-4, 5), at(4, -5));
    const back = lookAt(model.project, [1, 1, 0], [0, 0, -1]);
    const placed = (shown, settings) => {
        stamp(model, shown, paint.anchorAt(back, at(0.3, 0.3)), settings);
        const result = [reading(back), paintedNames(model).length];
        model.document.undo();
        return result;
    };
    assert.deepEqual(placed(picture), [F, 20]);
    assert.deepEqual(placed(picture, { lifted: source }), [F, 10]);
    assert.deepEqual(placed(picture, { turns: 3 })[0], ['#####', '..#.#', '..#.#', '....#']);
    assert.deepEqual(
        placed(paint.flipPicture(picture))[0],
        F.map((row) => [...row].reverse().join('')),
    );
    assert.throws(() => takeArea(back, at(-4, 5), at(4, -5)), { code: 'painting.noPaint' });
});

test("a picture's clear pixels leave the paint alone, and the rest arrive in GLB exactly", () => {
    const model = boxes('0,0,0 2,2,1');
    const view = fromFront(model.project, [1, 1, 1]);
    fillAt(model, view, { colour: BLUE });
    const picture = rainbow(24, 20);
    stamp(model, picture, paint.anchorAt(view, at(-0.5, -0.5)));
    const file = exportAndRead(model.project);
    picture.cells.forEach((slot, cell) => {
        const point = [(4.5 + (cell % 24)) / 16, (25.5 - Math.floor(cell / 24)) / 16, 1];
        assert.equal(slot === 0, cell % 5 === 4);
        assert.equal(colourAt(file, point, [0, 0, 1]), (picture.colours[slot - 1] ?? BLUE).rgb);
    });
});

test('a file that is no PNG or too large is refused from its header, and a photograph is posterised', () => {
    const header = (width) =>
        Uint8Array.of(
            137,
            80,
            78,
            71,
            13,
            10,
            26,
            10,
            ...new Uint8Array(10),
            width >> 8,
            width,
            0,
            0,
            0,
            9,
        );
    paint.checkPng(header(256));
    assert.throws(() => paint.checkPng(header(257)), { code: 'painting.pictureTooLarge' });
    assert.throws(() => paint.checkPng(header(9).reverse()), { code: 'painting.notPng' });
    assert.throws(() => paint.pictureOfPixels(new Uint8Array(4), 1, 1), {
        code: 'painting.pictureEmpty',
    });
    const warnings = [];
    assert.ok(rainbow(256, 256, (code) => warnings.push(code)).colours.length <= 4096);
    assert.deepEqual(warnings, ['painting.posterised']);
});

test('the tray keeps each thing once, the last used first, and knows a damaged one', () => {
    const items = Array.from({ length: TRAY_LIMIT + 1 }, (_, width) => ({
        picture: rainbow(width + 1, 2),
    }));
    const tray = [...items, structuredClone(items[5])].reduce(paint.withItem, []);
    assert.deepEqual(tray, [
        items[5],
        ...items
            .slice(1)
            .filter((it) => it !== items[5])
            .reverse(),
    ]);
    assert.ok(isTray(tray));
    for (const fault of [
        { width: 9 },
        { colours: [] },
        { colours: [{ rgb: -1 }] },
        { origin: null },
    ]) {
        assert.equal(isTray([{ picture: { ...items[0].picture, ...fault } }]), false);
    }
    assert.equal(isTray([null]), false);
});

const ENDS = [at(-9.2, -6.1), at(13.3, 9.2)];
const TOOLS = {
    line: (model, view, settings) =>
        drag(model, view, { ...settings, snap: false }, ENDS, paint.beginLine),
    box: (model, view, settings) => drag(model, view, settings, ENDS, paint.beginBox),
    oval: (model, view, settings) =>
        drag(model, view, { ...settings, filled: true }, ENDS, paint.beginOval),
    shade: (model, view, settings) =>
        drag(model, view, { ...settings, shade: 'darken', size: 9 }, ENDS),
    stamp: (model, view, settings) =>
        stamp(model, rainbow(31, 9), paint.anchorAt(view, at(2.3, 1.2)), settings),
    gradient: (model, view, settings) =>
        fillAt(model, view, { ...settings, endColour: RED }, ...ENDS),
};

for (const [name, paintWith] of Object.entries(TOOLS)) {
    test(`${name} is alike on all six sides, one undo step, and obeys a stencil and Mirror`, () => {
        const model = boxes('-1,-1,-1 1,1,1');
        const start = contentsOf(model.project);
        const results = new Set();
        FACE_NORMALS.forEach((normal, face) => {
            const axes = [FACE_U[face], FACE_V[face], normal];
            const view = lookAt(
                model.project,
                [0, 0, 0],
                add(times(axes[0], 0.7), normal),
                axes[1],
            );
            const painted = (settings) => {
                paintWith(model, view, settings);
                const [centres, texels] = [paintedCentres(model), paintedTexels(model)];
                model.document.undo();
                assert.deepEqual(contentsOf(model.project), start);
                return { centres, texels };
            };
            const { centres, texels } = painted({});
            const seen = centres.map(
                (point, texel) =>
                    `${axes.map((axis) => dot(axis, point) + 0)} ${texels[texel].colour.rgb}`,
            );
            results.add(seen.sort().join());
            if (face % 3 !== 0) return;
            const onEdge = (point) => point.filter((it) => Math.abs(it) > 14).length > 1;
            const stencil = { kind: 'edges', side: 'outer', width: 2 };
            assert.deepEqual(painted({ stencil }).centres, centres.filter(onEdge));
            const images = centres.flatMap(([x, y, z]) => [
                [x, y, z],
                [-x, y, z],
                [x, y, -z],
                [-x, y, -z],
            ]);
            assert.deepEqual(
                new Set(painted({ mirror: [0, 2] }).centres.map(String)),
                new Set(images.map(String)),
            );
        });
        assert.equal(results.size, 1);
        assert.ok([...results][0].length > 500);
    });
}

test('a mirror with no surface opposite says so, and one that is used keeps its plane', () => {
    const model = boxes('0,0,0 1,2,1', '1,0,0 4,1,1');
    const warnings = [];
    const settings = { mirror: [0], warn: (code) => warnings.push(code) };
    for (const y of [0.5, 1.5])
        drag(model, fromFront(model.project, [0.5, y, 1]), settings, [CENTRE]);
    assert.deepEqual(warnings, ['mirror.missed']);
    assert.deepEqual(model.project.objects.get(model.objectId).mirrorPlanes, [4, null, null]);
});
