// Random edits of every kind on a stored project, held against all that follows a document.
import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';

import { showDocument, useEditorStore } from '../../data/store/editorStore.js';
import { scopedObjects } from '../../engine/formats/exportSettings.js';
import { importProject } from '../../engine/formats/importProject.js';
import { runToEnd } from '../../engine/jobs.js';
import { blockCount } from '../../engine/project/bounds.js';
import { cellAt, tileCellIndex } from '../../engine/project/lattice.js';
import { objectsInOrder } from '../../engine/project/project.js';
import { storedShape } from '../../engine/project/shape.js';
import { Refusal } from '../../engine/Refusal.js';
import { assertValidGlb, exportAndRead, exportFile } from './exportChecks.js';
import { chunksOf, contentsOf, storedCells } from './projects.js';
import { assertSoundSurface } from './pushedSurface.js';
import { randomAction } from './randomActions.js';
import { mirrorScene } from './sceneMirror.js';
import { letWritesFinish, restart, stateOf } from './storage.js';
import { openEdges } from './triangles.js';
import { IMPORT_NAMES } from './voxFiles.js';

const AUDIT_EVERY = 20;

export const digestOf = (project) =>
    createHash('sha1')
        .update(JSON.stringify(contentsOf(project)))
        .digest('hex');

function assertSoundObjects(project) {
    const objects = objectsInOrder(project);
    assert.equal(objects.length, project.objects.size);
    const counts = objects.map(({ id, cutTargets, isCutter }) => {
        const model = { project, objectId: id };
        assert.ok(cutTargets.every((target) => target !== id && project.objects.has(target)));
        assert.ok(isCutter || cutTargets.length === 0);
        assertSoundSurface(model);
        const { has } = storedShape(project, id);
        for (const { origin, tiles } of chunksOf(model)) {
            const isOnBlock = (key) => has(...cellAt(origin, tileCellIndex(key)));
            assert.ok([...tiles.keys()].every(isOnBlock), 'There is paint on no block.');
        }
        return storedCells(model).length;
    });
    const total = counts.reduce((sum, count) => sum + count, 0);
    assert.deepEqual([blockCount(project), useEditorStore.getState().blockCount], [total, total]);
}

const reimported = (project, format) =>
    runToEnd(importProject(exportFile(project, { format }).bytes, IMPORT_NAMES)).project;

/** Its project file holds just what is stored, so that must export as the project in use does. */
async function assertExports(project, random) {
    const copy = reimported(project, 'voxproj');
    assert.deepEqual([contentsOf(copy), copy.extras], [contentsOf(project), project.extras]);
    if (scopedObjects(project, 'project').length === 0) return;
    const format = random.pick(['glb', 'glb', 'obj', 'vox', 'schem']);
    try {
        if (format === 'schem') return void exportFile(project, { format });
        if (format === 'vox') {
            const [own, copied] = [project, copy].map((at) => blockCount(reimported(at, format)));
            return assert.equal(own, copied);
        }
        const { bytes, objects, triangles } = exportAndRead(project, { format });
        if (format === 'glb') await assertValidGlb(bytes);
        for (const object of objects) assert.deepEqual(openEdges(object.triangles).slice(0, 4), []);
        assert.equal(exportAndRead(copy, { format }).triangles.length, triangles.length);
    } catch (error) {
        // Cutters may have left nothing.
        if (!(error instanceof Refusal && /^exporting\.(empty|nothing)/.test(error.code)))
            throw error;
    }
}

/** The opened `app`, with the scene and the editor's store following it until `leave()`. */
function follow(app) {
    const cleanUps = [showDocument(app.document)];
    const mirror = () => mirrorScene({ after: (cleanUp) => cleanUps.push(cleanUp) }, app.document);
    const followed = mirror();
    async function assertScene() {
        const fresh = mirror();
        await Promise.all([followed.scene.idle(), fresh.scene.idle()]);
        assert.deepEqual(followed.renderChunks(), fresh.renderChunks());
        cleanUps.pop()();
    }
    return { ...app, assertScene, leave: () => cleanUps.forEach((cleanUp) => cleanUp()) };
}

/**
 * Makes `actions` random edits in an opened project (see storage.js), with restarts. Every undo and
 * redo must give the state that was there before. `states` has the digests of its history so far, and
 * `tick(ms)` moves a stopped clock. Gives the kinds of action that changed something.
 */
export async function checkWholeProject(opened, random, { actions, tick, states }) {
    let app = follow(opened);
    const known = states ?? [digestOf(app.project)];
    const trail = [];

    function assertKnown() {
        const { cursor } = app.document.history;
        assert.equal(digestOf(app.project), known[cursor], `Step ${cursor} is not as it was.`);
    }

    async function quitAndReopen() {
        await (random.next() < 0.5 ? app.handle.close() : letWritesFinish());
        const next = await restart(app.files.contents, app.id);
        assert.deepEqual(next.handle.losses, []);
        assert.equal(stateOf(next.document), stateOf(app.document));
        app.leave();
        await app.handle.close();
        app = follow(next);
    }

    async function travel(way, steps) {
        trail.push(`${way} ${steps}`);
        for (let done = 0; done < steps && (await app.document[way]()); done++) assertKnown();
    }

    async function act() {
        const { history } = app.document;
        const stopListening = app.document.subscribe(({ type }) => {
            if (type === 'edit') known.splice(history.cursor, Infinity, digestOf(app.project));
        });
        trail.push(randomAction(app.document, random));
        await letWritesFinish();
        stopListening();
        assertKnown();
        tick(random.between(0, 9000));
    }

    try {
        for (let done = 1; done <= actions; done++) {
            await act();
            const chance = random.next();
            if (chance < 0.04) await quitAndReopen();
            else if (chance < 0.2) await app.handle.flush();
            else if (chance < 0.25)
                await travel(random.pick(['undo', 'redo']), random.between(2, 6));
            if (done % AUDIT_EVERY !== 0) continue;
            assertSoundObjects(app.project);
            await app.assertScene();
            await assertExports(app.project, random);
        }
        await quitAndReopen();
        for (const way of ['undo', 'redo']) {
            await travel(way, Infinity);
            await app.assertScene();
        }
        assert.equal(app.document.history.cursor, known.length - 1);
    } catch (error) {
        throw new Error(`After ${trail.length}: ${trail.slice(-20).join(', ')}`, { cause: error });
    } finally {
        app.leave();
        await app.handle.close();
    }
    return trail;
}
