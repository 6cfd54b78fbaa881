import { StyleSheet } from 'react-native';

import Panel from '../../../components/Panel.js';
import { GAP } from '../../../constants/index.js';

/** One group of controls in the bar under the viewport. */
export default function OptionPanel({ style, ...rest }) {
    return <Panel style={[styles.panel, style]} {...rest} />;
}

const styles = StyleSheet.create({
    panel: {
        maxWidth: '100%',
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignContent: 'center',
        alignItems: 'center',
        padding: GAP.tiny,
        gap: GAP.tiny,
    },
});
