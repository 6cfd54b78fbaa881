import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Dialog from '../../components/Dialog.js';
import PixelText from '../../components/PixelText.js';

/** What an import had to leave out, shown once over the model it made. */
export default function ImportWarnings() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { warnings = [] } = useRoute().params;
    if (warnings.length === 0) return null;
    return (
        <Dialog
            title={t('editor.importWarnings')}
            closeLabel={t('common.close')}
            onClose={() => navigation.setParams({ warnings: [] })}
        >
            {warnings.map(({ code, values }, index) => (
                <PixelText key={index}>{t(code, values)}</PixelText>
            ))}
        </Dialog>
    );
}
