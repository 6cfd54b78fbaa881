import { halfEdgesOf } from '../surface/edgeMap.js';
import { texelPairs } from '../surface/halfEdge.js';
import { addTexel, hasTexel } from '../surface/rows.js';

const ALONG_U = 1;
const ALONG_V = 2;

/** The axis of its own tile along which a texel shares a side with another, or 0 if it does not. */
function axisTowards({ face, texel }, other) {
    if (other.face === face) {
        if (Math.abs(other.texel - texel) === 16) return ALONG_V;
        return Math.abs(other.texel - texel) === 1 && other.texel >> 4 === texel >> 4 ? ALONG_U : 0;
    }
    const joins = ({ near, far }) => near === texel && far === other.texel;
    for (const faceChart of face.faceCharts) {
        const halfEdge = halfEdgesOf(faceChart).find(
            (it, at) => faceChart.neighbours[at].face === other.face && texelPairs(it).some(joins),
        );
        if (halfEdge === undefined) continue;
        const [u, v, toU, toV] = halfEdge.near;
        return Math.abs(toU - u) > Math.abs(toV - v) ? ALONG_V : ALONG_U;
    }
    return 0;
}

const isSame = (a, b) => a.face === b.face && a.texel === b.texel;

const makeAnL = (first, corner, last) =>
    (axisTowards(corner, first) | axisTowards(corner, last)) === (ALONG_U | ALONG_V);

/**
 * The pixel-perfect rule for a line one texel wide: of three texels in a row that make an L, the
 * corner is taken back. So is a spur of one texel, which an unsteady hand leaves. Give `add` the
 * line's texels in order.
 */
export function createPixelPerfectLine(coverage) {
    const trail = [];
    const back = (steps) => trail[trail.length - steps];

    function takeBack({ face, texel }) {
        coverage.maskOn(face).rings[0][texel >> 4] &= ~(1 << (texel & 15));
    }

    function add(face, texel) {
        if (back(1)?.face === face && back(1).texel === texel) return;
        const rows = coverage.maskOn(face).rings[0];
        const next = { face, texel, isNew: !hasTexel(rows, texel) };
        addTexel(rows, texel);
        const hasReturned = trail.length > 2 && back(2).isNew && isSame(back(3), back(1));
        if (hasReturned && makeAnL(back(2), back(1), next)) takeBack(trail.splice(-2)[0]);
        // Either of the last two may be the corner.
        const isSpare = () => makeAnL(back(2), back(1), next) || makeAnL(back(1), back(2), next);
        while (trail.length > 1 && back(1).isNew && isSpare()) takeBack(trail.pop());
        if (trail.push(next) > 4) trail.shift();
    }

    return { add, lift: () => (trail.length = 0) };
}
