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

/**
 * A panel that rises from the options bar, or stands at the top if `high` or typed in. One that is
 * `aside` may take the full height, at whichever side leaves more of the model in sight.
 */
export default function Popover({ width, clearOfClose, high, right, aside, children }) {
    const { t } = useTranslation();
    const hasPanel = usePaintPanel().isShown;
    const isTyping = useKeyboardHeight() > 0;
    return (
        <Stack
            style={[
                styles.area,
                !isTyping && !high && !aside && styles.low,
                (right || aside || hasPanel) && styles.right,
                aside && hasPanel && styles.left,
            ]}
        >
            <Panel style={[styles.panel, aside && styles.tall, { width }]}>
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
    left: { alignItems: 'flex-start' },
    right: { alignItems: 'flex-end' },
    low: { justifyContent: 'flex-end' },
    panel: {
        maxWidth: '100%',
        maxHeight: 400,
        flexShrink: 1,
        padding: 0,
        backgroundColor: INK.densePanel,
    },
    tall: { maxHeight: '100%' },
    content: { padding: GAP.medium },
    narrow: { paddingRight: 56 },
    close: { position: 'absolute', top: GAP.tiny, right: GAP.tiny },
});
