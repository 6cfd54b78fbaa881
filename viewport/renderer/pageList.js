'worklet';

import { PAGE_SIZE, PART_WORDS } from '../../engine/mesh/meshFormat.js';
import { writeWords } from './wordTexture.js';

/** The lists are a mesh's four parts, and then the quads of cutters. */
export const CUTTER_LIST = 4;

/**
 * Uploads the pages that a frame draws, as pairs of first texel and slot, and gives each list's
 * `{ first, count }`. This is what batches chunks: a list is drawn whole, whatever it holds.
 */
export function uploadPageList(renderer, seen) {
    const counts = [0, 0, 0, 0, 0];
    const meshes = seen.map((piece) => {
        const mesh = piece.preview ?? piece.levels[piece.level] ?? piece.levels[1];
        const { pages } = mesh;
        counts[piece.object.isCutter ? CUTTER_LIST : 0] += pages[0];
        counts[1] += pages[1];
        counts[2] += pages[2];
        counts[3] += pages[3];
        return mesh;
    });
    let total = 0;
    const lists = counts.map((count) => ({ first: (total += count) - count, count }));
    const length = 4 * Math.ceil(total / 2);
    if (length > renderer.pageWords.length) renderer.pageWords = new Int32Array(2 * length);
    const words = renderer.pageWords;
    const cursors = lists.map(({ first }) => 2 * first);
    const strides = PART_WORDS.map((size) => (size * PAGE_SIZE) / 4);
    for (let at = 0; at < seen.length; at++) {
        const { pages, starts } = meshes[at];
        const { slot, object } = seen[at];
        for (let part = 0; part < 4; part++) {
            if (pages[part] === 0) continue;
            const list = part === 0 && object.isCutter ? CUTTER_LIST : part;
            const stride = strides[part];
            let cursor = cursors[list];
            const end = cursor + 2 * pages[part];
            for (let texel = starts[part]; cursor < end; texel += stride) {
                words[cursor++] = texel;
                words[cursor++] = slot;
            }
            cursors[list] = end;
        }
    }
    writeWords(renderer.gl, renderer.pages, 0, words.subarray(0, length));
    return lists;
}
