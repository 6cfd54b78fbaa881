import { asPart, inBatches, inTurn } from '../../jobs.js';
import { UV_STEPS } from '../../mesh/meshFormat.js';
import { isGlassColour } from '../../project/glass.js';
import { STEPS } from '../../project/lattice.js';
import { clamp } from '../../vector.js';
import { encodePng } from '../image/png.js';
import { CELL_SIZE, PADDING, SWATCH_SIZE } from './atlas.js';

// For each pixel of a padded cell, top down, the texel that it shows.
const CELL_TEXELS = Uint8Array.from({ length: CELL_SIZE ** 2 }, (_, pixel) => {
    const u = clamp((pixel % CELL_SIZE) - PADDING, 0, STEPS - 1);
    const down = clamp(Math.floor(pixel / CELL_SIZE) - PADDING, 0, STEPS - 1);
    return u + STEPS * (STEPS - 1 - down);
});

function drawRegion(pixels, size, { x, y, colour, texels }, pixelByColour) {
    const side = texels === null ? SWATCH_SIZE : CELL_SIZE;
    for (let row = 0, from = 0; row < side; row++) {
        for (let at = (y + row) * size + x, end = at + side; at < end; at++) {
            pixels[at] = pixelByColour[texels === null ? colour : texels[CELL_TEXELS[from++]]];
        }
    }
}

/** A job giving the palette indexes that a material shows. */
function* coloursOf({ palette }, { regions, glass }) {
    const used = new Uint8Array(palette.entries.length);
    const note = (from, to) => {
        for (let at = from; at < to; at++) {
            const { colour, texels } = regions[at];
            if (texels === null) used[colour] = 1;
            else for (let texel = 0; texel < texels.length; texel++) used[texels[texel]] = 1;
        }
    };
    yield* inBatches(regions.length, note, 128);
    const colours = [];
    used.forEach((isUsed, colour) => {
        if (isUsed && (glass || !isGlassColour(palette, colour))) colours.push(colour);
    });
    return colours;
}

/** A job giving a PNG of a page, in which each of `colours` is `rgbaOf(palette entry)`. */
function* drawPage({ palette }, { size, materials }, colours, rgbaOf) {
    const bytesByColour = new Uint8Array(palette.entries.length * 4);
    for (const colour of colours) bytesByColour.set(rgbaOf(palette.entries[colour]), colour * 4);
    const pixelByColour = new Int32Array(bytesByColour.buffer);
    // Engines take an image with any alpha for a see-through one, so the unused part is opaque.
    const [opaqueBlack] = new Int32Array(new Uint8Array([0, 0, 0, 255]).buffer);
    const pixels = new Int32Array(size * size).fill(opaqueBlack);
    const drawRegions = ({ regions }) => {
        const drawSome = (from, to) => {
            for (let at = from; at < to; at++) drawRegion(pixels, size, regions[at], pixelByColour);
        };
        return inBatches(regions.length, drawSome, 64);
    };
    yield* asPart(inTurn(materials, drawRegions), 0, 0.2);
    return yield* asPart(encodePng(new Uint8Array(pixels.buffer), size, size), 0.2, 1);
}

/**
 * A job that draws a page's maps. `chooseMaps(entries)` is given the palette entries that each of
 * the page's materials shows, and lists the maps wanted, `{ kind, pixelOf }`. The job gives those
 * `entries`, and `images`, each `{ kind, bytes }`.
 */
export function* drawMaps(atlas, page, chooseMaps) {
    const survey = inTurn(page.materials, (material) => coloursOf(atlas, material));
    const colours = yield* asPart(survey, 0, 0.05);
    const entries = colours.map((list) => list.map((colour) => atlas.palette.entries[colour]));
    const drawing = inTurn(chooseMaps(entries), function* ({ kind, pixelOf }) {
        return { kind, bytes: yield* drawPage(atlas, page, colours.flat(), pixelOf) };
    });
    return { entries, images: yield* asPart(drawing, 0.05, 1) };
}

/** A job giving each of the atlas's uvs as two shares of its page, from the top left. */
export function* pageUvs({ pages, uvs: { values, count } }) {
    const shares = new Float64Array(count * 2);
    yield* inBatches(count, (from, to) => {
        for (let id = from; id < to; id++) {
            const side = pages[values[id * 3]].size * UV_STEPS;
            shares[id * 2] = values[id * 3 + 1] / side;
            shares[id * 2 + 1] = values[id * 3 + 2] / side;
        }
    });
    return shares;
}
