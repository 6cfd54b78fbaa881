import { useTranslation } from 'react-i18next';

import Dialog from '../../components/Dialog.js';
import PixelText from '../../components/PixelText.js';

export default function DeleteDialog({ name, onConfirm, onClose }) {
    const { t } = useTranslation();
    const confirm = () => {
        onClose();
        onConfirm();
    };
    return (
        <Dialog
            title={t('projects.deleteTitle')}
            onClose={onClose}
            actions={[{ label: t('projects.delete'), destructive: true, onPress: confirm }]}
        >
            <PixelText>{t('projects.deleteWarning', { name })}</PixelText>
        </Dialog>
    );
}
