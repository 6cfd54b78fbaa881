import { StyleSheet, View } from 'react-native';

import { GAP } from '../../../constants/index.js';
import { useEditorStore } from '../../../data/store/editorStore.js';
import SwatchBar from '../Colour/SwatchBar.js';
import PushOptions from './PushOptions.js';

/** The bar under the viewport. */
export default function ToolOptions() {
    const tool = useEditorStore((state) => state.tool);
    return (
        <View style={styles.bar}>
            {tool === 'push' && <PushOptions />}
            {tool === 'place' && <SwatchBar />}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        justifyContent: 'center',
        gap: GAP.small,
        pointerEvents: 'box-none',
    },
});
