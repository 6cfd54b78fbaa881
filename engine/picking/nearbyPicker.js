import { isShownSolid } from '../project/project.js';
import { pickBlock, placedObject } from './pickBlock.js';

// Rays this close to the last full search share its objects: in blocks, and in radians.
const ORIGIN_SLACK = 4;
const ANGLE_SLACK = 0.04;

const gap = (a, b) => Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]);

/** A sphere round each shown non-cutter that has blocks, with room for pushes and the slack. */
function boundingSpheres(project) {
    const spheres = [];
    project.objects.forEach((object) => {
        const box = isShownSolid(project, object) && placedObject(project, object)?.box;
        if (!box) return;
        const { min, max } = box;
        spheres.push({
            object,
            x: (min[0] + max[0]) / 2,
            y: (min[1] + max[1]) / 2,
            z: (min[2] + max[2]) / 2,
            radius: gap(min, max) / 2 + 2 * object.scale + ORIGIN_SLACK,
        });
    });
    return spheres;
}

/** The objects that any ray close to this one could meet. */
function objectsNear(spheres, { origin, direction }) {
    const near = [];
    for (let at = 0; at < spheres.length; at++) {
        const sphere = spheres[at];
        const x = sphere.x - origin[0];
        const y = sphere.y - origin[1];
        const z = sphere.z - origin[2];
        const along = x * direction[0] + y * direction[1] + z * direction[2];
        const range = Math.sqrt(x * x + y * y + z * z);
        const reach = sphere.radius + (range + sphere.radius) * ANGLE_SLACK;
        const aside = range * range - (along > 0 ? along * along : 0);
        if (aside <= reach * reach) near.push(sphere.object);
    }
    return near;
}

/** pickBlock for a run of rays close together, such as a stroke's, while no block or object changes. */
export function nearbyPicker(project) {
    let spheres = null;
    let searched = null;
    let objects = [];
    return (ray) => {
        const isClose =
            searched !== null &&
            gap(ray.origin, searched.origin) <= ORIGIN_SLACK &&
            gap(ray.direction, searched.direction) <= ANGLE_SLACK;
        if (!isClose)
            objects = objectsNear((spheres ??= boundingSpheres(project)), (searched = ray));
        return pickBlock(project, ray, { objects });
    };
}
