import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readVoxPlainly } from '../support/blockReaders.js';
import { openApp } from '../support/browser.js';
import { assertNear, assertValidGlb } from '../support/exportChecks.js';
import { readGlb, readObjZip } from '../support/exportReaders.js';
import { boxRound } from '../support/triangles.js';
import {
    filledModel,
    fromCorner,
    importVox,
    palette,
    voxFile,
    worldBlocks,
} from '../support/voxFiles.js';

/** A full box in three colours. */
function boxFile(size) {
    const colourAt = (x, y, z) => 1 + (((x + size[0] * (y + size[1] * z)) % 7) % 3);
    return voxFile(filledModel(size, colourAt), palette([0xc02010, 0x808080, 0x1040e0]));
}

async function openExport(options, bytes) {
    const app = await openApp(options);
    await app.chooseFile('Import .vox', { name: 'Crate.vox', bytes });
    await app.press('Export');
    return app;
}

async function chooseFormat(app, name) {
    await app.pressInMenu('Format', name);
    await app.see(`${name} (change)`);
}

const sizeOf = ({ objects }) => boxRound(objects[0].triangles).size;

test('a 10-block cube exports as a GLB of one metre, and settings are remembered', async (t) => {
    const app = await openExport({ test: t }, boxFile([10, 10, 10]));
    await app.see('Size: 1 x 1 x 1 m');
    await app.see('Crate.glb will hold: Object 1');
    const glb = await app.download('Save file');
    assert.equal(glb.name, 'Crate.glb');
    await assertValidGlb(glb.bytes);
    assertNear(sizeOf(readGlb(glb.bytes)), [1, 1, 1]);
    assert.match(readGlb(glb.bytes).json.asset.generator, / \d+\.\d+\.\d+$/);

    await app.press('Selection');
    await app.see('Crate.glb will hold: Object 1');
    await app.press('Whole project');
    await app.fill('Voxel size', '0');
    await app.see('Enter a size from 0.0001 to 1000');
    await app.fill('Voxel size', '0,25');
    await app.see('Size: 2.5 x 2.5 x 2.5 m');
    await chooseFormat(app, 'OBJ');
    await app.press('Z-up');
    await app.press('Back');
    await app.button('Place').waitFor();

    await app.press('Back');
    await app.createProject('Other');
    await app.press('Export');
    assert.equal(await app.field('Voxel size').inputValue(), '0.25');
    await app.fill('Voxel size', '0.1');
    await app.field('Voxel size').press('Enter');

    await app.reload();
    await app.press('Crate');
    await app.press('Export');
    const obj = readObjZip((await app.download('Save file')).bytes);
    const { min, max } = boxRound(obj.objects[0].triangles);
    assertNear([min, max], [-1.25, -1.25, 0, 1.25, 1.25, 2.5]);

    await chooseFormat(app, 'GLB');
    assert.equal(await app.button('Y-up').getAttribute('aria-pressed'), 'true');
});

test('a .vox of three colours comes back the same, by touch on a phone', async (t) => {
    const input = boxFile([2, 3, 5]);
    const app = await openExport({ test: t, size: 'phone', touch: true }, input);
    await chooseFormat(app, 'VOX');
    await app.see('Size: 2 x 3 x 5 blocks');
    const { name, bytes } = await app.download('Save file');
    assert.equal(name, 'Crate.vox');
    const { sizes, blocks } = readVoxPlainly(bytes);
    assert.deepEqual(sizes, [[2, 3, 5]]);
    assert.deepEqual(fromCorner(blocks), fromCorner(worldBlocks(importVox(input).project)));
});

test('Cancel stops an export with no file, and the next one runs', async (t) => {
    const app = await openExport({ test: t }, boxFile([2, 3, 5]));
    const names = [];
    app.page.on('download', (download) => names.push(download.suggestedFilename()));
    // With time racing, each step of the job fills a slice, so a small export lasts seconds.
    await app.page.evaluate(() => {
        const { now } = Date;
        let ahead = 0;
        Date.now = () => now() + (ahead += 20);
        const { setTimeout } = window;
        window.setTimeout = (work, ms = 100) => setTimeout(work, ms);
        window.restoreTime = () => {
            Date.now = now;
            window.setTimeout = setTimeout;
        };
    });
    await app.press('Save file');
    await app.press('Cancel');
    await app.see('Cancelled');
    await app.page.evaluate(() => window.restoreTime());

    await chooseFormat(app, 'VOX');
    await app.download('Save file');
    assert.deepEqual(names, ['Crate.vox']);
});
