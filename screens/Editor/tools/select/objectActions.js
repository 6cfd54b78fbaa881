import { selectObjects, useEditorStore } from '../../../../data/store/editorStore.js';
import { useSelectStore } from '../../../../data/store/selectStore.js';
import { showToast } from '../../../../data/store/toastStore.js';
import { asPart, overItems } from '../../../../engine/jobs.js';
import { boxSize } from '../../../../engine/project/bounds.js';
import { isInView } from '../../../../engine/project/project.js';
import { Refusal } from '../../../../engine/Refusal.js';
import { duplicateObjects } from '../../../../engine/tree/duplicate.js';
import { flipObjects } from '../../../../engine/tree/flip.js';
import { mergeObjects } from '../../../../engine/tree/merge.js';
import { deleteObjects } from '../../../../engine/tree/objects.js';
import { measureObjects, moveObjects, turnObjects } from '../../../../engine/tree/placement.js';
import { alongAxis, subtract } from '../../../../engine/vector.js';
import { runJob } from '../../runJob.js';
import { footOf, stepFrom } from './copyStep.js';
import { axisAcross } from './screenAxis.js';

const COPY_GAP = 1;

export const named = (project, id) => ({ name: project.objects.get(id).name });

/** The selected objects that Select acts on: those in view, with any hidden cutters that go along. */
export function chosenIds(project) {
    const { selection } = useEditorStore.getState();
    const isSeen = (id) => isInView(project, project.objects.get(id));
    if (selection.length === 0) throw new Refusal('select.noObjects');
    if (!selection.some(isSeen)) throw new Refusal('editor.hidden', named(project, selection[0]));
    return selection.filter((id) => isSeen(id) || project.objects.get(id).isCutter);
}

function* boxOf(project, ids) {
    const box = yield* asPart(measureObjects(project, ids), 0, 0);
    if (box === null) throw new Refusal('select.emptyObject', named(project, ids[0]));
    return box;
}

/** Runs the job `command(edit, ids, box)` on the selected objects, which must have blocks. */
const arrange = (command, onDone) =>
    runJob(
        'objects',
        function* (edit) {
            const ids = chosenIds(edit.project);
            return yield* command(edit, ids, yield* boxOf(edit.project, ids));
        },
        onDone,
    );

/** How far the selection has come from its original if it is the last copy; or else, beside it. */
function copyOffset(stage, box) {
    const { lastCopy } = useSelectStore.getState();
    const isLastCopy = lastCopy?.ids === useEditorStore.getState().selection;
    const step = isLastCopy ? stepFrom(lastCopy.copiedFrom, box) : null;
    if (step !== null) return step;
    const { axis, sign } = axisAcross(stage.camera());
    return alongAxis(axis, sign * (Math.ceil(boxSize(box)[axis]) + COPY_GAP));
}

function duplicate(stage) {
    function* command(edit, originals, box) {
        const offset = copyOffset(stage, box);
        const ids = yield* duplicateObjects(edit, originals, offset);
        return { ids, copiedFrom: subtract(footOf(yield* boxOf(edit.project, ids)), offset) };
    }
    return arrange(command, (lastCopy) => {
        selectObjects(lastCopy.ids);
        useSelectStore.setState({ lastCopy });
    });
}

function merge() {
    function* command(edit, chosen) {
        // A box or a copy brings cutters along. They stay as they are, and cut what is merged.
        const solids = chosen.filter((id) => !edit.project.objects.get(id).isCutter);
        const ids = solids.length > 1 ? solids : chosen;
        if (ids.length < 2) throw new Refusal('select.oneObject');
        const { activeObjectId } = useEditorStore.getState();
        const targetId = ids.includes(activeObjectId) ? activeObjectId : ids[0];
        const cornersChanged = yield* mergeObjects(
            edit,
            targetId,
            ids.filter((id) => id !== targetId),
        );
        return [
            cornersChanged ? 'select.cornersChanged' : 'select.merged',
            named(edit.project, targetId),
        ];
    }
    return arrange(command, (toast) => showToast(...toast));
}

export const moveAll = (ids, offset) =>
    runJob('move', (edit) => overItems(ids, (id) => moveObjects(edit, [id], offset)));

/** By the id of each button of the bar, what it does. */
export const OBJECT_ACTIONS = {
    duplicate,
    flip: (stage) =>
        arrange((edit, ids) => flipObjects(edit, ids, axisAcross(stage.camera()).axis)),
    turn: () => arrange((edit, ids) => turnObjects(edit, ids, 1)),
    // Nothing is selected afterwards, so that a second tap deletes no more.
    remove: () =>
        runJob(
            'delete',
            (edit) => deleteObjects(edit, chosenIds(edit.project)),
            () => selectObjects([]),
        ),
    merge,
};
