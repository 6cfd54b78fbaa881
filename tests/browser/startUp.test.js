import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openApp } from '../support/browser.js';

test('the build starts from a sub-folder with its font, pictures and Skia', async (t) => {
    const app = await openApp({ test: t });
    const fonts = await app.page.evaluate(() =>
        [...document.fonts].map(({ family, status }) => [family, status]),
    );
    assert.deepEqual(fonts, [['PressStart2P', 'loaded']]);
    assert.equal(
        await app.page.evaluate(() => typeof globalThis.CanvasKit.MakeSurface),
        'function',
    );
    await app.page.waitForFunction(
        () => document.images.length > 0 && [...document.images].every((at) => at.naturalWidth > 0),
    );
});

test('the harness keeps storage over a force-quit, and fails on a console warning', async () => {
    const app = await openApp();
    try {
        await app.page.evaluate(async () => {
            await (await caches.open('kept')).put('note', new Response('before'));
            addEventListener('pagehide', () => localStorage.setItem('warned', 'yes'));
        });
        await app.forceQuit();
        const found = await app.page.evaluate(async () => [
            await (await caches.match('note')).text(),
            localStorage.getItem('warned'),
        ]);
        assert.deepEqual(found, ['before', null]);
        await app.page.evaluate(() => console.warn('on purpose'));
    } finally {
        await assert.rejects(app.close(), /on purpose/);
    }
});
