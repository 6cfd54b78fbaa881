import { useTranslation } from 'react-i18next';

import Slider from '../../../components/Slider.js';
import { useToolStore } from '../../../data/store/toolStore.js';
import { MAX_EMISSIVE_STRENGTH } from '../../../engine/project/palette.js';

export default function GlowSlider() {
    const { t } = useTranslation();
    const strength = useToolStore((state) => state.emissiveStrength);
    return (
        <Slider
            label={t('editor.colour.strength')}
            value={strength}
            min={0.5}
            max={MAX_EMISSIVE_STRENGTH}
            step={0.5}
            onChange={(emissiveStrength) => useToolStore.setState({ emissiveStrength })}
        />
    );
}
