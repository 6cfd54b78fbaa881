'worklet';

/** A box that holds nothing, ready to be grown. */
export const emptyBox = () => ({
    min: [Infinity, Infinity, Infinity],
    max: [-Infinity, -Infinity, -Infinity],
});

/** Grows a box in place to hold another, and a margin round that. */
export function growBox({ min, max }, box, margin = 0) {
    for (let axis = 0; axis < 3; axis++) {
        if (box.min[axis] - margin < min[axis]) min[axis] = box.min[axis] - margin;
        if (box.max[axis] + margin > max[axis]) max[axis] = box.max[axis] + margin;
    }
}
