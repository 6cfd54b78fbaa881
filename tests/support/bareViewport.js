import assert from 'node:assert/strict';

import serveFiles from 'serve-handler';

import { ROOT } from '../../scripts/support/commands.js';
import { readPixels } from './browserPixels.js';
import { isProblem, launchChromium, serveLocally } from './chromium.js';
import { refuseWhatDevicesLack } from './deviceGl.js';

const pageOf = ({ width, height }) => `<!doctype html><link rel="icon" href="data:,">
<canvas width="${width}" height="${height}" hidden></canvas>
<script type="importmap">{ "imports": { "fflate": "/node_modules/fflate/esm/browser.js" } }</script>
<script type="module">
    Object.assign(window, await import('/tests/support/projects.js'));
    Object.assign(window, await import('/tests/support/bareViewportPage.js'));
</script>`;

/**
 * The viewport without the app, loaded straight from its sources. `run(fn, argument)` calls `fn`
 * in the page, where `openBoxes`, `show` (see bareViewportPage.js) and its last result `shown` are global.
 */
export async function openBareViewport(size) {
    const { server, origin } = await serveLocally((request, response) => {
        if (request.url !== '/') return serveFiles(request, response, { public: ROOT });
        return response.writeHead(200, { 'content-type': 'text/html' }).end(pageOf(size));
    });

    const browser = await launchChromium();
    const page = await browser.newPage({ viewport: size });
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.stack));
    page.on('console', (message) => isProblem(message) && problems.push(message.text()));
    await page.addInitScript(refuseWhatDevicesLack);
    await page.goto(origin);
    await page.waitForFunction('window.show');
    // The canvas is hidden and read directly, as compositing it in software costs more than a frame.
    async function screenshot() {
        const url = await page.evaluate(() => document.querySelector('canvas').toDataURL());
        return readPixels(Buffer.from(url.split(',')[1], 'base64'));
    }
    return {
        async run(script, argument) {
            const result = await page.evaluate(script, argument);
            assert.deepEqual(problems, []);
            return result;
        },
        screenshot,
        /** The colours on screen at these points of the world. */
        async coloursAt(points) {
            const onScreen = await page.evaluate(
                (list) => list.map(globalThis.shown.toScreen),
                points,
            );
            return onScreen.map((await screenshot()).at);
        },
        async close() {
            await browser.close();
            server.close();
        },
    };
}
