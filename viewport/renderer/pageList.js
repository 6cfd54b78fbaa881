'worklet';

import { enlarged } from '../../engine/arrays.js';
import { writeWords } from './wordTexture.js';

// A frame draws lists of pages, each page a pair of first texel and slot. This is what batches
// chunks: a list is drawn whole, whatever it holds.

/** The lists are a mesh's four parts, and then the quads of cutters. */
export const CUTTER_LIST = 4;

export const createPageLists = () =>
    [0, 1, 2, 3, 4].map(() => ({ words: new Int32Array(4), length: 0 }));

/** A part's pages are listed when it is first drawn, and copied from then on. */
function listPages(part, slot) {
    const words = new Int32Array(2 * part.pages);
    for (let at = 0, texel = part.start; at < words.length; at += 2, texel += part.pageTexels) {
        words[at] = texel;
        words[at + 1] = slot;
    }
    part.words = words;
    return words;
}

/** Uploads the pages of these render chunks, and gives each list's `{ first, count }`. */
export function uploadPageLists({ gl, pages, pageLists }, seen) {
    for (const list of pageLists) list.length = 0;
    for (let at = 0; at < seen.length; at++) {
        const renderChunk = seen[at];
        const { parts } =
            renderChunk.preview ?? renderChunk.levels[renderChunk.level] ?? renderChunk.levels[1];
        for (let next = 0; next < parts.length; next++) {
            const part = parts[next];
            const words = part.words ?? listPages(part, renderChunk.slot);
            const list =
                pageLists[part.kind === 0 && renderChunk.object.isCutter ? CUTTER_LIST : part.kind];
            const end = list.length + words.length;
            if (end > list.words.length) list.words = enlarged(list.words, 4 * end);
            list.words.set(words, list.length);
            list.length = end;
        }
    }
    let texel = 0;
    return pageLists.map(({ words, length }) => {
        const first = 2 * texel;
        const texels = Math.ceil(length / 4);
        if (texels > 0) writeWords(gl, pages, texel, words.subarray(0, 4 * texels));
        texel += texels;
        return { first, count: length / 2 };
    });
}
