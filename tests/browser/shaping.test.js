import assert from 'node:assert/strict';
import { test } from 'node:test';

import { isOrange, openArtist } from '../support/artist.js';
import { assertClosed, assertNear } from '../support/exportChecks.js';
import { dragArrow, dragTo } from '../support/touchShapes.js';
import { volumeWithin } from '../support/triangles.js';

const [UP, DOWN] = [
    [0, 1, 0],
    [0, -1, 0],
];

async function litReaches({ page }) {
    const lit = page.getByRole('button', { name: /^(One|All|Ring)$/, pressed: true });
    return lit.allInnerTexts();
}

test('a box, a doorway, a marked chimney and a hip roof are two drags each or fewer', async (t) => {
    const artist = await openArtist({ test: t, size: 'phone', touch: true });
    const { app } = artist;
    await artist.cover([-1.5, 0, -1.5], [2.5, 0, 2.5]);
    await app.see('5x1x5');
    await dragArrow(artist, [0.5, 0.5, 0.5], UP, '5x6x5');
    await app.see('150 blocks');
    await artist.frame([-2, 0, -2], [3, 6, 3]);

    await artist.press('Erase');
    await artist.cover([0.5, 0.5, 3], [0.5, 1.5, 3]);
    await dragArrow(artist, [0.5, 1, 2.5], [0, 0, -1], '1x2x3');
    await app.see('144 blocks');

    await artist.press('Push');
    assert.deepEqual(await litReaches(app), []);
    await artist.press('Extrude');
    assert.deepEqual(await litReaches(app), ['All']);
    await artist.cover([-0.5, 6, 2.5], [0.5, 6, 2.5]);
    await app.see('Push: drag what is marked');
    assert.deepEqual(await litReaches(app), []);
    await dragTo(artist, [-0.5, 6, 2.5], UP, '+1');
    await app.see('146 blocks');

    await artist.press('Slope');
    await artist.press('Ring');
    const edge = artist.at([2.7, 6, 0.5]);
    const cutAway = artist.at([2.9, 5.9, -1.9]);
    await app.fingers.down(edge);
    await app.fingers.move({ x: edge.x, y: edge.y + 20 });
    await app.fingers.move({ x: edge.x, y: edge.y + 70 });
    await artist.seeAt(cutAway, (pixel) => !isOrange(pixel));
    // A second finger takes the preview back.
    await app.fingers.down([
        { x: edge.x, y: edge.y + 70 },
        { x: 200, y: 280 },
    ]);
    await app.fingers.up();
    await app.see('146 blocks');
    await dragTo(artist, [2.7, 6, 0.5], DOWN, '3 by 3');

    const { triangles } = await artist.exported();
    assertClosed(triangles);
    // The walls less the doorway, a pyramid, and the chimney's two columns over its slope.
    assertNear(volumeWithin(triangles), 75 - 6 + (25 * 2.5) / 3 + 2 * 3.5);
    await app.press('Undo');
    await app.see('146 blocks');
});

test('in an orthographic side view, every way of shaping works, and a nudge starts at 1/16', async (t) => {
    const artist = await openArtist({ test: t });
    const { app } = artist;
    await artist.cover([-1.5, 0, 0.5], [2.5, 0, 0.5]);
    await dragArrow(artist, [0.5, 0.5, 0.5], UP, '5x3x1');
    await artist.switchView('Orthographic');
    await artist.lookFrom('Front', [-2, 0, 0], [3, 3, 1]);

    // On empty space the rectangle stands upright, and stops at the ground.
    await artist.cover([3.5, 1.5, 0.5], [3.5, -0.4, 0.5]);
    await app.see('17 blocks');
    await artist.press('Erase');
    await artist.cover([3.5, 1.5, 1], [3.5, 0.5, 1]);
    await app.see('15 blocks');

    await artist.press('Push');
    const face = artist.at([0.5, 1.5, 1]);
    await artist.press('Extrude');
    await app.mouse.drag([
        face,
        { x: face.x, y: face.y - 1.2 * (artist.at([0, 0, 0]).y - artist.at([0, 1, 0]).y) },
    ]);
    await app.see('30 blocks');
    await artist.press('Slope');
    await dragTo(artist, [-1.8, 1.5, 2], [1, 0, 0], '1 by 1');
    await dragTo(artist, [0.5, 2.8, 2], DOWN, '2 by 2');
    await app.see('25 blocks');

    await artist.press('Nudge');
    await app.mouse.down(artist.at([0.5, 0.5, 2]));
    await app.mouse.move({ ...artist.at([0.5, 0.5, 2]), y: artist.at([0.5, 0.5, 2]).y + 11 });
    await app.see('1/16');
    await app.mouse.up();
    assertClosed((await artist.exported()).triangles);
});
