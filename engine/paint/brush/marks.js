import { noRows } from '../surface/rows.js';

/**
 * Which texels a stroke has covered. Each face that it met has a coat, whose `rings` hold a set of
 * rows for each step of coverage. Marking only ever sets bits, so order and overlap do not matter.
 */
export function createMarks(ringCount) {
    const coats = new Map();
    const blankRings = () =>
        ringCount === 1 ? [noRows()] : Array.from({ length: ringCount }, noRows);

    /** A face's coat, which is noted as changed. */
    function coatOn(face) {
        let coat = coats.get(face);
        if (coat === undefined) {
            // The painter keeps its own state for the face in `laid`.
            coat = { face, rings: blankRings(), changed: false, laid: null };
            coats.set(face, coat);
        }
        if (!coat.changed) {
            coat.changed = true;
            marks.changed.push(coat);
        }
        return coat;
    }

    const marks = { coats, changed: [], coatOn, blankRings };
    return marks;
}
