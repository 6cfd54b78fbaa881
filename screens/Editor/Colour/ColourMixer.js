import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GAP, TOUCH_SIZE } from '../../../constants/index.js';
import { chooseColour, useToolStore } from '../../../data/store/toolStore.js';
import { fromHsv, toHex, toHsv } from '../../../engine/project/colour.js';
import Bands from './Bands.js';
import ColourPad from './ColourPad.js';

const SHARES = Array.from({ length: 21 }, (_, band) => band / 20);
const WHITENING = SHARES.map((share) => `rgba(255, 255, 255, ${1 - share})`);
const DARKENING = SHARES.map((share) => `rgba(0, 0, 0, ${share})`);
const pureHue = (hue) => toHex(fromHsv({ hue, saturation: 1, value: 1 }));
const HUES = SHARES.map(pureHue);

export default function ColourMixer({ width, height }) {
    const { t } = useTranslation();
    const rgb = useToolStore((state) => state.rgb);
    // Greys have no hue of their own, so the last mix is kept while it still gives this colour.
    const [mixed, setMixed] = useState(() => toHsv(rgb));
    const hsv = fromHsv(mixed) === rgb ? mixed : toHsv(rgb);

    function mix(change) {
        const next = { ...hsv, ...change };
        setMixed(next);
        chooseColour({ rgb: fromHsv(next) });
    }

    return (
        <View style={styles.row}>
            <ColourPad
                label={t('editor.colour.shade')}
                width={width - GAP.small - TOUCH_SIZE}
                height={height}
                mark={{ x: hsv.saturation, y: 1 - hsv.value }}
                onPick={({ x, y }) => mix({ saturation: x, value: 1 - y })}
            >
                <Bands colours={[pureHue(hsv.hue)]} />
                <Bands across colours={WHITENING} />
                <Bands colours={DARKENING} />
            </ColourPad>
            <ColourPad
                label={t('editor.colour.hue')}
                width={TOUCH_SIZE}
                height={height}
                mark={{ x: 0.5, y: hsv.hue }}
                onPick={({ y }) => mix({ hue: y })}
            >
                <Bands colours={HUES} />
            </ColourPad>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: GAP.small },
});
