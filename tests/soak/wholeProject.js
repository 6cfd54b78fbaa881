// Every command at random, with saving, restarts, undo from disk, the scene and exports.
//   node tests/soak/wholeProject.js [SESSIONS] [FIRST_SEED]
import { mock } from 'node:test';

import { PALETTE_LIMIT, paletteIndex } from '../../engine/project/palette.js';
import { openSpans } from '../support/projects.js';
import { seededRandom } from '../support/random.js';
import { scaled } from '../support/soakSize.js';
import { storeAndOpen } from '../support/storage.js';
import { checkWholeProject } from '../support/wholeProject.js';

const ACTIONS = 100;
const [sessions = scaled(40), first = 1] = process.argv.slice(2).map(Number);

mock.timers.enable({ apis: ['Date'], now: Date.now() });
const tick = (ms) => mock.timers.tick(ms);

let failures = 0;
for (let seed = first; seed < first + sessions; seed++) {
    const { project } = openSpans([-2, -2, -2, 1, 0, 1], [-1, 0, -1, 1, 1, 1]);
    // A full palette reuses its entries.
    const { palette } = project;
    for (let rgb = 1; seed % 3 === 0 && palette.entries.length < PALETTE_LIMIT; rgb++)
        paletteIndex(palette, { rgb });
    try {
        const app = await storeAndOpen(project);
        await checkWholeProject(app, seededRandom(seed), { actions: ACTIONS, tick });
    } catch (error) {
        failures++;
        console.error(`Seed ${seed} failed.`, error);
    }
}
console.log(
    `${sessions - failures} of ${sessions} sessions of ${ACTIONS} actions kept every rule.`,
);
process.exitCode = failures > 0 ? 1 : 0;
