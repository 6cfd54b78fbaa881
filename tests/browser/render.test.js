import assert from 'node:assert/strict';
import { test } from 'node:test';

import omggif from 'omggif';

import { openApp } from '../support/browser.js';
import { readPixels } from '../support/browserPixels.js';
import { model, palette, voxFile } from '../support/voxFiles.js';

// A red bar with a green post at one end.
const BAR = Array.from({ length: 9 }, (_, x) => [x, 0, 0, 1]);
const POST = [1, 2, 3].map((z) => [8, 0, z, 2]);
const FILE = {
    name: 'Café bar.vox',
    bytes: voxFile(model([9, 1, 4], [...BAR, ...POST]), palette([0xe00000, 0x00e000])),
};

const isRed = ([red, green, blue, alpha]) => alpha === 255 && red > 70 && green + blue < red / 2;
const isGreen = ([red, green, blue, alpha]) => isRed([green, red, blue, alpha]);
const meanOf = (points, key) => points.reduce((sum, point) => sum + point[key], 0) / points.length;
const postOffset = (pixels, key, box) =>
    meanOf(pixels.find(isGreen, box), key) - meanOf(pixels.find(isRed, box), key);

const toggle = (app, name) => app.page.getByRole('switch', { name }).click();

async function openRender(options) {
    const app = await openApp(options);
    await app.chooseFile('Import .vox', FILE);
    await app.see('12 blocks');
    if (options.size === 'phone') await app.press('Export');
    await app.press('Render');
    return app;
}

async function previewBox(app) {
    const { x, y, width, height } = await app.page.getByTestId('preview').boundingBox();
    return {
        x: Math.ceil(x),
        y: Math.ceil(y),
        width: Math.floor(width),
        height: Math.floor(height),
    };
}

function gifFrames(bytes) {
    const reader = new omggif.GifReader(bytes);
    assert.equal(reader.loopCount(), 0);
    return Array.from({ length: reader.numFrames() }, (_, frame) => {
        const rgba = new Uint8Array(reader.width * reader.height * 4);
        reader.decodeAndBlitFrameRGBA(frame, rgba);
        return Array.from({ length: rgba.length / 4 }, (__, at) => ({
            x: at % reader.width,
            y: Math.floor(at / reader.width),
            pixel: [...rgba.subarray(4 * at, 4 * at + 4)],
        }));
    });
}

test('a still holds what the preview shows, on a colour or on nothing', async (t) => {
    const app = await openRender({ test: t });
    await app.fill('Width', '5000');
    await app.see('Whole number, 16 to 4096');
    assert.ok(await app.button('Save file').isDisabled());
    await app.fill('Width', '320');
    await app.fill('Height', '200');
    await app.fill('Background', '#336699');
    await toggle(app, 'Ground shadow');

    const file = await app.download('Save file');
    const still = readPixels(file.bytes);
    assert.deepEqual([file.name, still.width, still.height], ['Cafe-bar.png', 320, 200]);
    // No grid: all that is not near the model is the background, exactly.
    const marked = still.find((pixel) => pixel.join() !== '51,102,153,255');
    assert.ok(marked.length < 1.2 * (still.find(isRed).length + still.find(isGreen).length));
    assert.ok(postOffset(still, 'x') > 20 && postOffset(still, 'y') < 0);

    const box = await previewBox(app);
    const from = { x: box.x + 50, y: box.y + box.height / 2 };
    await app.seePixels((pixels) => postOffset(pixels, 'x', box) > 20);
    await app.mouse.drag([from, { ...from, x: from.x + 400 }]);
    await app.seePixels((pixels) => postOffset(pixels, 'x', box) < -20);
    await toggle(app, 'Transparent');
    const clear = readPixels((await app.download('Save file')).bytes);
    assert.ok(postOffset(clear, 'x') < -20);
    assert.equal(clear.at({ x: 0, y: 0 })[3], 0);
    // Edges are smooth, and keep the model's colour rather than going dark.
    const edge = clear.find(([, , , alpha]) => alpha > 0 && alpha < 255).map(clear.at);
    assert.ok(edge.length > 100);
    assert.ok(edge.every(([red, green]) => red + green > 70));

    await app.reload();
    await app.press('Café bar');
    await app.press('Render');
    assert.equal(await app.field('Width').inputValue(), '320');
});

test('a picture is framed by hand, lit from any side, and refused when empty', async (t) => {
    const app = await openRender({ test: t, touch: true });
    await app.fill('Width', '160');
    await app.fill('Height', '120');
    await toggle(app, 'Transparent');
    const save = async () => readPixels((await app.download('Save file')).bytes);
    const isShadow = ([red, green, , alpha]) => red + green === 0 && alpha > 50 && alpha < 200;
    const shadowSide = (still) =>
        meanOf(still.find(isShadow), 'x') - meanOf(still.find(isRed), 'x');
    const fitted = await save();
    assert.ok(fitted.find(isShadow).length > 100);
    assert.deepEqual(
        fitted.find((pixel, { x }) => x % 159 === 0 && pixel[3] > 12),
        [],
    );
    const box = await previewBox(app);
    const corner = { x: box.x + 4, y: box.y + 4, width: 32, height: 32 };
    await app.seePixels((pixels) =>
        [153, 191].every((grey) => pixels.find(([red]) => red === grey, corner).length === 512),
    );

    const slider = await app.page.getByRole('slider', { name: 'Sun' }).boundingBox();
    await app.mouse.tap({ x: slider.x + slider.width - 4, y: slider.y + slider.height / 2 });
    await app.see('Sun: 180°');
    await toggle(app, 'Orthographic');
    const turned = await save();
    assert.ok(shadowSide(turned) < shadowSide(fitted) - 10);

    const at = (right) => ({ x: box.x + box.width / 2 + right, y: box.y + box.height / 2 });
    await app.fingers.dragMany([
        [at(-120), at(-60)],
        [at(120), at(60)],
    ]);
    const share = (await save()).find(isRed).length / turned.find(isRed).length;
    assert.ok(share > 0.18 && share < 0.34, `${share}`);

    for (let left = 2; left > 0; left--)
        await app.mouse.drag([at(-250), at(250)], { button: 'middle', steps: 2 });
    await app.press('Save file');
    await app.see(/^The picture would be empty/);
    await app.press('Fit');
    assert.deepEqual((await save()).differences(turned), []);
    await app.press("Editor's view");
    assert.ok((await save()).find(isRed).length > 200);
    assert.equal(await app.page.getByRole('switch', { name: 'Orthographic' }).isChecked(), false);
});

test('a turntable turns once, stays in frame, and can be cancelled', async (t) => {
    const app = await openRender({ test: t, size: 'phone', touch: true });
    await app.press('Turntable GIF');
    await app.fill('Size', '1024');
    await app.fill('Frames', '120');
    await app.press('Save file');
    await app.page.getByRole('progressbar').waitFor();
    await app.press('Cancel');
    await app.see('Cancelled');

    await app.fill('Size', '64');
    await app.fill('Frames', '24');
    await app.press('Night');
    // Only on a clear background is the shadow kept in frame too.
    await toggle(app, 'Ground shadow');
    for (const ground of ['20,22,43,255', '0,0,0,0']) {
        const frames = gifFrames((await app.download('Save file')).bytes);
        assert.deepEqual([frames.length, frames[0].length], [24, 64 * 64]);
        const postSides = frames.map((frame) => {
            const border = frame.filter(({ x, y }) => x % 63 === 0 || y % 63 === 0);
            assert.deepEqual([...new Set(border.map(({ pixel }) => pixel.join()))], [ground]);
            const post = frame.filter(({ pixel }) => isGreen(pixel));
            assert.ok(post.length > 20);
            return meanOf(post, 'x') > 32;
        });
        assert.equal(postSides.filter((side, at) => side !== postSides.at(at - 1)).length, 2);
        for (const name of ['Transparent', 'Ground shadow']) await toggle(app, name);
    }
});

test('a failed save keeps the picture for a retry, and Back leaves the Editor as it was', async (t) => {
    const app = await openApp({ test: t });
    await app.chooseFile('Import .vox', FILE);
    const middle = { x: 300, y: 150, width: 560, height: 500 };
    const before = await app.seePixels((pixels) => pixels.find(isGreen, middle).length > 500);
    await app.press('Render');
    await app.fill('Width', '64');
    await app.fill('Height', '64');
    await app.page.evaluate(() => {
        const { createObjectURL } = URL;
        URL.createObjectURL = () => {
            URL.createObjectURL = createObjectURL;
            throw new Error('No room');
        };
    });
    await app.press('Save file');
    await app.see('Could not save file');
    assert.ok(readPixels((await app.download('Retry')).bytes).find(isRed).length > 50);
    await app.see('Cafe-bar.png is ready');
    await app.press('Back');
    await app.seePixels((pixels) => pixels.differences(before, middle, 2).length === 0);
});

test('an empty project says that there is nothing to render', async (t) => {
    const app = await openApp({ test: t });
    await app.createProject('Empty');
    await app.press('Render');
    await app.see(/^Nothing to render/);
    assert.ok(await app.button('Save file').isDisabled());
});
