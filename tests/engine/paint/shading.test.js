import assert from 'node:assert/strict';
import test from 'node:test';

import { beginGradient, pickColour, pickTile, SHADES } from '../../../engine/paint/index.js';
import { shaded } from '../../../engine/paint/ink/shade.js';
import { channelsOf, toHsv } from '../../../engine/project/colour.js';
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
    paintedTexels,
    reading,
    RED,
} from '../../support/painting.js';
import { contentsOf } from '../../support/projects.js';
import { push } from '../../support/pushes.js';
import { seededRandom } from '../../support/random.js';

const front = ({ project }) => fromFront(project, [1, 1, 9]);
const coloursOf = (model) => new Set(paintedTexels(model).map(({ colour }) => colour.rgb));
const luma = (rgb) =>
    channelsOf(rgb).reduce((sum, value, at) => sum + value * [0.3, 0.59, 0.11][at], 0);
const turn = ({ document, objectId }, rotation) =>
    document.run('turn', (edit) => changeObject(edit, objectId, { rotation }));

test('a translucent stroke is even where it crosses itself or its mirror image', () => {
    const model = boxes('0,0,0 2,2,1');
    const path = [at(-9, -9), at(9, 9), at(9, -9), at(-9, 9)];
    drag(model, front(model), { opacity: 0.25, size: 5, mirror: [0, 1] }, path);
    assert.deepEqual(coloursOf(model), new Set([0xa06060]));
    drag(model, front(model), { opacity: 0.25 }, [CENTRE]);
    assert.equal(pickColour(front(model), CENTRE).rgb, 0xb84848);
});

test('a shade moves every colour the right way, with a slight shift of hue', () => {
    const random = seededRandom(1);
    for (let count = 0; count < 2000; count++) {
        const rgb = random.between(0, 0xffffff);
        const [darker, lighter] = SHADES.map((shade) => shaded(rgb, shade));
        assert.ok(luma(darker) < luma(rgb) && luma(rgb) < luma(lighter), rgb.toString(16));
    }
    const [darker, plain, lighter] = [
        shaded(0xe8913a, 'darken'),
        0xe8913a,
        shaded(0xe8913a, 'lighten'),
    ].map((rgb) => toHsv(rgb).hue * 360);
    assert.deepEqual([plain - darker, lighter - plain].map(Math.round), [5, 5]);
});

test('a shadow steps each texel once and keeps its material, by stroke and by fill', () => {
    const metal = { ...BLUE, material: 'metal' };
    const shadows = [
        (model) =>
            drag(model, front(model), { shade: 'darken', size: 16 }, [at(-9, 0), at(9, 0), CENTRE]),
        (model) => fillAt(model, front(model), { shade: 'darken' }, at(9, 9)),
    ];
    for (const shadow of shadows) {
        const model = boxes('0,0,0 2,2,1');
        drag(model, front(model), { colour: metal, size: 2 }, [CENTRE]);
        shadow(model);
        assert.deepEqual(pickColour(front(model), CENTRE), {
            ...metal,
            rgb: shaded(BLUE.rgb, 'darken'),
        });
        assert.deepEqual(
            coloursOf(model),
            new Set([BLUE.rgb, 0x808080].map((rgb) => shaded(rgb, 'darken'))),
        );
    }
});

test('a gradient is two colours, dithered, level all round, also on a turned object', () => {
    for (const rotation of [
        [0, 0, 0],
        [1, 0, 0],
        [0, 1, 3],
    ]) {
        const model = boxes('-1,-1,-1 1,1,1');
        turn(model, rotation);
        const settings = { endColour: BLUE, fillMode: 'surface' };
        const ends = [at(-3, 16 - 0.1), at(5, 0.1 - 16)];
        const side = (back) => lookAt(model.project, [0, 0, 0], back);
        fillAt(model, side([0, 0, 1]), settings, ...ends);
        assert.deepEqual(coloursOf(model), new Set([RED.rgb, BLUE.rgb]));
        for (const view of [
            [0, 0, 1],
            [1, 0, 0],
            [0, 0, -1],
            [-1, 0, 0],
        ].map(side)) {
            for (let band = 0; band < 8; band++) {
                const cells = Array.from({ length: 16 }, (_, cell) =>
                    at((cell & 3) + 0.5, 15.5 - 4 * band - (cell >> 2)),
                );
                const blue = cells.filter(
                    (point) => pickColour(view, point).rgb === BLUE.rgb,
                ).length;
                assert.ok(Math.abs(blue - (2 * band + 1)) <= 1, `band ${band} has ${blue}`);
            }
        }
        // Dragged again over itself, it is the same as the preview of that drag on the bare model.
        fillAt(model, side([0, 0, 1]), { ...settings, anyColour: true }, ends[1], ends[0]);
        const again = contentsOf(model.project);
        model.document.undo();
        model.document.undo();
        drag(model, side([0, 0, 1]), settings, [ends[1], at(14, -14), ends[0]], beginGradient);
        assert.deepEqual(paintedTexels(model).length, 6 * 32 * 32);
        assert.deepEqual(contentsOf(model.project), again);
    }
});

test('a gradient keeps off what already has its end colour', () => {
    const model = boxes('0,0,0 2,2,1');
    drag(model, front(model), { colour: BLUE, size: 4 }, [at(0, 12)]);
    const settings = { colour: { rgb: 0x808080 }, endColour: BLUE };
    fillAt(model, front(model), settings, at(9, 4), at(9, -12));
    assert.deepEqual(pickColour(front(model), at(0.5, 12.5)), BLUE);
});

test('an edge stencil paints just the texels near outer edges, or near inner corners', () => {
    const model = boxes('0,0,0 3,1,3', '1,1,1 2,2,2');
    const near =
        (width, ...lines) =>
        (point) =>
            lines.some(
                ([from, to]) =>
                    Math.hypot(
                        ...point.map((it, axis) => Math.max(from[axis] - it, 0, it - to[axis])),
                    ) <= width,
            );
    const ring = (low, high, y) => [
        [
            [low, y, low],
            [high, y, low],
        ],
        [
            [low, y, high],
            [high, y, high],
        ],
        [
            [low, y, low],
            [low, y, high],
        ],
        [
            [high, y, low],
            [high, y, high],
        ],
    ];
    const posts = (ends, bottom, top) =>
        ends.flatMap((x) =>
            ends.map((z) => [
                [x, bottom, z],
                [x, top, z],
            ]),
        );
    fillAt(model, front(model), { fillMode: 'surface' }, at(0, -8));
    const all = paintedCentres(model);
    model.document.undo();
    for (const width of [1, 3, 8]) {
        const onSlab = near(width, ...ring(0, 48, 0), ...ring(0, 48, 16), ...posts([0, 48], 0, 16));
        const onPost = near(width, ...ring(16, 32, 32), ...posts([16, 32], 16, 32));
        const expected = {
            // An edge leaves no mark on the floor at its foot.
            outer: (point) => (point[1] > 16 ? onPost : onSlab)(point),
            inner: near(width, ...ring(16, 32, 16)),
        };
        for (const [side, isNear] of Object.entries(expected)) {
            const stencil = { kind: 'edges', side, width };
            fillAt(model, front(model), { fillMode: 'surface', stencil }, at(0, -8));
            assert.deepEqual(paintedCentres(model), all.filter(isNear), `${side} ${width}`);
            model.document.undo();
        }
    }
});

test('worn edges are one tap over every colour, and a gentle bend is no edge', () => {
    const model = boxes('0,0,0 2,2,1');
    push(model, [1, 1, 0], '+x+y y3');
    drag(model, front(model), { size: 6 }, [at(-20, 0), at(20, 0)]);
    const stencil = { kind: 'edges', side: 'outer', width: 1 };
    fillAt(model, front(model), { fillMode: 'surface', shade: 'lighten', stencil }, at(0, 9));
    const seen = (view, x, y) => pickColour(view, at(x, y)).rgb;
    assert.deepEqual(
        [
            [-15.5, 0.5],
            [-14.5, 0.5],
            [-15.5, -9.5],
        ].map((point) => seen(front(model), ...point)),
        [shaded(RED.rgb, 'lighten'), RED.rgb, shaded(0x808080, 'lighten')],
    );
    assert.equal(seen(fromAbove(model.project, [1, 2, 0.5]), 0.5, 0.5), 0x808080);
});

test('level stripes and grain stay level however the object is turned', () => {
    const stencils = [
        { kind: 'stripes', width: 1, gap: 2, direction: 'level' },
        { kind: 'speckle', density: 0.4, grain: 'level' },
    ];
    for (const stencil of stencils) {
        const seen = [
            [0, 0, 0],
            [0, 0, 1],
            [1, 0, 0],
            [3, 1, 2],
        ].map((rotation) => {
            const model = boxes('-1,-1,-1 1,1,1');
            turn(model, rotation);
            const view = fromFront(model.project, [0, 0, 1]);
            fillAt(model, view, { stencil });
            return reading(view).join();
        });
        assert.equal(new Set(seen).size, 1);
        assert.ok(seen[0].includes('########'));
    }
});

test('a tile from a top face lands as it was seen, and a tiled wall can be covered again', () => {
    const model = boxes('0,0,0 3,2,1');
    const tile = (screenUp, path) => {
        const view = lookAt(model.project, [0.5, 2, 0.5], [0, 1, 0], screenUp);
        drag(model, view, { size: 1 }, path);
        const picked = { stencil: pickTile(view, CENTRE), seen: reading(view, 8) };
        model.document.undo();
        return picked;
    };
    const mortar = tile([0, 0, -1], [at(0.5, -7.5), at(0.5, 7.5)]);
    for (const screenUp of [
        [1, 0, 0],
        [0, 0, 1],
        [-1, 0, 0],
    ]) {
        const { stencil, seen } = tile(screenUp, [at(-4.5, 5.5), at(-4.5, -3.5), at(1.5, -3.5)]);
        for (const laid of [mortar.stencil, stencil])
            fillAt(model, front(model), { stencil: laid }, at(-12, 3));
        assert.deepEqual(reading(fromFront(model.project, [2.5, 0.5, 1]), 8), seen);
    }
    fillAt(model, front(model), { colour: BLUE, anyColour: true }, at(-12, 3));
    assert.deepEqual(coloursOf(model), new Set([BLUE.rgb]));
});
