import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton.js';
import { usePaintStore } from '../../../data/store/paintStore.js';

/** An icon that switches the paint setting `name`, which is also its glyph and its string. */
export default function PaintSwitch({ name }) {
    const { t } = useTranslation();
    const isOn = usePaintStore((state) => state[name]);
    return (
        <IconButton
            small
            icon={name}
            label={t(`paint.${name}`)}
            selected={isOn}
            onPress={() => usePaintStore.setState({ [name]: !isOn })}
        />
    );
}
