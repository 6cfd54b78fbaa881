import assert from 'node:assert/strict';
import { test } from 'node:test';

import { chunkJob } from '../../../engine/mesh/chunkJob.js';
import { lodMeshes } from '../../../engine/mesh/lod/lodMeshes.js';
import { proxyMesh } from '../../../engine/mesh/lod/proxyMesh.js';
import { paintTints, slotTints } from '../../../engine/mesh/lod/tint.js';
import { findFaces, meshChunk } from '../../../engine/mesh/meshChunk.js';
import {
    forEachQuad,
    HEADER_WORDS,
    SKIRT_QUAD,
    SLOPE_QUAD,
} from '../../../engine/mesh/meshFormat.js';
import { chunkBounds } from '../../../engine/project/bounds.js';
import { chunkRuns } from '../../../engine/project/chunk.js';
import { paletteIndex } from '../../../engine/project/palette.js';
import { volumeOf } from '../../../engine/project/project.js';
import { add, subtract } from '../../../engine/vector.js';
import { openBoxes, openSpans, setBlock } from '../../support/projects.js';
import { push } from '../../support/pushes.js';
import { seededRandom } from '../../support/random.js';

/** For each chunk, the quads of its levels 0 to 3 and of its proxy mesh, in the object's cells. */
function quadsByLevel({ project, objectId }) {
    return [...volumeOf(project, objectId).chunks.values()].map((chunk) => {
        const job = chunkJob(project, objectId, chunk.key);
        const { min, max } = chunkBounds(chunk);
        const outline = {
            tints: slotTints(project.palette, chunk),
            paint: paintTints(project.palette, chunk),
            bounds: { min: subtract(min, chunk.origin), max: subtract(max, chunk.origin) },
        };
        const proxy = proxyMesh({ ...outline, runs: chunkRuns(chunk) });
        return [meshChunk(job), ...lodMeshes(job, findFaces(job), outline), proxy].map((mesh) => {
            const quads = [];
            forEachQuad(mesh, (quad) => {
                const word = mesh[HEADER_WORDS + 2 * quads.length];
                quads.push({ ...quad, word, cell: add(quad.cell, job.origin) });
            });
            return quads;
        });
    });
}

/** Looking at faces of this direction from afar: how far out the first one is, in each column. */
function heightsSeen(quads, face) {
    const axis = face >> 1;
    const [a, b] = [(axis + 1) % 3, (axis + 2) % 3];
    const heights = new Map();
    for (const { cell, size } of quads.filter((quad) => quad.face === face)) {
        for (let u = cell[a]; u < cell[a] + size[a]; u++) {
            for (let v = cell[b]; v < cell[b] + size[b]; v++) {
                const height = face & 1 ? -cell[axis] : cell[axis];
                heights.set(u * 1000 + v, Math.max(height, heights.get(u * 1000 + v) ?? -Infinity));
            }
        }
    }
    return heights;
}

test('any mix of levels covers all that full detail does, and keeps to its bounds', () => {
    for (let seed = 0; seed < 6; seed++) {
        const random = seededRandom(seed);
        const boxes = Array.from({ length: 12 }, () => {
            const min = [0, 0, 0].map(() => random.between(-22, 8));
            return [min, min.map((low) => low + random.between(1, 20))];
        });
        const chunks = quadsByLevel(openBoxes(...boxes));
        for (let mix = 0; mix < 4; mix++) {
            const mixed = chunks.flatMap((levels) => random.pick(levels));
            for (let face = 0; face < 6; face++) {
                const seen = heightsSeen(mixed, face);
                const detailed = heightsSeen(
                    chunks.flatMap(([quads]) => quads),
                    face,
                );
                detailed.forEach((height, column) => assert.ok(seen.get(column) >= height));
                assert.equal(Math.max(...seen.values()), Math.max(...detailed.values()));
            }
        }
    }
});

test('a box keeps its exact size at every level, with no faces between its chunks', () => {
    const chunks = quadsByLevel(
        openBoxes([
            [-3, 1, 2],
            [7, 6, 13],
        ]),
    );
    for (let level = 0; level < 4; level++) {
        const quads = chunks.flatMap((levels) => levels[level]);
        const area = quads.reduce((sum, { size }) => sum + size[0] * size[1] * size[2], 0);
        assert.equal(area, 2 * (10 * 5 + 10 * 11 + 5 * 11));
    }
});

test('coarse LODs keep the mean colour of blocks and paint', () => {
    const model = openBoxes([
        [0, 0, 0],
        [16, 16, 1],
    ]);
    const { project, objectId, document } = model;
    const [red, blue] = [0xff0000, 0x0000ff].map((rgb) => paletteIndex(project.palette, { rgb }));
    const quarterRed = new Uint16Array(256).fill(red, 0, 64);
    document.run('paint', (edit) => {
        for (let at = 0; at < 256; at++) {
            const [x, y] = [at & 15, at >> 4];
            if (x % 2 === 0) setBlock(edit, objectId, x, y, 0, blue);
            edit.setTile(objectId, x, y, 0, 4, quarterRed);
        }
    });
    // A quarter red; of the rest, half blue and half grey.
    const expected = [64 + 48, 48, 96 + 48];
    for (const quads of quadsByLevel(model)[0].slice(1, 4)) {
        const [{ colour, size }] = quads.filter(({ face }) => face === 4);
        assert.deepEqual(size, [16, 16, 1]);
        [colour >> 16, (colour >> 8) & 255, colour & 255].forEach((value, channel) =>
            assert.ok(Math.abs(value - expected[channel]) <= 1, colour.toString(16)),
        );
    }
});

test("a roof's LOD steps are marked as slopes, and its walls and a plain stair's are not", () => {
    const steps = Array.from({ length: 16 }, (_, x) => [x, 0, 0, x + 1, 9 + x, 8]);
    const model = openSpans(...steps);
    const slopedFaces = () =>
        quadsByLevel(model)[0]
            .slice(1, 4)
            .map((quads) => quads.filter(({ word }) => word & SLOPE_QUAD).map(({ face }) => face));
    assert.deepEqual(slopedFaces(), [[], [], []]);
    for (let x = 0; x < 16; x++) push(model, [x, 8 + x, 0], '-x+y y16', 'all');
    for (const faces of slopedFaces()) assert.deepEqual([...new Set(faces)].sort(), [1, 2]);
    const [, level1] = quadsByLevel(model)[0];
    assert.ok(level1.every(({ face, word }) => face !== 2 || word & SLOPE_QUAD));
});

test('an LOD face that the next chunk buries is a skirt, even over a window sill', () => {
    // A wall across y = 32, with a recess one block deep that starts just under the border.
    const model = openSpans([0, 24, 0, 8, 40, 3], [0, 24, 3, 8, 31, 4], [0, 36, 3, 8, 40, 4]);
    for (const quads of quadsByLevel(model)[0].slice(1, 4)) {
        const buried = quads.filter(({ face, cell }) => face === 2 && cell[1] === 31);
        assert.ok(buried.length > 0 && buried.every(({ word }) => word & SKIRT_QUAD));
    }
});
