'worklet';

import { captureTile, drawFrame } from './frame.js';
import { createRenderer, receive } from './renderer.js';

// Runs the renderer on the UI runtime. Every GL call is made inside an animation frame, which
// also keeps them from an app in the background, where a blocking call would never return.

// A resized surface may take a frame or two to follow its view.
const FRAMES_AFTER_RESIZE = 3;

// Module state is not shared between worklets, so the hosts live on the runtime's global object.
function hosts() {
    globalThis.viewportHosts ??= new Map();
    return globalThis.viewportHosts;
}

function runFrame(host) {
    if (host.gl.isContextLost()) return;
    host.renderer ??= createRenderer(host.gl);
    for (const message of host.inbox.splice(0)) {
        if (message.type === 'capture') {
            const tile = captureTile(host.renderer, message);
            // A context that Android has dropped answers nothing, and has read back no pixels.
            if (host.gl.getError() !== undefined) host.report({ ...tile, ticket: message.ticket });
        } else if (message.type === 'size') {
            host.size = message.size;
            host.framesOwed = FRAMES_AFTER_RESIZE;
        } else {
            receive(host.renderer, message);
            host.framesOwed = Math.max(host.framesOwed, 1);
        }
    }
    const isReady = host.size !== null && host.renderer.display !== null;
    if (!isReady) host.framesOwed = 0;
    if (host.framesOwed === 0) return;
    host.framesOwed--;
    const { camera, variant, loupe } = host.values;
    const state = { camera: camera.value, variant: variant?.value ?? 0, loupe: loupe?.value };
    host.report(drawFrame(host.renderer, host.size, state));
}

function askForFrame(id) {
    const host = hosts().get(id);
    if (host.isAsked) return;
    host.isAsked = true;
    const onFrame = () => {
        host.isAsked = false;
        if (hosts().get(id) !== host) return;
        runFrame(host);
        if (host.framesOwed === 0 || host.gl.isContextLost()) return;
        host.isAsked = true;
        requestAnimationFrame(onFrame);
    };
    requestAnimationFrame(onFrame);
}

/** `values` are the shared values that a frame reads, and `report` answers the scene. */
export function openHost(id, gl, values, report) {
    const host = { gl, values, report, renderer: null, size: null, inbox: [] };
    hosts().set(id, { ...host, framesOwed: 0, isAsked: false });
}

export function closeHost(id) {
    hosts().delete(id);
}

/** Messages sent together are applied in one frame. */
export function postToHost(id, messages) {
    if (!hosts().has(id)) return;
    const { inbox } = hosts().get(id);
    for (const message of messages) inbox.push(message);
    askForFrame(id);
}

export function redrawHost(id) {
    const host = hosts().get(id);
    if (host === undefined) return;
    host.framesOwed = Math.max(host.framesOwed, 1);
    askForFrame(id);
}
