import { objectSummary } from '../../project/bounds.js';
import { pivotPoint } from '../../project/pivot.js';
import { toLocal, toWorld, transformOf } from '../../project/transform.js';
import { subtract, times } from '../../vector.js';
import { UNITS } from './meshBuilder.js';

/** Past this many blocks from a mesh's origin, 32-bit floats would blur its finest detail. */
const PIVOT_RANGE = 4096;

const toZUp = ([x, y, z]) => [x, 0 - z, y];

/**
 * What takes a mesh's point to metres from its node's origin. Quarter turns only swap axes and flip
 * signs, so along the file's axis `a` that is `signs[a] * unit * (point - pivot)[sources[a]]`.
 *
 * @typedef {{ sources: number[], signs: number[], unit: number, pivot: number[] }} Placement
 */

/**
 * Where an object stands in the file: its `placement`, and its node's `origin` in metres. That is
 * its pivot, or for blocks far from the pivot their corner, which `fromPivot` then measures.
 */
export function placeInFile(project, object, { voxelSizeM, upAxis }) {
    const upright = upAxis === 'z' ? toZUp : (vector) => vector;
    const inMetres = (vector) => upright(times(vector, voxelSizeM));
    const transform = transformOf(object);
    const { min } = objectSummary(project, object.id).bounds;
    const wanted = pivotPoint(project, object);
    const local = toLocal(transform, wanted);
    const isFar = subtract(min, local).some((blocks) => Math.abs(blocks) > PIVOT_RANGE);
    const origin = isFar ? toWorld(transform, min) : wanted;
    const axes = transform.axes.map(upright);
    const sources = [0, 1, 2].map((axis) => axes.findIndex((turned) => turned[axis] !== 0));
    return {
        origin: inMetres(origin),
        fromPivot: inMetres(subtract(origin, wanted)),
        placement: {
            sources,
            signs: sources.map((source, axis) => axes[source][axis]),
            unit: (voxelSizeM * object.scale) / UNITS,
            // Rounded far below a float's precision, so that copies agree wherever they stand.
            pivot: (isFar ? min : local).map((blocks) => Math.round(blocks * UNITS * 256) / 256),
        },
    };
}
