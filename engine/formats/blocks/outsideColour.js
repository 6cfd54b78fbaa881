import { faceShape } from '../../geometry/faceShape.js';
import { objectSummary } from '../../project/bounds.js';
import { FACE_NORMALS, STEPS, TILE_TEXELS } from '../../project/lattice.js';
import { directionToWorld, toLocal, transformOf } from '../../project/transform.js';
import { length } from '../../vector.js';
import { exposure, isFaceVisible } from './exposure.js';

// These decide what exposure leaves open, such as the two sides of a free-standing wall.
const UNDERSIDE = 0.5;
const PAINTED = 1.25;
const OUTWARD = 1.1;

const sideOf = (a, b, u, v) => (b[0] - a[0]) * (v - a[1]) - (b[1] - a[1]) * (u - a[0]);

function voteOnSquare(vote, texels, own) {
    for (let start = 0, at = 1; at <= TILE_TEXELS; at++) {
        if (at < TILE_TEXELS && texels[at] === texels[start]) continue;
        vote.add(texels[start] || own, at - start);
        start = at;
    }
}

/** A push can hide some of a face's texels. */
function voteOnSlope(vote, texels, own, { uvs, triangles }) {
    for (const triangle of triangles) {
        const [a, b, c] = triangle.corners.map((corner) => uvs[corner]);
        for (let at = 0; at < TILE_TEXELS; at++) {
            const u = (at % STEPS) + 0.5;
            const v = Math.floor(at / STEPS) + 0.5;
            if (sideOf(a, b, u, v) < 0 || sideOf(b, c, u, v) < 0 || sideOf(c, a, u, v) < 0)
                continue;
            vote.add(texels[at] || own, 1);
        }
    }
}

const areaOf = ({ triangles }) =>
    triangles.reduce((sum, { normal }) => sum + length(normal) / 2, 0) / TILE_TEXELS;

/**
 * Gives `colourAt(x, y, z)`: the palette index that an object's block looks to have from outside.
 * Each face takes its leading colour, then the faces vote, by area and by how open they stand.
 * `middle` is that of the whole export, in the world, and `vote` comes from `createColourVote`.
 */
export function createOutsideColours(project, object, shape, middle, vote) {
    const { bounds } = objectSummary(project, object.id);
    const transform = transformOf(object);
    const underside = FACE_NORMALS.findIndex(
        (normal) => directionToWorld(transform, normal)[1] < 0,
    );
    const centre = toLocal(transform, middle);
    const corners = new Int32Array(24);

    function lookOf(x, y, z, face, own, isPushed) {
        const texels = shape.tile(x, y, z, face);
        const slope = isPushed ? faceShape(corners, face) : null;
        if (texels !== null && slope === null) voteOnSquare(vote, texels, own);
        else if (texels !== null) voteOnSlope(vote, texels, own, slope);
        return { face, colour: vote.takeWinner() || own, area: slope ? areaOf(slope) : 1 };
    }

    function weightOf(x, y, z, { face, colour, area }, own) {
        const axis = face >> 1;
        const isOutward = ([x, y, z][axis] + 0.5 - centre[axis]) * FACE_NORMALS[face][axis] > 0;
        return (
            area *
            exposure(shape, bounds, x, y, z, face) *
            (face === underside ? UNDERSIDE : 1) *
            (colour === own ? 1 : PAINTED) *
            (isOutward ? OUTWARD : 1)
        );
    }

    return (x, y, z) => {
        const own = shape.colour(x, y, z);
        const isPushed = shape.corners(x, y, z, corners);
        const looks = [];
        for (let face = 0; face < 6; face++) {
            if (isFaceVisible(shape, x, y, z, face))
                looks.push(lookOf(x, y, z, face, own, isPushed));
        }
        if (looks.every(({ colour }) => colour === looks[0].colour)) return looks[0]?.colour ?? own;
        for (const look of looks) vote.add(look.colour, weightOf(x, y, z, look, own));
        return vote.takeWinner() || own;
    };
}
