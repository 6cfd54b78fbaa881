import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openApp } from '../support/browser.js';
import { group, model, shape, transform, voxFile } from '../support/voxFiles.js';

// On a tablet, what a sheet and the toolbars leave of the viewport.
const STAGE = { x: 100, y: 140, width: 590, height: 540 };
const CENTRE = { x: 590, y: 410 };
const GROUND_AT_LEFT = { x: 400, y: 410 };

const isOrange = ([red, green, blue]) => red > 110 && red > green + 30 && green > blue + 20;
const isGreen = ([red, green, blue]) => green > red + 35 && green > blue + 25;
const areaOf = (pixels, isColour) => pixels.find(isColour, STAGE).length;
const sameAs = (expected) => (pixels) => pixels.differences(expected, STAGE).length === 0;

async function openNewProject(options) {
    const app = await openApp(options);
    await app.createProject('Sheets');
    await app.see('0 blocks');
    return app;
}

async function pressInRow(app, rowName, name) {
    const row = app.page.getByRole('listitem').filter({ has: app.button(rowName) });
    await row.getByRole('button', { name, exact: true }).click();
}

async function enter(app, name, text) {
    await app.fill(name, text);
    await app.field(name).press('Enter');
}

test('hiding the top layer leaves the other unchanged, and showing brings it back', async (t) => {
    const app = await openNewProject({ test: t });
    await app.mouse.tap(CENTRE);
    await app.see('1 block');
    await app.press('Green');
    await app.press('Layers');
    await app.press('Add layer');
    await app.press('Add object');
    const lowerAlone = await app.seeSteadyPixels((pixels) => areaOf(pixels, isOrange) > 500, STAGE);

    await app.mouse.tap(GROUND_AT_LEFT);
    await app.see('2 blocks');
    await app.press('Layer 2');
    const both = await app.seeSteadyPixels((pixels) => areaOf(pixels, isGreen) > 500, STAGE);

    await pressInRow(app, 'Layer 2', 'Hide layer');
    await app.seePixels(sameAs(lowerAlone));
    await app.see('2 blocks');
    await app.press('Show layer');
    await app.seePixels(sameAs(both));

    await pressInRow(app, 'Layer 2', 'Lock layer');
    await app.press('Add object');
    await app.see('Layer 2 is locked');
    await app.press('Close');
    assert.equal(await app.button('Add layer').count(), 0);
});

test('the inspector explains a bad value and changes nothing, and takes a decimal comma', async (t) => {
    const app = await openNewProject({ test: t, size: 'phone', touch: true });
    await app.press('Layers');
    await app.press('Edit object');
    for (const [name, text, message] of [
        ['Position X', 'ten', 'Enter a number'],
        ['Position X', '1,5', 'A position is a whole number of blocks'],
        ['Position X', '-1048577', 'A position must stay within ±1048576'],
        ['Scale', '0', 'The scale must be more than 0'],
        ['Name', ' ', 'A name has 1 to 60 characters'],
    ]) {
        await enter(app, name, text);
        await app.see(message);
        assert.equal(await app.field(name).inputValue(), text);
    }
    await app.press('Close');
    assert.equal(await app.button('Undo').isDisabled(), true);

    await app.press('Layers');
    await app.press('Edit object');
    await enter(app, 'Position X', '-1048576');
    await enter(app, 'Scale', '0,5');
    await app.press('Turn about Y');
    await app.fill('Name', '<b>{{name}}</b>');
    await app.press('Close');

    await app.press('Layers');
    await pressInRow(app, '<b>{{name}}</b>', 'Lock object');
    await app.press('Edit object');
    await enter(app, 'Scale', '2');
    await app.see('<b>{{name}}</b> is locked');
    await app.see('Y 90°');
    assert.equal(await app.field('Position X').inputValue(), '-1048576');
    assert.equal(await app.field('Scale').inputValue(), '0.5');
});

test('the sheet links cutters, reorders, moves between layers and deletes', async (t) => {
    const app = await openNewProject({ test: t });
    const rows = async () => (await app.page.getByRole('listitem').allInnerTexts()).join(', ');
    await app.press('Layers');
    await app.press('Add layer');
    await app.press('Add object');
    await pressInRow(app, 'Object 2', 'Edit object');
    await app.press('Targets');
    await app.page.getByRole('switch', { name: 'Object 1' }).click();
    await app.press('Previous page');
    await app.press('Move to layer');
    await app.press('Layer 1');
    await app.press('Previous page');
    await app.press('Move down');
    await app.press('Previous page');
    const arranged = 'Layer 2, Layer 1, Object 1, Object 2\ncuts 1 object';
    assert.equal(await rows(), arranged);

    await pressInRow(app, 'Object 1', 'Edit object');
    await app.press('Delete object');
    assert.equal(await rows(), 'Layer 2, Layer 1, Object 2\ncuts nothing');
    await app.press('Undo');
    assert.equal(await rows(), arranged);

    await pressInRow(app, 'Layer 1', 'Fold layer');
    await pressInRow(app, 'Layer 1', 'Edit layer');
    await app.press('Move up');
    await app.press('Previous page');
    assert.equal(await rows(), 'Layer 1, Layer 2');
});

test('a slider shows its result while it is dragged, and the drag is one undo step', async (t) => {
    const app = await openNewProject({ test: t, touch: true });
    await app.fingers.tap(CENTRE);
    await app.see('1 block');
    await app.press('View');
    await app.press('Effects');
    const plain = await app.seeSteadyPixels((pixels) => areaOf(pixels, isOrange) > 500, STAGE);
    await app.press('Add Bevel');
    await app.see('Radius: 0.15');
    const bevelled = await app.seeSteadyPixels((pixels) => !sameAs(plain)(pixels), STAGE);

    const { x, y, width, height } = await app.page.getByRole('slider').boundingBox();
    const along = (share) => ({ x: x + width * share, y: y + height / 2 });
    await app.fingers.down(along(0.3));
    for (const share of [0.5, 0.7, 1]) await app.fingers.move(along(share));
    await app.see('Radius: 0.50');
    await app.seePixels((pixels) => areaOf(pixels, isOrange) < 0.85 * areaOf(bevelled, isOrange));
    await app.fingers.up();

    await app.press('Undo');
    await app.see('Radius: 0.15');
    await app.seePixels(sameAs(bevelled));
    await app.press('Remove Bevel');
    await app.seePixels(sameAs(plain));
});

test('with 2,000 objects the sheet mounts only the rows in sight, and reaches the last', async (t) => {
    const ids = Array.from({ length: 2000 }, (_, at) => 2 + 2 * at);
    const bytes = voxFile(
        model([1, 1, 1], [[0, 0, 0, 1]]),
        transform(0, 1),
        group(1, ids),
        ids.map((id, at) => [
            transform(id, id + 1, {
                _name: `Post ${at + 1}`,
                frame: { _t: `${2 * (at % 50)} ${2 * Math.floor(at / 50)} 0` },
            }),
            shape(id + 1, 0),
        ]),
    );
    const app = await openApp({ test: t });
    await app.chooseFile('Import .vox', { name: 'posts.vox', bytes });
    await app.page.evaluate(() => {
        window.mostRows = 0;
        new MutationObserver(() => {
            const rows = document.querySelectorAll('[role=listitem]').length;
            window.mostRows = Math.max(window.mostRows, rows);
        }).observe(document.body, { childList: true, subtree: true });
    });
    await app.press('Layers');
    await app.button('Post 1').hover();
    await app.page.mouse.wheel(0, 200000);
    await app.press('Post 2000');

    await app.button('Edit object').last().click();
    await app.press('Previous page');
    await app.press('Close');
    await app.press('Layers');
    await app.button('Post 2000').waitFor();
    await app.press('Add object');
    await app.button('Object 2001').waitFor();
    const mostRows = await app.page.evaluate(() => window.mostRows);
    assert.ok(mostRows > 10 && mostRows < 100, `${mostRows} rows were mounted at once`);
});
