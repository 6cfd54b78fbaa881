import assert from 'node:assert/strict';
import { test } from 'node:test';

import { i18n } from '../../constants/index.js';
import { COORDINATE_LIMIT } from '../../engine/project/lattice.js';
import { Refusal } from '../../engine/Refusal.js';
import { setCutter, toggleCutTarget } from '../../engine/tree/cutters.js';
import * as effects from '../../engine/tree/effects.js';
import * as layers from '../../engine/tree/layers.js';
import { unusedName } from '../../engine/tree/names.js';
import * as objects from '../../engine/tree/objects.js';
import * as placement from '../../engine/tree/placement.js';
import { changeLayer, changeObject } from '../../engine/tree/records.js';
import { contentsOf, openBoxes } from '../support/projects.js';
import { seededRandom } from '../support/random.js';
import { finish, randomTreeEdit } from '../support/treeEdits.js';

/** A cube on the bottom layer, and an empty object on a layer above it. */
function openTwoLayers() {
    const {
        document,
        project,
        objectId: cube,
    } = openBoxes([
        [0, 0, 0],
        [2, 2, 2],
    ]);
    const run = (command, ...args) =>
        document.run('tree', (edit) => finish(command(edit, ...args)));
    const [bottom] = project.layerOrder;
    const top = run(layers.addLayer, 'Top');
    const drill = run(objects.addObject, top, 'Drill');

    function assertRefused(code, command, ...args) {
        const before = [contentsOf(project), document.history.cursor];
        assert.throws(() => run(command, ...args), { code });
        assert.deepEqual([contentsOf(project), document.history.cursor], before);
        assert.ok(i18n.exists(code));
    }
    return { document, project, run, assertRefused, cube, drill, bottom, top };
}

test('new layers and objects go on top, and reordering stops at the ends', () => {
    const { project, run, bottom, top, drill } = openTwoLayers();
    assert.deepEqual(project.layerOrder, [top, bottom]);
    run(layers.reorderLayer, top, 5);
    assert.deepEqual(project.layerOrder, [bottom, top]);
    const second = run(objects.addObject, top, 'Second');
    const third = run(objects.addObject, top, 'Third');
    run(objects.reorderObject, drill, -1);
    run(objects.reorderObject, third, -1);
    assert.deepEqual(project.layers.get(top).objectOrder, [third, drill, second]);
});

test('names are trimmed to one line of 1 to 60 characters, and new ones are unused', () => {
    const { project, run, assertRefused, cube, top } = openTwoLayers();
    run(objects.renameObject, cube, '  Object\n3 ');
    assert.equal(project.objects.get(cube).name, 'Object 3');
    assert.equal(
        unusedName(project.objects, (number) => `Object ${number}`),
        'Object 4',
    );
    run(layers.renameLayer, top, '🏠'.repeat(60));
    assertRefused('layers.badName', layers.renameLayer, top, 'x'.repeat(61));
    assertRefused('layers.badName', objects.renameObject, cube, ' \t');
});

test('a position is whole and within the limit, and one object too far stops them all', () => {
    const { project, run, assertRefused, cube, drill } = openTwoLayers();
    run(placement.setCoordinate, cube, 1, -COORDINATE_LIMIT);
    run(placement.moveObjects, [drill, cube], [3, 0, -2]);
    assert.deepEqual(project.objects.get(cube).position, [3, -COORDINATE_LIMIT, -2]);
    assertRefused('layers.positionTooFar', placement.moveObjects, [drill, cube], [0, -1, 0]);
    assertRefused('layers.positionTooFar', placement.setCoordinate, cube, 0, NaN);
    assertRefused('layers.positionNotWhole', placement.setCoordinate, cube, 0, 1.5);
});

test('turns wrap round, and a scale must be above 0', () => {
    const { project, run, assertRefused, cube } = openTwoLayers();
    for (let turn = 0; turn < 5; turn++) run(placement.turnObjects, [cube], 2);
    run(placement.setScale, cube, 0.5);
    assert.deepEqual(project.objects.get(cube).rotation, [0, 0, 1]);
    assert.equal(project.objects.get(cube).scale, 0.5);
    for (const scale of [0, -1, NaN]) {
        assertRefused('layers.scaleNotPositive', placement.setScale, cube, scale);
    }
    assertRefused('layers.scaleOutOfRange', placement.setScale, cube, 1e9);
});

test('deleting a target mends even a locked cutter, and undo restores the link and blocks', () => {
    const { document, project, run, assertRefused, cube, drill, bottom } = openTwoLayers();
    assertRefused('layers.cutsItself', toggleCutTarget, drill, drill);
    assert.equal(run(toggleCutTarget, drill, cube), true);
    assert.equal(project.objects.get(drill).isCutter, true);
    run(changeObject, drill, { locked: true });
    const linked = contentsOf(project);
    for (const deletion of [
        [objects.deleteObject, cube],
        [layers.deleteLayer, bottom],
    ]) {
        run(...deletion);
        assert.deepEqual(project.objects.get(drill).cutTargets, []);
        document.undo();
        assert.deepEqual(contentsOf(project), linked);
    }
});

test('effects start enabled at their defaults and keep to their ranges', () => {
    const { project, run, assertRefused, top } = openTwoLayers();
    const bevel = run(effects.addEffect, top, 'bevel');
    const roughen = run(effects.addEffect, top, 'roughen');
    run(effects.reorderEffect, top, roughen, -1);
    assert.deepEqual(project.layers.get(top).effects, [
        { id: roughen, type: 'roughen', enabled: true, params: { amplitude: 0.08, seed: 1 } },
        { id: bevel, type: 'bevel', enabled: true, params: { radius: 0.15 } },
    ]);
    assertRefused('effects.badParam', effects.setEffectParam, top, bevel, 'radius', 0.51);
    assertRefused('effects.badParam', effects.setEffectParam, top, roughen, 'amplitude', -0.01);
    assertRefused('effects.badWholeParam', effects.setEffectParam, top, roughen, 'seed', 1.5);
});

for (const holder of ['object', 'layer']) {
    test(`a locked ${holder} refuses every edit but hiding and unlocking`, () => {
        const { project, run, assertRefused, cube, drill, bottom, top } = openTwoLayers();
        const [change, id] = holder === 'layer' ? [changeLayer, bottom] : [changeObject, cube];
        run(change, id, { locked: true });
        const onObject = [
            [objects.renameObject, cube, 'Other'],
            [objects.reorderObject, cube, 1],
            [objects.moveObjectToLayer, cube, top],
            [objects.deleteObject, cube],
            [layers.deleteLayer, bottom],
            [placement.moveObjects, [drill, cube], [1, 0, 0]],
            [placement.turnObjects, [cube], 0],
            [placement.setScale, cube, 2],
            [setCutter, cube, true],
            [toggleCutTarget, cube, drill],
            [toggleCutTarget, drill, cube],
        ];
        const onLayer = [
            [layers.renameLayer, bottom, 'Other'],
            [layers.reorderLayer, bottom, -1],
            [objects.addObject, bottom, 'Other'],
            [objects.moveObjectToLayer, drill, bottom],
            [effects.addEffect, bottom, 'bevel'],
        ];
        for (const edit of holder === 'layer' ? [...onObject, ...onLayer] : onObject) {
            assertRefused('common.locked', ...edit);
        }
        run(change, id, { visible: false });
        run(change, id, { locked: false });
        run(objects.deleteObject, cube);
        assert.equal(project.objects.has(cube), false);
    });
}

function assertWhole({ layerOrder, layers: layerTable, objects: objectTable }) {
    assert.deepEqual([...layerOrder].sort(), [...layerTable.keys()].sort());
    const listed = layerOrder.flatMap((id) => layerTable.get(id).objectOrder.map((at) => id + at));
    const records = [...objectTable.values()];
    assert.deepEqual(listed.sort(), records.map(({ id, layerId }) => layerId + id).sort());
    for (const { id, isCutter, cutTargets } of records) {
        assert.ok(cutTargets.every((at) => isCutter && at !== id && objectTable.has(at)));
    }
}

test('random edits keep the tree whole, and undo and redo retrace them', () => {
    for (let seed = 1; seed <= 10; seed++) {
        const { document, project } = openBoxes([
            [0, 0, 0],
            [2, 2, 2],
        ]);
        const random = seededRandom(seed);
        const states = [contentsOf(project)];
        for (let step = 0; step < 200; step++) {
            try {
                document.run('tree', (edit) => randomTreeEdit(edit, random));
            } catch (error) {
                if (!(error instanceof Refusal)) throw error;
            }
            assertWhole(project);
            states[document.history.cursor] ??= contentsOf(project);
        }
        assert.ok(states.length > 50);
        while (document.undo())
            assert.deepEqual(contentsOf(project), states[document.history.cursor]);
        while (document.redo());
        assert.deepEqual(contentsOf(project), states.at(-1));
    }
});
