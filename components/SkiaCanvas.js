import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import { useImperativeHandle, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

/**
 * A clear area of `width` by `height` points over its parent. `ref.current.show(draw)` calls
 * `draw(canvas)` at once, and shows the result in place of the last.
 */
export default function SkiaCanvas({ ref, width, height }) {
    const [blank] = useState(() => createPicture(() => {}));
    const picture = useSharedValue(blank);
    useImperativeHandle(ref, () => ({ show: (draw) => picture.set(createPicture(draw)) }));
    return (
        <Canvas style={{ position: 'absolute', width, height }}>
            <Picture picture={picture} />
        </Canvas>
    );
}
