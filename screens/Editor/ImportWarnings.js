import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import MessageDialog from '../../components/MessageDialog.js';

/** What an import had to leave out, shown once over the model it made. */
export default function ImportWarnings() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { warnings = [] } = useRoute().params;
    return (
        <MessageDialog
            title={t('editor.importWarnings')}
            messages={warnings}
            onClose={() => navigation.setParams({ warnings: [] })}
        />
    );
}
