import assert from 'node:assert/strict';
import { test } from 'node:test';

import { writeVox } from '../../../engine/formats/vox/writeVox.js';
import { runToEnd } from '../../../engine/jobs.js';
import { colourDistance } from '../../../engine/project/colour.js';
import { packOffset } from '../../../engine/project/lattice.js';
import { paletteIndex } from '../../../engine/project/palette.js';
import { createObject, objectsInOrder, volumeOf } from '../../../engine/project/project.js';
import { toLocal, transformOf } from '../../../engine/project/transform.js';
import { fillBox } from '../../../engine/project/volume.js';
import { readVoxPlainly } from '../../support/blockReaders.js';
import { openBoxes } from '../../support/projects.js';
import { seededRandom } from '../../support/random.js';
import {
    fromCorner,
    importVox,
    model,
    palette,
    voxFile,
    worldBlocks,
} from '../../support/voxFiles.js';

const GREY = 0x808080;
const RED = 0xff0000;

function exported(project, fields = {}) {
    const objects = objectsInOrder(project).filter(({ isCutter }) => !isCutter);
    const result = runToEnd(
        writeVox(
            project,
            objects.map((object) => ({ ...object, ...fields })),
        ),
    );
    return {
        ...result,
        ...readVoxPlainly(result.bytes),
        codes: result.warnings.map(({ code }) => code),
    };
}

function withBlocks(blocks) {
    const { project, objectId } = openBoxes();
    for (const [x, y, z, rgb, fields] of blocks) {
        const colour = paletteIndex(project.palette, { rgb, ...fields });
        fillBox(volumeOf(project, objectId), [x, y, z], [x + 1, y + 1, z + 1], colour);
    }
    return project;
}

const sorted = (blocks) => blocks.map(String).sort();

test('three unequal arms go out upright and unmirrored', () => {
    const arms = [
        [0, 0, 0, 1],
        [1, 0, 0, 2],
        [0, 1, 0, 3],
        [0, 2, 0, 3],
        [0, 0, 1, 4],
        [0, 0, 2, 4],
        [0, 0, 3, 4],
    ];
    const { bytes, sizes } = exported(withBlocks(arms));
    const start = Buffer.from(bytes).indexOf('XYZI') + 16;
    const records = arms.map((_, at) => [...bytes.subarray(start + 4 * at, start + 4 * at + 3)]);
    assert.deepEqual(sizes, [[2, 4, 3]]);
    // Up becomes z, and the arm towards the viewer runs down y.
    assert.deepEqual(sorted(records), [
        '0,0,0',
        '0,1,0',
        '0,2,0',
        '0,3,0',
        '0,3,1',
        '0,3,2',
        '1,3,0',
    ]);
});

test('a file with three colours keeps its size and colours', () => {
    const voxels = [
        [0, 0, 0, 1],
        [3, 0, 0, 2],
        [0, 2, 1, 255],
    ];
    const colours = Object.assign([], { 0: RED, 1: GREY, 254: 0 });
    const { project } = importVox(voxFile(model([4, 3, 2], voxels), palette(colours)));
    const { sizes, blocks, codes } = exported(project);
    assert.deepEqual(sizes, [[4, 3, 2]]);
    assert.deepEqual(fromCorner(blocks), ['0,0,2 16711680', '0,1,0 0', '3,0,2 8421504']);
    assert.deepEqual(codes, ['vox.blocksOnly']);
});

test('255 colours stay exact; more are merged within their material and lose no block', () => {
    const random = seededRandom(2);
    for (const count of [255, 256, 3000]) {
        const row = Array.from({ length: count }, (_, at) => [
            at % 60,
            Math.floor(at / 60),
            0,
            random.between(0, 0xffffff),
        ]);
        row[0].push({ material: 'glass' });
        const { blocks, codes, bytes } = exported(withBlocks(row));
        const errors = blocks.map(([x, y, , rgb]) => colourDistance(rgb, row[x + 60 * y][3]));
        assert.equal(blocks.length, count);
        assert.equal(new Set(blocks.map((block) => block[3])).size, 255);
        assert.equal(codes.includes('vox.quantised'), count > 255);
        assert.ok(errors.filter(Boolean).length <= (count === 3000 ? count : 2 * (count - 255)));
        assert.ok(Math.max(...errors) < colourDistance(0, 0x282828));
        const glass = importVox(bytes).project.palette.entries.filter(
            (at) => at?.material === 'glass',
        );
        assert.deepEqual(
            glass.map(({ rgb }) => rgb),
            [row[0][3]],
        );
    }
});

test('materials, strengths, names and hidden state come back', () => {
    const materials = [{}, { material: 'glass' }, { material: 'metal' }].concat(
        [0.25, 1, 3.3, 10].map((emissiveStrength) => ({ material: 'emissive', emissiveStrength })),
    );
    const project = withBlocks(materials.map((fields, x) => [x, 0, 0, RED, fields]));
    const back = importVox(exported(project, { name: 'Café "1"', visible: false }).bytes).project;
    const [{ name, visible }] = objectsInOrder(back);
    assert.deepEqual(back.palette.entries.slice(1), project.palette.entries.slice(2));
    assert.deepEqual([name, visible], ['Café "1"', false]);
});

test('a side over 256 is split, and one of 256 is not', () => {
    const fits = openBoxes([
        [-7, 0, 0],
        [249, 1, 1],
    ]).project;
    assert.deepEqual(exported(fits).sizes, [[256, 1, 1]]);
    const { project } = openBoxes(
        [
            [-7, 0, 0],
            [250, 1, 1],
        ],
        [
            [0, -300, 3],
            [1, 300, 4],
        ],
        [
            [5, 5, -9000],
            [6, 6, 40],
        ],
    );
    const { sizes, blocks } = exported(project);
    assert.ok(sizes.flat().every((side) => side <= 256));
    assert.deepEqual(sorted(blocks), sorted(worldBlocks(project)));
});

test('a turned, moved and enlarged object fills the cells whose centres it holds', () => {
    const random = seededRandom(4);
    const trio = (low, high) => [0, 1, 2].map(() => random.between(low, high));
    for (let round = 0; round < 30; round++) {
        const stored = Array.from({ length: 20 }, () => [...trio(-2, 1), random.between(1, 5)]);
        const colours = new Map(stored.map((block) => [block.slice(0, 3).join(), block[3]]));
        const fields = {
            position: trio(-2, 2),
            rotation: trio(0, 3),
            scale: random.pick([1, 1.3, 2, 2.7]),
        };
        const expected = [];
        for (let at = 0; at < 16 ** 3; at++) {
            const cell = [at & 15, (at >> 4) & 15, at >> 8].map((value) => value - 8);
            const local = toLocal(
                transformOf(fields),
                cell.map((value) => value + 0.5),
            );
            const colour = colours.get(local.map(Math.floor).join());
            if (colour) expected.push([...cell, colour]);
        }
        assert.deepEqual(sorted(exported(withBlocks(stored), fields).blocks), sorted(expected));
    }
});

test('shrinking keeps thin parts and the colour of the surface', () => {
    assert.equal(exported(withBlocks([[0, 0, 0, RED]]), { scale: 0.1 }).blocks.length, 1);
    const { project, objectId } = openBoxes([
        [0, 0, 0],
        [8, 8, 8],
    ]);
    fillBox(
        volumeOf(project, objectId),
        [1, 1, 1],
        [7, 7, 7],
        paletteIndex(project.palette, { rgb: RED }),
    );
    const { sizes, blocks } = exported(project, { scale: 0.5 });
    assert.deepEqual(sizes, [[4, 4, 4]]);
    assert.equal(blocks.filter((block) => block[3] === GREY).length, 4 ** 3 - 2 ** 3);
});

test('a painted block takes its commonest visible colour', () => {
    const { document, project, objectId } = openBoxes([
        [-1, -1, -1],
        [2, 1, 2],
    ]);
    const red = paletteIndex(project.palette, { rgb: RED });
    const paint = (face, texels) =>
        document.run('paint', (edit) =>
            edit.setTile(objectId, 0, 0, 0, face, new Uint16Array(256).fill(red, 0, texels)),
        );
    const reds = () => exported(project).blocks.filter((block) => block[3] === RED);
    for (const buried of [0, 1, 3, 4, 5]) paint(buried, 256);
    paint(2, 120);
    assert.deepEqual(reds(), []);
    paint(2, 136);
    assert.deepEqual(reds(), [[0, 0, 0, RED]]);
    assert.equal(worldBlocks(project).filter((block) => block[3] === RED).length, 0);
});

test('faces and texels that a push hides do not count', () => {
    const { document, project, objectId } = openBoxes([
        [0, 0, 0],
        [1, 1, 1],
    ]);
    const tile = new Uint16Array(256).fill(paletteIndex(project.palette, { rgb: RED }));
    document.run('paint', (edit) =>
        [0, 1, 4, 5].forEach((face) => edit.setTile(objectId, 0, 0, 0, face, tile)),
    );
    assert.equal(exported(project).blocks[0][3], RED);
    document.run('push', (edit) => {
        for (const corner of [0, 1, 2, 3])
            edit.setOffset(objectId, corner & 1, 1, corner >> 1, packOffset(0, -12, 0));
    });
    assert.equal(exported(project).blocks[0][3], GREY);
});

test('cuts are made, and a scope with nothing left is refused', () => {
    const { document, project, objectId, grey } = openBoxes([
        [0, 0, 0],
        [3, 1, 1],
    ]);
    const { layerId } = project.objects.get(objectId);
    const cutter = createObject('Cutter', layerId, { isCutter: true, cutTargets: [objectId] });
    fillBox(volumeOf(project, cutter.id), [1, 0, 0], [2, 1, 1], grey);
    document.run('cut', (edit) => {
        edit.setObject(cutter.id, cutter);
        edit.setLayer(layerId, {
            ...project.layers.get(layerId),
            objectOrder: [objectId, cutter.id],
        });
    });
    assert.deepEqual(exported(project).blocks, [
        [0, 0, 0, GREY],
        [2, 0, 0, GREY],
    ]);
    document.run('scale', (edit) =>
        edit.setObject(cutter.id, { ...cutter, scale: 3, position: [-3, 0, 0] }),
    );
    assert.throws(() => exported(project), { code: 'vox.nothingLeft' });
});

test('too many blocks are refused before any work', () => {
    const { project } = openBoxes([
        [0, 0, 0],
        [10, 10, 10],
    ]);
    const job = writeVox(project, [{ ...objectsInOrder(project)[0], scale: 40 }]);
    assert.throws(
        () => {
            for (const progress of job) assert.equal(progress, 0);
        },
        { code: 'vox.exportTooManyBlocks' },
    );
});
