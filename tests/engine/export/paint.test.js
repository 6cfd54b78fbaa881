import assert from 'node:assert/strict';
import { test } from 'node:test';

import { paletteIndex } from '../../../engine/project/palette.js';
import { volumeOf } from '../../../engine/project/project.js';
import { cutShape } from '../../../engine/project/shape.js';
import { fillBox } from '../../../engine/project/volume.js';
import { add, normalise, times } from '../../../engine/vector.js';
import {
    assertClosed,
    assertNear,
    assertValidGlb,
    colourAt,
    exportAndRead,
    MESH_FORMATS,
    surfaceAt,
} from '../../support/exportChecks.js';
import { openBoxes } from '../../support/projects.js';
import { surfaceTriangles } from '../../support/pushedSurface.js';
import { randomPushedModel } from '../../support/pushes.js';
import { seededRandom } from '../../support/random.js';
import { areaOf } from '../../support/triangles.js';

const FRONT = 4;
const FORWARD = [0, 0, 1];

const wall = (width, height) =>
    openBoxes([
        [0, 0, 0],
        [width, height, 1],
    ]);

/** Paints `[cell, face, (u, v) => palette entry or null]` in one step. */
function paint({ document, project, objectId }, faces) {
    document.run('paint', (edit) => {
        for (const [cell, face, entryAt] of faces) {
            const texels = new Uint16Array(256).map((_, at) => {
                const entry = entryAt(at % 16, at >> 4);
                return entry ? paletteIndex(project.palette, entry) : 0;
            });
            edit.setTile(objectId, ...cell, face, texels);
        }
    });
}

const frontTexel = (u, v) => [(u + 0.5) / 16, (v + 0.5) / 16, 1];

for (const format of MESH_FORMATS) {
    test(`${format}: #808080 arrives as #808080`, () => {
        const file = exportAndRead(wall(1, 1).project, { format });
        assert.equal(colourAt(file, frontTexel(3, 3), FORWARD), 0x808080);
        const { material } = file.triangles[0];
        if (format === 'obj') assert.deepEqual(material.Kd, ['1', '1', '1']);
        else {
            const { baseColorFactor, metallicFactor } = material.pbrMetallicRoughness;
            assert.deepEqual([baseColorFactor, metallicFactor], [undefined, 0]);
        }
    });

    test(`${format}: lettering reads the right way on all six sides`, () => {
        // For someone outside, facing each side: towards them, their right, and up.
        const sides = [
            [[1, 0, 0], [0, 0, -1], [0, 1, 0]],
            [[-1, 0, 0], [0, 0, 1], [0, 1, 0]],
            [[0, 1, 0], [1, 0, 0], [0, 0, -1]],
            [[0, -1, 0], [1, 0, 0], [0, 0, 1]],
            [[0, 0, 1], [1, 0, 0], [0, 1, 0]],
            [[0, 0, -1], [-1, 0, 0], [0, 1, 0]],
        ]; // prettier-ignore
        const isInF = (u, v) => u < 3 || v > 12 || (v === 8 && u < 10);
        const model = wall(1, 1);
        const letter = (face) => (u, v) => isInF(u, v) && { rgb: 0xff0000 + face };
        paint(
            model,
            sides.map((_, face) => [[0, 0, 0], face, letter(face)]),
        );
        const file = exportAndRead(model.project, { format });
        sides.forEach(([outward, right, up], face) => {
            for (let texel = 0; texel < 256; texel++) {
                const [u, v] = [texel % 16, texel >> 4];
                const steps = [times(outward, 8), times(right, u - 7.5), times(up, v - 7.5)];
                const point = times(steps.reduce(add, [8, 8, 8]), 1 / 16);
                const expected = isInF(u, v) ? 0xff0000 + face : 0x808080;
                assert.equal(colourAt(file, point, outward), expected);
            }
        });
    });

    test(`${format}: a red tile does not bleed into its green neighbour`, () => {
        const model = wall(2, 1);
        const speckled = (rgb) => (u, v) => ({ rgb: u === 8 && v === 8 ? 0xffffff : rgb });
        const colours = [0xff0000, 0x00ff00];
        paint(
            model,
            colours.map((rgb, x) => [[x, 0, 0], FRONT, speckled(rgb)]),
        );
        const file = exportAndRead(model.project, { format });
        colours.forEach((rgb, x) => {
            for (const [u, v] of [0, 1, 2, 3].map((at) => [at & 1 ? 0.9999 : 0.0001, at >> 1])) {
                const { material, uv } = surfaceAt(file.triangles, [x + u, v, 1], FORWARD);
                const map = file.colourMap(material);
                for (const [du, dv] of [0, 1, 2, 3].map((at) => [
                    (at & 1) * 3 - 1.5,
                    (at >> 1) * 3 - 1.5,
                ])) {
                    const pixel = map([uv[0] + du / map.width, uv[1] + dv / map.height]);
                    assert.deepEqual(pixel, [rgb >> 16, (rgb >> 8) & 255, 0, 255]);
                }
            }
        });
    });

    test(`${format}: paint on random slopes shows the texel that the editor shows`, () => {
        for (let seed = 0; seed < 10; seed++) {
            const model = randomPushedModel(seed, { origin: [30, -1, -1], size: 2, edits: 10 });
            const faces = surfaceTriangles(model);
            const numbered = (face) => (u, v) =>
                (u + v) % 5 !== 0 && { rgb: (u << 16) | (v << 8) | face };
            paint(
                model,
                faces.map(({ cell, face }) => [cell, face, numbered(face)]),
            );
            const file = exportAndRead(model.project, { format });
            const shape = cutShape(model.project, model.objectId);
            for (const { cell, face, normal, points, uvs } of faces) {
                const mix = (list) =>
                    list.map((item, at) => times(item, [0.2113, 0.3371, 0.4516][at])).reduce(add);
                const [u, v] = mix(uvs).map(Math.floor);
                const index = shape.tile(...cell, face)[u + 16 * v] || model.grey;
                const shown = colourAt(file, times(mix(points), 1 / 16), normalise(normal));
                assert.equal(shown, model.project.palette.entries[index].rgb, `seed ${seed}`);
            }
        }
    });
}

test('no light is baked in: every side of a hollow has its exact colour', () => {
    const { project, objectId } = wall(3, 3);
    fillBox(volumeOf(project, objectId), [1, 1, 0], [2, 2, 1], 0);
    for (const format of MESH_FORMATS) {
        const { triangles, colourMap, json } = exportAndRead(project, { format });
        const shown = triangles.flatMap(({ uvs, material }) => uvs.map(colourMap(material)));
        assert.deepEqual([...new Set(shown.map(String))], ['128,128,128,255']);
        assert.doesNotMatch(JSON.stringify(json ?? {}), /COLOR_0|occlusion|lights/);
    }
});

test("under mipmaps, an OBJ's face keeps its own colour down to one pixel", () => {
    const model = wall(5, 1);
    const grounds = [0xffffff, 0x000000, 0xffffff, 0xff0000, 0x0000ff];
    // A dark border must count for no more than it covers.
    const framed = (at, u) => ({ rgb: u === 0 || u === 15 ? at : grounds[at] });
    paint(model, everyFront(5, 1, framed));
    const { triangles, colourMap } = exportAndRead(model.project, { format: 'obj' });
    grounds.forEach((rgb, x) => {
        for (const along of [0.01, 0.4, 0.6, 0.99]) {
            const { material, uv } = surfaceAt(triangles, [x + along, along, 1], FORWARD);
            const map = colourMap(material);
            const [left, top] = uv.map((share) => (share * map.width) & ~15);
            let red = 0;
            for (let at = 0; at < 256; at++)
                red +=
                    map([(left + (at % 16)) / map.width, (top + (at >> 4)) / map.height])[0] / 256;
            assertNear(red, ((rgb >> 16) * 14) / 16, 0.01);
        }
    });
});

test("an atlas's unused space has the colour of its commonest paint", () => {
    const model = wall(1, 1);
    paint(
        model,
        everyFront(1, 1, (at, u, v) => ({ rgb: u + v === 0 ? 0xfefefe : 0xffffff })),
    );
    const [map] = exportAndRead(model.project).images;
    assert.deepEqual(map([0.99, 0.99]), [255, 255, 255, 255]);
});

function fourMaterials() {
    const stripes = [
        { rgb: 0x3080ff, material: 'glass' },
        { rgb: 0xff8000, material: 'emissive', emissiveStrength: 4 },
        { rgb: 0xffffff, material: 'emissive', emissiveStrength: 1 },
        { rgb: 0xc0c0c0, material: 'metal' },
    ];
    const model = wall(3, 1);
    const striped = (first) => (u) => u >= first && stripes[u];
    paint(
        model,
        [0, 1].map((x) => [[x * 2, 0, 0], FRONT, striped(x)]),
    );
    return model.project;
}

test('each texel of a GLB has its own material, and glass needs no extension to be seen through', async () => {
    const file = exportAndRead(fourMaterials());
    await assertValidGlb(file.bytes);
    const read = (u) => {
        const { material, uv } = surfaceAt(file.triangles, frontTexel(u, 5), FORWARD);
        const { pbrMetallicRoughness: pbr, extensions = {} } = material;
        const channel = (map, at) => (map ? file.texture(map)(uv)[at] / 255 : 1);
        const glass = extensions.KHR_materials_transmission;
        const red = material.emissiveTexture ? channel(material.emissiveTexture, 0) : 0;
        const strength = extensions.KHR_materials_emissive_strength?.emissiveStrength;
        return [
            material.alphaMode === 'BLEND' && channel(pbr.baseColorTexture, 3) < 0.7,
            glass ? glass.transmissionFactor * channel(glass.transmissionTexture, 0) : 0,
            pbr.metallicFactor * channel(pbr.metallicRoughnessTexture, 2),
            red && material.emissiveFactor[0] * strength * ((red + 0.055) / 1.055) ** 2.4,
        ];
    };
    const [glass, bright, dim, metal, matte] = [[1, 0.5, 0, 0], [0, 0, 0, 4], [0, 0, 0, 1], [0, 0, 1, 0], [0, 0, 0, 0]]; // prettier-ignore
    assertNear([0, 1, 2, 3, 4].map(read), [glass, bright, dim, metal, matte], 0.02);
    assertNear([32, 33, 34, 35, 36].map(read), [matte, bright, dim, metal, matte], 0.02);
    const modeAt = (u) => surfaceAt(file.triangles, frontTexel(u, 5), FORWARD).material.alphaMode;
    assert.deepEqual([0, 1, 33].map(modeAt), ['BLEND', undefined, undefined]);
    assert.equal(file.json.extensionsRequired, undefined);
    assert.deepEqual(
        file.json.samplers.map((at) => [at.magFilter, at.minFilter]),
        [[9728, 9728]],
    );
});

test('a face with any pattern of glass stays closed, and each texel keeps its colour and alpha', () => {
    for (let seed = 0; seed < 12; seed++) {
        const random = seededRandom(seed);
        const coarseness = seed % 4;
        const cells = Array.from({ length: 256 }, () => random.next() < 0.5);
        const isGlass = (u, v) => cells[(u >> coarseness) + 16 * (v >> coarseness)];
        const entryAt = (u, v) => ({
            rgb: u + 16 * v,
            material: isGlass(u, v) ? 'glass' : 'matte',
        });
        const model = wall(2, 2);
        paint(
            model,
            [0, 1, 2, 3, 4, 5].map((face) => [[0, 0, 0], face, entryAt]),
        );
        const file = exportAndRead(model.project);
        assertClosed(file.triangles);
        assertNear(areaOf(file.triangles), 20, 1e-4);
        for (let texel = 0; texel < 256; texel += 3) {
            const [u, v] = [texel % 16, texel >> 4];
            const { material, uv } = surfaceAt(file.triangles, frontTexel(u, v), FORWARD);
            assert.deepEqual(file.colourMap(material)(uv), [
                0,
                0,
                texel,
                isGlass(u, v) ? 128 : 255,
            ]);
            assert.equal(material.alphaMode, isGlass(u, v) ? 'BLEND' : undefined);
        }
    }
});

test('an OBJ has maps for opacity, glow and metal', () => {
    const { triangles } = exportAndRead(fourMaterials(), { format: 'obj' });
    const read = (u) => {
        const { material, uv } = surfaceAt(triangles, frontTexel(u, 5), FORWARD);
        return [
            material.map_d?.(uv)[3] < 180,
            material.map_Ke?.(uv)[0] ?? 0,
            material.map_Pm?.(uv)[0] ?? 0,
        ];
    };
    const expected = [[true, 0, 0], [false, 255, 0], [false, 0, 255], [false, 0, 0]]; // prettier-ignore
    assert.deepEqual([0, 1, 3, 4].map(read), expected);
});

const everyFront = (width, height, entryAt) =>
    Array.from({ length: width * height }, (_, at) => [
        [at % width, Math.floor(at / width), 0],
        FRONT,
        (u, v) => entryAt(at, u, v),
    ]);

test('200 equal tiles share one region of the atlas', () => {
    const model = wall(20, 10);
    paint(
        model,
        everyFront(20, 10, (at, u, v) => (u === v ? { rgb: 0xaa3311 } : null)),
    );
    const { images, triangles } = exportAndRead(model.project);
    assert.deepEqual(
        images.map(({ width }) => width),
        [64],
    );
    assertClosed(triangles);
});

test('faces painted all one colour merge like blocks of that colour', () => {
    const model = wall(20, 10);
    paint(
        model,
        everyFront(20, 10, () => ({ rgb: 0xaa3311 })),
    );
    const file = exportAndRead(model.project);
    assert.equal(file.triangles.length, 12);
    assert.equal(colourAt(file, frontTexel(50, 50), FORWARD), 0xaa3311);
});

test('more tiles than a page holds go on further pages, none over 2048 pixels', async () => {
    const { document, project, objectId } = wall(105, 100);
    const shades = Array.from({ length: 105 }, (_, rgb) => paletteIndex(project.palette, { rgb }));
    document.run('paint', (edit) => {
        for (const [[x, y]] of everyFront(105, 100)) {
            const texels = new Uint16Array(256);
            texels.set([shades[x], shades[y]]);
            edit.setTile(objectId, x, y, 0, FRONT, texels);
        }
    });
    const file = exportAndRead(project);
    assert.deepEqual(
        file.images.map(({ width }) => width),
        [2048, 256],
    );
    const random = seededRandom(1);
    const some = Array.from({ length: 8 }, () => [random.between(0, 104), random.between(0, 99)]);
    for (const [x, y] of [[0, 0], [104, 99], ...some]) {
        const read = (u) => colourAt(file, frontTexel(16 * x + u, 16 * y), FORWARD);
        assert.deepEqual([0, 1, 2].map(read), [x, y, 0x808080]);
    }
    await assertValidGlb(file.bytes);
});
