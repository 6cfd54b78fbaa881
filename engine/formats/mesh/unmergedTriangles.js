import { asPart, inBatches } from '../../jobs.js';
import { STEPS } from '../../project/lattice.js';
import { UNITS, UNITS_PER_STEP, normalOf, submeshOf, regionOf, STEP_BITS } from './meshBuilder.js';
import { appendTriple, findTriple, shareTriple } from './triples.js';

// Triangles that cannot merge: painted or pushed. Each takes three triples:
// its points; their uvs, packed as the mesher's are; its material key and two spares.

const STRIDE = 9;

/** `a`, `b` and `c` are point ids, anticlockwise from outside. */
export function addTriangle({ unmerged }, a, b, c, uvA, uvB, uvC, key) {
    appendTriple(unmerged, a, b, c);
    appendTriple(unmerged, uvA, uvB, uvC);
    appendTriple(unmerged, key, 0, 0);
}

/** Which of a block's 16³ step positions this is. The block's own corner is 0. */
const offsetInBlock = (x, y, z) =>
    ((x >> STEP_BITS) & 15) | (((y >> STEP_BITS) & 15) << 4) | (((z >> STEP_BITS) & 15) << 8);

/** A job that sets `needed` for the triangles' points, and gives the offsets in a block that they use. */
export function* markTrianglePoints({ unmerged, points, pinned }, needed) {
    const offsets = { used: new Uint8Array(STEPS ** 3), onlyCorners: true };
    offsets.used[0] = 1;
    const pin = (from, to) => pinned.slice(from, to).forEach((point) => (needed[point] = 1));
    yield* asPart(inBatches(pinned.length, pin, 32768), 0, 0);
    yield* inBatches(unmerged.count / 3, (from, to) => {
        const { values } = points;
        for (let at = from * STRIDE; at < to * STRIDE; at += STRIDE) {
            for (let corner = 0; corner < 3; corner++) {
                const point = unmerged.values[at + corner];
                if (needed[point] === 1) continue;
                needed[point] = 1;
                const x = values[point * 3];
                const y = values[point * 3 + 1];
                const z = values[point * 3 + 2];
                const offset = offsetInBlock(x, y, z);
                offsets.used[offset] = 1;
                if (offset !== 0) offsets.onlyCorners = false;
            }
        }
    });
    return offsets;
}

function commonDivisor(first, second) {
    let a = first < 0 ? -first : first;
    let b = second < 0 ? -second : second;
    while (b !== 0) {
        const rest = a % b;
        a = b;
        b = rest;
    }
    return a;
}

/** A needed point strictly inside the edge from `a` to `b`, as `{ point, share }`, or null. */
function pointWithin(points, needed, offsets, a, b) {
    const { values } = points;
    const x = values[a * 3];
    const y = values[a * 3 + 1];
    const z = values[a * 3 + 2];
    const dx = values[b * 3] - x;
    const dy = values[b * 3 + 1] - y;
    const dz = values[b * 3 + 2] - z;
    const span = (dx < 0 ? -dx : dx) | (dy < 0 ? -dy : dy) | (dz < 0 ? -dz : dz);
    if (offsets.onlyCorners && span === UNITS) return null;
    const stops = commonDivisor(commonDivisor(dx, dy), dz) / UNITS_PER_STEP;
    const stride = offsets.onlyCorners ? STEPS : 1;
    for (let stop = stride; stop < stops; stop += stride) {
        const atX = x + (dx / stops) * stop;
        const atY = y + (dy / stops) * stop;
        const atZ = z + (dz / stops) * stop;
        if (offsets.used[offsetInBlock(atX, atY, atZ)] === 0) continue;
        const point = findTriple(points, atX, atY, atZ);
        if (point >= 0 && needed[point] === 1) return { point, share: stop / stops };
    }
    return null;
}

function mixUvs(from, to, share) {
    const mix = (shift) => {
        const start = (from >> shift) & 0xffff;
        return Math.round(start + (((to >> shift) & 0xffff) - start) * share) << shift;
    };
    return mix(0) | mix(16);
}

/** A job that adds the triangles to their submeshes, each split wherever an edge passes a point. */
export function* emitUnmerged(builder, needed, offsets) {
    const { atlas, unmerged, points } = builder;
    let submesh, region, normal;

    const vertexAt = (point, uv) =>
        shareTriple(submesh.vertices, point, normal, atlas.uvAt(region, uv & 0xffff, uv >>> 16));

    /** `unchecked` counts the edges, from that of a and b on, that may yet pass a point. */
    function emit(a, b, c, uvA, uvB, uvC, unchecked) {
        if (unchecked === 0) {
            appendTriple(submesh.triangles, vertexAt(a, uvA), vertexAt(b, uvB), vertexAt(c, uvC));
            return;
        }
        const within = pointWithin(points, needed, offsets, a, b);
        if (within === null) {
            emit(b, c, a, uvB, uvC, uvA, unchecked - 1);
            return;
        }
        const uv = mixUvs(uvA, uvB, within.share);
        emit(a, within.point, c, uvA, uv, uvC, 3);
        emit(within.point, b, c, uv, uvB, uvC, 3);
    }

    const emitSome = (from, to) => {
        const { values } = unmerged;
        for (let at = from * STRIDE; at < to * STRIDE; at += STRIDE) {
            const a = values[at];
            const b = values[at + 1];
            const c = values[at + 2];
            normal = normalOf(builder, points.values, a * 3, b * 3, c * 3);
            if (normal < 0) continue;
            submesh = submeshOf(builder, values[at + 6], 3);
            region = regionOf(builder, values[at + 6]);
            emit(a, b, c, values[at + 3], values[at + 4], values[at + 5], 3);
        }
    };
    yield* inBatches(unmerged.count / 3, emitSome, 256);
}
