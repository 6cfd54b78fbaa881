import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import NumberField from '../../components/NumberField.js';
import { GAP } from '../../constants/index.js';
import { RENDER_RANGES } from '../../data/store/renderStore.js';

export default function SizeFields({ form, disabled }) {
    const { t } = useTranslation();
    return (
        <View style={styles.row}>
            {form.sizeKeys.map((key) => (
                <NumberField
                    key={key}
                    label={t(`render.${key}`)}
                    value={form.textOf(key)}
                    error={form.isWrong(key) && t('render.outOfRange', RENDER_RANGES[key])}
                    readOnly={disabled}
                    style={styles.field}
                    onChangeText={(text) => form.type(key, text)}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: GAP.medium },
    field: { flex: 1 },
});
