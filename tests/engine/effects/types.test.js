import assert from 'node:assert/strict';
import { test } from 'node:test';

import strings from '../../../constants/strings/effects.js';
import { chunkJob } from '../../../engine/mesh/chunkJob.js';
import { EFFECT_TYPES } from '../../../engine/mesh/effects/index.js';
import { meshChunk } from '../../../engine/mesh/meshChunk.js';
import { addEffect, setEffectParam } from '../../../engine/tree/effects.js';
import { openSpans } from '../../support/projects.js';

const meshOf = ({ project, objectId }, effects) =>
    meshChunk(chunkJob(project, objectId, 0, { effects }));

for (const { id, name, params, strength } of EFFECT_TYPES) {
    test(`${id} has its strings, changes the mesh, and does nothing at strength 0`, () => {
        for (const key of [name, ...Object.values(params).map((param) => param.name)]) {
            assert.equal(typeof strings[key.replace(/^effects\./, '')], 'string', key);
        }
        const model = openSpans([1, 1, 1, 3, 2, 2]);
        const [layerId] = model.project.layerOrder;
        const plain = meshOf(model);
        const effectId = model.document.run('tree', (edit) => addEffect(edit, layerId, id));
        assert.notDeepEqual(meshOf(model), plain);
        model.document.run('tree', (edit) => setEffectParam(edit, layerId, effectId, strength, 0));
        assert.deepEqual(meshOf(model), plain);
    });
}

test('an unknown type of effect is an error, to add and to mesh', () => {
    const model = openSpans([1, 1, 1, 2, 2, 2]);
    const add = (edit) => addEffect(edit, model.project.layerOrder[0], 'melt');
    assert.throws(() => model.document.run('tree', add), /Unknown effect type: melt/);
    assert.throws(() => meshOf(model, [{ type: 'melt', params: {} }]), /Unknown effect type/);
});
