import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton.js';
import { usePaintStore } from '../../../data/store/paintStore.js';
import PaintExtras from './PaintExtras.js';

/** A phone's second rail in Paint. */
export default function PhoneExtras() {
    const { t } = useTranslation();
    const canvasShown = usePaintStore((state) => state.canvasShown);
    return (
        <>
            <IconButton
                icon="canvas"
                label={t('paint.canvas')}
                selected={canvasShown}
                onPress={() => usePaintStore.setState({ canvasShown: !canvasShown })}
            />
            <PaintExtras />
        </>
    );
}
