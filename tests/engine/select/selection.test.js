import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
    activateLayer,
    activateObject,
    selectObjects,
    showDocument,
    useEditorStore,
} from '../../../data/store/editorStore.js';
import {
    BLOCKS_STEP,
    followBlockSteps,
    setBlocks,
    useSelectStore,
} from '../../../data/store/selectStore.js';
import { moveBlocks, selectBlocks } from '../../../engine/blocks/blockSelection.js';
import { wholeMask } from '../../../engine/blocks/mask.js';
import { translation } from '../../../engine/geometry/orientation.js';
import { runToEnd, SLICE_MS } from '../../../engine/jobs.js';
import { blockCount, boxCentre, worldBox } from '../../../engine/project/bounds.js';
import { volumeOf } from '../../../engine/project/project.js';
import { eraseBlocks, erasing } from '../../../engine/sculpt/erase.js';
import { toggleCutTarget } from '../../../engine/tree/cutters.js';
import { addObject } from '../../../engine/tree/objects.js';
import { runJob } from '../../../screens/Editor/runJob.js';
import { armAt } from '../../../screens/Editor/tools/arms.js';
import { selectGesture } from '../../../screens/Editor/tools/select/gesture.js';
import { moveAll, OBJECT_ACTIONS } from '../../../screens/Editor/tools/select/objectActions.js';
import { EMPTY_VIEW } from '../../../viewport/camera.js';
import { describeBlocks, openPart } from '../../support/blockModel.js';
import { openSpans } from '../../support/projects.js';
import { seededRandom } from '../../support/random.js';
import { randomAction } from '../../support/randomActions.js';
import { SCREEN } from '../../support/sceneRig.js';
import { letWritesFinish, restart, storeAndOpen } from '../../support/storage.js';

const STAGE = { camera: () => EMPTY_VIEW };
const state = useEditorStore.getState;

test('through any edits the selection holds the active object, and the block count is right', (t) => {
    const { document, project } = openSpans([-2, -2, -2, 1, 0, 1]);
    t.after(showDocument(document));
    const random = seededRandom(3);
    for (let step = 0; step < 300; step++) {
        randomAction(document, random);
        const ids = [...project.objects.keys()].filter(() => random.next() < 0.4);
        if (random.next() < 0.2 && ids.length > 0) selectObjects(ids);
        if (random.next() < 0.1 && project.layerOrder.length > 0)
            activateLayer(random.pick(project.layerOrder));
        const { selection, activeObjectId, activeLayerId } = state();
        assert.ok(selection.every((id) => project.objects.has(id)));
        assert.equal(selection.includes(activeObjectId), activeObjectId !== null);
        if (activeObjectId !== null)
            assert.equal(project.objects.get(activeObjectId).layerId, activeLayerId);
        assert.equal(state().blockCount, blockCount(project));
    }
});

test('a project opens on the object that was active, or else on one that is no cutter', async () => {
    const { document, project, objectId } = openSpans([0, 0, 0, 1, 1, 1]);
    const add = (name) =>
        document.run('tree', (edit) => addObject(edit, project.layerOrder[0], name));
    const [solid, cutter] = [add('Solid'), add('Cutter')];
    document.run('cut', (edit) => toggleCutTarget(edit, cutter, objectId));
    const app = await storeAndOpen(project);
    const hide = showDocument(app.document);
    assert.deepEqual(state().selection, [solid]);
    activateObject(objectId);
    hide();
    await app.handle.close();
    const next = await restart(app.files.contents, app.id);
    const hideNext = showDocument(next.document);
    assert.deepEqual(state().selection, [objectId]);
    hideNext();
    await next.handle.close();
});

test('Duplicate repeats the last move, and editing a copy spares its original after a restart', async () => {
    const { project, objectId } = openPart(seededRandom(1));
    const original = describeBlocks(project, [objectId]);
    const app = await storeAndOpen(project);
    const hide = showDocument(app.document);
    const corner = () => worldBox(app.project, app.project.objects.get(state().activeObjectId)).min;
    const [x, y, z] = corner();
    await OBJECT_ACTIONS.duplicate(STAGE);
    const step = corner()[0] - x;
    await moveAll(state().selection, [-step, 0, 9]);
    await Promise.all([OBJECT_ACTIONS.duplicate(STAGE), OBJECT_ACTIONS.duplicate(STAGE)]);
    assert.deepEqual(corner(), [x, y, z + 27]);
    const copyId = state().activeObjectId;
    hide();
    await letWritesFinish();
    await app.handle.close();

    const next = await restart(app.files.contents, app.id);
    const hideNext = showDocument(next.document);
    await OBJECT_ACTIONS.flip(STAGE);
    next.document.run('erase', (edit) =>
        eraseBlocks(edit, copyId, { min: [x, y, z], max: [x + 2, y + 9, z + 9] }),
    );
    assert.ok(describeBlocks(next.project, [copyId]).length < original.length);
    assert.deepEqual(describeBlocks(next.project, [objectId]), original);
    await OBJECT_ACTIONS.remove();
    assert.deepEqual(state().selection, []);
    await next.document.undo();
    assert.deepEqual(state().selection, [copyId]);
    hideNext();
    await next.handle.close();
});

test('selected blocks follow undo and redo, and are dropped by any other change to blocks', async (t) => {
    const { document, project, objectId } = openSpans([0, 0, 0, 2, 1, 1]);
    t.after(showDocument(document));
    const stop = followBlockSteps(document);
    const blocks = () => useSelectStore.getState().blocks;
    setBlocks(runToEnd(selectBlocks(objectId, runToEnd(wholeMask(volumeOf(project, objectId))))));
    const lift = () =>
        runJob(
            BLOCKS_STEP,
            (edit) => moveBlocks(edit, blocks(), translation([0, 3, 0])),
            setBlocks,
        );
    const heights = [];
    for (const step of [lift, lift, document.undo, document.undo, document.redo]) {
        await step();
        heights.push(blocks().bounds.min[1]);
    }
    assert.deepEqual(heights, [3, 6, 3, 0, 3]);
    document.run('erase', (edit) =>
        eraseBlocks(edit, objectId, { min: [0, 3, 0], max: [1, 4, 1] }),
    );
    assert.equal(blocks(), null);
    stop();
});

test('a job that is undone while its edit is being closed has no outcome', async (t) => {
    const { document, project, objectId } = openSpans([0, 0, 0, 2, 1, 1]);
    t.after(showDocument(document));
    t.mock.timers.enable({ apis: ['Date'] });
    const onDone = t.mock.fn();
    function* erase(edit) {
        yield* erasing(edit, objectId, { min: [0, 0, 0], max: [1, 1, 1] });
        t.mock.timers.tick(SLICE_MS);
    }
    const done = runJob('erase', erase, onDone);
    document.undo();
    await done;
    assert.deepEqual([onDone.mock.callCount(), blockCount(project)], [0, 2]);
});

test('an arrow dragged while a job runs moves the selection that the job leaves', async (t) => {
    const { document, project, objectId } = openSpans([0, 0, 0, 2, 1, 1]);
    t.after(showDocument(document));
    t.mock.timers.enable({ apis: ['Date'] });
    const stage = { ...STAGE, document, size: () => SCREEN, scene: { setOverlay() {} } };
    const box = () => worldBox(project, project.objects.get(objectId));
    const { base, direction } = armAt(EMPTY_VIEW, SCREEN, boxCentre(box()), [0, 1, 0]);
    const grip = { x: base.x + 60 * direction.x, y: base.y + 60 * direction.y };
    function* slowly() {
        t.mock.timers.tick(SLICE_MS);
        yield 0;
    }
    const done = runJob('objects', slowly, () => selectObjects([]));
    const beginMove = t.mock.fn(() => ({ stepSize: 1, show() {}, selection: state().selection }));
    selectGesture({ box, beginMove })(stage, grip, null).move(grip);
    assert.deepEqual(beginMove.mock.calls[0].result.selection, []);
    await done;
});

test('a job that ends after Blocks was left selects nothing, which later edits would outdate', async (t) => {
    const { document, project, objectId } = openSpans([0, 0, 0, 2, 1, 1]);
    t.after(showDocument(document));
    const stop = followBlockSteps(document);
    function* select() {
        stop();
        return yield* selectBlocks(objectId, yield* wholeMask(volumeOf(project, objectId)));
    }
    await runJob(BLOCKS_STEP, select, setBlocks);
    assert.equal(useSelectStore.getState().blocks, null);
});
