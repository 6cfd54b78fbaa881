import assert from 'node:assert/strict';
import { test } from 'node:test';

import { EMPTY_VIEW, toScreen } from '../../viewport/camera.js';
import { isOrange, openArtist } from '../support/artist.js';
import { openApp, WINDOWS } from '../support/browser.js';

const ORBIT_MS = 10000;
const LOADING = { timeout: 300000 };
const BLOCK_TOP = [0.5, 1, 0.5];

// Set CITY_PICTURES to a folder to keep the views from far and near.
const picturePath = (name) =>
    process.env.CITY_PICTURES && `${process.env.CITY_PICTURES}/${name}.png`;

const meshings = (app) => app.logs.filter((line) => /^(mesh (re)?build|coarse LODs)/.test(line));

async function openWithBlock(t) {
    const artist = await openArtist({ test: t });
    await artist.tap([0.5, 0, 0.5]);
    await artist.seeAt(BLOCK_TOP, isOrange);
    return artist;
}

test('a lost context is filled again with no rebuild, and shows edits made meanwhile', async (t) => {
    const artist = await openWithBlock(t);
    const { app } = artist;
    const loser = await app.page
        .getByTestId('viewport')
        .locator('canvas')
        .evaluateHandle((canvas) => canvas.getContext('webgl2').getExtension('WEBGL_lose_context'));
    await loser.evaluate((extension) => extension.loseContext());
    await artist.tap([3.5, 0, 0.5]);
    await app.see('2 blocks');
    await artist.seeAt(BLOCK_TOP, (pixel) => !isOrange(pixel));
    const before = meshings(app).length;

    await loser.evaluate((extension) => extension.restoreContext());
    await artist.seeAt(BLOCK_TOP, isOrange);
    await artist.seeAt([3.5, 1, 0.5], isOrange);
    assert.equal(meshings(app).length, before);
    // Chromium itself reports a loss as a warning.
    app.problems = app.problems.filter((problem) => !problem.includes('CONTEXT_LOST_WEBGL'));
});

test('the picture follows a resize', async (t) => {
    const { app } = await openWithBlock(t);
    for (const size of [WINDOWS.phone, { width: 1000, height: 901 }]) {
        await app.page.setViewportSize(size);
        const [inside, outside] = [0.9, 1.3].map((x) => toScreen(EMPTY_VIEW, size, [x, 1, 0.1]));
        await app.seePixels(
            (pixels) => isOrange(pixels.at(inside)) && !isOrange(pixels.at(outside)),
        );
    }
});

test('orbiting and zooming a city of 100 million blocks rebuilds nothing', async (t) => {
    const app = await openApp({ test: t, size: 'phone' });
    await app.pressInMenu('Samples', 'Large city');
    await app.see(/^1\d\d(\.\d)?\s?M/, LOADING);
    const progress = app.page.getByRole('progressbar', { name: 'Drawing the model' });
    await progress.waitFor(LOADING);
    await progress.waitFor({ state: 'detached', ...LOADING });
    const before = meshings(app).length;
    assert.ok(before > 0);
    const far = await app.screenshot(picturePath('far'));

    const middle = { x: WINDOWS.phone.width / 2, y: WINDOWS.phone.height / 2 };
    for (let turns = 0, end = Date.now() + ORBIT_MS; turns < 6 || Date.now() < end; turns++) {
        await app.mouse.drag([middle, { x: middle.x + 90, y: middle.y }], {
            button: 'right',
            steps: 2,
        });
        if (turns < 6) await app.mouse.wheel(middle, -300);
    }
    const near = await app.screenshot(picturePath('near'));
    assert.ok(near.differences(far, undefined, 20).length > 50000);
    assert.deepEqual(meshings(app).slice(before), []);
});
