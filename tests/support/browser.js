import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { setTimeout as pause } from 'node:timers/promises';

import serveFiles from 'serve-handler';

import { DIST, ensureWebBuild } from '../../scripts/support/webBuild.js';
import { DOUBLE_TAP_MS, DOUBLE_TAP_SLOP } from '../../hooks/gestures/touchGuard.js';
import { createFingers, createPointer } from './browserInput.js';
import { readPixels } from './browserPixels.js';
import { isProblem, launchChromium, serveLocally } from './chromium.js';
import { refuseWhatDevicesLack } from './deviceGl.js';

export const WINDOWS = {
    tablet: { width: 1180, height: 820 },
    phone: { width: 844, height: 390 },
};

// The app is served from a sub-folder alone, so that an absolute address in the build fails.
const FOLDER = '/editor/';
const PATIENCE_MS = 30000;
// Longer than the viewport takes to restore full quality.
const STEADY_MS = 300;
// The action sheet ignores presses while it slides in.
const MENU_MS = 400;

function serveBuild(build, request, response) {
    if (!request.url.startsWith(FOLDER)) return response.writeHead(404).end();
    request.url = request.url.slice(FOLDER.length - 1);
    return serveFiles(request, response, { public: build });
}

async function watchForProblems(context, url, app) {
    context.on('console', (message) => {
        (isProblem(message) ? app.problems : app.logs).push(message.text());
    });
    context.on('weberror', (error) => app.problems.push(error.error().stack));
    await context.route(
        ({ origin }) => origin !== new URL(url).origin,
        (route) => {
            app.problems.push(`Outside request: ${route.request().url()}`);
            return route.abort();
        },
    );
}

/** Runs in the page, before the app's own listeners. */
function keepLastPress() {
    addEventListener('pointerdown', (event) => (globalThis.lastPress = event), true);
}

const readLastPress = () => {
    const { clientX, clientY, defaultPrevented } = globalThis.lastPress;
    return { x: clientX, y: clientY, wasIgnored: defaultPrevented };
};

/** A test is quicker than a hand, and must not be taken for the second half of a double tap. */
async function outwaitDoubleTap(app, { x, y }) {
    const last = app.lastPress;
    if (last && Math.hypot(x - last.x, y - last.y) <= DOUBLE_TAP_SLOP + 1) {
        await pause(Math.max(0, last.time + DOUBLE_TAP_MS - Date.now()));
    }
}

function createActions(app, touch) {
    const button = (name) => app.page.getByRole('button', { name, exact: true });
    async function press(name) {
        const pressOnce = () => (touch ? button(name).first().tap() : button(name).first().click());
        await pressOnce();
        const last = await app.page.evaluate(readLastPress);
        if (last.wasIgnored) await pause(DOUBLE_TAP_MS).then(pressOnce);
        app.lastPress = { ...last, time: Date.now() };
    }
    const perform = (action) => (typeof action === 'string' ? press(action) : action());
    const field = (name) => app.page.getByRole('textbox', { name, exact: true });

    /** Slow frames are drawn at reduced quality until the camera rests, and glass is sorted last. */
    const waitForFullQuality = () =>
        app.page.waitForFunction(
            () =>
                ![...(globalThis.viewportHosts?.values() ?? [])].some(
                    ({ motion }) => motion.isReduced || motion.isRough,
                ),
        );

    /** The window's pixels. With a `path`, the picture is also saved there. */
    async function screenshot(path) {
        await waitForFullQuality();
        return readPixels(await app.page.screenshot({ path, scale: 'css' }));
    }

    /** Gives the first screenshot for which `isWanted(pixels)` holds, since meshes arrive late. */
    async function seePixels(isWanted) {
        const deadline = Date.now() + PATIENCE_MS;
        for (;;) {
            const pixels = await screenshot();
            if (isWanted(pixels)) return pixels;
            assert.ok(Date.now() < deadline, `The screen never showed: ${isWanted}`);
        }
    }

    return {
        waitForFullQuality,
        screenshot,
        seePixels,
        /** The same for a picture to compare others with: it must stay as it is within `box`. */
        async seeSteadyPixels(isWanted, box) {
            for (;;) {
                const first = await seePixels(isWanted);
                await app.page.waitForTimeout(STEADY_MS);
                if ((await screenshot()).differences(first, box).length === 0) return first;
            }
        },
        button,
        press,
        field,
        fill: (name, text) => field(name).fill(text),
        /** Waits until this exact text, or a match for this pattern, is on screen. */
        see: (text, options) =>
            app.page
                .getByText(text, { exact: true })
                .filter({ visible: true })
                .first()
                .waitFor(options),
        /** Opens an action sheet with the button `opener`, and presses one of its rows. */
        async pressInMenu(opener, row) {
            await press(opener);
            await button(row).waitFor();
            await app.page.waitForTimeout(MENU_MS);
            await press(row);
        },

        /** From the Projects screen to the Editor, on a new project. */
        async createProject(name) {
            await press('New');
            await field('Name').fill(name);
            await press('Create');
            await button('View').waitFor();
        },

        /** Presses the named button, or runs a function, and gives the file that it delivers. */
        async download(action) {
            const [file] = await Promise.all([app.page.waitForEvent('download'), perform(action)]);
            return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
        },
        /** Answers the picker that `action` opens with a path, or with `{ name, bytes }`. */
        async chooseFile(action, file) {
            const opened = app.page.waitForEvent('filechooser');
            const [chooser] = await Promise.all([opened, perform(action)]);
            const mimeType = 'application/octet-stream';
            await chooser.setFiles(
                file.bytes ? { name: file.name, mimeType, buffer: Buffer.from(file.bytes) } : file,
            );
        },
    };
}

/**
 * Opens the web build, with empty storage, in a browser of its own. `app.close()` fails on any
 * console error or warning, page error or outside request; given the node:test context as `test`,
 * it runs when that test ends. `initScripts` are functions to run in each page before the app.
 * Frames are drawn in software, so a test has them at half size unless it sets `pixelRatio`.
 * `build` is another folder to serve. Only with `serviceWorkers` does the app store itself.
 */
export async function openApp({
    test,
    size = 'tablet',
    touch = false,
    pixelRatio = test ? 0.5 : 1,
    initScripts = [],
    build = DIST,
    serviceWorkers = false,
} = {}) {
    await ensureWebBuild();
    const browser = await launchChromium({ whole: serviceWorkers });
    const { server, origin } = await serveLocally((...exchange) => serveBuild(build, ...exchange));
    const url = origin + FOLDER;
    let session = null;
    async function send(method, params) {
        const lands = params?.type === 'mousePressed' || params?.type === 'touchStart';
        if (lands && !params.timestamp)
            await outwaitDoubleTap(app, params.touchPoints?.[0] ?? params);
        return session.send(method, params);
    }

    const app = {
        url,
        problems: [],
        logs: [],
        mouse: createPointer(send, 'mouse'),
        pen: createPointer(send, 'pen'),
        fingers: createFingers(send),
        stopServer() {
            server.close();
            server.closeAllConnections();
        },
        async close() {
            await browser.close();
            server.close();
            assert.deepEqual(app.problems, []);
        },
    };
    test?.after(app.close);

    const context = await browser.newContext({
        viewport: WINDOWS[size],
        hasTouch: touch,
        deviceScaleFactor: pixelRatio,
    });
    await watchForProblems(context, url, app);
    for (const script of [refuseWhatDevicesLack, keepLastPress, ...initScripts])
        await context.addInitScript(script);
    if (!serviceWorkers)
        await context.addInitScript(() => delete Navigator.prototype.serviceWorker);

    const started = () => app.page.getByRole('button').first().waitFor();

    async function openPage() {
        app.page = await context.newPage();
        session = await context.newCDPSession(app.page);
        await app.page.goto(url);
        await started();
    }

    await openPage();
    return Object.assign(app, createActions(app, touch), {
        context,
        /** The fingers with `touch`, otherwise the mouse. */
        pointer: touch ? app.fingers : app.mouse,
        async reload() {
            await app.page.reload();
            await started();
        },
        /** Kills the page with no chance to save, and starts again. `app.page` is then a new one. */
        async forceQuit() {
            // The command never answers: it takes its own page down.
            send('Page.crash').catch(() => {});
            await app.page.waitForEvent('crash');
            await app.page.close();
            await openPage();
        },
    });
}
