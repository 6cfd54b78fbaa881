import assert from 'node:assert/strict';
import { test } from 'node:test';

import { volumeOf } from '../../../engine/project/project.js';
import { cutShape } from '../../../engine/project/shape.js';
import { fillBox } from '../../../engine/project/volume.js';
import { add, normalise, times } from '../../../engine/vector.js';
import { colourAt, exportAndRead, MESH_FORMATS } from '../../support/exportChecks.js';
import { FORWARD, frontTexel, paintFaces, wall } from '../../support/paintedWalls.js';
import { surfaceTriangles } from '../../support/pushedSurface.js';
import { randomPushedModel } from '../../support/pushes.js';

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
        paintFaces(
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

    test(`${format}: paint on random slopes shows the texel that the editor shows`, () => {
        for (let seed = 0; seed < 10; seed++) {
            const model = randomPushedModel(seed, { origin: [30, -1, -1], size: 2, edits: 10 });
            const faces = surfaceTriangles(model);
            const numbered = (face) => (u, v) =>
                (u + v) % 5 !== 0 && { rgb: (u << 16) | (v << 8) | face };
            paintFaces(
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
