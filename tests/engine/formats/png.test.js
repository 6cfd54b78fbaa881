import assert from 'node:assert/strict';
import { test } from 'node:test';

import { PNG } from 'pngjs';

import { encodePng } from '../../../engine/formats/image/png.js';
import { runToEnd } from '../../../engine/jobs.js';
import { seededRandom } from '../../support/random.js';

test('pngjs reads back every pixel of noise, flat colour and mixtures', () => {
    const random = seededRandom(1);
    const sizes = [1, 1, 3, 7, 256, 256, 9000, 5, 1, 9000, 700, 300];
    for (const changeChance of [1, 0.3, 0.01, 0]) {
        for (let at = 0; at < sizes.length; at += 2) {
            const [width, height] = sizes.slice(at);
            let pixel = 0;
            const pixels = new Uint32Array(width * height).map(() => {
                if (random.next() < changeChance) pixel = random.between(0, 2 ** 32 - 1);
                return pixel;
            });
            const rgba = Buffer.from(pixels.buffer);
            const png = PNG.sync.read(Buffer.from(runToEnd(encodePng(rgba, width, height))));
            assert.deepEqual([png.width, png.height], [width, height]);
            assert.ok(png.data.equals(rgba), `${width}x${height}, ${changeChance}`);
        }
    }
});

test('a picture takes the fewest bits a pixel that hold it exactly', () => {
    const random = seededRandom(2);
    const [INDEXED, RGB, RGBA] = [3, 2, 6];
    for (const [colours, isOpaque, depth, colourType] of [
        [2, true, 1, INDEXED],
        [3, false, 2, INDEXED],
        [16, true, 4, INDEXED],
        [17, true, 8, INDEXED],
        [256, false, 8, INDEXED],
        [257, true, 8, RGB],
        [257, false, 8, RGBA],
    ]) {
        for (const width of [1, 2, 3, 8, 13]) {
            const palette = Array.from({ length: colours }, (_, at) => {
                const alpha = isOpaque || at > 0 ? 255 : 254;
                return at + 0x200 * random.between(0, 0x7fff) + alpha * 2 ** 24;
            });
            const pixels = new Uint32Array(width * 300).map(
                (_, at) => palette[at] ?? random.pick(palette),
            );
            const rgba = Buffer.from(pixels.buffer);
            const png = PNG.sync.read(Buffer.from(runToEnd(encodePng(rgba, width, 300))));
            assert.deepEqual([png.depth, png.colorType], [depth, colourType]);
            assert.ok(png.data.equals(rgba), `${colours} colours, ${width} wide`);
        }
    }
});
