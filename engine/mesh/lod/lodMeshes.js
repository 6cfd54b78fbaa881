'worklet';

import {
    FACE_NORMALS,
    HEIGHT_AXES,
    TILE_TEXELS,
    tileCellIndex,
    tileFace,
    WIDTH_AXES,
} from '../../project/lattice.js';
import {
    FACE_SHIFT,
    HEIGHT_SHIFT,
    SIZE_MASK,
    WIDTH_SHIFT,
    packMesh,
    SKIRT_QUAD,
    SLOPE_QUAD,
} from '../meshFormat.js';
import { FACING_NEIGHBOURS, MIDDLE, regionOf, shellRows } from '../neighbourhood.js';
import { blockGrid, exposeCells, halveGrid, halveRows, touchedCells } from './coarseGrid.js';
import { mergeChosen, mergeCoarseFaces, packTint } from './coarseQuads.js';
import { slopeRows } from './slopes.js';

// A coarse face takes the mean colour of the finer surface that it stands for. That surface is
// given as samples, a list for each face, of triples: a quad's first word, a tint and a weight.

const SUM_WORDS = 5;
// A skirt has no surface of its own, and takes the tint that its cell had last.
const FACES_TOP_LAST = [3, 0, 1, 4, 5, 2];

function blockSamples(job, faces, { tints, paint }) {
    const tintByColour = new Map();
    job.table.forEach((colour, slot) => tintByColour.set(colour, tints[slot]));
    const samples = [[], [], [], [], [], []];
    for (const quads of faces) {
        for (let at = 0; at < quads.length; at += 2) {
            const word = quads[at];
            const colour = quads[at + 1];
            const face = word >> FACE_SHIFT;
            // A run of equal quads along x makes one sample. Only those one cell wide can follow so.
            let extra = 0;
            const most = face < 2 ? 0 : 31 - (word & 31);
            while (extra < most && quads[at + 2] === word + extra + 1 && quads[at + 3] === colour) {
                extra++;
                at += 2;
            }
            samples[face].push(word + (extra << WIDTH_SHIFT), tintByColour.get(colour), 1);
        }
    }
    if (paint.length === 0) return samples;
    const { kindAt } = regionOf(job);
    for (let at = 0; at < paint.length; at += 3) {
        const index = tileCellIndex(paint[at]);
        const face = tileFace(paint[at]);
        const normal = FACE_NORMALS[face];
        const x = index & 31;
        const y = (index >> 5) & 31;
        const z = index >> 10;
        const kind = kindAt(x, y, z);
        if (kind === 0 || kind === kindAt(x + normal[0], y + normal[1], z + normal[2])) continue;
        // Paint takes the place of as much of the block's own colour.
        const share = paint[at + 2] / TILE_TEXELS;
        samples[face].push(index, paint[at + 1], share, index, tints[job.slots[index]], -share);
    }
    return samples;
}

function addSamples(sums, level, masks, samples, face) {
    const shift = 5 - level;
    const last = (1 << shift) - 1;
    const size = 1 << level;
    const axis = face >> 1;
    const widthAxis = WIDTH_AXES[axis];
    const heightAxis = HEIGHT_AXES[axis];
    const outward = (face & 1 ? -1 : 1) << (shift * axis);
    for (let at = 0; at < samples.length; at += 3) {
        const word = samples[at];
        const tint = samples[at + 1];
        const depth = ((word >> (5 * axis)) & 31) >> level;
        const left = (word >> (5 * widthAxis)) & 31;
        const right = left + ((word >> WIDTH_SHIFT) & SIZE_MASK) + 1;
        const bottom = (word >> (5 * heightAxis)) & 31;
        const top = bottom + ((word >> HEIGHT_SHIFT) & SIZE_MASK) + 1;
        for (let b = bottom, nextB; b < top; b = nextB) {
            nextB = (b | (size - 1)) + 1;
            const rowWeight = ((nextB < top ? nextB : top) - b) * samples[at + 2];
            const line = (depth << (shift * axis)) | ((b >> level) << (shift * heightAxis));
            for (let a = left, nextA; a < right; a = nextA) {
                nextA = (a | (size - 1)) + 1;
                let cell = line | ((a >> level) << (shift * widthAxis));
                if (((masks[cell >> shift] >> (cell & last)) & 1) === 0) {
                    // The back of a recess shows on the cell in front of it.
                    if (depth === (face & 1 ? 0 : last)) continue;
                    cell += outward;
                    if (((masks[cell >> shift] >> (cell & last)) & 1) === 0) continue;
                }
                const weight = ((nextA < right ? nextA : right) - a) * rowWeight;
                const sum = cell * SUM_WORDS;
                sums[sum] += ((tint >> 16) & 255) * weight;
                sums[sum + 1] += ((tint >> 8) & 255) * weight;
                sums[sum + 2] += (tint & 255) * weight;
                sums[sum + 3] += (tint >>> 24) * weight;
                sums[sum + 4] += weight;
            }
        }
    }
}

/**
 * Turns sums into tints and clears them. Faces with no surface behind them leave `masks`, and it
 * gives their rows, or null.
 */
function takeMeans(sums, grid, masks, tints) {
    let skirts = null;
    for (let row = grid.firstRow, { endRow } = grid; row < endRow; row++) {
        for (let bits = masks[row]; bits !== 0; bits &= bits - 1) {
            // lowestBit, inlined for speed.
            const cell = (row << (5 - grid.level)) | (31 - Math.clz32(bits & -bits));
            const at = cell * SUM_WORDS;
            if (sums[at + 4] > 0) {
                tints[cell] = packTint(
                    sums[at],
                    sums[at + 1],
                    sums[at + 2],
                    sums[at + 3],
                    sums[at + 4],
                );
                sums[at] = sums[at + 1] = sums[at + 2] = sums[at + 3] = sums[at + 4] = 0;
            } else {
                if (skirts === null) skirts = new Int32Array(masks.length);
                skirts[row] |= bits & -bits;
                masks[row] ^= bits & -bits;
            }
        }
    }
    return skirts;
}

/**
 * The meshes of LODs 1 to 3 for a job and its `findFaces`. `summary` has the `tints` and
 * `paint` of tint.js, and the `bounds` of the blocks within the chunk.
 * At these LODs glass is opaque, effects are left out, and a slope is steps that keep its light.
 */
export function lodMeshes(job, faces, summary) {
    if (faces.every((quads) => quads.length === 0)) return [];
    const beyond = FACING_NEIGHBOURS.map((place) => shellRows(job, place, false));
    const masks = new Int32Array(16 * 16);
    const tints = new Int32Array(16 ** 3);
    const sums = new Float32Array(16 ** 3 * SUM_WORDS);
    const samples = blockSamples(job, faces, summary);
    const skirtTint = samples.find((list) => list.length > 0)[1];
    const meshes = [];
    let grid = blockGrid(job.rows[MIDDLE], summary.bounds, beyond);
    const slopes = slopeRows(job, faces);
    while (grid.level < 3) {
        grid = halveGrid(grid);
        const quads = [];
        const skirts = [];
        tints.fill(skirtTint, 0, (32 ** 3) >> (3 * grid.level));
        for (const face of FACES_TOP_LAST) {
            const start = quads.length;
            exposeCells(masks, grid, face);
            addSamples(sums, grid.level, masks, samples[face], face);
            skirts[face] = takeMeans(sums, grid, masks, tints);
            slopes[face] = slopes[face] && halveRows(slopes[face], grid.level - 1);
            mergeChosen(grid, masks, touchedCells(grid, face), tints, face, quads, SKIRT_QUAD);
            mergeChosen(grid, masks, slopes[face], tints, face, quads, SLOPE_QUAD);
            mergeCoarseFaces(grid, masks, tints, face, quads);
            samples[face] = [];
            for (let at = start; at < quads.length; at += 2) {
                samples[face].push(quads[at], quads[at + 1], 1);
            }
        }
        for (let face = 0; face < 6; face++) {
            mergeChosen(grid, skirts[face], skirts[face], tints, face, quads, SKIRT_QUAD);
        }
        meshes.push(packMesh([quads, [], [], []]));
    }
    return meshes;
}
