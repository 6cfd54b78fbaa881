import assert from 'node:assert/strict';
import { mock } from 'node:test';

import { decodeFile } from '../../data/storage/format/storedFile.js';
import { runToEnd } from '../../engine/jobs.js';
import { faultsOf } from './blockModel.js';
import { contentsOf, openSpans } from './projects.js';
import { seededRandom } from './random.js';
import { randomAction } from './randomActions.js';
import {
    letWritesFinish,
    lossesOf,
    recordStates,
    restart,
    stateOf,
    storeAndOpen,
    watchChanges,
} from './storage.js';

export const nameOf = (path) => path.split('/')[2];
const numberOf = (path) => Number(path.split('-').pop());
export const pathsOf = (contents, kind) =>
    [...contents.keys()]
        .filter((path) => nameOf(path).startsWith(kind))
        .sort((a, b) => numberOf(a) - numberOf(b));

/**
 * Some minutes' work, by a mocked Date: several checkpoints, of which the first are gone, then steps
 * that none has.
 */
export async function saveSomeWork(seed) {
    const random = seededRandom(seed);
    const app = await storeAndOpen(openSpans([-2, -2, -2, 1, 0, 1]).project);
    const states = recordStates(app.document);
    const written = [];
    const packsOf = new Map();
    watchChanges(app.files, ({ path, bytes }) => {
        if (bytes) written.push(path);
        if (!bytes || !path.includes('manifest')) return;
        const { packs } = runToEnd(decodeFile(bytes, 'manifest', numberOf(path))).value;
        packsOf.set(
            numberOf(path),
            packs.map(([number]) => `pack-${number}`),
        );
    });
    while (states.length < 24) {
        const stepped = randomAction(app.document, random);
        mock.timers.tick(stepped ? 6000 : 0);
        await (stepped && states.length % 3 === 1 ? app.handle.flush() : letWritesFinish());
    }
    const contents = new Map(app.files.contents);
    const newest = written.slice(-7);
    await app.handle.close();
    return { id: app.id, contents, states, newest, packsOf, work: contentsOf(app.project) };
}

export const SPOILERS = {
    empty: () => new Uint8Array(0),
    zero: (bytes) => new Uint8Array(bytes.length),
    cut: (bytes, random) => bytes.slice(0, random.between(1, bytes.length - 1)),
    scribble(bytes, random) {
        const at = random.between(0, bytes.length - 64);
        return bytes.map((byte, index) => (index >= at && index < at + 64 ? ~byte : byte));
    },
};

/** Gives the work, as text, that lies under the edits put back after a lost step; then redoes them. */
export async function undoRecovery({ id, files, document, project }) {
    const work = contentsOf(project);
    await letWritesFinish();
    assert.equal(stateOf((await restart(files.contents, id)).document), stateOf(document));
    await document.undo();
    const undone = JSON.stringify(contentsOf(project));
    await document.redo();
    assert.deepEqual(contentsOf(project), work);
    return undone;
}

/** Opens the project with these files spoiled, and checks what must hold whatever was lost. */
export async function openSpoiled(saved, lost, spoil, random) {
    const contents = new Map(saved.contents);
    for (const path of lost) contents.set(path, spoil(contents.get(path), random));
    const notices = [];
    const app = await restart(contents, saved.id, { onNotice: (code) => notices.push(code) });
    const opened = { state: stateOf(app.document), work: contentsOf(app.project) };
    const label = `${spoil.name} ${lost.map(nameOf)}`;
    assert.equal((await app.library.list())[0].problem, null, label);
    for (const id of app.project.objects.keys())
        assert.deepEqual(faultsOf(app.project, id), [], label);
    if (lossesOf(app)[0] === 'projects.laterRecovered') opened.undone = await undoRecovery(app);

    // It can be worked on, and saves whole.
    while (!randomAction(app.document, random)) await letWritesFinish();
    await app.handle.close();
    const again = await restart(app.files.contents, saved.id);
    assert.deepEqual(
        [stateOf(again.document), lossesOf(again)],
        [stateOf(app.document), []],
        label,
    );
    const isKept = (path) =>
        [...app.files.contents.values()].some((at) => Buffer.from(at).equals(contents.get(path)));
    const wasInUse = (path) =>
        saved.newest.includes(path) || [...saved.packsOf.values()].at(-1).includes(nameOf(path));
    assert.ok(lost.filter(wasInUse).every(isKept), `${label} is kept`);
    return { ...app, ...opened, label, notices };
}
