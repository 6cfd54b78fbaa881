import assert from 'node:assert/strict';
import { test } from 'node:test';

import { blockCount } from '../../../engine/project/bounds.js';
import { paletteIndex } from '../../../engine/project/palette.js';
import { volumeOf } from '../../../engine/project/project.js';
import { storedShape } from '../../../engine/project/shape.js';
import { fillBox } from '../../../engine/project/volume.js';
import { contentsOf, openSpans } from '../../support/projects.js';
import {
    assertSoundSurface,
    enclosedVolume,
    surfaceTriangles,
} from '../../support/pushedSurface.js';
import { erase, extrudeFace, push, slope } from '../../support/pushes.js';
import { assertRoof } from '../../support/roofs.js';

const chunksOf = ({ project }) => contentsOf(project).objects[0].chunks;

/** A two-coloured beam from x = 28, with a chamfer, a slanted end, and paint on a side and that end. */
function openBeam(length) {
    const end = 28 + length;
    const model = openSpans([28, 0, 0, end, 2, 2]);
    const { document, project, objectId } = model;
    const [red, blue] = [0xff0000, 0x0000ff].map((rgb) => paletteIndex(project.palette, { rgb }));
    fillBox(volumeOf(project, objectId), [28, 0, 1], [end, 1, 2], red);
    push(model, [28, 1, 0], '+y-z y6', 'all');
    push(model, [end - 1, 0, 0], '+x-y x5', 'all');
    document.run('paint', (edit) => {
        for (let x = 28; x < end; x++)
            edit.setTile(objectId, x, 1, 1, 4, new Uint16Array(256).fill(blue, 0, 40));
        edit.setTile(objectId, end - 1, 1, 1, 0, new Uint16Array(256).fill(red, 9, 30));
    });
    return model;
}

test('a pushed, painted beam just gets longer, or shorter, in one undo step', () => {
    const model = openBeam(3);
    const short = chunksOf(model);
    extrudeFace(model, [30, 0, 0], '+x', 4);
    assert.deepEqual(chunksOf(model), chunksOf(openBeam(7)));
    extrudeFace(model, [34, 0, 0], '+x', -4);
    assert.deepEqual(chunksOf(model), short);
    model.document.undo();
    model.document.undo();
    assert.deepEqual(chunksOf(model), short);
});

test('a gable gets longer, also along a wall, which stays flat', () => {
    const model = openSpans([0, 0, 0, 5, 4, 2]);
    slope(model, [0, 3, 0], '+y-x', 'y3');
    slope(model, [4, 3, 0], '+y+x', 'y3');
    extrudeFace(model, [2, 0, 1], '+z', 3);
    assertRoof(model, (x) => 1 + Math.min(x, 5 - x));
    assert.equal(enclosedVolume(surfaceTriangles(model)), (5 + 6.25) * 5);

    const ramp = openSpans([0, 0, 0, 1, 1, 1], [-1, 0, 0, 0, 3, 5]);
    push(ramp, [0, 0, 0], '+y y6');
    extrudeFace(ramp, [0, 0, 0], '+z', 2);
    assertRoof(ramp, (x) => (x < 0 ? 3 : 10 / 16));
});

test('going in stops at a gap, and the face keeps its colour', () => {
    const model = openSpans([0, 0, 0, 5, 4, 7]);
    const { project, objectId } = model;
    const red = paletteIndex(project.palette, { rgb: 0xff0000 });
    fillBox(volumeOf(project, objectId), [0, 0, 6], [5, 4, 7], red);
    erase(model, { min: [1, 0, 1], max: [4, 3, 5] });
    const count = blockCount(project);
    const door = { min: [2, 0, 6], max: [3, 2, 7] };
    extrudeFace(model, [2, 0, 6], '+z', -1, door);
    assert.equal(storedShape(project, objectId).tile(2, 1, 5, 4)[0], red);
    model.document.undo();
    extrudeFace(model, [2, 0, 6], '+z', -7, door);
    assert.equal(blockCount(project), count - 4);
    assertSoundSurface(model);
});

test('One takes a face, Ring the rim, and a mark the faces in it that show', () => {
    for (const [reach, added] of [
        ['one', 1],
        ['all', 24],
        ['ring', 16],
        [{ min: [30, 0, 0], max: [34, 1, 3] }, 11],
    ]) {
        const model = openSpans([30, 0, 0, 35, 1, 5], [32, 1, 2, 33, 2, 3]);
        extrudeFace(model, [30, 0, 0], '+y', 2, reach);
        assert.equal(blockCount(model.project), 26 + 2 * added, JSON.stringify(reach));
    }
});

test('an extrusion past the limit is refused, and changes nothing', () => {
    const model = openSpans([0, 0, 0, 256, 1, 256]);
    assert.throws(() => extrudeFace(model, [0, 0, 0], '+y', 5), { code: 'sculpt.boxTooLarge' });
    assert.equal(blockCount(model.project), 256 * 256);
});
