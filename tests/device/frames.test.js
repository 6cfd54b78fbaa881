// The renderer's host and the JavaScript thread's side of it, over a GL that queues as expo-gl does.
import { afterEach, expect, jest, test } from '@jest/globals';

import { EMPTY_VIEW } from '../../viewport/camera.js';
import { redrawHost } from '../../viewport/renderer/host.js';
import { EDITOR_DISPLAY } from '../../viewport/scene/display.js';
import { startRenderer } from '../../viewport/uiThread.js';
import { createContext, glThread, surface } from './support/glStandIn.js';
import { onUI } from './support/uiRuntime.js';

const TICK_MS = 16;
const realFrames = globalThis.requestAnimationFrame;

afterEach(() => {
    Object.assign(glThread, { frameMs: 0, shownAt: [] });
    jest.useRealTimers();
    globalThis.requestAnimationFrame = realFrames;
});

/** Asks for a frame at every tick for two seconds, with or without turning the camera. */
async function drawFor2s(frameMs, turns) {
    jest.useFakeTimers({ now: 0 });
    globalThis.requestAnimationFrame = (draw) =>
        setTimeout(() => draw(Date.now()), TICK_MS - (Date.now() % TICK_MS));
    const camera = { _isReanimatedSharedValue: true, value: EMPTY_VIEW };
    const reports = [];
    const renderer = startRenderer('id', createContext(++surface.id, false), { camera }, (report) =>
        reports.push(report),
    );
    const size = { width: 200, height: 100, density: 2 };
    renderer.send([
        { type: 'size', size },
        { type: 'display', display: { ...EDITOR_DISPLAY } },
    ]);
    await jest.advanceTimersByTimeAsync(1000);

    reports.length = 0;
    Object.assign(glThread, {
        frameMs,
        shownAt: [],
        mostInFlight: 0,
        blockedMs: 0,
        block: (ms) => jest.setSystemTime(Date.now() + ms),
    });
    const start = Date.now();
    while (Date.now() < start + 2000) {
        if (turns) camera.value = { ...EMPTY_VIEW, yaw: Date.now() };
        onUI(redrawHost)('id');
        await jest.advanceTimersByTimeAsync(TICK_MS);
    }
    // In ticks, as one long advance can miss timers when the clock is set during it.
    while (Date.now() < start + 10000) await jest.advanceTimersByTimeAsync(TICK_MS);
    renderer.stop();
    await jest.advanceTimersByTimeAsync(100);
    return { ...glThread, reports, endMs: glThread.shownAt.at(-1) - start };
}

test('slow frames do not queue: an orbit ends on time, reduced until the camera rests', async () => {
    const { mostInFlight, shownAt, endMs, reports } = await drawFor2s(83, true);
    expect(mostInFlight).toBe(1);
    expect(shownAt.length).toBeGreaterThan(18);
    expect(endMs).toBeLessThan(2600);
    expect(reports.map(({ isReduced }) => Number(isReduced)).join('')).toMatch(/^001+0$/);
});

test('waiting for slow frames leaves the JavaScript thread to a stroke', async () => {
    const { mostInFlight, shownAt, blockedMs, reports } = await drawFor2s(83, false);
    expect(mostInFlight).toBe(1);
    expect(shownAt.length).toBeGreaterThan(18);
    expect(blockedMs).toBeLessThan(0.15 * 2000);
    expect(reports.some(({ isReduced }) => isReduced)).toBe(false);
});

test('quick frames keep their full quality and rate', async () => {
    const { shownAt, reports } = await drawFor2s(6, true);
    expect(shownAt.length).toBeGreaterThan(0.7 * (2000 / TICK_MS));
    expect(reports.some(({ isReduced }) => isReduced)).toBe(false);
});
