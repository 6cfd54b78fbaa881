// Paints the pickup by touch at both sizes, within its count of gestures, and checks the paint in
// the GLB. It leaves pictures from all round in build/paintedPickup/.
//   node tests/soak/paintedPickup.js [SIZE]
import assert from 'node:assert/strict';
import { mkdirSync } from 'node:fs';

import { PNG } from 'pngjs';

import { STARTER_COLOURS } from '../../constants/colours.js';
import { shaded } from '../../engine/paint/ink/shade.js';
import { channelsOf } from '../../engine/project/colour.js';
import { openArtist } from '../support/artist.js';
import { assertValidGlb, colourAt } from '../support/exportChecks.js';
import { buildPickup, PICKUP_BOX } from '../support/touchShapes.js';

const FOLDER = 'build/paintedPickup';
const MOST_GESTURES = 40;
const SETTLING_MS = 1500;
const QUARTER_ORBIT = 196;
const { black, red, sky, white, yellow } = STARTER_COLOURS;

/** A lightning bolt on a dark disc with a white rim. */
function logo(side = 34) {
    const png = new PNG({ width: side, height: side });
    for (let pixel = 0; pixel < side * side; pixel++) {
        const [x, y] = [pixel % side, Math.floor(pixel / side)].map((at) => at + 0.5 - side / 2);
        const [across, down] = y < 0 ? [-x, -y] : [x, y];
        const isBolt =
            (across > -2 - down / 4 && across < 8 - down) || (down < 2 && Math.abs(x) < 7 - down);
        const radius = Math.hypot(x, y);
        const rgb = radius > side / 2 - 2 ? white : isBolt ? yellow : black;
        png.data.set([...channelsOf(rgb), radius > side / 2 ? 0 : 255], pixel * 4);
    }
    return { name: 'logo.png', bytes: PNG.sync.write(png) };
}

/** Mirror is still on from the building, so one side is painted for both. */
async function paintPickup(artist, isPhone) {
    async function choose(name) {
        if (isPhone) await artist.press('More tools');
        await artist.press(name);
    }
    await artist.press('Paint');
    if (!isPhone) await artist.frame(...PICKUP_BOX);
    await choose('Gradient');
    await artist.drag([0, 2.2, 3], [0, -1, 3]);

    await choose('Stamp');
    await artist.app.chooseFile(() => artist.press('Import PNG'), logo());
    artist.gestures++;
    await artist.tap([0.53, 2.97, 3]);

    await choose('Oval');
    for (const name of ['Filled', 'White']) await artist.press(name);
    for (const x of [4.5, -4.5]) await artist.drag([x - 0.72, 2.22, 4], [x + 0.72, 0.78, 4]);
    await artist.drag([7, 2.72, 2.6], [7, 1.75, 1.6]);

    await choose('Box');
    for (const name of ['Filled', 'Black']) await artist.press(name);
    await artist.drag([-0.6, 6.6, 3], [1.8, 4.5, 3]);
    await artist.drag([2.13, 6.6, 2.6], [2.83, 4.5, -2.6]);
    await artist.orbit(QUARTER_ORBIT, 0);
    await artist.drag([-1, 6.6, 2.2], [-1, 5, -2.2]);
    for (const name of ['Fill', 'Sky blue']) await artist.press(name);
    for (const point of [
        [-1, 5.8, 1],
        [1, 5.5, 3],
    ])
        await artist.tap(point);
    await artist.orbit(-QUARTER_ORBIT, 0);
    await artist.tap([2.5, 5.5, 1]);

    for (const [edges, shade] of [
        ['Inner corners', 'Darken'],
        ['Outer edges', 'Lighten'],
    ]) {
        for (const name of ['Stencil', edges]) await artist.press(name);
        await choose(shade);
        await artist.tap([1, 7, 1]);
    }
}

mkdirSync(FOLDER, { recursive: true });
for (const size of (process.argv[2] ?? 'tablet,phone').split(',')) {
    const artist = await openArtist({ name: 'Pickup', size, touch: true });
    const picture = async (side) => {
        await artist.app.page.waitForTimeout(SETTLING_MS);
        await artist.app.screenshot(`${FOLDER}/${size}-${side}.png`);
    };
    try {
        await buildPickup(artist);
        artist.gestures = 0;
        await paintPickup(artist, size === 'phone').finally(() => picture(0));
        console.log(`The pickup painted on a ${size}: ${artist.gestures} gestures`);
        assert.ok(artist.gestures <= MOST_GESTURES);
        await artist.press('Mirror');
        await artist.frame(...PICKUP_BOX);
        await artist.app.mouse.wheel(artist.at([0, 3.5, 0]), size === 'phone' ? 0 : -150);
        await picture('close');
        for (const side of [1, 2, 3]) {
            await artist.orbit(-QUARTER_ORBIT, side === 3 ? -110 : 0);
            await picture(side);
        }
        const file = await artist.exported();
        await assertValidGlb(file.bytes);
        for (const side of [1, -1]) {
            const onSide = (x, y) => colourAt(file, [x, y, 3 * side], [0, 0, side]);
            const seen = [
                onSide(1.03, 5.53),
                onSide(1.03, 6.53),
                onSide(0.53, 2.97),
                onSide(1.03, 6.97),
            ];
            assert.deepEqual(seen, [sky, black, yellow, shaded(red, 'lighten')]);
        }
    } finally {
        await artist.app.close();
    }
}
