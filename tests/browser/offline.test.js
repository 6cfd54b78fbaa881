import assert from 'node:assert/strict';
import {
    cpSync,
    mkdtempSync,
    readdirSync,
    readFileSync,
    renameSync,
    rmSync,
    writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';

import { writeServiceWorker } from '../../scripts/support/offlineBuild.js';
import { DIST, ensureWebBuild } from '../../scripts/support/webBuild.js';
import { isOrange, openArtist } from '../support/artist.js';

const SCRIPTS = '_expo/static/js/web';

/** Makes the build in `folder` a new one, whose page bears `title` and whose scripts have new names. */
function publishUpdate(folder, title) {
    const scripts = readdirSync(join(folder, SCRIPTS));
    const renamed = (text) =>
        scripts.reduce((all, name) => all.replaceAll(name, title + name), text);
    const rewrite = (path, change) => writeFileSync(path, change(readFileSync(path, 'utf8')));
    for (const name of scripts) {
        rewrite(join(folder, SCRIPTS, name), renamed);
        renameSync(join(folder, SCRIPTS, name), join(folder, SCRIPTS, renamed(name)));
    }
    rewrite(join(folder, 'index.html'), (page) =>
        renamed(page).replace(/<title>[^<]*/, `<title>${title}`),
    );
    writeServiceWorker(folder);
}

/** Looks for an update, as on coming back to the app, and gives the state that it ends in. */
const fetchUpdate = (page) =>
    page.evaluate(async () => {
        const registration = await navigator.serviceWorker.ready;
        document.dispatchEvent(new Event('visibilitychange'));
        await new Promise((resolve) => (registration.onupdatefound = resolve));
        const worker = registration.installing;
        while (!['activated', 'redundant'].includes(worker.state)) {
            await new Promise((resolve) => (worker.onstatechange = resolve));
        }
        return worker.state;
    });

test('from a sub-folder, the build installs, takes updates and starts with no server', async (t) => {
    await ensureWebBuild();
    const build = mkdtempSync(join(tmpdir(), 'voxel-build-'));
    t.after(() => rmSync(build, { recursive: true }));
    cpSync(DIST, build, { recursive: true });
    const artist = await openArtist({ test: t, size: 'phone', build, serviceWorkers: true });
    const { app } = artist;
    await app.page.waitForFunction(() => navigator.serviceWorker.controller);
    const session = await app.context.newCDPSession(app.page);
    const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
    // Every test's window counts as a private one.
    assert.deepEqual(
        installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito'),
        [],
    );
    const { url, errors } = await session.send('Page.getAppManifest');
    assert.deepEqual([url, errors], [`${app.url}manifest.json`, []]);

    publishUpdate(build, 'Torn');
    renameSync(join(build, 'icon-512.png'), join(build, 'late'));
    assert.equal(await fetchUpdate(app.page), 'redundant');
    renameSync(join(build, 'late'), join(build, 'icon-512.png'));
    publishUpdate(build, 'Second');
    assert.equal(await fetchUpdate(app.page), 'activated');
    await app.see(/^An update is ready/);

    // The open page goes on with its own build, whose files the server no longer has.
    app.stopServer();
    const script = await app.page.evaluate(() => document.scripts[0].src);
    assert.equal(await app.page.evaluate(async (at) => (await fetch(at)).status, script), 200);
    await artist.tap([0.5, 0, 0.5]);
    await app.see('1 block');
    await app.see('Saved');
    assert.equal(await app.page.title(), 'Voxel 3D Model Editor');

    await app.forceQuit();
    assert.equal(await app.page.title(), 'Second');
    await app.press('Test');
    await app.see('1 block');
    await app.seePixels((pixels) => isOrange(pixels.at({ x: 422, y: 195 })));
    await app.press('Export');
    assert.equal((await app.download('Save file')).name, 'Test.glb');
    assert.equal(await app.page.evaluate(async () => (await caches.keys()).length), 1);
});
