import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runToEnd } from '../../../engine/jobs.js';
import { add, length, subtract } from '../../../engine/vector.js';
import { orbit, toScreen } from '../../../viewport/camera.js';
import { createView, inView } from '../../../viewport/renderer/view.js';
import { rankBoxes } from '../../../viewport/scene/depthRanks.js';
import { openSpans, setBlock } from '../../support/projects.js';
import { seededRandom } from '../../support/random.js';
import { mirrorScene } from '../../support/sceneMirror.js';
import { SCREEN } from '../../support/sceneRig.js';

const trio = (make) => [0, 1, 2].map(make);
const overlap = (a, b) => a.min.every((low, at) => low < b.max[at] && b.min[at] < a.max[at]);

test('shadow maps are drawn under an edit and for a zoom, and never for an orbit', async (t) => {
    const { document, objectId, grey } = openSpans([0, 0, 0, 640, 1, 320]);
    const { scene, draw } = mirrorScene(t, document);
    await scene.idle();
    let camera = { target: [300, 0, 100], yaw: 0, pitch: 0.6, distance: 30 };
    const atFirst = draw(camera).shadowTexels;
    const start = camera.target;
    for (let frame = 0; frame < 20; frame++) {
        camera = orbit(camera, [360, 0, 100], 20, 1);
        assert.equal(draw(camera).shadowTexels, 0);
    }
    assert.ok(length(subtract(camera.target, start)) > 100);
    assert.equal(draw(camera).shadowTexels, 0);

    document.run('place', (edit) => setBlock(edit, objectId, 16, 1, 16, grey));
    await scene.idle();
    const { shadowTexels } = draw(camera);
    assert.ok(shadowTexels > 0 && shadowTexels < atFirst / 100, `${shadowTexels} of ${atFirst}`);
    assert.ok(draw({ ...camera, distance: 29 }).shadowTexels > 0);
});

test('page lists are kept while a turn changes nothing that is in view', async (t) => {
    const { scene, draw, renderer } = mirrorScene(t, openSpans([0, 0, 0, 300, 1, 300]).document);
    await scene.idle();
    const camera = { target: [150, 0, 150], yaw: 0, pitch: 1, distance: 900 };
    draw(camera);
    const { ranges } = renderer.pageBuffer;
    draw({ ...camera, yaw: 0.1 });
    assert.equal(renderer.pageBuffer.ranges, ranges);
});

test('culling keeps the points that are on screen and no others, in both projections', () => {
    const random = seededRandom(5);
    for (let round = 0; round < 40; round++) {
        const target = trio(() => random.between(-50, 50));
        const angles = { yaw: 7 * random.next(), pitch: 3 * random.next() - 1.5 };
        const camera = { target, ...angles, distance: 90, orthographic: round % 2 === 0 };
        const part = { x: 300, y: 100, width: 700, height: 400 };
        const items = Array.from({ length: 200 }, () => {
            const point = add(
                target,
                trio(() => 240 * random.next() - 120),
            );
            return { box: { min: point, max: point }, margin: 0 };
        });
        const onScreen = items.filter(({ box }) => {
            const { x, y, depth } = toScreen(camera, SCREEN, box.min);
            return depth > 0 && x >= 300 && x <= 1000 && y >= 100 && y <= 500;
        });
        assert.deepEqual(inView(createView(camera, null, SCREEN, part, 1), items), onScreen);
    }
});

test('a box ranks just behind the higher ones that it overlaps, whatever their sizes', () => {
    const random = seededRandom(9);
    for (let round = 0; round < 20; round++) {
        const boxes = Array.from({ length: 60 }, () => {
            const min = trio(() => random.between(-30, 30));
            const most = random.pick([2, 2, 10, 10, 10, 90]);
            return {
                min,
                max: add(
                    min,
                    trio(() => random.between(1, most)),
                ),
            };
        });
        const expected = [];
        for (const box of boxes) {
            const higher = expected.filter((_, at) => overlap(box, boxes[at]));
            expected.push(1 + Math.max(-1, ...higher));
        }
        assert.deepEqual(runToEnd(rankBoxes(boxes)), expected);
    }
});

test('a box ranks behind every higher one that it overlaps, however deep the pile', () => {
    const random = seededRandom(4);
    const boxes = Array.from({ length: 400 }, () => {
        const min = trio(() => random.between(-12, 12));
        const side = random.pick([3, 6, 6, 9, 70]);
        return { min, max: add(min, [side, side, side]) };
    });
    const ranks = runToEnd(rankBoxes(boxes));
    assert.ok(Math.max(...ranks) > 50);
    boxes.forEach((box, at) => {
        const rivals = ranks.filter((_, higher) => higher < at && overlap(box, boxes[higher]));
        assert.ok(ranks[at] > Math.max(-1, ...rivals));
    });
});
