import { useTranslation } from 'react-i18next';

import Slider from '../../../components/Slider.js';
import { usePaintStore } from '../../../data/store/paintStore.js';
import { LARGEST_SIZE } from '../../../engine/paint/index.js';
import OptionPanel from '../Controls/OptionPanel.js';

/** The tip's size, and any `children` beside it. */
export default function SizeOptions({ children }) {
    const { t } = useTranslation();
    const size = usePaintStore((state) => state.size);
    return (
        <OptionPanel>
            <Slider
                inline
                label={t('paint.size')}
                value={size}
                min={1}
                max={LARGEST_SIZE}
                onChange={(next) => usePaintStore.setState({ size: next })}
            />
            {children}
        </OptionPanel>
    );
}
