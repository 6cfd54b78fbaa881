import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton.js';
import { switchMirror, useMirrorStore } from '../../../data/store/mirrorStore.js';

export default function MirrorSwitch() {
    const { t } = useTranslation();
    const isOn = useMirrorStore((state) => state.isOn);
    return (
        <IconButton
            small
            icon="mirror"
            label={t('mirror.name')}
            selected={isOn}
            onPress={() => switchMirror(!isOn)}
        />
    );
}
