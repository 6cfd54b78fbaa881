import assert from 'node:assert/strict';
import { test } from 'node:test';
import { crc32, inflateRawSync, inflateSync } from 'node:zlib';

import { PNG } from 'pngjs';

import { encodeFlatPng } from '../../../engine/formats/image/flatPng.js';
import { createZip } from '../../../engine/formats/obj/zip.js';
import { runToEnd } from '../../../engine/jobs.js';
import { seededRandom } from '../../support/random.js';

function pixelStream(png) {
    const parts = [];
    for (let at = 8; at < png.length; at += 12 + png.readUInt32BE(at)) {
        const data = png.subarray(at + 8, at + 8 + png.readUInt32BE(at));
        if (png.toString('latin1', at + 4, at + 8) === 'IDAT') parts.push(data);
    }
    return Buffer.concat(parts);
}

test('flat pictures of any colours read back exactly, with a right Adler-32', () => {
    for (let seed = 0; seed < 24; seed++) {
        const random = seededRandom(seed);
        const [width, height] = [random.pick([32, 64, 2048]), random.between(1, 24)];
        const byte = () => random.between(0, 255);
        const rgbas = Array.from({ length: [1, 2, 17, 256, 257, 3000][seed % 6] }, () => [
            byte(),
            byte(),
            byte(),
            seed < 12 ? 255 : random.pick([128, 255]),
        ]);
        const noise = random.pick([0.001, 0.1, 1]);
        const pixels = new Uint16Array(width * height);
        for (let at = 0, back = 1; at < pixels.length; at++) {
            if (random.next() < noise) back = random.pick([0, 1, width]);
            pixels[at] =
                back === 0 || at < back ? random.between(0, rgbas.length - 1) : pixels[at - back];
        }
        const png = Buffer.from(runToEnd(encodeFlatPng(pixels, width, height, rgbas)));
        const expected = Buffer.from([...pixels].flatMap((id) => rgbas[id]));
        assert.ok(PNG.sync.read(png).data.equals(expected), `seed ${seed}`);
        assert.ok(inflateSync(pixelStream(png)).length > pixels.length);
    }
});

test("an OBJ's text inflates to itself, with a right CRC, at about half its size", () => {
    const random = seededRandom(1);
    const corner = () =>
        `${random.between(1, 99999)}/${random.between(1, 20)}/${random.between(1, 6)}`;
    const faces = Array.from({ length: 3000 }, () => `f ${corner()} ${corner()} ${corner()}\n`);
    const writes = ['o Йога-屋根\n', '', 'x', faces.join(''), ...faces.slice(0, 9)];
    const zip = createZip();
    const obj = zip.openObj('a.obj');
    writes.forEach(obj.write);
    obj.end();
    const bytes = Buffer.from(runToEnd(zip.finish()));
    const text = Buffer.from(writes.join(''));
    assert.ok(inflateRawSync(bytes.subarray(30 + 'a.obj'.length)).equals(text));
    const listing = bytes.lastIndexOf('PK\x01\x02');
    assert.deepEqual(
        [16, 24].map((at) => bytes.readUInt32LE(listing + at)),
        [crc32(text), text.length],
    );
    assert.ok(bytes.length < 0.52 * text.length);
});
