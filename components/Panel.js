import { StyleSheet, View } from 'react-native';

import { CORNER, GAP, INK } from '../constants/index.js';

export default function Panel({ style, ...rest }) {
    return <View style={[styles.panel, style]} {...rest} />;
}

const styles = StyleSheet.create({
    panel: {
        backgroundColor: INK.panel,
        borderRadius: CORNER.panel,
        padding: GAP.medium,
        gap: GAP.small,
    },
});
