// Two models built and painted through the interface alone, as an artist would.
import assert from 'node:assert/strict';

const DOWN = [0, -1, 0];
const HALF_TURN = Math.PI / 0.008;

/** Where a tablet has a panel, a phone keeps the materials in the colour picker. */
async function chooseMaterial(artist, material) {
    if (!(await artist.app.button(material).isVisible())) await artist.press('Colour picker');
    await artist.press(material);
    if (await artist.app.button('Close').isVisible()) await artist.press('Close');
}

async function chooseStencil(artist, ...choices) {
    await artist.press('Stencil');
    for (const choice of choices) await artist.press(choice);
    await artist.press('Close');
}

const chooseSize = (artist, size) => artist.slide('Size', (size - 1) / 15);

async function chooseFillMode(artist, mode) {
    if (await artist.app.button('Fill mode').isVisible()) await artist.press('Fill mode');
    await artist.press(mode);
}

export async function buildChest(artist) {
    await artist.press('Brown');
    for (let y = 0; y < 3; y++) await artist.cover([-1.5, y, -0.5], [1.5, y, 1.5]);
    await artist.frame([-2, 0, -1], [2, 3, 2]);
    await artist.press('Push');
    await artist.push([0.5, 2.95, 2], DOWN, 10);
    await artist.push([0.5, 3, -0.92], DOWN, 10);

    await artist.press('Paint');
    await artist.press('Dark brown');
    await artist.press('Fill');
    await chooseFillMode(artist, 'Across');
    await chooseStencil(artist, 'Speckle', 'Level grain');
    await artist.tap([0.5, 1.5, 2]);
    await chooseStencil(artist, 'None');

    await artist.press('Line');
    await artist.press('Wrap');
    await artist.press('Black');
    await chooseSize(artist, 1);
    await artist.drag([-0.5, 1.9, 2], [0.5, 1.9, 2]);
    await artist.press('Grey');
    await chooseMaterial(artist, 'Metal');
    await chooseSize(artist, 6);
    for (const x of [-1.25, 1.25]) await artist.drag([x, 0.8, 2], [x, 1.7, 2]);

    await artist.press('Brush');
    await chooseSize(artist, 14);
    await artist.tap([0, 1.75, 2]);
    await artist.press('Sky blue');
    await chooseMaterial(artist, 'Emissive');
    await chooseSize(artist, 6);
    await artist.tap([0, 1.87, 2]);
    await chooseSize(artist, 2);
    await artist.drag([0, 1.8, 2], [0, 1.5, 2]);
    await artist.app.see('36 blocks');
}

async function raiseCottage(artist) {
    const whole = [
        [-4, 0, -3],
        [4, 6, 3],
    ];
    await artist.press('Red');
    await artist.cover([-3.5, 0, -2.5], [3.5, 0, 2.5]);
    await artist.frame([-4, 0, -3], [4, 1, 3]);
    // From the near corner, since on a phone the far one rises behind the hint.
    for (let y = 1; y < 3; y++) await artist.cover([3.5, y, 2.5], [-3.5, y, -2.5]);
    await artist.frame([-4, 0, -3], [4, 3, 3]);
    await artist.press('Slate');
    for (let y = 3; y < 6; y++) {
        await artist.cover([-3.5, y, y - 5.5], [3.5, y, 5.5 - y]);
        await artist.frame(whole[0], [4, y + 1, 3]);
    }
    await artist.press('Push');
    for (let y = 4; y <= 6; y++) await artist.push([0.5, y - 0.04, 7 - y], DOWN);
    await artist.orbit(-HALF_TURN, 0);
    for (let y = 4; y <= 6; y++) await artist.push([0.5, y - 0.04, y - 7], DOWN);
    await artist.frame(...whole);
}

/** Draws mortar on one face, on the flat canvas, and covers every wall with it. */
async function layBricks(artist, isPhone) {
    await artist.press('Sand');
    await chooseSize(artist, 1);
    await artist.tap([-3.5, 0.53, 3]);
    if (isPhone) await artist.press('Flat canvas');
    const cell = await artist.canvasPoints();
    await artist.drag(cell(16.5, 23.5), cell(31.5, 23.5));
    await artist.drag(cell(16.5, 31.5), cell(31.5, 31.5));
    await artist.drag(cell(20.5, 16.5), cell(20.5, 23.5));
    await artist.drag(cell(28.5, 23.5), cell(28.5, 31.5));
    if (isPhone) await artist.press('Flat canvas');
    await artist.press('Fill');
    await chooseFillMode(artist, 'Across');
    const before = artist.gestures;
    await artist.press('Pick tile');
    await artist.tap([-3.5, 0.75, 3]);
    await artist.tap([0.5, 1.5, 3]);
    assert.equal(artist.gestures - before, 3);
}

export async function buildCottage(artist, isPhone) {
    await raiseCottage(artist);
    await artist.press('Paint');
    await layBricks(artist, isPhone);

    await artist.press('Black');
    await chooseStencil(artist, 'Stripes');
    await chooseFillMode(artist, 'Plane');
    await artist.tap([0.5, 4.5, 1.5]);
    await chooseStencil(artist, 'None');

    await artist.press('Brush');
    await artist.press('Brush settings');
    await artist.press('Square');
    await artist.press('Close');
    await chooseSize(artist, 16);
    await artist.press('Dark brown');
    await artist.drag([0, 0.5, 3], [0, 1.2, 3]);
    await artist.drag([-1, 2.4, 3], [1, 2.4, 3]);
    await artist.press('White');
    const windows = [
        [-2.5, 1.5, 3],
        [2.5, 1.5, 3],
        [4, 1.5, 1.5],
        [4, 1.5, -1.5],
    ];
    for (const pane of windows) await artist.tap(pane);
    await artist.press('Text');
    await artist.type('Lettering', 'HOME');
    await artist.tap([0, 2.4, 3]);
    await artist.press('Apply');

    await artist.press('Brush');
    await artist.press('Sky blue');
    await chooseMaterial(artist, 'Glass');
    await chooseSize(artist, 12);
    for (const pane of windows) await artist.tap(pane);
    await artist.app.see('240 blocks');
}
