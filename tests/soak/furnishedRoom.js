// Furnishes a room by touch at both sizes, with eight barrels and four pillars from one of each.
// It prints how many gestures that took, and leaves pictures in build/showpieces/.
import assert from 'node:assert/strict';
import { mkdirSync } from 'node:fs';

import { openArtist } from '../support/artist.js';
import { assertValidGlb } from '../support/exportChecks.js';
import { finishBarrel, furnishRoom, ROOM_VOX } from '../support/room.js';
import { boxRound } from '../support/triangles.js';

const FOLDER = 'build/showpieces';
const MOST_GESTURES = 30;

mkdirSync(FOLDER, { recursive: true });
for (const size of ['tablet', 'phone']) {
    const artist = await openArtist({ name: 'Room', size, touch: true, vox: ROOM_VOX });
    try {
        await finishBarrel(artist);
        artist.gestures = 0;
        await furnishRoom(artist);
        console.log(`The room on a ${size}: ${artist.gestures} gestures`);
        assert.ok(artist.gestures <= MOST_GESTURES);
        await artist.app.see('Saved');
        await artist.app.screenshot(`${FOLDER}/Room-${size}.png`);

        const { bytes, objects } = await artist.exported();
        await assertValidGlb(bytes);
        const cornersOf = (stem) =>
            objects
                .filter(({ name }) => name.startsWith(stem))
                .map(({ triangles }) => String(boxRound(triangles).min.map(Math.round)))
                .sort();
        const barrels = [-9, -5, -1, 3].flatMap((x) => [`${x},1,0`, `${x},1,4`]);
        assert.deepEqual(cornersOf('Barrel'), barrels.sort());
        assert.deepEqual(cornersOf('Pillar'), [-9, -4, 1, 6].map((x) => `${x},1,-6`).sort());
    } catch (error) {
        await artist.app.screenshot(`${FOLDER}/Room-${size}-failed.png`);
        throw error;
    } finally {
        await artist.app.close();
    }
}
