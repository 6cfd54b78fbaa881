import { useEffect, useRef } from 'react';

import Slider from '../../../components/Slider.js';
import { useEditorStore } from '../../../data/store/editorStore.js';
import { attempt } from '../../../data/store/toastStore.js';
import { setEffectParam } from '../../../engine/tree/effects.js';

const STEP = 0.01;

/** The model follows the knob, and the whole drag is one undo step. */
export default function ParamSlider({ layerId, effect, param, label, most }) {
    const drag = useRef(null);
    const value = effect.params[param];

    useEffect(() => () => void drag.current?.finish(), []);

    function follow(next) {
        // An undo, or going to the background, has ended this drag's edit.
        if (!drag.current?.isOpen()) return;
        attempt(() => {
            setEffectParam(drag.current.edit, layerId, effect.id, param, next);
            drag.current.show();
        });
    }

    return (
        <Slider
            label={label}
            value={value}
            valueText={value.toFixed(2)}
            min={0}
            max={most}
            step={STEP}
            onStart={() =>
                (drag.current = attempt(() => useEditorStore.getState().document.begin('tree')))
            }
            onChange={follow}
            onEnd={() => drag.current?.finish()}
        />
    );
}
