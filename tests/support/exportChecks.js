import assert from 'node:assert/strict';

import { validateBytes } from 'gltf-validator';

import { exportProject } from '../../engine/formats/exportProject.js';
import { runToEnd } from '../../engine/jobs.js';
import { add, cross, dot, length, normalise, subtract, times } from '../../engine/vector.js';
import { readGlb, readObjZip } from './exportReaders.js';
import { areaNormal, openEdges } from './triangles.js';

export const MESH_FORMATS = ['glb', 'obj'];

export const exportFile = (project, settings) =>
    runToEnd(exportProject(project, { version: '1.2.3', ...settings }));

/** Exports, a metre to a block unless told otherwise, and reads the file back. */
export function exportAndRead(project, settings = {}) {
    const file = exportFile(project, { voxelSizeM: 1, ...settings });
    const read = settings.format === 'obj' ? readObjZip(file.bytes) : readGlb(file.bytes);
    return { ...file, ...read, triangles: read.objects.flatMap(({ triangles }) => triangles) };
}

export async function assertValidGlb(bytes) {
    const { issues } = await validateBytes(new Uint8Array(bytes));
    const faults = issues.messages.filter(({ severity }) => severity <= 1);
    assert.deepEqual(faults, []);
}

export function assertNear(actual, expected, tolerance = 1e-5, message = '') {
    const wanted = [expected].flat(2);
    const near = [actual].flat(2).every((value, at) => Math.abs(value - wanted[at]) <= tolerance);
    assert.ok(near, `${actual} is not ${expected} ${message}`);
}

/** Every edge is walked as often one way as the other, and every triangle has area and its normal. */
export function assertClosed(triangles, message = '') {
    for (const { points, normals } of triangles) {
        const normal = areaNormal(points);
        assert.ok(length(normal) > 0, `no area at ${points} ${message}`);
        const agrees = normals.every((given) => dot(given, normalise(normal)) > 0.99);
        assert.ok(agrees, `wrong normal at ${points} ${message}`);
    }
    assert.deepEqual(openEdges(triangles).slice(0, 4), [], message);
}

/**
 * Tries every point against every edge, so it is for small meshes. Where glass and solid shells lie
 * back to back, a point of one may fall on an edge of the other.
 */
export function assertNoPointOnAnEdge(triangles, message = '') {
    const all = new Map(triangles.flatMap(({ points }) => points.map((at) => [String(at), at])));
    const distinct = [...all.values()];
    const isBehind = (point, normal) =>
        triangles.every(
            ({ points, normals }) =>
                !points.some((at) => String(at) === String(point)) ||
                dot(normals[0], normal) < -0.999,
        );
    for (const { points, normals } of triangles) {
        points.forEach((from, at) => {
            const edge = subtract(points[(at + 1) % 3], from);
            const within = distinct.find((point) => {
                const offset = subtract(point, from);
                const along = dot(offset, edge);
                const isOn =
                    along > 0 && along < dot(edge, edge) && length(cross(offset, edge)) === 0;
                return isOn && !isBehind(point, normals[0]);
            });
            assert.equal(within, undefined, `T-junction at ${within} ${message}`);
        });
    }
}

/** The `{ material, uv }` at a point of the surface that faces along `normal`. */
export function surfaceAt(triangles, point, normal) {
    for (const { points, uvs, normals, material } of triangles) {
        if (dot(normals[0], normal) < 0.999) continue;
        if (Math.abs(dot(subtract(point, points[0]), normal)) > 1e-4) continue;
        const whole = dot(areaNormal(points), normal);
        const weights = [0, 1, 2].map(
            (at) =>
                dot(areaNormal([point, points[(at + 1) % 3], points[(at + 2) % 3]]), normal) /
                whole,
        );
        if (weights.some((weight) => weight < -1e-6)) continue;
        return { material, uv: uvs.map((uv, at) => times([...uv, 0], weights[at])).reduce(add) };
    }
    throw new Error(`No surface at ${point}`);
}

/** The 0xRRGGBB that a file from `exportAndRead` shows at a point. */
export function colourAt({ triangles, colourMap }, point, normal) {
    const { material, uv } = surfaceAt(triangles, point, normal);
    const [red, green, blue] = colourMap(material)(uv);
    return (red << 16) | (green << 8) | blue;
}
