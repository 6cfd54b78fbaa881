import { Gzip } from 'fflate';

import { joinBytes } from '../../arrays.js';
import { asPart, inTurn, overItems } from '../../jobs.js';
import { chunkRuns } from '../../project/chunk.js';
import { isShown } from '../../project/project.js';
import { Refusal } from '../../Refusal.js';
import { subtract } from '../../vector.js';
import { createLayout } from '../blocks/layout.js';
import { toBlockModels } from '../blocks/blockModels.js';
import { compress } from '../compress.js';
import { DATA_VERSION, nearestBlock } from './blocks.js';
import { byteArray, compound, int, intArray, short } from './nbt.js';

// Version 2 is the one that WorldEdit, Amulet and Litematica all read.
const SPONGE_VERSION = 2;

// Sides are unsigned shorts, which some readers take as signed.
const SIDE_LIMIT = 32767;
// The file lists every cell of the box, air too.
const CELL_LIMIT = 250000000;

function checkedSides({ min, max }) {
    const sides = subtract(max, min);
    if (Math.max(...sides) > SIDE_LIMIT || sides[0] * sides[1] * sides[2] > CELL_LIMIT) {
        throw new Refusal('vox.schemTooLarge', { side: SIDE_LIMIT, cells: CELL_LIMIT });
    }
    return sides;
}

function createBlockPalette({ entries }) {
    const names = ['minecraft:air'];
    const ids = new Uint8Array(entries.length);
    function idOf(colour) {
        if (ids[colour] === 0) {
            const name = nearestBlock(entries[colour]);
            if (!names.includes(name)) names.push(name);
            ids[colour] = names.indexOf(name);
        }
        return ids[colour];
    }
    return { names, idOf };
}

function stampChunk(cells, chunk, { base, offsets }, idOf) {
    const runs = chunkRuns(chunk);
    const idBySlot = new Uint8Array(chunk.table.length);
    for (let at = 0, index = 0; at < runs.length; at += 2) {
        const end = index + runs[at];
        const slot = runs[at + 1];
        if (slot !== 0) {
            const id = (idBySlot[slot] ||= idOf(chunk.table[slot]));
            while (index < end) cells[base + offsets[index++]] = id;
        }
        index = end;
    }
}

function* fillCells(project, blockModels, corner, [width, height, length], idOf) {
    const cells = new Uint8Array(width * height * length);
    const layOut = createLayout([1, width * length, width]);
    // Where objects overlap the last one stays: shown over hidden, then the higher in the list.
    const lowestFirst = [...blockModels].reverse();
    const ordered = [false, true].flatMap((shown) =>
        lowestFirst.filter(({ object }) => isShown(project, object) === shown),
    );
    const stamp = (blockModel) =>
        overItems(
            blockModel.chunks,
            (chunk) => stampChunk(cells, chunk, layOut(blockModel, chunk, corner), idOf),
            1,
        );
    yield* inTurn(ordered, stamp, ({ chunks }) => chunks.length);
    return cells;
}

/** A job that writes objects as one Sponge schematic, and gives `{ bytes, warnings }`. */
export function* writeSchem(project, objects) {
    const modelling = toBlockModels(project, objects, CELL_LIMIT, checkedSides);
    const { blockModels, box, warnings } = yield* asPart(modelling, 0, 0.2);
    const sides = checkedSides(box);
    const { names, idOf } = createBlockPalette(project.palette);
    const cells = yield* asPart(fillCells(project, blockModels, box.min, sides, idOf), 0.2, 0.35);

    const buffers = compound('Schematic', [
        int('Version', SPONGE_VERSION),
        int('DataVersion', DATA_VERSION),
        short('Width', sides[0]),
        short('Height', sides[1]),
        short('Length', sides[2]),
        // The specification makes these two optional, but WorldEdit 7.0.0 requires them.
        intArray('Offset', [0, 0, 0]),
        compound(
            'Metadata',
            ['X', 'Y', 'Z'].map((axis) => int(`WEOffset${axis}`, 0)),
        ),
        // WorldEdit wants the number of entries here, not the highest id.
        int('PaletteMax', names.length),
        compound('Palette', names.map(int)),
        byteArray('BlockData', cells),
    ]);
    const total = buffers.reduce((sum, buffer) => sum + buffer.length, 0);
    return { bytes: joinBytes(yield* asPart(compress(Gzip, buffers, total), 0.35, 1)), warnings };
}
