import assert from 'node:assert/strict';
import { test } from 'node:test';

import { PNG } from 'pngjs';

import { STARTER_COLOURS } from '../../constants/colours.js';
import { shaded } from '../../engine/paint/ink/shade.js';
import { channelsOf } from '../../engine/project/colour.js';
import { isBlue, isOrange, openArtist } from '../support/artist.js';
import { assertValidGlb, colourAt, surfaceAt } from '../support/exportChecks.js';

const { blue: BLUE, orange: ORANGE } = STARTER_COLOURS;
const FRONT = [0, 0, 1];
// The middle of a texel, so that reading a colour never falls on a border.
const MIDDLE = 8.5 / 16;

/** A wall of `width` blocks along x, framed, with Paint and blue in hand. */
async function openWall(width, options) {
    const artist = await openArtist(options);
    await artist.cover([0.5, 0, 0.5], [width - 0.5, 0, 0.5]);
    await artist.frame([0, 0, 0], [width, 1, 1]);
    await artist.press('Blue');
    await artist.press('Paint');
    return artist;
}

test('one stroke over a step paints every face on its way, as one undo step', async (t) => {
    const artist = await openArtist({ test: t, touch: true });
    const { app } = artist;
    await artist.cover([0.5, 0, 0.5], [0.5, 0, 1.5]);
    await artist.tap([0.5, 1, 0.5]);
    await artist.frame([0, 0, 0], [1, 2, 2]);
    await artist.press('Paint');
    await artist.press('Blue');
    const way = [
        [0.5, 2, 0.4],
        [0.5, 2, 1],
        [0.5, 1.5, 1],
        [0.5, 1, 1],
        [0.5, 1, 1.6],
    ];
    await artist.drag(...way);
    const faces = [way[0], way[2], way[4]];
    for (const point of faces) await artist.seeAt(point, isBlue);
    await app.see('3 blocks');

    // A second finger takes back the stroke that the first began.
    const side = [1, 0.5, 1.5];
    await app.fingers.down(artist.at([1, 0.5, 0.5]));
    await app.fingers.move(artist.at(side));
    await artist.seeAt(side, isBlue);
    await app.fingers.down([artist.at(side), { x: 200, y: 600 }]);
    await app.fingers.up();
    await artist.seeAt(side, isOrange);

    await artist.press('Undo');
    for (const point of faces) await artist.seeAt(point, isOrange);
    await app.see('3 blocks');
});

test('glass and emissive halves of one face, on screen and in the GLB', async (t) => {
    const artist = await openWall(1, { test: t });
    const { app } = artist;
    await artist.tap([0.5, 0.5, 1]);
    await artist.press('Undo');
    const cell = await artist.canvasPoints();
    await artist.press('Brush settings');
    await artist.press('Square');
    await app.page.getByRole('switch', { name: 'Stay on one face' }).click();
    await artist.slide('Size', 7 / 15);
    for (const [material, across] of [
        ['Glass', 20],
        ['Emissive', 28],
    ]) {
        await artist.press(material);
        await artist.drag(cell(across, 17), cell(across, 31));
    }
    const [glass, glow] = [
        [0.25, MIDDLE, 1],
        [0.75, MIDDLE, 1],
    ];
    const pixels = await artist.seeAt(glow, ([, , blue]) => blue >= channelsOf(BLUE)[2]);
    // The block's orange inside shows through the blue glass.
    assert.ok(pixels.at(artist.at(glass))[2] < pixels.at(artist.at(glow))[2] - 40);

    const file = await artist.exported();
    await assertValidGlb(file.bytes);
    const [clear, lit] = [glass, glow].map((point) => surfaceAt(file.triangles, point, FRONT));
    assert.ok(clear.material.extensions.KHR_materials_transmission.transmissionFactor > 0);
    assert.equal(clear.material.alphaMode, 'BLEND');
    assert.ok(file.colourMap(clear.material)(clear.uv)[3] < 255);
    assert.ok(file.texture(lit.material.emissiveTexture)(lit.uv)[2] > 0);
    assert.equal(file.colourMap(lit.material)(lit.uv)[3], 255);
});

test('a wrapped line bands the hidden sides, and a picked tile covers a wall', async (t) => {
    const artist = await openWall(3, { test: t });
    await artist.press('Line');
    await artist.press('Wrap');
    await artist.drag([MIDDLE, 0.3, 1], [MIDDLE, 0.7, 1]);
    await artist.press('Pick tile');
    await artist.tap([0.2, 0.5, 1]);
    await artist.tap([2.2, 0.5, 1]);
    await artist.seeAt([2 + MIDDLE, 0.5, 1], isBlue);

    const file = await artist.exported();
    assert.equal(colourAt(file, [MIDDLE, MIDDLE, 0], [0, 0, -1]), BLUE);
    assert.equal(colourAt(file, [MIDDLE, 0, MIDDLE], [0, -1, 0]), BLUE);
    assert.equal(colourAt(file, [1 + MIDDLE, MIDDLE, 1], FRONT), BLUE);
    assert.equal(colourAt(file, [1.1, MIDDLE, 1], FRONT), ORANGE);
});

test('lettering is kept unless cancelled, stays where it was put, and says what the font lacks', async (t) => {
    const artist = await openWall(3, { test: t });
    const { app } = artist;
    await artist.press('Text');
    await artist.type('Lettering', 'L木');
    await app.see('The font lacks 木');
    await artist.type('Lettering', 'L');
    await artist.press('16 texels high');
    await artist.tap([1 + MIDDLE, MIDDLE, 1]);
    // An L's stem is on its left and its foot below.
    const [stem, foot, gap] = [
        [1.22, 0.8, 1],
        [1.75, 0.16, 1],
        [1.75, 0.8, 1],
    ];
    await artist.seeAt(stem, isBlue);
    await artist.press('Cancel');
    await artist.seeAt(stem, isOrange);

    // Neither the eyedropper nor another tap on Text moves it, and each change amends the one step.
    await artist.tap([MIDDLE, MIDDLE, 1]);
    await artist.tap([1 + MIDDLE, MIDDLE, 1]);
    await artist.press('Turn');
    await artist.seeAt(gap, isBlue);
    for (let turn = 0; turn < 3; turn++) await artist.press('Turn');
    await artist.press('Red');
    await artist.press('Blue');
    await artist.press('Eyedropper');
    await artist.tap(foot);
    await artist.press('Text');
    const file = await artist.exported();
    assert.deepEqual(
        [stem, foot, gap].map((point) => colourAt(file, point, FRONT)),
        [BLUE, BLUE, ORANGE],
    );
    assert.equal(colourAt(file, [0.22, 0.8, 1], FRONT), ORANGE);
    await artist.press('Undo');
    await artist.seeAt(stem, isOrange);
    await app.see('3 blocks');
});

test("a phone's flat canvas walks to the back, shows true colours, and settings are remembered", async (t) => {
    const artist = await openWall(1, { test: t, size: 'phone', touch: true, name: 'Die' });
    const { app } = artist;
    await artist.press('Eyedropper');
    await artist.tap([0.5, 0.5, 1]);
    await artist.press('Colour picker');
    assert.equal(await app.field('Hex colour').inputValue(), '#E8913A');
    await artist.type('Hex colour', '10c020');
    await artist.press('Flat canvas');
    await artist.press('Close');
    await artist.press('Face to the right');
    await artist.press('Face to the right');
    await artist.slide('Size', 1 / 3);
    const cell = await artist.canvasPoints();
    await artist.tap(cell(24, 24));
    await app.seePixels((pixels) => pixels.at(cell(24.5, 24.5)).join() === '16,192,32,255');

    await artist.press('Done');
    await app.see('Saved');
    await app.reload();
    await app.press('Die');
    await app.press('Paint');
    await app.see('Size: 6');
    assert.equal(colourAt(await artist.exported(), [MIDDLE, MIDDLE, 0], [0, 0, -1]), 0x10c020);
});

/** A PNG that is red on its left and clear on its right. */
function halfRed(side) {
    const png = new PNG({ width: side, height: side });
    for (let pixel = 0; pixel < side * side; pixel++) {
        png.data.set([255, 0, 0, pixel % side < side / 2 ? 255 : 0], pixel * 4);
    }
    return { name: 'logo.png', bytes: PNG.sync.write(png) };
}

test('by touch on a phone: a box is moved, a PNG stamped and flipped, and edges worn', async (t) => {
    const artist = await openWall(3, { test: t, size: 'phone', touch: true, name: 'Sign' });
    const { app } = artist;
    const texel = (x, y) => [(x + 0.5) / 16, (y + 0.5) / 16, 1];
    async function choose(tool) {
        await artist.press('More tools');
        await artist.press(tool);
    }
    await choose('Box');
    await artist.press('Filled');
    await artist.drag(texel(5, 5), texel(9, 9));
    await choose('Stamp');
    await artist.drag(texel(3, 3), texel(11, 11));
    await artist.press('Move');
    await artist.drag(texel(7, 7), texel(23, 7));

    await app.chooseFile('Import PNG', halfRed(300));
    await app.see(/^That picture is too large/);
    await app.chooseFile('Import PNG', {
        name: 'cut.png',
        bytes: halfRed(8).bytes.subarray(0, 30),
    });
    await app.see(/^That file is not a PNG/);
    await app.chooseFile('Import PNG', halfRed(8));
    await app.button('Move').waitFor({ state: 'detached' });
    await artist.tap(texel(39, 7));
    await artist.press('Flip');

    await artist.press('Fill');
    await choose('Lighten');
    await artist.press('Stencil');
    await artist.press('Outer edges');
    await artist.press('Close');
    await app.see('Fill: tap to shade the whole model');
    await artist.tap(texel(14, 8));
    await artist.press('Blue');
    await app.button('Switch off Lighten').waitFor({ state: 'detached' });
    await artist.press('Switch off Outer edges');
    await app.see(/^Fill: tap to flood/);
    await artist.press('Done');
    await app.see('Saved');

    await app.reload();
    await app.press('Sign');
    const file = await artist.exported();
    const expected = [
        [7, 7, ORANGE],
        [23, 7, BLUE],
        [37, 7, ORANGE],
        [42, 7, 0xff0000],
        [30, 0, shaded(ORANGE, 'lighten')],
    ];
    for (const [x, y, rgb] of expected)
        assert.equal(colourAt(file, texel(x, y), FRONT), rgb, `${x}, ${y}`);
    await app.press('Paint');
    await choose('Stamp');
    await app.press('Tray');
    await app.button('Stamp 2').waitFor();
});
