import { clamp } from '../../vector.js';
import { halfEdgesOf } from './edgeMap.js';
import { pointAlong } from './halfEdge.js';

function exitOf(faceChart, u, v, du, dv) {
    let exit = null;
    let least = Infinity;
    halfEdgesOf(faceChart).forEach(({ near }, index) => {
        const startSide = du * (near[1] - v) - dv * (near[0] - u);
        const endSide = du * (near[3] - v) - dv * (near[2] - u);
        const miss = Math.max(startSide, -endSide);
        if (endSide <= startSide || miss >= least) return;
        least = miss;
        exit = { index, share: clamp(startSide / (startSide - endSide), 0, 1) };
    });
    return exit;
}

/**
 * Walks straight over the texel grid along (du, dv), without end, and yields each segment
 * with its direction. It keeps to such a line on every face chart, slopes included.
 */
export function* march({ faceChart, u, v }, du, dv) {
    for (;;) {
        const { index, share } = exitOf(faceChart, u, v, du, dv);
        const { near, far, byTexel } = faceChart.halfEdges[index];
        const [toU, toV] = pointAlong(near, share);
        yield { faceChart, u, v, toU, toV, du, dv };
        faceChart = faceChart.neighbours[index];
        [u, v] = pointAlong(far, share);
        [du, dv] = [byTexel.cos * du - byTexel.sin * dv, byTexel.sin * du + byTexel.cos * dv];
        // Where the grids do not fit, the line may have to bend an eighth of a turn to go on.
        const [inU, inV] = [far[3] - far[1], far[0] - far[2]];
        if (du * inU + dv * inV > 1e-9) continue;
        const bend = du * inV - dv * inU > 0 ? 1 : -1;
        [du, dv] = [Math.sign(du - bend * dv), Math.sign(dv + bend * du)];
    }
}
