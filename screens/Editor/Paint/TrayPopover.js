import { useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconButton from '../../../components/IconButton.js';
import PixelText from '../../../components/PixelText.js';
import { GAP } from '../../../constants/index.js';
import { closePopover } from '../../../data/store/editorStore.js';
import { trayOf, withoutItem } from '../../../engine/paint/index.js';
import Popover from '../Controls/Popover.js';
import { takeUp } from '../tools/paint/tray.js';
import TrayItem from './TrayItem.js';

/** The project's stamps and picked tiles. */
export default function TrayPopover({ stage: { document } }) {
    const { t } = useTranslation();
    const tray = useSyncExternalStore(document.subscribeExtras, () => trayOf(document.project));
    const [isRemoving, setRemoving] = useState(false);

    function press(item) {
        if (isRemoving) {
            document.setExtra('tray', withoutItem(tray, item));
        } else {
            takeUp(document, item);
            closePopover();
        }
    }

    const note = tray.length === 0 ? 'empty' : isRemoving ? 'removing' : 'choosing';
    return (
        <Popover width={440} clearOfClose>
            <PixelText style={styles.note}>{t(`paint.tray.${note}`)}</PixelText>
            <View style={styles.grid}>
                {tray.map((item, at) => (
                    <TrayItem key={at} item={item} number={at + 1} onPress={() => press(item)} />
                ))}
                {tray.length > 0 && (
                    <IconButton
                        small
                        icon="delete"
                        label={t('paint.tray.remove')}
                        selected={isRemoving}
                        onPress={() => setRemoving(!isRemoving)}
                    />
                )}
            </View>
        </Popover>
    );
}

const styles = StyleSheet.create({
    note: { minHeight: 32 },
    grid: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: GAP.tiny },
});
