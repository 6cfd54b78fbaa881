import assert from 'node:assert/strict';
import { test } from 'node:test';

import { fromHsv, parseHex, toHex, toHsv } from '../../../engine/project/colour.js';
import { seededRandom } from '../../support/random.js';

test('hex is read as people type and paste it', () => {
    for (const text of ['#ff8800', 'FF8800', ' #Ff8800\n', 'f80'])
        assert.equal(parseHex(text), 0xff8800);
    for (const text of ['', '#', 'ff88', 'ff88001', 'gg8800']) assert.equal(parseHex(text), null);
});

test('every colour survives hex and the mixer', () => {
    assert.deepEqual(toHsv(0x00ffff), { hue: 0.5, saturation: 1, value: 1 });
    const random = seededRandom(4);
    for (let round = 0; round < 5000; round++) {
        const rgb = random.between(0, 0xffffff);
        assert.equal(fromHsv(toHsv(rgb)), rgb);
        assert.equal(parseHex(toHex(rgb)), rgb);
    }
});
