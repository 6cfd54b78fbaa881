import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Slider from '../../components/Slider.js';
import Toggle from '../../components/Toggle.js';
import { RENDER_RANGES } from '../../data/store/renderStore.js';

const SUN_STEP = 15;

export default function LightFields({ form, disabled }) {
    const { t } = useTranslation();
    const { sunTurn, groundShadow } = form.settings;
    return (
        <View>
            <Slider
                label={t('render.sun')}
                value={sunTurn}
                valueText={t('render.degrees', { degrees: sunTurn })}
                {...RENDER_RANGES.sunTurn}
                step={SUN_STEP}
                disabled={disabled}
                onChange={(value) => form.choose('sunTurn', value)}
            />
            <Toggle
                label={t('render.groundShadow')}
                value={groundShadow}
                disabled={disabled}
                onChange={(value) => form.choose('groundShadow', value)}
            />
        </View>
    );
}
