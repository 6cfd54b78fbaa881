import { useLayoutEffect, useMemo, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { createFollower } from './createFollower.js';

/** The state of one flat canvas, `width` by `height` points, which starts at `scale`. */
export function useFlatCanvas(document, width, height, scale) {
    const camera = useSharedValue({ x: 0, y: 0, scale });
    const [frame, setFrame] = useState(null);
    const size = useMemo(() => ({ width, height }), [width, height]);
    const follower = useMemo(
        () => createFollower(document, camera, size, setFrame),
        [document, camera, size],
    );
    useLayoutEffect(() => follower.start(), [follower]);
    return { camera, size, frame, follower };
}
