import { add, cross, dot, length, normalise, subtract, times } from '../../vector.js';

/*
 * A plate is a flat, convex piece of a face, on which texels form one even grid. It has three
 * sets of coordinates: the tile's (u, v); sixteenths from the cell's low corner; and true lengths
 * in its own plane, x = u * wide + v * lean and y = v * tall.
 */

// Uneven, so that no row, column or diagonal of texels runs through the plate's heart.
const HEART_WEIGHTS = [1, Math.SQRT2, Math.sqrt(3), Math.sqrt(1.3)];

/** Twice the signed area of a triangle in a tile; positive when it runs anticlockwise. */
export const turnOf = (a, b, c) => (b[0] - a[0]) * (c[1] - a[1]) - (b[1] - a[1]) * (c[0] - a[0]);

function heartOf(outline) {
    const total = outline.reduce((sum, _, at) => sum + HEART_WEIGHTS[at], 0);
    const mean = (axis) => outline.reduce((sum, uv, at) => sum + uv[axis] * HEART_WEIGHTS[at], 0);
    return [mean(0) / total, mean(1) / total];
}

/** The plate of a triangle, given its three `points` and their uvs, that extends over `outline`. */
export function createPlate(points, uvs, outline = uvs) {
    const area = turnOf(uvs[0], uvs[1], uvs[2]);
    const first = subtract(points[1], points[0]);
    const second = subtract(points[2], points[0]);
    const rate = (ofFirst, ofSecond) =>
        first.map((value, axis) => (value * ofFirst + second[axis] * ofSecond) / area);
    const alongU = rate(uvs[2][1] - uvs[0][1], uvs[0][1] - uvs[1][1]);
    const alongV = rate(uvs[0][0] - uvs[2][0], uvs[1][0] - uvs[0][0]);
    const across = cross(alongU, alongV);
    const wide = length(alongU);
    return {
        outline,
        heart: heartOf(outline),
        origin: subtract(points[0], add(times(alongU, uvs[0][0]), times(alongV, uvs[0][1]))),
        alongU,
        alongV,
        normal: normalise(across),
        wide,
        lean: dot(alongU, alongV) / wide,
        tall: length(across) / wide,
        // Filled in by texelCover.js.
        touched: null,
        centred: null,
        offCentre: null,
        // The gates that lead from here, by the plate they lead to.
        gates: new WeakMap(),
    };
}

export const platePoint = ({ origin, alongU, alongV }, u, v) => [
    origin[0] + alongU[0] * u + alongV[0] * v,
    origin[1] + alongU[1] * u + alongV[1] * v,
    origin[2] + alongU[2] * u + alongV[2] * v,
];

/** The (u, v) of the spot in the plate's plane that is nearest a point. */
export function plateUv({ origin, alongU, alongV, wide, lean, tall }, point) {
    const offset = subtract(point, origin);
    const x = dot(offset, alongU) / wide;
    const v = (dot(offset, alongV) - x * lean) / (tall * tall);
    return [(x - v * lean) / wide, v];
}

/** How much of the way from the plate's heart to (u, v) lies on the plate: 1 if it all does. */
export function shareInside({ outline, heart }, u, v) {
    let share = 1;
    for (let at = 0, from = outline[outline.length - 1]; at < outline.length; at++) {
        const to = outline[at];
        const side = (to[0] - from[0]) * (v - from[1]) - (to[1] - from[1]) * (u - from[0]);
        if (side < -1e-9) {
            const heartSide = turnOf(from, to, heart);
            share = Math.min(share, heartSide / (heartSide - side));
        }
        from = to;
    }
    return share;
}

/** The part of a polygon or segment in the tile, given by its corners, that lies on the plate. */
export function clipToPlate({ outline }, corners) {
    return outline.reduce((kept, from, at) => {
        const sides = kept.map((uv) => turnOf(from, outline[(at + 1) % outline.length], uv));
        const next = [];
        kept.forEach((uv, index) => {
            const after = (index + 1) % kept.length;
            if (sides[index] >= 0) next.push(uv);
            if (sides[index] * sides[after] >= 0) return;
            const share = sides[index] / (sides[index] - sides[after]);
            next.push(uv.map((value, axis) => value + (kept[after][axis] - value) * share));
        });
        return next;
    }, corners);
}
