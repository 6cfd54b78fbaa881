import assert from 'node:assert/strict';
import { test } from 'node:test';

import { exportProject } from '../../../engine/formats/exportProject.js';
import { runToEnd } from '../../../engine/jobs.js';
import { createChunk } from '../../../engine/project/chunk.js';
import { chunkKeyAt } from '../../../engine/project/lattice.js';
import { volumeOf } from '../../../engine/project/project.js';
import { fillBox } from '../../../engine/project/volume.js';
import { bevel, withEffects } from '../../support/effectSurface.js';
import { chunksOf, openBoxes } from '../../support/projects.js';

const parity = (index) => (index ^ (index >> 5) ^ (index >> 10)) & 1;

/** A row of chunks, each with a checkerboard of `blocks` lone blocks. */
function checkerboards(count, blocks, effects = []) {
    const model = openBoxes();
    const { project, objectId, grey } = model;
    const runs = new Uint16Array(65536).map((_, at) =>
        at & 1 ? Number(at < 4 * blocks && parity(at >> 1)) : 1,
    );
    for (let x = 0; x < count; x++) {
        const chunk = {
            ...createChunk(chunkKeyAt(x * 32, 0, 0)),
            runs,
            table: [0, grey],
            count: blocks,
        };
        volumeOf(project, objectId).chunks.set(chunk.key, chunk);
    }
    withEffects(project, effects);
    return model;
}

/** Runs an export up to its first real progress. */
function begin({ project }, format = 'glb') {
    for (const progress of exportProject(project, { format })) if (progress > 0) return;
}

test('an export that would outgrow its memory is refused before any mesh is built', () => {
    for (const format of ['glb', 'obj']) {
        for (const model of [checkerboards(200, 16384), checkerboards(300, 512, [bevel(0.15)])]) {
            assert.throws(() => begin(model, format), {
                code: 'exporting.tooLarge',
                values: { limit: 500 },
            });
        }
    }
});

test('one costly chunk among many cheap ones is no reason to refuse', () => {
    const [costly] = chunksOf(checkerboards(1, 16384));
    for (let before = 16; before <= 24; before++) {
        const model = openBoxes();
        const volume = volumeOf(model.project, model.objectId);
        const slab = (from, to) => fillBox(volume, [32 * from, 0, 0], [32 * to, 5, 32], model.grey);
        slab(-before, 0);
        volume.chunks.set(0, costly);
        slab(1, 41 - before);
        assert.doesNotThrow(() => begin(model));
    }
});

test('effects too large to fit with normals are written without, and the artist is told', () => {
    const { project } = checkerboards(40, 512, [bevel(0.15)]);
    const { bytes, warnings } = runToEnd(exportProject(project, { version: '' }));
    const file = Buffer.from(bytes.buffer);
    const { meshes, accessors } = JSON.parse(file.subarray(20, 20 + file.readUInt32LE(12)));
    const one = runToEnd(
        exportProject(checkerboards(1, 512, [bevel(0.15)]).project, { version: '' }),
    );
    assert.deepEqual(
        [one.warnings, warnings],
        [[], [{ code: 'exporting.withoutNormals', values: {} }]],
    );
    const triangles = meshes[0].primitives.reduce(
        (sum, { indices }) => sum + accessors[indices].count / 3,
        0,
    );
    assert.ok(meshes[0].primitives.every(({ attributes }) => !('NORMAL' in attributes)));
    assert.ok(triangles > 2e6 && bytes.length < 30 * triangles, `${triangles} in ${bytes.length}`);
});
