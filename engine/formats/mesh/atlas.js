import { UV_STEPS } from '../../mesh/meshFormat.js';
import { isGlassColour, tileHasGlass } from '../../project/glass.js';
import { STEPS, TILE_TEXELS } from '../../project/lattice.js';
import { createTileSet } from '../../project/tileSet.js';
import { Refusal } from '../../Refusal.js';
import { createTriples, shareTriple } from './triples.js';

// Pages of square cells. A cell holds one painted tile, with its edge texels repeated round it so
// that no filter reaches a neighbour, or 25 swatches of plain colour.

export const PADDING = 2;
export const CELL_SIZE = STEPS + 2 * PADDING;
export const SWATCH_SIZE = 4;
const SWATCHES_ACROSS = CELL_SIZE / SWATCH_SIZE;

/** Unity shrinks anything larger on import, and some phones take no more. */
const PAGE_SIZE = 2048;
const PAGE_CELLS = Math.floor(PAGE_SIZE / CELL_SIZE) ** 2;
const TILE_LIMIT = 300000;

/** Takes the next cell. Cells fill a growing square, so the page can end at any size. */
function takeCell(page) {
    const ring = Math.floor(Math.sqrt(page.cells));
    const along = page.cells++ - ring * ring;
    while (page.size < (ring + 1) * CELL_SIZE) page.size *= 2;
    const [column, row] = along < ring ? [ring, along] : [along - ring, ring];
    return { page, x: column * CELL_SIZE, y: row * CELL_SIZE };
}

/** A tile with its unpainted texels in the block's colour. */
function overColour(texels, colour) {
    const shown = new Uint16Array(TILE_TEXELS);
    let painted = true;
    let plain = true;
    for (let at = 0; at < TILE_TEXELS; at++) {
        if (texels[at] === 0) painted = false;
        shown[at] = texels[at] || colour;
        if (shown[at] !== shown[0]) plain = false;
    }
    return { shown: painted ? texels : shown, plain };
}

/**
 * Gives each look a spot, `{ id, material, x, y }`: a swatch, with its `colour` and one `uv`, or a
 * tile, with its `texels`. A material is `{ id, page, glass }`, and lists its `spots`.
 */
export function createAtlas(palette) {
    const pages = [];
    const materials = [];
    const spots = [null];
    // Triples of page, x and y from the top left, in UV_STEPS to a pixel.
    const uvs = createTriples();
    const swatches = [];
    const tileSpots = createTileSet();
    const spotsByFace = new Map();
    let swatchCell = null;
    let swatchCount = 0;
    let tileCount = 0;

    function nextCell() {
        if (pages.length === 0 || pages[pages.length - 1].cells === PAGE_CELLS) {
            pages.push({ id: pages.length, cells: 0, size: 1, materials: [] });
        }
        return takeCell(pages[pages.length - 1]);
    }

    function addSpot(page, glass, x, y, colour, texels) {
        let material = page.materials.find((known) => known.glass === glass);
        if (material === undefined) {
            material = { id: materials.length, page, glass, spots: [] };
            materials.push(material);
            page.materials.push(material);
        }
        const spot = {
            id: spots.length,
            material,
            x,
            y,
            colour,
            texels,
            uv: -1,
            panes: null,
            twin: null,
        };
        spots.push(spot);
        material.spots.push(spot);
        return spot;
    }

    function addSwatch(colour) {
        const place = swatchCount++ % SWATCHES_ACROSS ** 2;
        if (place === 0) swatchCell = nextCell();
        const { page } = swatchCell;
        const x = swatchCell.x + (place % SWATCHES_ACROSS) * SWATCH_SIZE;
        const y = swatchCell.y + Math.floor(place / SWATCHES_ACROSS) * SWATCH_SIZE;
        const spot = addSpot(page, isGlassColour(palette, colour), x, y, colour, null);
        const middle = SWATCH_SIZE / 2;
        spot.uv = shareTriple(uvs, page.id, (x + middle) * UV_STEPS, (y + middle) * UV_STEPS);
        return spot;
    }

    const swatch = (colour) => (swatches[colour] ??= addSwatch(colour));

    function findOrAddTile(texels) {
        const known = tileSpots.find(texels);
        if (known !== undefined) return known;
        if (++tileCount > TILE_LIMIT) {
            throw new Refusal('exporting.tooMuchPaint', { limit: TILE_LIMIT });
        }
        const { page, x, y } = nextCell();
        return tileSpots.add(addSpot(page, tileHasGlass(palette, texels), x, y, 0, texels));
    }

    /** The spot for a painted face of a block of this colour. */
    function tile(texels, colour) {
        if (!spotsByFace.has(texels)) spotsByFace.set(texels, new Map());
        const byColour = spotsByFace.get(texels);
        if (!byColour.has(colour)) {
            const { shown, plain } = overColour(texels, colour);
            byColour.set(colour, plain ? swatch(shown[0]) : findOrAddTile(shown));
        }
        return byColour.get(colour);
    }

    /** The same pixels as a tile with glass, in the page's opaque material. */
    const opaqueTwin = (spot) =>
        (spot.twin ??= addSpot(spot.material.page, false, spot.x, spot.y, 0, spot.texels));

    /** The id of the uv that shows a face's u and v. A tile's v runs up, and a page's y down. */
    function uvAt(spot, u, v) {
        if (spot.texels === null) return spot.uv;
        const left = (spot.x + PADDING) * UV_STEPS;
        const bottom = (spot.y + PADDING + STEPS) * UV_STEPS;
        return shareTriple(uvs, spot.material.page.id, left + u, bottom - v);
    }

    return { palette, pages, materials, spots, uvs, swatch, tile, opaqueTwin, uvAt };
}
