import { useTranslation } from 'react-i18next';

import LabelButton from '../../../components/LabelButton.js';

/** A setting that is on, kept in sight. A press switches it off. */
export default function Reminder({ text, onPress }) {
    const { t } = useTranslation();
    return (
        <LabelButton
            selected
            label={t('paint.reminders.switchOff', { setting: text })}
            text={`${text} ×`}
            onPress={onPress}
        />
    );
}
