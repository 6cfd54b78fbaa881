import { test } from 'node:test';

import { openPart } from '../support/blockModel.js';
import { seededRandom } from '../support/random.js';
import { stopClock, storeAndOpen } from '../support/storage.js';
import { checkWholeProject } from '../support/wholeProject.js';

test('the viewport, the files, undo and the exports follow edits of every kind', async (t) => {
    stopClock(t);
    const tick = (ms) => t.mock.timers.tick(ms);
    for (const seed of [1, 2]) {
        const random = seededRandom(seed);
        const app = await storeAndOpen(openPart(random, [-3, -3, -3]).project);
        await checkWholeProject(app, random, { actions: 40, tick });
    }
});
