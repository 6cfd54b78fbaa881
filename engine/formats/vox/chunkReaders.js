import { materialOf } from './colours.js';
import { check } from './cursor.js';
import { COLOUR_LIMIT } from './limits.js';
import { keyframeTransform } from './nodeTransform.js';

const OLD_MATERIAL_TYPES = ['_diffuse', '_metal', '_glass', '_emit'];

// The palette's display order and notes, and render settings.
const NOT_NEEDED = 'IMAP NOTE META rOBJ rCAM rLIT rAIR rLEN rDIS POST'.split(' ');

const firstFrame = (frames) =>
    frames.reduce((a, b) => (Number(b._f ?? 0) < Number(a._f ?? 0) ? b : a), frames[0]);

const labelsOf = ({ _name = '', _hidden }) => ({ name: _name, hidden: _hidden === '1' });

const readers = {
    PACK(file) {
        file.hasPack = true;
    },

    SIZE(file, { int }) {
        file.size = null;
        const size = [int(), int(), int()];
        check(size.every((side) => side >= 0));
        file.size = size;
        file.awaitsVoxels = true;
    },

    XYZI(file, { int, take }) {
        // Shapes name a model by its index in the file, so a bad one keeps its index.
        const model = { size: file.size, records: new Int32Array(0) };
        file.models.push(model);
        file.awaitsVoxels = false;
        check(model.size !== null);
        const bytes = take(int() * 4);
        // A record is x, y, z and a colour index. Read as one integer, it must be aligned.
        const { buffer, byteOffset } = bytes.byteOffset % 4 === 0 ? bytes : new Uint8Array(bytes);
        model.records = new Int32Array(buffer, byteOffset, bytes.length / 4);
    },

    RGBA(file, { rest }) {
        // Some writers list only the colours in use.
        const rgba = rest().subarray(0, COLOUR_LIMIT * 4);
        check(rgba.length >= 4);
        // Index 0 is the empty cell, so index i is entry i - 1. Alpha means nothing.
        for (let at = 0; at + 4 <= rgba.length; at += 4) {
            file.colours[at / 4 + 1] = (rgba[at] << 16) | (rgba[at + 1] << 8) | rgba[at + 2];
        }
    },

    MATL(file, { int, dictionary }) {
        file.materials.set(int(), materialOf(dictionary()));
    },

    MATT(file, { int, float }) {
        file.materials.set(
            int(),
            materialOf({ _type: OLD_MATERIAL_TYPES[int()], _weight: float() }),
        );
    },

    LAYR(file, { int, dictionary }) {
        file.layers.set(int(), labelsOf(dictionary()));
    },

    nTRN(file, { int, dictionary, list }) {
        const id = int();
        const labels = labelsOf(dictionary());
        const children = [int()];
        int(); // Reserved.
        const layerId = int();
        const keyframes = list(dictionary);
        const transform = keyframeTransform(firstFrame(keyframes));
        file.laterKeyframes += Math.max(0, keyframes.length - 1);
        file.nodes.set(id, { type: 'nTRN', ...labels, children, layerId, transform });
    },

    nGRP(file, { int, dictionary, list }) {
        const id = int();
        dictionary();
        file.nodes.set(id, { type: 'nGRP', children: list(int) });
    },

    nSHP(file, { int, dictionary, list }) {
        const id = int();
        dictionary();
        const frames = list(() => ({ modelId: int(), _f: dictionary()._f }));
        check(frames.length > 0);
        if (frames.length > 1) frames.forEach(({ modelId }) => file.frameModelIds.add(modelId));
        file.nodes.set(id, { type: 'nSHP', children: [], modelId: firstFrame(frames).modelId });
    },
};

/** By chunk id: `read(file, cursor)` adds what the chunk holds, or throws InvalidChunk. */
export const CHUNK_READERS = new Map([
    ...Object.entries(readers),
    ...NOT_NEEDED.map((id) => [id, () => {}]),
]);
