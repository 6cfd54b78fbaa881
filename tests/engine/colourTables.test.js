import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createChunk, packChunk, readCell, writeCells } from '../../engine/project/chunk.js';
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
