import { runInSlices, runToEnd } from '../../engine/jobs.js';
import { worldBounds } from '../../engine/project/bounds.js';
import { isShown, objectsInOrder } from '../../engine/project/project.js';
import { subtract } from '../../engine/vector.js';
import { TIED_RANK } from '../shaders/common.js';

// Where faces of two objects coincide, the one higher in Layers must win. So each object has a
// depth rank, one more than that of any higher object whose box it overlaps, and the vertex shader
// sets it back by a tenth of a pixel for each. Most objects overlap none, and stay at 0. From
// TIED_RANK on they go no further back, and renderer/breakTies.js compares the ranks themselves.

// A box that would cover more cells of the hash grid than this is compared with every other.
const MOST_CELLS = 64;
// More objects than this are ranked in slices, once edits pause.
const MOST_AT_ONCE = 64;
const PAUSE_MS = 120;
const SAMPLE = 256;

const overlaps = (a, b) =>
    a.min[0] < b.max[0] &&
    b.min[0] < a.max[0] &&
    a.min[1] < b.max[1] &&
    b.min[1] < a.max[1] &&
    a.min[2] < b.max[2] &&
    b.min[2] < a.max[2];

function cellsOf({ min, max }, side) {
    const [from, to] = [min, max].map((corner) => corner.map((at) => Math.floor(at / side)));
    if (to.reduce((count, at, axis) => count * (at - from[axis] + 1), 1) > MOST_CELLS) return null;
    const cells = [];
    for (let x = from[0]; x <= to[0]; x++) {
        for (let y = from[1]; y <= to[1]; y++) {
            for (let z = from[2]; z <= to[2]; z++) cells.push(`${x} ${y} ${z}`);
        }
    }
    return cells;
}

/** Among tied ranks only their order counts, so the search of a dense pile can stop early. */
function rankBehind(box, piles) {
    let rank = 0;
    for (const { entries } of piles) {
        for (let at = entries.length - 1; at >= 0 && rank < TIED_RANK; at--) {
            if (entries[at].rank >= rank && overlaps(box, entries[at].box))
                rank = entries[at].rank + 1;
        }
    }
    return rank < TIED_RANK ? rank : 1 + Math.max(...piles.map(({ lastRank }) => lastRank));
}

/** The geometric mean of the longest sides of a sample. */
function typicalSide(boxes) {
    const stride = Math.ceil(boxes.length / SAMPLE);
    let [sum, count] = [0, 0];
    for (let at = 0; at < boxes.length; at += stride, count++) {
        sum += Math.log2(Math.max(...subtract(boxes[at].max, boxes[at].min)));
    }
    return 2 ** (sum / count);
}

const emptyPile = () => ({ entries: [], lastRank: 0 });

/** A job that gives the rank of each box in a list, highest in Layers first. */
export function* rankBoxes(boxes) {
    const side = 2 * typicalSide(boxes);
    const grid = new Map();
    const ranked = emptyPile();
    const large = emptyPile();
    for (const box of boxes) {
        const cells = cellsOf(box, side);
        const own = cells?.map((cell) => grid.get(cell) ?? grid.set(cell, emptyPile()).get(cell));
        const entry = { box, rank: rankBehind(box, own ? [large, ...own] : [ranked]) };
        for (const pile of [ranked, ...(own ?? [large])]) {
            pile.entries.push(entry);
            pile.lastRank = Math.max(pile.lastRank, entry.rank);
        }
        yield ranked.entries.length / boxes.length;
    }
    return ranked.entries.map(({ rank }) => rank);
}

/** Keeps the scene state's `depthRanks` in step with a document. */
export function watchDepthRanks(document, { state, uploads }, onChange) {
    const { project } = document;
    const { depthRanks } = state;
    let boxes = new Map();
    let pending = null;

    const boxOf = (object) =>
        object && !object.isCutter && isShown(project, object)
            ? worldBounds(project, [object])
            : null;

    function* rankAll() {
        const found = new Map();
        for (const object of objectsInOrder(project)) {
            const box = boxOf(object);
            if (box !== null) found.set(object.id, box);
            yield 0;
        }
        const ranks = yield* rankBoxes([...found.values()]);
        let at = 0;
        for (const id of found.keys()) {
            yield 1;
            const rank = ranks[at++];
            if (rank === (depthRanks.get(id) ?? 0)) continue;
            depthRanks.set(id, rank);
            if (state.renderObjects.has(id)) uploads.renderObject({ id });
        }
        boxes = found;
    }

    function stop() {
        clearTimeout(pending?.timer);
        pending?.stopper.abort();
        pending = null;
    }

    function start() {
        stop();
        if (project.objects.size <= MOST_AT_ONCE) return runToEnd(rankAll());
        const stopper = new AbortController();
        const { signal } = stopper;
        async function run() {
            try {
                await runInSlices(rankAll(), { signal });
            } catch (error) {
                if (!signal.aborted) throw error;
            }
            if (signal.aborted) return;
            pending = null;
            onChange();
        }
        return (pending = { stopper, timer: setTimeout(run, PAUSE_MS) });
    }

    const isResized = (id) =>
        JSON.stringify(boxOf(project.objects.get(id))) !== JSON.stringify(boxes.get(id) ?? null);

    const unsubscribe = document.subscribe((event) => {
        const { records = [], chunks = [] } = event.patch ?? event;
        if (records.length + chunks.length === 0) return;
        const ids = [...new Set(chunks.map(({ objectId }) => objectId))];
        if (
            pending !== null ||
            records.length > 0 ||
            ids.length > MOST_AT_ONCE ||
            ids.some(isResized)
        )
            start();
    });
    start();

    return {
        isSettled: () => pending === null,
        stop() {
            unsubscribe();
            stop();
        },
    };
}
