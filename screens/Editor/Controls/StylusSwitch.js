import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton.js';
import { showToast } from '../../../data/store/toastStore.js';
import { useToolStore } from '../../../data/store/toolStore.js';

/** Appears once a stylus has been used. */
export default function StylusSwitch() {
    const { t } = useTranslation();
    const stylusSeen = useToolStore((state) => state.stylusSeen);
    const stylusOnly = useToolStore((state) => state.stylusOnly);
    if (!stylusSeen) return null;

    function toggle() {
        useToolStore.setState({ stylusOnly: !stylusOnly });
        showToast(stylusOnly ? 'editor.stylusOff' : 'editor.stylusOn');
    }

    return (
        <IconButton
            icon="stylus"
            label={t('editor.stylusOnly')}
            selected={stylusOnly}
            onPress={toggle}
        />
    );
}
