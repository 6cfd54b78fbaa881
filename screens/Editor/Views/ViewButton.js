import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';

import Icon from '../../../components/Icon.js';
import PointerSurface from '../../../components/PointerSurface';
import { useGestures } from '../../../hooks/gestures/useGestures.js';
import { usePressSpring } from '../../../hooks/usePressSpring.js';
import { useTooltip } from '../../../hooks/useTooltip.js';
import { useStageActions } from '../Stage/useStageActions.js';

/** For when the model fills the screen: a drag from here orbits, and a tap frames the model. */
export default function ViewButton({ stage, onFrame }) {
    const { t } = useTranslation();
    const spring = usePressSpring();
    const { onPressIn, onPressOut } = spring.handlers;
    const [icon, tooltip] = useTooltip(t('editor.view'));
    const isHovered = useRef(false);

    const startGesture = useCallback(() => {
        onPressIn();
        tooltip.hide();
        tooltip.showSoon();
        // The button is no point on the model, so it turns about the middle of the view.
        stage.shared.touched.set(null);
        return {
            drags: 'never',
            cancel() {
                onPressOut();
                tooltip.hide();
            },
            release() {
                onPressOut();
                if (!tooltip.isShown()) onFrame();
                tooltip.hideSoon();
            },
        };
    }, [stage, onFrame, onPressIn, onPressOut, tooltip]);

    const onHover = useCallback(
        (point) => {
            if (point === null) tooltip.hide();
            else if (!isHovered.current) tooltip.showSoon();
            isHovered.current = point !== null;
        },
        [tooltip],
    );

    return (
        <PointerSurface
            accessible
            role="button"
            aria-label={t('editor.view')}
            onAccessibilityTap={() => onFrame()}
            onKeyDown={({ key }) => (key === 'Enter' || key === ' ') && onFrame()}
            onHover={onHover}
            onPointer={useGestures(startGesture, useStageActions(stage))}
        >
            <View ref={icon} collapsable={false}>
                <Animated.View style={spring.style}>
                    <Icon name="view" />
                </Animated.View>
            </View>
        </PointerSurface>
    );
}
