import { strFromU8 } from 'fflate';

import { Refusal } from '../../Refusal.js';
import { CHUNK_READERS } from './chunkReaders.js';
import { createCursor, InvalidChunk } from './cursor.js';
import { FILE_CHUNK_LIMIT } from './limits.js';

const FILE_HEADER = 8;
const CHUNK_HEADER = 12;

const idAt = (bytes, at) => strFromU8(bytes.subarray(at, at + 4), true).replace(/[^ -~]/g, '?');

/** The chunk that starts at `at`, or null if the file ends in its header. */
function chunkAt(bytes, view, at) {
    const start = at + CHUNK_HEADER;
    if (start > bytes.length) return null;
    const childrenAt = start + view.getUint32(at + 4, true);
    const end = childrenAt + view.getUint32(at + 8, true);
    return { id: idAt(bytes, at), content: bytes.subarray(start, childrenAt), childrenAt, end };
}

function readChunk(file, { id, content }) {
    if (!CHUNK_READERS.has(id)) {
        file.unknown.add(id);
        return;
    }
    try {
        CHUNK_READERS.get(id)(file, createCursor(content));
    } catch (error) {
        if (!(error instanceof InvalidChunk)) throw error;
        file.invalid.add(id);
    }
}

/** A job that gives a file's contents as written, with the ids of the chunks that it skipped. */
export function* parseVox(bytes) {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    const main = chunkAt(bytes, view, FILE_HEADER);
    if (main?.id !== 'MAIN') throw new Refusal('vox.cutOff');

    const file = {
        // Of the model that comes next.
        size: null,
        awaitsVoxels: false,
        models: [],
        nodes: new Map(),
        layers: new Map(),
        colours: [],
        materials: new Map(),
        // The rest are for omissions.js.
        isShorterThanStated: main.end > bytes.length,
        hasPack: false,
        frameModelIds: new Set(),
        laterKeyframes: 0,
        emptyVoxels: 0,
        outsideVoxels: 0,
        unknown: new Set(),
        invalid: new Set(),
    };
    // Writers miscount MAIN's size in both directions, so the file's own end is what counts.
    for (let at = main.childrenAt, count = 1; at < bytes.length; count++) {
        if (count > FILE_CHUNK_LIMIT) {
            throw new Refusal('vox.tooManyChunks', { limit: FILE_CHUNK_LIMIT });
        }
        const chunk = chunkAt(bytes, view, at);
        if (chunk === null || chunk.end > bytes.length) {
            const id = idAt(bytes, at);
            if (at < main.end || CHUNK_READERS.has(id)) throw new Refusal('vox.cutOff');
            file.unknown.add(id);
            break;
        }
        readChunk(file, chunk);
        at = chunk.end;
        if (count % 64 === 0) yield at / bytes.length;
    }
    if (file.isShorterThanStated && file.awaitsVoxels) throw new Refusal('vox.cutOff');
    return file;
}
