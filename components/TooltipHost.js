import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CORNER, GAP, INK } from '../constants/index.js';
import { useTooltipStore } from '../hooks/useTooltip.js';
import { useWindowSize } from '../hooks/useWindowSize.js';
import PixelText from './PixelText.js';

// Nearer than this to the top or a side of the window, a name has no room above its icon.
const ROOM = { above: 56, beside: 130 };

/** The side of the icon that its name goes on, and a box there that ends inside the window. */
function placeBy({ x, y, width, height }, window) {
    const middle = x + width / 2;
    const reach = Math.min(middle, window.width - middle) - GAP.small;
    if (y >= ROOM.above && reach >= ROOM.beside) {
        const bottom = window.height - y + GAP.small;
        return ['above', { left: middle - reach, width: 2 * reach, bottom, alignItems: 'center' }];
    }
    const row = { top: y, minHeight: height, left: GAP.small, right: GAP.small };
    return middle < window.width / 2
        ? ['right', { ...row, left: x + width + GAP.small, alignItems: 'flex-start' }]
        : ['left', { ...row, right: window.width - x + GAP.small, alignItems: 'flex-end' }];
}

/** Shows the name of the icon that is held or hovered over, with an arrow towards it. */
export default function TooltipHost() {
    const { t } = useTranslation();
    const window = useWindowSize();
    const tooltip = useTooltipStore((state) => state.tooltip);
    if (tooltip === null) return null;
    const [side, box] = placeBy(tooltip.icon, window);
    return (
        <View style={[styles.box, box]}>
            <View role="tooltip" style={styles.tooltip}>
                <PixelText ink="black">
                    {t(`common.tooltip.${side}`, { label: tooltip.label })}
                </PixelText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    box: { position: 'absolute', justifyContent: 'center', pointerEvents: 'none' },
    tooltip: {
        maxWidth: '100%',
        paddingHorizontal: GAP.small,
        paddingVertical: GAP.tiny,
        backgroundColor: INK.white,
        borderColor: INK.black,
        borderRadius: CORNER.control,
        borderWidth: 2,
    },
});
