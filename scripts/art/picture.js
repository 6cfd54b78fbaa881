import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { PNG } from 'pngjs';

import { channelsOf } from '../../engine/project/colour.js';

/** Pixels are 0xRRGGBB, or null where the picture is clear. */
export function createPicture(width, height, colourAt = () => null) {
    const pixels = Array.from({ length: width * height }, (_, at) =>
        colourAt(at % width, Math.floor(at / width)),
    );
    const holds = (x, y) => x >= 0 && y >= 0 && x < width && y < height;
    return {
        width,
        height,
        get: (x, y) => (holds(x, y) ? pixels[y * width + x] : null),
        set(x, y, colour) {
            if (holds(x, y)) pixels[y * width + x] = colour;
        },
    };
}

export function mix(from, to, share) {
    const target = channelsOf(to);
    return channelsOf(from).reduce(
        (sum, value, at) => (sum << 8) | Math.round(value + (target[at] - value) * share),
        0,
    );
}

/** Writes a PNG with each pixel `zoom` times as large, so that smooth scaling keeps it crisp. */
export function writePicture(path, picture, zoom) {
    const png = new PNG({ width: picture.width * zoom, height: picture.height * zoom });
    for (let y = 0; y < png.height; y++) {
        for (let x = 0; x < png.width; x++) {
            const colour = picture.get(Math.floor(x / zoom), Math.floor(y / zoom));
            const rgba = colour === null ? 0 : colour * 256 + 255;
            png.data.writeUInt32BE(rgba, 4 * (y * png.width + x));
        }
    }
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, PNG.sync.write(png, { deflateStrategy: 0 }));
}
