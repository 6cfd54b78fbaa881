import { strToU8 } from 'fflate';

import { joinBytes } from '../../arrays.js';
import { asPart, inBatches, inTurn } from '../../jobs.js';

const MAGIC = 0x46546c67;
const VERSION = 2;
const JSON_CHUNK = 0x4e4f534a;
const BINARY_CHUNK = 0x004e4942;
const SPACE = 32;

const aligned = (length) => Math.ceil(length / 4) * 4;

/** A job giving an object's JSON. Its lists, which can be long, are written in batches. */
function* jsonBytes(object) {
    const parts = [];
    for (const [key, value] of Object.entries(object)) {
        const isList = Array.isArray(value);
        parts.push(
            strToU8(
                `${parts.length === 0 ? '{' : ','}"${key}":${isList ? '[' : JSON.stringify(value)}`,
            ),
        );
        if (!isList) continue;
        const addSome = (from, to) => {
            const items = JSON.stringify(value.slice(from, to)).slice(1, -1);
            parts.push(strToU8(items + (to < value.length ? ',' : ']')));
        };
        yield* inBatches(value.length, addSome, 1024);
    }
    return joinBytes([...parts, strToU8('}')]);
}

/** Lays out a GLB first and fills it after, so its data is written once, straight into the file. */
export function createContainer() {
    const accessors = [];
    const bufferViews = [];
    const fills = [];
    let dataLength = 0;

    /** `fill(buffer, offset)` is the job that will write the view's bytes. */
    function addView(byteLength, fill, target) {
        bufferViews.push({ buffer: 0, byteOffset: dataLength, byteLength, target });
        dataLength += aligned(byteLength);
        return fills.push(fill) - 1;
    }

    /** A job giving the file's bytes. */
    function* write(gltf) {
        const buffers = [{ byteLength: dataLength }];
        const json = yield* asPart(jsonBytes({ ...gltf, accessors, bufferViews, buffers }), 0, 0);
        const jsonEnd = 20 + aligned(json.length);
        const dataStart = jsonEnd + 8;
        const bytes = new Uint8Array(dataStart + dataLength);
        const { buffer } = bytes;
        new Uint32Array(buffer, 0, 5).set([MAGIC, VERSION, bytes.length, jsonEnd - 20, JSON_CHUNK]);
        bytes.fill(SPACE, 20, jsonEnd).set(json, 20);
        new Uint32Array(buffer, jsonEnd, 2).set([dataLength, BINARY_CHUNK]);
        yield* inTurn(
            bufferViews,
            (view, index) => fills[index](buffer, dataStart + view.byteOffset),
            (view) => view.byteLength,
        );
        return bytes;
    }

    return { addView, addAccessor: (accessor) => accessors.push(accessor) - 1, write };
}
