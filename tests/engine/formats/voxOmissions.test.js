import assert from 'node:assert/strict';
import { test } from 'node:test';

import { i18n } from '../../../constants/i18n.js';
import {
    chunk,
    filledModel,
    group,
    importVox,
    ints,
    model,
    shape,
    transform,
    voxFile,
    worldBlocks,
} from '../../support/voxFiles.js';

const CUBE = filledModel([2, 2, 2]);
const row = (...indexes) =>
    model(
        [3, 1, 1],
        indexes.map((index, x) => [x, 0, 0, index]),
    );
const oneField = (key, value) =>
    Buffer.concat([ints(1, key.length), Buffer.from(key), ints(value.length), Buffer.from(value)]);

/** What an artist is told: the number of blocks and the warnings, or the refusal. */
function outcome(bytes) {
    const inEnglish = ({ code, values }) => i18n.t(code, values);
    try {
        const { project, warnings } = importVox(bytes);
        return [worldBlocks(project).length, ...warnings.map(inEnglish)].join('; ');
    } catch (error) {
        return inEnglish(error);
    }
}

function overstated(bytes) {
    new DataView(bytes.buffer).setInt32(16, 1000000, true);
    return bytes;
}

test('a MAIN chunk that overstates its size is read, unless the file ends inside a chunk', () => {
    assert.equal(outcome(overstated(voxFile(CUBE))), '8');
    assert.match(outcome(overstated(voxFile(CUBE)).subarray(0, -2)), /cut off/);
    assert.match(outcome(overstated(voxFile(CUBE, CUBE[0]))), /^The file is cut off/);
    assert.match(outcome(overstated(voxFile(CUBE, transform(0, 1), shape(1, 0)))), /^8; .*cut off/);
});

test('a short palette gives the colours that it has, and the default ones after them', () => {
    const rgba = chunk('RGBA', Buffer.from('c81e1eff1ec81eff', 'hex'));
    const { project, warnings } = importVox(voxFile(row(1, 2, 3), rgba));
    assert.deepEqual(
        worldBlocks(project).map((block) => block[3]),
        [0xc81e1e, 0x1ec81e, 0xffff99],
    );
    assert.deepEqual(warnings, []);
});

test('voxels with index 0 or beyond their SIZE are counted', () => {
    assert.match(outcome(voxFile(row(1, 0, 2))), /^2; [^;]*index 0[^;]*: 1$/);
    assert.match(outcome(voxFile(row(1, 2, 3, 4, 5))), /^3; [^;]*outside[^;]*: 2$/);
    assert.match(outcome(voxFile(row(0, 0, 0))), /^Nothing to import.*index 0/);
    assert.match(outcome(voxFile(model([1, 1, 1], [[5, 0, 0, 1]]))), /^Nothing to import.*outside/);
    // A cell that is listed twice loses nothing.
    const twice = model([1, 1, 1], [[0, 0, 0, 1], [0, 0, 0, 2]]); // prettier-ignore
    assert.equal(outcome(voxFile(twice)), '1');
});

test('further models, frames and keyframes are counted', () => {
    assert.match(outcome(voxFile(CUBE, row(1), row(2))), /^8; Models [^;]*: 2$/);
    assert.equal(outcome(voxFile(row(), CUBE)), '8');
    assert.match(
        outcome(voxFile(chunk('PACK', ints(2)), CUBE, row(1))),
        /^8; [^;]*frames[^;]*: 1$/,
    );
    const frames = chunk(
        'nSHP',
        ints(1, 0, 2, 1),
        oneField('_f', '5'),
        ints(0),
        oneField('_f', '0'),
    );
    const moving = chunk(
        'nTRN',
        ints(0, 0, 1, -1, -1, 3, 0),
        oneField('_f', '1'),
        oneField('_f', '2'),
    );
    assert.match(
        outcome(voxFile(CUBE, row(1), row(2), moving, frames)),
        /^8; [^;]* frames[^;]*: 1; [^;]*keyframes[^;]*: 2; Models [^;]*: 1$/,
    );
});

test('a file with nothing to import says why', () => {
    assert.equal(outcome(voxFile()), 'File has no models');
    assert.match(
        outcome(voxFile(CUBE[0], chunk('XYZX'), chunk('XYZI', ints(9)))),
        /^File has no models.*XYZX, XYZI$/,
    );
    assert.match(outcome(voxFile(CUBE, transform(0, 1), group(1, []))), /places none/);
});
