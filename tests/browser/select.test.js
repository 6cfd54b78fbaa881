import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openArtist } from '../support/artist.js';
import { ROOM_BOX, ROOM_VOX } from '../support/room.js';
import { boxRound, volumeWithin } from '../support/triangles.js';
import { filledModel, sceneFile } from '../support/voxFiles.js';

/** By name, each exported object's low and high corners. */
async function exportedBoxes(artist) {
    const { objects } = await artist.exported();
    const boxOf = ({ min, max }) => [...min, ...max].map((at) => Math.round(at) + 0).join();
    return Object.fromEntries(
        objects.map(({ name, triangles }) => [name, boxOf(boxRound(triangles))]),
    );
}

const highlightedRows = (app) =>
    app.page
        .getByRole('listitem')
        .getByRole('button', { pressed: true })
        .evaluateAll((rows) => rows.map((row) => row.ariaLabel));

test('objects are boxed, copied in a row, merged and added from a file, as one selection', async (t) => {
    const artist = await openArtist({ test: t, vox: ROOM_VOX });
    const { app } = artist;
    artist.expectFramed(...ROOM_BOX);
    await artist.press('Select');
    await artist.cover([-10.5, 8, 4], [-4, 0, -7]);
    await artist.press('Layers');
    assert.deepEqual(await highlightedRows(app), ['Layer 1', 'Barrel', 'Pillar']);
    await artist.press('Close');
    await artist.press('Take from selection');
    await artist.tap([-8, 8, -5]);
    await artist.press('Take from selection');
    await artist.press('Merge');
    await app.see(/To merge, select two/);

    await artist.press('Duplicate');
    await artist.shift([-3.5, 2.5, 1.5], 0, 1);
    await artist.press('Duplicate');
    await artist.press('Add to selection');
    await artist.tap([-2.5, 4, 1.5]);
    await artist.press('Merge');
    await artist.press('Turn');
    const boxes = await exportedBoxes(artist);
    assert.deepEqual(
        [boxes.Barrel, boxes['Barrel 2'], boxes['Barrel 3']],
        ['-9,1,0,-6,4,3', undefined, '-2,1,-2,1,4,6'],
    );

    await artist.press('Layers');
    await app.page
        .getByRole('listitem')
        .filter({ hasText: 'Pillar' })
        .getByRole('button', { name: 'Edit object' })
        .click();
    assert.equal(await app.field('Position X').inputValue(), '-9');
    await app.fill('Position X', '5');
    await artist.press('Previous page');
    assert.deepEqual(await highlightedRows(app), ['Layer 1', 'Pillar']);
    await artist.press('Add from');
    const bytes = sceneFile([[filledModel([2, 2, 12]), [0, 0, 0], {}]]);
    await app.chooseFile('A .voxproj or .vox file', { name: 'Pole.vox', bytes });
    await app.see('Added 1 object');
    await artist.press('Fold layer');
    await app.see('Saved');
    await app.reload();
    await app.page.getByRole('button', { name: /Test/ }).first().click();
    await app.see('Place: tap, or hold and drag, to add to Pole');
    await artist.press('Layers');
    await app.button('Unfold layer').waitFor();
    await artist.press('Undo');
    await artist.press('Close');
    const last = await exportedBoxes(artist);
    assert.deepEqual([last.Pillar, last.Pole], ['5,1,-6,7,8,-4', undefined]);
});

/** A flat bed, 8 by 3, with a cab of another colour at one end. */
const TRUCK = sceneFile([
    [
        filledModel([8, 3, 3], (x, y, z) => (z === 0 ? 200 : x < 2 ? 30 : 0)),
        [0, 0, 1],
        { _name: 'Truck' },
    ],
]);
const TRUCK_BOX = [
    [-4, 0, -1],
    [4, 3, 2],
];

test('on a phone, a cab is boxed from the side, shifted, repeated, recoloured and split off', async (t) => {
    const artist = await openArtist({ test: t, vox: TRUCK, size: 'phone', touch: true });
    const { app } = artist;
    await artist.switchView('Orthographic');
    await artist.lookFrom('Front', ...TRUCK_BOX);
    await artist.press('Select');
    await artist.press('Blocks');
    await artist.press('Flip');
    await app.see('Select some blocks first');
    await artist.cover([-4.4, 1.1, 2], [-1.8, 2.9, 2]);
    await app.see(/move 12 blocks/);
    await artist.shift([-3, 2, 0.5], 0, 1);
    await artist.press('Duplicate');
    await artist.shift([0, 2, 0.5], 0, 1);
    await artist.press('Recolour');
    await artist.press('Blue');
    await artist.press('Undo');
    await artist.press('Redo');
    await artist.press('Make object');
    await app.see('The blocks are now Object 2');
    await artist.press('Select by colour');
    await artist.tap([-2, 1.5, 2]);
    await app.see(/move 12 blocks/);
    await artist.press('Delete');
    const { objects } = await artist.exported();
    assert.deepEqual(
        objects.map(({ name, triangles }) => [
            name,
            Math.round(boxRound(triangles).min[0]) + 0,
            Math.round(volumeWithin(triangles)),
        ]),
        [
            ['Object 2', 0, 12],
            ['Truck', -4, 24],
        ],
    );
});

test("on a phone, Add from takes another project, and the sheets show a layer's lock and a new effect", async (t) => {
    const artist = await openArtist({ test: t, name: 'Truck', vox: TRUCK, size: 'phone' });
    const { app } = artist;
    await app.press('Back');
    await app.createProject('Yard');
    await app.press('Layers');
    await app.press('Add from');
    await app.press('Truck');
    await app.see('36 blocks');
    await app.press('Lock layer');
    await app.see('layer locked');
    await app.press('Add object');
    const toast = await app.page
        .getByRole('alert')
        .filter({ hasText: 'Layer 1 is locked' })
        .boundingBox();
    const title = await app.page.getByRole('heading', { name: 'Layers and objects' }).boundingBox();
    assert.ok(toast.x + toast.width < title.x);
    await app.press('Unlock layer');

    await app.press('Effects');
    for (const name of ['Roughen', 'Roughen', 'Bevel']) await app.press(`Add ${name}`);
    await app.page.waitForFunction(() => {
        const { x, y, width, height } = document
            .querySelector('[aria-label="Remove Bevel"]')
            .getBoundingClientRect();
        return (
            document.elementFromPoint(x + width / 2, y + height / 2)?.ariaLabel === 'Remove Bevel'
        );
    });
});
