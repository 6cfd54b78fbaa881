import assert from 'node:assert/strict';
import { test } from 'node:test';

import omggif from 'omggif';

import { boxCorners } from '../../../engine/project/bounds.js';
import { packOffset } from '../../../engine/project/lattice.js';
import { frameShot } from '../../../screens/Render/framing.js';
import { renderTurntable } from '../../../screens/Render/pictures.js';
import { subjectBox } from '../../../screens/Render/subject.js';
import { EMPTY_VIEW, toScreen } from '../../../viewport/camera.js';
import { openBoxes } from '../../support/projects.js';
import { seededRandom } from '../../support/random.js';

/** How near the box comes to the picture's edge: 0 at the centre and 1 on the edge. */
function reachOf(box, camera, size) {
    const points = boxCorners(box).map((corner) => toScreen(camera, size, corner));
    assert.ok(points.every(({ depth }) => depth > 0));
    const reaches = points.flatMap(({ x, y }) => [x / size.width, y / size.height]);
    return Math.max(...reaches.map((share) => Math.abs(2 * share - 1)));
}

test('any box fills a still, and stays in frame through a whole turn', () => {
    const random = seededRandom(8);
    for (let round = 0; round < 200; round++) {
        const min = [0, 1, 2].map(() => random.between(-1000, 1000));
        const box = { min, max: min.map((low) => low + random.pick([1, 3, 40, 900])) };
        const view = { yaw: 7 * random.next(), pitch: 3.1 * random.next() - 1.55 };
        const still = { width: random.between(16, 4096), height: random.between(16, 4096) };
        assert.ok(Math.abs(reachOf(box, frameShot(box, view, still), still) - 0.92) < 1e-6);

        const square = { width: 64, height: 64, turns: true };
        const camera = frameShot(box, view, square);
        const reaches = Array.from({ length: 120 }, (_, frame) =>
            reachOf(box, { ...camera, yaw: (frame * Math.PI) / 60 }, square),
        );
        assert.ok(Math.max(...reaches) < 0.94 && Math.max(...reaches) > 0.9);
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
    assert.deepEqual(subjectBox(project), { min: [-1, 0, 0], max: [4, 2, 2] });
    document.run('hide', (edit) => edit.setObject(objectId, { ...object, visible: false }));
    assert.equal(subjectBox(project), null);
});

function turntable(onCapture, signal) {
    const compositors = new Set();
    // Every capture reuses one buffer, so a writer that kept frames for later would get them wrong.
    const rgba = new Uint8Array(16 * 16 * 4);
    const scene = {
        async capture({ camera }) {
            onCapture();
            const frame = Math.round(((EMPTY_VIEW.yaw - camera.yaw) * 24) / (2 * Math.PI));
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
    return { compositors, bytes: renderTurntable(scene, EMPTY_VIEW, shot, task, createCompositor) };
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
