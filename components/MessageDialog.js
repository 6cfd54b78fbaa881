import { useTranslation } from 'react-i18next';

import Dialog from './Dialog.js';
import PixelText from './PixelText.js';

/** Shows `messages`, each `{ code, values }`, until it is closed. With none it shows nothing. */
export default function MessageDialog({ title, messages, onClose }) {
    const { t } = useTranslation();
    if (messages.length === 0) return null;
    return (
        <Dialog title={title} closeLabel={t('common.close')} onClose={onClose}>
            {messages.map(({ code, values }, index) => (
                <PixelText key={index}>{t(code, values)}</PixelText>
            ))}
        </Dialog>
    );
}
