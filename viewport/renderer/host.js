'worklet';

import { captureTile, drawFrame } from './frame.js';
import { createRenderer, receive } from './renderer.js';

// Runs the renderer on the UI runtime, inside animation frames. It is paused whenever the
// JavaScript thread has the context (see uiThread.js), as expo-gl's queue has no lock.

// A resized surface may take a frame or two to follow its view.
const FRAMES_AFTER_RESIZE = 3;

// Module state is not shared between worklets, so the hosts live on the runtime's global object.
function hosts() {
    globalThis.viewportHosts ??= new Map();
    return globalThis.viewportHosts;
}

function apply(host, message) {
    if (message.type === 'size') {
        host.size = message.size;
        host.framesOwed = FRAMES_AFTER_RESIZE;
    } else {
        receive(host.renderer, message);
        host.framesOwed = Math.max(host.framesOwed, 1);
    }
}

function drawOwedFrame(host) {
    const isReady = host.size !== null && host.renderer.display !== null;
    if (!isReady) host.framesOwed = 0;
    if (host.framesOwed === 0) return;
    host.framesOwed--;
    const { camera, previewStep, loupe } = host.values;
    const state = {
        camera: camera.value,
        previewStep: previewStep?.value ?? 0,
        loupe: loupe?.value,
    };
    host.report(drawFrame(host.renderer, host.size, state));
}

/** A capture comes last in its frame, so that its tile is still bound when it is read. */
function runFrame(host) {
    const { inbox } = host;
    host.renderer ??= createRenderer(host.gl, host.programs);
    const captureAt = inbox.findIndex(({ type }) => type === 'capture');
    const messages = inbox.splice(0, captureAt < 0 ? inbox.length : captureAt);
    for (const message of messages) apply(host, message);
    drawOwedFrame(host);
    if (captureAt < 0) return;
    const request = inbox.shift();
    const tile = captureTile(host.renderer, request);
    host.isPaused = tile.unread !== null;
    host.report({ ...tile, ticket: request.ticket });
}

const hasWork = (host) =>
    !host.isPaused && host.framesOwed + host.inbox.length > 0 && !host.gl.isContextLost();

function askForFrame(id) {
    const host = hosts().get(id);
    const ask = () => {
        if (host.isAsked || !hasWork(host)) return;
        host.isAsked = true;
        requestAnimationFrame(() => {
            host.isAsked = false;
            if (hosts().get(id) !== host || !hasWork(host)) return;
            runFrame(host);
            ask();
        });
    };
    ask();
}

/** It starts paused. `values` are the shared values that a frame reads; `report` answers the scene. */
export function openHost(id, gl, values, report) {
    const host = { gl, values, report, programs: {}, renderer: null, size: null, inbox: [] };
    hosts().set(id, { ...host, framesOwed: 0, isAsked: false, isPaused: true });
}

/** `programs` are any that were linked during the pause. */
export function resumeHost(id, programs) {
    const host = hosts().get(id);
    if (host === undefined) return;
    Object.assign(host.programs, programs);
    host.isPaused = false;
    askForFrame(id);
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
