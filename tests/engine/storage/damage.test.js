import assert from 'node:assert/strict';
import { before, mock, test } from 'node:test';

import { correctOneByte } from '../../../data/storage/format/repair.js';
import { decodeFile, encodeFile } from '../../../data/storage/format/storedFile.js';
import { FORMAT_VERSION } from '../../../data/storage/format/version.js';
import { createLibrary } from '../../../data/storage/library.js';
import { runToEnd } from '../../../engine/jobs.js';
import { blockCount } from '../../../engine/project/bounds.js';
import { encodeContainer } from '../../../engine/serialise/container.js';
import { addObject, deleteObject } from '../../../engine/tree/objects.js';
import { faultsOf } from '../../support/blockModel.js';
import {
    nameOf,
    openSpoiled,
    pathsOf,
    saveSomeWork,
    SPOILERS,
    undoRecovery,
} from '../../support/damage.js';
import { createMemoryFiles } from '../../support/memoryFiles.js';
import { contentsOf, openBoxes, openSpans, setBlock } from '../../support/projects.js';
import { seededRandom } from '../../support/random.js';
import { randomAction } from '../../support/randomActions.js';
import {
    letWritesFinish,
    lossesOf,
    restart,
    stateOf,
    storeAndOpen,
} from '../../support/storage.js';

let saved;

before(async () => {
    mock.timers.enable({ apis: ['Date'], now: Date.now() });
    saved = await saveSomeWork(4);
});

/** The last step that can be reached exactly without the `lost` files, or null: by brute force. */
function lastReachable(lost) {
    const good = new Set([...saved.contents.keys()].filter((at) => !lost.includes(at)).map(nameOf));
    const ends = [...saved.packsOf]
        .filter(([step, packs]) => [`manifest-${step}`, ...packs].every((name) => good.has(name)))
        .map(([step]) => {
            while (good.has(`step-${step + 1}`)) step++;
            return step;
        });
    return ends.length === 0 ? null : Math.max(...ends);
}

const swap = (bytes, random) =>
    random.pick([...saved.contents.values()].filter((at) => at !== bytes));

function assertMostIsOpened(app, lost) {
    const last = lastReachable(lost);
    if (last === null) return assert.equal(lossesOf(app)[0], 'projects.salvaged', app.label);
    if (app.undone) {
        const workAt = (step) => JSON.stringify(JSON.parse(saved.states[step])[1]);
        return assert.equal(app.undone, workAt(last), app.label);
    }
    const missing = saved.states.length - 1 - last;
    const told = app.handle.losses[0]?.values.count ?? 0;
    // Replaying an undo needs the step that it takes back, too.
    assert.equal(app.state, saved.states[saved.states.length - 1 - told], app.label);
    const replayed = pathsOf(saved.contents, 'step').slice(-told);
    const needsLost = (path) => /"(undo|redo)"/.test(Buffer.from(saved.contents.get(path)));
    assert.ok(told === missing || (told > missing && needsLost(replayed[0])), app.label);
}

test('with any one file spoiled in any way, the most that can be saved is opened', async () => {
    const random = seededRandom(4);
    const outcomes = new Set();
    for (const path of saved.contents.keys()) {
        for (const spoil of [SPOILERS.zero, random.pick([...Object.values(SPOILERS), swap])]) {
            const app = await openSpoiled(saved, [path], spoil, random);
            assertMostIsOpened(app, [path]);
            outcomes.add(lossesOf(app)[0]);
        }
    }
    assert.ok(outcomes.has(undefined) && outcomes.has('projects.interrupted'));
    assert.ok(outcomes.has('projects.changesLost') || outcomes.has('projects.laterRecovered'));
});

test('with any of the newest files empty or zeroed, the last whole step is at most an undo away', async () => {
    const random = seededRandom(5);
    assert.equal(new Set(saved.newest.map((path) => nameOf(path).split('-')[0])).size, 3);
    for (let subset = 1; subset < 2 ** saved.newest.length; subset++) {
        const lost = saved.newest.filter((_, at) => (subset >> at) & 1);
        const app = await openSpoiled(
            saved,
            lost,
            random.pick([SPOILERS.empty, SPOILERS.zero]),
            random,
        );
        assert.notEqual(lastReachable(lost), null);
        assertMostIsOpened(app, lost);
    }
});

test('the edits after a lost step are put back as one step, without those that were undone', async () => {
    const { project, objectId, grey } = openSpans([0, 0, 0, 1, 1, 1]);
    const first = await storeAndOpen(project);
    const run = (command) => first.document.run('test', command);
    const place = (id, x, rgb) =>
        run((edit) => setBlock(edit, id, x, 0, 0, rgb ? edit.colourIndex({ rgb }) : grey));
    place(objectId, 1);
    place(objectId, 2);
    const shed = run((edit) => addObject(edit, project.layerOrder[0], 'Shed'));
    place(shed, 3, 0xff0000);
    place(objectId, 4);
    first.document.undo();
    place(objectId, 5);
    first.document.undo();
    first.document.redo();
    run((edit) => deleteObject(edit, addObject(edit, project.layerOrder[0], 'Gone')));
    await letWritesFinish();
    const contents = new Map(first.files.contents);
    await first.handle.close();
    const openWithout = (...steps) =>
        restart(
            [...contents].filter(([path]) => !steps.some((at) => path.endsWith(`step-${at}`))),
            first.id,
        );
    const blocksOf = (app) =>
        contentsOf(app.project).objects.map(({ name, chunks }) => [name, ...chunks[0].cells]);
    const greys = (...cells) => cells.flatMap((at) => [at, '8421504,matte,0']);
    const red = [3, '16711680,matte,0'];

    const app = await openWithout(2);
    assert.deepEqual(app.handle.losses, [
        { code: 'projects.laterRecovered', values: { count: 1 } },
    ]);
    assert.deepEqual(blocksOf(app).sort(), [
        ['Object 1', ...greys(0, 1, 5)],
        ['Shed', ...red],
    ]);
    await app.document.undo();
    assert.deepEqual(blocksOf(app), [['Object 1', ...greys(0, 1)]]);
    await app.document.undo();
    assert.deepEqual(blocksOf(app), [['Object 1', ...greys(0)]]);

    const nameless = await openWithout(1, 3);
    assert.deepEqual(blocksOf(nameless).sort(), [
        ['Object 1', ...greys(0, 2, 5)],
        ['Recovered 1', ...red],
    ]);
    await Promise.all([app, nameless].map(({ handle }) => handle.close()));
});

test('whichever step of a burst is lost, what is put back is sound and undoes exactly', async () => {
    let recovered = 0;
    for (let seed = 0; seed < 3; seed++) {
        const random = seededRandom(seed);
        const first = await storeAndOpen(openSpans([-2, -2, -2, 1, 0, 1]).project);
        const works = [];
        while (works.length < 14) {
            const work = JSON.stringify(contentsOf(first.project));
            if (randomAction(first.document, random)) works.push(work);
        }
        await letWritesFinish();
        const contents = [...first.files.contents];
        await first.handle.close();
        for (const [step, work] of works.entries()) {
            const kept = contents.filter(([path]) => nameOf(path) !== `step-${step + 1}`);
            const app = await restart(kept, first.id);
            for (const id of app.project.objects.keys())
                assert.deepEqual(faultsOf(app.project, id), []);
            const isRecovered = lossesOf(app)[0] === 'projects.laterRecovered';
            if (isRecovered) recovered++;
            assert.equal(
                isRecovered ? await undoRecovery(app) : JSON.stringify(contentsOf(app.project)),
                work,
            );
            await app.handle.close();
            const again = await restart(app.files.contents, app.id);
            assert.deepEqual(
                [stateOf(again.document), lossesOf(again)],
                [stateOf(app.document), []],
            );
        }
    }
    assert.ok(recovered > 20, `${recovered}`);
});

test('one bad bit or byte in every file at once loses nothing', async () => {
    const random = seededRandom(6);
    const flip = (bytes) => {
        const at = random.between(0, random.pick([27, bytes.length - 1, bytes.length - 1]));
        const bits = random.pick([1 << random.between(0, 7), random.between(1, 255)]);
        const spoiled = bytes.map((byte, index) => (index === at ? byte ^ bits : byte));
        // Rarely, two places fit the checksums. The next test says how rarely.
        return runToEnd(correctOneByte(spoiled)) === null ? flip(bytes) : spoiled;
    };
    for (let round = 0; round < 10; round++) {
        const app = await openSpoiled(saved, [...saved.contents.keys()], flip, random);
        assert.deepEqual([app.state, lossesOf(app)], [saved.states.at(-1), []]);
    }
});

test('a bad bit in a large file is put right, and worse damage is never passed as whole', () => {
    const random = seededRandom(7);
    const runs = Uint16Array.from({ length: 100000 }, () => random.pick([0, 0, 1, 3, 32]));
    const { bytes } = runToEnd(encodeFile([], [runs]));
    let corrected = 0;
    for (let round = 0; round < 300; round++) {
        const spoiled = bytes.slice();
        const flips = round < 200 ? 1 : random.between(2, 4);
        for (let flip = 0; flip < flips; flip++) {
            spoiled[random.between(0, bytes.length - 1)] ^= 1 << random.between(0, 7);
        }
        const file = runToEnd(decodeFile(spoiled, 'pack'));
        if (file !== null)
            assert.ok(
                Buffer.from(file.arrayAt(0, Uint16Array).buffer).equals(Buffer.from(runs.buffer)),
            );
        if (file !== null) corrected++;
    }
    assert.ok(corrected >= 190, `${corrected} of 200`);
});

test('a step that only undo needs ends the history when it is reached, and says so', async () => {
    const { project, objectId, grey } = openBoxes();
    const first = await storeAndOpen(project);
    for (let x = 0; x < 5; x++)
        first.document.run('place', (edit) => setBlock(edit, objectId, x, 0, 0, grey));
    await first.handle.close();
    const { contents } = first.files;
    contents.get(pathsOf(contents, 'step')[1]).fill(0);
    const onNotice = mock.fn();
    const app = await restart(contents, first.id, { onNotice });
    while (await app.document.undo());
    assert.deepEqual([blockCount(app.project), app.document.history.cursor], [2, 0]);
    assert.deepEqual(
        onNotice.mock.calls.map((call) => call.arguments),
        [['projects.historyDamaged']],
    );
    await app.handle.close();
    const again = await restart(app.files.contents, app.id);
    while (await again.document.redo());
    assert.equal(blockCount(again.project), 5);
    await again.handle.close();
});

test('a name given to a project with a torn step is kept', async () => {
    const contents = new Map(saved.contents).set(saved.newest.at(-1), new Uint8Array(0));
    await createLibrary({ files: createMemoryFiles(contents) }).rename(saved.id, 'Other');
    const app = await restart(contents, saved.id);
    await letWritesFinish();
    assert.deepEqual(lossesOf(app), ['projects.interrupted']);
    assert.equal((await restart(app.files.contents, saved.id)).project.name, 'Other');
    await app.handle.close();
});

test('a project that a newer version has saved is refused and left alone', async () => {
    const { bytes } = runToEnd(encodeContainer({}, [], FORMAT_VERSION + 1));
    for (const kind of ['manifest', 'step']) {
        const contents = new Map(saved.contents);
        contents.set(pathsOf(contents, kind)[0].replace(/\d+$/, 99), bytes);
        const library = createLibrary({ files: createMemoryFiles(contents) });
        await assert.rejects(library.open(saved.id), { code: 'projects.newerFormat' });
        assert.equal((await library.list())[0].problem, 'projects.newerFormat');
        assert.equal(contents.size, saved.contents.size + 1);
    }
});

test('a failure to read is not taken for damage', async () => {
    const files = createMemoryFiles(new Map(saved.contents));
    const library = createLibrary({ files });
    const { read } = files;
    files.read = (path) => (path.includes('pack') ? Promise.reject(new Error('busy')) : read(path));
    await assert.rejects(library.open(saved.id), { code: 'projects.unreadable' });
    files.read = read;
    assert.equal(stateOf((await library.open(saved.id)).document), saved.states.at(-1));
});
