import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton.js';

/** A button for each of `places`: 'layers', 'effects', 'render' or 'export'. */
export default function OpenButtons({ places, sheet, onOpen }) {
    const { t } = useTranslation();
    return places.map((place) => (
        <IconButton
            key={place}
            icon={place}
            label={t(`editor.${place}`)}
            light={place === 'export'}
            selected={place === sheet || undefined}
            onPress={() => onOpen(place)}
        />
    ));
}
