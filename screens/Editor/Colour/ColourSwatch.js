import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import PixelText from '../../../components/PixelText.js';
import Swatch from '../../../components/Swatch.js';
import { STARTER_COLOURS } from '../../../constants/colours.js';
import { INK } from '../../../constants/index.js';
import { useToolStore } from '../../../data/store/toolStore.js';
import { toHex } from '../../../engine/project/colour.js';

const STARTER_NAMES = new Map(
    Object.entries(STARTER_COLOURS).map(([name, rgb]) => [rgb, `editor.colour.names.${name}`]),
);

/**
 * A swatch that watches the colour in hand itself, so that mixing redraws two and not hundreds.
 * `name` is the key of its name, which is given its hex; a starter colour needs none.
 */
function ColourSwatch({ rgb, name, marked, showsMaterial, onChoose }) {
    const { t } = useTranslation();
    const material = useToolStore((state) => (state.rgb === rgb ? state.material : null));
    const hex = toHex(rgb);
    return (
        <Swatch
            label={t(name ?? STARTER_NAMES.get(rgb) ?? 'colours.swatch', { hex })}
            colour={hex}
            selected={material !== null}
            marked={marked}
            onPress={() => onChoose(rgb)}
        >
            {showsMaterial && material !== null && material !== 'matte' && (
                <PixelText style={styles.mark}>
                    {t(`editor.colour.materialMarks.${material}`)}
                </PixelText>
            )}
        </Swatch>
    );
}

export default memo(ColourSwatch);

const styles = StyleSheet.create({
    mark: { paddingLeft: 3, paddingRight: 2, backgroundColor: INK.black },
});
