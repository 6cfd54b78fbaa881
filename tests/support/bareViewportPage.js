// Runs in Chromium: the scene and the renderer on a bare canvas, for tests that read pixels.
import { createMemoryFiles } from './memoryFiles.js';
import { createDocument } from '../../engine/history/document.js';
import { pickBlock } from '../../engine/picking/pickBlock.js';
import { boxCentre, worldBounds } from '../../engine/project/bounds.js';
import { paletteIndex } from '../../engine/project/palette.js';
import {
    createLayer,
    createObject,
    createProject,
    seedLayer,
    shownObjects,
    volumeOf,
} from '../../engine/project/project.js';
import { storedShape } from '../../engine/project/shape.js';
import { fillBox } from '../../engine/project/volume.js';
import { frame, rayThrough, toScreen } from '../../viewport/camera.js';
import { redrawHost, resumeHost } from '../../viewport/renderer/host.js';
import { createScene } from '../../viewport/scene/createScene.js';
import { startRenderer } from '../../viewport/uiThread.web.js';

export { addEffect } from '../../engine/tree/effects.js';
export { reorderObject } from '../../engine/tree/objects.js';

const canvas = document.querySelector('canvas');
const size = { width: canvas.width, height: canvas.height, density: 1 };
const gl = canvas.getContext('webgl2', {
    alpha: false,
    antialias: false,
    depth: false,
    preserveDrawingBuffer: true,
});
gl.endFrameEXP = () => {};

const worker = new Worker('/viewport/worker/workerEntry.js', { type: 'module' });
const waiting = [];
worker.onmessage = ({ data }) => waiting.shift()(data);

function mesh(tasks) {
    worker.postMessage(tasks);
    return new Promise((resolve) => waiting.push(resolve));
}

/** An open project with an object for each list of `[min, max, colour]` boxes, the first on top. */
export function openObjects(...boxLists) {
    const project = createProject('Test');
    const layer = createLayer('Layer');
    const objects = boxLists.map(() => createObject('Object', layer.id));
    seedLayer(project, layer, objects);
    objects.forEach(({ id }, at) => {
        for (const [min, max, colour = { rgb: 0xffffff }] of boxLists[at]) {
            fillBox(volumeOf(project, id), min, max, paletteIndex(project.palette, colour));
        }
    });
    return createDocument(project);
}

const nextFrame = () => new Promise(requestAnimationFrame);

/** Shows a document, in place of the last one, framed and with no guides but for the changes given. */
export async function show(opened, { camera: view, display, budgets } = {}) {
    globalThis.shown?.scene.dispose();
    const { project } = opened;
    const scene = createScene(opened, {
        mesh,
        files: createMemoryFiles(),
        log() {},
        onNotice() {},
        budgets,
    });
    const camera = { ...frame(worldBounds(project, shownObjects(project)), size), ...view };
    const values = { camera: { value: camera }, previewStep: { value: 0 }, loupe: { value: null } };
    // Linking in software takes longer than most tests, so each renderer has the programs of the last.
    const { programs } = globalThis.viewportHosts?.get('stage') ?? {};
    const renderer = startRenderer('stage', gl, values, (report) => link.onReport(report));
    resumeHost('stage', programs);
    const link = scene.attach(renderer.send);
    renderer.send([{ type: 'size', size }]);
    scene.setDisplay({ grid: false, blockLines: false, ...display });
    const stage = {
        scene,
        values,
        document: opened,
        nextFrame,
        colour: (rgb, material, emissiveStrength) =>
            paletteIndex(project.palette, { rgb, material, emissiveStrength }),
        toScreen: (point) => toScreen(values.camera.value, size, point),
        centre: () => boxCentre(worldBounds(project, shownObjects(project))),
        /** The painted texel that picking finds under a point. */
        texelUnder(point) {
            const ray = rayThrough(values.camera.value, size, point);
            const { objectId, cell, face, uv } = pickBlock(project, ray);
            const texels = storedShape(project, objectId).tile(...cell, face);
            const index = texels[Math.floor(uv[0]) + 16 * Math.floor(uv[1])];
            return { uv, rgb: project.palette.entries[index]?.rgb };
        },
        async settle() {
            redrawHost('stage');
            await scene.idle();
            await nextFrame();
            await nextFrame();
            const { motion } = globalThis.viewportHosts.get('stage');
            while (motion.isReduced || motion.isRough) await nextFrame();
        },
        look(changes) {
            values.camera.value = { ...values.camera.value, ...changes };
            return stage.settle();
        },
    };
    globalThis.shown = stage;
    await stage.settle();
    return stage;
}
