import assert from 'node:assert/strict';
import { test } from 'node:test';

import { showDocument } from '../../../data/store/editorStore.js';
import { mirrorAxes, toggleMirrorAxis } from '../../../data/store/mirrorStore.js';
import { openLoneBlock } from '../../support/projects.js';

test('Mirror is off in the next project that is opened', () => {
    const close = showDocument(openLoneBlock().document);
    toggleMirrorAxis(2);
    assert.deepEqual(mirrorAxes(), [2]);
    close();
    const closeNext = showDocument(openLoneBlock().document);
    assert.deepEqual(mirrorAxes(), []);
    closeNext();
});
