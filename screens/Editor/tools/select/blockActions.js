import { activateObject, togglePopover } from '../../../../data/store/editorStore.js';
import { BLOCKS_STEP, setBlocks, useSelectStore } from '../../../../data/store/selectStore.js';
import { attempt, showToast } from '../../../../data/store/toastStore.js';
import { currentColour, noteColourUsed } from '../../../../data/store/toolStore.js';
import {
    duplicateBlocks,
    moveBlocks,
    recolourBlocks,
    removeSelectedBlocks,
    splitOffBlocks,
} from '../../../../engine/blocks/blockSelection.js';
import { flipInPlace, translation, turnInPlace } from '../../../../engine/geometry/orientation.js';
import { boxSize } from '../../../../engine/project/bounds.js';
import { ownAxis, transformOf } from '../../../../engine/project/transform.js';
import { Refusal } from '../../../../engine/Refusal.js';
import { alongAxis } from '../../../../engine/vector.js';
import { runJob } from '../../runJob.js';
import { nextObjectName } from '../../treeEdits.js';
import { footOf, stepFrom } from './copyStep.js';
import { named } from './objectActions.js';
import { axisAcross } from './screenAxis.js';

export function chosenBlocks() {
    const { blocks } = useSelectStore.getState();
    if (blocks === null) throw new Refusal('select.noBlocks');
    return blocks;
}

/** Takes the selection that a step has left. Its original stays the one that it had. */
export function keepBlocks(blocks, { copiedFrom }) {
    setBlocks(blocks && { copiedFrom, ...blocks });
    if (blocks?.cornersChanged) showToast('select.cornersChanged');
}

/** Runs the job `command(edit, blocks, ownAxisOf)`, which gives the selection afterwards. */
export function changeBlocks(command) {
    function* job(edit) {
        const blocks = chosenBlocks();
        const transform = transformOf(edit.project.objects.get(blocks.objectId));
        return [yield* command(edit, blocks, (axis) => ownAxis(transform, axis)), blocks];
    }
    runJob(BLOCKS_STEP, job, (change) => keepBlocks(...change));
}

function duplicate(stage) {
    changeBlocks(function* (edit, blocks, ownAxisOf) {
        const { bounds, copiedFrom = footOf(bounds) } = blocks;
        let offset = stepFrom(copiedFrom, bounds);
        if (offset === null) {
            const across = axisAcross(stage.camera());
            const { axis, sign } = ownAxisOf(across.axis);
            offset = alongAxis(axis, across.sign * sign * boxSize(bounds)[axis]);
        }
        return {
            ...(yield* duplicateBlocks(edit, blocks, translation(offset))),
            copiedFrom: footOf(bounds),
        };
    });
}

function split({ document }) {
    const command = (edit) => splitOffBlocks(edit, chosenBlocks(), nextObjectName(edit.project));
    runJob(BLOCKS_STEP, command, (id) => {
        activateObject(id);
        showToast('select.madeObject', named(document.project, id));
    });
}

export function recolour() {
    changeBlocks((edit, blocks) => recolourBlocks(edit, blocks, currentColour()));
    noteColourUsed();
}

/** By the id of each button of the bar, what it does. `Palette` is the popover for Recolour. */
export const blockActions = (Palette) => ({
    duplicate,
    flip: (stage) =>
        changeBlocks((edit, blocks, ownAxisOf) => {
            const { axis } = ownAxisOf(axisAcross(stage.camera()).axis);
            return moveBlocks(edit, blocks, flipInPlace(blocks.bounds, axis));
        }),
    turn: () =>
        changeBlocks((edit, blocks, ownAxisOf) => {
            const { axis, sign } = ownAxisOf(1);
            return moveBlocks(edit, blocks, turnInPlace(blocks.bounds, axis, sign));
        }),
    remove: () => changeBlocks(removeSelectedBlocks),
    recolour: () => attempt(chosenBlocks) && togglePopover(Palette),
    split,
});
