import { clamp } from '../../vector.js';

// Far beyond any screen; it bounds the work that one wild sample can cause.
const FARTHEST = 2 ** 14;

// Keeps the grid, and the rounding, off the round numbers that pointers report.
const OFFSET = 0.3183098861837907;

const snapped = (value) => (Math.floor(value * 4096 + OFFSET) + 0.5 - OFFSET) / 4096;

export const isUsable = ({ x, y }) => Math.abs(x) <= FARTHEST && Math.abs(y) <= FARTHEST;

export const sampleBetween = (from, to, share) => ({
    x: snapped(from.x + (to.x - from.x) * share),
    y: snapped(from.y + (to.y - from.y) * share),
    pressure: snapped((from.pressure ?? 1) * (1 - share) + (to.pressure ?? 1) * share),
});

/**
 * The points where the pointer's move from one sample to the next crosses a fixed grid. A stroke is
 * built from these and not from the samples, so it is the same at any speed and sample rate.
 */
export function gridCrossings(from, to, spacing) {
    const shares = [];
    for (const axis of ['x', 'y']) {
        const start = from[axis] / spacing - OFFSET;
        const end = to[axis] / spacing - OFFSET;
        const last = Math.floor(Math.max(start, end));
        for (let line = Math.floor(Math.min(start, end)) + 1; line <= last; line++) {
            shares.push(clamp((line - start) / (end - start), 0, 1));
        }
    }
    return shares.sort((a, b) => a - b).map((share) => sampleBetween(from, to, share));
}
