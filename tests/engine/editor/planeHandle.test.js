import assert from 'node:assert/strict';
import { test } from 'node:test';

import { planeFrame } from '../../../engine/mirror/planeOutline.js';
import { pickBlock } from '../../../engine/picking/pickBlock.js';
import { boxCorners } from '../../../engine/project/bounds.js';
import { HANDLE_SIZE, planeHandle } from '../../../screens/Editor/Mirror/planeHandle.js';
import { frameBox } from '../../../screens/Editor/Stage/framing.js';
import { rayThrough } from '../../../viewport/camera.js';
import { openSpans } from '../../support/projects.js';

const PHONE = { width: 844, height: 390 };

test("a plane's handle takes no touch from a model that is framed on a phone", () => {
    for (const max of [
        [7, 8, 7],
        [12, 4, 8],
        [3, 12, 3],
    ]) {
        const { project, objectId } = openSpans([0, 0, 0, ...max]);
        const box = { min: [0, 0, 0], max };
        for (const yaw of [0.1, 0.8, 2, 4]) {
            const camera = frameBox(box, PHONE, { yaw });
            for (const axis of [0, 1, 2]) {
                const frame = planeFrame(project, objectId, axis, max[axis]);
                const { x, y } = planeHandle(camera, PHONE, frame, boxCorners(box));
                for (let angle = 0; angle < 6.3; angle += 0.5) {
                    const [dx, dy] = [Math.cos(angle), Math.sin(angle)].map(
                        (at) => at * (HANDLE_SIZE / 2 - 1),
                    );
                    const ray = rayThrough(camera, PHONE, { x: x + dx, y: y + dy });
                    assert.equal(pickBlock(project, ray), null, `${max}, ${yaw}, ${axis}`);
                }
            }
        }
    }
});
