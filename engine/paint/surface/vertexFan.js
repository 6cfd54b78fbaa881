import { halfEdgesOf, shiftBetween } from './edgeMap.js';

function angleAtStart(halfEdges, index) {
    const out = halfEdges[index].byLength;
    const into = halfEdges[(index + halfEdges.length - 1) % halfEdges.length].byLength;
    const [outX, outY] = [out.bx - out.ax, out.by - out.ay];
    const [backX, backY] = [into.ax - into.bx, into.ay - into.by];
    return Math.atan2(Math.abs(outX * backY - outY * backX), outX * backX + outY * backY);
}

/**
 * The vertex at the start of a face chart's half-edge, as one object for all the face charts round
 * it. It is a `saddle` if they span more than a full turn: only there can a shortest path bend.
 */
export function vertexFanAt(faceChart, index) {
    const known = faceChart.fans?.[index];
    if (known !== undefined) return known;
    const fan = { saddle: false, faceChart, index };
    let angle = 0;
    while (faceChart.fans?.[index] === undefined) {
        faceChart.fans ??= [];
        faceChart.fans[index] = fan;
        angle += angleAtStart(faceChart.halfEdges, index);
        const next = faceChart.neighbours[index];
        const shift = shiftBetween(faceChart.face, next.face);
        const x = faceChart.halfEdges[index].start[0] + shift[0];
        const y = faceChart.halfEdges[index].start[1] + shift[1];
        const z = faceChart.halfEdges[index].start[2] + shift[2];
        index = halfEdgesOf(next).findIndex(
            ({ start }) => start[0] === x && start[1] === y && start[2] === z,
        );
        faceChart = next;
    }
    fan.saddle = angle > 2 * Math.PI + 1e-6;
    return fan;
}
