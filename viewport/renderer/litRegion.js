'worklet';

import { onGround } from './shadowProjection.js';

// The light's passes cover only the pixels that they can change. That region is an octagon (an
// 8-DOP), held as how far it reaches in each of eight directions.

const DIAGONAL = Math.SQRT1_2;
// prettier-ignore
const DIRECTIONS = [
    [1, 0], [DIAGONAL, DIAGONAL], [0, 1], [-DIAGONAL, DIAGONAL],
    [-1, 0], [-DIAGONAL, -DIAGONAL], [0, -1], [DIAGONAL, -DIAGONAL],
];
// A corner this many views away is nearly beside the eye, and bounds nothing.
const MOST_VIEWS_AWAY = 4;

/** `discs` are `{ pixel, radius }`. */
const regionRound = (discs) =>
    DIRECTIONS.map(([x, y]) =>
        discs.reduce(
            (most, { pixel, radius }) => Math.max(most, x * pixel[0] + y * pixel[1] + radius),
            -Infinity,
        ),
    );

/** The region of the model, its `halo`, its shadow, and the `occlusion` that it casts on the ground. */
export function litRegion(view, { solidBounds, margin }, { sun, ground }, { halo, occlusion }) {
    const { width, height, pixelOf } = view;
    const { min, max } = solidBounds;
    const discs = [];
    for (let corner = 0; corner < 8; corner++) {
        const [x, y, z] = [0, 1, 2].map((axis) =>
            (corner >> axis) & 1 ? max[axis] + margin / 2 : min[axis] - margin / 2,
        );
        discs.push({ pixel: pixelOf([x, y, z]), radius: halo });
        if (ground === null) continue;
        const [shadowX, shadowZ] = onGround(sun, [x, Math.max(0, y - ground), z]);
        discs.push({ pixel: pixelOf([shadowX, ground, shadowZ]), radius: 0 });
        if (corner & 2) continue;
        const foot = [corner & 1 ? max[0] : min[0], ground, corner & 4 ? max[2] : min[2]];
        discs.push({ pixel: pixelOf(foot), radius: occlusion });
    }
    const isNear = ({ pixel }) =>
        pixel !== null &&
        Math.abs(pixel[0]) + Math.abs(pixel[1]) < MOST_VIEWS_AWAY * (width + height);
    if (discs.every(isNear)) return regionRound(discs);
    return regionRound(
        [0, 1, 2, 3].map((at) => ({ pixel: [(at & 1) * width, (at >> 1) * height], radius: 0 })),
    );
}

/** The x and y, from -1 to 1 over `width` by `height` pixels, of a region's corners with a `rim`. */
export const regionCorners = (region, rim, width, height) =>
    DIRECTIONS.flatMap((from, at) => {
        const to = DIRECTIONS[(at + 1) % 8];
        const [first, second] = [region[at] + rim, region[(at + 1) % 8] + rim];
        const x = (first * to[1] - second * from[1]) / DIAGONAL;
        const y = (second * from[0] - first * to[0]) / DIAGONAL;
        return [(2 * x) / width - 1, (2 * y) / height - 1];
    });
