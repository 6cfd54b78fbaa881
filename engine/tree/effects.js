import { effectType } from '../mesh/effects/index.js';
import { createId } from '../project/project.js';
import { Refusal } from '../Refusal.js';
import { shifted } from './order.js';
import { changeLayer } from './records.js';

function changeEffects(edit, layerId, change) {
    changeLayer(edit, layerId, { effects: change(edit.project.layers.get(layerId).effects) });
}

const changeEffect = (edit, layerId, id, change) =>
    changeEffects(edit, layerId, (effects) =>
        effects.map((effect) => (effect.id === id ? { ...effect, ...change(effect) } : effect)),
    );

/** Adds an enabled effect after the layer's others and gives its id. */
export function addEffect(edit, layerId, type) {
    const params = Object.fromEntries(
        Object.entries(effectType(type).params).map(([name, { initial }]) => [name, initial]),
    );
    const effect = { id: createId(), type, enabled: true, params };
    changeEffects(edit, layerId, (effects) => [...effects, effect]);
    return effect.id;
}

export const removeEffect = (edit, layerId, id) =>
    changeEffects(edit, layerId, (effects) => effects.filter((effect) => effect.id !== id));

/** Moves an effect `steps` later in the layer's order, or earlier if negative. */
export function reorderEffect(edit, layerId, id, steps) {
    changeEffects(edit, layerId, (effects) => {
        const moving = effects.find((effect) => effect.id === id);
        return shifted(effects, moving, steps);
    });
}

export const setEffectEnabled = (edit, layerId, id, enabled) =>
    changeEffect(edit, layerId, id, () => ({ enabled }));

export function setEffectParam(edit, layerId, id, name, value) {
    changeEffect(edit, layerId, id, ({ type, params }) => {
        const { most, whole } = effectType(type).params[name];
        if (!(value >= 0 && value <= most) || (whole && !Number.isInteger(value))) {
            throw new Refusal(whole ? 'effects.badWholeParam' : 'effects.badParam', { most });
        }
        return { params: { ...params, [name]: value } };
    });
}
