import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { chromium } from 'playwright-core';
import serveFiles from 'serve-handler';

import { ensureChromium } from '../../scripts/support/chromium.js';
import { ROOT } from '../../scripts/support/commands.js';
import { readPixels } from './browserPixels.js';
import { refuseWhatDevicesLack } from './deviceGl.js';

const pageOf = ({ width, height }) => `<!doctype html><link rel="icon" href="data:,">
<body style="margin:0"><canvas width="${width}" height="${height}" style="display:block"></canvas>
<script type="module">
    Object.assign(window, await import('/tests/support/projects.js'));
    Object.assign(window, await import('/tests/support/stagePage.js'));
</script>`;

/**
 * The viewport without the app, loaded straight from its sources. `run(fn, argument)` calls `fn`
 * in the page, where `openBoxes`, `show` (see stagePage.js) and its last result `shown` are global.
 */
export async function openStage(size) {
    const server = createServer((request, response) => {
        if (request.url !== '/') return serveFiles(request, response, { public: ROOT });
        return response.writeHead(200, { 'content-type': 'text/html' }).end(pageOf(size));
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const browser = await chromium.launch({
        executablePath: ensureChromium(),
        args: ['--enable-unsafe-swiftshader'],
    });
    const page = await browser.newPage({ viewport: size });
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.stack));
    page.on('console', (message) => {
        const isProblem = ['error', 'warning'].includes(message.type());
        if (isProblem && !/ReadPixels/.test(message.text())) problems.push(message.text());
    });
    await page.addInitScript(refuseWhatDevicesLack);
    await page.goto(`http://127.0.0.1:${server.address().port}/`);
    await page.waitForFunction('window.show');
    return {
        async run(script, argument) {
            const result = await page.evaluate(script, argument);
            assert.deepEqual(problems, []);
            return result;
        },
        screenshot: async (path) => readPixels(await page.screenshot({ path })),
        async close() {
            await browser.close();
            server.close();
        },
    };
}
