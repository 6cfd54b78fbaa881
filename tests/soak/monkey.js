// Uses the app at random in Chromium, by turns at each size, with restarts and failing writes.
// It fails on a console error, on lost work, and on a picture that a fresh opening would not give.
// A seed fixes the choices but not their timing, so a failure prints the actions before it.
//   node tests/soak/monkey.js [SESSIONS] [FIRST_SEED] [ACTIONS]
import assert from 'node:assert/strict';

import { WRITEBACK_MS } from '../../data/storage/garbage.js';
import { openApp } from '../support/browser.js';
import { ACTIONS, GESTURES, weighted } from '../support/monkey/actions.js';
import { audit, PICTURES } from '../support/monkey/audit.js';
import { answerPicker, STEPS_FILE } from '../support/monkey/files.js';
import { createMemory } from '../support/monkey/memory.js';
import { PROBE_SCRIPT } from '../support/monkey/probe.js';
import { seededRandom } from '../support/random.js';
import { scaled } from '../support/soakSize.js';

const AUDIT_EVERY = 60;
const [sessions = scaled(4), firstSeed = 1, actions = 180] = process.argv.slice(2).map(Number);

const MISHAPS = {
    restart: [0.3, (monkey) => monkey.restart()],
    skipTime: [1, ({ app }) => app.page.evaluate((ms) => window.probe.skipTime(ms), WRITEBACK_MS)],
    failWrites: [1.5, (monkey) => monkey.failWrites(monkey.random.pick([0, 0, 0, 0.5, 1]))],
};

function createMonkey(app, seed) {
    const memory = createMemory();
    const trail = [];
    let failingShare = 0;
    const monkey = {
        app,
        memory,
        trail,
        random: seededRandom(seed),
        view: null,
        note: (detail) => trail.push(`${trail.pop()} ${detail}`),
        async look() {
            const view = await app.page.evaluate(() => window.probe.look());
            view.events.forEach(memory.hear);
            if (view.isSaved) memory.saved(view.projectId);
            assert.deepEqual(app.problems, []);
            assert.ok(!view.hasStrayDrafts, 'Paint shows that belongs to no edit.');
            return (monkey.view = view);
        },
        failWrites(share) {
            failingShare = share;
            return app.page.evaluate((value) => (window.probe.failingShare = value), share);
        },
        async restart() {
            await monkey.look();
            memory.cutOff();
            const size = app.page.viewportSize();
            await (monkey.random.next() < 0.5 ? app.reload() : app.forceQuit());
            await app.page.setViewportSize(size);
            await monkey.failWrites(failingShare);
        },
        answerPickers() {
            // The page may be gone before it has its answer.
            const answer = (chooser) => answerPicker(chooser, monkey.random).catch(() => null);
            app.page.on('filechooser', answer);
            app.context.on('page', (page) => page.on('filechooser', answer));
        },
        startProject: () => app.createProject('Monkey'),
    };
    return monkey;
}

async function act(monkey) {
    const { projectId } = await monkey.look();
    const choices = Object.entries({ ...ACTIONS, ...MISHAPS, ...(projectId && GESTURES) });
    const [name, [, action]] = weighted(monkey.random, choices, ([, [weight]]) => weight);
    monkey.trail.push(name);
    await action(monkey);
}

for (let seed = firstSeed; seed < firstSeed + sessions; seed++) {
    const size = seed % 2 === 0 ? 'tablet' : 'phone';
    const app = await openApp({ size, touch: true, pixelRatio: 0.5, initScripts: [PROBE_SCRIPT] });
    const monkey = createMonkey(app, seed);
    try {
        await app.chooseFile('Import .vox', STEPS_FILE);
        await app.button('View').waitFor();
        monkey.answerPickers();
        for (let done = 1; done <= actions; done++) {
            await act(monkey);
            if (done % AUDIT_EVERY === 0 || done === actions) await audit(monkey);
        }
        console.log(
            `Seed ${seed}, ${size}: ${actions} actions, ${JSON.stringify(monkey.memory.counts)}`,
        );
    } catch (error) {
        process.exitCode = 1;
        console.error(`Seed ${seed} failed after ${monkey.trail.length} actions, the last being:`);
        console.error(monkey.trail.slice(-15).join('\n'), '\n', error);
        await app.screenshot(`${PICTURES}/seed-${seed}.png`);
        app.problems.length = 0;
    }
    await app.close();
}
