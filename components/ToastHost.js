import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GAP, INK } from '../constants/index.js';
import { useFeedbackStore } from '../data/store/feedbackStore.js';
import { hideToast, useToastStore } from '../data/store/toastStore.js';
import { useWindowSize } from '../hooks/useWindowSize.js';
import LabelButton from './LabelButton.js';
import Panel from './Panel.js';
import PixelText from './PixelText.js';

// On a phone it takes the place of the Editor's hint, and on a tablet it goes below it.
const TOP = { phone: 42, tablet: 82 };

const readingTimeMs = (text) => 3000 + 50 * text.length;
const DECIDING_MS = 6000;

/** Shows the latest toast under the top bar, for as long as it takes to read or until tapped. */
export default function ToastHost() {
    const { t } = useTranslation();
    const { top } = useSafeAreaInsets();
    const { isPhone } = useWindowSize();
    const toast = useToastStore((state) => state.toast);
    const covered = useToastStore((state) => state.covered);
    // It would lie over the figure that a drag has reached.
    const hasReadout = useFeedbackStore((state) => state.readout !== null);
    const text = toast && t(toast.code, toast.values);

    useEffect(() => {
        if (toast === null) return undefined;
        AccessibilityInfo.announceForAccessibility(text);
        const timer = setTimeout(hideToast, readingTimeMs(text) + (toast.action ? DECIDING_MS : 0));
        return () => clearTimeout(timer);
    }, [toast, text]);

    if (toast === null || hasReadout) return null;
    return (
        <View
            style={[styles.band, { top: top + TOP[isPhone ? 'phone' : 'tablet'], right: covered }]}
        >
            <Pressable accessible={false} tabIndex={-1} style={styles.toast} onPress={hideToast}>
                <Panel role="alert" style={[styles.panel, toast.action && styles.offer]}>
                    <PixelText style={styles.text}>{text}</PixelText>
                    {toast.action && (
                        <LabelButton
                            main
                            label={t(toast.action.label)}
                            onPress={toast.action.run}
                        />
                    )}
                </Panel>
            </Pressable>
        </View>
    );
}

const styles = StyleSheet.create({
    band: {
        position: 'absolute',
        left: 0,
        alignItems: 'center',
        pointerEvents: 'box-none',
    },
    toast: { maxWidth: '70%' },
    text: { flexShrink: 1 },
    offer: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingVertical: GAP.tiny,
        paddingRight: GAP.tiny,
    },
    panel: {
        paddingVertical: GAP.small,
        backgroundColor: INK.black,
        borderColor: INK.white,
        borderWidth: 2,
    },
});
