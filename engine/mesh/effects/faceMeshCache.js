'worklet';

import { CORNER_STEPS, FACE_CORNERS, offsetAlong, STEPS } from '../../project/lattice.js';
import { length, subtract, times } from '../../vector.js';
import { createJunctionFinder, jointOf } from './junctions.js';
import { buildFaceMesh } from './faceMesh.js';
import { createPolygonReader, liesBetween, samePoint } from './polygons.js';

// Models repeat a few hundred shapes of face, so their meshes are remembered from chunk to chunk,
// for the few settings in use. A full cache is dropped whole.
const SETTINGS_KEPT = 4;
const SHAPES_KEPT = 4000;

const caches = new Map();

function cacheFor(settings) {
    const known = caches.get(settings);
    if (known !== undefined && known.junctions.size + known.faceMeshes.size < SHAPES_KEPT)
        return known;
    caches.delete(settings);
    if (caches.size === SETTINGS_KEPT) caches.delete(caches.keys().next().value);
    caches.set(settings, { junctions: new Map(), faceMeshes: new Map() });
    return caches.get(settings);
}

/** The points within a polygon's bounds that corners other than its own have come to. */
function nearbyCorners({ offsetAt }, { points }) {
    const bound = (pick, axis) => pick(...points.map((point) => point[axis]));
    const [lowX, lowY, lowZ] = [0, 1, 2].map((axis) => bound(Math.min, axis));
    const [highX, highY, highZ] = [0, 1, 2].map((axis) => bound(Math.max, axis));
    const found = [...points];
    const firstX = Math.ceil(lowX / STEPS) - 1;
    const firstY = Math.ceil(lowY / STEPS) - 1;
    for (let z = Math.ceil(lowZ / STEPS) - 1; (z - 1) * STEPS <= highZ; z++) {
        for (let y = firstY; (y - 1) * STEPS <= highY; y++) {
            for (let x = firstX; (x - 1) * STEPS <= highX; x++) {
                const offset = offsetAt(x, y, z);
                const atX = x * STEPS + (offset && offsetAlong(offset, 0));
                const atY = y * STEPS + (offset && offsetAlong(offset, 1));
                const atZ = z * STEPS + (offset && offsetAlong(offset, 2));
                if (
                    atX < lowX ||
                    atY < lowY ||
                    atZ < lowZ ||
                    atX > highX ||
                    atY > highY ||
                    atZ > highZ
                )
                    continue;
                const at = [atX, atY, atZ];
                if (!found.some((other) => samePoint(other, at))) found.push(at);
            }
        }
    }
    return found.slice(points.length);
}

/** The vertices round a polygon: its own points, and those of others that split its edges. */
function outlineOf(region, junctions, polygon) {
    const { points } = polygon;
    const nearby = nearbyCorners(region, polygon);
    const vertexAt = (point) => {
        const junction = junctions.atPoint(point);
        return { point, serial: junction.serial, joint: jointOf(junction, polygon, point) };
    };
    const rim = [];
    points.forEach((point, at) => {
        const splits = nearby
            .filter((other) => liesBetween(other, point, points[(at + 1) % points.length]))
            .sort((a, b) => length(subtract(a, point)) - length(subtract(b, point)))
            .map(vertexAt);
        rim.push(vertexAt(point), ...splits.filter(({ joint }) => joint !== undefined));
    });
    return { polygon, rim };
}

function describe({ polygon, rim }) {
    const low = times(polygon.cell, STEPS);
    const places = rim.map(({ point, serial }) => `${subtract(point, low)} ${serial}`);
    return `${polygon.face} ${polygon.half} ${polygon.inner} ${polygon.uvs} ${places}`;
}

/** Gives `faceMeshAt(x, y, z, face)` for the exposed faces of a region. */
export function createFaceMeshCache(region, radius, subdivide) {
    const cache = cacheFor(`${radius} ${subdivide}`);
    const { faceMeshes } = cache;
    const polygonsOf = createPolygonReader(region);
    const junctions = createJunctionFinder(region, polygonsOf, radius, cache.junctions);
    const { atPlainCorner } = junctions;

    const outlinesOf = (x, y, z, face) =>
        polygonsOf(x, y, z)
            .filter((polygon) => polygon.face === face)
            .map((polygon) => outlineOf(region, junctions, polygon));

    /** Names a face with no push near it by its four junctions; any other gets null. */
    function plainName(x, y, z, face) {
        const corners = FACE_CORNERS[face];
        let name = '' + face;
        for (let at = 0; at < 4; at++) {
            const step = CORNER_STEPS[corners[at]];
            const junction = atPlainCorner(x + step[0], y + step[1], z + step[2]);
            if (junction === null) return null;
            name += ':' + junction.serial;
        }
        return name;
    }

    return (x, y, z, face) => {
        let name = plainName(x, y, z, face);
        const outlines = name === null ? outlinesOf(x, y, z, face) : null;
        name ??= outlines.map(describe).join();
        if (!faceMeshes.has(name))
            faceMeshes.set(name, buildFaceMesh(outlines ?? outlinesOf(x, y, z, face), subdivide));
        return faceMeshes.get(name);
    };
}
