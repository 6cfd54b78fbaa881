import { Image, StyleSheet, View } from 'react-native';

import { ICONS, SELECTION_RING } from '../assets/icons/index.js';
import { ICON_SIZE } from '../constants/index.js';
import { useWindowSize } from '../hooks/useWindowSize.js';

/** A round pixel icon: black, or white if `light`. `small` keeps the phone's size on a tablet. */
export default function Icon({ name, light, selected, small }) {
    const { icon } = useWindowSize();
    const { disc, cell } = small ? ICON_SIZE.phone : icon;
    const cellSize = { width: cell, height: cell };
    return (
        <View style={[styles.cell, cellSize]} aria-hidden>
            {selected && (
                <Image source={SELECTION_RING} fadeDuration={0} style={[styles.ring, cellSize]} />
            )}
            <Image
                source={ICONS[name][light ? 'light' : 'dark']}
                fadeDuration={0}
                style={{ width: disc, height: disc }}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    cell: { alignItems: 'center', justifyContent: 'center' },
    ring: { position: 'absolute' },
});
