import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import LabelButton from '../../components/LabelButton.js';
import PixelText from '../../components/PixelText.js';
import PointerSurface from '../../components/PointerSurface';
import { GAP, INK } from '../../constants/index.js';
import { useWindowSize } from '../../hooks/useWindowSize.js';
import { PLAIN_DISPLAY } from '../../viewport/scene/display.js';
import Viewport from '../../viewport/Viewport.js';
import { cameraFor } from './framing.js';
import { useFraming } from './useFraming.js';

const BORDER = 2;

function usePictureDisplay(scene, { background, lighting }) {
    const { sunTurn, groundShadow, groundHeight, hardAlpha } = lighting;
    useEffect(() => {
        const before = scene.setDisplay({
            ...PLAIN_DISPLAY,
            ...{ background, sunTurn, groundShadow, groundHeight, hardAlpha },
            chequerboard: background === null,
            fullDetail: true,
        });
        return () => void scene.setDisplay(before);
    }, [scene, background, sunTurn, groundShadow, groundHeight, hardAlpha]);
}

/** Shows what the picture will hold. Gestures change `view`, a shared value: see `cameraFor`. */
export default function Preview({ scene, subject, view, shot, disabled, onFit, onEditorView }) {
    const { t } = useTranslation();
    const { isPhone } = useWindowSize();
    const [room, setRoom] = useState({ width: 0, height: 0 });
    const { width, height, turns, orthographic } = shot;
    const camera = useDerivedValue(() =>
        cameraFor(subject, view.get(), { width, height, turns, orthographic }, 0),
    );
    usePictureDisplay(scene, shot);

    const zoom = Math.min(room.width / width, room.height / height);
    const fitted = (side) => Math.max(Math.floor(side * zoom), 4 * BORDER);
    const framing = useFraming(view, subject, shot, room, fitted(height) - 2 * BORDER, disabled);
    return (
        <View style={styles.column}>
            <PointerSurface
                {...framing}
                style={styles.room}
                onLayout={({ nativeEvent: { layout } }) =>
                    setRoom({ width: layout.width, height: layout.height })
                }
            >
                {room.width > 0 && (
                    <View
                        testID="preview"
                        style={[styles.frame, { width: fitted(width), height: fitted(height) }]}
                    >
                        <Viewport scene={scene} camera={camera} style={styles.picture} />
                    </View>
                )}
            </PointerSurface>
            <View style={styles.below}>
                <LabelButton label={t('render.fit')} disabled={disabled} onPress={onFit} />
                <LabelButton
                    label={t('render.editorView')}
                    disabled={disabled}
                    onPress={onEditorView}
                />
                {!isPhone && (
                    <PixelText shadow style={styles.hint}>
                        {t('render.hint')}
                    </PixelText>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    column: { flex: 1, gap: GAP.tiny },
    room: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    frame: {
        position: 'absolute',
        borderColor: INK.white,
        borderWidth: BORDER,
        pointerEvents: 'none',
    },
    picture: { flex: 1 },
    hint: { flexShrink: 1 },
    below: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: GAP.small },
});
