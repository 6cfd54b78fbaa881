import assert from 'node:assert/strict';
import { test } from 'node:test';

import { VOX_FILE_LIMIT } from '../../../engine/formats/vox/limits.js';
import { readVox } from '../../../engine/formats/vox/readVox.js';
import { createDocument } from '../../../engine/history/document.js';
import { chunkBounds } from '../../../engine/project/bounds.js';
import { objectsInOrder, volumeOf } from '../../../engine/project/project.js';
import { Refusal } from '../../../engine/Refusal.js';
import { seededRandom } from '../../support/random.js';
import {
    chunk,
    fromCorner,
    group,
    IMPORT_NAMES,
    importVox,
    ints,
    layer,
    material,
    model,
    palette,
    shape,
    transform,
    voxFile,
    worldBlocks,
} from '../../support/voxFiles.js';
import { setBlock } from '../../support/projects.js';

const DOT = model([1, 1, 1], [[0, 0, 0, 1]]);
const refuses = (bytes, code) => assert.throws(() => importVox(bytes), { code });

const SCENE = voxFile(
    model(
        [3, 2, 2],
        [
            [0, 0, 0, 1],
            [2, 1, 1, 2],
        ],
    ),
    DOT,
    transform(0, 1),
    group(1, [2, 4, 6, 10]),
    transform(2, 3, { _name: ` Tower\n${'é'.repeat(53)}🏠`, layer: 2, frame: { _r: '17' } }),
    shape(3, 0),
    transform(4, 3, { _hidden: '1', layer: 2, frame: { _t: '9 0 0' } }),
    transform(6, 7, { _name: 'Lamps', layer: 5 }),
    group(7, [8]),
    transform(8, 9, { layer: 2, frame: { _t: '0 9 0' } }),
    shape(9, 1),
    transform(10, 9, { layer: 5, frame: { _t: '0 0 9' } }),
    layer(0, { _name: 'Unused' }),
    layer(2, { _name: 'Town' }),
    layer(5, { _hidden: '1' }),
    palette([0xff0000, 0x00ff00]),
    material(2, { _type: '_glass' }),
);

/** Groups `levels` deep, each holding the next one `fanOut` times. */
function tower(levels, fanOut, placed = DOT) {
    const nodes = Array.from({ length: levels }, (_, level) => [
        transform(2 * level, 2 * level + 1),
        group(2 * level + 1, Array(fanOut).fill(2 * level + 2)),
    ]);
    return voxFile(placed, nodes, transform(2 * levels, 2 * levels + 1), shape(2 * levels + 1, 0));
}

test('three unequal arms come in upright and unmirrored, on the ground', () => {
    const arms = [
        [0, 0, 0, 1],
        [1, 0, 0, 2],
        [0, 1, 0, 3],
        [0, 2, 0, 3],
        [0, 0, 1, 4],
        [0, 0, 2, 4],
        [0, 0, 3, 4],
    ];
    const blocks = worldBlocks(
        importVox(voxFile(model([9, 9, 9], arms), palette([1, 2, 3, 4]))).project,
    );
    const [x, y, z] = blocks.find((block) => block[3] === 1);
    const arm = (colour) =>
        blocks.filter((at) => at[3] === colour).map((at) => [at[0] - x, at[1] - y, at[2] - z]);
    assert.deepEqual([x, y, z], [-1, 0, 1]);
    assert.deepEqual(arm(2), [[1, 0, 0]]);
    assert.deepEqual(arm(3), [
        [0, 0, -2],
        [0, 0, -1],
    ]);
    assert.deepEqual(arm(4), [
        [0, 1, 0],
        [0, 2, 0],
        [0, 3, 0],
    ]);
});

test('random models under every rotation byte land where the format says', () => {
    const random = seededRandom(5);
    const colours = Array.from({ length: 255 }, (_, at) => at + 1);
    for (let bits = 0; bits < 128; bits++) {
        const columns = [bits & 3, (bits >> 2) & 3, 3 - (bits & 3) - ((bits >> 2) & 3)];
        if (new Set(columns).size < 3 || columns.includes(3)) continue;
        const size = [0, 1, 2].map(() => random.pick([2, 5, 32, 33, 70]));
        // Some records repeat a place, lie outside the size or have the colour 0.
        const voxels = Array.from({ length: 300 }, () => [
            ...size.map((side) => random.between(0, side)),
            random.pick([0, 1, 1, 1, 128, 255]),
        ]);
        const expected = [[0, 0, -1, 1]];
        for (const voxel of new Map(voxels.map((at) => [at.slice(0, 3).join(), at])).values()) {
            if (voxel[3] === 0 || size.some((side, axis) => voxel[axis] >= side)) continue;
            const [x, y, z] = columns.map((column, row) => {
                const centre = voxel[column] + 0.5 - Math.floor(size[column] / 2);
                return Math.floor((bits & (16 << row) ? -centre : centre) + [7, -300, 2][row]);
            });
            expected.push([x, z, -y - 1, voxel[3]]);
        }
        const frame = { _r: String(bits), _t: '7 -300 2' };
        const nodes = [
            transform(0, 1),
            group(1, [2, 4]),
            transform(2, 3, { frame }),
            shape(3, 0),
            shape(4, 1),
        ];
        const { project } = importVox(voxFile(model(size, voxels), DOT, nodes, palette(colours)));
        assert.deepEqual(fromCorner(worldBlocks(project)), fromCorner(expected), `_r ${bits}`);
        for (const part of volumeOf(project, objectsInOrder(project)[0].id).chunks.values()) {
            assert.deepEqual(part.bounds, chunkBounds({ ...part, bounds: null }));
            assert.equal(part.count, part.slots.filter(Boolean).length);
        }
    }
});

test('instances become named objects on the layers in use, with their hidden state', () => {
    const { project, warnings } = importVox(SCENE);
    const tree = project.layerOrder.map((id) => {
        const { name, visible, objectOrder } = project.layers.get(id);
        const objects = objectOrder.map((objectId) => project.objects.get(objectId));
        return [name, visible, objects.map((object) => [object.name, object.visible])];
    });
    assert.deepEqual(warnings, []);
    assert.deepEqual(tree, [
        [
            'Town',
            true,
            [
                [`Tower ${'é'.repeat(53)}`, true],
                ['Object 1', false],
                ['Lamps', false],
            ],
        ],
        ['Layer 2', false, [['Object 2', true]]],
    ]);
});

test('editing one instance leaves its twin alone', () => {
    const { project } = importVox(tower(1, 2));
    const [first, second] = objectsInOrder(project);
    const twin = worldBlocks(project, [second]);
    createDocument(project).run('place', (edit) => setBlock(edit, first.id, 1, 0, 0, 1));
    assert.equal(worldBlocks(project, [first]).length, 2);
    assert.deepEqual(worldBlocks(project, [second]), twin);
});

test('the type decides a material, and the default palette fills in for none', () => {
    const fields = [
        { _type: '_glass', _metal: '1' },
        { _type: '_metal' },
        { _type: '_emit', _emit: '0.5', _flux: '2' },
        { _type: '_blend', _alpha: '0.1', _metal: '0.6' },
        { _emit: '1' },
    ];
    const voxels = [1, 2, 3, 4, 5, 216, 255].map((colour, x) => [x, 0, 0, colour]);
    const { project } = importVox(
        voxFile(
            model([7, 1, 1], voxels),
            fields.map((entry, at) => material(at + 1, entry)),
            chunk('MATT', ints(216, 2, 0, 0)),
        ),
    );
    assert.deepEqual(project.palette.entries.slice(1).map(Object.values), [
        [0xffffff, 'glass', 0],
        [0xffffcc, 'metal', 0],
        [0xffff99, 'emissive', 2],
        [0xffff66, 'metal', 0],
        [0xffff33, 'matte', 0],
        [0xee0000, 'glass', 0],
        [0x111111, 'matte', 0],
    ]);
});

test('unknown and invalid chunks are skipped and named, and their neighbours kept', () => {
    const { project, warnings } = importVox(
        voxFile(
            chunk('XTRA', ints(1)),
            chunk('rOBJ'),
            [DOT[0], chunk('XYZI', ints(99))],
            DOT,
            DOT,
            [transform(0, 1), group(1, [2, 3]), shape(2, 1)],
            [transform(3, 4, { frame: { _r: '0' } }), shape(4, 2)],
            chunk('RGBA'),
        ),
    );
    assert.equal(project.objects.size, 2);
    assert.deepEqual(warnings[0], { code: 'vox.unknownChunks', values: { names: 'XTRA' } });
    assert.deepEqual(warnings[1], {
        code: 'vox.invalidChunks',
        values: { names: 'XYZI, nTRN, RGBA' },
    });
});

test('empty, foreign, cut-off and looping files are refused', () => {
    refuses(new Uint8Array(0), 'importing.emptyFile');
    refuses(Buffer.from('GIF89a and so on, and so on'), 'importing.wrongType');
    refuses(voxFile(palette([1])), 'vox.noModels');
    refuses(voxFile(model([2, 2, 2], [])), 'vox.noModels');
    refuses(voxFile(DOT, transform(0, 1), group(1, [0])), 'vox.loop');
    const sizes = Buffer.from(SCENE);
    for (let length = 4, nextChunk = 20; length < SCENE.length; length++) {
        if (length === nextChunk) nextChunk += 12 + sizes.readInt32LE(length + 4);
        else refuses(SCENE.subarray(0, length), 'vox.cutOff');
    }
});

test('each limit is refused before anything is expanded', () => {
    assert.equal(importVox(tower(64, 1)).project.objects.size, 1);
    refuses(tower(5000, 1), 'vox.tooDeep');
    refuses(tower(60, 9), 'vox.tooManyObjects');
    refuses(tower(60, 9, model([1, 1, 1], [])), 'vox.noModels');
    refuses(tower(2, 200, model([20, 20, 20], Buffer.alloc(4 * 8000, 1))), 'vox.tooManyBlocks');
    refuses(tower(2, 40, model([256, 256, 256], Buffer.alloc(4 * 512, 1))), 'vox.tooSpreadOut');
    const far = transform(3, 2, { frame: { _t: '3000000 0 0' } });
    refuses(voxFile(DOT, transform(0, 1), group(1, [2, 3]), shape(2, 0), far), 'vox.tooSpreadOut');
    const huge = new Uint8Array(VOX_FILE_LIMIT + 1);
    huge.set(voxFile());
    refuses(huge, 'importing.fileTooLarge');
});

test('progress only rises', () => {
    const steps = [...readVox(SCENE, IMPORT_NAMES)];
    assert.ok(steps.length > 4);
    steps.forEach((step, at) => assert.ok(step <= 1 && step >= (steps[at - 1] ?? 0) - 1e-9));
});

test('a mutated file gives a sound project or a refusal', () => {
    const random = seededRandom(9);
    let opened = 0;
    for (let round = 0; round < 4000; round++) {
        const bytes = Buffer.from(SCENE);
        for (let changes = random.between(1, 4); changes > 0; changes--) {
            const at = random.between(0, bytes.length - 1100);
            if (random.next() < 0.6) bytes[at] = random.pick([0, 1, 2, 3, 57, 101, 128, 255]);
            else bytes.writeInt32LE(random.pick([-1, 0, 256, 2 ** 31 - 1, -(2 ** 31)]), at);
        }
        try {
            for (const { name, position } of objectsInOrder(importVox(bytes).project)) {
                assert.ok(name.length > 0 && name.length <= 60);
                assert.ok(position.every((at) => Number.isInteger(at) && Math.abs(at) <= 2 ** 20));
            }
            opened++;
        } catch (error) {
            if (!(error instanceof Refusal)) throw error;
        }
    }
    assert.ok(opened > 500);
});
