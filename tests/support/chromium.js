import { once } from 'node:events';
import { createServer } from 'node:http';

import { chromium } from 'playwright-core';

import { ensureChromium, findHeadlessShell } from '../../scripts/support/chromium.js';

// Chromium's software renderer says this of any readPixels.
const DRIVER_NOTE = /GPU stall due to ReadPixels/;

/** Only the `whole` browser can judge whether an app may be installed. */
export const launchChromium = ({ whole = false } = {}) =>
    chromium.launch({
        executablePath: (whole ? undefined : findHeadlessShell()) ?? ensureChromium(),
        args: ['--enable-unsafe-swiftshader'],
    });

/** Whether a console message should fail a test. */
export const isProblem = (message) =>
    ['error', 'warning'].includes(message.type()) && !DRIVER_NOTE.test(message.text());

/** Serves on a free port of this machine, and gives `{ server, origin }`. */
export async function serveLocally(answer) {
    const server = createServer(answer);
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return { server, origin: `http://127.0.0.1:${server.address().port}` };
}
