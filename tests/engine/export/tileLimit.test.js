import assert from 'node:assert/strict';
import { test } from 'node:test';

import { exportProject } from '../../../engine/formats/exportProject.js';
import { runToEnd } from '../../../engine/jobs.js';
import { forEachBit, openChunk, writeTile } from '../../../engine/project/chunk.js';
import { tileKey } from '../../../engine/project/lattice.js';
import { paletteIndex } from '../../../engine/project/palette.js';
import { volumeOf } from '../../../engine/project/project.js';
import { openBoxes } from '../../support/projects.js';

const [FRONT, BACK] = [4, 5];

test('more than 300,000 different painted faces are refused', () => {
    const { project, objectId } = openBoxes([
        [0, 0, 0],
        [388, 387, 1],
    ]);
    const inks = Array.from({ length: 128 }, (_, rgb) => paletteIndex(project.palette, { rgb }));
    let count = 0;
    const nextTile = () => {
        const texels = new Uint16Array(256);
        for (let digit = 0; digit < 3; digit++)
            texels[2 * digit] = inks[(count >> (7 * digit)) & 127];
        count++;
        return texels;
    };
    for (const chunk of volumeOf(project, objectId).chunks.values()) {
        forEachBit(openChunk(chunk).rows, (index) => {
            for (const face of [FRONT, BACK]) writeTile(chunk, tileKey(index, face), nextTile());
        });
    }
    assert.throws(() => runToEnd(exportProject(project, { version: '' })), {
        code: 'exporting.tooMuchPaint',
        values: { limit: 300000 },
    });
});
