import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openArtist } from '../support/artist.js';
import { assertClosed, assertNear, surfaceAt } from '../support/exportChecks.js';
import { volumeWithin } from '../support/triangles.js';
import { filledModel, sceneFile } from '../support/voxFiles.js';

const UP = [0, 1, 0];

/** A cube of 12 with an upright cylinder, 4 across and of 12 blocks a course, standing out of it. */
const CUBE_AND_CYLINDER = sceneFile([
    [filledModel([12, 12, 12]), [0, 0, 6], { _name: 'Cube' }],
    [
        filledModel([4, 4, 16], (x, y) => Number(Math.hypot(x - 1.5, y - 1.5) < 2)),
        [0, 0, 8],
        { _name: 'Drill' },
    ],
]);

test('the hole follows a cutter moved by three blocks, and the old one is filled', async (t) => {
    const artist = await openArtist({ test: t, vox: CUBE_AND_CYLINDER });
    const { app } = artist;
    artist.expectFramed([-6, 0, -6], [6, 16, 6]);
    await artist.press('Cut');
    await artist.tap([0, 16, 0]);
    await artist.tap([4, 12, 4]);
    await app.see('Drill now cuts Cube');
    const drilled = await artist.exported();
    assertNear(volumeWithin(drilled.triangles), 12 ** 3 - 12 * 12);
    assert.throws(() => surfaceAt(drilled.triangles, [-0.5, 12, 0.5], UP));

    await artist.press('Select');
    const grip = await artist.centreOf(app.page.getByTestId('gizmo-x'));
    const [from, to] = [artist.at([0, 8, 0]), artist.at([3, 8, 0])];
    await artist.drag(grip, { x: grip.x + to.x - from.x, y: grip.y + to.y - from.y });
    const moved = await artist.exported();
    assertClosed(moved.triangles);
    assertNear(volumeWithin(moved.triangles), 12 ** 3 - 12 * 12);
    assert.ok(surfaceAt(moved.triangles, [0.5, 12, 0.5], UP));
    for (const x of [1.5, 4.5]) assert.throws(() => surfaceAt(moved.triangles, [x, 12, 0.5], UP));

    await artist.press('Undo');
    assert.deepEqual((await artist.exported()).bytes, drilled.bytes);

    await artist.tap([4, 12, 4]);
    await artist.press('Place');
    await artist.tap([-2, 11.5, -0.5]);
    await app.see(/A cutter takes that place away/);
});

test('removing a bevel of 0.3 restores the mesh byte for byte', async (t) => {
    const artist = await openArtist({ test: t });
    await artist.cover([0.5, 0, 0.5], [1.5, 0, 1.5]);
    const plain = await artist.exported();
    await artist.press('Effects');
    await artist.press('Add Bevel');
    await artist.slide('Radius', 0.6);
    await artist.app.see(/Radius: 0\.30?$/);
    await artist.press('Close');
    assert.ok(volumeWithin((await artist.exported()).triangles) < 3.8);
    await artist.press('Effects');
    await artist.press('Remove Bevel');
    await artist.press('Close');
    assert.deepEqual((await artist.exported()).bytes, plain.bytes);
});

test('a box selects what lies mostly inside it, and locked objects refuse every tool', async (t) => {
    const artist = await openArtist({ test: t, vox: CUBE_AND_CYLINDER });
    const { app } = artist;
    artist.expectFramed([-6, 0, -6], [6, 16, 6]);
    await artist.press('Select');
    await artist.cover([-1.3, 17, 1.3], [1.3, 0, -1.3]);
    await app.press('Export');
    await app.press('Selection');
    await app.see('Size: 0.4 x 1.6 x 0.4 m');
    await app.press('Whole project');
    await app.press('Back');
    const before = await artist.exported();

    await artist.press('Layers');
    await artist.press('Lock layer');
    await artist.press('Close');
    for (const tool of ['Place', 'Erase', 'Push', 'Paint']) {
        await artist.press(tool);
        await artist.tap([4.5, 12, 4.5]);
        await app.see('Layer 1 is locked');
    }
    assert.deepEqual((await artist.exported()).bytes, before.bytes);
});
