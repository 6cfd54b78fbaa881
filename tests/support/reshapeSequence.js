import assert from 'node:assert/strict';

import { runToEnd } from '../../engine/jobs.js';
import { mirrorStep } from '../../engine/mirror/mirrorEdit.js';
import { mirrorSpans } from '../../engine/mirror/planes.js';
import { volumeOf } from '../../engine/project/project.js';
import { toWorld, transformOf } from '../../engine/project/transform.js';
import { fillBox } from '../../engine/project/volume.js';
import { Refusal } from '../../engine/Refusal.js';
import { toggleCutTarget } from '../../engine/tree/cutters.js';
import { addObject } from '../../engine/tree/objects.js';
import { changeObject } from '../../engine/tree/records.js';
import { add } from '../../engine/vector.js';
import { contentsOf, openBoxes, storedCells } from './projects.js';
import { assertSoundSurface } from './pushedSurface.js';
import { seededRandom } from './random.js';
import { DRAG_MODES, randomHit } from './randomDrags.js';
import { assertSymmetric } from './symmetry.js';

/** A box over chunk borders, painted at top and bottom, which may be turned and may have a corner cut away. */
function randomModel(random) {
    const min = [0, 1, 2].map(() => random.pick([0, -2, 29, 31, -34]));
    const max = min.map((low) => low + random.between(2, 5));
    const model = openBoxes([min, max]);
    const { document, project, objectId, grey } = model;
    const rotation = [0, 1, 2].map(() => random.pick([0, 0, 1, 2, 3]));
    document.run('set up', (edit) => {
        changeObject(edit, objectId, { rotation });
        const tile = new Uint16Array(256).fill(edit.colourIndex({ rgb: 0xff0000 }));
        for (const [x, y, z] of storedCells(model)) {
            if (y === max[1] - 1) edit.setTile(objectId, x, y, z, 2, tile);
            if (y === min[1]) edit.setTile(objectId, x, y, z, 3, tile);
        }
        if (random.next() > 0.3) return;
        const cutterId = addObject(edit, project.layerOrder[0], 'Cutter');
        const corner = toWorld(transformOf(project.objects.get(objectId)), min);
        fillBox(
            volumeOf(project, cutterId),
            add(corner, [-1, -1, -1]),
            add(corner, [1, 1, 1]),
            grey,
        );
        toggleCutTarget(edit, cutterId, objectId);
    });
    return model;
}

/**
 * Drags a seed's model in random modes, with Mirror half of the time. It checks the surface and the
 * symmetry after each drag, then undoes and redoes them all. Gives how many changed anything.
 */
export function checkReshapeSequence(seed, drags) {
    const random = seededRandom(seed);
    const model = randomModel(random);
    const { document, project, objectId } = model;
    const axes = random.pick([[], [], [], [], [0], [1], [2], [0, 2], [0, 1, 2]]);
    const spans = mirrorSpans(project, objectId);
    const [start, firstStep] = [contentsOf(project), document.history.cursor];
    for (let count = 0; count < drags; count++) {
        const mode = random.pick(['slope', 'slope', 'extrude', 'nudge']);
        const hit = randomHit(model, random);
        const drag = hit && DRAG_MODES[mode](project, random, hit, axes);
        if (!drag) continue;
        try {
            document.run(mode, (edit) =>
                runToEnd(mirrorStep(edit, objectId, axes, drag.command, drag)),
            );
        } catch (error) {
            if (!(error instanceof Refusal)) throw error;
        }
        const message = `(seed ${seed}, drag ${count}, ${mode})`;
        assertSoundSurface(model, message);
        for (const axis of axes) assertSymmetric(model, axis, spans[axis], message);
    }
    const [end, changes] = [contentsOf(project), document.history.cursor - firstStep];
    while (document.history.cursor > firstStep) document.undo();
    assert.deepEqual(contentsOf(project), start, `undoing seed ${seed}`);
    while (document.redo());
    assert.deepEqual(contentsOf(project), end, `redoing seed ${seed}`);
    return changes;
}
