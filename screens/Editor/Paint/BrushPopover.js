import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ChoiceRow from '../../../components/ChoiceRow.js';
import Toggle from '../../../components/Toggle.js';
import { GAP } from '../../../constants/index.js';
import { usePaintStore } from '../../../data/store/paintStore.js';
import Popover from '../Controls/Popover.js';
import MirrorAxes from '../Mirror/MirrorAxes.js';
import ShareSlider from './ShareSlider.js';

const SHAPES = ['round', 'square'];

const set = (field) => (value) => usePaintStore.setState({ [field]: value });

export default function BrushPopover() {
    const { t } = useTranslation();
    const { shape, pressure, keepToFace } = usePaintStore();
    return (
        <Popover width={560} clearOfClose>
            <View style={styles.row}>
                <View style={styles.column}>
                    <ChoiceRow
                        options={SHAPES.map((value) => ({
                            value,
                            label: t(`paint.shapes.${value}`),
                        }))}
                        value={shape}
                        onChange={set('shape')}
                    />
                    <MirrorAxes />
                </View>
                <View style={[styles.column, styles.wide]}>
                    <Toggle
                        label={t('paint.pressure')}
                        value={pressure}
                        onChange={set('pressure')}
                    />
                    <Toggle
                        label={t('paint.keepToFace')}
                        value={keepToFace}
                        onChange={set('keepToFace')}
                    />
                    <ShareSlider name="hardness" />
                </View>
            </View>
        </Popover>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: GAP.large },
    column: { gap: GAP.small },
    wide: { flex: 1 },
});
