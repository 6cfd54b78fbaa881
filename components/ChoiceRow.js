import { StyleSheet, View } from 'react-native';

import { GAP } from '../constants/index.js';
import Caption from './Caption.js';
import LabelButton from './LabelButton.js';

/** One of several `options`, each `{ value, label, text?, disabled? }`. `label` is optional. */
export default function ChoiceRow({ label, column, options, value, onChange }) {
    return (
        <View style={styles.group}>
            {label !== undefined && <Caption label={label} />}
            <View style={column ? styles.group : styles.row}>
                {options.map(({ value: choice, ...button }) => (
                    <LabelButton
                        key={String(choice)}
                        selected={choice === value}
                        onPress={() => onChange(choice)}
                        {...button}
                    />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    group: { gap: GAP.tiny },
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.tiny },
});
