import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deflateRawSync, inflateRawSync } from 'node:zlib';

import { i18n } from '../../../constants/i18n.js';
import { scopedObjects } from '../../../engine/formats/exportSettings.js';
import { importProject } from '../../../engine/formats/importProject.js';
import { LIMITS } from '../../../engine/formats/voxproj/limits.js';
import { createDocument } from '../../../engine/history/document.js';
import { runToEnd } from '../../../engine/jobs.js';
import { blockCount } from '../../../engine/project/bounds.js';
import { writeOffset, writeTile } from '../../../engine/project/chunk.js';
import { cellIndex, chunkKeyAt, packOffset, tileKey } from '../../../engine/project/lattice.js';
import { chunkForWriting } from '../../../engine/project/volume.js';
import { Refusal } from '../../../engine/Refusal.js';
import { buildCottage } from '../../../engine/samples/buildCottage.js';
import { encodeContainer } from '../../../engine/serialise/container.js';
import { addObject, deleteObject, renameObject } from '../../../engine/tree/objects.js';
import { faultsOf } from '../../support/blockModel.js';
import { exportFile } from '../../support/exportChecks.js';
import { contentsOf, openSpans, setBlock } from '../../support/projects.js';
import { assertSoundSurface } from '../../support/pushedSurface.js';
import { push } from '../../support/pushes.js';
import { seededRandom } from '../../support/random.js';
import { randomAction } from '../../support/randomActions.js';
import { IMPORT_NAMES } from '../../support/voxFiles.js';

const write = (project) => Buffer.from(exportFile(project, { format: 'voxproj' }).bytes);
const read = (bytes) => runToEnd(importProject(bytes, IMPORT_NAMES)).project;

function randomProject(seed, actions) {
    const { project, document } = openSpans([-2, -2, -2, 1, 1, 1]);
    const random = seededRandom(seed);
    for (let action = 0; action < actions; action++) randomAction(document, random);
    return project;
}

/** A file's sections as `{ entries, arrays }`, read as docs/project-format.md describes them. */
function takeApart(file) {
    const sections = [];
    for (let at = 12; at < file.length; at += 8 + file.readUInt32LE(at)) {
        const bytes = inflateRawSync(file.subarray(at + 8, at + 8 + file.readUInt32LE(at)));
        assert.equal(bytes.length, file.readUInt32LE(at + 4));
        let end = 28 + bytes.readUInt32LE(24);
        const { value, sizes } = JSON.parse(bytes.subarray(28, end));
        const next = (size) =>
            new Uint8Array(bytes.subarray((end = (end + 3) & ~3), (end += size)));
        sections.push({ entries: value, arrays: sizes.map(next) });
    }
    return sections;
}

const words = (...values) => Buffer.from(new Uint32Array(values).buffer);

/** The reverse, with good checksums whatever the sections hold. */
const putTogether = (sections) =>
    Buffer.concat([
        Buffer.from('VOXPROJ\n'),
        words(1),
        ...sections.flatMap(({ entries, arrays }) => {
            const { bytes } = runToEnd(encodeContainer(entries, arrays, 1));
            const packed = deflateRawSync(bytes);
            return [words(packed.length, bytes.length), packed];
        }),
    ]);

test('a project comes back exact: blocks, pushes, paint, layers, cuts and effects', () => {
    const cottage = runToEnd(buildCottage(i18n.t));
    Object.assign(cottage, { name: 'Йога 屋根', voxelSizeM: 0.25 });
    cottage.extras = { activeObjectId: [...cottage.objects.keys()][1] };
    for (const project of [cottage, ...[1, 2, 3, 4, 5].map((seed) => randomProject(seed, 50))]) {
        const back = read(putTogether(takeApart(write(project))));
        assert.deepEqual(contentsOf(back), contentsOf(project));
        for (const field of ['name', 'voxelSizeM', 'extras'])
            assert.deepEqual(back[field], project[field]);
        assert.notEqual(back.id, project.id);
    }
    assert.deepEqual(exportFile(read(write(cottage))).bytes, exportFile(cottage).bytes);
});

test('a file holds nothing that was deleted, renamed, undone or painted over', () => {
    const { project, document, objectId } = openSpans([0, 0, 0, 2, 1, 1]);
    const run = (command) => document.run('test', command);
    run((edit) => edit.draftTile(objectId, 0, 0, 0, 2).texels.fill(edit.colourIndex({ rgb: 5 })));
    const before = write(project);

    const secret = run((edit) => addObject(edit, project.layerOrder[0], 'Secret'));
    run((edit) => setBlock(edit, secret, 9, 9, 9, edit.colourIndex({ rgb: 1 })));
    run((edit) => deleteObject(edit, secret));
    run((edit) => setBlock(edit, objectId, 5, 0, 0, edit.colourIndex({ rgb: 2 })));
    run((edit) => setBlock(edit, objectId, 5, 0, 0, 0));
    for (const rgb of [3, 5]) {
        run((edit) => edit.draftTile(objectId, 0, 0, 0, 2).texels.fill(edit.colourIndex({ rgb })));
    }
    run((edit) => renameObject(edit, objectId, 'Private'));
    document.undo();
    assert.deepEqual(write(project), before);
});

test('copies are written once, and come back sharing their chunks but not their edits', () => {
    const { project, document, objectId } = openSpans([0, 0, 0, 40, 3, 3]);
    document.run('duplicate', (edit) => {
        for (let copy = 0; copy < 9; copy++) {
            edit.copyBlocks(addObject(edit, project.layerOrder[0], 'Copy'), objectId);
        }
    });
    const file = write(project);
    assert.equal(takeApart(file)[0].entries.filter(([kind]) => kind === 'chunk').length, 2);
    const back = read(file);
    createDocument(back).run('erase', (edit) => setBlock(edit, objectId, 0, 0, 0, 0));
    const counts = [...back.volumes.values()].map(({ chunks }) => chunks.get(0).count);
    assert.deepEqual(counts, [287, ...Array(9).fill(288)]);
});

test('a cut, spoiled, newer or oversized file gets a plain refusal', () => {
    const file = write(randomProject(6, 30));
    const damaged = { code: 'projects.file.damaged' };
    for (let length = 8; length < file.length; length += length < 30 ? 1 : 37) {
        assert.throws(() => read(file.subarray(0, length)), damaged);
    }
    const random = seededRandom(1);
    for (let round = 0; round < 300; round++) {
        const spoiled = Buffer.from(file);
        spoiled[random.between(12, file.length - 1)] ^= 1 << random.between(0, 7);
        try {
            // A few bits of a deflate stream make no difference to what it gives.
            assert.deepEqual(write(read(spoiled)), file);
        } catch (error) {
            assert.equal(error.code, damaged.code);
        }
    }
    assert.throws(() => read(Buffer.concat([file, file])), damaged);
    assert.throws(() => read(Buffer.from(file).fill(2, 8, 9)), { code: 'projects.file.newer' });

    for (const [name, limit] of Object.entries(LIMITS)) {
        const sections = takeApart(file);
        sections[0].entries[0][1].totals[name] = limit + 1;
        assert.throws(() => read(putTogether(sections)), { code: `projects.file.tooMany.${name}` });
        assert.ok(i18n.exists(`projects.file.tooMany.${name}`));
    }
    const empty = Buffer.concat([words(1, 2 ** 25), Buffer.alloc(1)]);
    const huge = Buffer.concat([file.subarray(0, 12), ...Array(17).fill(empty)]);
    assert.throws(() => read(huge), { code: 'projects.file.tooMany.megabytes' });
});

test('twisted blocks are squared up, with a warning, and the sound ones are left alone', () => {
    for (let seed = 0; seed < 20; seed++) {
        const random = seededRandom(seed);
        const model = openSpans([-2, -2, -2, 2, 1, 2], [40, 0, 0, 41, 1, 1]);
        const { project, document, objectId, grey } = model;
        push(model, [40, 0, 0], '+x+y y8');
        const volume = project.volumes.get(objectId);
        const wedge = new Map(volume.chunks.get(chunkKeyAt(40, 0, 0)).offsets);
        const three = (most) => [0, 1, 2].map(() => random.between(-most, most));
        for (let corner = 0; corner < 60; corner++) {
            const at = three(3);
            const chunk = chunkForWriting(volume, chunkKeyAt(...at));
            writeOffset(chunk, cellIndex(...at), packOffset(...three(random.pick([2, 16]))));
            writeTile(chunk, tileKey(cellIndex(...at), 2), new Uint16Array(256).fill(grey));
        }
        const copyId = document.run('duplicate', (edit) => {
            const id = addObject(edit, project.layerOrder[0], 'Copy');
            edit.copyBlocks(id, objectId);
            return id;
        });
        const { project: back, warnings } = runToEnd(importProject(write(project), IMPORT_NAMES));
        assert.match(i18n.t(warnings[0].code, warnings[0].values), /^\d+ blocks had impossible/);
        for (const id of [objectId, copyId]) {
            assert.deepEqual(faultsOf(back, id), []);
            assert.deepEqual(back.volumes.get(id).chunks.get(chunkKeyAt(40, 0, 0)).offsets, wedge);
        }
        assertSoundSurface({ project: back, objectId });
        assert.equal(blockCount(back), 98);
    }
});

const ODD_VALUES = [
    null,
    true,
    '',
    'x',
    'a/b',
    '__proto__',
    [],
    {},
    [[]],
    -1,
    0,
    1,
    2,
    0.5,
    1e9,
    65536,
];

/** Changes one value anywhere in a tree of JSON. */
function mutate(parent, random) {
    const key = random.pick(Object.keys(parent));
    const child = parent[key];
    if (
        child &&
        typeof child === 'object' &&
        Object.keys(child).length > 0 &&
        random.next() < 0.9
    ) {
        return mutate(child, random);
    }
    if (!Array.isArray(parent) || random.next() < 0.7) parent[key] = random.pick(ODD_VALUES);
    else parent.splice(key, 1, ...random.pick([[], [child, child]]));
}

test('a mutated file with good checksums is refused, or gives a project that works', () => {
    const random = seededRandom(2);
    const files = [6, 11].map((seed) => write(randomProject(seed, 16)));
    let opened = 0;
    for (let round = 0; round < 700; round++) {
        const sections = takeApart(random.pick(files));
        const [{ entries, arrays }] = sections;
        const array = random.pick(arrays);
        if (random.next() < 0.7) mutate(entries, random);
        else if (random.next() < 0.2)
            arrays[arrays.indexOf(array)] = array.subarray(random.between(1, 8));
        else array[random.between(0, array.length - 1)] = random.pick([0, 1, 9, 16, 240, 255]);
        let project;
        try {
            project = read(putTogether(sections));
        } catch (error) {
            assert.ok(
                error instanceof Refusal && i18n.exists(error.code),
                `round ${round}: ${error}`,
            );
            continue;
        }
        assert.deepEqual(contentsOf(read(write(project))), contentsOf(project), `round ${round}`);
        for (const id of project.objects.keys()) assert.deepEqual(faultsOf(project, id), []);
        if (opened++ % 3 !== 0) continue;
        if (scopedObjects(project, 'project').length > 0) exportFile(project);
        randomAction(createDocument(project), random);
    }
    assert.ok(opened > 30 && opened < 350, `${opened} opened`);
});
