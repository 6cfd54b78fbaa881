import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import { useImperativeHandle, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

/** A square of `side` points. `ref.current.show(draw)` calls `draw(canvas)`, which must cover it. */
export default function SkiaCanvas({ ref, side }) {
    const [blank] = useState(() => createPicture(() => {}));
    const picture = useSharedValue(blank);
    useImperativeHandle(ref, () => ({ show: (draw) => picture.set(createPicture(draw)) }));
    return (
        <Canvas style={{ width: side, height: side }}>
            <Picture picture={picture} />
        </Canvas>
    );
}
