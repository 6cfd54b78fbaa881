import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import LabelButton from '../../../components/LabelButton.js';
import Toggle from '../../../components/Toggle.js';
import { GAP, SIDE_PANEL_WIDTH } from '../../../constants/index.js';
import { closePopover, togglePopover } from '../../../data/store/editorStore.js';
import { useViewStore } from '../../../data/store/viewStore.js';
import Popover from '../Controls/Popover.js';
import { usePaintPanel } from '../Paint/usePaintPanel.js';
import { frameView } from './frameView.js';
import HelpPopover from './HelpPopover.js';

const QUARTER = Math.PI / 2;

// Each row is a side and its opposite.
const SIDES = [
    { front: { yaw: 0, pitch: 0 }, rear: { yaw: 2 * QUARTER, pitch: 0 } },
    { side: { yaw: QUARTER, pitch: 0 }, otherSide: { yaw: -QUARTER, pitch: 0 } },
    { top: { yaw: 0, pitch: QUARTER }, bottom: { yaw: 0, pitch: -QUARTER } },
];
const SWITCHES = ['orthographic', 'solo', 'flatLight'];

export default function ViewsPopover({ stage }) {
    const { t } = useTranslation();
    const settings = useViewStore();
    const covered = usePaintPanel().isShown ? SIDE_PANEL_WIDTH : 0;

    function lookFrom(angle) {
        closePopover();
        frameView(stage, { ...angle, covered });
    }

    return (
        <Popover width={316} right clearOfClose>
            <View style={styles.sides}>
                {SIDES.map((pair, row) => (
                    <View key={row} style={styles.row}>
                        {Object.entries(pair).map(([side, angle], column) => (
                            <LabelButton
                                key={side}
                                label={t(`views.sides.${side}`)}
                                style={column === 0 ? styles.first : styles.grow}
                                onPress={() => lookFrom(angle)}
                            />
                        ))}
                    </View>
                ))}
                <View>
                    {SWITCHES.map((name) => (
                        <Toggle
                            key={name}
                            label={t(`views.switches.${name}`)}
                            value={settings[name]}
                            onChange={(isOn) => useViewStore.setState({ [name]: isOn })}
                        />
                    ))}
                </View>
            </View>
            <LabelButton
                label={t('views.help')}
                style={styles.help}
                onPress={() => togglePopover(HelpPopover)}
            />
        </Popover>
    );
}

ViewsPopover.keepsClosingTouch = true;

const styles = StyleSheet.create({
    sides: { gap: GAP.tiny },
    row: { flexDirection: 'row', gap: GAP.tiny },
    first: { width: 96 },
    help: { position: 'absolute', right: GAP.medium, bottom: GAP.medium },
    grow: { flex: 1 },
});
