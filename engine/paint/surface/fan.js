import { gatesOf, shiftBetween } from './edgeMap.js';

function angleAtStart(gates, index) {
    const out = gates[index].byLength;
    const into = gates[(index + gates.length - 1) % gates.length].byLength;
    const [outX, outY] = [out.bx - out.ax, out.by - out.ay];
    const [backX, backY] = [into.ax - into.bx, into.ay - into.by];
    return Math.atan2(Math.abs(outX * backY - outY * backX), outX * backX + outY * backY);
}

/**
 * The vertex at the start of a facet's gate, as one object for all the facets round it. It is a
 * `saddle` if they span more than a full turn: only there can a shortest way bend.
 */
export function fanAt(facet, index) {
    const known = facet.fans?.[index];
    if (known !== undefined) return known;
    const fan = { saddle: false, facet, index };
    let angle = 0;
    while (facet.fans?.[index] === undefined) {
        facet.fans ??= [];
        facet.fans[index] = fan;
        angle += angleAtStart(facet.gates, index);
        const next = facet.beyond[index];
        const shift = shiftBetween(facet.face, next.face);
        const x = facet.gates[index].start[0] + shift[0];
        const y = facet.gates[index].start[1] + shift[1];
        const z = facet.gates[index].start[2] + shift[2];
        index = gatesOf(next).findIndex(
            ({ start }) => start[0] === x && start[1] === y && start[2] === z,
        );
        facet = next;
    }
    fan.saddle = angle > 2 * Math.PI + 1e-6;
    return fan;
}
