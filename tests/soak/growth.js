// Fills the undo history in Chromium, then goes round every tool and screen again and again.
// It prints what the page holds after each round, and fails if any of that keeps growing.
//   node tests/soak/growth.js [ROUNDS]
import assert from 'node:assert/strict';

import { WRITEBACK_MS } from '../../data/storage/garbage.js';
import { UNDO_LIMIT } from '../../engine/history/document.js';
import { openArtist } from '../support/artist.js';
import { STEPS_FILE } from '../support/monkey/files.js';
import { PROBE_SCRIPT } from '../support/monkey/probe.js';
import { countGlObjects, measureDataKB, measureUsage } from '../support/monkey/usage.js';
import { scaled } from '../support/soakSize.js';
import { model, voxFile } from '../support/voxFiles.js';

const [rounds = scaled(4)] = process.argv.slice(2).map(Number);
// The first rounds load code and fill caches.
const WARM_ROUNDS = 4;
const THUMBNAIL_MS = 5000;
const ALLOWED_A_ROUND = {
    dataKB: 30,
    buffersKB: 50,
    skiaKB: 10,
    glContexts: 0,
    glObjects: 0.5,
    // A download's link lingers for a while.
    nodes: 4,
    listeners: 1,
    diskKB: 10,
};

const cells = Array.from({ length: 32 }, (_, at) => [at & 3, (at >> 2) & 3, at >> 4, 1]);
const vox = voxFile(model([4, 4, 2], cells));
const artist = await openArtist({
    vox,
    pixelRatio: 0.5,
    initScripts: [PROBE_SCRIPT, countGlObjects],
});
const { app, tap, drag } = artist;
artist.expectFramed([-2, 0, -2], [2, 2, 2]);

async function press(...names) {
    for (const name of names) await app.press(name);
}

/** Runs in the page. Its steps are the size of the dabs that will take their place. */
function fillHistory(steps) {
    const { document: opened } = window.probe.stage();
    const [objectId] = opened.project.objects.keys();
    const [{ bounds }] = opened.project.volumes.get(objectId).chunks.values();
    for (let step = 0; step < steps; step++) {
        opened.run('paint', (edit) => {
            const draft = edit.draftTile(objectId, ...bounds.min, 3);
            draft.texels.fill(edit.colourIndex({ rgb: step & 1 }), 120, 129);
        });
    }
}

async function dab(count) {
    await press('Paint', 'Brush');
    for (let at = 0; at < count; at++) {
        if (at % 4 === 0) await press(at % 8 === 0 ? 'Red' : 'Blue');
        await tap([(at & 1) - 1.5, 2, ((at >> 1) & 1) - 1.5]);
    }
}

const cursor = () => app.page.evaluate(() => window.probe.stage().document.history.cursor);

/** Takes back the step that `work` must make, so that every round meets the same model. */
async function undone(work) {
    await app.page.evaluate(() => window.probe.look());
    await work();
    await app.page.waitForFunction(() => window.probe.events.some(({ type }) => type === 'edit'));
    await press('Undo');
}

async function usePaint() {
    await dab(8);
    for (const tool of ['Brush', 'Oval', 'Gradient']) {
        await press(tool);
        await undone(() => drag([-1, 1.7, 2], [1, 0.3, 2]));
    }
    await press('Stamp', 'Mark area');
    await drag([-1.9, 2, -1.9], [-0.1, 2, -0.1]);
    await undone(() => tap([0, 1, 2]).then(() => press('Apply')));
    await press('Fill');
    await undone(() => tap([0.5, 0.5, 2]));
    await press('Flat canvas', 'Zoom in', 'Zoom out', 'Flat canvas');
    await press('Colour picker', 'Remove from palette', 'Undo palette change', 'Close', 'Text');
    if (!(await app.field('Lettering').isVisible())) await press('Edit lettering');
    for (const words of ['H', 'Hi']) await app.fill('Lettering', words);
    await drag([0, 1, 2], [0.5, 1, 2]);
    await press('Apply', 'Undo', 'Brush');
}

async function useShaping() {
    await press('Place');
    await tap([0.5, 2, 0.5]);
    await press('Erase');
    await tap([0.5, 3, 0.5]);
    await press('Push', 'Mirror', 'Nudge');
    await undone(() => artist.push([0.5, 2, 0.5], [0, -1, 0], 8));
    await press('Slope');
    await undone(() => drag([0.5, 2, 1.9], [0.5, 0.9, 1.9]));
    await press('Extrude');
    await undone(() => drag([0.5, 2, 0.5], [0.5, 3.2, 0.5]));
    await press('Mirror');
}

async function useArranging() {
    await press('Select', 'Blocks');
    await tap([0.5, 2, 0.5]);
    await undone(() => press('Duplicate'));
    await press('Objects');
    await undone(() => press('Duplicate'));
    await undone(() => press('Flip'));
    await press('Layers', 'Add from');
    await undone(() => press('Steps'));
    await press('Close');
    for (const name of ['Solo', 'Flat light', 'Solo', 'Flat light']) await artist.switchView(name);
    await press('Effects', 'Add Bevel', 'Remove Bevel', 'Close');
    await press('Layers', 'Hide layer', 'Show layer', 'Close');
}

async function useEveryScreen() {
    await press('Export');
    await app.download('Save file');
    await press('Render', 'Turntable GIF');
    await app.fill('Size', '32');
    await app.fill('Frames', '24');
    await app.download('Save file');
    await press('Still');
    for (const side of ['Width', 'Height']) await app.fill(side, '64');
    await app.download('Save file');
    await press('Back', 'Back');
}

const reopen = () => press('Back', 'Test', 'Place');

/** Reopening could hide a leak within the Editor, so each kind of round has a series to itself. */
async function assertSteady(title, count, round) {
    const rows = [];
    for (let done = 0; done < WARM_ROUNDS + count; done++) {
        await round();
        await app.page.evaluate((ms) => window.probe.skipTime(ms), WRITEBACK_MS);
        await app.see('Saved');
        await app.page.evaluate(() => window.probe.stage().scene.idle());
        await app.page.evaluate(() => window.probe.look());
        rows.push({ ...(await measureUsage(app)), dataKB: await measureDataKB(app) });
    }
    console.log(title);
    console.table(rows);
    // A screen that has just closed can outlast one collection, so the least of a few rounds counts.
    const lately = (key) => Math.min(...rows.slice(-3).map((row) => row[key]));
    const warm = (key) => Math.max(...rows.slice(0, WARM_ROUNDS).map((row) => row[key]));
    const growing = Object.entries(ALLOWED_A_ROUND).filter(
        ([key, allowed]) => lately(key) - warm(key) > allowed * count,
    );
    if (growing.length === 0) return;
    process.exitCode = 1;
    console.error(`Still growing: ${growing.map(([key]) => key).join(', ')}`);
}

try {
    // Add from takes this project, since the browser's driver keeps every file input alive.
    await press('Back');
    await app.chooseFile('Import .vox', STEPS_FILE);
    await app.button('View').waitFor();
    await reopen();
    await app.page.evaluate(fillHistory, UNDO_LIMIT + 12);
    assert.equal(await cursor(), UNDO_LIMIT);
    await assertSteady('Every tool', rounds, async () => {
        for (const part of [usePaint, useShaping, useArranging]) await part();
        await app.page.waitForTimeout(THUMBNAIL_MS);
    });
    await assertSteady('Export and Render', rounds, useEveryScreen);
    await assertSteady('Leaving and reopening', rounds, reopen);
} catch (error) {
    await app.screenshot('build/growth.png');
    throw error;
} finally {
    await app.close();
}
