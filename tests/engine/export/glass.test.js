import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bevel, roughen, withEffects } from '../../support/effectSurface.js';
import {
    assertClosed,
    assertNear,
    assertValidGlb,
    exportAndRead,
    surfaceAt,
} from '../../support/exportChecks.js';
import { paintFaces } from '../../support/paintedWalls.js';
import { openSpans, storedCells } from '../../support/projects.js';
import { randomPushedModel } from '../../support/pushes.js';
import { seededRandom } from '../../support/random.js';
import { areaOf, volumeWithin } from '../../support/triangles.js';

const [RIGHT, TOP, FRONT, BACK] = [0, 2, 4, 5];

function paint(model, faces, isGlassAt) {
    const entryAt = (u, v) => ({ rgb: 0xff0000, material: isGlassAt(u, v) ? 'glass' : 'matte' });
    paintFaces(
        model,
        faces.map(([cell, face]) => [cell, face, entryAt]),
    );
}

const isInWindow = (u, v) => u > 1 && u < 14 && v > 1 && v < 14;

/** The area whose texels have another alpha than its material implies, by many samples. */
function wronglyBlendedArea({ triangles, colourMap }, random) {
    let wrong = 0;
    for (const triangle of triangles) {
        const { uvs, material } = triangle;
        for (let sample = 0; sample < 4; sample++) {
            const weights = [0, 1, 2].map(() => 0.2 + random.next());
            const sum = weights[0] + weights[1] + weights[2];
            const uv = [0, 1].map((axis) =>
                uvs.reduce((mix, at, corner) => mix + (at[axis] * weights[corner]) / sum, 0),
            );
            const isGlass = colourMap(material)(uv)[3] < 255;
            if (isGlass !== (material.alphaMode === 'BLEND')) wrong += areaOf([triangle]) / 4;
        }
    }
    return wrong;
}

test('on pushed and shaped faces, only the glass is blended, and the mesh stays closed', async () => {
    for (let seed = 0; seed < 10; seed++) {
        const random = seededRandom(seed);
        const effects = [
            [],
            [bevel(0.15)],
            [bevel(0.5)],
            [roughen(0.08, seed)],
            [bevel(0.25), roughen(0.08)],
        ][seed % 5];
        const speckles = Array.from({ length: 256 }, () => random.next() < 0.5);
        const isGlassAt = random.pick([
            isInWindow,
            (u, v) => u === 9 && v === 3,
            (u, v) => speckles[(u >> 1) + 16 * (v >> 1)],
        ]);
        const [partGlass, allGlass] = [isGlassAt, () => true].map((pattern) => {
            const model = randomPushedModel(seed, { origin: [30, -1, -1], size: 2, edits: 8 });
            withEffects(model.project, effects);
            const cells = storedCells(model).filter((_, at) => at % 3 === 0);
            paint(
                model,
                cells.flatMap((cell) => [RIGHT, TOP, FRONT].map((face) => [cell, face])),
                pattern,
            );
            return exportAndRead(model.project);
        });
        assertClosed(partGlass.triangles, `seed ${seed}`);
        assertNear(areaOf(partGlass.triangles), areaOf(allGlass.triangles), 1e-3, `seed ${seed}`);
        assertNear(
            volumeWithin(partGlass.triangles),
            volumeWithin(allGlass.triangles),
            1e-3,
            `seed ${seed}`,
        );
        // A hundredth of one texel for each face.
        assert.ok(
            wronglyBlendedArea(partGlass, random) < areaOf(partGlass.triangles) / 25600,
            `seed ${seed}`,
        );
        if (seed < 2) await assertValidGlb(partGlass.bytes);
    }
});

test('through a window, the back of the far frame shows, but not that of a covered face', () => {
    const model = openSpans([0, 0, 0, 2, 1, 1]);
    paint(
        model,
        [FRONT, BACK].map((face) => [[0, 0, 0], face]),
        isInWindow,
    );
    const { triangles } = exportAndRead(model.project);
    const isTwoSided = (point, normal) =>
        surfaceAt(triangles, point, normal).material.doubleSided === true;
    assert.ok(isTwoSided([0.05, 0.5, 0], [0, 0, -1]), 'the frame');
    assert.ok(isTwoSided([0.5, 1, 0.5], [0, 1, 0]), "the window block's unpainted top");
    assert.ok(!isTwoSided([0.5, 0.5, 0], [0, 0, -1]), 'the glass');
    assert.ok(!isTwoSided([1, 0.5, 0.5], [1, 0, 0]), 'the side against the solid block');
    assert.ok(!isTwoSided([1.5, 1, 0.5], [0, 1, 0]), 'the solid block');
});
