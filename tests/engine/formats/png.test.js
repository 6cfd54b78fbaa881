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
