import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';

import PixelText from '../../components/PixelText.js';
import { GAP, INK } from '../../constants/index.js';
import { EMPTY_VIEW, orbit } from '../../viewport/camera.js';
import Viewport from '../../viewport/Viewport.js';
import { frameShot } from './framing.js';

const BARE = { grid: false, blockLines: false, texelGrid: false, cutters: false };
const STANDS_FOR_TRANSPARENT = 0x606060;
const BORDER = 2;

/** Shows what the picture will hold. A drag changes `view`, a shared `{ yaw, pitch }`. */
export default function Preview({ scene, subject, view, shot, disabled }) {
    const { t } = useTranslation();
    const [room, setRoom] = useState(null);
    const { width, height, turns, background } = shot;
    const camera = useDerivedValue(() => frameShot(subject, view.get(), { width, height, turns }));

    useEffect(() => {
        const before = scene.setDisplay({
            ...BARE,
            background: background ?? STANDS_FOR_TRANSPARENT,
        });
        return () => void scene.setDisplay(before);
    }, [scene, background]);

    const drag = useMemo(
        () =>
            Gesture.Pan()
                .enabled(!disabled)
                .onChange(({ changeX, changeY }) => {
                    'worklet';
                    const from = { ...EMPTY_VIEW, ...view.get() };
                    const { yaw, pitch } = orbit(from, from.target, changeX, changeY);
                    view.set({ yaw, pitch });
                }),
        [view, disabled],
    );

    const zoom = room && Math.min(room.width / width, room.height / height);
    const fitted = (side) => Math.max(Math.floor(side * zoom), 4 * BORDER);
    return (
        <View style={styles.column}>
            <GestureDetector gesture={drag}>
                <View
                    collapsable={false}
                    style={styles.room}
                    onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
                >
                    {room !== null && (
                        <View
                            testID="preview"
                            style={[styles.frame, { width: fitted(width), height: fitted(height) }]}
                        >
                            <Viewport scene={scene} camera={camera} style={styles.picture} />
                        </View>
                    )}
                </View>
            </GestureDetector>
            <PixelText shadow numberOfLines={1} style={styles.hint}>
                {t(background === null ? 'render.hintTransparent' : 'render.hint')}
            </PixelText>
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
    hint: { textAlign: 'center' },
});
