import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Caption from '../../../components/Caption.js';
import Swatch from '../../../components/Swatch.js';
import { chooseColour, useToolStore } from '../../../data/store/toolStore.js';
import { toHex } from '../../../engine/project/colour.js';

/** `colours` are 0xRRGGBB. `name` is the key of the caption, and with "Swatch" of each button. */
export default function SwatchGrid({ name, colours }) {
    const { t } = useTranslation();
    const current = useToolStore((state) => state.rgb);
    if (colours.length === 0) return null;
    return (
        <View>
            <Caption label={t(`editor.colour.${name}`)} />
            <View style={styles.grid}>
                {colours.map((rgb) => (
                    <Swatch
                        key={rgb}
                        label={t(`editor.colour.${name}Swatch`, { hex: toHex(rgb) })}
                        colour={toHex(rgb)}
                        selected={rgb === current}
                        onPress={() => chooseColour({ rgb })}
                    />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
