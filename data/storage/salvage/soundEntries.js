import { isValidExtra } from '../../../engine/project/extras.js';
import { TILE_TEXELS } from '../../../engine/project/lattice.js';
import { PALETTE_LIMIT, PALETTE_PAGE } from '../../../engine/project/palette.js';
import { readChunkArrays } from '../../../engine/serialise/chunkCodec.js';
import { restoreArrays } from '../../../engine/serialise/typedJson.js';
import { isValidChunk } from '../../../engine/serialise/validChunk.js';
import { isId, isPaletteEntry, listOf } from '../../../engine/serialise/validRecords.js';

const isNumber = (text) => /^\d{1,9}$/.test(text);

const isChunk = ({ part, value, arrayAt, first }) =>
    isValidChunk(Number(part), value, readChunkArrays(arrayAt, first));

// Their fields are checked as the project is mended.
const isRecord = ({ id, value }) => isId(id) && value.id === id;

const CHECKS = {
    layerOrder: ({ value }) => listOf(isId)(value),
    layers: isRecord,
    objects: isRecord,
    deleted: () => true,
    chunk: (entry) => isId(entry.id) && (typeof entry.value === 'string' || isChunk(entry)),
    shared: (entry) => isNumber(entry.id) && isChunk(entry),
    tile({ id, arrayAt, first, colours }) {
        const texels = arrayAt(first, Uint16Array);
        return isNumber(id) && texels.length === TILE_TEXELS && texels.every((at) => at < colours);
    },
    palette: ({ id, value }) =>
        isNumber(id) &&
        id * PALETTE_PAGE < PALETTE_LIMIT &&
        value.length <= PALETTE_PAGE &&
        listOf(isPaletteEntry)(value.slice(id === '0' ? 1 : 0)),
    extra: ({ id, value, arrayAt, first }) =>
        isValidExtra(id, restoreArrays(value, arrayAt, first)),
};

function isSound(entry, arrayAt, colours) {
    try {
        const [key, value, first] = entry;
        const [kind, id, part] = key.split('/');
        if (!Object.hasOwn(CHECKS, kind)) return false;
        return value === null
            ? kind !== 'layerOrder'
            : CHECKS[kind]({ id, part, value, arrayAt, first, colours });
    } catch {
        return false;
    }
}

/** A job that gives those entries of a damaged pack that still make sense in so many `colours`. */
export function* soundEntries({ value, arrayAt }, colours = PALETTE_LIMIT) {
    const sound = [];
    for (const entry of Array.isArray(value) ? value : []) {
        if (isSound(entry, arrayAt, colours)) sound.push(entry);
        yield 0;
    }
    return sound;
}
