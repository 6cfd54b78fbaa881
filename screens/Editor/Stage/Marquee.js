import { StyleSheet, View } from 'react-native';

import { INK } from '../../../constants/index.js';
import { useFeedbackStore } from '../../../data/store/feedbackStore.js';

// Large enough to show round a finger, as the sign that the hold has been felt.
const MARGIN = 32;

export default function Marquee() {
    const marquee = useFeedbackStore((state) => state.marquee);
    if (marquee === null) return null;
    const [from, to] = marquee;
    const margin = from === to ? MARGIN : 0;
    const box = {
        left: Math.min(from.x, to.x) - margin,
        top: Math.min(from.y, to.y) - margin,
        width: Math.abs(from.x - to.x) + 2 * margin,
        height: Math.abs(from.y - to.y) + 2 * margin,
    };
    return <View style={[styles.marquee, box]} />;
}

const styles = StyleSheet.create({
    marquee: {
        position: 'absolute',
        borderColor: INK.yellow,
        borderWidth: 2,
        backgroundColor: 'rgba(255, 230, 0, 0.12)',
        pointerEvents: 'none',
    },
});
