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
    bands: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
    across: { flexDirection: 'row' },
    band: { flex: 1 },
});
