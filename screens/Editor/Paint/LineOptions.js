import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton.js';
import { usePaintStore } from '../../../data/store/paintStore.js';
import SizeOptions from './SizeOptions.js';

export default function LineOptions() {
    const { t } = useTranslation();
    const wrap = usePaintStore((state) => state.wrap);
    return (
        <SizeOptions>
            <IconButton
                small
                icon="wrap"
                label={t('paint.wrap')}
                selected={wrap}
                onPress={() => usePaintStore.setState({ wrap: !wrap })}
            />
        </SizeOptions>
    );
}
