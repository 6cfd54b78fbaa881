import assert from 'node:assert/strict';
import { test } from 'node:test';

import { exportProject } from '../../../engine/formats/exportProject.js';
import { EXPORT_FORMATS } from '../../../engine/formats/index.js';
import { blockCount } from '../../../engine/project/bounds.js';
import { packChunk } from '../../../engine/project/chunk.js';
import { paletteIndex } from '../../../engine/project/palette.js';
import {
    createLayer,
    createObject,
    createProject,
    seedLayer,
    volumeOf,
} from '../../../engine/project/project.js';
import { fillBox } from '../../../engine/project/volume.js';
import {
    assertClosed,
    assertNear,
    assertValidGlb,
    colourAt,
    exportAndRead,
    exportFile,
    MESH_FORMATS,
} from '../../support/exportChecks.js';
import { openBoxes } from '../../support/projects.js';
import { boxRound, volumeWithin } from '../../support/triangles.js';

const CORNER = [0, 0, 0];
const ARMS = [
    [[2, 1, 1], 0xff0000],
    [[1, 3, 1], 0x00ff00],
    [[1, 1, 5], 0x0000ff],
]; // prettier-ignore

/** A layer for each list of object fields. Each object has arms of 2, 3 and 5 along x, y and z. */
function projectOf(...layers) {
    const project = createProject('Arms');
    for (const [layerFields, ...list] of layers) {
        const layer = createLayer('Layer', layerFields);
        const objects = list.map((fields) => createObject('Arms', layer.id, fields));
        seedLayer(project, layer, objects);
        for (const { id } of objects) {
            for (const [end, rgb] of ARMS) {
                fillBox(volumeOf(project, id), CORNER, end, paletteIndex(project.palette, { rgb }));
            }
        }
    }
    return project;
}

const refusal = (code) => ({ name: 'Refusal', code });

for (const format of MESH_FORMATS) {
    test(`${format}: a 10-block cube measures a metre by default`, () => {
        const { project } = openBoxes([CORNER, [10, 10, 10]]);
        const { triangles } = exportAndRead(project, { format, voxelSizeM: 0.1 });
        assertNear(boxRound(triangles).size, [1, 1, 1]);
        assert.deepEqual(exportFile(project).bytes, exportFile(project, { voxelSizeM: 0.1 }).bytes);
    });

    test(`${format}: three unequal arms are not mirrored, with Y or Z up`, () => {
        const project = projectOf([{}, {}]);
        const yUp = exportAndRead(project, { format });
        assert.equal(colourAt(yUp, [2, 0.5, 0.5], [1, 0, 0]), 0xff0000);
        assert.equal(colourAt(yUp, [0.5, 3, 0.5], [0, 1, 0]), 0x00ff00);
        assert.equal(colourAt(yUp, [0.5, 0.5, 5], [0, 0, 1]), 0x0000ff);
        const zUp = exportAndRead(project, { format, upAxis: 'z' });
        assert.equal(colourAt(zUp, [2, -0.5, 0.5], [1, 0, 0]), 0xff0000);
        assert.equal(colourAt(zUp, [0.5, -0.5, 3], [0, 0, 1]), 0x00ff00);
        assert.equal(colourAt(zUp, [0.5, -5, 0.5], [0, -1, 0]), 0x0000ff);
    });

    test(`${format}: normals point outward under all 64 rotations`, () => {
        const turned = (at) => ({ rotation: [at & 3, (at >> 2) & 3, at >> 4], scale: 2 });
        const project = projectOf([{}, ...Array.from({ length: 64 }, (_, at) => turned(at))]);
        const { objects } = exportAndRead(project, { format, upAxis: 'z' });
        assert.equal(objects.length, 64);
        for (const { triangles } of objects) {
            assertClosed(triangles);
            assertNear(volumeWithin(triangles), 8 * 2 ** 3);
        }
    });

    test(`${format}: moved, turned and scaled objects stand where they do in the editor`, () => {
        const placed = { position: [10, -4, 100], rotation: [0, 1, 0], scale: 0.5 };
        const { objects } = exportAndRead(projectOf([{}, {}, placed]), { format, voxelSizeM: 0.2 });
        const { min, max } = boxRound(objects[1].triangles);
        assertNear([min, max], [[2, -0.8, 19.8], [2.5, -0.5, 20]]); // prettier-ignore
    });

    test(`${format}: the smallest and largest voxel sizes keep the shape`, () => {
        for (const voxelSizeM of [0.0001, 1000]) {
            const { triangles } = exportAndRead(projectOf([{}, {}]), { format, voxelSizeM });
            assertNear(volumeWithin(triangles) / voxelSizeM ** 3, 8);
        }
    });
}

test('hostile names stay names', async () => {
    const names = [
        'a\nv 9 9 9\r\nf 1 2 3',
        '../../"Café" #1\\',
        'usemtl x',
        '\ud83c',
        '家',
        '家',
        '__proto__',
    ];
    for (const name of names) {
        const project = { ...projectOf([{}, ...names.map((text) => ({ name: text }))]), name };
        const glb = exportAndRead(project);
        assert.deepEqual(
            glb.objects.map((object) => object.name),
            names,
        );
        await assertValidGlb(glb.bytes);
        const obj = exportAndRead(project, { format: 'obj' });
        assert.equal(new Set(obj.objects.map((object) => object.name)).size, names.length);
        assert.equal(obj.triangles.length, glb.triangles.length);
        for (const file of [glb.name, obj.name, ...Object.keys(obj.files)]) {
            assert.match(file, /^[\p{L}\d_-]+\.[a-z]{3}$/u);
        }
    }
});

test('the version is in the metadata', () => {
    const project = projectOf([{}, {}]);
    assert.match(exportAndRead(project).json.asset.generator, / 1\.2\.3$/);
    const { files } = exportAndRead(project, { format: 'obj' });
    assert.match(Buffer.from(files['Arms.obj']).toString(), /^# .* 1\.2\.3\n/);
});

test('each scope takes its own objects, and none takes a cutter', () => {
    const project = projectOf(
        [
            {},
            { name: 'shown' },
            { name: 'hidden', visible: false },
            { name: 'cutter', isCutter: true },
        ],
        [{ visible: false }, { name: 'in hidden layer' }],
    );
    const namesIn = (settings) => exportAndRead(project, settings).objects.map(({ name }) => name);
    const [shown, hidden, cutter, inHidden] = project.objects.keys();
    assert.deepEqual(namesIn({}), ['shown', 'hidden', 'in hidden layer']);
    assert.deepEqual(namesIn({ scope: 'visible' }), ['shown']);
    assert.deepEqual(
        namesIn({ scope: 'selection', selection: [shown, hidden, cutter, inHidden] }),
        ['shown'],
    );
});

test('an empty scope is refused in every format', () => {
    const hidden = projectOf([{ visible: false }, {}]);
    const cases = { project: openBoxes().project, visible: hidden, selection: hidden };
    for (const { id: format } of EXPORT_FORMATS) {
        for (const [scope, project] of Object.entries(cases)) {
            const expected = refusal(`exporting.emptyScope.${scope}`);
            assert.throws(() => exportFile(project, { format, scope }), expected);
        }
    }
});

test('an object that is all cut away is refused, not written as an empty file', () => {
    const project = projectOf([{}, { id: 'target' }, { isCutter: true, cutTargets: ['target'] }]);
    assert.throws(() => exportFile(project), refusal('exporting.allCutAway'));
});

test('a voxel size that is no sensible length is refused', () => {
    for (const voxelSizeM of [0, -1, NaN, null, Infinity, 1e-9, 1e9, '1']) {
        const save = () => exportFile(projectOf([{}, {}]), { voxelSizeM });
        assert.throws(save, refusal('exporting.voxelSizeRange'));
    }
});

test('progress only rises, and packed chunks are packed again', () => {
    const { project, objectId } = openBoxes([CORNER, [70, 40, 3]], [CORNER, [3, 3, 50]]);
    const chunks = [...volumeOf(project, objectId).chunks.values()];
    // As the Editor does on opening, which leaves each chunk's bounds known.
    blockCount(project);
    for (const format of MESH_FORMATS) {
        chunks.forEach(packChunk);
        const steps = [...exportProject(project, { format })];
        assert.ok(steps.every((step, at) => step >= (steps[at - 1] ?? 0) - 1e-9 && step <= 1));
        assert.ok(chunks.every(({ rows }) => rows === null));
    }
});
