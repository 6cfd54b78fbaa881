import { FRONT, TOP } from '../faces.js';
import { DOOR, LIT_WINDOW, ROOF_FELT, SKYLIGHT, STEEL } from './colours.js';
import { spaced, span, spansAt } from './spans.js';

// The parts that buildings are made of. A `site` is `{ builder, random, tiles }`, and a `plot`
// is a footprint `{ x0, x1, z0, z1 }`. Each part stands at a height `y` and gives its top.

export const inset = ({ x0, x1, z0, z1 }, byX, byZ = byX) => ({
    x0: x0 + byX,
    x1: x1 - byX,
    z0: z0 + byZ,
    z1: z1 - byZ,
});

export function slab({ builder }, { x0, x1, z0, z1 }, y, height, colour) {
    builder.box([x0, y, z0], [x1, y + height, z1], colour);
    return y + height;
}

/** Cuts windows one block into all four walls, at these `sills`, and lights a few. */
function recessWindows({ builder, random }, { x0, x1, z0, z1 }, sills, style) {
    const { bay, width, height, scheme } = style;
    const some = (starts) => starts.filter(() => random.chance(0.3));
    const walls = [
        [spaced(x0 + 3, x1 - 3, bay, width), z0, z1, builder.fill],
        [
            spaced(z0 + 3, z1 - 3, bay, width),
            x0,
            x1,
            (zs, ys, xs, to) => builder.fill(xs, ys, zs, to),
        ],
    ];
    for (const [bays, low, high, fill] of walls) {
        const [across, up] = [spansAt(bays, width), spansAt(sills, height)];
        const panes = spansAt([low + 1, high - 2], 1);
        fill(across, up, spansAt([low, high - 1], 1), null);
        fill(across, up, panes, scheme[2]);
        for (const sill of some(sills)) {
            fill(spansAt(some(bays), width), span(sill, sill + height), panes, LIT_WINDOW);
        }
    }
}

/** `style` is `{ scheme, storey, bay, width, height, band }`, the last four for its windows. */
export function storeys(site, plot, y, count, style) {
    const { scheme, storey, band } = style;
    const top = slab(site, plot, y, count * storey, scheme[0]);
    const floors = Array.from({ length: count }, (_, at) => y + at * storey);
    const banded = floors.filter((_, at) => at % band === 0);
    site.builder.fill(
        span(plot.x0, plot.x1),
        spansAt(banded, 1),
        span(plot.z0, plot.z1),
        scheme[1],
    );
    recessWindows(
        site,
        plot,
        floors.map((floor) => floor + 3),
        style,
    );
    return top;
}

/** A stone ground floor with shop windows, a door and a striped, sloping awning along its front. */
export function shopFloor(site, plot, scheme) {
    const { builder, random, tiles } = site;
    const { x0, x1, z1 } = plot;
    const top = slab(site, plot, 0, 12, scheme[0]);
    recessWindows(site, plot, [2], { bay: 12, width: 9, height: 6, scheme });
    const door = ((x0 + x1) >> 1) - 3;
    builder.box([door - 1, 0, z1 - 3], [door + 7, 8, z1], scheme[1]);
    builder.box([door, 0, z1 - 2], [door + 6, 7, z1], DOOR);
    builder.box([door, 0, z1 - 1], [door + 6, 7, z1], null);
    for (const [from, to] of [
        [x0, door - 1],
        [door + 7, x1],
    ]) {
        builder.paint([from, 0, z1 - 1], [to, 2, z1], FRONT, () => tiles.ashlar);
    }
    const awning = random.pick(tiles.awnings);
    for (const out of [0, 1]) {
        const [y, z] = [9 - out, z1 + out];
        builder.box([x0 + 2, y, z1], [x1 - 2, y + 1, z + 1], scheme[1]);
        builder.lower([x0 + 2, y + 1, z + 1], [x1 - 1, y + 2, z + 2]);
        builder.paint([x0 + 2, y, z], [x1 - 2, y + 1, z + 1], TOP, () => awning);
    }
    return top;
}

/**
 * A stair of courses whose outer top edges are pushed down into one slope: on all four sides,
 * or for a gable on front and back. It stops at the ridge, or flat after `courses`.
 */
export function pitchedRoof(site, plot, y, shades, { courses = Infinity, isGable = false } = {}) {
    const narrowest = Math.min(plot.z1 - plot.z0, isGable ? Infinity : plot.x1 - plot.x0);
    const count = Math.min(courses, narrowest >> 1);
    for (let course = 0; course < count; course++) {
        const step = inset(plot, isGable ? 0 : course, course);
        const { x0, x1, z0, z1 } = step;
        const top = slab(site, step, y + course, 1, shades[(course >> 1) % shades.length]);
        for (const z of [z0, z1]) site.builder.lower([x0, top, z], [x1 + 1, top + 1, z + 1]);
        for (const x of isGable ? [] : [x0, x1])
            site.builder.lower([x, top, z0], [x + 1, top + 1, z1]);
    }
    return y + count;
}

/** A parapet round a flat roof. Gives the height of the roof inside it. */
export function terrace(site, plot, y, trim) {
    slab(site, plot, y, 3, trim);
    slab(site, inset(plot, 2), y + 1, 2, null);
    return slab(site, inset(plot, 2), y, 1, ROOF_FELT);
}

/** A plant room, painted vents and a glass skylight, each in its own quarter of a roof. */
export function roofClutter(site, plot, y, scheme) {
    const { builder, random, tiles } = site;
    const { x0, x1, z0, z1 } = inset(plot, 5);
    const room = { x0, x1: x0 + random.between(10, 16), z0, z1: z0 + random.between(10, 16) };
    slab(site, room, slab(site, room, y, random.between(6, 9), scheme[0]), 1, scheme[1]);
    for (let unit = random.between(0, 2); unit >= 0; unit--) {
        const [min, max] = [
            [x1 - 4, y, z0 + unit * 6],
            [x1, y + 3, z0 + unit * 6 + 4],
        ];
        builder.box(min, max, STEEL);
        builder.paint([min[0], y + 2, min[2]], max, TOP, () => tiles.vent);
    }
    const skylight = { x0: x0 + 4, x1: x0 + random.between(14, 24), z0: z1 - 8, z1 };
    pitchedRoof(site, skylight, slab(site, skylight, y, 1, scheme[1]), [SKYLIGHT]);
}
