import { StyleSheet } from 'react-native';

import { GAP } from '../../../constants/index.js';
import { useEditorStore } from '../../../data/store/editorStore.js';
import SwatchBar from '../Colour/SwatchBar.js';
import PaintOptions from '../Paint/PaintOptions.js';
import PushOptions from './PushOptions.js';
import Stack from './Stack.js';

/** The bar under the viewport. */
export default function ToolOptions({ document }) {
    const tool = useEditorStore((state) => state.tool);
    return (
        <Stack row style={styles.bar}>
            {tool === 'paint' && <PaintOptions document={document} />}
            {tool === 'push' && <PushOptions />}
            {(tool === 'place' || tool === 'paint') && <SwatchBar />}
        </Stack>
    );
}

const styles = StyleSheet.create({
    bar: { justifyContent: 'center', gap: GAP.tiny },
});
