'worklet';

// So much worse than any forward triangle that one facing backwards is only ever a last resort.
const BACKWARDS = 1e12;

/** Low for a well-shaped triangle, and high for one that is thin as seen along `normal`. */
function thinness(a, b, c, normal) {
    const ux = b[0] - a[0];
    const uy = b[1] - a[1];
    const uz = b[2] - a[2];
    const vx = c[0] - a[0];
    const vy = c[1] - a[1];
    const vz = c[2] - a[2];
    const area =
        (uy * vz - uz * vy) * normal[0] +
        (uz * vx - ux * vz) * normal[1] +
        (ux * vy - uy * vx) * normal[2];
    if (area <= 0) return BACKWARDS;
    const sides = ux * (ux - vx) + uy * (uy - vy) + uz * (uz - vz) + vx * vx + vy * vy + vz * vz;
    return sides / area;
}

function splitQuad([a, b, c, d], normal, emit) {
    const acrossAC = thinness(a, b, c, normal) + thinness(a, c, d, normal);
    const isAC = acrossAC < thinness(a, b, d, normal) + thinness(b, c, d, normal);
    emit(a, isAC ? c : b, d);
    emit(isAC ? a : b, isAC ? b : c, isAC ? c : d);
}

/**
 * Calls `emit(a, b, c)` for the best-shaped triangles that fill an outline and use all its points:
 * minimum-weight triangulation, by dynamic programming.
 */
export function triangulate(points, normal, emit) {
    const count = points.length;
    if (count === 3) return emit(points[0], points[1], points[2]);
    if (count === 4) return splitQuad(points, normal, emit);
    // For the part cut off by the chord between two points: its least cost, and the apex that gives it.
    const costs = new Array(count * count).fill(0);
    const apexes = new Array(count * count).fill(0);
    for (let span = 2; span < count; span++) {
        for (let from = 0, to = span; to < count; from++, to++) {
            let least = Infinity;
            for (let apex = from + 1; apex < to; apex++) {
                const own = thinness(points[from], points[apex], points[to], normal);
                const cost = own + costs[from * count + apex] + costs[apex * count + to];
                if (cost >= least) continue;
                least = cost;
                apexes[from * count + to] = apex;
            }
            costs[from * count + to] = least;
        }
    }
    const chords = [0, count - 1];
    while (chords.length > 0) {
        const to = chords.pop();
        const from = chords.pop();
        if (to - from < 2) continue;
        const apex = apexes[from * count + to];
        emit(points[from], points[apex], points[to]);
        chords.push(from, apex, apex, to);
    }
}

/** Fills an outline from its `centre`, unless a triangle would be thinner than `limit`. */
export function fanOut(points, centre, normal, limit, emit) {
    const next = (at) => points[(at + 1) % points.length];
    const isGood = points.every((point, at) => thinness(centre, point, next(at), normal) < limit);
    if (isGood) points.forEach((point, at) => emit(centre, point, next(at)));
    return isGood;
}
