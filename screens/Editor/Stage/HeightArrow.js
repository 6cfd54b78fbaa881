import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import PixelText from '../../../components/PixelText.js';
import { CORNER, GAP, INK } from '../../../constants/index.js';
import { ARM_LENGTH, armAt } from '../tools/arms.js';
import { hideArrow, sizeText, useHeightArrow } from '../tools/heightArrow.js';
import Arrow from './Arrow.js';

const LABEL_OFFSET = { x: 18, y: -10 };

function SizeLabel({ stage, arrow }) {
    const { camera, size } = stage.shared;
    const { foot, step } = arrow;
    const placement = useAnimatedStyle(() => {
        const arm = armAt(camera.get(), size.get(), foot, step);
        if (arm === null) return { opacity: 0 };
        const { base, direction } = arm;
        return {
            opacity: 1,
            transform: [
                { translateX: base.x + direction.x * ARM_LENGTH + LABEL_OFFSET.x },
                { translateY: base.y + direction.y * ARM_LENGTH + LABEL_OFFSET.y },
            ],
        };
    }, [camera, size, foot, step]);
    return (
        <Animated.View style={[styles.label, placement]}>
            <PixelText ink="yellow">{sizeText(arrow, 1)}</PixelText>
        </Animated.View>
    );
}

/** The arrow on the rectangle just made, until the model or the tool changes. */
export default function HeightArrow({ stage }) {
    const { document } = stage;
    const { arrow, isDragged } = useHeightArrow();
    useEffect(() => {
        const isStep = ({ type }) => type !== 'draft' && type !== 'cancel';
        const unsubscribe = document.subscribe((event) => isStep(event) && hideArrow());
        return () => {
            unsubscribe();
            hideArrow();
        };
    }, [document]);
    if (arrow === null || isDragged) return null;
    return (
        <>
            <Arrow
                stage={stage}
                point={arrow.foot}
                step={arrow.step}
                ink={INK.yellow}
                testID="height-arrow"
            />
            <SizeLabel stage={stage} arrow={arrow} />
        </>
    );
}

const styles = StyleSheet.create({
    label: {
        position: 'absolute',
        left: 0,
        top: 0,
        padding: GAP.tiny,
        borderRadius: CORNER.control,
        backgroundColor: INK.panel,
        pointerEvents: 'none',
    },
});
