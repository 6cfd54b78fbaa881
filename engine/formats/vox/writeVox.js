import { asPart, overItems } from '../../jobs.js';
import { chunkBounds, joinBoxes } from '../../project/bounds.js';
import { chunkRuns } from '../../project/chunk.js';
import { CHUNK_SIZE } from '../../project/lattice.js';
import { Refusal } from '../../Refusal.js';
import { remembered } from '../../remembered.js';
import { createLayout } from '../blocks/layout.js';
import { boxRound, toBlockModels } from '../blocks/blockModels.js';
import {
    fileHeader,
    layerChunk,
    modelHeader,
    modelNodes,
    paletteChunks,
    rootNodes,
} from './chunkWriters.js';
import { exportPalette } from './exportPalette.js';
import { EXPORT_BLOCK_LIMIT, INSTANCE_LIMIT, MODEL_SIDE } from './limits.js';

// A record's low three bytes are the file's x, y and z, which are our x, -z and y.
const RECORD_STRIDES = [1, 2 ** 16, -(2 ** 8)];

/** One model if the block model fits in one. A side that is too long is split at chunk borders. */
function modelsOf(blockModel) {
    const { min, max } = blockModel.chunks.map(chunkBounds).reduce(joinBoxes);
    const partAlong = (value, axis) =>
        max[axis] - min[axis] <= MODEL_SIDE
            ? 0
            : Math.floor((value - (min[axis] & -CHUNK_SIZE)) / MODEL_SIDE);
    const parts = new Map();
    for (const chunk of blockModel.chunks) {
        const key = chunk.origin.map(partAlong).join();
        remembered(parts, key, () => []).push(chunk);
    }
    return [...parts.values()].map((chunks) => {
        const box = boxRound(blockModel, chunks);
        const size = [0, 2, 1].map((axis) => box.max[axis] - box.min[axis]);
        const origin = [box.min[0], -box.max[2], box.min[1]];
        const count = chunks.reduce((sum, chunk) => sum + chunk.count, 0);
        return {
            blockModel,
            chunks,
            count,
            header: modelHeader(size, count),
            corner: [box.min[0], box.min[1], box.max[2] - 1],
            translation: origin.map((low, axis) => low + (size[axis] >> 1)),
        };
    });
}

function chunkRecords(chunk, { base, offsets }, fileIndexes, records) {
    const runs = chunkRuns(chunk);
    const table = chunk.table;
    let count = 0;
    for (let at = 0, index = 0; at < runs.length; at += 2) {
        const end = index + runs[at];
        if (runs[at + 1] !== 0) {
            const record = (fileIndexes[table[runs[at + 1]]] << 24) + base;
            while (index < end) records[count++] = record + offsets[index++];
        }
        index = end;
    }
    return new Uint8Array(records.buffer, 0, count * 4);
}

function* sceneChunks(project, models) {
    const used = new Set(models.map(({ blockModel }) => blockModel.object.layerId));
    const layerIds = project.layerOrder.filter((id) => used.has(id));
    const parts = [rootNodes(models.length)];
    for (const [modelId, { blockModel, translation }] of models.entries()) {
        const layerId = layerIds.indexOf(blockModel.object.layerId);
        parts.push(modelNodes(modelId, blockModel.object, layerId, translation));
        yield modelId / models.length;
    }
    return parts.concat(layerIds.map((id, at) => layerChunk(project.layers.get(id), at)));
}

/** `tail` lists the parts that follow the models. */
function* assemble(models, fileIndexes, tail) {
    const bodyLength = models.reduce(
        (sum, { count, header }) => sum + header.length + 4 * count,
        tail.reduce((sum, part) => sum + part.length, 0),
    );
    const head = fileHeader(bodyLength);
    const bytes = new Uint8Array(head.length + bodyLength);
    let written = 0;
    const append = (part) => {
        bytes.set(part, written);
        written += part.length;
    };
    const layOut = createLayout(RECORD_STRIDES);
    const records = new Int32Array(CHUNK_SIZE ** 3);
    append(head);
    for (const { blockModel, chunks, corner, header } of models) {
        append(header);
        for (const chunk of chunks) {
            append(chunkRecords(chunk, layOut(blockModel, chunk, corner), fileIndexes, records));
            yield written / bytes.length;
        }
    }
    yield* asPart(overItems(tail, append, 1024), 1, 1);
    return bytes;
}

/** A job that writes objects as a MagicaVoxel scene, and gives `{ bytes, warnings }`. */
export function* writeVox(project, objects) {
    const blocks = yield* asPart(toBlockModels(project, objects, EXPORT_BLOCK_LIMIT), 0, 0.4);
    const models = [];
    const splitting = overItems(blocks.blockModels, (blockModel) =>
        models.push(...modelsOf(blockModel)),
    );
    yield* asPart(splitting, 0.4, 0.4);
    if (models.length > INSTANCE_LIMIT) {
        throw new Refusal('vox.exportTooManyModels', { limit: INSTANCE_LIMIT });
    }
    const chunks = models.flatMap((model) => model.chunks);
    const palette = yield* asPart(exportPalette(project.palette, chunks), 0.4, 0.5);
    const scene = yield* asPart(sceneChunks(project, models), 0.5, 0.55);
    const tail = scene.concat([paletteChunks(palette.entries)]);
    const bytes = yield* asPart(assemble(models, palette.fileIndexes, tail), 0.55, 1);
    return { bytes, warnings: [...blocks.warnings, ...palette.warnings] };
}
