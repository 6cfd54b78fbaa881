import assert from 'node:assert/strict';
import { test } from 'node:test';

import { isOrange, openArtist } from '../support/artist.js';
import { WINDOWS } from '../support/browser.js';
import { boxRound } from '../support/triangles.js';
import { filledModel, sceneFile } from '../support/voxFiles.js';

const cube = (name, x) => [filledModel([4, 4, 4]), [x, 0, 2], { _name: name }];
const LEFT = [
    [-6, 0, -2],
    [-2, 4, 2],
];
const BOTH = [
    [-6, 0, -2],
    [6, 4, 2],
];

test('tools work from the sides in orthographic, and Solo keeps them to one object', async (t) => {
    const vox = sceneFile([cube('Left cube', -4), cube('Right cube', 4)]);
    const artist = await openArtist({ test: t, size: 'phone', touch: true, vox });
    const { app } = artist;
    await artist.switchView('Orthographic');

    await artist.lookFrom('Top', ...BOTH);
    await artist.tap([-3.5, 4, 1.5]);
    await app.see('129 blocks');
    await artist.seeAt([-3.5, 5, 1.5], isOrange);
    await artist.press('Erase');
    await artist.tap([-3.5, 5, 1.5]);
    await app.see('128 blocks');

    // From this side the right cube hides the left one, until Solo leaves it out.
    await artist.switchView('Solo');
    await app.see('Solo on');
    await artist.lookFrom('Side', ...LEFT);
    await artist.cover([-2, 3.5, -1.5], [-2, 0.5, 1.5]);
    await app.see('112 blocks');
    const { objects } = await artist.exported();
    assert.deepEqual(
        objects.map(({ triangles }) => boxRound(triangles).size),
        [
            [3, 4, 4],
            [4, 4, 4],
        ],
    );

    // The tap that closes Views erases nothing.
    await artist.press('Views');
    await artist.tap([-3, 2.5, 1.5]);
    await app.button('Help').waitFor({ state: 'hidden' });
    await artist.cover([-3, 0.5, -1.5], [-3, 0.5, 1.5]);
    await app.see('108 blocks');

    // Solo would show a copy in place of its original.
    await artist.press('Select');
    await app.page.getByTestId('gizmo-y').waitFor();
    await artist.press('Duplicate');
    await app.see('Solo is off, to show what was added');

    await artist.press('Views');
    await artist.press('Help');
    const last = await app.page.getByText('undo, redo', { exact: true }).boundingBox();
    assert.ok(last.y + last.height < WINDOWS.phone.height, 'Help needs no scrolling');
});
