import assert from 'node:assert/strict';
import { test } from 'node:test';

import { chunkJob } from '../../../engine/mesh/chunkJob.js';
import { meshChunk } from '../../../engine/mesh/meshChunk.js';
import { forEachQuad } from '../../../engine/mesh/meshFormat.js';
import { FACE_CORNERS, FACE_NORMALS, packOffset } from '../../../engine/project/lattice.js';
import { paletteIndex } from '../../../engine/project/palette.js';
import { volumeOf } from '../../../engine/project/project.js';
import { cutShape, EMPTY, GLASS } from '../../../engine/project/shape.js';
import { faceShape } from '../../../engine/geometry/faceShape.js';
import { add, times } from '../../../engine/vector.js';
import { forEachTriangle } from '../../support/meshTriangles.js';
import { openBoxes, setBlock } from '../../support/projects.js';
import { seededRandom } from '../../support/random.js';

function eachCell(min, max, visit) {
    for (let z = min[2]; z < max[2]; z++) {
        for (let y = min[1]; y < max[1]; y++)
            for (let x = min[0]; x < max[0]; x++) visit([x, y, z]);
    }
}

const line = (cell, face, colour, glass, points = '', uvs = []) =>
    [cell, face, colour, glass, points, uvs.flat().map((uv) => Math.round(uv * 2048))].join(' ');

function meshedFaces({ project, objectId }) {
    const lines = [];
    for (const key of volumeOf(project, objectId).chunks.keys()) {
        const job = chunkJob(project, objectId, key);
        if (job === null) continue;
        const mesh = meshChunk(job);
        const placed = (point) => add(point, job.origin);
        forEachQuad(mesh, ({ cell, size, face, colour, glass }) =>
            eachCell(cell, add(cell, size), (at) =>
                lines.push(line(placed(at), face, colour, glass)),
            ),
        );
        forEachTriangle(mesh, ({ cell, face, colour, glass, points, uvs }) =>
            lines.push(line(placed(cell), face, colour, glass, points.map(placed), uvs)),
        );
    }
    return lines.sort();
}

function facesCellByCell({ project, objectId }, min, max) {
    const shape = cutShape(project, objectId);
    const lines = [];
    const corners = [];
    eachCell(min, max, (cell) => {
        const kind = shape.kind(...cell);
        if (kind === EMPTY) return;
        FACE_NORMALS.forEach((normal, face) => {
            if (shape.kind(...add(cell, normal)) === kind) return;
            const facts = [cell, face, shape.colour(...cell), kind === GLASS];
            const isPushed = (at) => shape.offset(...add(cell, [at & 1, (at >> 1) & 1, at >> 2]));
            if (!FACE_CORNERS[face].some(isPushed)) return lines.push(line(...facts));
            shape.corners(...cell, corners);
            const { points, uvs, triangles } = faceShape(corners, face);
            for (const triangle of triangles) {
                const placed = triangle.corners.map((at) => add(cell, times(points[at], 1 / 16)));
                lines.push(
                    line(
                        ...facts,
                        placed,
                        triangle.corners.map((at) => uvs[at]),
                    ),
                );
            }
        });
    });
    return lines.sort();
}

function build(min, max, colourAt, offsetAt = () => 0) {
    const model = openBoxes();
    const { project, objectId, document } = model;
    const colours = [0];
    for (let rgb = 1; rgb <= 300; rgb++) {
        colours.push(
            paletteIndex(project.palette, { rgb, material: rgb === 3 ? 'glass' : 'matte' }),
        );
    }
    document.run('build', (edit) => {
        eachCell(min, max, (cell) => setBlock(edit, objectId, ...cell, colours[colourAt(...cell)]));
        eachCell(min, add(max, [1, 1, 1]), (at) => edit.setOffset(objectId, ...at, offsetAt()));
    });
    return model;
}

const random = seededRandom(7);
const nudge = () => random.between(-7, 7);
const CASES = {
    'a sphere over eight chunks': [
        [-12, -12, -12],
        [12, 12, 12],
        (x, y, z) => Number(Math.hypot(x, y, z) < 11),
    ],
    'a box that fills whole rows': [[-1, 0, 0], [33, 32, 33], () => 1],
    'stripes of two colours and glass': [
        [20, 20, -6],
        [40, 36, 6],
        (x, y) => 1 + (((x >> 2) + (y >> 1)) % 3),
    ],
    noise: [[-6, 26, -6], [6, 38, 6], () => random.between(0, 3)],
    'more than 256 colours': [[0, 0, 0], [32, 2, 32], () => random.between(0, 300)],
    'pushed noise': [
        [-5, 27, -37],
        [5, 37, -27],
        () => random.between(0, 3),
        () => (random.next() < 0.15 ? packOffset(nudge(), nudge(), nudge()) : 0),
    ],
};

for (const [name, [min, max, ...recipe]] of Object.entries(CASES)) {
    test(`the mesh of ${name} has each exposed face once`, () => {
        const model = build(min, max, ...recipe);
        assert.deepEqual(meshedFaces(model), facesCellByCell(model, min, max));
    });
}

test('a full chunk merges into six quads', () => {
    const { project, objectId } = openBoxes([
        [0, 0, 0],
        [32, 32, 32],
    ]);
    const sizes = [];
    forEachQuad(meshChunk(chunkJob(project, objectId, 0)), ({ size }) => sizes.push(size.join()));
    assert.deepEqual(sizes, ['1,32,32', '1,32,32', '32,1,32', '32,1,32', '32,32,1', '32,32,1']);
});

test('each colour of a many-coloured chunk merges whole, on faces of every axis', () => {
    const octant = (x, y, z) => 4 + (x >> 3) + 2 * (y >> 3) + 4 * (z >> 3);
    const { project, objectId } = build([0, 0, 0], [16, 16, 16], octant);
    const areas = [[], [], [], [], [], []];
    forEachQuad(meshChunk(chunkJob(project, objectId, 0)), ({ face, size: [x, y, z] }) =>
        areas[face].push(x * y * z),
    );
    assert.deepEqual(areas, new Array(6).fill([64, 64, 64, 64]));
});
