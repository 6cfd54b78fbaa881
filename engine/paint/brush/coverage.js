import { noRows } from '../surface/rows.js';

/**
 * The texels of one face that a tool has covered.
 *
 * @typedef {object} CoverageMask
 * @property {import('../surface/surface.js').Face} face
 * @property {number[][]} rings - Rows for each step of coverage, fullest first.
 * @property {?number[][]} mirrored - The same, from the faces opposite.
 * @property {boolean} changed
 * @property {?object} painted - The painter's own state for the face.
 */

/** A mask for each face met. Dabs only ever set bits, so their order and overlap do not matter. */
export function createCoverage(ringCount) {
    const masks = new Map();
    const blankRings = () =>
        ringCount === 1 ? [noRows()] : Array.from({ length: ringCount }, noRows);

    /** A face's mask, which is noted as changed. */
    function maskOn(face) {
        let mask = masks.get(face);
        if (mask === undefined) {
            mask = { face, rings: blankRings(), mirrored: null, changed: false, painted: null };
            masks.set(face, mask);
        }
        if (!mask.changed) {
            mask.changed = true;
            coverage.changed.push(mask);
        }
        return mask;
    }

    /** Takes all of it back, for a preview that is about to be drawn afresh. */
    function clear() {
        masks.forEach((mask) => {
            if (mask.rings.some((rows) => rows.some(Boolean))) {
                for (const rows of maskOn(mask.face).rings) rows.fill(0);
            }
        });
    }

    const coverage = { masks, changed: [], maskOn, blankRings, clear };
    return coverage;
}

/** The same coverage for a rasteriser, but what falls on any other face is thrown away. */
export function keptToFace(coverage, kept) {
    const scrap = { rings: coverage.blankRings() };
    return { maskOn: (face) => (face === kept ? coverage.maskOn(face) : scrap) };
}
