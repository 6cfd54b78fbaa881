import { runToEnd } from '../../engine/jobs.js';
import { setCutter, toggleCutTarget } from '../../engine/tree/cutters.js';
import { duplicateObjects } from '../../engine/tree/duplicate.js';
import * as effects from '../../engine/tree/effects.js';
import { flipObjects } from '../../engine/tree/flip.js';
import * as layers from '../../engine/tree/layers.js';
import { mergeObjects } from '../../engine/tree/merge.js';
import * as objects from '../../engine/tree/objects.js';
import * as placement from '../../engine/tree/placement.js';
import { changeLayer, changeObject } from '../../engine/tree/records.js';

/** What a command gives, whether or not it is a job. */
export const finish = (result) => (result?.next ? runToEnd(result) : result);

/** Makes one random change to the layers, objects, cuts or effects. A lock may refuse it. */
export function randomTreeEdit(edit, { next, between, pick }) {
    const { project } = edit;
    const layer = pick(project.layerOrder);
    const [object, other] = [0, 1].map(() => pick([...project.objects.keys()]));
    const effect = layer && pick(project.layers.get(layer).effects);
    const name = `Name ${between(1, 99)}`;
    const steps = pick([-1, 1]);
    const flags = { visible: next() < 0.7, locked: next() < 0.25 };

    const onLayer = () => [
        [objects.addObject, layer, name],
        [objects.addObject, layer, name],
        [layers.renameLayer, layer, name],
        [layers.reorderLayer, layer, steps],
        [changeLayer, layer, flags],
        [effects.addEffect, layer, pick(['bevel', 'roughen'])],
        ...(next() < 0.4 ? [[layers.deleteLayer, layer]] : []),
    ];
    const onObject = () => [
        [objects.renameObject, object, name],
        [objects.reorderObject, object, steps],
        [objects.moveObjectToLayer, object, layer],
        [objects.deleteObject, object],
        [changeObject, object, flags],
        [placement.moveObjects, [object], [0, 1, 2].map(() => between(-3, 3))],
        [placement.turnObjects, [object], between(0, 2)],
        [flipObjects, [object], between(0, 2)],
        [duplicateObjects, [object], [between(-9, 9), 0, between(-9, 9)]],
        ...(other === object ? [] : [[mergeObjects, object, [other]]]),
        [placement.setScale, object, pick([0.5, 1, 2])],
        [setCutter, object, next() < 0.5],
        [toggleCutTarget, object, other],
    ];
    const onEffect = () => [
        [effects.removeEffect, layer, effect.id],
        [effects.reorderEffect, layer, effect.id, steps],
        [effects.setEffectEnabled, layer, effect.id, !effect.enabled],
        [effects.setEffectParam, layer, effect.id, Object.keys(effect.params)[0], next() / 4],
    ];
    const [command, ...args] = pick([
        [layers.addLayer, name],
        ...(layer ? onLayer() : []),
        ...(object ? onObject() : []),
        ...(effect ? onEffect() : []),
    ]);
    finish(command(edit, ...args));
}
