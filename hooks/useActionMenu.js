import { useActionSheet } from '@expo/react-native-action-sheet';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CORNER, INK, PIXEL_FONT, TYPE_SCALE } from '../constants/index.js';
import { useWindowSize } from './useWindowSize.js';

/**
 * Gives `showMenu({ title?, actions })`, which opens the action sheet with a Cancel row added.
 * An action is `{ label, onPress, destructive? }`.
 */
export function useActionMenu() {
    const { t } = useTranslation();
    const { showActionSheetWithOptions } = useActionSheet();
    const { height } = useWindowSize();
    const insets = useSafeAreaInsets();
    const fit = { maxHeight: height - insets.top, paddingBottom: insets.bottom };

    return ({ title, actions }) =>
        showActionSheetWithOptions(
            {
                title,
                options: [...actions.map(({ label }) => label), t('common.cancel')],
                cancelButtonIndex: actions.length,
                destructiveButtonIndex: actions.flatMap((action, index) =>
                    action.destructive ? [index] : [],
                ),
                tintColor: INK.white,
                destructiveColor: INK.error,
                cancelButtonTintColor: INK.muted,
                containerStyle: [styles.menu, fit],
                textStyle: styles.row,
                titleTextStyle: styles.title,
            },
            (index) => actions[index]?.onPress(),
        );
}

const styles = StyleSheet.create({
    menu: {
        alignSelf: 'center',
        width: '100%',
        maxWidth: 480,
        backgroundColor: INK.densePanel,
        borderTopLeftRadius: CORNER.panel,
        borderTopRightRadius: CORNER.panel,
    },
    row: { fontFamily: PIXEL_FONT, fontSize: TYPE_SCALE.medium },
    title: { fontFamily: PIXEL_FONT, fontSize: TYPE_SCALE.small, color: INK.yellow },
});
