import { boxCentre, worldBox } from './bounds.js';

// An object's pivot is the origin that it has in an exported file.

const POINTS = {
    base: (box) => boxCentre(box).map((value, axis) => (axis === 1 ? box.min[1] : value)),
    centre: boxCentre,
    corner: (box) => box.min,
    world: () => [0, 0, 0],
};

export const PIVOTS = Object.keys(POINTS);

/** In the world's blocks. An object with no `pivot` has it at the origin of its own coordinates. */
export function pivotPoint(project, object) {
    const box = worldBox(project, object);
    return box !== null && PIVOTS.includes(object.pivot)
        ? POINTS[object.pivot](box)
        : object.position;
}
