import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createBlender } from '../../engine/paint/ink/blend.js';
import { createChunk, packChunk, readCell, writeCells } from '../../engine/project/chunk.js';
import { createPalette, MATERIALS, paletteIndex } from '../../engine/project/palette.js';
import { seededRandom } from '../support/random.js';

for (const cells of [10, 254, 255, 256, 700]) {
    test(`a chunk's table follows the ${cells} colours in use as every colour comes and goes`, () => {
        const random = seededRandom(cells);
        const chunk = createChunk(0);
        const expected = new Array(cells).fill(0);
        const last = cells === 10 ? 65535 : 2000;
        for (let colour = 1; colour <= last; colour++) {
            const at = colour <= cells ? colour - 1 : random.between(0, cells - 1);
            writeCells(chunk, at * 41, 1, (expected[at] = colour));
            assert.ok(chunk.table.length <= cells + 257);
            if (colour % 250 !== 0) continue;
            if (colour % 500 === 0) packChunk(chunk);
            expected.forEach((wanted, cell) => assert.equal(readCell(chunk, cell * 41), wanted));
        }
        assert.equal(chunk.count, cells);
    });
}

test('no amount of soft paint takes the room for a chosen colour', () => {
    const random = seededRandom(1);
    const palette = createPalette();
    const blend = createBlender(palette);
    const choose = (rgb) => paletteIndex(palette, { rgb, material: random.pick(MATERIALS) });
    const texels = new Array(300).fill(choose(0));
    for (let stroke = 0; stroke < 1000; stroke++) {
        const rgb = random.between(0, 0xffffff);
        const ink = choose(rgb);
        assert.equal(palette.entries[ink].rgb, rgb);
        texels.forEach((under, at) => (texels[at] = blend(under, ink, random.between(1, 3))));
    }
});
