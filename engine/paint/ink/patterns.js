import { wrapped } from './solidTexture.js';

// A pattern is a solid texture that says which cells take paint: `covers(x, y, z, facing)`, where
// `facing` is the axis that the face looks along. It repeats every `period` cells along each axis,
// which lets faces share their tiles.

/** The directions in which stripes can repeat, along the world's axes. */
export const STRIPE_DIRECTIONS = {
    level: [0, 1, 0],
    x: [1, 0, 0],
    z: [0, 0, 1],
    diagonal: [1, 1, 1],
};

/** 'none' gives flecks and clumps, as of rust; the others give streaks, as of wood. */
export const SPECKLE_GRAINS = ['none', 'level', 'upright'];

const SPECKLE_PERIOD = 128;
const STREAK_LENGTH = 8;

function stripes({ width, gap, direction }) {
    const [perX, perY, perZ] = STRIPE_DIRECTIONS[direction];
    const period = width + gap;
    return { period, covers: (x, y, z) => wrapped(x * perX + y * perY + z * perZ, period) < width };
}

function noise(x, y, z, seed) {
    let mixed = Math.imul((x & 127) | ((y & 127) << 7) | ((z & 127) << 14), 0x9e3779b1) ^ seed;
    mixed = Math.imul(mixed ^ (mixed >>> 16), 0x85ebca6b);
    mixed = Math.imul(mixed ^ (mixed >>> 13), 0xc2b2ae35);
    return (mixed >>> 8) / 2 ** 24;
}

function speckle({ density, grain = 'none' }, seed) {
    function fleck(x, y, z) {
        const choice = noise(x, y, z, seed + 1);
        const clump = choice < 0.3 ? -1 : choice < 0.65 ? -2 : -4;
        return noise(x & clump, y & clump, z & clump, seed + 4 * clump);
    }
    function streak(along, a, b) {
        const stagger = Math.floor(noise(0, a, b, seed + 1) * SPECKLE_PERIOD);
        const length = noise(1, a, b, seed + 1) < 0.5 ? STREAK_LENGTH : 2 * STREAK_LENGTH;
        return noise((along + stagger) & -length, a, b, seed);
    }
    function level(x, y, z, facing) {
        if (grain === 'none') return fleck(x, y, z);
        if (grain === 'upright' && facing !== 1) return streak(y, x, z);
        return grain === 'upright' || facing === 0 ? streak(z, x, y) : streak(x, y, z);
    }
    return {
        period: SPECKLE_PERIOD,
        covers: (x, y, z, facing) => level(x, y, z, facing) < density,
    };
}

/** Each colour has its own speckle, so that a second one does not land on the first. */
export const patternOf = (stencil, colour) =>
    stencil.kind === 'stripes' ? stripes(stencil) : speckle(stencil, colour?.rgb ?? 0);

/**
 * Gives `covers(cell, direction)` in an object's own terms, so that level stays level in the world.
 */
export function patternIn({ axes }, { covers }) {
    const sources = [0, 1, 2].map((along) => axes.findIndex((axis) => axis[along] !== 0));
    const [fromX, fromY, fromZ] = sources;
    // Reversed, cell c becomes -1 - c, which is c ^ -1.
    const [flipX, flipY, flipZ] = sources.map((source, along) => axes[source][along] >> 1);
    const facings = [0, 1, 2].map((axis) => sources.indexOf(axis));
    return (cell, direction) =>
        covers(
            cell[fromX] ^ flipX,
            cell[fromY] ^ flipY,
            cell[fromZ] ^ flipZ,
            facings[direction >> 1],
        );
}
