import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated } from 'react-native';

import Icon from '../../../components/Icon.js';
import PointerSurface from '../../../components/PointerSurface';
import { useGestures } from '../../../hooks/gestures/useGestures.js';
import { usePressSpring } from '../../../hooks/usePressSpring.js';
import { useStageActions } from '../Stage/useStageActions.js';

/** For when the model fills the screen: a drag from here orbits, and a tap frames the model. */
export default function ViewButton({ stage, onFrame }) {
    const { t } = useTranslation();
    const spring = usePressSpring();
    const { onPressIn, onPressOut } = spring.handlers;

    const startGesture = useCallback(() => {
        onPressIn();
        // The button is no point on the model, so it turns about the middle of the view.
        stage.shared.touched.set(null);
        return {
            drags: 'never',
            cancel: onPressOut,
            release() {
                onPressOut();
                onFrame();
            },
        };
    }, [stage, onFrame, onPressIn, onPressOut]);

    return (
        <PointerSurface
            accessible
            role="button"
            aria-label={t('editor.view')}
            onAccessibilityTap={() => onFrame()}
            onKeyDown={({ key }) => (key === 'Enter' || key === ' ') && onFrame()}
            onPointer={useGestures(startGesture, useStageActions(stage))}
        >
            <Animated.View style={spring.style}>
                <Icon name="view" />
            </Animated.View>
        </PointerSurface>
    );
}
