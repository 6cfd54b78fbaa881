import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';

import { GAP, INK } from '../constants/index.js';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight.js';
import { useSafePadding } from '../hooks/useSafePadding.js';
import { useWindowSize } from '../hooks/useWindowSize.js';
import FormScroll from './FormScroll.js';
import LabelButton from './LabelButton.js';
import Panel from './Panel.js';
import PixelText from './PixelText.js';

const ORIENTATIONS = ['landscape', 'portrait'];

/**
 * Mount it to show it. `actions` are LabelButton props, the main one last. With `onClose` it gains
 * a button before them, named `closeLabel` or Cancel, which Escape and Android's back also press.
 * A tap outside does nothing, so that typed text is never lost by accident.
 */
export default function Dialog({ title, actions = [], onClose, closeLabel, children }) {
    const { t } = useTranslation();
    const { isPhone } = useWindowSize();
    const padding = useSafePadding(GAP.small);
    const isTyping = useKeyboardHeight() > 0;
    const closing = onClose ? [{ label: closeLabel ?? t('common.cancel'), onPress: onClose }] : [];
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            supportedOrientations={ORIENTATIONS}
            onRequestClose={() => onClose?.()}
        >
            <FormScroll
                style={styles.shade}
                contentStyle={[styles.page, padding, !isPhone && !isTyping && styles.centred]}
            >
                <Panel style={[styles.panel, !isPhone && styles.roomy]}>
                    {!(isPhone && isTyping) && (
                        <PixelText size="medium" role="heading">
                            {title}
                        </PixelText>
                    )}
                    {children}
                    <View style={styles.actions}>
                        {[...closing, ...actions].map((action) => (
                            <LabelButton key={action.label} {...action} />
                        ))}
                    </View>
                </Panel>
            </FormScroll>
        </Modal>
    );
}

const styles = StyleSheet.create({
    shade: { backgroundColor: INK.shade },
    page: { flexGrow: 1, alignItems: 'center' },
    centred: { justifyContent: 'center' },
    panel: { width: '100%', maxWidth: 520, backgroundColor: INK.densePanel },
    roomy: { padding: GAP.large, gap: GAP.large },
    actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: GAP.small },
});
