import { useTranslation } from 'react-i18next';

import LabelButton from '../../../components/LabelButton.js';
import { AXIS_NAMES } from '../../../constants/index.js';
import { axesInUse, toggleMirrorAxis, useMirrorStore } from '../../../data/store/mirrorStore.js';

/** X, Y and Z, of which any mix may be on. */
export default function AxisButtons() {
    const { t } = useTranslation();
    const axes = useMirrorStore(axesInUse);
    return AXIS_NAMES.map((name, axis) => (
        <LabelButton
            key={name}
            text={name}
            label={t('mirror.axis', { axis: name })}
            selected={axes.includes(axis)}
            onPress={() => toggleMirrorAxis(axis)}
        />
    ));
}
