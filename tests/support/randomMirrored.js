import assert from 'node:assert/strict';

import { runToEnd } from '../../engine/jobs.js';
import { makeSymmetric } from '../../engine/mirror/makeSymmetric.js';
import { mirrorSpans } from '../../engine/mirror/planes.js';
import { FACE_NORMALS } from '../../engine/project/lattice.js';
import { cutShape } from '../../engine/project/shape.js';
import { Refusal } from '../../engine/Refusal.js';
import { createBrushStroke, smoothingBrush, squaringBrush } from '../../engine/smooth/brush.js';
import { smoothAll } from '../../engine/smooth/smoothAll.js';
import { toggleCutTarget } from '../../engine/tree/cutters.js';
import { addObject } from '../../engine/tree/objects.js';
import { changeObject } from '../../engine/tree/records.js';
import { add } from '../../engine/vector.js';
import { contentsOf, openBoxes, storedCells } from './projects.js';
import { assertSoundSurface } from './pushedSurface.js';
import { cellBox, extrudeFace, place, randomSculpt, slope } from './pushes.js';
import { seededRandom } from './random.js';
import { assertSymmetric, withMirror } from './symmetry.js';

// Three chunk borders pass through every model.
const ORIGIN = [30, -2, -35];
const MOST_BLOCKS = 250;
const FACE_NAMES = ['+x', '-x', '+y', '-y', '+z', '-z'];

function openModel(random, isSymmetric, axes) {
    const box = { min: ORIGIN, max: ORIGIN.map((low) => low + random.between(3, 5)) };
    const model = openBoxes([box.min, box.max]);
    const { document, project, objectId } = model;
    for (let count = 0; count < 8; count++) randomSculpt(model, random, box);
    const cells = storedCells(model);
    document.run('paint', (edit) => {
        const texels = () =>
            Uint16Array.from({ length: 256 }, (_, at) =>
                at % 7 ? 0 : edit.colourIndex({ rgb: at % 3 }),
            );
        for (let count = 0; count < 6; count++)
            edit.setTile(objectId, ...random.pick(cells), count, texels());
    });
    if (isSymmetric)
        document.run('symmetry', (edit) =>
            runToEnd(makeSymmetric(edit, objectId, axes, [1, -1, 1])),
        );
    const rotation = [0, 0, 0].map(() => random.between(0, 3));
    document.run('tree', (edit) => changeObject(edit, objectId, { rotation }));
    if (random.next() < 0.4) {
        const cutterId = document.run('tree', (edit) =>
            addObject(edit, project.layerOrder[0], 'Cutter'),
        );
        place({ ...model, objectId: cutterId }, cellBox(random.pick(cells)));
        document.run('cut', (edit) => {
            changeObject(edit, cutterId, { rotation });
            toggleCutTarget(edit, cutterId, objectId);
        });
    }
    return { ...model, box };
}

/** One random use of Place, Erase or a mode of Push, with Mirror on. */
function randomReshape(model, random, axes) {
    const { document, project, objectId } = model;
    const mirrored = withMirror(model, axes);
    const { has } = cutShape(project, objectId);
    const cells = storedCells(model).filter((at) => has(...at));
    const cell = random.pick(cells);
    const open = cell ? FACE_NAMES.filter((_, face) => !has(...add(cell, FACE_NORMALS[face]))) : [];
    const face = random.pick(open);
    const beside = random.pick(open.filter((name) => name[1] !== face[1]));
    const choice = random.next();
    if (choice < 0.2 && beside) {
        const drag = random.pick([face, beside])[1] + random.between(1, 4);
        slope(mirrored, cell, face + beside, drag, {
            run: random.between(1, 4),
            reach: random.pick(['one', 'all', 'ring']),
        });
    } else if (choice < 0.4 && face) {
        extrudeFace(
            mirrored,
            cell,
            face,
            random.between(-2, cells.length > MOST_BLOCKS ? -1 : 2),
            random.pick(['one', 'all']),
        );
    } else if (choice < 0.5 && cell) {
        const stroke = createBrushStroke(
            project,
            objectId,
            random.pick([smoothingBrush, squaringBrush]),
            axes,
        );
        const count = stroke.add(
            cell.map((low) => low + random.between(0, 4) / 4),
            1.6,
        );
        document.run('smooth', (edit) => runToEnd(stroke.apply(edit, count)));
    } else if (choice < 0.53) document.run('smooth', (edit) => runToEnd(smoothAll(edit, objectId)));
    else randomSculpt(mirrored, random, model.box);
}

/**
 * Makes a seed's mirrored edits on a turned, perhaps cut, model. After each the surface must be sound,
 * a symmetric model must still be, and undo must be exact. Gives how many changed something.
 */
export function checkMirroredSequence(seed, edits) {
    const random = seededRandom(seed);
    const axes = random.pick([[0], [0], [1], [2], [0, 2], [0, 1, 2]]);
    const isSymmetric = seed % 3 > 0;
    const model = openModel(random, isSymmetric, axes);
    const { document, project, objectId } = model;
    const spans = mirrorSpans(project, objectId);
    let changes = 0;
    for (let step = 0; step < edits; step++) {
        const message = `seed ${seed}, step ${step}`;
        const [before, cursor] = [contentsOf(project), document.history.cursor];
        try {
            randomReshape(model, random, axes);
        } catch (error) {
            if (!(error instanceof Refusal)) throw error;
        }
        if (document.history.cursor > cursor) {
            changes++;
            assertSoundSurface(model, message);
            for (const axis of isSymmetric ? axes : [])
                assertSymmetric(model, axis, spans[axis], message);
            document.undo();
        }
        assert.deepEqual(contentsOf(project), before, message);
        document.redo();
    }
    return changes;
}
