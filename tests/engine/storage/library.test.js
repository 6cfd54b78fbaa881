import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createLibrary } from '../../../data/storage/library.js';
import { createMemoryFiles } from '../../support/memoryFiles.js';
import { freeName } from '../../../data/storage/projectNames.js';
import { blockCount } from '../../../engine/project/bounds.js';
import { openBoxes, setBlock } from '../../support/projects.js';
import { restart, letWritesFinish, storeAndOpen } from '../../support/storage.js';

const names = async (library) => (await library.list()).map(({ name }) => name);

test('a duplicate has the work, history and picture of its original, and its own life', async () => {
    const { project, objectId, grey } = openBoxes([
        [0, 0, 0],
        [2, 2, 2],
    ]);
    const { id, files, library, handle, document } = await storeAndOpen(project);
    document.run('place', (edit) => setBlock(edit, objectId, 5, 0, 0, grey));
    const png = new Uint8Array([1, 2, 3]);
    await library.saveThumbnail(id, { png, updatedAt: document.project.updatedAt });
    handle.close();
    const copyId = await library.duplicate(id, 'Copy');
    await library.rename(id, 'Original');
    assert.deepEqual(await names(library), ['Original', 'Copy']);
    const { updatedAt } = (await library.list())[1];
    assert.deepEqual(await library.readThumbnail(copyId), { png, updatedAt });

    const copy = await library.open(copyId);
    assert.deepEqual([copy.document.project.id, blockCount(copy.document.project)], [copyId, 9]);
    await copy.document.undo();
    await copy.close();
    const counts = async (at) => blockCount((await restart(files.contents, at)).project);
    assert.deepEqual([await counts(id), await counts(copyId)], [9, 8]);
    assert.deepEqual(await names(library), ['Original', 'Copy']);
});

test('a voxel size is kept through a force quit, an undo and a copy, which is dated anew', async () => {
    const { project, objectId, grey } = openBoxes();
    project.createdAt = 1000;
    const { id, files, library, handle, document } = await storeAndOpen(project);
    document.run('place', (edit) => setBlock(edit, objectId, 5, 0, 0, grey));
    library.setVoxelSize(id, 0.25);
    document.undo();
    await letWritesFinish();
    const killed = await restart(files.contents, id);
    assert.deepEqual([killed.project.voxelSizeM, killed.document.history.cursor], [0.25, 0]);

    await handle.close();
    const before = Date.now();
    const copyId = await library.duplicate(id, 'Copy');
    const copy = (await restart(files.contents, copyId)).project;
    const original = (await restart(files.contents, id)).project;
    assert.deepEqual([original.voxelSizeM, original.createdAt], [0.25, 1000]);
    assert.deepEqual([copy.voxelSizeM, copy.createdAt >= before], [0.25, true]);
});

test('adding that fails at any write, or is cancelled, leaves nothing', async () => {
    const files = createMemoryFiles();
    const library = createLibrary({ files });
    for (const kind of ['unfinished', 'pack', 'manifest']) {
        files.fault = (path) => (path.includes(kind) ? 0 : null);
        await assert.rejects(library.add(openBoxes().project), { code: 'common.saveFailed' });
        assert.equal(files.contents.size, 0);
    }
    files.fault = null;
    const adding = library.add(openBoxes().project, { signal: AbortSignal.abort() });
    await assert.rejects(adding, { code: 'common.cancelled' });
    assert.equal(files.contents.size, 0);
});

test('a project that one tab has open is out of reach of another', async () => {
    const held = new Set();
    const lock = async (id) => (held.has(id) ? null : held.add(id) && (() => held.delete(id)));
    const { id, files, handle } = await storeAndOpen(openBoxes().project, { lock });
    const other = createLibrary({ files, lock });
    for (const action of ['open', 'rename', 'duplicate', 'remove']) {
        await assert.rejects(other[action](id), { code: 'projects.openElsewhere' });
    }
    await handle.close();
    await letWritesFinish();
    await other.remove(id);
    await assert.rejects(other.open(id), { code: 'projects.gone' });
    assert.deepEqual([held.size, files.contents.size], [0, 0]);
});

test('a free name is numbered and keeps within 60 characters', () => {
    assert.equal(freeName('Hut', ['Barn']), 'Hut');
    assert.equal(freeName('Hut', ['Hut', 'Hut 2']), 'Hut 3');
    assert.equal(freeName('Hut', ['Hut', 'Hut copy'], ' copy'), 'Hut copy 2');
    assert.equal(freeName('🏠'.repeat(60), ['🏠'.repeat(60)]), `${'🏠'.repeat(58)} 2`);
});
