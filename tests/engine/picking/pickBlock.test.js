import assert from 'node:assert/strict';
import { test } from 'node:test';

import { pickBlock } from '../../../engine/picking/pickBlock.js';
import { chunkBounds } from '../../../engine/project/bounds.js';
import { packChunk } from '../../../engine/project/chunk.js';
import { paletteIndex } from '../../../engine/project/palette.js';
import { createLayer, volumeOf } from '../../../engine/project/project.js';
import { toWorld, transformOf } from '../../../engine/project/transform.js';
import { toggleCutTarget } from '../../../engine/tree/cutters.js';
import { addObject } from '../../../engine/tree/objects.js';
import { changeLayer, changeObject } from '../../../engine/tree/records.js';
import { add, cross, dot, length, normalise, subtract, times } from '../../../engine/vector.js';
import { openSpans } from '../../support/projects.js';
import { surfaceTriangles } from '../../support/pushedSurface.js';
import { cellBox, place, push, randomPushedModel } from '../../support/pushes.js';
import { seededRandom } from '../../support/random.js';

const downAt = (x, z) => ({ origin: [x, 50, z], direction: [0, -1, 0] });

function change({ document, objectId }, fields) {
    document.run('change', (edit) => changeObject(edit, objectId, fields));
}

function withNewObject(model) {
    const [layerId] = model.project.layerOrder;
    return {
        ...model,
        objectId: model.document.run('add', (edit) => addObject(edit, layerId, 'Other')),
    };
}

function worldTriangles(model) {
    const transform = transformOf(model.project.objects.get(model.objectId));
    return surfaceTriangles(model).map((triangle) => ({
        ...triangle,
        points: triangle.points.map((point) => toWorld(transform, times(point, 1 / 16))),
    }));
}

/** Every front that the ray crosses, nearest first, by the areas round the point in its plane. */
function crossings(triangles, { origin, direction }) {
    const found = triangles.flatMap(({ cell, face, points, uvs }) => {
        const normal = cross(subtract(points[1], points[0]), subtract(points[2], points[0]));
        const distance = dot(normal, subtract(points[0], origin)) / dot(normal, direction);
        if (dot(normal, direction) >= 0 || distance < 0) return [];
        const arms = points.map((point) =>
            subtract(point, add(origin, times(direction, distance))),
        );
        const shares = arms.map(
            (_, at) =>
                dot(normal, cross(arms[(at + 1) % 3], arms[(at + 2) % 3])) / dot(normal, normal),
        );
        if (shares.some((share) => share < 0)) return [];
        const uv = [0, 1].map((part) =>
            dot(
                shares,
                uvs.map((corner) => corner[part]),
            ),
        );
        return [{ cell, face, distance, uv, normal: normalise(normal) }];
    });
    return found.sort((a, b) => a.distance - b.distance);
}

function compareRays(model, random, count) {
    const triangles = worldTriangles(model);
    const { scale } = model.project.objects.get(model.objectId);
    const jitter = (size) => [0, 1, 2].map(() => (random.next() - 0.5) * size * scale);
    let hits = 0;
    for (let round = 0; round < count && triangles.length > 0; round++) {
        const target = add(random.pick(triangles).points[0], jitter(1));
        const direction =
            round % 4
                ? normalise(jitter(1))
                : random.pick([
                      [1, 0, 0],
                      [0, -1, 0],
                      [0, 0, 1],
                  ]);
        const ray = {
            origin: subtract(target, times(direction, random.pick([1, 9, 400]) * scale)),
            direction,
        };
        const all = crossings(triangles, ray);
        const hit = pickBlock(model.project, ray);
        assert.equal(hit === null, all.length === 0);
        if (hit === null) continue;
        hits++;
        // Blocks may overlap, so several faces can be equally near.
        const expected = all.find(
            ({ cell, face }) => `${cell} ${face}` === `${hit.cell} ${hit.face}`,
        );
        assert.ok(
            Math.abs(hit.distance - all[0].distance) + Math.abs(hit.distance - expected.distance) <
                1e-5,
        );
        assert.ok(Math.hypot(hit.uv[0] - expected.uv[0], hit.uv[1] - expected.uv[1]) < 1e-3);
        assert.ok(length(subtract(hit.normal, expected.normal)) < 1e-6);
        const transform = transformOf(model.project.objects.get(model.objectId));
        assert.ok(length(subtract(toWorld(transform, hit.local), hit.world)) < 1e-6);
    }
    return hits;
}

test('rays agree with a search of every triangle, on pushed and transformed objects', () => {
    const random = seededRandom(5);
    let hits = 0;
    for (let seed = 0; seed < 40; seed++) {
        const origin = [0, 1, 2].map(() => random.pick([0, -2, 30, -33]));
        const model = randomPushedModel(seed, { origin, edits: 40 });
        change(model, {
            position: origin.map(() => random.pick([0, 7, -1000, 2 ** 19])),
            rotation: origin.map(() => random.between(0, 3)),
            scale: random.pick([1, 0.25, 3]),
        });
        hits += compareRays(model, random, 60);
    }
    assert.ok(hits > 1000, `${hits} hits`);
});

test('rays agree too among blocks scattered over hundreds of chunks, some of them glass', () => {
    const random = seededRandom(6);
    const model = openSpans();
    const glass = paletteIndex(model.project.palette, { rgb: 0xffffff, material: 'glass' });
    for (let block = 0; block < 150; block++) {
        const cell = [0, 1, 2].map(() => random.between(-3, 3) * 32 - random.between(0, 1));
        place(model, cellBox(cell));
        place({ ...model, grey: glass }, cellBox(add(cell, [1, 0, 0])));
        push(model, cell, random.pick(['+x+y x12', '-y+z z9', '+y y0']));
    }
    assert.ok(compareRays(model, random, 150) > 60);
});

test('no ray slips between flush blocks, at a chunk border or on a slope', () => {
    const model = openSpans([30, 0, -2, 34, 1, 2]);
    for (const drag of ['+y y0', '+y y5']) {
        push(model, [31, 0, 0], drag);
        for (const [x, z] of [
            [31, 0],
            [32, 0],
            [32, 0.5],
            [33, -1],
            [31.5, 0.5],
        ]) {
            assert.equal(pickBlock(model.project, downAt(x, z))?.face, 2);
            const slanted = { origin: [x - 4, 5, z - 4], direction: normalise([1, -1, 1]) };
            assert.equal(pickBlock(model.project, slanted)?.face, 2);
        }
    }
});

test('the nearest object wins; hidden ones and cutters are passed, and cuts are seen', () => {
    const floor = openSpans([0, 0, 0, 3, 2, 3]);
    const post = withNewObject(floor);
    place(post, { min: [1, 1, 1], max: [2, 5, 2] });
    const pick = (options) => {
        const { objectId, world } = pickBlock(floor.project, downAt(1.5, 1.5), options);
        return [objectId, world[1]];
    };
    assert.deepEqual(pick(), [post.objectId, 5]);
    change(post, { visible: false });
    assert.deepEqual(pick(), [floor.objectId, 2]);
    change(post, { visible: true });
    floor.document.run('cut', (edit) => toggleCutTarget(edit, post.objectId, floor.objectId));
    assert.deepEqual(pick(), [floor.objectId, 1]);
    assert.deepEqual(pick({ objects: [floor.project.objects.get(post.objectId)] }), [
        post.objectId,
        5,
    ]);
});

test('a pick opens only the chunk that it hits', () => {
    const { project, objectId } = openSpans([0, -96, 0, 96, 8, 96]);
    const chunks = [...volumeOf(project, objectId).chunks.values()];
    chunks.forEach(chunkBounds);
    chunks.forEach(packChunk);
    assert.deepEqual(pickBlock(project, downAt(40.5, 40.5)).cell, [40, 7, 40]);
    assert.equal(chunks.filter(({ rows }) => rows !== null).length, 1);
});

test('of faces that coincide, that of the object higher in Layers is picked', () => {
    const large = openSpans([0, 0, 0, 9, 3, 9]);
    const small = withNewObject(large);
    place(small, { min: [10, 0, 10], max: [50, 30, 50] });
    change(small, { scale: 0.1, position: [0.3, 0, 0.7] });
    const { project, document } = large;
    const random = seededRandom(1);

    function assertPicks({ objectId }) {
        for (let round = 0; round < 200; round++) {
            const spread = () => random.next() * 2 - 1;
            const direction = normalise([spread(), -0.05 - random.next(), spread()]);
            // An orthographic view's rays start far behind.
            const away = random.pick([30, 2 ** 24]);
            const origin = add([3 + spread(), 3, 3 + spread()], times(direction, -away));
            assert.equal(pickBlock(project, { origin, direction }).objectId, objectId);
        }
    }
    const [layerId] = project.layerOrder;
    for (const order of [
        [small, large],
        [large, small],
    ]) {
        const objectOrder = order.map(({ objectId }) => objectId);
        document.run('order', (edit) => changeLayer(edit, layerId, { objectOrder }));
        assertPicks(order[0]);
    }
    const top = createLayer('Top');
    project.layers.set(top.id, { ...top, objectOrder: [small.objectId] });
    project.layerOrder = [top.id, layerId];
    project.objects.set(small.objectId, {
        ...project.objects.get(small.objectId),
        layerId: top.id,
    });
    assertPicks(small);
    // However little nearer, the lower object is what is seen.
    change(large, { position: [0, 0.001, 0] });
    assertPicks(large);
});
