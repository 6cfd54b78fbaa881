import { GLView } from 'expo-gl';
import { useEffect, useId, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';

import { redrawHost } from './renderer/host.js';
import { startRenderer, SURFACE_PROPS } from './uiThread';

/**
 * Draws a scene. `camera`, and the optional `previewStep` and `loupe`, are shared values; a loupe is
 * null or `{ focus, centre, radius, zoom }` in points.
 */
export default function Viewport({ scene, camera, previewStep, loupe, style }) {
    const id = useId();
    // A restored context may be the same object, so each one is wrapped anew.
    const [surface, setSurface] = useState(null);
    const [layout, setLayout] = useState(null);
    const { scale: density } = useWindowDimensions();
    const renderer = useRef(null);

    useEffect(() => {
        if (surface === null || !scene) return undefined;
        const values = { camera, previewStep, loupe };
        const started = startRenderer(id, surface.gl, values, (report) => link.onReport(report));
        const link = scene.attach(started.send);
        renderer.current = started;
        return () => {
            renderer.current = null;
            link.detach();
            started.stop();
        };
    }, [id, surface, scene, camera, previewStep, loupe]);

    useEffect(() => {
        if (!layout?.width || !layout.height) return;
        const size = { width: layout.width, height: layout.height, density };
        renderer.current?.send([{ type: 'size', size }]);
    }, [layout, density, surface, scene, camera, previewStep, loupe]);

    useAnimatedReaction(
        () => [camera.value, previewStep?.value, loupe?.value],
        () => redrawHost(id),
    );

    return (
        <GLView
            {...SURFACE_PROPS}
            style={style}
            onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
            onContextCreate={(gl) => setSurface({ gl })}
        />
    );
}
