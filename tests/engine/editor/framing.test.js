import assert from 'node:assert/strict';
import { test } from 'node:test';

import { boxCorners, worldBounds } from '../../../engine/project/bounds.js';
import { frameObjects, reveal } from '../../../screens/Editor/Stage/framing.js';
import { EMPTY_VIEW, toScreen } from '../../../viewport/camera.js';
import { openSpans } from '../../support/projects.js';

const SIZE = { width: 1180, height: 820 };

test('a framed object fills the uncovered part of the view, at any scale', () => {
    for (const scale of [1 / 16, 1, 16]) {
        for (const covered of [0, 264, 400]) {
            for (const orthographic of [false, true]) {
                const { project, objectId } = openSpans([100, 0, 40, 106, 3, 44]);
                const objects = [{ ...project.objects.get(objectId), scale }];
                const camera = frameObjects(project, objects, SIZE, { covered, orthographic });
                const xs = boxCorners(worldBounds(project, objects)).map(
                    (corner) => toScreen(camera, SIZE, corner).x,
                );
                const [left, right] = [Math.min(...xs), Math.max(...xs)];
                const free = SIZE.width - covered;
                assert.ok(left > 0 && right < free && right - left > free / 3, `${left} ${right}`);
            }
        }
    }
});

test('on a phone it lies between the hint and the bar, and fills that room', () => {
    const phone = { width: 844, height: 390 };
    for (const ends of [
        [7, 4, 7],
        [30, 2, 20],
        [3, 20, 3],
    ]) {
        for (const view of [{}, { yaw: 0, pitch: 0 }, { orthographic: true }]) {
            const { project, objectId } = openSpans([0, 0, 0, ...ends]);
            const objects = [project.objects.get(objectId)];
            const camera = frameObjects(project, objects, phone, view);
            const ys = boxCorners(worldBounds(project, objects)).map(
                (corner) => toScreen(camera, phone, corner).y,
            );
            const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
            assert.ok(top > 70 && bottom < 326, `${ends}: ${top} ${bottom}`);
            if (ends[1] > 2) assert.ok(bottom - top > 200);
        }
    }
});

test('objects that arrive out of sight are framed, and the view is otherwise left alone', () => {
    const { document, project } = openSpans([900, 0, -40, 904, 2, -36]);
    const objects = [...project.objects.values()];
    let camera = { ...EMPTY_VIEW, yaw: 2 };
    const look = (next) => (camera = next);
    const stage = { document, camera: () => camera, size: () => SIZE, look };

    reveal(stage, objects, 400);
    assert.equal(camera.yaw, 2);
    assert.ok(Math.abs(toScreen(camera, SIZE, [902, 1, -38]).x - 390) < 1);
    const farther = look({ ...camera, distance: camera.distance * 2 });
    reveal(stage, objects, 400);
    assert.equal(camera, farther);
});
