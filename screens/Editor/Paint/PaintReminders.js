import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Panel from '../../../components/Panel.js';
import { usePaintStore } from '../../../data/store/paintStore.js';
import { useToolStore } from '../../../data/store/toolStore.js';
import GlowSlider from '../Colour/GlowSlider.js';
import MaterialReminder from '../Colour/MaterialReminder.js';
import Reminder from '../Controls/Reminder.js';
import { activePaintTool } from '../tools/paint/paintTools.js';
import { usePaintPanel } from './usePaintPanel.js';

/** A tall panel shows the material itself, but has no room for the glow. */
export default function PaintReminders() {
    const { t } = useTranslation();
    const state = usePaintStore();
    const isEmissive = useToolStore(({ material }) => material === 'emissive');
    const { isTall } = usePaintPanel();
    const { reminders = [], erases, picks, bringsColours } = activePaintTool();
    const takesColour = !erases && !picks && !bringsColours;
    return (
        <>
            {reminders.map(({ textOf, switchOff }) => {
                const text = textOf(state, t);
                return text && <Reminder key={text} text={text} onPress={switchOff} />;
            })}
            {takesColour && !isTall && <MaterialReminder />}
            {takesColour && isTall && isEmissive && (
                <Panel style={styles.glow}>
                    <GlowSlider />
                </Panel>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    glow: { width: 240, paddingBottom: 0 },
});
