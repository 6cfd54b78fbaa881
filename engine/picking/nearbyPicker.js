import { isShown } from '../project/project.js';
import { pickBlock, placementOf } from './pickBlock.js';

// Rays this close to the last full search share its objects: in blocks, and in radians.
const ORIGIN_SLACK = 4;
const ANGLE_SLACK = 0.04;

const gap = (a, b) => Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]);

/** The shown non-cutters that any ray close to this one could meet. */
function objectsNear(project, { origin, direction }) {
    const near = [];
    project.objects.forEach((object) => {
        const box =
            !object.isCutter && isShown(project, object) && placementOf(project, object)?.box;
        if (!box) return;
        const x = (box.min[0] + box.max[0]) / 2 - origin[0];
        const y = (box.min[1] + box.max[1]) / 2 - origin[1];
        const z = (box.min[2] + box.max[2]) / 2 - origin[2];
        const along = Math.max(0, x * direction[0] + y * direction[1] + z * direction[2]);
        const range = Math.hypot(x, y, z);
        const radius = gap(box.min, box.max) / 2 + 2 * object.scale + ORIGIN_SLACK;
        const reach = radius + (range + radius) * ANGLE_SLACK;
        if (range * range - along * along <= reach * reach) near.push(object);
    });
    return near;
}

/** pickBlock for a run of rays close together, such as a stroke's, while no block or object changes. */
export function nearbyPicker(project) {
    let searched = null;
    let objects = [];
    return (ray) => {
        const isClose =
            searched !== null &&
            gap(ray.origin, searched.origin) <= ORIGIN_SLACK &&
            gap(ray.direction, searched.direction) <= ANGLE_SLACK;
        if (!isClose) objects = objectsNear(project, (searched = ray));
        return pickBlock(project, ray, { objects });
    };
}
