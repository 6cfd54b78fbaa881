import { useEditorStore } from '../../../data/store/editorStore.js';
import { mirrorAxes, useMirrorStore } from '../../../data/store/mirrorStore.js';
import { showToast } from '../../../data/store/toastStore.js';
import { mirrorEdit } from '../../../engine/mirror/mirrorEdit.js';
import { runJob } from '../runJob.js';
import { showArrow, withHeightArrow } from './heightArrow.js';
import { rectangleGesture } from './rectangle.js';

/**
 * What sets Place or Erase apart.
 *
 * @typedef {object} BoxRules
 * @property {string} kind - Names its undo step.
 * @property {number[]} colour - Of its outline.
 * @property {Function} command - The job `(edit, objectId, box)`.
 * @property {(edit) => string} [objectFor] - Gives the object's id, if that is not the start's.
 * @property {(objectId: string) => void} [onDone]
 */

function commit(stage, rules, start, box, isHeld) {
    const { kind, colour, command, objectFor = () => start.objectId, onDone } = rules;
    const { tool } = useEditorStore.getState();

    function* job(edit) {
        const objectId = objectFor(edit);
        const fill = () => command(edit, objectId, box);
        return { objectId, notice: yield* mirrorEdit(edit, objectId, mirrorAxes(), fill) };
    }

    runJob(kind, job, ({ objectId, notice }) => {
        useMirrorStore.setState({ objectId });
        if (notice) showToast(notice);
        onDone?.(objectId);
        // A long job may end in another tool, which would not keep the arrow true.
        if (!isHeld || useEditorStore.getState().tool !== tool) return;
        const { axis, sign } = start;
        showArrow(stage.document.project, { kind, colour, command, objectId, box, axis, sign });
    });
}

/** The gesture of Place and Erase from a RectangleStart, or null: a tap, a rectangle or its arrow. */
export function boxGesture(stage, origin, start, rules) {
    const onCommit = (box, isHeld) => commit(stage, rules, start, box, isHeld);
    const own = start && rectangleGesture(stage, start, rules.colour, onCommit);
    return withHeightArrow(stage, origin, own);
}
