import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { importVox, worldBlocks } from '../support/voxFiles.js';

const FOLDER = new URL('../../../shared/cases/', import.meta.url);
const open = (name) => importVox(readFileSync(new URL(`${name}.vox`, FOLDER)));
const oneOf = (code) => [{ code, values: { count: 1 } }];

for (const [name, blocks, warnings] of [
    ['main-too-large', 8, []],
    ['index-0-some', 2, oneOf('vox.emptyVoxels')],
    ['outside-size', 2, oneOf('vox.outsideVoxels')],
]) {
    test(`${name}.vox gives ${blocks} blocks, and counts what it leaves out`, () => {
        const opened = open(name);
        assert.deepEqual([worldBlocks(opened.project).length, opened.warnings], [blocks, warnings]);
    });
}

test('short-palette.vox keeps its colours', () => {
    const colours = worldBlocks(open('short-palette').project).map((block) => block[3]);
    assert.deepEqual(colours, [0xc81e1e, 0x1ec81e, 0x1e1ec8]);
});

test('index-0-all.vox is refused for that reason', () => {
    assert.throws(() => open('index-0-all'), { code: 'vox.onlyEmpty' });
});

test('two-models.vox gives the first, and counts the other', () => {
    const { project, warnings } = open('two-models');
    assert.deepEqual([project.objects.size, warnings], [1, oneOf('vox.unplacedModels')]);
});
