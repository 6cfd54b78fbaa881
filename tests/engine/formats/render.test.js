import assert from 'node:assert/strict';
import { test } from 'node:test';

import omggif from 'omggif';

import { boxCorners, worldBounds } from '../../../engine/project/bounds.js';
import { packOffset } from '../../../engine/project/lattice.js';
import { createObject, volumeOf } from '../../../engine/project/project.js';
import { toggleCutTarget } from '../../../engine/tree/cutters.js';
import { addObject } from '../../../engine/tree/objects.js';
import { frameShot } from '../../../screens/Render/framing.js';
import { renderTurntable } from '../../../screens/Render/pictures.js';
import { subjectOf } from '../../../screens/Render/subject.js';
import { toScreen } from '../../../viewport/camera.js';
import { openBoxes } from '../../support/projects.js';
import { place } from '../../support/pushes.js';
import { seededRandom } from '../../support/random.js';

/** How near the points come to the picture's edge: 0 at the centre and 1 on the edge. */
function reachOf(corners, camera, size) {
    const points = corners.map((corner) => toScreen(camera, size, corner));
    assert.ok(points.every(({ depth }) => depth > 0));
    const reaches = points.flatMap(({ x, y }) => [x / size.width, y / size.height]);
    return Math.max(...reaches.map((share) => Math.abs(2 * share - 1)));
}

function randomScene(random, count) {
    const trio = (choose) => [0, 1, 2].map(choose);
    const { project, objectId } = openBoxes([[0, 0, 0], trio(() => random.pick([1, 3, 40]))]);
    const layer = project.layers.get(project.layerOrder[0]);
    const objects = Array.from({ length: count }, () =>
        createObject('Part', layer.id, {
            position: trio(() => random.between(-60, 60)),
            rotation: trio(() => random.between(0, 3)),
            scale: random.pick([0.5, 1, 20]),
        }),
    );
    for (const object of objects) {
        project.objects.set(object.id, object);
        project.volumes.set(object.id, volumeOf(project, objectId));
    }
    project.layers.set(layer.id, { ...layer, objectOrder: objects.map(({ id }) => id) });
    const corners = objects.flatMap((object) => boxCorners(worldBounds(project, [object])));
    return { subject: subjectOf(project), corners };
}

test('any scene fills a still, and stays in frame and steady through a whole turn', () => {
    const random = seededRandom(8);
    for (let round = 0; round < 100; round++) {
        const count = random.pick([1, 4]);
        const { subject, corners } = randomScene(random, count);
        const view = { yaw: 7 * random.next(), pitch: 3.1 * random.next() - 1.55 };
        const still = {
            width: random.between(16, 4096),
            height: random.between(16, 4096),
            orthographic: round % 2 === 1,
        };
        const reach = reachOf(corners, frameShot(subject, view, still), still);
        assert.ok(reach < 0.921 && (count > 1 || reach > 0.919));

        const square = { width: 64, height: 64, turns: true, orthographic: still.orthographic };
        const axis = toScreen(frameShot(subject, view, square), square, subject.centre);
        for (let frame = 0; frame < 50; frame++) {
            const camera = frameShot(subject, { ...view, yaw: (frame * Math.PI) / 25 }, square);
            const { x, y } = toScreen(camera, square, subject.centre);
            assert.ok(reachOf(corners, camera, square) < 0.94);
            assert.ok(Math.hypot(x - axis.x, y - axis.y) < 1e-6);
        }
    }
});

test('the subject takes in corners pushed outside, and leaves out what is hidden', () => {
    const { document, project, objectId } = openBoxes([
        [0, 0, 0],
        [2, 1, 1],
    ]);
    const object = project.objects.get(objectId);
    document.run('push', (edit) => edit.setOffset(objectId, 0, 1, 0, packOffset(-8, 0, 0)));
    document.run('scale', (edit) => edit.setObject(objectId, { ...object, scale: 2 }));
    assert.deepEqual(subjectOf(project).centre, [1.5, 1, 1]);
    assert.deepEqual(subjectOf(project).tiers[0].min, [-2.5, -1, -1]);
    document.run('hide', (edit) => edit.setObject(objectId, { ...object, visible: false }));
    assert.equal(subjectOf(project), null);
});

test('the subject leaves out what is cut away, and is nothing once all of it is', () => {
    const { document, project, objectId, grey } = openBoxes([
        [0, 0, 0],
        [80, 2, 2],
    ]);
    const cutterId = document.run('add', (edit) => addObject(edit, project.layerOrder[0], 'Saw'));
    const saw = { document, grey, objectId: cutterId };
    place(saw, { min: [10, 0, 0], max: [80, 2, 2] });
    document.run('cut', (edit) => toggleCutTarget(edit, cutterId, objectId));
    assert.deepEqual(subjectOf(project).centre, [5, 1, 1]);
    place(saw, { min: [0, 0, 0], max: [10, 2, 2] });
    assert.equal(subjectOf(project), null);
});

function turntable(onCapture, signal) {
    const compositors = new Set();
    // Every capture reuses one buffer, so a writer that kept frames for later would get them wrong.
    const rgba = new Uint8Array(16 * 16 * 4);
    const scene = {
        async capture({ camera }) {
            onCapture();
            const frame = Math.round((camera.turn * 24) / (2 * Math.PI));
            return rgba.fill(0).fill(255, 4 * frame, 4 * frame + 4);
        },
    };
    function createCompositor() {
        const compositor = {
            compose: (model) => model,
            dispose: () => compositors.delete(compositor),
        };
        compositors.add(compositor);
        return compositor;
    }
    const shot = { width: 16, frames: 24, background: null };
    const task = { signal, onProgress: () => {} };
    return {
        compositors,
        bytes: renderTurntable(scene, (turn) => ({ turn }), shot, task, createCompositor),
    };
}

test('a turntable writes each frame as it comes, evenly round one turn', async () => {
    const reader = new omggif.GifReader(await turntable(() => {}).bytes);
    assert.equal(reader.numFrames(), 24);
    for (let frame = 0; frame < 24; frame++) {
        const rgba = new Uint8Array(16 * 16 * 4);
        reader.decodeAndBlitFrameRGBA(frame, rgba);
        assert.deepEqual([rgba.indexOf(255), rgba.lastIndexOf(255)], [4 * frame, 4 * frame + 3]);
    }
});

test('a cancelled turntable stops at once and frees its surfaces', async () => {
    const controller = new AbortController();
    let captures = 0;
    const { bytes, compositors } = turntable(
        () => ++captures === 15 && controller.abort(),
        controller.signal,
    );
    await assert.rejects(bytes, { code: 'common.cancelled' });
    assert.deepEqual([captures, compositors.size], [15, 0]);
});
