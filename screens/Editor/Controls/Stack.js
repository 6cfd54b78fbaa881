import { StyleSheet, View } from 'react-native';

/** A row or column of controls whose gaps let touches through to the viewport. */
export default function Stack({ row, grow, spread, style, ...rest }) {
    const layout = [row && styles.row, grow && styles.grow, spread && styles.spread];
    return <View style={[styles.stack, layout, style]} {...rest} />;
}

const styles = StyleSheet.create({
    stack: { pointerEvents: 'box-none' },
    row: { flexDirection: 'row' },
    grow: { flex: 1, minWidth: 0, minHeight: 0 },
    spread: { justifyContent: 'space-between' },
});
