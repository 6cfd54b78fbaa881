/** The slab test: the `{ enter, exit }` distances of a ray in a box grown by `pad`, or null. */
export function rayBox(ray, min, max, pad) {
    const { origin, direction } = ray;
    let enter = 0;
    let exit = Infinity;
    for (let axis = 0; axis < 3; axis++) {
        const low = min[axis] - pad - origin[axis];
        const high = max[axis] + pad - origin[axis];
        const speed = direction[axis];
        if (speed === 0) {
            if (low > 0 || high < 0) return null;
            continue;
        }
        const near = (speed > 0 ? low : high) / speed;
        const far = (speed > 0 ? high : low) / speed;
        if (near > enter) enter = near;
        if (far < exit) exit = far;
        if (enter > exit) return null;
    }
    return enter <= exit ? { enter, exit } : null;
}
