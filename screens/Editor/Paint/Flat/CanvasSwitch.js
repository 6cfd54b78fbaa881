import { useTranslation } from 'react-i18next';

import IconButton from '../../../../components/IconButton.js';
import { usePaintStore } from '../../../../data/store/paintStore.js';

/** Swaps the viewport with the flat canvas. */
export default function CanvasSwitch() {
    const { t } = useTranslation();
    const canvasShown = usePaintStore((state) => state.canvasShown);
    return (
        <IconButton
            small
            icon="canvas"
            label={t('paint.canvas')}
            selected={canvasShown}
            onPress={() => usePaintStore.setState({ canvasShown: !canvasShown })}
        />
    );
}
