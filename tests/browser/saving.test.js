import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openApp, WINDOWS } from '../support/browser.js';

const MIDDLE = { x: WINDOWS.tablet.width / 2, y: WINDOWS.tablet.height / 2 };

function letDiskFill() {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (...args) {
        if (window.isDiskFull) throw new DOMException('Full', 'QuotaExceededError');
        return put.apply(this, args);
    };
}

// As on a page served by plain http from another machine.
const removeLocks = () => delete Navigator.prototype.locks;

/** Cuts the start off every file that holds blocks. */
async function spoilPacks() {
    const done = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('voxel-editor-documents'));
    const files = database.transaction('files', 'readwrite').objectStore('files');
    for (const path of await done(files.getAllKeys())) {
        if (path.includes('pack-'))
            await done(files.put((await done(files.get(path))).slice(4), path));
    }
}

async function createWithBlock(app, name) {
    await app.createProject(name);
    await app.see('0 blocks');
    await app.mouse.tap(MIDDLE);
    await app.see('1 block');
}

test('a failed write is shown, and its work outlasts leaving and is then saved', async (t) => {
    const app = await openApp({ test: t, initScripts: [letDiskFill] });
    await createWithBlock(app, 'Hut');
    await app.see('Saved', { timeout: 3000 });
    await app.page.evaluate(() => (window.isDiskFull = true));
    await app.mouse.tap(MIDDLE);
    await app.see('Could not save file');
    await app.press('Back');
    await app.see(/^Changes to "Hut" could not be saved/);
    await app.press('Hut');
    await app.see('2 blocks');
    await app.see('Not saved');

    await app.page.evaluate(() => (window.isDiskFull = false));
    await app.see('Saved');
    await app.forceQuit();
    await app.press('Hut');
    await app.see('2 blocks');
    await app.press('Undo');
    await app.see('1 block');
});

for (const [how, initScripts] of [
    ['locks', []],
    ['no locks', [removeLocks]],
]) {
    test(`with ${how}, a second tab can neither open nor delete an open project`, async (t) => {
        const app = await openApp({ test: t, initScripts });
        await createWithBlock(app, 'Hut');
        const other = await app.context.newPage();
        const press = (name) =>
            other.getByRole('button', { name, exact: true }).click({ delay: 400 });
        const seeRefusal = () => other.getByText('open in another tab').waitFor();
        await other.goto(app.url);
        for (const name of ['Hut', 'Back', 'Actions for Hut', 'Delete', 'Delete']) {
            await press(name);
            if (name === 'Hut') await seeRefusal();
            await other.waitForTimeout(400);
        }
        await seeRefusal();

        await app.page.close();
        await press('Hut');
        await other.getByText('1 block', { exact: true }).waitFor();
    });
}

test('a damaged project opens with what is left, and cleared storage is written again', async (t) => {
    const app = await openApp({ test: t });
    await createWithBlock(app, 'Ruin');
    await app.press('Back');
    await app.button('Ruin').waitFor();
    await app.page.evaluate(spoilPacks);
    await app.reload();
    await app.press('Ruin');
    await app.see('This project was damaged');
    await app.press('Close');
    await app.see('1 block');
    await app.mouse.tap(MIDDLE);
    await app.see('2 blocks');
    await app.see('Saved');

    const session = await app.context.newCDPSession(app.page);
    const { origin } = new URL(app.url);
    await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'indexeddb' });
    await app.see(/^Storage was cleared/);
    await app.see('Saved');
    await app.forceQuit();
    await app.press('Ruin');
    await app.see('2 blocks');
    assert.equal(await app.page.getByText('damaged').count(), 0);
    await app.press('Undo');
    await app.see('1 block');
});
