'worklet';

import { offsetAlong, STEPS } from '../../project/lattice.js';
import { length, subtract, times } from '../../vector.js';
import { createJunctionFinder, jointOf } from './junctions.js';
import { createPolygonReader, liesBetween, samePoint } from './polygons.js';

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
    const nearby = region.offsets.size > 0 ? nearbyCorners(region, polygon) : [];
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

/** Equal for outlines that give equal meshes. */
export function describeOutline({ polygon, rim }) {
    const low = times(polygon.cell, STEPS);
    const places = rim.map(({ point, serial }) => `${subtract(point, low)} ${serial}`);
    return `${polygon.face} ${polygon.half} ${polygon.inner} ${polygon.uvs} ${places}`;
}

/** Gives `outlinesOf(x, y, z, face)` for a Region. `shared` holds the junctions of this radius. */
export function createOutlineReader(region, radius, shared) {
    const polygonsOf = createPolygonReader(region);
    const junctions = createJunctionFinder(region, polygonsOf, radius, shared);
    return {
        isPlainCorner: junctions.isPlainCorner,
        outlinesOf: (x, y, z, face) =>
            polygonsOf(x, y, z, face).map((polygon) => outlineOf(region, junctions, polygon)),
    };
}
