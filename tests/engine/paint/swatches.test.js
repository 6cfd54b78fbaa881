import assert from 'node:assert/strict';
import { test } from 'node:test';

import { PNG } from 'pngjs';

import { runToEnd } from '../../../engine/jobs.js';
import { isValidExtra } from '../../../engine/project/extras.js';
import { readPalette } from '../../../engine/swatches/readPalette.js';
import {
    moveSwatch,
    replaceSwatch,
    SWATCH_LIMIT,
    withSwatches,
} from '../../../engine/swatches/swatches.js';
import { writeGpl } from '../../../engine/swatches/writeGpl.js';
import { decodePng } from '../../support/palettes.js';
import { seededRandom } from '../../support/random.js';

const COLOURS = [0x102030, 0xff8000, 0x000000];

const read = (name, contents) =>
    runToEnd(readPalette({ name, bytes: new Uint8Array(Buffer.from(contents)) }, decodePng));

function pngOf(width, height, rgbaAt) {
    const png = new PNG({ width, height });
    for (let at = 0; at < width * height; at++) png.data.writeUInt32BE(rgbaAt(at % width), 4 * at);
    return PNG.sync.write(png);
}

const RIFF = Buffer.concat([
    Buffer.from('RIFF\x1c\0\0\0PAL data\x10\0\0\0\0\x03\x03\0', 'latin1'),
    Buffer.from([16, 32, 48, 0, 255, 128, 0, 4, 0, 0, 0, 0]),
]);

test('palettes are read as people save them, whatever their files are called', () => {
    const strip = [0x102030ff, 0x12345600, 0xff8000ff, 0x102030ff, 0x000000ff];
    for (const [name, contents] of [
        [
            'a.gpl',
            'GIMP Palette\nName: 1 2 3\nColumns: 4\n#\n 16  32  48\tDusk\n255 128 0\n0 0 0 7\n',
        ],
        [
            'a.txt',
            '\ufeffGIMP Palette\r\nChannels: RGBA\r\n#102031\r\n16 32 48 9 A\r255 128 0 9\r0 0 0 0',
        ],
        [
            'a.pal',
            '\ufeffJASC-PAL\r\n0100\r\n4\r\n16 32 48 \r\n255 128 0\r\n0 0 0\r\n0 0 0\r\n\r\n',
        ],
        ['a.pal', RIFF],
        ['a.hex', '102030\r\nFF8000\r\n000000\r\n102030'],
        ['a.hex', '102030ff\nff800080\n000000ff\n'],
        ['a.hex.txt', '102030ff\nff800080\n000000ff\n'],
        ['a.txt', 'FF102030\n80FF8000\nFF000000\n'],
        ['a.hex', '; paint.net Palette File\nFF102030\n80FF8000\nFF000000\n'],
        ['a', '# Mine\n#102030 dusk\n\n"#FF8000ff", #000'],
        ['a.png', pngOf(40, 8, (x) => strip[x >> 3])],
    ]) {
        assert.deepEqual(read(name, contents), COLOURS, `${name}: ${contents}`);
    }
});

test('any other file is refused, with the cause', () => {
    const many = Array.from({ length: SWATCH_LIMIT + 1 }, (_, at) => 100000 + at);
    for (const [name, contents, code] of [
        ['a.txt', 'Dear diary', 'colours.notPalette'],
        ['a.txt', '', 'colours.notPalette'],
        ['a.ase', Buffer.from('ASEF\0\x01\0\0\xff\xfe', 'latin1'), 'colours.notPalette'],
        ['a.hex', '102030\n#12345\n', 'colours.badLine'],
        ['a.hex', '102030\n1.00E+05\n', 'colours.badLine'],
        ['a.gpl', 'GIMP Palette\n1 2 256\n', 'colours.badLine'],
        ['a.gpl', 'GIMP Palette\nName: Empty\n', 'colours.noColours'],
        ['a.pal', 'JASC-PAL\n0100\n2\n1 2 3\n', 'colours.cutShort'],
        ['a.pal', RIFF.subarray(0, 30), 'colours.cutShort'],
        ['a.pal', 'FF102030', 'colours.unclearAlpha'],
        ['a.hex', many.join('\n'), 'colours.tooMany'],
        ['a.png', pngOf(300, 1, (x) => x * 256 + 255), 'colours.tooMany'],
        ['a.png', pngOf(4, 4, () => 255).subarray(0, 40), 'painting.notPng'],
        [
            'a.png',
            pngOf(1, 1, () => 255)
                .fill(1, 17, 18)
                .fill(1, 21, 22),
            'colours.tooLarge',
        ],
    ]) {
        assert.throws(() => read(name, contents), { code }, `${name}: ${code}`);
    }
});

test('an exported palette is a GIMP palette that reads back the same', () => {
    const { name, bytes } = writeGpl('Two\n1 2 3', COLOURS);
    assert.match(name, /^Two.*\.gpl$/);
    assert.equal(
        Buffer.from(bytes).toString(),
        'GIMP Palette\nName: Two 1 2 3\nColumns: 0\n#\n 16  32  48\t102030\n255 128   0\tff8000\n  0   0   0\t000000\n',
    );
    const random = seededRandom(1);
    const swatches = withSwatches(
        [],
        Array.from({ length: 200 }, () => random.between(0, 0xffffff)),
    );
    assert.deepEqual(read('a.gpl', writeGpl('Café 城', swatches).bytes), swatches);
});

test('swatches stay different from each other, and within their limit', () => {
    assert.deepEqual(withSwatches([1, 2], [2, 3]), [1, 2, 3]);
    assert.deepEqual(replaceSwatch([1, 2, 3], 2, 9), [1, 9, 3]);
    assert.deepEqual(replaceSwatch([1, 2, 3], 2, 1), [1, 3]);
    assert.deepEqual(moveSwatch([1, 2, 3], 1, 1), [2, 1, 3]);
    assert.deepEqual(moveSwatch([1, 2, 3], 3, -1), [3, 1, 2]);
    const full = Array.from({ length: SWATCH_LIMIT }, (_, at) => at);
    assert.throws(() => withSwatches(full, [999]), { code: 'colours.full' });
    assert.ok(isValidExtra('swatches', full));
    for (const bad of [[1, 1], [-1], [0x1000000], ['red'], [...full, 999], {}]) {
        assert.equal(isValidExtra('swatches', bad), false);
    }
});
