import assert from 'node:assert/strict';
import { test } from 'node:test';

import { PALETTE_LIMIT, paletteIndex } from '../../../engine/project/palette.js';
import { planPush, applyPush } from '../../../engine/sculpt/push.js';
import { toggleCutTarget } from '../../../engine/tree/cutters.js';
import { addEffect, removeEffect } from '../../../engine/tree/effects.js';
import { addObject } from '../../../engine/tree/objects.js';
import { moveObjects } from '../../../engine/tree/placement.js';
import { changeObject } from '../../../engine/tree/records.js';
import { EMPTY_VIEW } from '../../../viewport/camera.js';
import { openSpans, setBlock } from '../../support/projects.js';
import { namedElement, place } from '../../support/pushes.js';
import { seededRandom } from '../../support/random.js';
import { randomAction } from '../../support/randomActions.js';
import { mirrorScene } from '../../support/sceneMirror.js';

async function open(t, ...spans) {
    const model = openSpans(...spans);
    const mirror = mirrorScene(t, model.document);
    await mirror.scene.idle();
    /** Runs `action` and gives how many chunks it made the scene mesh again. */
    async function rebuildsFor(action) {
        const before = mirror.scene.stats().rebuilds;
        mirror.sent.length = 0;
        action();
        await mirror.scene.idle();
        return mirror.scene.stats().rebuilds - before;
    }
    const rebuildsOf = (command) => rebuildsFor(() => model.document.run('test', command));
    return { ...model, ...mirror, rebuildsFor, rebuildsOf };
}

const typesIn = (messages) => messages.map(({ type }) => type);

test('after any actions the renderer holds what a fresh scene would give it', async (t) => {
    for (let seed = 0; seed < 3; seed++) {
        const random = seededRandom(seed);
        const { document } = openSpans([-2, -2, -2, 1, 1, 1]);
        const followed = mirrorScene(t, document);
        for (let step = 1; step <= 60; step++) {
            randomAction(document, random);
            // Some actions land while the worker is still busy with earlier ones.
            if (random.next() < 0.5) await new Promise(random.pick([setImmediate, queueMicrotask]));
            if (step % 6 !== 0) continue;
            const fresh = mirrorScene(t, document);
            await Promise.all([followed.scene.idle(), fresh.scene.idle()]);
            assert.deepEqual(
                followed.renderChunks(),
                fresh.renderChunks(),
                `seed ${seed}, step ${step}`,
            );
            fresh.scene.dispose();
        }
    }
});

test('an edit remeshes only the chunks that it reaches, and they swap together', async (t) => {
    const { objectId, rebuildsOf, sent } = await open(t, [0, 0, 0, 96, 4, 4]);
    assert.equal(await rebuildsOf((edit) => setBlock(edit, objectId, 40, 3, 3, 0)), 1);
    assert.equal(await rebuildsOf((edit) => setBlock(edit, objectId, 32, 3, 3, 0)), 2);
    // The edit is shown before its coarse LODs are made.
    const meshesIn = (messages) =>
        messages.map(({ lod0, coarseLods }) => [Boolean(lod0), Boolean(coarseLods)]);
    assert.deepEqual(meshesIn(sent[0]), new Array(2).fill([true, false]));
    assert.deepEqual(meshesIn(sent.slice(1).flat()), new Array(2).fill([false, true]));
});

test('moving, hiding and renaming remesh nothing, unless there is a cut', async (t) => {
    const model = await open(t, [0, 0, 0, 96, 4, 4]);
    const { objectId, project, document, grey, rebuildsOf } = model;
    assert.equal(await rebuildsOf((edit) => moveObjects(edit, [objectId], [1, 0, 0])), 0);
    for (const fields of [{ visible: false }, { visible: true }, { name: 'Beam' }]) {
        assert.equal(await rebuildsOf((edit) => changeObject(edit, objectId, fields)), 0);
    }
    const cutterId = document.run('add', (edit) => addObject(edit, project.layerOrder[0], 'Saw'));
    place({ document, grey, objectId: cutterId }, { min: [10, 1, 1], max: [12, 9, 3] });
    await rebuildsOf((edit) => toggleCutTarget(edit, cutterId, objectId));
    assert.equal(await rebuildsOf((edit) => moveObjects(edit, [cutterId], [3, 0, 0])), 1);
});

test('a dab is sent before any timer runs, and only new glass remeshes', async (t) => {
    const { document, project, objectId, sent, rebuildsFor } = await open(t, [0, 0, 0, 4, 4, 1]);
    async function strokeOf(colour, face) {
        const handle = document.begin('paint');
        const draft = handle.edit.draftTile(objectId, 1, 1, 0, face);
        for (let texel = 0; texel < 3; texel++) {
            draft.texels[texel] = paletteIndex(project.palette, colour);
            handle.edit.touchDraft(draft);
            sent.length = 0;
            handle.show();
            await null;
            assert.ok(typesIn(sent.flat()).includes('tiles'));
            assert.ok(sent.flat().every(({ lod0 }) => lod0 === undefined));
        }
        return rebuildsFor(handle.finish);
    }
    assert.equal(await strokeOf({ rgb: 0xff0000 }, 4), 0);
    assert.equal(await strokeOf({ rgb: 0xff0000, material: 'glass' }, 4), 1);
    assert.equal(await strokeOf({ rgb: 0x00ff00, material: 'glass' }, 5), 0);
    assert.equal(await rebuildsFor(document.undo), 0);
    assert.equal(await rebuildsFor(document.undo), 1);
});

test('undoing glass remeshes even when its palette entry goes back to another colour', async (t) => {
    const model = await open(t, [0, 0, 0, 4, 4, 1]);
    const { project, document, objectId, renderChunks } = model;
    for (let rgb = 0; project.palette.entries.length < PALETTE_LIMIT; rgb++)
        paletteIndex(project.palette, { rgb });
    const before = structuredClone(renderChunks());
    await model.rebuildsOf((edit) => {
        const glass = edit.colourIndex({ rgb: 0xff0000, material: 'glass' });
        edit.setTile(objectId, 1, 1, 0, 4, new Uint16Array(256).fill(glass));
    });
    await model.rebuildsFor(document.undo);
    assert.deepEqual(renderChunks(), before);
});

test('removing an effect gives back the same mesh bytes', async (t) => {
    const { project, renderChunks, rebuildsOf } = await open(t, [-2, 0, 0, 3, 2, 2]);
    const [layerId] = project.layerOrder;
    const before = renderChunks();
    await rebuildsOf((edit) => addEffect(edit, layerId, 'bevel'));
    assert.notDeepEqual(renderChunks(), before);
    await rebuildsOf((edit) =>
        removeEffect(edit, layerId, project.layers.get(layerId).effects[0].id),
    );
    assert.deepEqual(renderChunks(), before);
});

test('a push preview is what release commits, and stays until that arrives', async (t) => {
    const model = await open(t, [-2, 0, 0, 3, 1, 1]);
    const { scene, document, project, sent, renderer } = model;
    const plan = planPush(project, namedElement(model, [0, 0, 0], '+y+z'), 'all', 1);
    await model.rebuildsFor(() =>
        scene.preparePreviews({ first: 0, last: 16, start: 5 }, (edit, n) =>
            applyPush(edit, plan, n),
        ),
    );
    const previews = sent.flat().filter(({ type }) => type === 'preview');
    assert.equal(previews.length, 17);
    assert.equal(previews[0].number, 5);
    assert.equal(document.history.cursor, 0);
    model.draw(EMPTY_VIEW, 9);
    assert.equal(renderer.previews.shown, renderer.previews.ready.get(9));

    await model.rebuildsFor(() => {
        scene.clearPreviews();
        document.run('push', (edit) => applyPush(edit, plan, 9));
    });
    assert.deepEqual(typesIn(sent.flat()).slice(0, 4), [
        'holdPreview',
        'renderChunk',
        'renderChunk',
        'dropPreviews',
    ]);
    const bySlot = (meshes) => new Map(meshes.map(({ slot, lod0 }) => [slot, lod0]));
    const committed = sent.flat().filter(({ lod0 }) => lod0);
    assert.deepEqual(bySlot(committed), bySlot(previews.find(({ number }) => number === 9).meshes));
});

test('a new renderer is given everything with no rebuild', async (t) => {
    const { renderChunks, rebuildsFor, reattach, sent } = await open(t, [0, 0, 0, 70, 2, 2]);
    const before = renderChunks();
    assert.equal(await rebuildsFor(reattach), 0);
    assert.equal(typesIn(sent.flat()).filter((type) => type === 'renderChunk').length, 3);
    assert.deepEqual(renderChunks(), before);
});

test('a capture is refused when it is cancelled or its viewport goes', async (t) => {
    const mirror = mirrorScene(t, openSpans([0, 0, 0, 1, 1, 1]).document);
    const request = { camera: EMPTY_VIEW, width: 8, height: 8 };
    const leaving = new AbortController();
    const cancelled = mirror.scene.capture({ ...request, signal: leaving.signal });
    leaving.abort();
    await assert.rejects(cancelled, { code: 'common.cancelled' });
    const orphaned = mirror.scene.capture(request);
    mirror.link.detach();
    await assert.rejects(orphaned, { code: 'common.cancelled' });
});

test('an overlay is sent only when it differs, and again to a new renderer', async (t) => {
    const { scene, sent, rebuildsFor, reattach } = await open(t, [0, 0, 0, 1, 1, 1]);
    async function sendsFor(action) {
        await rebuildsFor(action);
        await null;
        return sent.flat().filter(({ type }) => type === 'overlay').length;
    }
    const hover = (x) => () => {
        scene.setOverlay('tool', null);
        scene.setOverlay('tool', { lines: [0, 0, 0, x, 0, 0], colour: [1, 1, 0, 1] });
    };
    const clear = () => scene.setOverlay('tool', null);
    const counts = [];
    for (const action of [hover(1), hover(1), hover(2), reattach, clear, hover(2)]) {
        counts.push(await sendsFor(action));
    }
    assert.deepEqual(counts, [1, 0, 1, 1, 1, 1]);
});
