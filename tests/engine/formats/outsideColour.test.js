import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runToEnd } from '../../../engine/jobs.js';
import { paletteIndex } from '../../../engine/project/palette.js';
import { objectsInOrder, volumeOf } from '../../../engine/project/project.js';
import { fillBox } from '../../../engine/project/volume.js';
import { buildCottage } from '../../../engine/samples/buildCottage.js';
import { readVoxPlainly } from '../../support/blockReaders.js';
import { exportFile } from '../../support/exportChecks.js';
import { openSpans } from '../../support/projects.js';

const [FRONT, BACK] = [4, 5];
const BRICKS = [0xd46f50, 0xe0805a, 0xc46048];
const MORTAR = 0xf0d6b4;
const WALLPAPER = 0x4d5f80;

// Mortar covers more than any one shade of brick does.
const brickwork = (at) => (at % 16 < 5 ? MORTAR : BRICKS[at % 3]);

function paint({ document, project, objectId }, cell, face, rgbAt) {
    const indexAt = (_, at) => paletteIndex(project.palette, { rgb: rgbAt(at) });
    const texels = new Uint16Array(256).map(indexAt);
    document.run('paint', (edit) => edit.setTile(objectId, ...cell, face, texels));
}

const blocksOf = (project, settings) =>
    readVoxPlainly(exportFile(project, { format: 'vox', ...settings }).bytes).blocks;

const colourAt = ({ project }, cell) =>
    blocksOf(project).find((block) => cell.every((value, axis) => block[axis] === value))[3];

test('shades of one colour outvote a colour that covers more than each', () => {
    const wall = openSpans([0, 0, 0, 3, 3, 1]);
    paint(wall, [1, 1, 0], FRONT, brickwork);
    assert.ok(BRICKS.includes(colourAt(wall, [1, 1, 0])));
});

test('a wall takes its outside colour, with or without a roof, and opposite a doorway', () => {
    for (const roomTop of [6, 7]) {
        for (const [outside, expected] of [
            [brickwork, BRICKS],
            [() => 0x808080, [0x808080]],
        ]) {
            const house = openSpans([0, 0, 0, 7, 7, 7]);
            const volume = volumeOf(house.project, house.objectId);
            fillBox(volume, [1, 1, 1], [6, roomTop, 6], 0);
            fillBox(volume, [3, 1, 0], [4, 4, 1], 0);
            paint(house, [3, 3, 6], FRONT, outside);
            paint(house, [3, 3, 6], BACK, () => WALLPAPER);
            assert.ok(expected.includes(colourAt(house, [3, 3, 6])), `room to ${roomTop}`);
        }
    }
});

test("the sample cottage's walls are brick", () => {
    const project = runToEnd(buildCottage((key) => key));
    const selection = objectsInOrder(project)
        .filter(({ name }) => /walls/.test(name))
        .map(({ id }) => id);
    const colours = blocksOf(project, { scope: 'selection', selection }).map((block) => block[3]);
    assert.ok(!colours.includes(WALLPAPER));
    assert.ok(colours.filter((rgb) => BRICKS.includes(rgb)).length > 20);
});
