import { getWorkletContext } from 'expo-gl';
import { AppState } from 'react-native';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { showToast } from '../data/store/toastStore.js';
import { nextTurn } from '../engine/jobs.js';
import { collectEvery, collectGarbage } from './collectGarbage.js';
import { createFrameWaiter } from './frameWaiter.js';
import { readTile } from './readTile.js';
import { closeHost, openHost, postToHost, resumeHost } from './renderer/host.js';
import { linkProgram, PROGRAM_NAMES } from './renderer/programs.js';

// A GL call that has an answer waits for expo-gl's own thread. On iOS that thread needs the UI
// thread to resize a surface, and stops while the app is inactive, until the UI thread says
// otherwise. Waiting there would hang the app for good. So linking, reading pixels and waiting
// for a frame are done here, on the JavaScript thread, each while the renderer is paused.

// Seldom, since collecting holds up gestures.
const MESHES_A_COLLECTION = 2048;

function openOnUI(id, contextId, values, onReport) {
    'worklet';
    const gl = getWorkletContext(contextId);
    // The surface may have gone again while this was on its way.
    if (gl) openHost(id, gl, values, (report) => scheduleOnRN(onReport, report));
}

/** Until then a call would hold up this thread too, and with it the saving. */
function whenActive() {
    return new Promise((resolve) => {
        if (!['inactive', 'background'].includes(AppState.currentState)) return resolve();
        const subscription = AppState.addEventListener('change', (state) => {
            if (state !== 'active') return;
            subscription.remove();
            resolve();
        });
    });
}

// The frame is smoothed before it reaches the screen, so iOS's multisampling would only cost memory.
export const SURFACE_PROPS = { enableExperimentalWorkletSupport: true, msaaSamples: 0 };

/** Starts a renderer for this context on the UI runtime, and gives the way to reach it. */
export function startRenderer(id, gl, values, onReport) {
    const waiter = createFrameWaiter(gl);
    const noteMeshes = collectEvery(MESHES_A_COLLECTION, () => scheduleOnUI(collectGarbage));
    let isStopped = false;

    async function linkAll() {
        const programs = {};
        for (const name of PROGRAM_NAMES) {
            await whenActive();
            if (isStopped) return;
            programs[name] = linkProgram(gl, name);
            await nextTurn();
        }
        // A GL object is a class instance, which cannot cross runtimes, but only its `id` is read.
        if (!isStopped) scheduleOnUI(resumeHost, id, JSON.parse(JSON.stringify(programs)));
    }

    async function hear(report) {
        const isFrame = report.type === 'frame';
        if (isFrame) {
            onReport(report);
            await waiter.rest(report);
        }
        await whenActive();
        if (isStopped) return;
        if (isFrame) waiter.flush();
        else if (!report.unread) gl.flushEXP();
        const whole = report.unread ? readTile(gl, report) : report;
        scheduleOnUI(resumeHost, id);
        if (!isFrame && whole !== null) onReport(whole);
    }

    scheduleOnUI(openOnUI, id, gl.contextId, values, hear);
    linkAll().catch((error) => {
        showToast('viewport.cannotDraw');
        console.error(error);
    });
    return {
        send(messages) {
            noteMeshes(messages.filter(({ lod0 }) => lod0).length);
            scheduleOnUI(postToHost, id, messages);
        },
        stop() {
            isStopped = true;
            scheduleOnUI(closeHost, id);
        },
    };
}
