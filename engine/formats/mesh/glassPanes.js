import { isGlassColour } from '../../project/glass.js';
import { STEPS } from '../../project/lattice.js';

/** For each row of a tile on a block of this colour, a bit for each glass texel. */
export function glassMasks(palette, texels, colour) {
    const masks = [];
    for (let v = 0, at = 0, last = -1, bit = 0; v < STEPS; v++) {
        let mask = 0;
        for (let u = 0; u < STEPS; u++, at++) {
            if (texels[at] !== last)
                bit = isGlassColour(palette, (last = texels[at]) || colour) ? 1 : 0;
            mask |= bit << u;
        }
        masks.push(mask);
    }
    return masks;
}

/** Rectangles that are all glass or all not: each row's runs, grown upward while they repeat. */
export function findPanes(masks) {
    const panes = [];
    const latestByLeft = [];
    masks.forEach((mask, v) => {
        for (let left = 0, right = 0; left < STEPS; left = right) {
            const bit = (mask >> left) & 1;
            while (right < STEPS && ((mask >> right) & 1) === bit) right++;
            const glass = bit === 1;
            const below = latestByLeft[left];
            if (below?.top === v && below.right === right && below.glass === glass) below.top++;
            else panes.push((latestByLeft[left] = { left, right, bottom: v, top: v + 1, glass }));
        }
    });
    return panes;
}

/** About how many triangles cutGlass.js makes of a pane, with those of the faces round it. */
const TRIANGLES_A_PANE = 5;

export function countGlassTriangles(builder, { glass }) {
    if (glass !== null) builder.glassTriangles += TRIANGLES_A_PANE * glass.paneCount;
}
