import assert from 'node:assert/strict';
import { test } from 'node:test';

import { STARTER_COLOURS } from '../../constants/colours.js';
import { isBlue, isOrange, openArtist } from '../support/artist.js';
import { colourAt } from '../support/exportChecks.js';

const FRONT = [0, 0, 1];

test("a tablet's flat canvas takes the screen, and paints true after a pinch, a pan and the wheel", async (t) => {
    const artist = await openArtist({ test: t, touch: true, pixelRatio: 1 });
    const { app } = artist;
    await artist.cover([-3.5, 0, 0.5], [3.5, 0, 0.5]);
    await artist.press('Paint');
    await artist.press('Eyedropper');
    await artist.tap([-2.5, 0.5, 1]);
    await artist.press('Blue');
    await artist.slide('Size', 0);
    await artist.press('Flat canvas');
    const canvas = await app.page.getByTestId('flat-canvas').boundingBox();
    assert.deepEqual(canvas, { x: 0, y: 0, width: 1180, height: 820 });

    // The touched face's middle is at 590, 410, with 10 points to a texel.
    const row = (...xs) => xs.map((x) => ({ x, y: 410 }));
    async function dab(point) {
        await app.seePixels((pixels) => isOrange(pixels.at(point)));
        await app.fingers.tap(point);
        await app.seePixels((pixels) => isBlue(pixels.at(point)));
    }
    await dab({ x: 595, y: 405 });
    await app.fingers.dragMany([row(540, 490), row(640, 690)]);
    await app.seePixels((pixels) => isBlue(pixels.at({ x: 607, y: 393 })));
    // Four faces to the right, far past what was unfolded.
    for (let pan = 0; pan < 2; pan++) await app.fingers.dragMany([row(780, 140), row(820, 180)]);
    await dab({ x: 600, y: 400 });
    await app.mouse.wheel({ x: 590, y: 410 }, Math.LN2 / 0.0015);
    await app.mouse.drag(row(700, 540), { button: 'middle' });
    await dab({ x: 595, y: 405 });

    await artist.press('View');
    await app.page.waitForFunction(
        () => document.querySelector('[data-testid=flat-canvas]').clientWidth === 240,
    );
    const file = await artist.exported();
    const at = (x, texel) => colourAt(file, [x + (texel + 0.5) / 16, 8.5 / 16, 1], FRONT);
    for (const x of [-3, 1, 2]) {
        const { blue, orange } = STARTER_COLOURS;
        assert.deepEqual([at(x, 7), at(x, 8), at(x, 9)], [orange, blue, orange], `block ${x}`);
    }
});
