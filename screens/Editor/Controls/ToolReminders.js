import { StyleSheet } from 'react-native';

import { GAP } from '../../../constants/index.js';
import { useToolInHand } from '../tools/index.js';
import Stack from './Stack.js';

/**
 * The settings that are changing what the tool in hand does, just over its bar, or `aside`, clear
 * of the model.
 */
export default function ToolReminders({ aside }) {
    const { levels } = useToolInHand();
    return (
        <Stack row={!aside} style={aside ? styles.column : styles.row}>
            {levels.map(({ id, Reminders }) => Reminders && <Reminders key={id} />)}
        </Stack>
    );
}

const styles = StyleSheet.create({
    column: {
        flex: 1,
        alignSelf: 'stretch',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        alignItems: 'flex-start',
        alignContent: 'flex-start',
        gap: GAP.tiny,
    },
    row: {
        marginTop: 'auto',
        flexWrap: 'wrap',
        justifyContent: 'center',
        alignItems: 'flex-end',
        gap: GAP.tiny,
    },
});
