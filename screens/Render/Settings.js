import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ChoiceRow from '../../components/ChoiceRow.js';
import FormScroll from '../../components/FormScroll.js';
import Panel from '../../components/Panel.js';
import Toggle from '../../components/Toggle.js';
import { GAP } from '../../constants/index.js';
import { RENDER_KINDS } from '../../data/store/renderStore.js';
import { useWindowSize } from '../../hooks/useWindowSize.js';
import BackgroundFields from './BackgroundFields.js';
import LightFields from './LightFields.js';
import SizeFields from './SizeFields.js';

/** `form` comes from useTypedSettings. */
export default function Settings({ form, orthographic, onOrthographic, disabled }) {
    const { t } = useTranslation();
    const { isPhone } = useWindowSize();
    return (
        <Panel style={styles.panel}>
            <FormScroll contentStyle={{ gap: isPhone ? GAP.small : GAP.large }}>
                <ChoiceRow
                    options={RENDER_KINDS.map((value) => ({
                        value,
                        label: t(`render.${value}`),
                        disabled,
                    }))}
                    value={form.settings.kind}
                    onChange={(kind) => form.choose('kind', kind)}
                />
                <SizeFields form={form} disabled={disabled} />
                <BackgroundFields form={form} disabled={disabled} />
                <View>
                    <LightFields form={form} disabled={disabled} />
                    <Toggle
                        label={t('render.orthographic')}
                        value={orthographic}
                        disabled={disabled}
                        onChange={onOrthographic}
                    />
                </View>
            </FormScroll>
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { width: 400, maxWidth: '60%', maxHeight: '100%', alignSelf: 'center' },
});
