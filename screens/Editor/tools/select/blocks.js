import { selectActiveObject, useEditorStore } from '../../../../data/store/editorStore.js';
import { BLOCKS_STEP, setBlocks, useSelectStore } from '../../../../data/store/selectStore.js';
import { blocksBox, moveBlocks, selectBlocks } from '../../../../engine/blocks/blockSelection.js';
import { joinedMask } from '../../../../engine/blocks/joinedMask.js';
import {
    BLOCK_LIMIT,
    checkBlockCount,
    colourMask,
    maskDifference,
    maskUnion,
} from '../../../../engine/blocks/mask.js';
import { translation } from '../../../../engine/geometry/orientation.js';
import { asPart, runToEnd } from '../../../../engine/jobs.js';
import { blocksInside } from '../../../../engine/picking/frustum.js';
import { objectsInView, volumeOf } from '../../../../engine/project/project.js';
import { storedShape } from '../../../../engine/project/shape.js';
import { ownAxis, transformOf } from '../../../../engine/project/transform.js';
import { Refusal } from '../../../../engine/Refusal.js';
import { alongAxis } from '../../../../engine/vector.js';
import { runJob } from '../../runJob.js';
import { buildableObjects } from '../buildableObjects.js';
import { blockActions, changeBlocks, chosenBlocks, keepBlocks } from './blockActions.js';
import BlocksOverlay from './BlocksOverlay.js';
import { selectGesture } from './gesture.js';
import { named } from './objectActions.js';
import RecolourPopover from './RecolourPopover.js';

/** A larger selection stays where it is until the drag ends, and only its highlight moves. */
const MOST_MOVED_LIVE = { blocks: 2048, chunks: 8 };

/** Runs the job `find()`, which gives an object's id and a mask, and combines that with the selection. */
function choose(find) {
    function* job({ project }) {
        const { blocks, combine } = useSelectStore.getState();
        const [objectId, found] = yield* asPart(
            find(project, combine === 'replace' ? null : blocks),
            0,
            0.8,
        );
        if (combine === 'replace' || blocks === null) {
            return combine === 'take' ? null : yield* asPart(selectBlocks(objectId, found), 0.8, 1);
        }
        if (objectId !== blocks.objectId)
            throw new Refusal('select.otherObject', named(project, objectId));
        const combined = (combine === 'add' ? maskUnion : maskDifference)(blocks.mask, found);
        return yield* asPart(selectBlocks(objectId, yield* asPart(combined, 0.8, 0.9)), 0.9, 1);
    }
    runJob(BLOCKS_STEP, job, setBlocks);
}

function tap(stage, hit) {
    const { combine, byColour } = useSelectStore.getState();
    if (hit === null) {
        if (combine === 'replace') setBlocks(null);
        return;
    }
    const { objectId, cell } = hit;
    choose(function* (project) {
        const mask = yield* byColour
            ? colourMask(
                  volumeOf(project, objectId),
                  storedShape(project, objectId).colour(...cell),
              )
            : joinedMask(project, objectId, cell, { limit: BLOCK_LIMIT });
        if (mask === null) checkBlockCount(Infinity);
        return [objectId, mask];
    });
}

/** The box takes from one object: that of the selection, at its middle, the active one, or any. */
const enclose = (stage, frustum, centre) =>
    choose(function* (project, kept) {
        const all = buildableObjects(project);
        const likely = [
            stage.pick(centre, all)?.objectId,
            useEditorStore.getState().activeObjectId,
        ];
        for (const object of kept
            ? objectsInView(project, [kept.objectId])
            : [...objectsInView(project, likely), ...all]) {
            const mask = yield* blocksInside(project, object, frustum);
            if (mask.size > 0) return [object.id, mask];
        }
        return [kept?.objectId, new Map()];
    });

function beginMove({ document }, worldAxis) {
    const blocks = chosenBlocks();
    const transform = transformOf(document.project.objects.get(blocks.objectId));
    const { axis, sign } = ownAxis(transform, worldAxis);
    const by = (steps) => translation(alongAxis(axis, sign * steps));
    const stepSize = transform.scale;
    const showShift = (steps) =>
        useSelectStore.setState({ shift: alongAxis(worldAxis, steps * stepSize) });
    if (blocks.count > MOST_MOVED_LIVE.blocks || blocks.mask.size > MOST_MOVED_LIVE.chunks) {
        const finish = (steps) =>
            steps !== 0 && changeBlocks((edit) => moveBlocks(edit, blocks, by(steps)));
        return { stepSize, show: showShift, finish, cancel() {} };
    }
    const drag = document.begin(BLOCKS_STEP, { tentative: true });
    let [moved, movedBy, refusal] = [blocks, 0, null];
    return {
        stepSize,
        show(steps) {
            drag.edit.claim(blocks.objectId);
            showShift(steps);
            try {
                moved = runToEnd(moveBlocks(drag.edit, moved, by(steps - movedBy)));
                [movedBy, refusal] = [steps, null];
                drag.show();
            } catch (error) {
                // The drag may yet go on to a place where the blocks fit.
                if (!(error instanceof Refusal)) throw error;
                refusal = error;
            }
        },
        finish() {
            if (refusal !== null) throw refusal;
            if (!drag.isOpen()) return;
            drag.finish();
            keepBlocks(moved, blocks);
        },
        cancel: drag.cancel,
    };
}

export default {
    id: 'blocks',
    name: 'select.modes.blocks',
    hint() {
        const { combine, byColour, blocks } = useSelectStore.getState();
        if (combine !== 'replace') return [`select.hints.${combine}`];
        if (blocks === null) return [byColour ? 'select.hints.colour' : 'select.hints.part'];
        return ['select.hints.blocks', { count: blocks.count }];
    },
    enter: selectActiveObject,
    targets: buildableObjects,
    gesture: selectGesture({
        box: (project) => blocksBox(project, useSelectStore.getState().blocks),
        tap,
        enclose,
        beginMove,
    }),
    actions: blockActions(RecolourPopover),
    canAct: () => useSelectStore.getState().blocks !== null,
    takesColours: true,
    Overlay: BlocksOverlay,
};
