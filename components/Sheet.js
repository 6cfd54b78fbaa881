import BottomSheet from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CORNER, GAP, INK, SHEET_WIDTH } from '../constants/index.js';
import { useBackButton } from '../hooks/useBackButton.js';
import { useToastClearance } from '../hooks/useToastClearance.js';
import { useWindowSize } from '../hooks/useWindowSize.js';
import IconButton from './IconButton.js';
import PixelText from './PixelText.js';

const SNAP_POINTS = ['100%'];
const SLIDE = { duration: 120 };

/**
 * A bottom sheet that rises at the right, so that the model stays in sight and in reach. Mount it,
 * as a child of a full-screen view, to show it. `leading` goes before the title.
 */
export default function Sheet({ title, leading, onClose, children }) {
    const { t } = useTranslation();
    const { width, height, isPhone, icon } = useWindowSize();
    const insets = useSafeAreaInsets();
    useBackButton(onClose);
    // Undo stays in reach: in the top bar of a tablet, and in the right rail of a phone.
    const right = Math.max(insets.right, GAP.tiny) + (isPhone ? icon.cell + GAP.tiny : 0);
    const left = Math.max(0, width - right - SHEET_WIDTH[isPhone ? 'phone' : 'tablet']);
    const top = insets.top + (isPhone ? GAP.tiny : icon.cell + GAP.large);
    // Until the sheet has measured itself it sets no height, and a list would mount every row.
    const fit = { maxHeight: height - top, paddingBottom: Math.max(insets.bottom, GAP.small) };
    useToastClearance(width - left);

    return (
        <View style={[styles.dock, { top, left, right }]}>
            <BottomSheet
                accessible={false}
                accessibilityRole={null}
                accessibilityLabel={null}
                snapPoints={SNAP_POINTS}
                animationConfigs={SLIDE}
                // Leaves the clipping to the dock.
                detached
                enableOverDrag={false}
                enableDynamicSizing={false}
                // Drags inside belong to the lists and sliders.
                enableContentPanningGesture={false}
                enablePanDownToClose
                backgroundComponent={null}
                handleComponent={Grip}
                style={styles.sheet}
                onClose={onClose}
            >
                <View style={[styles.body, fit]}>
                    <View style={styles.header}>
                        {leading}
                        <PixelText role="heading" numberOfLines={2} style={styles.title}>
                            {title}
                        </PixelText>
                        <IconButton
                            small
                            icon="close"
                            label={t('common.close')}
                            onPress={onClose}
                        />
                    </View>
                    {children}
                </View>
            </BottomSheet>
        </View>
    );
}

const Grip = () => (
    <View style={styles.gripArea}>
        <View style={styles.grip} />
    </View>
);

const styles = StyleSheet.create({
    dock: {
        position: 'absolute',
        bottom: 0,
        pointerEvents: 'box-none',
        // A browser scrolls a 'hidden' box to reach a focused control that is still sliding in.
        overflow: Platform.OS === 'web' ? 'clip' : 'hidden',
    },
    sheet: {
        backgroundColor: INK.densePanel,
        borderTopLeftRadius: CORNER.panel,
        borderTopRightRadius: CORNER.panel,
    },
    gripArea: { alignItems: 'center', paddingTop: GAP.small, paddingBottom: GAP.tiny },
    grip: { width: 48, height: 4, backgroundColor: INK.track },
    body: { flex: 1, paddingHorizontal: GAP.small, gap: GAP.tiny },
    header: { flexDirection: 'row', alignItems: 'center', gap: GAP.tiny },
    title: { flex: 1, paddingLeft: GAP.tiny },
});
