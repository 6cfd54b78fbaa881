import { StyleSheet } from 'react-native';

import { GAP } from '../../../constants/index.js';
import { useToolInHand } from '../tools/index.js';
import Stack from './Stack.js';

/** The settings that are changing what the tool in hand does, just over its bar. */
export default function ToolReminders() {
    const { levels } = useToolInHand();
    return (
        <Stack row style={styles.row}>
            {levels.map(({ id, Reminders }) => Reminders && <Reminders key={id} />)}
        </Stack>
    );
}

const styles = StyleSheet.create({
    row: {
        marginTop: 'auto',
        flexWrap: 'wrap',
        justifyContent: 'center',
        alignItems: 'flex-end',
        gap: GAP.tiny,
    },
});
