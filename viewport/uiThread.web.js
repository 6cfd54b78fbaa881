import { closeHost, openHost, postToHost } from './renderer/host.js';

export const SURFACE_PROPS = {
    webglContextAttributes: { alpha: false, antialias: false, depth: false },
};

/** A browser has one thread, and going through the UI scheduler would cost a frame. */
export function startRenderer(id, gl, values, onReport) {
    openHost(id, gl, values, onReport);
    return { send: (messages) => postToHost(id, messages), stop: () => closeHost(id) };
}
