import { createDocument } from '../../engine/history/document.js';
import { forEachBit, openChunk, readCell } from '../../engine/project/chunk.js';
import { cellAt, cellIndex, chunkKeyAt } from '../../engine/project/lattice.js';
import { paletteIndex } from '../../engine/project/palette.js';
import { createStarterProject, objectsInOrder, volumeOf } from '../../engine/project/project.js';
import { fillBox } from '../../engine/project/volume.js';

/** An open project whose one object holds these `[min, max]` boxes of grey blocks. */
export function openBoxes(...boxes) {
    const project = createStarterProject('Test', 'Layer 1', 'Object 1');
    const [objectId] = project.objects.keys();
    const grey = paletteIndex(project.palette, { rgb: 0x808080 });
    for (const [min, max] of boxes) fillBox(volumeOf(project, objectId), min, max, grey);
    return { document: createDocument(project), project, objectId, grey };
}

export const setBlock = (edit, objectId, x, y, z, colour) =>
    edit.setBlocks(objectId, chunkKeyAt(x, y, z), [cellIndex(x, y, z)], colour);

const sorted = (map) => [...map].sort(([a], [b]) => a - b);

/** All that an artist could lose, as plain data for deepEqual. Colours stand by value. */
export function contentsOf(project) {
    const colourOf = (index) => (index ? Object.values(project.palette.entries[index]).join() : '');
    const describe = ([key, chunk]) => {
        const cells = [];
        forEachBit(openChunk(chunk).rows, (at) => cells.push(at, colourOf(readCell(chunk, at))));
        const tiles = sorted(chunk.tiles).map(([at, tile]) => [at, [...tile].map(colourOf).join()]);
        return { key, count: chunk.count, cells, offsets: sorted(chunk.offsets), tiles };
    };
    return {
        layers: project.layerOrder.map((id) => project.layers.get(id)),
        objects: objectsInOrder(project).map((object) => ({
            ...object,
            chunks: sorted(volumeOf(project, object.id).chunks).map(describe),
        })),
    };
}

/** openBoxes, with each box as one list: its low x, y, z and then its high. */
export const openSpans = (...spans) =>
    openBoxes(...spans.map((span) => [span.slice(0, 3), span.slice(3)]));

export const openLoneBlock = () => openSpans([0, 0, 0, 1, 1, 1]);

export const chunksOf = ({ project, objectId }) => [...volumeOf(project, objectId).chunks.values()];

/** A model's cells, as stored or as `rowsOf(chunk)` gives them. */
export function storedCells(model, rowsOf = (chunk) => openChunk(chunk).rows) {
    const cells = [];
    for (const chunk of chunksOf(model)) {
        forEachBit(rowsOf(chunk), (index) => cells.push(cellAt(chunk.origin, index)));
    }
    return cells;
}
