import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { writeVox } from '../../engine/formats/vox/writeVox.js';
import { runToEnd } from '../../engine/jobs.js';
import { blockCount, worldBounds } from '../../engine/project/bounds.js';
import { objectsInOrder, shownObjects } from '../../engine/project/project.js';
import { fromCorner, importVox, worldBlocks } from '../support/voxFiles.js';

const FOLDER = new URL('../../../shared/vox/', import.meta.url);
const { voxScene } = await import(new URL('voxFacts.mjs', FOLDER));
const bytesOf = (name) => readFileSync(new URL(name, FOLDER));
const expected = JSON.parse(bytesOf('expected.json'));

const LEFT_OUT = {
    'keyframes.vox': [{ code: 'vox.laterKeyframes', values: { count: 2 } }],
    'pack-fish.vox': [{ code: 'vox.laterFrames', values: { count: 7 } }],
};

const upright = ({ voxels }) =>
    fromCorner(voxels.map(([x, y, z, hex]) => [x, z, -y - 1, parseInt(hex, 16)])).join();

for (const [name, facts] of Object.entries(expected)) {
    if (facts.instances === 0) {
        test(`${name} is refused`, () => {
            assert.throws(() => importVox(bytesOf(name)), { code: 'vox.noModels' });
        });
        continue;
    }
    test(`${name} imports whole, and exports as it came`, () => {
        const { project, warnings } = importVox(bytesOf(name));
        const objects = objectsInOrder(project);
        const { min, max } = worldBounds(project, objects);
        assert.deepEqual(warnings, LEFT_OUT[name] ?? []);
        assert.equal(objects.length, facts.instances);
        assert.equal(objects.length - shownObjects(project).length, facts.hiddenInstances);
        assert.equal(blockCount(project), facts.voxels);
        assert.deepEqual(
            [0, 2, 1].map((axis) => max[axis] - min[axis]),
            facts.size,
        );
        assert.equal(min[1], 0);

        const original = upright(voxScene(bytesOf(name)));
        assert.ok(fromCorner(worldBlocks(project)).join() === original, 'imported blocks');

        const written = voxScene(runToEnd(writeVox(project, objects)).bytes);
        assert.ok(upright(written) === original, 'exported blocks');
        assert.equal(written.instances.length, facts.instances);
        assert.equal(
            written.instances.filter(({ hidden }) => hidden).length,
            facts.hiddenInstances,
        );
    });
}

test('materials of every age carry over', () => {
    const cases = {
        'old-metal.vox': 'metal',
        'old-render-chunks.vox': 'metal',
        'robo.vox': 'emissive',
        'study.vox': 'emissive',
        'mirrors.vox': 'glass',
    };
    for (const [name, material] of Object.entries(cases)) {
        const { entries } = importVox(bytesOf(name)).project.palette;
        assert.ok(
            entries.some((entry) => entry?.material === material),
            name,
        );
    }
});
