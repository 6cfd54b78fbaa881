import { setImmediate } from 'node:timers/promises';

import { createMemoryFiles } from './memoryFiles.js';
import { drawFrame } from '../../viewport/renderer/frame.js';
import { createRenderer, receive } from '../../viewport/renderer/renderer.js';
import { createScene } from '../../viewport/scene/createScene.js';
import { runMeshTasks } from '../../viewport/worker/meshTasks.js';

export const SCREEN = { width: 1180, height: 820, density: 1 };

/** A GL context that takes any call and draws nothing. */
function createIdleGl() {
    const known = {};
    const member = (name) => (/^[A-Z]/.test(name) ? 0 : () => name !== 'isContextLost');
    return new Proxy({}, { get: (_, name) => (known[name] ??= member(name)) });
}

/**
 * A document's scene and renderer in plain Node, with the worker's tasks run on this thread.
 * `options` go to createScene, but for `onSend(messages)`, which hears all that the renderer does.
 */
export function rigScene(document, { onSend, files = createMemoryFiles(), ...options } = {}) {
    const scene = createScene(document, {
        mesh: (tasks) => setImmediate().then(() => runMeshTasks(tasks)),
        files,
        log() {},
        ...options,
    });
    const rig = {
        scene,
        files,
        /** Starts a new renderer, as after a lost context. */
        reattach() {
            rig.renderer = createRenderer(createIdleGl());
            rig.link = scene.attach((messages) => {
                onSend?.(messages);
                for (const message of messages) receive(rig.renderer, message);
            });
        },
        draw(camera, previewStep = 0) {
            const report = drawFrame(rig.renderer, SCREEN, { camera, previewStep });
            rig.link.onReport(report);
            return report;
        },
    };
    rig.reattach();
    return rig;
}
