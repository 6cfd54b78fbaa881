import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';

import { createMemoryFiles } from '../../support/memoryFiles.js';
import { openChunk } from '../../../engine/project/chunk.js';
import { paletteIndex } from '../../../engine/project/palette.js';
import { volumeOf } from '../../../engine/project/project.js';
import { fillBox } from '../../../engine/project/volume.js';
import { add } from '../../../engine/vector.js';
import { addEffect } from '../../../engine/tree/effects.js';
import { allocate, createHeap, release } from '../../../viewport/renderer/heap.js';
import { startPacker } from '../../../engine/project/chunkPacker.js';
import { openSpans } from '../../support/projects.js';
import { seededRandom } from '../../support/random.js';
import { mirrorScene } from '../../support/sceneMirror.js';

// A pillar in each of 40 chunks along x.
const PILLARS = Array.from({ length: 40 }, (_, at) => [32 * at + 8, 0, 8, 32 * at + 12, 8, 12]);
const lookAt = (x, distance = 40) => ({ target: [x, 4, 10], yaw: 0, pitch: 0, distance });

async function visit({ scene, draw }, camera) {
    await scene.idle();
    for (let frame = 0; frame < 3; frame++) {
        draw(camera);
        await scene.idle();
    }
    return draw(camera);
}

const residentOrigins = (mirror) =>
    Object.entries(mirror.renderChunks()).flatMap(([name, { lod0 }]) =>
        lod0 ? [parseInt(name.split(' ')[1], 10)] : [],
    );

test('a large project gets proxy meshes before any of it is meshed, with progress', async (t) => {
    const { scene, sent } = mirrorScene(t, openSpans(...PILLARS).document);
    const shares = [];
    scene.onProgress((share) => shares.push(share));
    await scene.idle();
    const renderChunks = sent.flat().filter(({ type }) => type === 'renderChunk');
    assert.equal(
        renderChunks.findIndex(({ lod0 }) => lod0),
        40,
    );
    assert.deepEqual(shares, [...shares].sort());
    assert.ok(shares.length > 2 && shares[0] < 0.2 && shares[shares.length - 1] === 1);
});

test('levels follow size on screen, and do not flicker at a threshold', async (t) => {
    const { scene, draw, renderer } = mirrorScene(t, openSpans(PILLARS[0]).document);
    await scene.idle();
    const levelAt = (distance) => (
        draw(lookAt(10, distance)),
        renderer.renderChunks[0].group.level
    );
    assert.deepEqual([500, 2200, 4400, 9000, 4400, 2200, 500].map(levelAt), [0, 1, 2, 3, 2, 1, 0]);
    assert.deepEqual(
        [1500, 1600, 1500, 1800, 1600, 1500, 1600].map(levelAt),
        [0, 0, 0, 1, 1, 1, 1],
    );
});

test('a view too heavy for the triangle budget takes coarser levels until it fits', async (t) => {
    const { document, objectId, grey } = openSpans([0, 0, 0, 1, 1, 1]);
    // Lone blocks, as nothing merges there: 12 triangles each, and 589,824 in all.
    const volume = volumeOf(document.project, objectId);
    for (let at = 0; at < 12 * 16 ** 3; at++) {
        const low = [2 * (at % 64), 2 * ((at >> 6) % 16), 2 * (at >> 10)];
        fillBox(volume, low, add(low, [1, 1, 1]), grey);
    }
    const { scene, draw, renderer } = mirrorScene(t, document);
    await scene.idle();
    const levels = () => renderer.renderChunks.map(({ group }) => group.level);
    const fromAfar = { target: [64, 16, 48], yaw: 0, pitch: 1, distance: 900 };
    assert.ok(draw(fromAfar).triangles <= 490000);
    assert.ok(levels().some((level) => level > 0));
    assert.ok(renderer.lodBias.screen > 0);
    // Up close it is drawn in full, whatever the budget.
    assert.ok(draw({ ...fromAfar, distance: 200 }).triangles > 490000);
});

test('evicted meshes come back from the cache, and moving rebuilds nothing', async (t) => {
    const mirror = mirrorScene(t, openSpans(...PILLARS).document, { budgets: { lod0Bytes: 640 } });
    await mirror.scene.idle();
    const { rebuilds } = mirror.scene.stats();
    for (const x of [1258, 10, 650, 1258]) {
        assert.deepEqual((await visit(mirror, lookAt(x))).missing, []);
        assert.ok(residentOrigins(mirror).includes(x - 10));
        assert.ok(mirror.scene.stats().bytes <= 640);
    }
    assert.equal(mirror.scene.stats().rebuilds, rebuilds);

    // The system may empty the cache folder; then there is no other way.
    mirror.files.contents.clear();
    assert.deepEqual((await visit(mirror, lookAt(330))).missing, []);
    mirror.scene.dispose();
    await setImmediate();
    assert.equal(mirror.files.contents.size, 0);
});

test("a second tab leaves the first one's cache alone, and clears what no tab holds", async (t) => {
    const held = new Set();
    const lock = async (id) => (held.has(id) ? null : (held.add(id), () => held.delete(id)));
    const options = { lock, files: createMemoryFiles(), budgets: { lod0Bytes: 640 } };
    await options.files.write('meshes/crashed/0', new Uint8Array(8));
    const first = mirrorScene(t, openSpans(...PILLARS).document, options);
    await first.scene.idle();
    assert.equal(await options.files.read('meshes/crashed/0'), null);
    const { rebuilds } = first.scene.stats();

    const second = mirrorScene(t, openSpans(...PILLARS).document, options);
    await second.scene.idle();
    second.scene.dispose();
    await setImmediate();
    assert.deepEqual((await visit(first, lookAt(1258))).missing, []);
    assert.equal(first.scene.stats().rebuilds, rebuilds);
    assert.equal(held.size, 1);
});

test('a mesh that cannot be written to the cache stays in memory', async (t) => {
    const mirror = mirrorScene(t, openSpans(...PILLARS).document, { budgets: { lod0Bytes: 640 } });
    mirror.files.fault = () => 3;
    await mirror.scene.idle();
    assert.equal(residentOrigins(mirror).length, 40);
});

test('a low-memory warning evicts the LOD 0 of far chunks', async (t) => {
    const mirror = mirrorScene(t, openSpans(...PILLARS).document);
    await visit(mirror, lookAt(10));
    const { rebuilds } = mirror.scene.stats();
    await mirror.scene.shedMemory();
    await mirror.scene.idle();
    assert.equal(Math.max(...residentOrigins(mirror)), 224);
    assert.equal(Object.keys(mirror.renderChunks()).length, 40);
    assert.deepEqual((await visit(mirror, lookAt(1258))).missing, []);
    assert.equal(mirror.scene.stats().rebuilds, rebuilds);
});

test('effects past their limit are left off the furthest chunks, with one notice', async (t) => {
    const { document, project } = openSpans(...PILLARS);
    const notices = [];
    const options = { budgets: { effectBytes: 1 }, onNotice: (code) => notices.push(code) };
    const { scene, renderChunks } = mirrorScene(t, document, options);
    document.run('bevel', (edit) => addEffect(edit, project.layerOrder[0], 'bevel'));
    await scene.idle();
    const shaped = Object.entries(renderChunks()).filter(([, { lod0 }]) => lod0[1] > 0);
    assert.deepEqual(
        shaped.map(([name]) => name.split(' ')[1]),
        ['0,0,0'],
    );
    assert.deepEqual(notices, ['viewport.effectsLimited']);
});

test('equal tiles share an atlas slot, and a full atlas goes to the nearest paint', async (t) => {
    const { document, project, objectId } = openSpans(...PILLARS);
    const red = paletteIndex(project.palette, { rgb: 0xff0000 });
    document.run('paint', (edit) =>
        PILLARS.forEach(([x], at) => {
            const texels = () => new Uint16Array(256).fill(red, at);
            for (let y = 0; y < 8; y++) edit.setTile(objectId, x, y, 11, 4, texels());
        }),
    );
    const mirror = mirrorScene(t, document, { budgets: { atlasTiles: 12 } });
    const sharp = () =>
        Object.entries(mirror.renderChunks())
            .filter(([, { faces }]) => Object.values(faces).every(({ texels }) => texels !== null))
            .map(([name]) => name.split(' ')[1]);
    await mirror.scene.idle();
    assert.equal(sharp().length, 12);
    await visit(mirror, lookAt(1258));
    assert.equal(sharp().length, 12);
    const { faces } = mirror.renderChunks()[`${objectId} 1248,0,0`];
    assert.deepEqual(Object.values(faces)[0].texels, new Uint16Array(256).fill(red, 39));
});

test('idle chunks are packed, whoever opened them, but not during an edit', (t) => {
    t.mock.timers.enable({ apis: ['setInterval', 'Date'] });
    const { document, project, objectId } = openSpans([0, 0, 0, 32 * 900, 1, 1]);
    const chunks = [...volumeOf(project, objectId).chunks.values()].map(openChunk);
    const openCount = () => chunks.filter(({ rows }) => rows !== null).length;
    t.after(startPacker(document).stop);
    const handle = document.begin('paint');
    t.mock.timers.tick(1000);
    assert.equal(openCount(), 900);
    handle.cancel();
    t.mock.timers.tick(1000);
    assert.equal(openCount(), 768);
});

test('the heap never overlaps spans, and is whole again once they are released', () => {
    const random = seededRandom(3);
    const heap = createHeap(2000);
    const spans = [];
    for (let step = 0; step < 3000; step++) {
        if (random.next() < 0.45 && spans.length > 0) {
            release(heap, spans.splice(random.between(0, spans.length - 1), 1)[0]);
            continue;
        }
        const span = allocate(heap, random.between(1, 90));
        if (span === null) continue;
        const end = span.start + span.size;
        assert.ok(end <= 2000);
        assert.ok(spans.every(({ start, size }) => start >= end || start + size <= span.start));
        spans.push(span);
    }
    spans.forEach((span) => release(heap, span));
    assert.deepEqual(heap, createHeap(2000));
});
