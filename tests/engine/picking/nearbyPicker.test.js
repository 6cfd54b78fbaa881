import assert from 'node:assert/strict';
import { test } from 'node:test';

import { nearbyPicker } from '../../../engine/picking/nearbyPicker.js';
import { pickBlock } from '../../../engine/picking/pickBlock.js';
import {
    createLayer,
    createObject,
    createProject,
    seedLayer,
    volumeOf,
} from '../../../engine/project/project.js';
import { fillBox } from '../../../engine/project/volume.js';
import { rayThrough } from '../../../viewport/camera.js';
import { seededRandom } from '../../support/random.js';

test('a run of rays picks what each would alone', () => {
    const random = seededRandom(1);
    const project = createProject('Scatter');
    const layer = createLayer('Layer');
    const objects = Array.from({ length: 300 }, () =>
        createObject('Box', layer.id, {
            position: [0, 0, 0].map(() => random.between(-150, 150)),
            scale: random.pick([0.5, 1, 4]),
            visible: random.next() < 0.9,
        }),
    );
    seedLayer(project, layer, objects);
    for (const { id } of objects) fillBox(volumeOf(project, id), [0, 0, 0], [6, 9, 4], 1);
    const pick = nearbyPicker(project);
    let hits = 0;
    for (let step = 0; step < 3000; step++) {
        const camera = {
            target: [0, 0, 0],
            yaw: step / 2000,
            pitch: 0.3,
            distance: 120 + step / 10,
        };
        const point = { x: 500 + 450 * Math.sin(step / 90), y: 400 + 350 * Math.sin(step / 131) };
        const ray = rayThrough(camera, { width: 1000, height: 800 }, point);
        const hit = pick(ray);
        assert.deepEqual(hit, pickBlock(project, ray));
        if (hit !== null) hits++;
    }
    assert.ok(hits > 300);
});
