import { StyleSheet, View } from 'react-native';

/** Equal stripes of `colours` that fill the parent: a gradient in the app's pixel manner. */
export default function Bands({ colours, across }) {
    return (
        <View style={[styles.bands, across && styles.across]}>
            {colours.map((backgroundColor, index) => (
                <View key={index} style={[styles.band, { backgroundColor }]} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    bands: StyleSheet.absoluteFill,
    across: { flexDirection: 'row' },
    band: { flex: 1 },
});
