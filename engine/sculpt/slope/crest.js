import { elementAt } from '../../picking/pickElement.js';
import { FACE_NORMALS } from '../../project/lattice.js';
import { cutShape } from '../../project/shape.js';
import { add, alongAxis, subtract } from '../../vector.js';
import { U, W } from './columns.js';
import { edgeFrame, otherAxis } from './edgeFrame.js';
import { MOST_SNAP } from './edgeColumns.js';

// An edge that runs aslant, as a gable's or a bow's does, is a staircase of short creases. A slope
// from one of those would be a notch, but from the outermost it runs through all the rest.

/** From one end of an edge to the other, in its frame along `axis`. */
function runOf(shape, element, axis) {
    const frame = edgeFrame(shape, element, axis);
    return subtract(frame.position(0, 1, 0), frame.position(0, 0, 0));
}

/** A riser that a slope has closed up gives way to the tread beside it. */
function withLength(shape, element) {
    const { cell, face, sides } = element;
    if (runOf(shape, element, face >> 1).some((at) => at !== 0)) return element;
    const treads = [1, -1]
        .map((way) => alongAxis(sides.indexOf(0), way))
        .filter((step) => !shape.has(...add(cell, step)));
    return treads.length === 1 ? elementAt(element, add(FACE_NORMALS[face], treads[0])) : element;
}

/** The outermost step of the staircase that an edge belongs to, or else that edge. */
export function crestOf(project, touched) {
    const shape = cutShape(project, touched.objectId);
    const element = withLength(shape, touched);
    const faceAxis = element.face >> 1;
    const run = runOf(shape, element, faceAxis);
    const [isAslantIn, isAslantAcross] = [W, U].map((at) => Math.abs(run[at]) > MOST_SNAP);
    if (isAslantIn === isAslantAcross) return element;
    const axis = isAslantIn ? faceAxis : otherAxis(element, faceAxis);
    const frame = edgeFrame(shape, element, axis);
    const way = -Math.sign(runOf(shape, element, axis)[W]);
    const rises = (t, w) => way * (frame.position(0, t, w)[W] - frame.position(0, t + 1, w)[W]) > 0;
    const isEdge = (t, w) => frame.has(0, t, w) && !frame.has(0, t, w - 1) && !frame.has(-1, t, w);
    let [t, w] = [0, 0];
    while (rises(t, w)) {
        const next = [w, w - 1].find((row) => isEdge(t + way, row));
        if (next === undefined) break;
        [t, w] = [t + way, next];
    }
    return { ...element, cell: frame.cell(0, t, w) };
}
