import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

import { importProject } from '../../../engine/formats/importProject.js';
import { runToEnd } from '../../../engine/jobs.js';
import { blockCount } from '../../../engine/project/bounds.js';
import { packOffset } from '../../../engine/project/lattice.js';
import { objectsInOrder } from '../../../engine/project/project.js';
import { cutShape, storedShape } from '../../../engine/project/shape.js';
import { contentsOf } from '../../support/projects.js';
import { restart } from '../../support/storage.js';

// Each was saved in a released format, with steps after its last checkpoint. Every later release
// must open them whole, so never make one again.
const FIXTURES = new URL('../../fixtures/', import.meta.url);

function openFixture(id = 'v1') {
    const folder = new URL(`project-${id}/`, FIXTURES);
    const stored = (name) => [`projects/${id}/${name}`, readFileSync(new URL(name, folder))];
    return restart(readdirSync(folder).map(stored), id);
}

test('a version 1 project opens with its tree, cut and effects', async () => {
    const { project, handle } = await openFixture();
    const [tools, ground] = project.layerOrder.map((id) => project.layers.get(id));
    const [door, hut] = objectsInOrder(project);
    assert.deepEqual(handle.losses, []);
    assert.deepEqual([project.name, project.voxelSizeM, blockCount(project)], ['Hütte', 0.1, 22]);
    assert.deepEqual(
        [tools.name, door.name, ground.name, hut.name],
        ['Tools', 'Door', 'Ground', 'Hut'],
    );
    assert.deepEqual(
        ground.effects.map(({ type, enabled, params }) => [type, enabled, params]),
        [
            ['bevel', true, { radius: 0.15 }],
            ['roughen', true, { amplitude: 0.08, seed: 1 }],
        ],
    );
    assert.deepEqual([door.isCutter, door.cutTargets, door.position], [true, [hut.id], [2, 0, 0]]);
    const { has } = cutShape(project, hut.id);
    assert.deepEqual([has(2, 0, 1), has(2, 1, 1), has(1, 0, 1)], [false, true, true]);
});

test('a version 1 project opens with its pushes and paint', async () => {
    const { project } = await openFixture();
    const hut = storedShape(project, objectsInOrder(project)[1].id);
    const entry = (index) => project.palette.entries[index];
    assert.deepEqual(entry(hut.colour(-2, 0, 0)), {
        rgb: 0xb5651d,
        material: 'matte',
        emissiveStrength: 0,
    });
    for (let x = -2; x <= 3; x++) {
        assert.deepEqual([hut.offset(x, 2, 0), hut.offset(x, 2, 1)], [packOffset(0, -8, 0), 0]);
    }
    for (const x of [-1, 0]) {
        assert.deepEqual([...hut.tile(x, 0, 1, 4)].map(entry), [
            ...Array(128).fill({ rgb: 0xffcc00, material: 'emissive', emissiveStrength: 2.5 }),
            ...Array(64).fill({ rgb: 0x88ccff, material: 'glass', emissiveStrength: 0 }),
            ...Array(64).fill(null),
        ]);
    }
    assert.equal(hut.tile(1, 0, 1, 4), null);
});

test('a version 1 project opens with its undo and redo, and saves again', async () => {
    const { project, document, handle, files } = await openFixture();
    assert.deepEqual([document.history.cursor, document.history.patches.length], [10, 11]);
    await document.redo();
    const chimney = storedShape(project, objectsInOrder(project)[1].id).colour(0, 2, 1);
    assert.equal(project.palette.entries[chimney].material, 'metal');
    const counts = [];
    while (await document.undo()) counts.push(blockCount(project));
    assert.deepEqual(counts, [22, 22, 22, 22, 22, 20, 20, 20, 20, 20, 0]);
    await handle.close();

    const again = await restart(files.contents, 'v1');
    while (await again.document.redo());
    assert.equal(blockCount(again.project), 23);
    await again.handle.close();
});

test('a version 1 project with a bad bit in an older pack opens whole', async () => {
    const { project, files } = await openFixture();
    const pack = Uint8Array.from(files.contents.get('projects/v1/pack-2'));
    pack[100] ^= 4;
    const app = await restart(new Map(files.contents).set('projects/v1/pack-2', pack), 'v1');
    assert.deepEqual([contentsOf(app.project), app.handle.losses], [contentsOf(project), []]);
});

function assertIsRamps(project) {
    const byName = Object.fromEntries(objectsInOrder(project).map((at) => [at.name, at]));
    const { Ramp, Twin, Flipped } = byName;
    assert.deepEqual(Object.keys(byName).sort(), ['Flipped', 'Ramp', 'Twin']);
    assert.deepEqual([project.name, project.voxelSizeM, blockCount(project)], ['Hütte', 0.25, 9]);
    assert.deepEqual(
        [Twin.position, Twin.pivot, Ramp.mirrorPlanes],
        [[0, 0, 2], 'base', [3, null, null]],
    );
    assert.equal(project.layers.get(Ramp.layerId).effects[0].type, 'bevel');
    const chunkOf = ({ id }) => project.volumes.get(id).chunks.get(0);
    assert.equal(chunkOf(Twin), chunkOf(Ramp));
    for (const [{ id }, corner, x, texel] of [
        [Twin, 0, 0, 0],
        [Flipped, 3, 2, 15],
    ]) {
        const shape = storedShape(project, id);
        assert.equal(shape.offset(corner, 1, 0), packOffset(0, -8, 0));
        assert.equal(project.palette.entries[shape.tile(x, 0, 0, 4)[texel]].material, 'glass');
    }
    assert.equal(project.extras.activeObjectId, Twin.id);
    assert.deepEqual(project.extras.tray[0].picture.cells, new Uint16Array([1, 0]));
}

test('a version 2 project opens with its copies, extras, undo and redo', async () => {
    const { project, document, handle } = await openFixture('v2');
    assertIsRamps(project);
    const counts = [];
    await document.redo();
    do counts.push(blockCount(project));
    while (await document.undo());
    assert.deepEqual(counts, [12, 9, 9, 10, 9, 9, 6, 3, 3, 3, 0]);
    while (await document.redo());
    await document.undo();
    assertIsRamps(project);
    await handle.close();
});

test('a version 1 project file opens whole', () => {
    const bytes = readFileSync(new URL('version-1.voxproj', FIXTURES));
    assertIsRamps(runToEnd(importProject(bytes, {})).project);
});
