import assert from 'node:assert/strict';
import { test } from 'node:test';

import { anchorOf } from '../../../engine/paint/anchor.js';
import { anchorAt, beginStroke, flatView, unfold } from '../../../engine/paint/index.js';
import { surfacePointOn } from '../../../engine/paint/surface/surfacePoint.js';
import {
    leastScale,
    moveFlatCamera,
    planePoint,
} from '../../../screens/Editor/Paint/Flat/flatCamera.js';
import { cameraNear, frameFor, nearestPin } from '../../../screens/Editor/Paint/Flat/flatFrame.js';
import { BLUE, boxes, CENTRE, facesOf, fillAt, fromFront, RED } from '../../support/painting.js';
import { randomPushedModel } from '../../support/pushes.js';
import { seededRandom } from '../../support/random.js';

const SIZE = { width: 1180, height: 820 };

const nameOf = ({ x, y, z, direction }) => `${x},${y},${z} ${direction}`;

/** Where in the plane each texel of a frame lies, by its name. */
function placesOf({ unfolding: { width, layout }, left, top }) {
    return new Map(
        layout.windows.flatMap((window, cell) => {
            const place = `${left + (cell % width)} ${top + Math.floor(cell / width)}`;
            return window
                ? [[`${nameOf(window.faceChart.face)} ${layout.texels[cell]}`, place]]
                : [];
        }),
    );
}

test('a pinch keeps what is under the fingers there, at the limits of zoom too', () => {
    const random = seededRandom(1);
    let camera = { x: 0, y: 0, scale: 10 };
    for (let step = 0; step < 200; step++) {
        const from = { x: random.between(0, 1180), y: random.between(0, 820) };
        const [dx, dy] = [random.between(-50, 50), random.between(-50, 50)];
        const focus = { x: from.x + dx, y: from.y + dy };
        const held = planePoint(camera, SIZE, from);
        camera = moveFlatCamera(camera, SIZE, { dx, dy, focus, factor: random.pick([0.3, 1, 3]) });
        const now = planePoint(camera, SIZE, focus);
        assert.ok(Math.hypot(now.x - held.x, now.y - held.y) < 1e-9);
    }
});

test('a face stays where it is when the canvas is unfolded round it instead', () => {
    const size = { width: 500, height: 300 };
    for (let seed = 0; seed < 3; seed++) {
        const model = randomPushedModel(seed);
        const random = seededRandom(seed);
        const anchor = anchorOf(surfacePointOn(random.pick(facesOf(model)), 8, 8), seed & 3);
        let frame = frameFor(
            model.project,
            { anchor, x: 3, y: -7 },
            { x: 0, y: 0, scale: 5 },
            size,
        );
        for (let hop = 0; hop < 8; hop++) {
            const { x, y } = frame.pin;
            const point = { x: x + random.between(-40, 40), y: y + random.between(-25, 25) };
            const pin = nearestPin(frame, point);
            const next = frameFor(
                model.project,
                pin,
                cameraNear(pin, { ...point, scale: 5 }, size),
                size,
            );
            const [before, after] = [placesOf(frame), placesOf(next)];
            const own = [...before].filter(([name]) =>
                name.startsWith(`${pin.anchor.cell} ${pin.anchor.face} `),
            );
            // A face that was torn comes together about one of its parts.
            assert.ok(
                own.some(([name, place]) => after.get(name) === place),
                `seed ${seed}`,
            );
            frame = next;
        }
    }
});

test('zoomed right out on a wall, every cell shows the texel that lies there', () => {
    const { project } = boxes('0,0,0 40,40,1');
    const anchor = anchorAt(fromFront(project, [20.5, 20.5, 1]), CENTRE);
    const camera = { x: 31.5, y: -9, scale: leastScale(SIZE) };
    const frame = frameFor(project, { anchor, x: 0, y: 0 }, camera, SIZE);
    const { width, height, layout } = frame.unfolding;
    assert.ok(width * camera.scale >= SIZE.width && height * camera.scale >= SIZE.height);
    layout.windows.forEach(({ faceChart: { face } }, cell) => {
        const texel = layout.texels[cell];
        assert.equal(16 * face.x + (texel & 15), 328 + frame.left + (cell % width));
        assert.equal(16 * face.y + (texel >> 4), 327 - frame.top - Math.floor(cell / width));
    });
});

test('pixels that are kept up to date equal those of a fresh unfolding', () => {
    const model = randomPushedModel(2);
    const { document, project } = model;
    const random = seededRandom(2);
    const anchor = anchorOf(surfacePointOn(facesOf(model)[0], 8, 8), 0);
    const grid = { width: 90, height: 60, x: 40, y: 30 };
    const unfolding = unfold(project, anchor, grid);
    const check = () =>
        assert.deepEqual(unfolding.pixels(), unfold(project, anchor, grid).pixels());
    const point = () => ({ x: random.between(20, 60), y: random.between(15, 45) });
    for (const material of ['matte', 'metal', 'emissive', 'glass']) {
        const handle = document.begin('paint');
        const settings = { colour: { ...RED, material } };
        const stroke = beginStroke(handle.edit, flatView(unfolding), settings, point());
        for (let move = 0; move < 3; move++) check(stroke.move(point()));
        check(material === 'metal' ? handle.cancel() : handle.finish());
    }
    fillAt(model, flatView(unfolding), { fillMode: 'blocks', colour: BLUE }, grid);
    check();
    check(document.undo());
});
