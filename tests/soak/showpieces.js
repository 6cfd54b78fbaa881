// Builds the chest and the cottage by touch at both sizes. It prints how many gestures each took,
// and leaves pictures from two sides in build/showpieces/.
import { mkdirSync } from 'node:fs';

import { openArtist } from '../support/artist.js';
import { assertClosed, assertValidGlb } from '../support/exportChecks.js';
import { buildChest, buildCottage } from '../support/showpieces.js';

const FOLDER = 'build/showpieces';
const SETTLING_MS = 1500;

mkdirSync(FOLDER, { recursive: true });
for (const size of ['tablet', 'phone']) {
    for (const [name, build] of Object.entries({ Chest: buildChest, Cottage: buildCottage })) {
        const artist = await openArtist({ name, size, touch: true });
        const picture = async (side) => {
            await artist.app.page.waitForTimeout(SETTLING_MS);
            await artist.app.screenshot(`${FOLDER}/${name}-${size}-${side}.png`);
        };
        try {
            await build(artist, size === 'phone');
            console.log(`${name} on a ${size}: ${artist.gestures} gestures`);
        } finally {
            await picture('front');
        }
        await artist.orbit(-400, -100);
        await picture('back');
        const { bytes, triangles } = await artist.exported();
        await assertValidGlb(bytes);
        assertClosed(triangles);
        await artist.app.close();
    }
}
