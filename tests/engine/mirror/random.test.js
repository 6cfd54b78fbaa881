import assert from 'node:assert/strict';
import { test } from 'node:test';

import { checkMirroredSequence } from '../../support/randomMirrored.js';

test('random mirrored edits in every mode keep a model sound and symmetric, and undo exactly', () => {
    let changes = 0;
    for (let seed = 0; seed < 12; seed++) changes += checkMirroredSequence(seed, 10);
    assert.ok(changes > 60);
});
