// Shapes a house, a barrel and a pickup by touch at both sizes, each within its count of gestures.
// It leaves pictures from two sides in build/shapes/.
//   node tests/soak/shapes.js [NAME] [SIZE]
import assert from 'node:assert/strict';
import { mkdirSync } from 'node:fs';

import { openArtist } from '../support/artist.js';
import { assertClosed, assertValidGlb } from '../support/exportChecks.js';
import { buildBarrel, buildHouse, buildPickup } from '../support/touchShapes.js';

const FOLDER = 'build/shapes';
const SETTLING_MS = 1000;
const SHAPES = { House: [buildHouse, 7], Barrel: [buildBarrel, 12], Pickup: [buildPickup, 30] };
const [names, sizes] = [
    process.argv[2] ?? Object.keys(SHAPES).join(),
    process.argv[3] ?? 'tablet,phone',
];

mkdirSync(FOLDER, { recursive: true });
for (const size of sizes.split(',')) {
    for (const name of names.split(',')) {
        const [build, mostGestures] = SHAPES[name];
        const artist = await openArtist({ name, size, touch: true });
        const picture = async (side) => {
            await artist.app.page.waitForTimeout(SETTLING_MS);
            await artist.app.screenshot(`${FOLDER}/${name}-${size}-${side}.png`);
        };
        try {
            await build(artist).finally(() => picture('front'));
            console.log(`${name} on a ${size}: ${artist.gestures} gestures`);
            assert.ok(artist.gestures <= mostGestures);
            await artist.orbit(-330, name === 'Barrel' ? 120 : -20);
            await picture('back');
            const { bytes, triangles } = await artist.exported();
            await assertValidGlb(bytes);
            assertClosed(triangles);
        } finally {
            await artist.app.close();
        }
    }
}
