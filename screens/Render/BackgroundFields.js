import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Swatch from '../../components/Swatch.js';
import TextField from '../../components/TextField.js';
import Toggle from '../../components/Toggle.js';
import { GAP } from '../../constants/index.js';
import { toHex } from '../../engine/project/colour.js';

const COLOURS = { sky: 0x9cc8f0, white: 0xffffff, sand: 0xf0dcb4, night: 0x14162b, black: 0 };

export default function BackgroundFields({ form, disabled }) {
    const { t } = useTranslation();
    const { transparent, colour } = form.settings;
    return (
        <View style={styles.column}>
            <Toggle
                label={t('render.transparent')}
                value={transparent}
                disabled={disabled}
                onChange={(value) => form.choose('transparent', value)}
            />
            {!transparent && (
                <View style={styles.row}>
                    <TextField
                        label={t('render.background')}
                        autoCapitalize="characters"
                        selectTextOnFocus
                        readOnly={disabled}
                        style={styles.hex}
                        {...form.fields.colour}
                    />
                    <View style={styles.swatches}>
                        {Object.entries(COLOURS).map(([name, rgb]) => (
                            <Swatch
                                key={name}
                                label={t(`render.colours.${name}`)}
                                colour={toHex(rgb)}
                                selected={rgb === colour}
                                disabled={disabled}
                                onPress={() => form.choose('colour', rgb)}
                            />
                        ))}
                    </View>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    column: { gap: GAP.tiny },
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: GAP.small },
    hex: { flexGrow: 1, width: 136 },
    swatches: { flexDirection: 'row' },
});
