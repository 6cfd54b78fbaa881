import { getWorkletContext } from 'expo-gl';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { closeHost, openHost, postToHost } from './renderer/host.js';

function openOnUI(id, contextId, values, onReport) {
    'worklet';
    const gl = getWorkletContext(contextId);
    // The surface may have gone again while this was on its way.
    if (gl) openHost(id, gl, values, (report) => scheduleOnRN(onReport, report));
}

export const SURFACE_PROPS = { enableExperimentalWorkletSupport: true };

/** Starts a renderer for this context on the UI runtime, and gives the way to reach it. */
export function startRenderer(id, gl, values, onReport) {
    scheduleOnUI(openOnUI, id, gl.contextId, values, onReport);
    return {
        send: (messages) => scheduleOnUI(postToHost, id, messages),
        stop: () => scheduleOnUI(closeHost, id),
    };
}
