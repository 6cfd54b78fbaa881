import { BEACON, MASONRY, METAL_ROOFS, MODERN, STEEL, TILED_ROOFS } from './colours.js';
import { inset, pitchedRoof, roofClutter, shopFloor, slab, storeys, terrace } from './parts.js';

// Each kind of building fills a plot to about a `height`, and differs by its site's random choices.

function masonryStyle(random) {
    const width = random.between(3, 5);
    const bay = width + random.between(4, 6);
    const storey = random.between(9, 11);
    return {
        scheme: random.pick(MASONRY),
        storey,
        bay,
        width,
        height: 5,
        band: random.between(1, 3),
    };
}

function modernStyle(random) {
    const width = random.pick([5, 7, 10, 14]);
    const bay = width + random.between(2, 3);
    const storey = random.between(10, 12);
    return {
        scheme: random.pick(MODERN),
        storey,
        bay,
        width,
        height: storey - 4,
        band: random.between(2, 5),
    };
}

const storeysIn = (height, { storey }) => Math.max(1, Math.round(height / storey));

const storeysOverShop = (site, plot, height, style) =>
    storeys(site, plot, shopFloor(site, plot, style.scheme), storeysIn(height, style), style);

function chimneys(site, { x0, x1, z0, z1 }, y, scheme) {
    for (const x of [x0 + site.random.between(8, 14), x1 - site.random.between(12, 18)]) {
        const stack = { x0: x, x1: x + 4, z0: ((z0 + z1) >> 1) - 2, z1: ((z0 + z1) >> 1) + 2 };
        slab(site, stack, slab(site, stack, y, 5, scheme[0]), 1, scheme[1]);
    }
}

/** Recolours a gable roof's two end walls. */
function gableEnds(site, roof, y, courses, colour) {
    for (let course = 0; course < courses; course++) {
        for (const x of [roof.x0, roof.x1 - 1]) {
            slab(site, { ...inset(roof, 0, course), x0: x, x1: x + 1 }, y + course, 1, colour);
        }
    }
}

function house(site, whole, height) {
    const { random } = site;
    const plot = inset({ ...whole, z0: whole.z1 - 2 * random.between(19, 23) }, 1);
    const style = masonryStyle(random);
    const { scheme } = style;
    const eaves = storeysOverShop(site, plot, height, style);
    const roof = inset(plot, -1);
    const base = slab(site, roof, eaves, 1, scheme[1]);
    const isGable = random.chance(0.6);
    const courses = ((roof.z1 - roof.z0) >> 1) - 3;
    const ridge = pitchedRoof(site, roof, base, random.pick(TILED_ROOFS), { courses, isGable });
    if (isGable) gableEnds(site, roof, base, courses, scheme[1]);
    chimneys(site, isGable ? plot : inset(plot, 12, 0), ridge, scheme);
    const wing = {
        x0: plot.x0 + 4,
        x1: plot.x0 + random.between(26, 40),
        z0: whole.z0,
        z1: plot.z0,
    };
    if (wing.z1 - wing.z0 >= 12) terrace(site, wing, storeys(site, wing, 0, 2, style), scheme[1]);
}

function flats(site, whole, height) {
    const { random } = site;
    const plot = inset(whole, 1);
    const style = masonryStyle(random);
    const { scheme } = style;
    const eaves = storeysOverShop(site, plot, height, style);
    const cornice = slab(site, whole, eaves, 2, scheme[1]);
    const courses = random.between(6, 9);
    const shades = random.pick([...TILED_ROOFS, ...METAL_ROOFS.slice(0, 2)]);
    const top = pitchedRoof(site, plot, cornice, shades, { courses });
    chimneys(site, inset(plot, courses), top, scheme);
}

function offices(site, plot, height) {
    const style = modernStyle(site.random);
    const { scheme } = style;
    const top = storeysOverShop(site, plot, height, style);
    roofClutter(site, plot, terrace(site, plot, top, scheme[1]), scheme);
}

function tower(site, whole, height) {
    const { random } = site;
    const style = modernStyle(random);
    const { scheme } = style;
    let plot = whole;
    let y = shopFloor(site, plot, scheme);
    for (const share of random.pick([
        [0.7, 0.3],
        [0.55, 0.3, 0.15],
        [0.2, 0.65, 0.15],
    ])) {
        y = storeys(site, plot, y, storeysIn(height * share, style), style);
        y = terrace(site, plot, y, scheme[1]);
        plot = inset(plot, random.between(4, 6));
    }
    const side = Math.min(plot.x1 - plot.x0, plot.z1 - plot.z0) & ~1;
    const [x, z] = [(plot.x0 + plot.x1) >> 1, (plot.z0 + plot.z1) >> 1];
    const square = (half) => ({ x0: x - half, x1: x + half, z0: z - half, z1: z + half });
    y = storeys(site, square(side / 2), y, 1, style);
    const courses = random.pick([4, side / 2 - 2, side / 2 - 2]);
    y = pitchedRoof(site, square(side / 2), y, random.pick(METAL_ROOFS), { courses });
    slab(site, square(1), slab(site, square(1), y, random.between(14, 40), STEEL), 2, BEACON);
}

export const BUILDINGS = { house, flats, offices, tower };
