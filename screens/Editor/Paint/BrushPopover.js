import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ChoiceRow from '../../../components/ChoiceRow.js';
import Toggle from '../../../components/Toggle.js';
import { AXIS_NAMES, GAP } from '../../../constants/index.js';
import { usePaintStore } from '../../../data/store/paintStore.js';
import Popover from '../Controls/Popover.js';
import HardnessSlider from './HardnessSlider.js';
import { usePaintPanel } from './usePaintPanel.js';

const SHAPES = ['round', 'square'];

const set = (field) => (value) => usePaintStore.setState({ [field]: value });

const chooseMirror = (axis) =>
    usePaintStore.setState(
        axis === null ? { mirrorOn: false } : { mirrorOn: true, mirrorAxis: axis },
    );

export default function BrushPopover() {
    const { isTall } = usePaintPanel();
    const { t } = useTranslation();
    const { shape, pressure, keepToFace, mirrorOn, mirrorAxis } = usePaintStore();
    const mirrors = AXIS_NAMES.map((axis, value) => ({
        value,
        text: axis,
        label: t('paint.mirrorAxis', { axis }),
    }));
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
                    <ChoiceRow
                        label={t('paint.mirrorAlong')}
                        options={[{ value: null, label: t('paint.mirrorOff') }, ...mirrors]}
                        value={mirrorOn ? mirrorAxis : null}
                        onChange={chooseMirror}
                    />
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
                    {!isTall && <HardnessSlider />}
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
