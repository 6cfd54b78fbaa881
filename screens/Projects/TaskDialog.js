import { useTranslation } from 'react-i18next';

import Dialog from '../../components/Dialog.js';
import ProgressBar from '../../components/ProgressBar.js';

export default function TaskDialog({ title, progress, cancel }) {
    const { t } = useTranslation();
    return (
        <Dialog title={title} onClose={cancel}>
            <ProgressBar label={t('projects.progress')} progress={progress} />
        </Dialog>
    );
}
