import { inBatches } from '../../jobs.js';
import { objectSummary } from '../../project/bounds.js';
import { toWorld, transformOf } from '../../project/transform.js';
import { times } from '../../vector.js';
import { UNITS } from './meshBuilder.js';

/** Past this many blocks from a mesh's origin, 32-bit floats would blur its finest detail. */
const PIVOT_REACH = 4096;

const toZUp = ([x, y, z]) => [x, 0 - z, y];

/**
 * Where an object stands in the file. Its node sits at `origin`, in metres: the object's own
 * origin, or for blocks far from that, their corner. That point is `pivot` in the object's blocks.
 * The turn to `axes` and the `unit`, metres for each fixed-point unit, go into the vertices.
 */
export function placementInFile(project, object, { voxelSizeM, upAxis }) {
    const upright = upAxis === 'z' ? toZUp : (vector) => vector;
    const transform = transformOf(object);
    const { min } = objectSummary(project, object.id).bounds;
    const pivot = min.some((value) => Math.abs(value) > PIVOT_REACH) ? min : [0, 0, 0];
    return {
        pivot,
        origin: upright(times(toWorld(transform, pivot), voxelSizeM)),
        axes: transform.axes.map(upright),
        unit: (voxelSizeM * object.scale) / UNITS,
    };
}

/** A job giving `(triple - less) * factor`, turned to `axes`, for each of a list's triples. */
export function* turnTriples({ values, count }, axes, less, factor) {
    const turned = new Float64Array(count * 3);
    // Quarter turns only swap axes and flip signs.
    const targets = axes.map((axis) => axis.findIndex((value) => value !== 0));
    yield* inBatches(count, (from, to) => {
        for (let axis = 0; axis < 3; axis++) {
            const target = targets[axis] - axis;
            const scale = axes[axis][targets[axis]] * factor;
            const start = less[axis];
            for (let at = from * 3 + axis; at < to * 3; at += 3) {
                // Adding 0 turns -0 into 0.
                turned[at + target] = (values[at] - start) * scale + 0;
            }
        }
    });
    return turned;
}
