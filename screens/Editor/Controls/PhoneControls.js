import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import IconButton from '../../../components/IconButton.js';
import { GAP, ICON_SIZE, SHEET_WIDTH } from '../../../constants/index.js';
import { useEditorStore } from '../../../data/store/editorStore.js';
import { usePaintStore } from '../../../data/store/paintStore.js';
import { useToastStore } from '../../../data/store/toastStore.js';
import { useSafePadding } from '../../../hooks/useSafePadding.js';
import { leaveTool, useToolInHand } from '../tools/index.js';
import ViewButtons from '../Views/ViewButtons.js';
import Hint from './Hint.js';
import HistoryButtons from './HistoryButtons.js';
import ModeBar from './ModeBar.js';
import OpenButtons from './OpenButtons.js';
import Popovers from './Popovers.js';
import Stack from './Stack.js';
import StatusLine from './StatusLine.js';
import StylusSwitch from './StylusSwitch.js';
import ToolButtons from './ToolButtons.js';
import ToolOptions from './ToolOptions.js';
import ToolReminders from './ToolReminders.js';

export default function PhoneControls({ stage, sheet, onOpen, onBack }) {
    const { t } = useTranslation();
    const { layout } = useToolInHand();
    const canvasShown = usePaintStore((state) => state.canvasShown);
    const hasPopover = useEditorStore((state) => state.popover !== null);
    const hasToast = useToastStore((state) => state.toast !== null);
    const padding = useSafePadding(GAP.tiny);
    return (
        <Stack row grow style={[styles.gapped, padding]}>
            <Stack spread>
                {layout ? (
                    <Stack>
                        <layout.Rail stage={stage} />
                    </Stack>
                ) : (
                    <ToolButtons />
                )}
                {layout ? (
                    <IconButton
                        key="done"
                        light
                        icon="done"
                        label={t('paint.done')}
                        onPress={leaveTool}
                    />
                ) : (
                    <IconButton icon="back" label={t('common.back')} onPress={onBack} />
                )}
            </Stack>
            <Stack grow style={styles.gapped}>
                <Stack row grow style={styles.gapped}>
                    <ModeBar />
                    {layout && (
                        <Stack>
                            <layout.SecondRail stage={stage} />
                        </Stack>
                    )}
                    <Stack row grow style={styles.gapped}>
                        <Stack
                            grow
                            style={[
                                styles.notes,
                                canvasShown && styles.besideCanvasButtons,
                                sheet !== null && styles.besideSheet,
                            ]}
                        >
                            <StatusLine stage={stage} narrow={sheet !== null} />
                            <Hint stage={stage} quiet={hasPopover || hasToast || sheet !== null} />
                            {!hasPopover && <ToolReminders aside />}
                        </Stack>
                        <Popovers stage={stage} />
                    </Stack>
                    <Stack>
                        <StylusSwitch />
                    </Stack>
                </Stack>
                <ToolOptions stage={stage} />
            </Stack>
            <Stack spread>
                <HistoryButtons document={stage.document} />
                <OpenButtons places={['layers', 'effects']} sheet={sheet} onOpen={onOpen} />
                <ViewButtons stage={stage} covered={sheet === null ? 0 : SHEET_WIDTH.phone} />
                <OpenButtons places={['export']} onOpen={onOpen} />
            </Stack>
        </Stack>
    );
}

const styles = StyleSheet.create({
    gapped: { gap: GAP.tiny },
    notes: { alignItems: 'center' },
    besideCanvasButtons: { marginRight: ICON_SIZE.phone.cell },
    besideSheet: { marginRight: SHEET_WIDTH.phone + GAP.tiny },
});
