import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runToEnd } from '../../../engine/jobs.js';
import { worldBox } from '../../../engine/project/bounds.js';
import { moveObjects, turnObjects } from '../../../engine/tree/placement.js';
import { footOf, stepFrom } from '../../../screens/Editor/tools/select/copyStep.js';
import { openSpans } from '../../support/projects.js';

test('turning a copy does not bend the row that Duplicate makes', () => {
    for (const [width, depth] of [
        [11, 7],
        [4, 1],
        [2, 9],
    ]) {
        const { document, project, objectId } = openSpans([0, 0, 0, width, 3, depth]);
        const box = () => worldBox(project, project.objects.get(objectId));
        const foot = footOf(box());
        assert.equal(stepFrom(foot, box()), null);
        document.run('move', (edit) => moveObjects(edit, [objectId], [-12, 1, 0]));
        assert.deepEqual(stepFrom(foot, box()), [-12, 1, 0]);
        for (let turns = 0; turns < 4; turns++) {
            document.run('objects', (edit) => runToEnd(turnObjects(edit, [objectId], 1)));
            const [across, ...rest] = stepFrom(foot, box());
            assert.ok(Math.abs(across + 12) <= 1);
            assert.deepEqual(rest, [1, 0]);
        }
    }
});
