import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import { useImperativeHandle, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

/**
 * A clear square of `side` points over its parent. `ref.current.show(draw)` calls `draw(canvas)` at
 * once, and shows the result in place of the last.
 */
export default function SkiaCanvas({ ref, side }) {
    const [blank] = useState(() => createPicture(() => {}));
    const picture = useSharedValue(blank);
    useImperativeHandle(ref, () => ({ show: (draw) => picture.set(createPicture(draw)) }));
    return (
        <Canvas style={{ position: 'absolute', width: side, height: side }}>
            <Picture picture={picture} />
        </Canvas>
    );
}
