import { useTranslation } from 'react-i18next';

import Slider from '../../../components/Slider.js';
import { usePaintStore } from '../../../data/store/paintStore.js';

/** A slider for the paint setting `name`, which runs up to 1 and reads in per cent. */
export default function ShareSlider({ name, min = 0 }) {
    const { t } = useTranslation();
    const share = usePaintStore((state) => state[name]);
    return (
        <Slider
            label={t(`paint.${name}`)}
            value={share}
            valueText={t('paint.percent', { value: Math.round(share * 100) })}
            min={min}
            max={1}
            step={0.05}
            onChange={(next) => usePaintStore.setState({ [name]: next })}
        />
    );
}
