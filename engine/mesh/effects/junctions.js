'worklet';

import { STEPS } from '../../project/lattice.js';
import { times } from '../../vector.js';
import { cornerKey } from '../neighbourhood.js';
import { fansAt } from './fans.js';
import { roundFan, SHARP_JOINT } from './profiles.js';

/**
 * A bevelled vertex. It is worked out from the blocks round the point alone, so every face and
 * every chunk gets the same answer. Points with the same surroundings share one.
 *
 * @typedef {object} Junction
 * @property {number} serial - Names it in caches; 0 for every point that stays as it is.
 * @property {Map<number, Joint>} joints - By polygon.
 *
 * @typedef {object} Joint - One polygon's share of a junction.
 * @property {number[][][]} profiles - In the order of the polygon's outline.
 * @property {boolean} creaseBack - Whether the edge that arrives is bevelled.
 * @property {boolean} creaseOut - Whether the edge that leaves is.
 */

const cellOf = (sixteenths) => Math.floor(sixteenths / STEPS);

/** Names a polygon by its place from a point that it touches. */
const polygonKey = ({ cell, face, half }, point) =>
    cornerKey(cell[0] - cellOf(point[0]), cell[1] - cellOf(point[1]), cell[2] - cellOf(point[2])) *
        12 +
    face * 2 +
    half;

/** A polygon's joint at a point, or undefined if its outline goes by there unchanged. */
export const jointOf = (junction, polygon, point) =>
    junction.joints.get(polygonKey(polygon, point));

/** The cells whose blocks touch a point, if their corners may have moved by `slack` blocks. */
const cellsRound = (point, slack) => ({
    min: point.map((value) => Math.ceil(value / STEPS) - 1 - slack),
    max: point.map((value) => cellOf(value) + slack),
});

function findJoints(point, slack, polygonsOf, radius) {
    const { min, max } = cellsRound(point, slack);
    const polygons = [];
    for (let z = min[2]; z <= max[2]; z++) {
        for (let y = min[1]; y <= max[1]; y++) {
            for (let x = min[0]; x <= max[0]; x++) {
                // With no slack, only three faces of a block can touch the point.
                const away = slack
                    ? 0
                    : (x > min[0] ? 1 : 2) | (y > min[1] ? 4 : 8) | (z > min[2] ? 16 : 32);
                for (let face = 0; face < 6; face++) {
                    if (((away >> face) & 1) === 0) polygons.push(...polygonsOf(x, y, z, face));
                }
            }
        }
    }
    const joints = new Map();
    for (const fan of fansAt(point, polygons)) {
        if (fan.every(({ passing }) => passing)) continue;
        const rounded = roundFan(point, fan, radius);
        fan.forEach(({ polygon, passing }, at) => {
            // Even at a point that stays, an edge that runs past another's corner is split.
            if (rounded === null && !passing) return;
            joints.set(polygonKey(polygon, point), rounded?.[at] ?? SHARP_JOINT);
        });
    }
    return joints;
}

function hasPushNear(offsetAt, x, y, z) {
    for (let at = z - 1; at <= z + 1; at++) {
        for (let row = y - 1; row <= y + 1; row++) {
            if (offsetAt(x - 1, row, at) | offsetAt(x, row, at) | offsetAt(x + 1, row, at))
                return true;
        }
    }
    return false;
}

function plainSurroundings(kindAt, x, y, z) {
    let key = 0;
    for (let cell = 0; cell < 8; cell++) {
        key = key * 3 + kindAt(x - (cell & 1), y - ((cell >> 1) & 1), z - (cell >> 2));
    }
    return key;
}

/** Each row's pushed corners, marked by a place below zero, and then its kinds of block. */
function pushedSurroundings({ kindAt, offsetAt }, point) {
    const { min, max } = cellsRound(point, 1);
    const values = point.map((value) => value & (STEPS - 1));
    const [lowX, lowY, lowZ] = min;
    const [highX, highY, highZ] = max;
    for (let z = lowZ; z <= highZ + 1; z++) {
        for (let y = lowY; y <= highY + 1; y++) {
            let kinds = 0;
            for (let x = lowX; x <= highX + 1; x++) {
                const offset = offsetAt(x, y, z);
                if (offset !== 0) values.push(lowX - x - 1, offset);
                if (x <= highX && y <= highY && z <= highZ) kinds = kinds * 3 + kindAt(x, y, z);
            }
            values.push(kinds);
        }
    }
    return values.join();
}

/** Finds a region's junctions. `shared` maps surroundings to junctions, for this radius. */
export function createJunctionFinder(region, polygonsOf, radius, shared) {
    const plainCorners = new Map();
    const byPoint = new Map();

    function share(surroundings, point, slack) {
        if (!shared.has(surroundings)) {
            const joints = findJoints(point, slack, polygonsOf, radius);
            shared.set(surroundings, { serial: joints.size === 0 ? 0 : shared.size + 1, joints });
        }
        return shared.get(surroundings);
    }

    /** Whether neither a lattice corner nor any next to it is pushed. */
    function isPlainCorner(x, y, z) {
        if (region.offsets.size === 0) return true;
        const key = cornerKey(x, y, z);
        if (!plainCorners.has(key)) plainCorners.set(key, !hasPushNear(region.offsetAt, x, y, z));
        return plainCorners.get(key);
    }

    function atPoint(point) {
        const [x, y, z] = times(point, 1 / STEPS);
        if ((point[0] | point[1] | point[2]) % STEPS === 0 && isPlainCorner(x, y, z)) {
            return share(radius > 0 ? plainSurroundings(region.kindAt, x, y, z) : 0, point, 0);
        }
        const key = point.join();
        if (!byPoint.has(key)) byPoint.set(key, share(pushedSurroundings(region, point), point, 1));
        return byPoint.get(key);
    }

    return { isPlainCorner, atPoint };
}
