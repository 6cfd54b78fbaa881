import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import IconButton from '../../../components/IconButton.js';
import { GAP, ICON_SIZE, SHEET_WIDTH, SIDE_PANEL_WIDTH } from '../../../constants/index.js';
import { useSafePadding } from '../../../hooks/useSafePadding.js';
import { useToolInHand } from '../tools/index.js';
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

// A sheet lies over the two buttons beside the bar first.
const COVERED_OF_BAR = SHEET_WIDTH.tablet - 2 * ICON_SIZE.tablet.cell;

export default function TabletControls({ stage, sheet, onOpen, onBack }) {
    const { t } = useTranslation();
    const { layout } = useToolInHand();
    const padding = useSafePadding(GAP.medium);
    const panelWidth = layout ? SIDE_PANEL_WIDTH : 0;
    const covered = sheet === null ? panelWidth : SHEET_WIDTH.tablet;
    return (
        <Stack grow style={[styles.gapped, padding]}>
            <Stack row style={styles.top}>
                <HistoryButtons document={stage.document} />
                <Stack grow style={styles.status}>
                    <StatusLine stage={stage} />
                    <Hint stage={stage} />
                </Stack>
                <OpenButtons places={['layers', 'effects']} sheet={sheet} onOpen={onOpen} />
            </Stack>
            <Stack row grow style={styles.gapped}>
                <Stack style={styles.tools}>
                    <ToolButtons />
                </Stack>
                <ModeBar />
                <Stack grow style={styles.low}>
                    <ToolReminders />
                    <Popovers stage={stage} />
                </Stack>
                <Stack style={[styles.low, { marginRight: covered - panelWidth }]}>
                    <StylusSwitch />
                    <ViewButtons stage={stage} covered={covered} />
                </Stack>
                {layout && <layout.SidePanel stage={stage} />}
            </Stack>
            <Stack row style={styles.bottom}>
                <IconButton icon="back" label={t('common.back')} onPress={onBack} />
                <Stack grow>
                    <ToolOptions stage={stage} covered={sheet === null ? 0 : COVERED_OF_BAR} />
                </Stack>
                <OpenButtons places={['render', 'export']} onOpen={onOpen} />
            </Stack>
        </Stack>
    );
}

const styles = StyleSheet.create({
    gapped: { gap: GAP.tiny },
    top: { height: 64, alignItems: 'flex-start' },
    status: { alignItems: 'center', paddingHorizontal: GAP.small },
    tools: { justifyContent: 'center' },
    low: { justifyContent: 'flex-end' },
    bottom: { alignItems: 'center', gap: GAP.tiny },
});
