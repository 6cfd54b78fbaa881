import { readTile } from './readTile.js';
import { closeHost, openHost, postToHost, resumeHost } from './renderer/host.js';

export const SURFACE_PROPS = {
    webglContextAttributes: { alpha: false, antialias: false, depth: false },
};

/** A browser has one thread, and going through the UI scheduler would cost a frame. */
export function startRenderer(id, gl, values, onReport) {
    openHost(id, gl, values, (report) => {
        // The browser itself holds back animation frames until the last is drawn.
        const whole = report.unread ? readTile(gl, report) : report;
        resumeHost(id);
        onReport(whole);
    });
    resumeHost(id);
    return { send: (messages) => postToHost(id, messages), stop: () => closeHost(id) };
}
