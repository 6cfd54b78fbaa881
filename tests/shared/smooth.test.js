import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { createDocument } from '../../engine/history/document.js';
import { runToEnd } from '../../engine/jobs.js';
import { smoothAll } from '../../engine/smooth/smoothAll.js';
import { openArtist } from '../support/artist.js';
import { storedCells } from '../support/projects.js';
import { assertSoundSurface, enclosedVolume, surfaceTriangles } from '../support/pushedSurface.js';
import { areaNormal, areaOf } from '../support/triangles.js';
import { importVox } from '../support/voxFiles.js';

const bytesOf = (name) => readFileSync(new URL(`../../../shared/vox/${name}.vox`, import.meta.url));

for (const name of ['beardo', 'crabby', 'pistol', 'alien-bot', 'robo']) {
    test(`${name} smooths to a sound surface, with every block and its volume`, () => {
        const { project } = importVox(bytesOf(name));
        const document = createDocument(project);
        let [blocks, volume, moved] = [0, 0, 0];
        for (const objectId of project.objects.keys()) {
            const model = { project, objectId };
            const cells = storedCells(model);
            moved += document.run('smooth', (edit) => runToEnd(smoothAll(edit, objectId)));
            assertSoundSurface(model);
            assert.deepEqual(storedCells(model), cells);
            blocks += cells.length;
            volume += enclosedVolume(surfaceTriangles(model));
        }
        assert.ok(
            moved > 100 && Math.abs(volume / blocks - 1) < 0.1,
            `${moved} ${volume / blocks}`,
        );
    });
}

for (const size of ['tablet', 'phone']) {
    test(`on a ${size}, three taps make beardo low-poly`, async (t) => {
        const artist = await openArtist({ test: t, size, touch: true, vox: bytesOf('beardo') });
        for (const name of ['Push', 'Smooth', 'Smooth all']) await artist.press(name);
        const { triangles } = await artist.exported();
        const isSloped = ({ points }) =>
            areaNormal(points).filter((part) => Math.abs(part) > 1e-6).length > 1;
        assert.equal(artist.gestures, 3);
        assert.ok(areaOf(triangles.filter(isSloped)) > 0.4 * areaOf(triangles));
    });
}
