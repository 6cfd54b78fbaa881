import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import PixelText from '../../../components/PixelText.js';
import { GAP } from '../../../constants/index.js';
import Popover from '../Controls/Popover.js';

const LISTS = ['views.gestures', ...(Platform.OS === 'web' ? ['views.mouseGestures'] : [])];

/** Every gesture, on one screen. */
export default function HelpPopover() {
    const { t } = useTranslation();
    const rows = LISTS.flatMap((key) => t(key, { returnObjects: true }));
    return (
        <Popover width={624} right clearOfClose>
            <View style={styles.list}>
                {rows.map(([gesture, effect]) => (
                    <View key={gesture} style={styles.row}>
                        <PixelText ink="yellow" style={styles.gesture}>
                            {gesture}
                        </PixelText>
                        <PixelText style={styles.effect}>{effect}</PixelText>
                    </View>
                ))}
            </View>
        </Popover>
    );
}

HelpPopover.keepsClosingTouch = true;

const styles = StyleSheet.create({
    list: { gap: 5 },
    row: { flexDirection: 'row', gap: GAP.small },
    gesture: { flex: 4 },
    effect: { flex: 5 },
});
