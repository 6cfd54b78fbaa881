import assert from 'node:assert/strict';
import { test } from 'node:test';

import { isOrange, openArtist } from '../support/artist.js';
import { assertClosed, assertNear } from '../support/exportChecks.js';
import { boxRound, volumeWithin } from '../support/triangles.js';

const MIDDLE = { x: 300, y: 150, width: 500, height: 500 };

for (const [size, touch] of [
    ['tablet', false],
    ['phone', true],
]) {
    test(`on a ${size}: five blocks in a row are saved, and one drag slopes them`, async (t) => {
        const artist = await openArtist({ test: t, size, touch });
        const { app } = artist;
        await artist.tap([-1.5, 0, 0.5]);
        await app.see('1 block');
        for (let x = -1; x < 3; x++) await artist.tap([x, 0.5, 0.5]);
        await app.see('5 blocks');
        await app.see('Saved');

        await artist.frame([-2, 0, 0], [3, 1, 1]);
        await artist.press('Push');
        const farEdge = artist.at([0.5, 1, 0.08]);
        await app.pointer.down(farEdge);
        await app.pointer.move({ x: farEdge.x, y: farEdge.y + 20 });
        await app.pointer.move({ x: farEdge.x, y: farEdge.y + 200 });
        await app.see('16/16');
        // The preview shows before the finger lifts.
        await artist.seeAt([-1.5, 1, 0.2], (pixel) => !isOrange(pixel));
        await app.pointer.up();

        const { triangles } = await artist.exported();
        assertClosed(triangles);
        assertNear(volumeWithin(triangles), 2.5);
        assertNear(boxRound(triangles).size, [5, 1, 1]);
    });
}

test('twenty edits outlive a force-quit, and undo back to nothing', async (t) => {
    const artist = await openArtist({ test: t, name: 'Yard', touch: true });
    const { app } = artist;
    for (let edit = 0; edit < 20; edit++) {
        await artist.tap([(edit % 5) - 1.5, 0, Math.floor(edit / 5) * 2 - 2.5]);
    }
    await app.see('20 blocks');
    await app.see('Saved');
    await app.forceQuit();
    await app.press('Yard');
    await app.see('20 blocks');
    for (let edit = 0; edit < 20; edit++) await app.press('Undo');
    await app.see('0 blocks');
    assert.ok(await app.button('Undo').isDisabled());
});

test('held drags cover rectangles, fingers move the camera, and finger taps undo and redo', async (t) => {
    const artist = await openArtist({ test: t, touch: true });
    const { app } = artist;
    await artist.cover([-1.5, 0, -0.5], [1.5, 0, 1.5]);
    await app.see('12 blocks');
    await artist.press('Erase');
    await artist.cover([-1.5, 1, -0.5], [-0.5, 1, 0.5]);
    await app.see('8 blocks');

    const fingers = [300, 380, 460].map((x) => ({ x, y: 650 }));
    await app.fingers.tapMany(fingers.slice(0, 2));
    await app.see('12 blocks');
    await app.fingers.tapMany(fingers);
    await app.see('8 blocks');

    const areaOf = (pixels) => pixels.find(isOrange, MIDDLE).length;
    const area = areaOf(await artist.seeAt([-1.5, 1, -0.5], (pixel) => !isOrange(pixel)));
    const middle = artist.at([1, 1, 1]);
    const spread = (reach) =>
        [-1, 1].map((side) => [
            { x: middle.x + side * 40, y: middle.y },
            { x: middle.x + side * reach, y: middle.y },
        ]);
    await app.fingers.dragMany(spread(80));
    await app.seePixels((pixels) => areaOf(pixels) > 2.5 * area);
    await app.see('8 blocks');
});

test('a face seen head-on goes in when dragged down, and keys undo it', async (t) => {
    const artist = await openArtist({ test: t });
    const { app } = artist;
    await artist.tap([0.5, 0, 0.5]);
    await artist.frame([0, 0, 0], [1, 1, 1]);
    await artist.orbit(98, -65);
    await artist.press('Push');
    const face = artist.at([0.5, 0.5, 1]);
    await app.mouse.drag([face, { x: face.x, y: face.y + 300 }]);
    await app.see('0 blocks');
    await app.page.keyboard.press('Control+z');
    await app.see('1 block');
    await app.page.keyboard.press('Control+Shift+z');
    await app.see('0 blocks');
});

test('once a stylus is seen fingers leave the tools alone, until the switch is turned off', async (t) => {
    const artist = await openArtist({ test: t, touch: true });
    const { app } = artist;
    await app.pen.tap(artist.at([0.5, 0, 0.5]));
    await artist.tap([3.5, 0, 0.5]);
    await app.pen.tap(artist.at([0.5, 1, 0.5]));
    await app.see('2 blocks');
    await artist.press('Stylus only');
    await artist.tap([3.5, 0, 0.5]);
    await app.see('3 blocks');
});
