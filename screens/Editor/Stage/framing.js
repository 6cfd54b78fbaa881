import { worldBounds } from '../../../engine/project/bounds.js';
import { frame, pan } from '../../../viewport/camera.js';

/** Frames a box in what is left of the view when `covered` points of its right are hidden. */
export function frameBox(box, size, { covered = 0, blockSize, ...from } = {}) {
    const free = { width: Math.max(size.width - covered, size.width / 4), height: size.height };
    return pan(frame(box, free, from, blockSize), size, (free.width - size.width) / 2, 0);
}

export function frameObjects(project, objects, size, options) {
    const blockSize = objects.reduce((least, { scale }) => Math.min(least, scale), 1);
    return frameBox(worldBounds(project, objects), size, { ...options, blockSize });
}
