import assert from 'node:assert/strict';
import { before, mock, test } from 'node:test';

import { createLibrary } from '../../../data/storage/library.js';
import { exportProject } from '../../../engine/formats/exportProject.js';
import { scopedObjects } from '../../../engine/formats/exportSettings.js';
import { runToEnd } from '../../../engine/jobs.js';
import { blockCount } from '../../../engine/project/bounds.js';
import { nameOf, openSpoiled, pathsOf, saveSomeWork, SPOILERS } from '../../support/damage.js';
import { createMemoryFiles } from '../../support/memoryFiles.js';
import { contentsOf, openBoxes, openSpans, setBlock } from '../../support/projects.js';
import { seededRandom } from '../../support/random.js';
import { lossesOf, restart, storeAndOpen } from '../../support/storage.js';

let saved;

before(async () => {
    mock.timers.enable({ apis: ['Date'], now: Date.now() });
    saved = await saveSomeWork(4);
});

test('with every manifest lost, the packs and steps give the model, less what was undone', async () => {
    // Salvage may list the objects in another order, and gives a project with none an empty one.
    const modelOf = ({ objects }) => new Set(objects.filter(({ chunks }) => chunks.length > 0));
    for (let seed = 0; seed < 8; seed++) {
        const some = await saveSomeWork(seed);
        const manifests = pathsOf(some.contents, 'manifest');
        const zeroed = await openSpoiled(some, manifests, SPOILERS.zero, seededRandom(8));
        assert.equal(lossesOf(zeroed)[0], 'projects.salvaged');
        assert.deepEqual(modelOf(zeroed.work), modelOf(some.work), `seed ${seed}`);
        const gone = await restart(
            [...some.contents].filter(([path]) => !manifests.includes(path)),
            some.id,
        );
        assert.deepEqual(modelOf(contentsOf(gone.project)), modelOf(some.work), `seed ${seed}`);
        await gone.handle.close();
    }
});

test('with every pack lost, the steps rebuild what was made since the project began', async () => {
    const { project, objectId } = openBoxes();
    const app = await storeAndOpen(project);
    for (let x = 0; x < 40; x++) {
        app.document.run('place', (edit) =>
            setBlock(edit, objectId, x, 0, 0, edit.colourIndex({ rgb: x })),
        );
        if (x === 30) app.document.undo();
        if (x % 7 === 0) await app.handle.flush();
    }
    app.document.undo();
    await app.handle.close();
    const { contents } = app.files;
    pathsOf(contents, 'pack').forEach((path) => contents.delete(path));
    const salvaged = await restart(contents, app.id);
    const [object] = contentsOf(salvaged.project).objects;
    assert.deepEqual(lossesOf(salvaged), ['projects.salvaged', 'projects.salvagedNameless']);
    assert.deepEqual([salvaged.project.name, object.name], ['Test', 'Recovered 1']);
    assert.deepEqual(object.chunks, contentsOf(app.project).objects[0].chunks);
    await salvaged.handle.close();
});

test('a hole in the only pack costs only the chunks that were in it', async () => {
    const { project } = openSpans([0, 0, 0, 320, 1, 32]);
    const files = createMemoryFiles();
    await createLibrary({ files }).add(project);
    const [path] = pathsOf(files.contents, 'pack');
    files.contents.get(path).fill(0, -200, -150);
    const app = await restart(files.contents, project.id);
    assert.deepEqual([lossesOf(app), blockCount(app.project)], [['projects.salvaged'], 9 * 1024]);
    await app.handle.close();
});

test('with half of all files spoiled, what is salvaged can be edited, saved and exported', async () => {
    const random = seededRandom(9);
    for (let round = 0; round < 25; round++) {
        // A pack of every checkpoint is among them.
        const packs = [...saved.packsOf.values()].map((names) => random.pick(names));
        const isLost = (path) => packs.includes(nameOf(path)) || random.next() < 0.4;
        const lost = [...saved.contents.keys()].filter(isLost);
        const app = await openSpoiled(saved, lost, random.pick(Object.values(SPOILERS)), random);
        assert.equal(lossesOf(app)[0], 'projects.salvaged');
        if (scopedObjects(app.project, 'project').length === 0) continue;
        assert.ok(
            runToEnd(exportProject(app.project, { format: 'glb', version: '1' })).bytes.length,
        );
    }
});

test('a project with nothing left to read says so, harms no other and can be deleted', async () => {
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
