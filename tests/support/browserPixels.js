import { PNG } from 'pngjs';

/** A PNG's pixels, each `[r, g, b, a]`, with ways to search and compare them. */
export function readPixels(bytes) {
    const { width, height, data } = PNG.sync.read(Buffer.from(bytes));

    function at({ x, y }) {
        const start = 4 * (Math.floor(y) * width + Math.floor(x));
        return [data[start], data[start + 1], data[start + 2], data[start + 3]];
    }

    /** The points in `box`, or anywhere, for which `matches(pixel, point)` holds. */
    function find(matches, box = { x: 0, y: 0, width, height }) {
        const points = [];
        for (let y = box.y; y < box.y + box.height; y++) {
            for (let x = box.x; x < box.x + box.width; x++) {
                if (matches(at({ x, y }), { x, y })) points.push({ x, y });
            }
        }
        return points;
    }

    /** The points in `box` where a channel is further than `tolerance` from the other picture's. */
    const differences = (other, box, tolerance = 0) =>
        find((pixel, point) => {
            const theirs = other.at(point);
            return pixel.some((value, channel) => Math.abs(value - theirs[channel]) > tolerance);
        }, box);

    return { width, height, data, at, find, differences };
}
