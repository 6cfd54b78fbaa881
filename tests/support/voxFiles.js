// Builds .vox files byte by byte, and lists a project's blocks, without the code under test.
import { importProject } from '../../engine/formats/importProject.js';
import { runToEnd } from '../../engine/jobs.js';
import { forEachBit, openChunk, readCell } from '../../engine/project/chunk.js';
import { cellAt } from '../../engine/project/lattice.js';
import { objectsInOrder, volumeOf } from '../../engine/project/project.js';
import { toWorld, transformOf } from '../../engine/project/transform.js';

export const ints = (...values) => Buffer.from(new Int32Array(values).buffer);

const text = (value) => Buffer.concat([ints(Buffer.byteLength(value)), Buffer.from(value)]);

const dictionary = (fields = {}) =>
    Buffer.concat([ints(Object.keys(fields).length), ...Object.entries(fields).flat().map(text)]);

export function chunk(id, ...parts) {
    const content = Buffer.concat(parts);
    return Buffer.concat([Buffer.from(id), ints(content.length, 0), content]);
}

export function voxFile(...chunks) {
    const body = Buffer.concat(chunks.flat(Infinity));
    const head = [Buffer.from('VOX '), ints(150), Buffer.from('MAIN'), ints(0, body.length)];
    return new Uint8Array(Buffer.concat([...head, body]));
}

/** `voxels` is a list of [x, y, z, colour index], or their bytes. */
export function model(size, voxels) {
    const records = Buffer.from(Array.isArray(voxels) ? voxels.flat() : voxels);
    return [chunk('SIZE', ints(...size)), chunk('XYZI', ints(records.length / 4), records)];
}

/** A model with the colour index `colourAt(x, y, z)` in each cell, where 0 leaves it empty. */
export function filledModel(size, colourAt = () => 1) {
    const records = new Uint8Array(4 * size[0] * size[1] * size[2]);
    let end = 0;
    for (let z = 0; z < size[2]; z++) {
        for (let y = 0; y < size[1]; y++) {
            for (let x = 0; x < size[0]; x++) {
                const colour = colourAt(x, y, z);
                if (colour === 0) continue;
                records.set([x, y, z, colour], end);
                end += 4;
            }
        }
    }
    return model(size, records.subarray(0, end));
}

/** The colours of indexes 1, 2, 3 and so on. */
export function palette(colours) {
    const rgba = Buffer.alloc(1024);
    colours.forEach((rgb, at) => rgba.writeUIntBE(rgb, at * 4, 3));
    return chunk('RGBA', rgba);
}

export const transform = (id, child, { frame, layer = -1, ...fields } = {}) =>
    chunk('nTRN', ints(id), dictionary(fields), ints(child, -1, layer, 1), dictionary(frame));

export const group = (id, children) => chunk('nGRP', ints(id, 0, children.length, ...children));
export const shape = (id, modelId) => chunk('nSHP', ints(id, 0, 1, modelId, 0));
export const layer = (id, fields) => chunk('LAYR', ints(id), dictionary(fields), ints(-1));
export const material = (id, fields) => chunk('MATL', ints(id), dictionary(fields));

/** A file with a node for each part, `[model, where its middle stands, the node's fields]`. */
export const sceneFile = (parts) =>
    voxFile(
        parts.map(([chunks]) => chunks),
        transform(0, 1),
        group(
            1,
            parts.map((_, at) => 2 + 2 * at),
        ),
        parts.map(([, middle, fields], at) => [
            transform(2 + 2 * at, 3 + 2 * at, { ...fields, frame: { _t: middle.join(' ') } }),
            shape(3 + 2 * at, at),
        ]),
    );

export const IMPORT_NAMES = { name: 'Test', layerName: 'Layer 1', objectName: 'Object 1' };
export const importVox = (bytes) => runToEnd(importProject(bytes, IMPORT_NAMES));

/** Every stored block of unscaled objects, as [x, y, z, rgb] in the world. */
export function worldBlocks(project, objects = objectsInOrder(project)) {
    const blocks = [];
    for (const object of objects) {
        const placed = transformOf(object);
        for (const part of volumeOf(project, object.id).chunks.values()) {
            forEachBit(openChunk(part).rows, (index) => {
                const centre = cellAt(part.origin, index).map((value) => value + 0.5);
                const { rgb } = project.palette.entries[readCell(part, index)];
                blocks.push([...toWorld(placed, centre).map(Math.floor), rgb]);
            });
        }
    }
    return blocks;
}

/** Blocks as sorted text, moved so that their box starts at the origin. */
export function fromCorner(blocks) {
    const [x, y, z] = [0, 1, 2].map((axis) =>
        blocks.reduce((low, block) => Math.min(low, block[axis]), Infinity),
    );
    return blocks
        .map((block) => `${block[0] - x},${block[1] - y},${block[2] - z} ${block[3]}`)
        .sort();
}
