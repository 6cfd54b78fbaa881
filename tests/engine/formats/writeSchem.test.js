import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';

import { STARTER_COLOURS } from '../../../constants/colours.js';
import { BLOCKS, nearestBlock } from '../../../engine/formats/schem/blocks.js';
import { writeSchem } from '../../../engine/formats/schem/writeSchem.js';
import { runToEnd } from '../../../engine/jobs.js';
import { paletteIndex } from '../../../engine/project/palette.js';
import { createObject, objectsInOrder, volumeOf } from '../../../engine/project/project.js';
import { fillBox } from '../../../engine/project/volume.js';
import { readSchem } from '../../support/blockReaders.js';
import { openBoxes } from '../../support/projects.js';
import { fromCorner, worldBlocks } from '../../support/voxFiles.js';

const ARMS = [
    [
        [-1, 0, 31],
        [2, 1, 32],
    ],
    [
        [-1, 0, 31],
        [0, 4, 32],
    ],
    [
        [-1, 0, 31],
        [0, 1, 36],
    ],
];

const exported = (project, objects = objectsInOrder(project)) =>
    runToEnd(writeSchem(project, objects));

test('three unequal arms keep their handedness, however the object is turned', async () => {
    const { project } = openBoxes(...ARMS);
    for (const rotation of [
        [0, 0, 0],
        [1, 0, 0],
        [0, 3, 0],
        [2, 1, 3],
    ]) {
        const objects = [{ ...objectsInOrder(project)[0], rotation, position: [5, -40, 1] }];
        const { bytes, warnings } = exported(project, objects);
        const expected = worldBlocks(project, objects).map(([x, y, z]) => [x, y, z, 'stone']);
        assert.deepEqual(fromCorner((await readSchem(bytes)).blocks), fromCorner(expected));
        assert.deepEqual(warnings, [{ code: 'vox.blocksOnly', values: {} }]);
    }
});

test('every block is a plain full block of the stated version, and PaletteMax counts them', async () => {
    const { project, objectId } = openBoxes();
    BLOCKS.forEach(({ rgb, isGlass }, x) => {
        const colour = paletteIndex(project.palette, {
            rgb,
            material: isGlass ? 'glass' : 'metal',
        });
        fillBox(volumeOf(project, objectId), [x, 0, 0], [x + 1, 1, 1], colour);
    });
    const { bytes } = exported(project);
    const { schematic, blocks } = await readSchem(bytes);
    assert.equal(schematic.version, '1.13.2');
    assert.deepEqual(
        blocks.map((block) => `minecraft:${block[3]}`),
        BLOCKS.map(({ name }) => name),
    );
    await schematic.forEach((block) => {
        assert.deepEqual(
            [block.shapes, block.getProperties()],
            [[[0, 0, 0, 1, 1, 1]], {}],
            block.name,
        );
        assert.doesNotMatch(block.name, /sand$|gravel|powder|leaves|coral|^ice$|grass/);
    });
    const nbt = gunzipSync(bytes);
    const intAfter = (name) => nbt.readInt32BE(nbt.indexOf(name) + name.length);
    assert.equal(nbt.toString('latin1', 0, 12), '\x0a\x00\x09Schematic');
    assert.equal(intAfter('Version'), 2);
    assert.ok(nbt.includes('\x0b\x00\x06Offset\x00\x00\x00\x03'));
    assert.ok(nbt.includes('\x0a\x00\x08Metadata'));
    assert.deepEqual(schematic.offset.toArray(), [0, 0, 0]);
    assert.equal(intAfter('PaletteMax'), schematic.palette.length);
    assert.equal(schematic.palette.length, BLOCKS.length + 1);
});

test('the starter colours become blocks of those colours', () => {
    for (const name of ['orange', 'red', 'yellow', 'black', 'purple', 'brown']) {
        const block = nearestBlock({ rgb: STARTER_COLOURS[name], material: 'matte' });
        assert.match(
            block,
            name === 'yellow'
                ? /yellow|gold/
                : name === 'brown'
                  ? /brown|spruce/
                  : new RegExp(name),
        );
    }
});

test('where objects overlap, the highest shown one stays', async () => {
    const { project, objectId } = openBoxes();
    const { layerId } = project.objects.get(objectId);
    const objects = [0x000000, 0xff0000, 0xffffff].map((rgb, at) => {
        const object = createObject('Part', layerId, { visible: at > 0 });
        fillBox(
            volumeOf(project, object.id),
            [0, 0, 0],
            [at + 1, 1, 1],
            paletteIndex(project.palette, { rgb }),
        );
        return object;
    });
    const { blocks } = await readSchem(exported(project, objects).bytes);
    assert.deepEqual(
        blocks.map((block) => block[3]),
        ['red_wool', 'red_wool', 'snow_block'],
    );
});

test('a box that is too long or too roomy is refused before any work', () => {
    for (const far of [
        [40000, 0, 0],
        [700, 700, 700],
    ]) {
        const { project } = openBoxes(ARMS[0], [far, far.map((value) => value + 1)]);
        const job = writeSchem(project, objectsInOrder(project));
        const runAtZero = () => {
            for (const progress of job) assert.equal(progress, 0);
        };
        assert.throws(runAtZero, { code: 'vox.schemTooLarge' });
    }
});
