// The mesher and the renderer as a device runs them, beside the same code run in place.
import { expect, test } from '@jest/globals';

import { createHash } from 'node:crypto';

import { createMemoryFiles } from '../support/memoryFiles.js';
import { paletteIndex } from '../../engine/project/palette.js';
import { applyPush, planPush } from '../../engine/sculpt/push.js';
import { toggleCutTarget } from '../../engine/tree/cutters.js';
import { addEffect, removeEffect } from '../../engine/tree/effects.js';
import { addObject, deleteObject } from '../../engine/tree/objects.js';
import { EMPTY_VIEW } from '../../viewport/camera.js';
import { readTile } from '../../viewport/readTile.js';
import {
    closeHost,
    openHost,
    postToHost,
    redrawHost,
    resumeHost,
} from '../../viewport/renderer/host.js';
import { PROGRAM_NAMES } from '../../viewport/renderer/programs.js';
import { createScene } from '../../viewport/scene/createScene.js';
import { TIED_RANK } from '../../viewport/shaders/common.js';
import { runMeshTasks } from '../../viewport/worker/meshTasks.js';
import { openSpans } from '../support/projects.js';
import { namedElement, place, push } from '../support/pushes.js';
import { seededRandom } from '../support/random.js';
import { randomAction } from '../support/randomActions.js';
import { copyOut, createIsolatedRuntime } from './support/isolatedRuntime.js';

const LOUPE = { focus: { x: 50, y: 50 }, centre: { x: 90, y: 40 }, radius: 30, zoom: 2 };

/** A context that lists its calls, with a digest in place of each array of bytes. */
function recordingGl(calls) {
    const digest = (value) =>
        ArrayBuffer.isView(value) ? createHash('sha1').update(value).digest('hex') : copyOut(value);
    const method =
        (name) =>
        (...args) => {
            calls.push(JSON.stringify([name, ...args.map(digest)]));
            return name === 'isContextLost' ? false : calls.length;
        };
    const constant = (name) => [...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
    return new Proxy({}, { get: (_, name) => (/^[A-Z]/.test(name) ? constant : method)(name) });
}

/** Gives a function that hosts a renderer in `runtime` and runs a frame for each message list. */
function createPlayer(makeRuntime) {
    const calls = [];
    const reports = [];
    const frames = [];
    const { copy, call } = makeRuntime((callback) => frames.push(callback));
    const values = {
        camera: { value: EMPTY_VIEW },
        previewStep: { value: 1 },
        loupe: { value: LOUPE },
    };
    const hosted = copy(values);
    copy(openHost)('id', recordingGl(calls), hosted, (report) => reports.push(copyOut(report)));
    let frameCount = 0;
    let turnsLeft = 0;
    function run(worklet, ...args) {
        call(worklet, 'id', ...args);
        while (frames.length > 0) {
            frameCount++;
            if (turnsLeft-- > 0) {
                hosted.camera.value = copy({ ...EMPTY_VIEW, yaw: frameCount, orthographic: true });
                call(redrawHost, 'id');
            }
            frames.shift()(100 * frameCount);
            call(resumeHost, 'id');
        }
    }
    run(resumeHost);
    function turnSlowly() {
        turnsLeft = 5;
        run(redrawHost);
    }
    return { calls, reports, run, turnSlowly };
}

const isolated = (requestAnimationFrame) => createIsolatedRuntime({ requestAnimationFrame });

const inPlace = (requestAnimationFrame) => ({
    copy: (value) => value,
    call(worklet, ...args) {
        globalThis.requestAnimationFrame = requestAnimationFrame;
        worklet(...args);
    },
});

async function useEverything(model, scene) {
    const { document, project, objectId, grey } = model;
    const [layerId] = project.layerOrder;
    const glass = paletteIndex(project.palette, { rgb: 0x3399ff, material: 'glass' });
    await scene.idle();
    push(model, [0, 1, 1], '+y+z y8');
    const stroke = document.begin('paint');
    const draft = stroke.edit.draftTile(objectId, 0, 1, 1, 2);
    for (let texel = 0; texel < 2; texel++) {
        await scene.idle();
        draft.texels[texel] = glass;
        stroke.edit.touchDraft(draft);
        stroke.show();
    }
    await scene.idle();
    stroke.finish();
    const cutterId = document.run('add', (edit) => addObject(edit, layerId, 'Saw'));
    place({ document, grey, objectId: cutterId }, { min: [-2, 0, 0], max: [-1, 3, 1] });
    document.run('cut', (edit) => toggleCutTarget(edit, cutterId, objectId));
    const point = [0, 2, 2];
    const shapes = {
        points: point,
        lines: [...point, 1, 2, 2],
        triangles: [...point, 1, 2, 2, 1, 1, 2],
    };
    scene.setOverlay('tool', { objectId, colour: [1, 1, 0, 1], ...shapes });
    const plan = planPush(project, namedElement(model, [2, 1, 1], '+y'), 'one', 1);
    scene.preparePreviews({ first: 0, last: 2, start: 0 }, (edit, n) => applyPush(edit, plan, n));
    await scene.idle();
    scene.clearPreviews();
    document.run('effects', (edit) =>
        ['bevel', 'roughen'].map((type) => addEffect(edit, layerId, type)),
    );
    const pile = document.run('add', (edit) =>
        Array.from({ length: TIED_RANK + 1 }, () => addObject(edit, layerId, 'Tied')),
    );
    for (const id of pile)
        place({ document, grey, objectId: id }, { min: [0, 0, 0], max: [1, 1, 1] });
    await scene.idle();
    document.run('delete', (edit) => pile.forEach((id) => deleteObject(edit, id)));
    scene.setDisplay({ chequerboard: true, solo: objectId });
    await scene.capture({ camera: EMPTY_VIEW, width: 16, height: 16, background: null });
    document.run('delete', (edit) => deleteObject(edit, cutterId));
    await scene.idle();
    document.run('effects', (edit) =>
        project.layers.get(layerId).effects.forEach(({ id }) => removeEffect(edit, layerId, id)),
    );
    const random = seededRandom(1);
    for (let left = 60; left > 0; left--) {
        randomAction(document, random);
        await scene.idle();
    }
}

test('worklets give the same meshes and GL calls in runtimes of their own', async () => {
    const worker = createIsolatedRuntime();
    const players = [isolated, inPlace].map(createPlayer);
    const [device, reference] = players;
    const pillars = Array.from({ length: 9 }, (_, at) => [32 * at + 40, 0, 0, 32 * at + 41, 1, 1]);
    const model = openSpans([-3, 0, 0, 3, 2, 2], ...pillars);
    const taskKinds = new Set();
    const scene = createScene(model.document, {
        files: createMemoryFiles(),
        async mesh(tasks) {
            const results = copyOut(worker.call(runMeshTasks, tasks));
            expect(results).toEqual(runMeshTasks(tasks));
            for (const { proxy, job } of tasks) taskKinds.add(proxy ? 'proxy' : job.effects.length);
            return results;
        },
    });
    const link = scene.attach((messages) => {
        const heard = device.reports.length;
        for (const { run } of players) run(postToHost, messages);
        for (const report of device.reports.slice(heard)) {
            const whole = report.unread ? readTile(recordingGl([]), report) : report;
            queueMicrotask(() => link.onReport(whole));
        }
    });
    const size = { width: 200, height: 100, density: 2 };
    for (const { run } of players) run(postToHost, [{ type: 'size', size }]);

    await scene.idle();
    for (const { turnSlowly } of players) turnSlowly();
    await useEverything(model, scene);
    scene.dispose();
    for (const { run } of players) [redrawHost, closeHost].forEach((worklet) => run(worklet));

    expect([...taskKinds]).toEqual(expect.arrayContaining(['proxy', 0, 2]));
    expect(device.calls.filter((call) => call.includes('linkProgram'))).toHaveLength(
        PROGRAM_NAMES.length,
    );
    expect(device.calls).toEqual(reference.calls);
    expect(device.reports).toEqual(reference.reports);
});
