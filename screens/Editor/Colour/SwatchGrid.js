import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Caption from '../../../components/Caption.js';
import { chooseColour } from '../../../data/store/toolStore.js';
import ColourSwatch from './ColourSwatch.js';

const choose = (rgb) => chooseColour({ rgb });

/** `colours` are 0xRRGGBB. `name` is the key of the caption, and with "Swatch" of each button. */
export default function SwatchGrid({ name, colours }) {
    const { t } = useTranslation();
    if (colours.length === 0) return null;
    return (
        <View>
            <Caption label={t(`editor.colour.${name}`)} />
            <View style={styles.grid}>
                {colours.map((rgb) => (
                    <ColourSwatch
                        key={rgb}
                        rgb={rgb}
                        name={`editor.colour.${name}Swatch`}
                        onChoose={choose}
                    />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
