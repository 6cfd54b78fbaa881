import { UV_STEPS } from '../../mesh/meshFormat.js';
import { isGlassColour, tileHasGlass } from '../../project/glass.js';
import { STEPS, TILE_TEXELS } from '../../project/lattice.js';
import { createTileSet } from '../../project/tileSet.js';
import { findPanes, glassMasks } from './glassPanes.js';
import { createTriples, shareTriple } from './triples.js';

// Pages of square cells. A cell holds one painted tile, mirrored outward into its padding so that
// no filter reaches a neighbour, or a grid of swatches of plain colour.

export const SWATCH_SIZE = 4;

/** Unity shrinks anything larger on import, and some phones take no more. */
const PAGE_SIZE = 2048;

/**
 * The part of a page that shows one colour or one tile.
 *
 * @typedef {object} Region
 * @property {number} id
 * @property {{ id, page, kind: 'opaque' | 'glass' | 'partGlass' }} material - No file holds the
 *   last kind: cutGlass.js sorts its triangles into the other two.
 * @property {number} x - With `y`, its top left pixel, padding included.
 * @property {number} colour - A swatch's, or the one under a tile's unpainted texels.
 * @property {?Uint16Array} texels - Null for a swatch.
 * @property {number} uv - A swatch's one uv.
 * @property {?object} glass - For a part-glass tile: its `masks` and `paneCount` (see glassPanes.js),
 *   and the regions with the same pixels for its `glass` and `opaque` parts.
 */

/** The one colour that a tile shows on a block of this colour, or 0. */
function onlyColour(texels, colour) {
    const first = texels[0] || colour;
    for (let at = 1; at < TILE_TEXELS; at++) if ((texels[at] || colour) !== first) return 0;
    return first;
}

/** Gives each colour and tile a Region. `padding` is in pixels, and even. */
export function createAtlas(palette, padding) {
    const cellSize = STEPS + 2 * padding;
    const swatchesAcross = cellSize / SWATCH_SIZE;
    const pageCells = Math.floor(PAGE_SIZE / cellSize) ** 2;
    const pages = [];
    const regions = [null];
    // Triples of page, x and y from the top left, in UV_STEPS to a pixel.
    const uvs = createTriples();
    const swatches = [];
    const tiles = createTileSet();
    let swatchCell = null;
    let swatchCount = 0;
    let materialCount = 0;

    /** Cells fill a growing square, so a page can end at any size. */
    function nextCell() {
        let page = pages[pages.length - 1];
        if (page === undefined || page.cells === pageCells) {
            page = { id: pages.length, cells: 0, size: 1, materials: [], regions: [] };
            pages.push(page);
        }
        const ring = Math.floor(Math.sqrt(page.cells));
        const along = page.cells++ - ring * ring;
        while (page.size < (ring + 1) * cellSize) page.size *= 2;
        const column = along < ring ? ring : along - ring;
        return { page, x: column * cellSize, y: (along < ring ? along : ring) * cellSize };
    }

    function materialOn(page, kind) {
        const known = page.materials.find((material) => material.kind === kind);
        return (
            known ?? page.materials[page.materials.push({ id: materialCount++, page, kind }) - 1]
        );
    }

    function addRegion({ page, x, y }, kind, colour, texels) {
        const material = materialOn(page, kind);
        const region = { id: regions.length, material, x, y, colour, texels, uv: -1, glass: null };
        regions.push(region);
        return region;
    }

    function addSwatch(colour) {
        const slot = swatchCount++ % swatchesAcross ** 2;
        if (slot === 0) swatchCell = nextCell();
        const { page } = swatchCell;
        const x = swatchCell.x + (slot % swatchesAcross) * SWATCH_SIZE;
        const y = swatchCell.y + Math.floor(slot / swatchesAcross) * SWATCH_SIZE;
        const kind = isGlassColour(palette, colour) ? 'glass' : 'opaque';
        const region = addRegion({ page, x, y }, kind, colour, null);
        const middle = SWATCH_SIZE / 2;
        region.uv = shareTriple(uvs, page.id, (x + middle) * UV_STEPS, (y + middle) * UV_STEPS);
        page.regions.push(region);
        return region;
    }

    const swatch = (colour) => (swatches[colour] ??= addSwatch(colour));

    function addTile(texels, colour) {
        const plain = onlyColour(texels, colour);
        if (plain !== 0) return swatch(plain);
        const cell = nextCell();
        const hasGlass = isGlassColour(palette, colour) || tileHasGlass(palette, texels);
        const masks = hasGlass ? glassMasks(palette, texels, colour) : null;
        const panes = hasGlass ? findPanes(masks) : [];
        const kind = panes.length > 1 ? 'partGlass' : hasGlass ? 'glass' : 'opaque';
        const region = addRegion(cell, kind, colour, texels);
        if (kind === 'partGlass') {
            const [glass, opaque] = ['glass', 'opaque'].map((part) =>
                addRegion(cell, part, colour, texels),
            );
            region.glass = { masks, paneCount: panes.length, glass, opaque };
        }
        cell.page.regions.push(region);
        return region;
    }

    /** The region for a painted face of a block of this colour. */
    function tile(texels, blockColour) {
        const known =
            tiles.find(texels) ??
            tiles.add({ texels, showsBlock: texels.includes(0), regions: [] });
        const colour = known.showsBlock ? blockColour : 0;
        for (let at = 0; at < known.regions.length; at += 2) {
            if (known.regions[at] === colour) return known.regions[at + 1];
        }
        const region = addTile(texels, colour);
        known.regions = [...known.regions, colour, region];
        return region;
    }

    /** The id of the uv that shows a face's u and v. A tile's v runs up, and a page's y down. */
    function uvAt(region, u, v) {
        if (region.texels === null) return region.uv;
        const left = (region.x + padding) * UV_STEPS;
        const bottom = (region.y + padding + STEPS) * UV_STEPS;
        return shareTriple(uvs, region.material.page.id, left + u, bottom - v);
    }

    return { palette, padding, cellSize, pages, regions, uvs, swatch, tile, uvAt };
}
