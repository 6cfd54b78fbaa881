import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton.js';
import { useToolStore } from '../../../data/store/toolStore.js';
import { replaceSwatch, withSwatches } from '../../../engine/swatches/swatches.js';
import { changeSwatches, useChosenSwatch, useSwatches } from './paletteActions.js';

const markCurrent = () => useToolStore.setState(({ rgb }) => ({ swatch: rgb }));

/** Puts a mixed colour in the palette: at its end, or in place of the swatch that it came from. */
export default function KeepColourButtons({ document, rgb }) {
    const { t } = useTranslation();
    const swatches = useSwatches(document);
    const chosen = useChosenSwatch(swatches);
    const isNew = !swatches.includes(rgb);
    useEffect(() => {
        markCurrent();
    }, []);

    function keep(change) {
        changeSwatches(document, change);
        markCurrent();
    }

    return (
        <>
            <IconButton
                small
                icon="plus"
                label={t('colours.add')}
                disabled={!isNew}
                onPress={() => keep((old) => withSwatches(old, [rgb]))}
            />
            <IconButton
                small
                icon="replace"
                label={t('colours.replace')}
                disabled={!isNew || chosen === null}
                onPress={() => keep((old) => replaceSwatch(old, chosen, rgb))}
            />
        </>
    );
}
