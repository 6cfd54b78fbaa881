import { beginLiveEdit } from '../../../engine/history/liveEdit.js';
import { makeSymmetric } from '../../../engine/mirror/makeSymmetric.js';
import { mirrorEdit, mirrorStep } from '../../../engine/mirror/mirrorEdit.js';
import { centrePlanes, movePlane } from '../../../engine/mirror/planes.js';
import { erasing } from '../../../engine/sculpt/erase.js';
import { keepSquare, placedBox } from '../../../engine/sculpt/keepSquare.js';
import { placing } from '../../../engine/sculpt/place.js';
import { createBrushStroke, smoothingBrush, squaringBrush } from '../../../engine/smooth/brush.js';
import { smoothAll } from '../../../engine/smooth/smoothAll.js';
import { addObject } from '../../../engine/tree/objects.js';
import { changeObject } from '../../../engine/tree/records.js';
import { DRAG_MODES, randomHit } from '../randomDrags.js';

// Past this an object is not extruded, so that the checks stay quick.
const MOST_BLOCKS = 120;

function boxEdit(kind, command) {
    return (model) => {
        const { objectId, random, axes, someCell, run } = model;
        const min = someCell().map((at) => at + random.between(-1, 1));
        const box = { min, max: min.map((low) => low + random.between(1, 2)) };
        run(kind, (edit) => mirrorEdit(edit, objectId, axes, () => command(edit, box, model)));
    };
}

/** Previews some steps of the job `command(edit, step)` as a drag does, and mostly commits the last. */
function dragThrough({ document, random }, kind, command, start, steps) {
    const live = beginLiveEdit(document, kind, command, { start, onRefusal() {} });
    steps.forEach(live.show);
    if (random.next() < 0.9) live.commit();
    document.flush();
}

const push = (mode) => (model) => {
    const { project, objectId, random, axes, cells } = model;
    const hit = randomHit(model, random);
    const drag = hit && DRAG_MODES[mode](project, random, hit, axes);
    if (!drag) return;
    const { command, start } = drag;
    const last = mode === 'extrude' && cells.length > MOST_BLOCKS ? -1 : drag.step;
    const mirrored = (edit, step) => mirrorStep(edit, objectId, axes, command, { step, start });
    dragThrough(model, mode, mirrored, start, [start + Math.sign(last - start), last]);
};

function smooth(model) {
    const { project, objectId, random, axes, someCell, run } = model;
    if (random.next() < 0.2) return run('smooth', (edit) => smoothAll(edit, objectId));
    const brush = random.pick([smoothingBrush, smoothingBrush, squaringBrush]);
    const stroke = createBrushStroke(project, objectId, brush, axes);
    const somePoint = () => someCell().map((low) => low + random.between(0, 4) / 4);
    const counts = [0, 1].map(() => stroke.add(somePoint(), 1.6));
    return dragThrough(model, 'smooth', stroke.apply, 0, counts);
}

function symmetry({ objectId, random, axes, run }) {
    const sides = [0, 1, 2].map(() => random.pick([-1, 1]));
    run('symmetry', (edit) => makeSymmetric(edit, objectId, axes.length > 0 ? axes : [0], sides));
}

function mirrorPlane({ objectId, random, someCell, run }) {
    const axis = random.between(0, 2);
    run('mirrorPlane', (edit) =>
        random.next() < 0.5
            ? centrePlanes(edit, objectId, [axis])
            : movePlane(edit, objectId, axis, 2 * someCell()[axis] + random.between(0, 2)),
    );
}

function keepLastSquare({ document: { history }, project, run }) {
    const patch = history.patches[history.cursor - 1];
    if (patch?.kind !== 'place' || placedBox(patch) === null) return;
    const { layerId, position, rotation, scale } = project.objects.get(patch.chunks[0].objectId);
    run('keepSquare', (edit) => {
        const twinId = addObject(edit, layerId, 'Square');
        changeObject(edit, twinId, { position, rotation, scale });
        return keepSquare(edit, twinId, [patch]);
    });
}

export const SHAPING = {
    place: boxEdit('place', (edit, box, { objectId, someColour }) =>
        placing(edit, objectId, box, edit.colourIndex(someColour())),
    ),
    keepSquare: keepLastSquare,
    erase: boxEdit('erase', (edit, box, { objectId }) => erasing(edit, objectId, box)),
    nudge: push('nudge'),
    slope: push('slope'),
    extrude: push('extrude'),
    smooth,
    symmetry,
    mirrorPlane,
};
