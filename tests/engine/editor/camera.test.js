import assert from 'node:assert/strict';
import { test } from 'node:test';

import { boxCorners } from '../../../engine/project/bounds.js';
import { add, dot, subtract, times } from '../../../engine/vector.js';
import { moveCamera } from '../../../hooks/gestures/moveCamera.js';
import { cameraBasis, EMPTY_VIEW, frame, rayThrough, toScreen } from '../../../viewport/camera.js';
import { seededRandom } from '../../support/random.js';

const SIZE = { width: 1180, height: 820 };

function assertAt(camera, point, { x, y }) {
    const seen = toScreen(camera, SIZE, point);
    assert.ok(Math.hypot(seen.x - x, seen.y - y) < 1e-4, `${seen.x}, ${seen.y} is not ${x}, ${y}`);
}

function followFingers(orthographic) {
    const random = seededRandom(3);
    let camera = { ...EMPTY_VIEW, orthographic };
    for (let round = 0; round < 200; round++) {
        const spot = { x: random.between(100, 1000), y: random.between(100, 700) };
        const { origin, direction } = rayThrough(camera, SIZE, spot);
        const toEye = dot(subtract(cameraBasis(camera).eye, origin), direction);
        const touched = add(origin, times(direction, toEye + random.between(5, 40)));
        const [dx, dy] = [random.between(-90, 90), random.between(-90, 90)];
        camera = moveCamera(camera, SIZE, touched, { type: 'orbit', dx, dy });
        assertAt(camera, touched, spot);
        const focus = { x: spot.x + dx, y: spot.y + dy };
        const factor = 0.5 + random.next();
        camera = moveCamera(camera, SIZE, touched, { type: 'panZoom', dx, dy, focus, factor });
        assertAt(camera, touched, focus);
    }
}

test('the touched point stays under the fingers through orbits, pans and zooms', () => {
    followFingers(false);
    followFingers(true);
});

test('an orthographic top view looks exactly down, from above everything, at one scale', () => {
    const box = { min: [0, 0, 0], max: [4, 900, 4] };
    const camera = frame(box, SIZE, { yaw: 0, pitch: Math.PI / 2, orthographic: true });
    const { origin, direction } = rayThrough(camera, SIZE, { x: 100, y: 100 });
    assert.deepEqual(direction, [0, -1, 0]);
    assert.ok(origin[1] > 900 && camera.distance < 20);
    assertAt(camera, [4, 900, 4], toScreen(camera, SIZE, [4, 0, 4]));
});

test('a framed cube is centred and about two thirds of the viewport high', () => {
    const box = { min: [100, 0, -20], max: [110, 10, -10] };
    const camera = frame(box, SIZE);
    assertAt(camera, [105, 5, -15], { x: 590, y: 410 });
    const heights = boxCorners(box).map((corner) => toScreen(camera, SIZE, corner).y);
    const share = (Math.max(...heights) - Math.min(...heights)) / SIZE.height;
    assert.ok(share > 0.6 && share < 0.72, `${share}`);
});
