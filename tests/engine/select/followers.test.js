import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as selected from '../../../engine/blocks/blockSelection.js';
import { boxMask } from '../../../engine/blocks/mask.js';
import { flipInPlace, translation, turnInPlace } from '../../../engine/geometry/orientation.js';
import { runToEnd } from '../../../engine/jobs.js';
import { MATERIALS } from '../../../engine/project/palette.js';
import { volumeOf } from '../../../engine/project/project.js';
import { Refusal } from '../../../engine/Refusal.js';
import { openPart } from '../../support/blockModel.js';
import { contentsOf } from '../../support/projects.js';
import { seededRandom } from '../../support/random.js';
import { randomAction } from '../../support/randomActions.js';
import { mirrorScene } from '../../support/sceneMirror.js';
import { restart, storeAndOpen } from '../../support/storage.js';

/** Does a few things to some selected blocks in one edit, showing each as a drag does. */
function arrangeBlocks(document, random) {
    const { project } = document;
    const objectId = random.pick([...project.objects.keys()]);
    const cell = () => [0, 1, 2].map(() => random.between(-2, 1));
    const mask = runToEnd(boxMask(volumeOf(project, objectId), { min: cell(), max: [9, 9, 9] }));
    let blocks = runToEnd(selected.selectBlocks(objectId, mask));
    const handle = document.begin('blocks');
    try {
        for (let count = random.between(1, 3); count > 0 && blocks?.mask; count--) {
            const [command, argument] = random.pick([
                [selected.moveBlocks, translation(cell())],
                [selected.moveBlocks, flipInPlace(blocks.bounds, random.between(0, 2))],
                [selected.moveBlocks, turnInPlace(blocks.bounds, random.between(0, 2))],
                [selected.duplicateBlocks, translation(cell())],
                [
                    selected.recolourBlocks,
                    { rgb: random.between(0, 9) * 0x151703, material: random.pick(MATERIALS) },
                ],
                [selected.splitOffBlocks, 'Part'],
            ]);
            blocks = runToEnd(command(handle.edit, blocks, argument));
            handle.show();
        }
        if (random.next() < 0.8) handle.finish();
    } catch (error) {
        if (!(error instanceof Refusal)) throw error;
    } finally {
        handle.cancel();
    }
}

test('the viewport and the files follow rearranged blocks, among all other edits', async (t) => {
    for (let seed = 1; seed <= 4; seed++) {
        const random = seededRandom(seed);
        const app = await storeAndOpen(openPart(random, [-3, -3, -3]).project);
        const { document, project } = app;
        const start = contentsOf(project);
        const followed = mirrorScene(t, document);
        for (let step = 1; step <= 24; step++) {
            if (random.next() < 0.5 && project.objects.size > 0) arrangeBlocks(document, random);
            else randomAction(document, random);
            if (step % 6 !== 0) continue;
            const fresh = mirrorScene(t, document);
            await Promise.all([followed.scene.idle(), fresh.scene.idle()]);
            assert.deepEqual(
                followed.renderChunks(),
                fresh.renderChunks(),
                `seed ${seed}, step ${step}`,
            );
            fresh.scene.dispose();
        }
        await app.handle.close();
        const next = await restart(app.files.contents, app.id);
        assert.deepEqual(contentsOf(next.project), contentsOf(project));
        while (await next.document.undo());
        assert.deepEqual(contentsOf(next.project), start);
        await next.handle.close();
    }
});
