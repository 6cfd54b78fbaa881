import { useTranslation } from 'react-i18next';

import { useToolStore } from '../../../data/store/toolStore.js';
import Reminder from '../Controls/Reminder.js';

export default function MaterialReminder() {
    const { t } = useTranslation();
    const material = useToolStore((state) => state.material);
    if (material === 'matte') return null;
    return (
        <Reminder
            text={t(`editor.colour.materials.${material}`)}
            onPress={() => useToolStore.setState({ material: 'matte' })}
        />
    );
}
