import assert from 'node:assert/strict';
import { test } from 'node:test';

import { paletteIndex } from '../../../engine/project/palette.js';
import {
    assertClosed,
    assertNear,
    assertValidGlb,
    colourAt,
    exportAndRead,
    MESH_FORMATS,
    surfaceAt,
} from '../../support/exportChecks.js';
import {
    everyFront,
    FORWARD,
    FRONT,
    frontTexel,
    paintFaces,
    wall,
} from '../../support/paintedWalls.js';
import { seededRandom } from '../../support/random.js';

for (const format of MESH_FORMATS) {
    test(`${format}: a red tile does not bleed into its green neighbour`, () => {
        const model = wall(2, 1);
        const speckled = (rgb) => (u, v) => ({ rgb: u === 8 && v === 8 ? 0xffffff : rgb });
        const colours = [0xff0000, 0x00ff00];
        paintFaces(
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
}

test("under mipmaps, an OBJ's face keeps its own colour down to one pixel", () => {
    const model = wall(5, 1);
    const grounds = [0xffffff, 0x000000, 0xffffff, 0xff0000, 0x0000ff];
    // A dark border must count for no more than it covers.
    const framed = (at, u) => ({ rgb: u === 0 || u === 15 ? at : grounds[at] });
    paintFaces(model, everyFront(5, 1, framed));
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
    paintFaces(
        model,
        everyFront(1, 1, (at, u, v) => ({ rgb: u + v === 0 ? 0xfefefe : 0xffffff })),
    );
    const [map] = exportAndRead(model.project).images;
    assert.deepEqual(map([0.99, 0.99]), [255, 255, 255, 255]);
});

test('200 equal tiles share one region of the atlas', () => {
    const model = wall(20, 10);
    paintFaces(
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
    paintFaces(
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
