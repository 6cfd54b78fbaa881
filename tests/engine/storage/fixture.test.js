import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

import { blockCount } from '../../../engine/project/bounds.js';
import { packOffset } from '../../../engine/project/lattice.js';
import { objectsInOrder } from '../../../engine/project/project.js';
import { cutShape, storedShape } from '../../../engine/project/shape.js';
import { restart } from '../../support/storage.js';

// Saved by the first release, with four steps after its last checkpoint. Every later release must
// open it whole, so never make it again.
const FOLDER = new URL('../../fixtures/project-v1/', import.meta.url);

function openFixture() {
    const stored = (name) => [`projects/v1/${name}`, readFileSync(new URL(name, FOLDER))];
    return restart(readdirSync(FOLDER).map(stored), 'v1');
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
