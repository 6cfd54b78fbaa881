import { noRows } from '../surface/rows.js';

/**
 * Which texels a stroke has covered. Each face that it met has a coverage mask, whose `rings` hold
 * a set of rows for each step of coverage. Covering only ever sets bits, so order and overlap do
 * not matter.
 */
export function createCoverage(ringCount) {
    const masks = new Map();
    const blankRings = () =>
        ringCount === 1 ? [noRows()] : Array.from({ length: ringCount }, noRows);

    /** A face's mask, which is noted as changed. */
    function maskOn(face) {
        let mask = masks.get(face);
        if (mask === undefined) {
            // The painter keeps its own state for the face in `laid`.
            mask = { face, rings: blankRings(), changed: false, laid: null };
            masks.set(face, mask);
        }
        if (!mask.changed) {
            mask.changed = true;
            coverage.changed.push(mask);
        }
        return mask;
    }

    const coverage = { masks, changed: [], maskOn, blankRings };
    return coverage;
}
