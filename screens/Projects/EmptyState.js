import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet } from 'react-native';

import emblem from '../../assets/emblem.png';
import Panel from '../../components/Panel.js';
import PixelText from '../../components/PixelText.js';
import { GAP } from '../../constants/index.js';
import { useWindowSize } from '../../hooks/useWindowSize.js';

export default function EmptyState({ children }) {
    const { t } = useTranslation();
    const { isPhone } = useWindowSize();
    const side = isPhone ? 128 : 256;
    // The emblem has a wide clear margin of its own.
    const emblemSize = { width: side, height: side, marginVertical: -side / 5 };
    return (
        <ScrollView contentContainerStyle={styles.page}>
            <Panel style={[styles.panel, !isPhone && styles.roomy]}>
                <Image source={emblem} style={emblemSize} aria-hidden />
                <PixelText size="large">{t('projects.empty')}</PixelText>
                <PixelText ink="muted" style={styles.hint}>
                    {t('projects.emptyHint')}
                </PixelText>
                {children}
            </Panel>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
    panel: { maxWidth: '100%', alignItems: 'center', padding: GAP.large, gap: GAP.medium },
    roomy: { padding: 2 * GAP.large, gap: GAP.large },
    hint: { maxWidth: 480, textAlign: 'center' },
});
