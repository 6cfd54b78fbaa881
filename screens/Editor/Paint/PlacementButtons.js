import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton.js';
import LabelButton from '../../../components/LabelButton.js';
import { usePaintStore } from '../../../data/store/paintStore.js';
import { applyPlacement, cancelPlacement, turnPlacement } from '../tools/paint/placement.js';

/** Turn, Cancel and Apply, for lettering or a stamp. */
export default function PlacementButtons({ document }) {
    const { t } = useTranslation();
    const disabled = usePaintStore((state) => !state.placement?.picture);
    return (
        <>
            <IconButton
                small
                icon="turn"
                label={t('paint.turn')}
                disabled={disabled}
                onPress={() => turnPlacement(document)}
            />
            <IconButton
                small
                icon="close"
                label={t('common.cancel')}
                disabled={disabled}
                onPress={() => cancelPlacement(document)}
            />
            <LabelButton label={t('paint.apply')} disabled={disabled} onPress={applyPlacement} />
        </>
    );
}
