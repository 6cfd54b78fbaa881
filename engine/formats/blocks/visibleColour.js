import { FACE_NORMALS, STEPS, TILE_TEXELS } from '../../project/lattice.js';
import { EMPTY, GLASS, SOLID } from '../../project/shape.js';
import { faceShape } from '../../geometry/faceShape.js';
import { length } from '../../vector.js';

const BLANK_TILE = new Uint16Array(TILE_TEXELS);

const corners = new Int32Array(24);
const areasByTile = new WeakMap();

const addArea = (areas, colour, area) => areas.set(colour, (areas.get(colour) ?? 0) + area);

function squareAreas(texels) {
    if (!areasByTile.has(texels)) {
        const areas = new Map();
        for (let start = 0, at = 1; at <= TILE_TEXELS; at++) {
            if (at < TILE_TEXELS && texels[at] === texels[start]) continue;
            addArea(areas, texels[start], at - start);
            start = at;
        }
        areasByTile.set(texels, areas);
    }
    return areasByTile.get(texels);
}

const sideOf = (a, b, u, v) => (b[0] - a[0]) * (v - a[1]) - (b[1] - a[1]) * (u - a[0]);

/** A push can hide some of a face's texels and stretch the rest. */
function pushedAreas(texels, face) {
    const areas = new Map();
    const { uvs, triangles } = faceShape(corners, face);
    for (const triangle of triangles) {
        const [a, b, c] = triangle.corners.map((corner) => uvs[corner]);
        const shown = texels.filter((_, at) => {
            const u = (at % STEPS) + 0.5;
            const v = Math.floor(at / STEPS) + 0.5;
            return sideOf(a, b, u, v) >= 0 && sideOf(b, c, u, v) >= 0 && sideOf(c, a, u, v) >= 0;
        });
        const texelArea = length(triangle.normal) / 2 / shown.length;
        shown.forEach((colour) => addArea(areas, colour, texelArea));
    }
    return areas;
}

/** Whether a block's face meets air, or is solid and meets glass. */
export function isFaceVisible(shape, x, y, z, face) {
    const normal = FACE_NORMALS[face];
    const beyond = shape.kind(x + normal[0], y + normal[1], z + normal[2]);
    return beyond === EMPTY || (beyond === GLASS && shape.kind(x, y, z) === SOLID);
}

/** The palette index that covers most of a block's visible surface. Paint wins a tie. */
export function commonestColour(shape, x, y, z) {
    const own = shape.colour(x, y, z);
    const pushed = shape.corners(x, y, z, corners);
    const totals = new Map();
    for (let face = 0; face < 6; face++) {
        if (!isFaceVisible(shape, x, y, z, face)) continue;
        const texels = shape.tile(x, y, z, face) ?? BLANK_TILE;
        const areas = pushed ? pushedAreas(texels, face) : squareAreas(texels);
        areas.forEach((area, colour) => addArea(totals, colour || own, area));
    }
    let commonest = own;
    let most = totals.get(own) ?? 0;
    totals.forEach((area, colour) => {
        if (area < most || colour === own) return;
        commonest = colour;
        most = area;
    });
    return commonest;
}
