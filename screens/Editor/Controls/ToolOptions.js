import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import IconButton from '../../../components/IconButton.js';
import { GAP } from '../../../constants/index.js';
import { useEditorStore } from '../../../data/store/editorStore.js';
import { usePaintStore } from '../../../data/store/paintStore.js';
import { useWindowSize } from '../../../hooks/useWindowSize.js';
import SwatchBar from '../Colour/SwatchBar.js';
import PaintExtras from '../Paint/PaintExtras.js';
import PaintOptions from '../Paint/PaintOptions.js';
import OptionPanel from './OptionPanel.js';
import PushOptions from './PushOptions.js';
import Stack from './Stack.js';

/** The bar under the viewport. */
export default function ToolOptions({ document }) {
    const { t } = useTranslation();
    const { isPhone } = useWindowSize();
    const tool = useEditorStore((state) => state.tool);
    const canvasShown = usePaintStore((state) => state.canvasShown);
    return (
        <Stack row style={styles.bar}>
            {tool === 'paint' && isPhone && (
                <OptionPanel style={styles.tight}>
                    <IconButton
                        icon="canvas"
                        label={t('paint.canvas')}
                        selected={canvasShown}
                        onPress={() => usePaintStore.setState({ canvasShown: !canvasShown })}
                    />
                    <PaintExtras />
                </OptionPanel>
            )}
            {tool === 'paint' && <PaintOptions document={document} />}
            {tool === 'push' && <PushOptions />}
            {(tool === 'place' || tool === 'paint') && <SwatchBar />}
        </Stack>
    );
}

const styles = StyleSheet.create({
    bar: { justifyContent: 'center', gap: GAP.tiny },
    tight: { gap: 0 },
});
