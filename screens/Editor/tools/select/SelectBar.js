import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import IconButton from '../../../../components/IconButton.js';
import { DISABLED_OPACITY, GAP } from '../../../../constants/index.js';
import { useEditorStore } from '../../../../data/store/editorStore.js';
import { useSelectStore } from '../../../../data/store/selectStore.js';
import ModeChoice from '../../Controls/ModeChoice.js';
import OptionPanel from '../../Controls/OptionPanel.js';
import Stack from '../../Controls/Stack.js';
import { modeOf } from '../descriptor.js';

// Enough for both modes and all the buttons of Blocks, in one row.
const ROOM_FOR_MODES = 644;

const ICONS = {
    duplicate: 'duplicate',
    flip: 'flip',
    turn: 'turn',
    remove: 'delete',
    merge: 'merge',
    recolour: 'fill',
    split: 'split',
};

/** The mode, how a tap selects, and the mode's `actions`. One that cannot act fades, and says why. */
export default function SelectBar({ stage, tool }) {
    const { t } = useTranslation();
    const { combine, byColour } = useSelectStore();
    const { actions, canAct, takesColours } = modeOf(tool);
    useEditorStore((state) => state.selection);
    // It also rules taps in Layers, so it must not outlast its buttons.
    useEffect(() => () => useSelectStore.setState({ combine: 'replace' }), []);
    const toggle = (icon, name, isOn, change) => (
        <IconButton
            small
            icon={icon}
            label={t(`select.${name}`)}
            selected={isOn}
            onPress={() => useSelectStore.setState(change)}
        />
    );
    const combining = (icon, way) =>
        toggle(icon, way, combine === way, { combine: combine === way ? 'replace' : way });
    return (
        <Stack row style={styles.bar}>
            <ModeChoice tool={tool} foldsUnder={ROOM_FOR_MODES} />
            <OptionPanel style={styles.tight}>
                {combining('plus', 'add')}
                {combining('minus', 'take')}
                {takesColours &&
                    toggle('eyedropper', 'byColour', byColour, { byColour: !byColour })}
            </OptionPanel>
            <OptionPanel style={styles.tight}>
                {Object.entries(actions).map(([id, act]) => (
                    <IconButton
                        key={id}
                        small
                        icon={ICONS[id]}
                        label={t(`select.actions.${id}`)}
                        style={!canAct(id) && styles.faded}
                        onPress={() => act(stage)}
                    />
                ))}
            </OptionPanel>
        </Stack>
    );
}

const styles = StyleSheet.create({
    bar: { flexShrink: 1, flexWrap: 'wrap', justifyContent: 'center', gap: GAP.tiny },
    tight: { gap: 0, paddingHorizontal: 0 },
    faded: { opacity: DISABLED_OPACITY },
});
