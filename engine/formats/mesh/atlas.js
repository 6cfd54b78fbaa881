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
 * Gives each colour and tile a region, `{ id, material, x, y }`: a swatch, with its `colour` and one `uv`, or a
 * tile, with its `texels`. A material is `{ id, page, glass }`, and lists its `regions`.
 */
export function createAtlas(palette) {
    const pages = [];
    const materials = [];
    const regions = [null];
    // Triples of page, x and y from the top left, in UV_STEPS to a pixel.
    const uvs = createTriples();
    const swatches = [];
    const tileRegions = createTileSet();
    const regionsByFace = new Map();
    let swatchCell = null;
    let swatchCount = 0;
    let tileCount = 0;

    function nextCell() {
        if (pages.length === 0 || pages[pages.length - 1].cells === PAGE_CELLS) {
            pages.push({ id: pages.length, cells: 0, size: 1, materials: [] });
        }
        return takeCell(pages[pages.length - 1]);
    }

    function addRegion(page, glass, x, y, colour, texels) {
        let material = page.materials.find((known) => known.glass === glass);
        if (material === undefined) {
            material = { id: materials.length, page, glass, regions: [] };
            materials.push(material);
            page.materials.push(material);
        }
        const region = {
            id: regions.length,
            material,
            x,
            y,
            colour,
            texels,
            uv: -1,
            panes: null,
            opaque: null,
        };
        regions.push(region);
        material.regions.push(region);
        return region;
    }

    function addSwatch(colour) {
        const slot = swatchCount++ % SWATCHES_ACROSS ** 2;
        if (slot === 0) swatchCell = nextCell();
        const { page } = swatchCell;
        const x = swatchCell.x + (slot % SWATCHES_ACROSS) * SWATCH_SIZE;
        const y = swatchCell.y + Math.floor(slot / SWATCHES_ACROSS) * SWATCH_SIZE;
        const region = addRegion(page, isGlassColour(palette, colour), x, y, colour, null);
        const middle = SWATCH_SIZE / 2;
        region.uv = shareTriple(uvs, page.id, (x + middle) * UV_STEPS, (y + middle) * UV_STEPS);
        return region;
    }

    const swatch = (colour) => (swatches[colour] ??= addSwatch(colour));

    function findOrAddTile(texels) {
        const known = tileRegions.find(texels);
        if (known !== undefined) return known;
        if (++tileCount > TILE_LIMIT) {
            throw new Refusal('exporting.tooMuchPaint', { limit: TILE_LIMIT });
        }
        const { page, x, y } = nextCell();
        return tileRegions.add(addRegion(page, tileHasGlass(palette, texels), x, y, 0, texels));
    }

    /** The region for a painted face of a block of this colour. */
    function tile(texels, colour) {
        if (!regionsByFace.has(texels)) regionsByFace.set(texels, new Map());
        const byColour = regionsByFace.get(texels);
        if (!byColour.has(colour)) {
            const { shown, plain } = overColour(texels, colour);
            byColour.set(colour, plain ? swatch(shown[0]) : findOrAddTile(shown));
        }
        return byColour.get(colour);
    }

    /** The same pixels as a tile with glass, in the page's opaque material. */
    const opaqueRegion = (region) =>
        (region.opaque ??= addRegion(
            region.material.page,
            false,
            region.x,
            region.y,
            0,
            region.texels,
        ));

    /** The id of the uv that shows a face's u and v. A tile's v runs up, and a page's y down. */
    function uvAt(region, u, v) {
        if (region.texels === null) return region.uv;
        const left = (region.x + PADDING) * UV_STEPS;
        const bottom = (region.y + PADDING + STEPS) * UV_STEPS;
        return shareTriple(uvs, region.material.page.id, left + u, bottom - v);
    }

    return { palette, pages, materials, regions, uvs, swatch, tile, opaqueRegion, uvAt };
}
