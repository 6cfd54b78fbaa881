import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Caption from '../../components/Caption.js';
import ChoiceRow from '../../components/ChoiceRow.js';
import LabelButton from '../../components/LabelButton.js';
import NumberField from '../../components/NumberField.js';
import Panel from '../../components/Panel.js';
import { DISABLED_OPACITY, GAP } from '../../constants/index.js';
import { SCOPES, UP_AXES } from '../../engine/formats/exportSettings.js';
import { EXPORT_FORMATS, formatById } from '../../engine/formats/index.js';
import { useActionMenu } from '../../hooks/useActionMenu.js';
import { useWindowSize } from '../../hooks/useWindowSize.js';

export default function SettingsPanel({ form, disabled, style }) {
    const { t } = useTranslation();
    const showMenu = useActionMenu();
    const { isPhone } = useWindowSize();
    const { format, scope, upAxis } = form.settings;
    const isMesh = formatById(format).holds === 'mesh';
    const unitsFixed = disabled || !isMesh;

    const chooseFormat = () =>
        showMenu({
            title: t('exporting.chooseFormat'),
            actions: EXPORT_FORMATS.map(({ id }) => ({
                label: t(`exporting.formats.${id}`),
                onPress: () => form.setFormat(id),
            })),
        });
    const scopes = Object.keys(SCOPES).map((value) => ({
        value,
        label: t(`exporting.scopes.${value}`),
        text: isPhone ? t(`exporting.shortScopes.${value}`) : undefined,
        disabled,
    }));
    const axes = UP_AXES.map((value) => ({
        value,
        label: t(`exporting.axes.${value}`),
        disabled: unitsFixed,
    }));

    return (
        <Panel style={[styles.panel, style]}>
            <View style={styles.format}>
                <Caption label={t('exporting.format')} />
                <LabelButton
                    label={t('exporting.format')}
                    text={t('exporting.chosenFormat', { name: t(`exporting.formats.${format}`) })}
                    disabled={disabled}
                    onPress={chooseFormat}
                />
            </View>
            <ChoiceRow
                label={t('exporting.scope')}
                options={scopes}
                value={scope}
                onChange={form.setScope}
            />
            <View style={styles.row}>
                <NumberField
                    label={t('exporting.voxelSize')}
                    caption={t('exporting.voxelSizeCaption')}
                    {...form.voxelSizeField}
                    error={isMesh && form.voxelSizeField.error}
                    readOnly={unitsFixed}
                    style={[styles.size, unitsFixed && styles.off]}
                />
                <ChoiceRow
                    label={t('exporting.axis')}
                    options={axes}
                    value={upAxis}
                    onChange={form.setUpAxis}
                />
            </View>
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { gap: GAP.medium },
    format: { gap: GAP.tiny, alignItems: 'flex-start' },
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.medium },
    size: { flex: 1, minWidth: 200 },
    off: { opacity: DISABLED_OPACITY },
});
