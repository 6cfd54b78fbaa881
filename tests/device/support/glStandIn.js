// Stands in for expo-gl, which needs a GPU. It draws nothing, counts calls, and reports those that
// would hang a device.
import { useEffect } from 'react';
import { AppState, View } from 'react-native';

import { asNative } from './uiRuntime.js';

// The calls that wait for expo-gl's own thread.
const WAITS = /^(get|read|check|flushEXP|finish|is(?!ContextLost))/;

export const glCalls = new Map();
/** The latest surface: its `id`, its last `viewport`, and `recreate()`, which drops its context. */
export const surface = { id: 0, viewport: null, recreate: null };

/**
 * expo-gl's own thread. `endFrameEXP` queues a frame for it and never waits. It takes `frameMs` over
 * each, and `flushEXP` holds its caller, through `block(ms)`, until it has done them all.
 */
export const glThread = { frameMs: 0, shownAt: [], mostInFlight: 0, blockedMs: 0, block: null };

const busyMs = () => Math.max(0, (glThread.shownAt.at(-1) ?? 0) - Date.now());

function queueFrame() {
    const inFlight = glThread.shownAt.filter((time) => time > Date.now()).length + 1;
    glThread.mostInFlight = Math.max(glThread.mostInFlight, inFlight);
    glThread.shownAt.push(Date.now() + busyMs() + glThread.frameMs);
}

function waitForFrames() {
    const ms = busyMs();
    glThread.blockedMs += ms;
    if (ms > 0) glThread.block(ms);
}

const constants = new Map();

class GlObject {
    id = 1;
}

function call(contextId, isOnUI, name, args) {
    if (name === 'isContextLost') return false;
    if (WAITS.test(name) && (isOnUI || AppState.currentState === 'inactive')) {
        console.error(`gl.${name} would hang the ${isOnUI ? 'UI' : 'JavaScript'} thread.`);
    }
    if (contextId !== surface.id) return undefined;
    if (name === 'viewport') surface.viewport = [...args];
    if (name === 'endFrameEXP' && glThread.frameMs > 0) queueFrame();
    if (name === 'flushEXP') waitForFrames();
    glCalls.set(name, (glCalls.get(name) ?? 0) + 1);
    return new GlObject();
}

export function createContext(contextId, isOnUI) {
    function get(_, name) {
        if (name === 'contextId') return contextId;
        if (!/^[A-Z]/.test(name)) return (...args) => call(contextId, isOnUI, name, args);
        if (!constants.has(name)) constants.set(name, constants.size + 1);
        return constants.get(name);
    }
    return new Proxy({}, { get });
}

export const getWorkletContext = asNative((contextId) => createContext(contextId, true));

export function GLView({ onContextCreate, ...view }) {
    useEffect(() => {
        surface.recreate = () => onContextCreate(createContext(++surface.id, false));
        surface.recreate();
        // A surface is made once, whatever the later props.
        // eslint-disable-next-line react-hooks/exhaustive-deps
    }, []);
    return <View {...view} />;
}
