import assert from 'node:assert/strict';
import { test } from 'node:test';

import { showDocument, useEditorStore } from '../../../data/store/editorStore.js';
import { useToastStore } from '../../../data/store/toastStore.js';
import { placing } from '../../../engine/sculpt/place.js';
import { runJob } from '../../../screens/Editor/runJob.js';
import { placeOrOffer } from '../../../screens/Editor/tools/keepSquare.js';
import { contentsOf, openSpans, storedCells } from '../../support/projects.js';
import { enclosedVolume, surfaceTriangles } from '../../support/pushedSurface.js';
import { cellBox, push } from '../../support/pushes.js';

test('a block that Place refuses can be kept square, in a new object and one undo step', async (t) => {
    const model = openSpans([0, 0, 0, 1, 1, 1]);
    const { document, project, objectId, grey } = model;
    for (const drag of ['+x-y-z y8', '+y+z y8', '+x-z z16']) push(model, [0, 0, 0], drag);
    t.after(showDocument(document));
    const before = contentsOf(project);

    const place = (edit, id) => placing(edit, id, cellBox([0, 1, 0]), grey);
    await runJob('place', (edit) => placeOrOffer(edit, objectId, place));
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
