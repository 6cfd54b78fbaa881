import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runSlicedEdit, slicedEditEnded } from '../../engine/history/slicedEdit.js';
import { blockCount } from '../../engine/project/bounds.js';
import { Refusal } from '../../engine/Refusal.js';
import { changeLayer, changeObject } from '../../engine/tree/records.js';
import { contentsOf, openBoxes, setBlock } from '../support/projects.js';
import { seededRandom } from '../support/random.js';
import { randomAction } from '../support/randomActions.js';

const BOX = [
    [-2, -2, -2],
    [1, 1, 1],
];

const ENDINGS = {
    finishing: ({ handle }) => handle.finish(),
    cancelling: ({ handle }) => handle.cancel(),
    'an undo': ({ document }) => document.undo(),
    'another edit': ({ document }) => document.run('tree', () => null),
};

for (const [name, end] of Object.entries(ENDINGS)) {
    test(`after ${name}, nothing that holds the edit can write through it`, () => {
        const { document, project, objectId, grey } = openBoxes(BOX);
        const handle = document.begin('paint');
        const { edit } = handle;
        const draft = edit.draftTile(objectId, 0, 0, 0, 2);
        draft.texels[0] = grey;
        end({ document, handle });
        const ended = structuredClone([contentsOf(project), document.history]);
        document.subscribe(() => assert.fail('An ended edit was heard'));

        draft.texels.fill(grey);
        handle.show();
        for (const write of [
            () => edit.setOffset(objectId, 0, 0, 0, 1),
            () => edit.setBlocks(objectId, 0, [5], grey),
            () => edit.setOffsets(objectId, 0, [0], [1]),
            () => edit.setTile(objectId, 0, 0, 0, 0, new Uint16Array(256).fill(grey)),
            () => edit.draftTile(objectId, 0, 0, 0, 0),
            () => changeObject(edit, objectId, { visible: false }),
            () => edit.setLayerOrder([]),
        ]) {
            assert.throws(write, { code: 'common.cancelled' });
        }
        assert.deepEqual([contentsOf(project), document.history], ended);
    });
}

test('an edit that a listener begins is ended before the next one starts', () => {
    const { document, project, objectId, grey } = openBoxes(BOX);
    document.begin('text', { tentative: true });
    const unsubscribe = document.subscribe(() => {
        unsubscribe();
        setBlock(document.begin('text', { tentative: true }).edit, objectId, 5, 0, 0, grey);
    });
    document.run('place', (edit) => setBlock(edit, objectId, 6, 0, 0, grey));
    assert.equal(blockCount(project), 28);
});

/** Starts a job that places three blocks, and needs several slices for the first unless hurried. */
function startSlowJob(atEnd) {
    const model = openBoxes();
    function* command(edit) {
        setBlock(edit, model.objectId, 0, 0, 0, model.grey);
        for (const start = Date.now(); Date.now() < start + 200 && !model.mayEnd;) yield 0;
        for (const x of [1, 2]) setBlock(edit, model.objectId, x, 0, 0, model.grey);
        atEnd?.();
    }
    const done = runSlicedEdit(model.document, 'fill', command);
    assert.equal(blockCount(model.project), 1);
    return { ...model, done, letEnd: () => (model.mayEnd = true) };
}

test('a sliced edit is one step, whether it is left alone or overtaken near its end', async () => {
    for (const isOvertaken of [false, true]) {
        const { document, project, objectId, grey, done, letEnd } = startSlowJob();
        letEnd();
        if (!isOvertaken) await done;
        document.run('place', (edit) => setBlock(edit, objectId, 9, 0, 0, grey));
        assert.equal(await done, document.history.patches[0]);
        assert.deepEqual([blockCount(project), document.history.cursor], [4, 2]);
    }
});

test('an edit is refused while a long job runs, which then ends as if left alone', async () => {
    const { document, project, objectId, grey, letEnd } = startSlowJob();
    const place = () => document.run('place', (edit) => setBlock(edit, objectId, 9, 0, 0, grey));
    assert.throws(place, { code: 'common.busy' });
    assert.equal(document.redo(), false);
    letEnd();
    await slicedEditEnded(document);
    assert.deepEqual([blockCount(project), document.history.cursor], [3, 1]);
});

test('a sliced edit that is undone, or refused while it is flushed, leaves nothing', async () => {
    const undone = startSlowJob();
    undone.document.undo();
    await assert.rejects(undone.done, { code: 'common.cancelled' });
    const refused = startSlowJob(() => {
        throw new Refusal('painting.tooManyTiles');
    });
    refused.document.flush();
    await assert.rejects(refused.done, { code: 'painting.tooManyTiles' });
    for (const { document, project } of [undone, refused]) {
        assert.deepEqual([blockCount(project), document.history.patches], [0, []]);
    }
});

for (const [table, change] of Object.entries({ layers: changeLayer, objects: changeObject })) {
    test(`no random action changes the work in locked ${table}`, () => {
        const random = seededRandom(3);
        const { document, project } = openBoxes(BOX);
        for (let step = 0; step < 40; step++) randomAction(document, random);
        const lockAll = (edit) =>
            [...project[table].keys()].forEach((id) => change(edit, id, { locked: true }));
        const ids = [...project.objects.keys()];
        const held = () =>
            contentsOf(project)
                .objects.filter(({ id }) => ids.includes(id))
                .map(({ visible, locked, cutTargets, ...work }) => work)
                .sort((a, b) => a.id.localeCompare(b.id));
        const start = held();
        assert.ok(start.some(({ chunks }) => chunks.length > 0));
        for (let step = 0; step < 300; step++) {
            document.run('tree', lockAll);
            // Undo may pass a lock, so it is given nothing to go back to.
            Object.assign(document.history, { patches: [], cursor: 0 });
            randomAction(document, random);
            assert.deepEqual(held(), start);
        }
    });
}
