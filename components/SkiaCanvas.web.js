import { Canvas } from '@shopify/react-native-skia';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';

/** Skia tags its browser canvas as Display P3 but draws sRGB values, which oversaturates them. */
export default function SkiaCanvas(props) {
    const view = useRef(null);
    useEffect(() => {
        const canvas = view.current.querySelector('canvas');
        const { getContext } = canvas;
        canvas.getContext = (...request) => {
            const context = getContext.apply(canvas, request);
            const pinned = { configurable: true, get: () => 'srgb', set() {} };
            return context && Object.defineProperty(context, 'drawingBufferColorSpace', pinned);
        };
    }, []);
    return (
        <View ref={view}>
            <Canvas {...props} />
        </View>
    );
}
