import assert from 'node:assert/strict';
import { test } from 'node:test';

import { i18n } from '../../../constants/index.js';
import { runToEnd } from '../../../engine/jobs.js';
import {
    blockCount,
    chunkBounds,
    objectSummary,
    worldBounds,
} from '../../../engine/project/bounds.js';
import { openChunk } from '../../../engine/project/chunk.js';
import { cellAt, FACE_NORMALS, tileCellIndex, tileFace } from '../../../engine/project/lattice.js';
import { createPalette, MATERIALS } from '../../../engine/project/palette.js';
import { objectsInOrder, volumeOf } from '../../../engine/project/project.js';
import { storedShape } from '../../../engine/project/shape.js';
import { createVolume, fillBox } from '../../../engine/project/volume.js';
import { buildCity } from '../../../engine/samples/buildCity.js';
import { buildCottage } from '../../../engine/samples/buildCottage.js';
import { createVolumeBuilder } from '../../../engine/samples/city/volumeBuilder.js';
import { indexOfColour } from '../../../engine/samples/drawTile.js';
import { blockValidity, VALID } from '../../../engine/geometry/blockValidity.js';
import { readOffsets, someCellAround } from '../../../engine/geometry/blockOffsets.js';
import { add } from '../../../engine/vector.js';
import { assertSoundSurface } from '../../support/pushedSurface.js';
import { seededRandom } from '../../support/random.js';

const chunksOf = (project, { id }) => [...volumeOf(project, id).chunks.values()];

function assertNamed(project) {
    const names = [project, ...project.layers.values(), ...project.objects.values()].map(
        ({ name }) => name,
    );
    assert.equal(new Set(names).size, names.length);
    assert.deepEqual(
        names.filter((name) => /samples\.|{{/.test(name)),
        [],
    );
}

/** What the editor's own tools keep true: sound blocks, and no paint or push without a block. */
function assertCouldBeMadeByHand(project, object) {
    const shape = storedShape(project, object.id);
    const { chunks } = volumeOf(project, object.id);
    const offsets = new Int32Array(8);
    const isBroken = (...cell) =>
        shape.has(...cell) &&
        readOffsets(chunks, ...cell, offsets) &&
        blockValidity(offsets) !== VALID;
    for (const chunk of chunks.values()) {
        for (const index of chunk.offsets.keys()) {
            const corner = cellAt(chunk.origin, index);
            assert.ok(someCellAround(...corner, shape.has), `${object.name}: unused ${corner}`);
            assert.ok(!someCellAround(...corner, isBroken), `${object.name}: broken ${corner}`);
        }
        for (const key of chunk.tiles.keys()) {
            const cell = cellAt(chunk.origin, tileCellIndex(key));
            const shows =
                shape.kind(...add(cell, FACE_NORMALS[tileFace(key)])) !== shape.kind(...cell);
            assert.ok(shape.has(...cell) && shows, `${object.name}: hidden paint at ${cell}`);
        }
    }
}

test('the volume builder packs the same cells, counts and bounds as filling its boxes in turn', () => {
    const random = seededRandom(7);
    const palette = createPalette();
    const builder = createVolumeBuilder(palette);
    const [built, filled] = [createVolume(), createVolume()];
    for (let box = 0; box < 40; box++) {
        const min = [0, 1, 2].map(() => random.between(0, 60));
        const max = min.map((low) => low + random.between(1, 40));
        const colour = random.pick([null, 1, 2, 3]);
        builder.box(min, max, colour);
        fillBox(filled, min, max, colour === null ? 0 : indexOfColour(palette, colour));
    }
    runToEnd(builder.writeTo(built));
    const describe = ({ chunks }) =>
        [...chunks.values()]
            .filter(({ count }) => count > 0)
            .sort((a, b) => a.key - b.key)
            .map((chunk) => {
                const { key, count, slots, table } = openChunk(chunk);
                return [key, count, chunkBounds(chunk), slots.map((slot) => table[slot])];
            });
    assert.deepEqual(describe(built), describe(filled));
});

test('the city', async (t) => {
    const city = runToEnd(buildCity(i18n.t));
    const objects = objectsInOrder(city);
    const chunks = objects.flatMap((object) => chunksOf(city, object));

    await t.test(
        'has over 100 million blocks, in named objects on layers, all still packed',
        () => {
            assert.ok(blockCount(city) > 100e6);
            assert.ok(objects.length > 200 && city.layers.size > 4);
            assertNamed(city);
            assert.ok(chunks.every(({ rows }) => rows === null));
        },
    );

    await t.test('is not one thing repeated, and no two buildings overlap', () => {
        const contents = chunks.map(
            ({ runs, table }) => `${table} ${Buffer.from(runs.buffer).toString('latin1')}`,
        );
        assert.ok(
            new Set(contents).size > 0.75 * chunks.length,
            `${new Set(contents).size} of ${chunks.length}`,
        );
        const buildings = objects.filter(({ scale }) => scale === 1);
        const counts = buildings.map(({ id }) => objectSummary(city, id).count);
        assert.equal(new Set(counts).size, buildings.length);
        const boxes = buildings.map((building) => worldBounds(city, [building]));
        const overlap = (a, b) =>
            a !== b && a.min.every((low, axis) => low < b.max[axis] && b.min[axis] < a.max[axis]);
        assert.ok(!boxes.some((a) => boxes.some((b) => overlap(a, b))));
    });

    await t.test('builds each kind of object alone as it is in the whole, by the rules', () => {
        for (const kind of ['tower', 'offices', 'flats', 'house', 'trees', 'roads']) {
            const alone = runToEnd(buildCity(i18n.t, { only: { kind, number: 1 } }));
            const [object] = objectsInOrder(alone);
            const twin = objects.find(({ name }) => name === object.name);
            const describe = (project, each) => [
                each.position,
                chunksOf(project, each).map(({ runs, offsets, tiles }) => [
                    runs,
                    offsets.size,
                    tiles.size,
                ]),
            ];
            assert.deepEqual(describe(alone, object), describe(city, twin));
            assertCouldBeMadeByHand(alone, object);
        }
    });
});

test('the cottage is sound, shows every material, and shares its tiles', () => {
    const project = runToEnd(buildCottage(i18n.t));
    assertNamed(project);
    const objects = objectsInOrder(project);
    for (const object of objects) {
        assertSoundSurface({ project, objectId: object.id }, object.name);
        assertCouldBeMadeByHand(project, object);
    }
    const materials = project.palette.entries.slice(1).map(({ material }) => material);
    assert.deepEqual(new Set(materials), new Set(MATERIALS));
    const tiles = objects.flatMap((object) =>
        chunksOf(project, object).flatMap((at) => [...at.tiles.values()]),
    );
    assert.ok(tiles.length > 3 * new Set(tiles).size);
});
