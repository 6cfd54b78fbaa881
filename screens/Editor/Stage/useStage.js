import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { pickBlock } from '../../../engine/picking/pickBlock.js';
import { shownObjects } from '../../../engine/project/project.js';
import { useScene } from '../../../hooks/useScene.js';
import { rayThrough } from '../../../viewport/camera.js';
import { frameObjects } from './framing.js';

/** All that a tool needs of the viewport. `shared` holds the values that the UI thread reads. */
export function useStage(document) {
    const scene = useScene();
    const { width, height } = useWindowDimensions();
    const size = useSharedValue({ width, height });
    const camera = useSharedValue(() =>
        frameObjects(document.project, shownObjects(document.project), { width, height }),
    );
    // The last point touched on the model, which the camera turns about.
    const touched = useSharedValue(null);
    const constraint = useSharedValue(null);
    const previewStep = useSharedValue(0);
    const loupe = useSharedValue(null);

    return useMemo(() => {
        const ray = (pointer) => rayThrough(camera.get(), size.get(), pointer);
        return {
            document,
            scene,
            shared: { size, camera, touched, constraint, previewStep, loupe },
            camera: () => camera.get(),
            size: () => size.get(),
            ray,
            pick: (pointer, objects) => pickBlock(document.project, ray(pointer), { objects }),
            look(next) {
                touched.set(null);
                camera.set(next);
            },
            /** Lets the UI thread pick the push preview as the pointer moves, until given null. */
            followConstraint(next) {
                if (next !== null) previewStep.set(next.start);
                constraint.set(next);
            },
        };
    }, [document, scene, size, camera, touched, constraint, previewStep, loupe]);
}
