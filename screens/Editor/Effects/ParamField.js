import NumberField from '../../../components/NumberField.js';
import { requireNumber } from '../../../engine/parseNumber.js';
import { setEffectParam } from '../../../engine/tree/effects.js';
import { useCommittedText } from '../../../hooks/useCommittedText.js';
import { runOnRecord } from '../treeEdits.js';

export default function ParamField({ layerId, effect, param, label }) {
    const field = useCommittedText(effect.params[param], (text) =>
        runOnRecord(setEffectParam, layerId, effect.id, param, requireNumber(text)),
    );
    return <NumberField label={label} {...field} />;
}
