import assert from 'node:assert/strict';
import test from 'node:test';

import { createDocument } from '../../engine/history/document.js';
import { blockCount } from '../../engine/project/bounds.js';
import {
    createLayer,
    createObject,
    createProject,
    seedLayer,
} from '../../engine/project/project.js';
import { changeObject } from '../../engine/tree/records.js';
import { openSpans } from '../support/projects.js';
import { cellBox, place } from '../support/pushes.js';
import { restart, storeAndOpen } from '../support/storage.js';

const SLAB = { min: [0, 1, 0], max: [256, 5, 256] };
const SLAB_BLOCKS = 256 * 4 * 256;

/** Makes every time slice end after one step. */
function hurryClock(t) {
    let now = Date.now();
    t.mock.method(Date, 'now', () => (now += 50));
}

test('a very large undo goes on between frames, and whatever comes next finds it whole', async (t) => {
    const model = openSpans([0, 0, 0, 1, 1, 1]);
    const { document, project } = model;
    const heard = [];
    place(model, SLAB);
    document.subscribe(({ type }) => heard.push([type, blockCount(project)]));
    hurryClock(t);

    const undone = document.undo();
    assert.ok(blockCount(project) > 1 && document.openEdit() !== null);
    assert.equal(await undone, true);
    document.redo();
    const again = document.undo();
    place(model, cellBox([1, 0, 0]));
    await again;
    assert.deepEqual(heard, [
        ['undo', 1],
        ['redo', 1 + SLAB_BLOCKS],
        ['undo', 1],
        ['edit', 2],
    ]);
    assert.deepEqual([document.history.cursor, document.history.patches.length], [1, 1]);
});

test('so does the undo of a change to thousands of records, which all change together', async (t) => {
    const [project, layer] = [createProject('Crowd'), createLayer('Layer')];
    seedLayer(
        project,
        layer,
        Array.from({ length: 9000 }, () => createObject('One', layer.id)),
    );
    const document = createDocument(project);
    const before = new Map(project.objects);
    document.run('tree', (edit) =>
        before.forEach((_, id) => changeObject(edit, id, { visible: false })),
    );
    const after = new Map(project.objects);
    hurryClock(t);

    const undone = document.undo();
    assert.deepEqual(project.objects, after);
    await undone;
    assert.deepEqual(project.objects, before);
    await document.redo();
    assert.deepEqual(project.objects, after);
});

test('closing a project in the middle of one saves it whole', async (t) => {
    const model = openSpans([0, 0, 0, 1, 1, 1]);
    const app = await storeAndOpen(model.project);
    place({ ...model, ...app }, SLAB);
    hurryClock(t);
    app.document.undo();
    await app.handle.close();
    const { project, document, handle } = await restart(app.files.contents, app.id);
    assert.equal(blockCount(project), 1);
    await document.redo();
    assert.equal(blockCount(project), 1 + SLAB_BLOCKS);
    await handle.close();
});
