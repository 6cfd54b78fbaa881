import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
    assertClosed,
    assertNear,
    assertValidGlb,
    exportAndRead,
    surfaceAt,
} from '../../support/exportChecks.js';
import { FORWARD, FRONT, frontTexel, paintFaces, wall } from '../../support/paintedWalls.js';
import { seededRandom } from '../../support/random.js';
import { areaOf } from '../../support/triangles.js';

function fourMaterials() {
    const stripes = [
        { rgb: 0x3080ff, material: 'glass' },
        { rgb: 0xff8000, material: 'emissive', emissiveStrength: 4 },
        { rgb: 0xffffff, material: 'emissive', emissiveStrength: 1 },
        { rgb: 0xc0c0c0, material: 'metal' },
    ];
    const model = wall(3, 1);
    const striped = (first) => (u) => u >= first && stripes[u];
    paintFaces(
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
        paintFaces(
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
