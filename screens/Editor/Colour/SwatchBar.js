import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import PixelText from '../../../components/PixelText.js';
import IconButton from '../../../components/IconButton.js';
import Swatch from '../../../components/Swatch.js';
import { STARTER_COLOURS } from '../../../constants/colours.js';
import { togglePopover, useEditorStore } from '../../../data/store/editorStore.js';
import { useToolStore } from '../../../data/store/toolStore.js';
import { toHex } from '../../../engine/project/colour.js';
import OptionPanel from '../Controls/OptionPanel.js';

const STARTERS = Object.entries(STARTER_COLOURS);

/** The starter colours, led by the current one when it is not among them. */
export default function SwatchBar() {
    const { t } = useTranslation();
    const current = useToolStore((state) => state.rgb);
    const material = useToolStore((state) => state.material);
    const isPicking = useEditorStore((state) => state.popover === 'colour');
    const isStarter = STARTERS.some(([, rgb]) => rgb === current);
    return (
        <OptionPanel style={styles.panel}>
            <IconButton
                small
                icon="palette"
                label={t('editor.colour.picker')}
                selected={isPicking}
                onPress={() => togglePopover('colour')}
            />
            <ScrollView horizontal showsHorizontalScrollIndicator={false}>
                {(isStarter ? STARTERS : [['mixed', current], ...STARTERS]).map(([name, rgb]) => (
                    <Swatch
                        key={name}
                        label={t(`editor.colour.names.${name}`)}
                        colour={toHex(rgb)}
                        selected={rgb === current}
                        onPress={() => useToolStore.setState({ rgb })}
                    >
                        {rgb === current && (
                            <PixelText shadow>
                                {t(`editor.colour.materialMarks.${material}`)}
                            </PixelText>
                        )}
                    </Swatch>
                ))}
            </ScrollView>
        </OptionPanel>
    );
}

const styles = StyleSheet.create({
    panel: { flexShrink: 1 },
});
