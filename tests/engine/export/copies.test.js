import assert from 'node:assert/strict';
import { test } from 'node:test';

import { writeOffset, writeTile } from '../../../engine/project/chunk.js';
import { packOffset, tileKey } from '../../../engine/project/lattice.js';
import { paletteIndex } from '../../../engine/project/palette.js';
import {
    createLayer,
    createObject,
    createProject,
    seedLayer,
    volumeOf,
} from '../../../engine/project/project.js';
import { fillBox, forkVolume } from '../../../engine/project/volume.js';
import { bevel } from '../../support/effectSurface.js';
import { assertNear, assertValidGlb, exportAndRead } from '../../support/exportChecks.js';
import { boxRound } from '../../support/triangles.js';

/** A layer for each `[effects, ...object fields]`. Each object is built afresh: 2x3x4, pushed and painted. */
function crates(...layers) {
    const project = createProject('Crates');
    const [grey, red] = [0x808080, 0xff0000].map((rgb) => paletteIndex(project.palette, { rgb }));
    for (const [effects, ...list] of layers) {
        const layer = createLayer('Layer', { effects });
        const objects = list.map((fields) =>
            createObject('Crate', layer.id, { pivot: 'base', ...fields }),
        );
        seedLayer(project, layer, objects);
        for (const { id, push = 2, texel = 5, colour = grey } of objects) {
            const volume = volumeOf(project, id);
            fillBox(volume, [0, 0, 0], [2, 3, 4], grey);
            fillBox(volume, [1, 1, 1], [2, 2, 2], colour);
            writeOffset(volume.chunks.get(0), 0, packOffset(push, 0, 0));
            writeTile(
                volume.chunks.get(0),
                tileKey(0, 5),
                new Uint16Array(256).fill(red, 0, texel),
            );
        }
    }
    return project;
}

test("a GLB node stands at its object's pivot, and the blocks stay where they are", () => {
    const placed = { position: [10, 1, 20], rotation: [0, 1, 0], scale: 2 };
    const pivots = {
        base: [14, 1, 18],
        centre: [14, 4, 18],
        corner: [10, 1, 16],
        world: [0, 0, 0],
    };
    for (const [pivot, [x, y, z]] of [...Object.entries(pivots), [undefined, placed.position]]) {
        const project = crates([[], { ...placed, pivot }]);
        const { json, triangles } = exportAndRead(project, { voxelSizeM: 0.5 });
        assertNear(json.nodes[0].translation, [x / 2, y / 2, z / 2], 1e-9, pivot);
        assertNear(boxRound(triangles).min, [5, 0.5, 8], 1e-6, pivot);
        assertNear(exportAndRead(project, { upAxis: 'z' }).json.nodes[0].translation, [x, -z, y]);
    }
});

test('an OBJ of one selected object has its pivot at the origin, and any other is in the world', () => {
    const project = crates([
        [],
        { id: 'a', position: [10, 1, 20] },
        { id: 'b', position: [10, 1, 20], pivot: undefined },
    ]);
    const lowest = (...selection) =>
        boxRound(exportAndRead(project, { format: 'obj', scope: 'selection', selection }).triangles)
            .min;
    assertNear(lowest('a'), [-1, 0, -2]);
    assertNear(lowest('b'), [10, 1, 20]);
    assertNear(lowest('a', 'b'), [10, 1, 20]);
});

/** An OBJ shares nothing, and has every turn in its vertices. */
function assertSameAsObj(project, objects, settings) {
    const unshared = exportAndRead(project, { ...settings, format: 'obj' }).objects;
    const vectorsOf = ({ triangles }) =>
        triangles.flatMap(({ points, normals }) => [...points, ...normals]);
    objects.forEach((object, at) => assertNear(vectorsOf(object), vectorsOf(unshared[at])));
}

test('copies turned every way share one GLB mesh, and their nodes turn it', async () => {
    const copies = Array.from({ length: 64 }, (_, at) => ({
        rotation: [(at + 1) & 3, (at >> 2) & 3, at >> 4],
        position: [at, 3, -at],
        pivot: 'centre',
    }));
    const project = crates([[], ...copies]);
    for (const upAxis of ['y', 'z']) {
        const { json, bytes, objects } = exportAndRead(project, { upAxis });
        assert.deepEqual([json.meshes.length, json.nodes[0].rotation], [1, undefined]);
        await assertValidGlb(bytes);
        assertSameAsObj(project, objects, { upAxis });
    }
});

test('equal objects share a GLB mesh, and objects that differ in anything do not', async () => {
    const equal = [{ id: 'first' }, { position: [7, 0, -90] }, { id: 'fork', position: [3, 3, 3] }];
    const turned = [{ rotation: [0, 1, 0] }, { rotation: [0, 1, 0], position: [0, 9, 0] }];
    const different = [
        { push: 3 },
        { texel: 6 },
        { colour: 2 },
        { scale: 2 },
        { pivot: 'centre' },
        { id: 'cut', position: [50, 0, 0] },
    ];
    const cutter = { isCutter: true, cutTargets: ['cut'], position: [51, 0, 0] };
    const project = crates([[], ...equal, ...turned, ...different, cutter], [[bevel(0.1)], {}]);
    project.volumes.set('fork', forkVolume(volumeOf(project, 'first')));
    const { json, bytes, objects } = exportAndRead(project);
    assert.deepEqual(
        json.nodes.map(({ mesh }) => mesh),
        [0, 0, 0, 0, 0, 1, 2, 3, 4, 5, 6, 7],
    );
    await assertValidGlb(bytes);
    assertSameAsObj(project, objects);
    assertNear(boxRound(objects[1].triangles).min, [7, 0, -90]);
});
