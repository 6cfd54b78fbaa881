import { StyleSheet } from 'react-native';

import { useToolInHand } from '../tools/index.js';
import ModeChoice from './ModeChoice.js';
import Stack from './Stack.js';

/** The modes of a tool whose options fill the bar, as a column beside the rail. */
export default function ModeBar() {
    const [tool] = useToolInHand().levels;
    if (!tool.hasModeBar) return null;
    return (
        <Stack style={styles.column}>
            <ModeChoice column tool={tool} />
        </Stack>
    );
}

const styles = StyleSheet.create({
    column: { justifyContent: 'center' },
});
