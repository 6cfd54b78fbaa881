'worklet';

import { enlarged } from '../../engine/arrays.js';
import { PAGE_SIZE, PART_WORDS } from '../../engine/mesh/meshFormat.js';
import { TIED_RANK } from '../shaders/common.js';
import { writeWords } from './wordTexture.js';

// A pass draws lists of pages, each page a pair of first texel and slot. This is what batches
// chunks: a list is drawn whole, whatever it holds.

/** The lists are a mesh's four parts, and then the quads of cutters. */
export const CUTTER_LIST = 4;
const LISTS = 5;
const PAGE_TEXELS = PART_WORDS.map((words) => (PAGE_SIZE * words) / 4);

export const createPageBuffer = () => ({ words: new Int32Array(4), batches: [], ranges: null });

export const hasGlassPages = ({ pages }) => pages[2] + pages[3] > 0;

/**
 * Batches are drawn in rising order, and then those of order 0. That puts tied ranks at the head of each
 * list, and blends their glass from the top of Layers down.
 */
export function drawOrderOf({ depthRank }, mesh) {
    if (depthRank < TIED_RANK) return 0;
    return hasGlassPages(mesh) ? depthRank : TIED_RANK;
}

/** Most have order 0, and need no sorting. */
export const inDrawOrder = (items) =>
    items
        .filter(({ order }) => order > 0)
        .sort((a, b) => a.order - b.order)
        .concat(items.filter(({ order }) => order === 0));

/** A batch of `{ slot, mesh }` items of one draw order. Each of its lists is null if it is empty. */
export function listPages(items, order, areCutters) {
    const lists = [null, null, null, null, null];
    for (let part = 0; part < 4; part++) {
        let pages = 0;
        for (let item = 0; item < items.length; item++) pages += items[item].mesh.pages[part];
        if (pages === 0) continue;
        const words = new Int32Array(2 * pages);
        const stride = PAGE_TEXELS[part];
        for (let item = 0, at = 0; item < items.length; item++) {
            const { slot, mesh } = items[item];
            let texel = mesh.start;
            for (let before = 0; before < part; before++)
                texel += mesh.pages[before] * PAGE_TEXELS[before];
            const end = at + 2 * mesh.pages[part];
            // With no JIT, a fill is far quicker than writing every other word.
            words.fill(slot, at, end);
            for (; at < end; at += 2, texel += stride) words[at] = texel;
        }
        lists[areCutters && part === 0 ? CUTTER_LIST : part] = words;
    }
    return { lists, order };
}

function isSame(batches, others) {
    if (batches.length !== others.length) return false;
    for (let at = 0; at < batches.length; at++) if (batches[at] !== others[at]) return false;
    return true;
}

/**
 * Joins and uploads `batches`, given in draw order, unless they are the ones already there. Gives
 * each list's `{ first, count, tied }` in pages.
 */
export function uploadPageLists({ gl, pages, pageBuffer }, batches) {
    if (pageBuffer.ranges !== null && isSame(batches, pageBuffer.batches)) return pageBuffer.ranges;
    const ranges = [];
    let { words } = pageBuffer;
    let length = 0;
    for (let list = 0; list < LISTS; list++) {
        const first = length / 2;
        let tied = 0;
        for (let at = 0; at < batches.length; at++) {
            const more = batches[at].lists[list];
            if (more === null) continue;
            const end = length + more.length;
            if (end > words.length) words = enlarged(words, 4 * end);
            words.set(more, length);
            length = end;
            if (batches[at].order > 0) tied = end / 2 - first;
        }
        ranges.push({ first, count: length / 2 - first, tied });
    }
    writeWords(gl, pages, 0, words.subarray(0, 4 * Math.ceil(length / 4)));
    Object.assign(pageBuffer, { words, batches, ranges });
    return ranges;
}
