import { shareTile } from '../../../engine/project/tiles.js';
import { damaged, encodeContainer } from './container.js';
import { createTileSet } from '../../../engine/project/tileSet.js';

// A step is `{ number, type: 'edit' | 'undo' | 'redo' | 'details', name, updatedAt }`. An edit also
// has its `patch`, and `colours: { from, entries }`, the palette entries that are new to the journal.
// A change of details has those `details`.

const NO_TILE = -1;

export function encodeStep({ patch, ...step }) {
    if (step.type !== 'edit') return encodeContainer(step).bytes;
    const arrays = [];
    const stored = createTileSet();
    const placeOf = (texels) => {
        if (texels === null) return NO_TILE;
        return (stored.find(texels) ?? stored.add({ texels, at: arrays.push(texels) - 1 })).at;
    };
    const chunks = patch.chunks.map(({ objectId, key, cells, offsets, tiles }) => {
        const triples = new Int32Array(tiles.length * 3);
        tiles.forEach((change, at) => {
            triples[at * 3] = change.key;
            triples[at * 3 + 1] = placeOf(change.before);
            triples[at * 3 + 2] = placeOf(change.after);
        });
        return [objectId, key, arrays.push(cells, offsets, triples) - 3];
    });
    return encodeContainer({ ...step, patch: { ...patch, chunks } }, arrays).bytes;
}

export async function decodeStep({ value: step, arrayAt }, number, pacer) {
    if (step.number !== number) throw damaged();
    if (step.type !== 'edit') return step;
    const decoded = new Map([[NO_TILE, null]]);
    const tileAt = (place) => {
        if (!decoded.has(place)) decoded.set(place, shareTile(arrayAt(place, Uint16Array)));
        return decoded.get(place);
    };
    const chunks = [];
    for (const [objectId, key, first] of step.patch.chunks) {
        const triples = arrayAt(first + 2, Int32Array);
        const tiles = [];
        for (let at = 0; at < triples.length; at += 3) {
            const before = tileAt(triples[at + 1]);
            tiles.push({ key: triples[at], before, after: tileAt(triples[at + 2]) });
        }
        const cells = arrayAt(first, Uint16Array);
        chunks.push({ objectId, key, cells, offsets: arrayAt(first + 1, Int32Array), tiles });
        if (pacer.isDue()) await pacer.rest();
    }
    return { ...step, patch: { ...step.patch, chunks } };
}
