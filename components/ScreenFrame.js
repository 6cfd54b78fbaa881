import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import backdrop from '../assets/backdrop.png';
import { GAP, INK } from '../constants/index.js';
import { useSafePadding } from '../hooks/useSafePadding.js';
import { useWindowSize } from '../hooks/useWindowSize.js';
import IconButton from './IconButton.js';
import PixelText from './PixelText.js';

/**
 * A screen over the shaded backdrop: `title` on top, Back at the bottom left if there is an
 * `onBack`, the `action` element at the bottom right and `footer` between them. Children fill the rest.
 */
export default function ScreenFrame({ title, onBack, footer, action, children }) {
    const { t } = useTranslation();
    const { isPhone } = useWindowSize();
    const gap = isPhone ? GAP.small : GAP.large;
    const padding = useSafePadding(gap);
    return (
        <View style={styles.screen}>
            <Image source={backdrop} resizeMode="cover" style={styles.backdrop} aria-hidden />
            <View style={[styles.shade, padding, { gap }]}>
                {title !== undefined && (
                    <PixelText
                        shadow
                        role="heading"
                        size={isPhone ? 'medium' : 'heading'}
                        numberOfLines={1}
                        style={styles.title}
                    >
                        {title}
                    </PixelText>
                )}
                <View style={styles.content}>{children}</View>
                {Boolean(onBack || footer || action) && (
                    <View style={[styles.bar, { gap }]}>
                        {onBack && (
                            <IconButton icon="back" label={t('common.back')} onPress={onBack} />
                        )}
                        <View style={styles.footer}>{footer}</View>
                        {action}
                    </View>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: INK.night },
    backdrop: { position: 'absolute', width: '100%', height: '100%' },
    shade: { flex: 1, backgroundColor: INK.shade },
    title: { textAlign: 'center' },
    content: { flex: 1 },
    bar: { flexDirection: 'row', alignItems: 'center' },
    footer: { flex: 1 },
});
