import { strToU8 } from 'fflate';

import { joinBytes } from '../../arrays.js';
import { channelsOf } from '../../project/colour.js';
import { materialFields } from './colours.js';

const FORMAT_VERSION = 150;
const NONE = -1;
const RESERVED = -1;

const ints = (values) => new Uint8Array(new Int32Array(values).buffer);

function text(value) {
    const bytes = strToU8(String(value));
    return [ints([bytes.length]), bytes];
}

const dictionary = (fields) =>
    joinBytes([ints([Object.keys(fields).length]), ...Object.entries(fields).flat().flatMap(text)]);

function chunk(id, ...parts) {
    const length = parts.reduce((sum, part) => sum + part.length, 0);
    return joinBytes([strToU8(id), ints([length, 0]), ...parts]);
}

const labels = ({ name, visible }) => ({ _name: name, _hidden: visible ? 0 : 1 });

const transformNode = (id, fields, layerId, frame) =>
    chunk(
        'nTRN',
        ints([id]),
        dictionary(fields),
        ints([id + 1, RESERVED, layerId, 1]),
        dictionary(frame),
    );

const nodeOfModel = (modelId) => 2 + 2 * modelId;

export const fileHeader = (bodyLength) =>
    joinBytes([strToU8('VOX '), ints([FORMAT_VERSION]), strToU8('MAIN'), ints([0, bodyLength])]);

/** All of a model's two chunks that comes before its `count` four-byte records. */
export const modelHeader = (size, count) =>
    joinBytes([chunk('SIZE', ints(size)), strToU8('XYZI'), ints([4 + 4 * count, 0, count])]);

export function rootNodes(modelCount) {
    const children = Array.from({ length: modelCount }, (_, modelId) => nodeOfModel(modelId));
    return joinBytes([
        transformNode(0, {}, NONE, {}),
        chunk('nGRP', ints([1]), dictionary({}), ints([modelCount]), ints(children)),
    ]);
}

export function modelNodes(modelId, object, layerId, translation) {
    const id = nodeOfModel(modelId);
    return joinBytes([
        transformNode(id, labels(object), layerId, { _t: translation.join(' ') }),
        chunk('nSHP', ints([id + 1]), dictionary({}), ints([1, modelId]), dictionary({})),
    ]);
}

export const layerChunk = (layer, layerId) =>
    chunk('LAYR', ints([layerId]), dictionary(labels(layer)), ints([RESERVED]));

/** RGBA entry i is colour index i + 1, while a material's id is the colour index itself. */
export function paletteChunks(entries) {
    const rgba = new Uint8Array(256 * 4).map((_, at) => (at % 4 === 3 ? 255 : 0));
    entries.forEach(({ rgb }, at) => rgba.set(channelsOf(rgb), at * 4));
    const materials = entries.map((entry, at) =>
        chunk('MATL', ints([at + 1]), dictionary(materialFields(entry))),
    );
    return joinBytes([chunk('RGBA', rgba), ...materials]);
}
