import { asPart, inBatches, inTurn } from '../../jobs.js';
import { UV_STEPS } from '../../mesh/meshFormat.js';
import { isGlassColour } from '../../project/glass.js';
import { STEPS, TILE_TEXELS } from '../../project/lattice.js';
import { encodeFlatPng } from '../image/flatPng.js';
import { SWATCH_SIZE } from './atlas.js';

/** `ids` holds the pixel for each palette index, and for 0 that of the block's colour. */
function drawTile(pixels, size, padding, { x, y, texels }, ids) {
    const top = (y + padding) * size + x;
    for (let v = 0, from = 0; v < STEPS; v++) {
        const left = top + (STEPS - 1 - v) * size + padding;
        const right = left + STEPS;
        for (let at = left; at < right; at++) pixels[at] = ids[texels[from++]];
        for (let out = 0; out < padding; out++) {
            pixels[left - 1 - out] = pixels[left + out];
            pixels[right + out] = pixels[right - 1 - out];
        }
    }
    const width = STEPS + 2 * padding;
    for (let out = 0; out < padding; out++) {
        const high = top + out * size;
        const low = top + (STEPS - 1 - out) * size;
        pixels.copyWithin(top - (out + 1) * size, high, high + width);
        pixels.copyWithin(top + (STEPS + out) * size, low, low + width);
    }
}

function drawSwatch(pixels, size, { x, y }, id) {
    for (let row = y; row < y + SWATCH_SIZE; row++) {
        pixels.fill(id, row * size + x, row * size + x + SWATCH_SIZE);
    }
}

/** A job giving the palette indexes that a page shows, with the commonest first. */
function* coloursOn({ palette }, { regions }) {
    const used = new Uint8Array(palette.entries.length);
    // One texel of each tile is enough of a poll.
    const votes = new Int32Array(used.length);
    const note = (from, to) => {
        for (let at = from; at < to; at++) {
            const { colour, texels } = regions[at];
            used[colour] = 1;
            if (texels === null) continue;
            for (let texel = 0; texel < TILE_TEXELS; texel++) used[texels[texel]] = 1;
            votes[texels[(at * 97 + 136) % TILE_TEXELS] || colour]++;
        }
    };
    yield* inBatches(regions.length, note, 128);
    const colours = [];
    for (let colour = 1; colour < used.length; colour++) {
        if (used[colour] === 0) continue;
        const last = colours.push(colour) - 1;
        if (votes[colour] > votes[colours[0]]) [colours[0], colours[last]] = [colour, colours[0]];
    }
    return colours;
}

/** A job giving a PNG of a page, in which each of `colours` is `rgbaOf(palette entry)`. */
function* drawPage({ palette, padding }, { size, regions }, colours, rgbaOf) {
    const ids = new Uint16Array(palette.entries.length);
    const idByRgba = new Map();
    const rgbas = [];
    const number = (from, to) => {
        for (const colour of colours.slice(from, to)) {
            const rgba = rgbaOf(palette.entries[colour]);
            const name = rgba.join();
            if (!idByRgba.has(name)) idByRgba.set(name, rgbas.push(rgba) - 1);
            ids[colour] = idByRgba.get(name);
        }
    };
    yield* asPart(inBatches(colours.length, number, 1024), 0, 0);
    // Unused space is left at id 0, the commonest colour, since mipmaps blend it into the paint.
    const pixels = new Uint16Array(size * size);
    const drawSome = (from, to) => {
        for (let at = from; at < to; at++) {
            const region = regions[at];
            ids[0] = ids[region.colour];
            if (region.texels === null) drawSwatch(pixels, size, region, ids[0]);
            else drawTile(pixels, size, padding, region, ids);
        }
    };
    yield* asPart(inBatches(regions.length, drawSome, 64), 0, 0.25);
    return yield* asPart(encodeFlatPng(pixels, size, size, rgbas), 0.25, 1);
}

/**
 * A job that draws a page's maps. `chooseMaps(entries)` is given the palette entries that the page
 * shows, `{ opaque, glass }`, and lists the maps wanted, `{ kind, pixelOf }`. The job gives those
 * `entries`, and `images`, each `{ kind, bytes }`, which it charges to the `budget`.
 */
export function* drawMaps(atlas, page, chooseMaps, budget) {
    const { palette } = atlas;
    const colours = yield* asPart(coloursOn(atlas, page), 0, 0.1);
    const entriesOf = (glass) =>
        colours
            .filter((at) => isGlassColour(palette, at) === glass)
            .map((at) => palette.entries[at]);
    const entries = { opaque: entriesOf(false), glass: entriesOf(true) };
    const drawing = inTurn(chooseMaps(entries), function* ({ kind, pixelOf }) {
        const bytes = yield* drawPage(atlas, page, colours, pixelOf);
        budget.spendOnImage(bytes.length);
        return { kind, bytes };
    });
    return { entries, images: yield* asPart(drawing, 0.1, 1) };
}

/** A job giving each of the atlas's uvs as two shares of its page, from the top left. */
export function* pageUvs({ pages, uvs: { values, count } }) {
    // Exact: a page's side is a power of two, and 2²² steps at most.
    const shares = new Float32Array(count * 2);
    yield* inBatches(count, (from, to) => {
        for (let id = from; id < to; id++) {
            const side = pages[values[id * 3]].size * UV_STEPS;
            shares[id * 2] = values[id * 3 + 1] / side;
            shares[id * 2 + 1] = values[id * 3 + 2] / side;
        }
    });
    return shares;
}
