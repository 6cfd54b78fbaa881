'worklet';

import { captureStep } from './captureTile.js';
import { drawFrame } from './frame.js';
import { createMotion, followMotion, isFinalDue, noteFrame } from './motion.js';
import { createRenderer, receive } from './renderer.js';

// Runs the renderer on the UI runtime, inside animation frames. It pauses with every report, and
// the JavaScript thread then has the context (see uiThread.js), as expo-gl's queue has no lock.
// That thread resumes it once the drawing is done, so at most one frame is ever in flight.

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
        if (message.type !== 'endCapture') host.framesOwed ||= 1;
    }
}

function reportAndPause(host, report) {
    host.isPaused = true;
    host.report(report);
}

function drawOwedFrame(host, now) {
    const { motion, values } = host;
    const camera = values.camera.value;
    if (followMotion(motion, camera, now)) host.framesOwed ||= 1;
    const isFinal = host.framesOwed === 0 && isFinalDue(motion, now);
    if (isFinal) host.framesOwed = 1;
    if (host.size === null || host.renderer.display === null) host.framesOwed = 0;
    if (host.framesOwed === 0) return;
    host.framesOwed--;
    const report = drawFrame(host.renderer, host.size, {
        camera,
        previewStep: values.previewStep?.value ?? 0,
        loupe: values.loupe?.value,
        isReduced: motion.isReduced,
        isFinal,
    });
    noteFrame(motion, report);
    reportAndPause(host, { ...report, isMoving: motion.isMoving });
}

/** A step of a capture has an animation frame to itself, so its tile is still bound when read. */
function runFrame(host, now) {
    const { inbox } = host;
    host.renderer ??= createRenderer(host.gl, host.programs);
    const captureAt = inbox.findIndex(({ type }) => type === 'capture');
    const messages = inbox.splice(0, captureAt < 0 ? inbox.length : captureAt);
    for (const message of messages) apply(host, message);
    if (captureAt < 0) return drawOwedFrame(host, now);
    const step = inbox.shift();
    return reportAndPause(host, { ...captureStep(host.renderer, step), ticket: step.ticket });
}

const hasWork = ({ isPaused, framesOwed, inbox, motion, gl }) =>
    !isPaused &&
    (framesOwed + inbox.length > 0 || motion.isMoving || motion.isRough) &&
    !gl.isContextLost();

function askForFrame(id) {
    const host = hosts().get(id);
    const ask = () => {
        if (host.isAsked || !hasWork(host)) return;
        host.isAsked = true;
        requestAnimationFrame((now) => {
            host.isAsked = false;
            if (hosts().get(id) !== host || !hasWork(host)) return;
            runFrame(host, now);
            ask();
        });
    };
    ask();
}

/** It starts paused. `values` are the shared values that a frame reads; `report` answers the scene. */
export function openHost(id, gl, values, report) {
    const host = { gl, values, report, programs: {}, renderer: null, size: null, inbox: [] };
    hosts().set(id, {
        ...host,
        motion: createMotion(),
        framesOwed: 0,
        isAsked: false,
        isPaused: true,
    });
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
    host.framesOwed ||= 1;
    askForFrame(id);
}
