import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import FormScroll from '../../../components/FormScroll.js';
import IconButton from '../../../components/IconButton.js';
import Panel from '../../../components/Panel.js';
import { GAP, INK } from '../../../constants/index.js';
import { closePopover } from '../../../data/store/editorStore.js';
import { useKeyboardHeight } from '../../../hooks/useKeyboardHeight.js';
import { usePaintPanel } from '../Paint/usePaintPanel.js';
import Stack from './Stack.js';

/** A panel that rises from the options bar, or stands at the top if `high` or typed in. */
export default function Popover({ width, clearOfClose, high, right, children }) {
    const { t } = useTranslation();
    const hasPanel = usePaintPanel().isShown;
    const isTyping = useKeyboardHeight() > 0;
    return (
        <Stack
            style={[
                styles.area,
                !isTyping && !high && styles.low,
                (right || hasPanel) && styles.right,
            ]}
        >
            <Panel style={[styles.panel, { width }]}>
                <FormScroll contentStyle={[styles.content, clearOfClose && styles.narrow]}>
                    {children}
                </FormScroll>
                <IconButton
                    small
                    icon="close"
                    label={t('common.close')}
                    style={styles.close}
                    onPress={closePopover}
                />
            </Panel>
        </Stack>
    );
}

const styles = StyleSheet.create({
    area: { ...StyleSheet.absoluteFill, alignItems: 'center' },
    right: { alignItems: 'flex-end' },
    low: { justifyContent: 'flex-end' },
    panel: {
        maxWidth: '100%',
        maxHeight: 400,
        flexShrink: 1,
        padding: 0,
        backgroundColor: INK.densePanel,
    },
    content: { padding: GAP.medium },
    narrow: { paddingRight: 56 },
    close: { position: 'absolute', top: GAP.tiny, right: GAP.tiny },
});
