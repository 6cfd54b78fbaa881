import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { Schematic } from 'prismarine-schematic';

import { runToEnd } from '../../../engine/jobs.js';
import { buildCottage } from '../../../engine/samples/buildCottage.js';
import { loadEngine, namesFunction } from '../../../scripts/support/loadEngine.js';
import { assertNear, assertValidGlb, exportFile } from '../../support/exportChecks.js';
import { readGlb, readObjZip } from '../../support/exportReaders.js';
import { openSpans } from '../../support/projects.js';
import { boxRound } from '../../support/triangles.js';
import {
    chunk,
    fromCorner,
    importVox,
    ints,
    model,
    voxFile,
    worldBlocks,
} from '../../support/voxFiles.js';

const SCRIPT = fileURLToPath(new URL('../../../scripts/convert.js', import.meta.url));
const ENGINE = fileURLToPath(new URL('../../../engine', import.meta.url));
const CORNERS = model([2, 3, 5], [[0, 0, 0, 1], [1, 2, 4, 2]]); // prettier-ignore

/** A folder holding these files, in which `convert` runs. */
function folderWith(t, files) {
    const cwd = mkdtempSync(join(tmpdir(), 'convert-'));
    t.after(() => rmSync(cwd, { recursive: true }));
    for (const [name, bytes] of Object.entries(files)) writeFileSync(join(cwd, name), bytes);
    return {
        cwd,
        read: (name) => readFileSync(join(cwd, name)),
        convert: (...args) =>
            spawnSync(process.execPath, [SCRIPT, ...args], { cwd, encoding: 'utf8' }),
    };
}

test('convert writes each format with the defaults, and prints warnings', async (t) => {
    const input = voxFile(CORNERS, chunk('WHAT', ints(1)));
    const { convert, read } = folderWith(t, { 'in.vox': input });
    for (const name of ['out.GLB', 'out.zip', 'out.vox', 'out.schem']) {
        const { status, stderr } = convert('in.vox', name);
        assert.equal(status, 0);
        assert.match(stderr, /^Warning: .*WHAT/);
        if (name === 'out.schem') assert.match(stderr, /paint and slopes are lost/);
    }
    await assertValidGlb(read('out.GLB'));
    const [glb, obj] = [readGlb(read('out.GLB')), readObjZip(read('out.zip'))].map(({ objects }) =>
        boxRound(objects[0].triangles),
    );
    assertNear(glb.size, [0.2, 0.5, 0.3]);
    assertNear([obj.min, obj.max], [glb.min, glb.max]);
    const blocksOf = (bytes) => fromCorner(worldBlocks(importVox(bytes).project));
    assert.deepEqual(blocksOf(read('out.vox')), blocksOf(input));
    assert.deepEqual((await Schematic.read(read('out.schem'))).size.toArray(), [2, 5, 3]);
});

test("the converter's loader gives what Node's own does", async () => {
    const imported = new Set(['formats/exportProject.js', 'formats/importProject.js']);
    for (const path of imported) {
        const native = await import(pathToFileURL(join(ENGINE, path)));
        assert.deepEqual(Object.keys(loadEngine(path)).sort(), Object.keys(native), path);
        for (const [name, value] of Object.entries(native)) {
            if (name === 'default' || !namesFunction(name)) continue;
            assert.equal(typeof value, 'function', `${name} in ${path}`);
        }
        for (const [, next] of readFileSync(join(ENGINE, path), 'utf8').matchAll(
            /from '(\..+)'/g,
        )) {
            imported.add(join(dirname(path), next));
        }
    }
    const cottage = runToEnd(buildCottage((key) => `${key} é🧱`));
    const job = loadEngine('formats/exportProject.js').exportProject(cottage, { version: '1.2.3' });
    assert.ok(Buffer.from(runToEnd(job).bytes).equals(exportFile(cottage).bytes));
});

test('a failed conversion prints one line, exits non-zero and writes nothing', (t) => {
    const good = voxFile(CORNERS);
    const { cwd, convert, read } = folderWith(t, {
        'good.vox': good,
        'cut.vox': good.subarray(0, 50),
        'none.vox': voxFile(),
        'old.glb': 'earlier work',
    });
    mkdirSync(join(cwd, 'folder.glb'));
    const before = readdirSync(cwd);
    for (const [args, message] of [
        [['good.vox'], /^Usage/],
        [['good.vox', 'out.fbx'], /use \.glb/],
        [['missing.vox', 'out.glb'], /^Could not read missing.vox: no such file/],
        [['cut.vox', 'old.glb'], /cut off/],
        [['none.vox', 'out.glb'], /^File has no models/],
        [['good.vox', 'nowhere/out.glb'], /^Could not write/],
        [['good.vox', 'good.vox/out.glb'], /^Could not write/],
        [['good.vox', 'folder.glb'], /^Could not write folder.glb: it is a folder/],
    ]) {
        const { status, stdout, stderr } = convert(...args);
        assert.match(stderr, message);
        assert.deepEqual([status, stdout, stderr.trimEnd().split('\n').length], [1, '', 1]);
    }
    assert.deepEqual(readdirSync(cwd), before);
    assert.equal(read('old.glb').toString(), 'earlier work');
});

test('convert reads and writes project files, and keeps their voxel size', (t) => {
    const { project } = openSpans([0, 0, 0, 2, 4, 6]);
    const { bytes } = exportFile({ ...project, voxelSizeM: 0.5 }, { format: 'voxproj' });
    const { convert, read } = folderWith(t, { 'in.voxproj': bytes });
    assert.equal(convert('in.voxproj', 'again.voxproj').status, 0);
    assert.deepEqual(read('again.voxproj'), Buffer.from(bytes));
    assert.equal(convert('again.voxproj', 'out.glb').status, 0);
    const points = readGlb(read('out.glb')).objects[0].triangles.flatMap((at) => at.points);
    const along = (axis) => points.map((point) => point[axis]);
    const size = [0, 1, 2].map((axis) => Math.max(...along(axis)) - Math.min(...along(axis)));
    assertNear(size, [1, 2, 3]);
});
