import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import NumberField from '../../components/NumberField.js';
import { GAP } from '../../constants/index.js';

export default function SizeFields({ form, disabled }) {
    const { t } = useTranslation();
    return (
        <View style={styles.row}>
            {form.sizeKeys.map((key) => (
                <NumberField
                    key={key}
                    label={t(`render.${key}`)}
                    readOnly={disabled}
                    style={styles.field}
                    {...form.fields[key]}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: GAP.medium },
    field: { flex: 1 },
});
