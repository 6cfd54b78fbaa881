import { offsetAlong, packOffset, STEPS } from '../project/lattice.js';

/**
 * Lattice coordinates `u, t, w` in which one cell of a shape is 0,0,0. They run along the object's
 * `axes`, in the directions of `signs`, so that a rule is written once for all of a block's sides.
 */
export function localFrame(shape, home, axes, signs) {
    const [uAxis, tAxis, wAxis] = axes;
    const [uSign, tSign, wSign] = signs;
    const homeCorner = [...home];
    axes.forEach((axis, at) => (homeCorner[axis] += signs[at] < 0 ? 1 : 0));
    const scratch = [0, 0, 0];

    function locate(from, u, t, w, out) {
        out[uAxis] = from[uAxis] + uSign * u;
        out[tAxis] = from[tAxis] + tSign * t;
        out[wAxis] = from[wAxis] + wSign * w;
        return out;
    }

    function offset(u, t, w) {
        locate(homeCorner, u, t, w, scratch);
        return shape.offset(scratch[0], scratch[1], scratch[2]);
    }

    const along = (packed, at) => (offsetAlong(packed, axes[at]) * signs[at]) | 0;

    return {
        shape,
        /** The object's face that looks back along one of these three axes. */
        faceBehind: (at) => 2 * axes[at] + (signs[at] > 0 ? 1 : 0),
        cell: (u, t, w) => locate(home, u, t, w, [0, 0, 0]),
        has(u, t, w) {
            locate(home, u, t, w, scratch);
            return shape.has(scratch[0], scratch[1], scratch[2]);
        },
        /** How far a corner is pushed along one of these three axes. */
        shift: (u, t, w, at) => along(offset(u, t, w), at),
        /** Where a corner stands, in sixteenths. */
        position(u, t, w) {
            const packed = offset(u, t, w);
            if (packed === 0) return [u * STEPS, t * STEPS, w * STEPS];
            return [
                u * STEPS + along(packed, 0),
                t * STEPS + along(packed, 1),
                w * STEPS + along(packed, 2),
            ];
        },
        /** The Move that puts a corner at a position, or null if that is over a block away. */
        moveTo(u, t, w, position) {
            scratch[uAxis] = (position[0] - u * STEPS) * uSign;
            scratch[tAxis] = (position[1] - t * STEPS) * tSign;
            scratch[wAxis] = (position[2] - w * STEPS) * wSign;
            const [x, y, z] = scratch;
            if (Math.max(x, y, z, -x, -y, -z) > STEPS) return null;
            return { corner: locate(homeCorner, u, t, w, [0, 0, 0]), offset: packOffset(x, y, z) };
        },
    };
}
