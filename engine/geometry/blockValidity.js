import { CORNER_STEPS, FACE_CORNERS, STEPS } from '../project/lattice.js';

// What eight corner offsets make of a block. All the arithmetic is in whole sixteenths, so exact.

export const VALID = 0;
export const FLAT = 1;
export const INVALID = 2;

const xs = [0, 0, 0, 0, 0, 0, 0, 0];
const ys = xs.slice();
const zs = xs.slice();

// Gathered by `measure` over the triangles of both folds of every face.
let overhung = false;
let volume = 0;

function measure(a, b, c, remaining) {
    const abX = xs[b] - xs[a];
    const abY = ys[b] - ys[a];
    const abZ = zs[b] - zs[a];
    const acX = xs[c] - xs[a];
    const acY = ys[c] - ys[a];
    const acZ = zs[c] - zs[a];
    const x = abY * acZ - abZ * acY;
    const y = abZ * acX - abX * acZ;
    const z = abX * acY - abY * acX;
    const level = x * xs[a] + y * ys[a] + z * zs[a];
    volume += level;
    const height = x * xs[remaining] + y * ys[remaining] + z * zs[remaining] - level;
    // A triangle that the face's own corner overhangs belongs to the inward fold.
    for (let at = 0; at < 8 && height <= 0 && !overhung; at++) {
        overhung = x * xs[at] + y * ys[at] + z * zs[at] > level;
    }
}

function judge(offsets) {
    for (let at = 0; at < 8; at++) {
        const step = CORNER_STEPS[at];
        // cornerPosition, inlined for speed.
        xs[at] = step[0] * STEPS + ((offsets[at] << 24) >> 24);
        ys[at] = step[1] * STEPS + ((offsets[at] << 16) >> 24);
        zs[at] = step[2] * STEPS + ((offsets[at] << 8) >> 24);
        if (xs[at] < xs[at & 6] || ys[at] < ys[at & 5] || zs[at] < zs[at & 3]) return INVALID;
    }
    overhung = false;
    volume = 0;
    for (let face = 0; face < 6 && !overhung; face++) {
        const ring = FACE_CORNERS[face];
        for (let at = 0; at < 4; at++) {
            measure(ring[at], ring[(at + 1) & 3], ring[(at + 2) & 3], ring[(at + 3) & 3]);
        }
    }
    if (overhung) return INVALID;
    return volume > 0 ? VALID : FLAT;
}

// The blocks of a slope repeat a few shapes, so verdicts are kept in a direct-mapped cache. It
// starts full of the plain cube's.
const CACHE_BITS = 10;
const cachedOffsets = new Int32Array(8 << CACHE_BITS);
const cachedVerdicts = new Uint8Array(1 << CACHE_BITS).fill(VALID);

/**
 * INVALID if an edge runs backwards or the block, its faces folded outward, is not convex.
 * Otherwise FLAT if the mean of its volumes folded outward and inward is nothing, or else VALID.
 */
export function blockValidity(offsets) {
    let hash = 0;
    for (let at = 0; at < 8; at++) hash = Math.imul(hash + offsets[at] + (hash >>> 15), 0x9e3779b1);
    const slot = hash >>> (32 - CACHE_BITS);
    for (let at = 0; at < 8; at++) {
        if (cachedOffsets[8 * slot + at] === offsets[at]) continue;
        cachedOffsets.set(offsets, 8 * slot);
        cachedVerdicts[slot] = judge(offsets);
    }
    return cachedVerdicts[slot];
}
