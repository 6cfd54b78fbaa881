import assert from 'node:assert/strict';

import { contentsOf, openBoxes } from './projects.js';
import { assertSoundSurface } from './pushedSurface.js';
import { randomSculpt } from './pushes.js';
import { seededRandom } from './random.js';

/** Checks the surface after each of a seed's edits, then undoes and redoes them all. */
export function checkSculptSequence(seed, edits) {
    const random = seededRandom(seed);
    const min = [0, 1, 2].map(() => random.pick([0, -1, -2, 30, 31, -33]));
    const max = min.map((low) => low + random.between(1, 3));
    const model = openBoxes([min, max]);
    const { document, project } = model;
    const start = contentsOf(project);
    for (let edit = 0; edit < edits; edit++) {
        const steps = document.history.cursor;
        randomSculpt(model, random, { min, max });
        if (document.history.cursor > steps)
            assertSoundSurface(model, `(seed ${seed}, edit ${edit})`);
    }
    const end = contentsOf(project);
    while (document.undo());
    assert.deepEqual(contentsOf(project), start, `undoing seed ${seed}`);
    while (document.redo());
    assert.deepEqual(contentsOf(project), end, `redoing seed ${seed}`);
}
