import assert from 'node:assert/strict';
import { before, test } from 'node:test';

import { encodeContainer } from '../../../data/storage/format/container.js';
import { createLibrary } from '../../../data/storage/library.js';
import { createMemoryFiles } from '../../support/memoryFiles.js';
import { contentsOf, openBoxes } from '../../support/projects.js';
import { seededRandom } from '../../support/random.js';
import { randomAction } from '../../support/randomActions.js';
import { restart, letWritesFinish, stateOf, storeAndOpen } from '../../support/storage.js';

let saved;

const pathsOf = (contents, kind) =>
    [...contents.keys()]
        .filter((path) => path.includes(`/${kind}-`))
        .sort((a, b) => a.localeCompare(b, 'en', { numeric: true }));

// Several checkpoints, and then steps that none has taken in.
before(async () => {
    const random = seededRandom(3);
    const app = await storeAndOpen(
        openBoxes([
            [-2, -2, -2],
            [1, 0, 1],
        ]).project,
    );
    for (let action = 1; action < 36; action++) {
        randomAction(app.document, random);
        if (action % 6 === 0) await app.handle.flush();
    }
    await letWritesFinish();
    const contents = new Map(app.files.contents);
    await app.handle.close();
    saved = { id: app.id, contents, state: stateOf(app.document), work: contentsOf(app.project) };
});

const MUTATIONS = {
    flip(bytes, random) {
        const at = random.between(0, random.pick([27, bytes.length - 1]));
        return bytes.map((byte, index) =>
            index === at ? byte ^ (1 << random.between(0, 7)) : byte,
        );
    },
    scribble(bytes, random) {
        const at = random.between(0, bytes.length - 1);
        return bytes.slice().fill(random.pick([0, 255, 48]), at, at + random.between(1, 64));
    },
    cut: (bytes, random) => bytes.slice(0, random.between(0, bytes.length - 1)),
    lengthen: (bytes, random) => new Uint8Array([...bytes, ...Array(random.between(1, 9)).fill(0)]),
    swap: (bytes, random) => random.pick([...saved.contents.values()]),
    remove: () => null,
};

test('a mutated project opens as it was, or says what is wrong', async () => {
    const random = seededRandom(4);
    const lastStep = pathsOf(saved.contents, 'step').pop();
    const outcomes = new Set();
    for (let round = 0; round < 500; round++) {
        const contents = new Map(saved.contents);
        const kind = random.pick(['step', 'pack', 'manifest']);
        const path = random.pick(pathsOf(contents, kind));
        const mutation = random.pick(Object.keys(MUTATIONS));
        // With its last step gone, a folder is just what it was before that step was made.
        if (path === lastStep && mutation === 'remove') continue;
        const bytes = MUTATIONS[mutation](contents.get(path), random);
        if (bytes === null) contents.delete(path);
        else contents.set(path, bytes);

        const label = `${mutation} ${path}`;
        assert.equal(
            (await createLibrary({ files: createMemoryFiles(contents) }).list()).length,
            1,
        );
        const app = await restart(contents, saved.id).catch((error) => error);
        const outcome = app.code ?? app.handle.notice;
        outcomes.add(outcome);
        if (outcome === null) assert.equal(stateOf(app.document), saved.state, label);
        else if (outcome === 'projects.interrupted') assert.equal(path, lastStep, label);
        else if (outcome === 'projects.damaged') assert.ok(kind !== 'manifest', label);
        else assert.deepEqual(contentsOf(app.project), saved.work, label);
    }
    const expected = [null, 'projects.damaged', 'projects.historyDamaged'];
    assert.ok(expected.every((outcome) => outcomes.has(outcome)));
});

test('a project that was opened from its older manifest, or with less history, saves whole', async () => {
    const random = seededRandom(5);
    const { contents: good } = saved;
    const spoiled = [pathsOf(good, 'manifest').pop(), pathsOf(good, 'pack').pop()];
    for (const path of [...spoiled, pathsOf(good, 'step')[2]]) {
        const app = await restart(new Map(good).set(path, new Uint8Array(99).fill(7)), saved.id);
        assert.deepEqual(contentsOf(app.project), saved.work);
        for (let action = 0; action < 12; action++) {
            randomAction(app.document, random);
            await (action % 2 ? app.handle.flush() : letWritesFinish());
            const again = await restart(app.files.contents, saved.id);
            assert.equal(stateOf(again.document), stateOf(app.document));
        }
    }
});

test('a damaged project says so, harms no other and can be deleted', async () => {
    const contents = new Map([...saved.contents].map(([path, bytes]) => [path, bytes.slice(9)]));
    const library = createLibrary({ files: createMemoryFiles(contents) });
    const otherId = await library.add(openBoxes().project);
    const problems = (await library.list()).map(({ problem }) => problem);
    assert.deepEqual(problems, ['projects.damaged', null]);
    await assert.rejects(library.open(saved.id), { code: 'projects.damaged' });
    await assert.rejects(library.rename(saved.id, 'Other'), { code: 'projects.damaged' });
    await library.remove(saved.id);
    assert.ok([...contents.keys()].every((path) => path.includes(otherId)));
    assert.equal((await library.open(otherId)).document.project.name, 'Test');
});

test('a project that a newer version has saved is refused and left alone', async () => {
    for (const kind of ['manifest', 'step']) {
        const contents = new Map(saved.contents);
        contents.set(pathsOf(contents, kind).pop(), encodeContainer({}, [], 2).bytes);
        const library = createLibrary({ files: createMemoryFiles(contents) });
        await assert.rejects(library.open(saved.id), { code: 'projects.newerFormat' });
        assert.equal((await library.list())[0].problem, 'projects.newerFormat');
        assert.equal(contents.size, saved.contents.size);
    }
});

test('a failure to read is not taken for damage', async () => {
    const files = createMemoryFiles(new Map(saved.contents));
    const library = createLibrary({ files });
    const { read } = files;
    files.read = (path) => (path.includes('pack') ? Promise.reject(new Error('busy')) : read(path));
    await assert.rejects(library.open(saved.id), { code: 'projects.unreadable' });
    files.read = read;
    assert.equal(stateOf((await library.open(saved.id)).document), saved.state);
});
