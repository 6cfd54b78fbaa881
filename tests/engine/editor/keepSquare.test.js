import assert from 'node:assert/strict';
import { test } from 'node:test';

import { showDocument, useEditorStore } from '../../../data/store/editorStore.js';
import { useToastStore } from '../../../data/store/toastStore.js';
import { placing } from '../../../engine/sculpt/place.js';
import { toggleCutTarget } from '../../../engine/tree/cutters.js';
import { addObject } from '../../../engine/tree/objects.js';
import { runJob } from '../../../screens/Editor/runJob.js';
import { placeOrOffer } from '../../../screens/Editor/tools/keepSquare.js';
import { contentsOf, openSpans, storedCells } from '../../support/projects.js';
import { enclosedVolume, surfaceTriangles } from '../../support/pushedSurface.js';
import { cellBox, push } from '../../support/pushes.js';

/** A block pushed so far that Place refuses another on top of it. */
function openSpike(t) {
    const model = openSpans([0, 0, 0, 1, 1, 1]);
    for (const drag of ['+x-y-z y8', '+y+z y8', '+x-z z16']) push(model, [0, 0, 0], drag);
    t.after(showDocument(model.document));
    return model;
}

function placeOnTop({ objectId, grey }) {
    const place = (edit, id) => placing(edit, id, cellBox([0, 1, 0]), grey);
    return runJob('place', (edit) => placeOrOffer(edit, objectId, place));
}

test('a block that Place refuses can be kept square, in a new object and one undo step', async (t) => {
    const model = openSpike(t);
    const { document, project, objectId } = model;
    const before = contentsOf(project);

    await placeOnTop(model);
    const { code, action } = useToastStore.getState().toast;
    assert.equal(code, 'sculpt.noRoom');
    assert.deepEqual(contentsOf(project), before);

    await action.run();
    const square = { project, objectId: useEditorStore.getState().activeObjectId };
    assert.notEqual(square.objectId, objectId);
    assert.deepEqual(storedCells(square), [[0, 1, 0]]);
    assert.equal(enclosedVolume(surfaceTriangles(square)), 1);
    document.undo();
    assert.deepEqual(contentsOf(project), before);
});

test('blocks that are kept square are cut by what cut their object', async (t) => {
    const model = openSpike(t);
    const { document, project, objectId } = model;
    const drillId = document.run('tree', (edit) => addObject(edit, project.layerOrder[0], 'Drill'));
    document.run('cut', (edit) => toggleCutTarget(edit, drillId, objectId));

    await placeOnTop(model);
    await useToastStore.getState().toast.action.run();
    const { activeObjectId } = useEditorStore.getState();
    assert.deepEqual(project.objects.get(drillId).cutTargets, [objectId, activeObjectId]);
});
