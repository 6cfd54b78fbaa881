// Runs the app's own UI worklets in a runtime apart, as a device does. The libraries' stay in place.
import { copyOut, createIsolatedRuntime } from './isolatedRuntime.js';

const natives = new WeakSet();

/** Marks a library function that a worklet may call. */
export function asNative(method) {
    natives.add(method);
    return method;
}

const sharedValue = (shared) => ({
    get value() {
        return ui.copy(shared.value);
    },
    get: () => ui.copy(shared.value),
    set: (value) => shared.set(copyOut(value)),
});

function remoteFunction(original) {
    const refuse = () => {
        throw new Error(`A worklet called ${original.name}, which is not one.`);
    };
    return Object.assign(refuse, { original });
}

function bridge(value) {
    if (natives.has(value)) return value;
    if (value._isReanimatedSharedValue) return sharedValue(value);
    return typeof value === 'function' && !value.__workletHash ? remoteFunction(value) : undefined;
}

const ui = createIsolatedRuntime(
    { requestAnimationFrame: (callback) => requestAnimationFrame(callback) },
    bridge,
);

export function onUI(worklet) {
    if (worklet.__initData?.location.includes('node_modules') ?? true) return worklet;
    return Object.assign((...args) => copyOut(ui.call(worklet, ...args)), worklet);
}

export const isolateWorklets = (library) => ({
    ...library,
    __esModule: true,
    scheduleOnUI: (worklet, ...args) => library.scheduleOnUI(onUI(worklet), ...args),
    scheduleOnRN: asNative((method, ...args) =>
        method.original
            ? library.scheduleOnRN(method.original, ...copyOut(args))
            : library.scheduleOnRN(method, ...args),
    ),
});

export const isolateHooks = (library) => ({
    ...library,
    __esModule: true,
    useAnimatedStyle: (style, ...rest) => library.useAnimatedStyle(onUI(style), ...rest),
    useDerivedValue: (derive, ...rest) => library.useDerivedValue(onUI(derive), ...rest),
    useAnimatedReaction: (read, react, ...rest) =>
        library.useAnimatedReaction(onUI(read), onUI(react), ...rest),
});
