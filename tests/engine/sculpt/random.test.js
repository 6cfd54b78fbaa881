import assert from 'node:assert/strict';
import { test } from 'node:test';

import { FACE_CORNERS, packOffset } from '../../../engine/project/lattice.js';
import { blockValidity, INVALID, FLAT, VALID } from '../../../engine/geometry/blockValidity.js';
import { faceShape } from '../../../engine/geometry/faceShape.js';
import { cross, dot, subtract } from '../../../engine/vector.js';
import { seededRandom } from '../../support/random.js';
import { checkReshapeSequence } from '../../support/reshapeSequence.js';
import { checkSculptSequence } from '../../support/sculptSequence.js';

test('random edits keep the surface closed and unflipped, and undo and redo exactly', () => {
    for (let seed = 0; seed < 50; seed++) checkSculptSequence(seed, 25);
});

test('so do Nudge, Slope and Extrude, on turned and cut objects, and Mirror keeps them symmetric', () => {
    let changes = 0;
    for (let seed = 0; seed < 30; seed++) changes += checkReshapeSequence(seed, 6);
    assert.ok(changes > 120, `only ${changes} drags changed anything`);
});

/** The rules read straight off the drawn triangles. */
function validityByTheRules(points) {
    const runsBackwards = points.some((point, at) =>
        [0, 1, 2].some((axis) => point[axis] > points[at | (1 << axis)][axis]),
    );
    const isDented = FACE_CORNERS.some((_, face) => {
        const shape = faceShape(points.flat(), face);
        return shape.triangles.some(({ corners, normal }) =>
            points.some((point) => dot(normal, subtract(point, shape.points[corners[0]])) > 0),
        );
    });
    if (runsBackwards || isDented) return INVALID;
    let bothFolds = 0;
    for (const [a, b, c, d] of FACE_CORNERS.map((ring) => ring.map((at) => points[at]))) {
        bothFolds += dot(a, cross(b, c)) + dot(a, cross(c, d));
        bothFolds += dot(a, cross(b, d)) + dot(b, cross(c, d));
    }
    return bothFolds > 0 ? VALID : FLAT;
}

test('a block is judged valid, flat or invalid as its drawn triangles show it', () => {
    const random = seededRandom(3);
    const seen = { [VALID]: 0, [FLAT]: 0, [INVALID]: 0 };
    for (let round = 0; round < 8000; round++) {
        const depths = random.pick([
            [0, 0, 0, 16],
            [0, 0, 0, 0, 8, 16],
            [0, 0, 0, 0, 0, 3, -5, 11],
        ]);
        const homes = Array.from({ length: 8 }, (_, at) =>
            [0, 1, 2].map((axis) => ((at >> axis) & 1) * 16),
        );
        const points = homes.map((home) =>
            home.map((at) => at + (at ? -1 : 1) * random.pick(depths)),
        );
        const validity = blockValidity(
            points.map((point, at) => packOffset(...subtract(point, homes[at]))),
        );
        assert.equal(validity, validityByTheRules(points), JSON.stringify(points));
        seen[validity]++;
    }
    assert.ok(
        Object.values(seen).every((count) => count > 5),
        JSON.stringify(seen),
    );
});
