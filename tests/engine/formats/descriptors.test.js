import assert from 'node:assert/strict';
import { test } from 'node:test';

import { i18n } from '../../../constants/i18n.js';
import { importProject } from '../../../engine/formats/importProject.js';
import { EXPORT_FORMATS, FORMATS, IMPORT_FORMATS } from '../../../engine/formats/index.js';
import { runToEnd } from '../../../engine/jobs.js';
import { blockCount } from '../../../engine/project/bounds.js';
import { exportFile } from '../../support/exportChecks.js';
import { openSpans } from '../../support/projects.js';
import { IMPORT_NAMES } from '../../support/voxFiles.js';

test('no two formats share an id or an extension', () => {
    for (const field of ['id', 'extension']) {
        assert.equal(new Set(FORMATS.map((format) => format[field])).size, FORMATS.length);
    }
});

for (const { id, extension, holds, upAxis } of EXPORT_FORMATS) {
    test(`${id} has its strings, and writes a file`, () => {
        const keys = [`exporting.formats.${id}`, `exporting.about.${id}`];
        assert.deepEqual(
            keys.filter((key) => !i18n.exists(key)),
            [],
        );
        assert.ok(holds === 'mesh' || (holds === 'blocks' && upAxis !== undefined));
        const file = exportFile(openSpans([0, 0, 0, 1, 2, 3]).project, { format: id });
        assert.equal(file.name, `Test.${extension}`);
        assert.match(file.mimeType, /^\w+\/[\w.+-]+$/);
        assert.ok(file.bytes.length > 0);
    });
}

for (const { id, byteLimit } of IMPORT_FORMATS) {
    test(`${id} is known by its magic bytes, and reads what it writes`, () => {
        const { bytes } = exportFile(openSpans([0, 0, 0, 1, 2, 3]).project, { format: id });
        assert.ok(byteLimit > bytes.length);
        assert.equal(blockCount(runToEnd(importProject(bytes, IMPORT_NAMES)).project), 6);
    });
}
