import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import IconButton from '../../../components/IconButton.js';
import { GAP } from '../../../constants/index.js';
import { useEditorStore } from '../../../data/store/editorStore.js';
import { useSafePadding } from '../../../hooks/useSafePadding.js';
import ColourPicker from '../Colour/ColourPicker.js';
import Hint from './Hint.js';
import HistoryButtons from './HistoryButtons.js';
import OpenButtons from './OpenButtons.js';
import Stack from './Stack.js';
import StatusLine from './StatusLine.js';
import StylusSwitch from './StylusSwitch.js';
import ToolButtons from './ToolButtons.js';
import ToolOptions from './ToolOptions.js';
import ViewButton from './ViewButton.js';

export default function PhoneControls({ stage, sheet, onOpen, onBack }) {
    const { t } = useTranslation();
    const popover = useEditorStore((state) => state.popover);
    const padding = useSafePadding(GAP.tiny);
    return (
        <Stack row grow style={[styles.gapped, padding]}>
            <Stack spread>
                <ToolButtons />
                <IconButton icon="back" label={t('common.back')} onPress={onBack} />
            </Stack>
            <Stack grow style={styles.gapped}>
                <Stack grow style={styles.middle}>
                    <StatusLine stage={stage} />
                    <Hint stage={stage} />
                    {popover === 'colour' && (
                        <ColourPicker project={stage.document.project} withMaterials />
                    )}
                </Stack>
                <ToolOptions />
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
