import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import IconButton from '../../../components/IconButton.js';
import { GAP } from '../../../constants/index.js';
import { useEditorStore } from '../../../data/store/editorStore.js';
import { usePaintStore } from '../../../data/store/paintStore.js';
import { useSafePadding } from '../../../hooks/useSafePadding.js';
import PaintToolButtons from '../Paint/PaintToolButtons.js';
import PhoneCanvas from '../Paint/PhoneCanvas.js';
import { chooseTool } from '../tools/index.js';
import Hint from './Hint.js';
import HistoryButtons from './HistoryButtons.js';
import OpenButtons from './OpenButtons.js';
import Popovers from './Popovers.js';
import Stack from './Stack.js';
import StatusLine from './StatusLine.js';
import StylusSwitch from './StylusSwitch.js';
import ToolButtons from './ToolButtons.js';
import ToolOptions from './ToolOptions.js';
import ViewButton from './ViewButton.js';

export default function PhoneControls({ stage, sheet, onOpen, onBack }) {
    const { t } = useTranslation();
    const isPainting = useEditorStore((state) => state.tool === 'paint');
    const canvasShown = usePaintStore((state) => state.canvasShown);
    const padding = useSafePadding(GAP.tiny);
    return (
        <Stack row grow style={[styles.gapped, padding]}>
            {canvasShown && <PhoneCanvas stage={stage} />}
            <Stack spread>
                {isPainting ? <PaintToolButtons /> : <ToolButtons />}
                {isPainting ? (
                    <IconButton
                        light
                        icon="done"
                        label={t('paint.done')}
                        onPress={() => chooseTool('place')}
                    />
                ) : (
                    <IconButton icon="back" label={t('common.back')} onPress={onBack} />
                )}
            </Stack>
            <Stack grow style={styles.gapped}>
                <Stack grow style={styles.middle}>
                    {!canvasShown && <StatusLine stage={stage} />}
                    {!canvasShown && <Hint stage={stage} />}
                    <Popovers project={stage.document.project} />
                </Stack>
                <ToolOptions document={stage.document} />
            </Stack>
            <Stack spread>
                <HistoryButtons document={stage.document} />
                <OpenButtons places={['layers', 'effects']} sheet={sheet} onOpen={onOpen} />
                <StylusSwitch />
                <ViewButton stage={stage} />
                <OpenButtons places={['export']} onOpen={onOpen} />
            </Stack>
        </Stack>
    );
}

const styles = StyleSheet.create({
    gapped: { gap: GAP.tiny },
    middle: { alignItems: 'center' },
});
