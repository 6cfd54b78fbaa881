import { Refusal } from '../../Refusal.js';

/** An export is built in memory, and may take this much of it. */
const MEMORY_LIMIT_MB = 500;

/** An estimate is held to less, so that an export that it lets begin will almost always end. */
export const PLANNED_BYTES = 0.88 * MEMORY_LIMIT_MB * 2 ** 20;

// Measured peaks for each kind of triangle, less the file's own bytes, which depend on its format.
// An effect with no normals is `bare`, and much of its cost is by the point.
const WORKING_BYTES = { plain: 75, unmerged: 130, effect: 110, bare: 6, barePoint: 29 };
const GLASS_TRIANGLE_BYTES = 600;
// Cutting glass welds an effect's points, and then copies them.
const CUT_POINT_BYTES = 30;

export const TILE_BYTES = 700;

export const tooLarge = () => new Refusal('exporting.tooLarge', { limit: MEMORY_LIMIT_MB });

/** The bytes that a builder's triangles will need at most, for a file that holds `copies` of them. */
export function costOf(builder, fileBytes, copies, hasNormals = builder.hasNormals) {
    const each = (kind) => WORKING_BYTES[kind] + copies * fileBytes[kind];
    const pointBytes = each('barePoint') + (builder.glassTriangles > 0 ? CUT_POINT_BYTES : 0);
    const effectBytes = hasNormals
        ? builder.effectTriangles * each('effect')
        : builder.effectTriangles * each('bare') + builder.effectPoints * pointBytes;
    // A rectangle is two triples and two triangles, and an unmerged triangle is three triples.
    return (
        builder.rectangles.reduce((sum, { count }) => sum + count, 0) * each('plain') +
        (builder.unmerged.count / 3) * each('unmerged') +
        effectBytes +
        builder.glassTriangles * (GLASS_TRIANGLE_BYTES + each('unmerged'))
    );
}

/** Refuses an export once it has outgrown the limit. That is rare, as `planExport` comes first. */
export function createBudget() {
    let left = MEMORY_LIMIT_MB * 2 ** 20;
    function spend(bytes) {
        if ((left -= bytes) < 0) throw tooLarge();
    }
    // An image is held until the file has its own copy.
    return { spend, spendOnImage: (bytes) => spend(2 * bytes) };
}
