import assert from 'node:assert/strict';
import { test } from 'node:test';

import omggif from 'omggif';

import { createGifWriter } from '../../../engine/formats/image/gif.js';
import {
    choosePalette,
    createHistogram,
    addToHistogram,
} from '../../../engine/formats/image/gifPalette.js';
import { runToEnd } from '../../../engine/jobs.js';
import { seededRandom } from '../../support/random.js';

function picture(width, height, colourAt) {
    const rgba = new Uint8Array(width * height * 4);
    for (let at = 0; at < width * height; at++) {
        rgba.set(colourAt(at % width, Math.floor(at / width)), at * 4);
    }
    return rgba;
}

function roundTrip(width, height, frames, background) {
    const histogram = createHistogram();
    for (const frame of frames) runToEnd(addToHistogram(histogram, frame));
    const palette = runToEnd(choosePalette(histogram, background));
    const transparent = background === null;
    const writer = createGifWriter({ width, height, palette, delay: 4, transparent });
    for (const frame of frames) runToEnd(writer.addFrame(frame));
    const reader = new omggif.GifReader(writer.finish());
    assert.deepEqual([reader.width, reader.height], [width, height]);
    assert.equal(reader.numFrames(), frames.length);
    const decoded = frames.map((_, at) => {
        const rgba = new Uint8Array(width * height * 4);
        reader.decodeAndBlitFrameRGBA(at, rgba);
        return rgba;
    });
    return { reader, decoded };
}

test('a few colours come back exactly, at sizes either side of every code width', (t) => {
    const complaints = t.mock.method(console, 'log');
    const random = seededRandom(3);
    const colours = Array.from({ length: 216 }, (_, at) => [
        ...[1, 6, 36].map((stride) => 51 * (Math.floor(at / stride) % 6)),
        255,
    ]);
    const near = (length) => Array.from({ length: 12 }, (_, at) => [length + at - 4, 1]);
    for (const [width, height] of [[1, 1], [200, 150], ...[255, 770, 1822].flatMap(near)]) {
        const frames = [216, 2, 1].map((count) =>
            picture(width, height, () => colours[random.between(0, count - 1)]),
        );
        let held = colours[0];
        const streaks = () =>
            random.next() < 0.2 ? (held = random.pick(colours.slice(0, 40))) : held;
        frames.push(picture(width, height, streaks));
        const { decoded } = roundTrip(width, height, frames, 0x336699);
        assert.deepEqual(decoded, frames, `${width}x${height}`);
    }
    // omggif logs a stream that is too long or too short.
    assert.equal(complaints.mock.callCount(), 0);
});

test('transparent frames are cleared, loop for ever and share one palette', () => {
    const frames = [0, 4].map((left) =>
        picture(8, 4, (x) => (x >= left && x < left + 4 ? [0, 0, 0, 255] : [0, 0, 0, 0])),
    );
    const { reader, decoded } = roundTrip(8, 4, frames, null);
    assert.deepEqual(decoded, frames);
    assert.equal(reader.loopCount(), 0);
    const { disposal, delay, has_local_palette: local } = reader.frameInfo(1);
    assert.deepEqual([disposal, delay, local], [2, 4, false]);
});

test('many colours stay close, the background stays exact, and what is still does not flicker', () => {
    const background = [0x15, 0x17, 0x2b, 255];
    const frames = [0, 1, 2].map((turn) =>
        picture(128, 96, (x, y) => {
            if (y < 16) return x < 2 && y === 0 ? [0x14, 0x16, 0x2a, 255] : background;
            return [2 * x, 2 * y, y < 48 ? 40 : 100 * turn, 255];
        }),
    );
    const { decoded } = roundTrip(128, 96, frames, 0x15172b);
    const stillPart = (rgba) => rgba.subarray(0, 128 * 48 * 4);
    decoded.forEach((rgba, turn) => {
        assert.deepEqual([...rgba.subarray(40, 44)], background);
        assert.deepEqual(stillPart(rgba), stillPart(decoded[0]));
        assert.ok(rgba.every((value, at) => Math.abs(value - frames[turn][at]) <= 24));
    });
});
