import { useTranslation } from 'react-i18next';

import Slider from '../../../components/Slider.js';
import { usePaintStore } from '../../../data/store/paintStore.js';

export default function HardnessSlider() {
    const { t } = useTranslation();
    const hardness = usePaintStore((state) => state.hardness);
    return (
        <Slider
            label={t('paint.hardness')}
            value={hardness}
            valueText={t('paint.percent', { value: Math.round(hardness * 100) })}
            min={0}
            max={1}
            step={0.05}

            onChange={(next) => usePaintStore.setState({ hardness: next })}
        />
    );
}
