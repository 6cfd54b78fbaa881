/**
 * What the tools take. Each reads only what applies to it.
 *
 * @typedef {object} PaintSettings
 * @property {?import('../project/palette.js').Colour} colour - null erases, with no stencil or shade.
 * @property {import('../project/palette.js').Colour} endColour - Where a gradient ends.
 * @property {number} opacity - Over 0, up to 1.
 * @property {?string} shade - One of SHADES, which takes the colour's place.
 * @property {number} size - 1 to 16 texels: the tip's, or an outline's.
 * @property {'round' | 'square'} shape
 * @property {number} hardness - 0 to 1.
 * @property {boolean} pressure - Whether a sample's pressure scales the size.
 * @property {boolean} keepToFace - Whether a stroke stays on the face where it began.
 * @property {?object} stencil - `{ kind: 'stripes', width, gap, direction }`,
 *   `{ kind: 'speckle', density, grain }`, `{ kind: 'edges', side, width }`, or what pickTile gives.
 * @property {number[]} mirror - The object's axes along which paint is mirrored.
 * @property {boolean} snap - Whether a line keeps to rows, columns and diagonals.
 * @property {boolean} wrap - Whether a line goes right round the model.
 * @property {boolean} filled - Whether a box or oval is.
 * @property {string} fillMode - One of FILL_MODES.
 * @property {boolean} anyColour - Whether a fill spreads over every colour.
 * @property {(code: string) => void} warn - Hears of a result that falls short, by its string's key.
 */

/** @type {PaintSettings} */
export const DEFAULT_SETTINGS = {
    colour: { rgb: 0xffffff, material: 'matte', emissiveStrength: 1 },
    endColour: { rgb: 0x24242c, material: 'matte', emissiveStrength: 1 },
    opacity: 1,
    shade: null,
    size: 3,
    shape: 'round',
    hardness: 1,
    pressure: false,
    keepToFace: false,
    stencil: null,
    mirror: [],
    snap: true,
    wrap: false,
    filled: false,
    fillMode: 'plane',
    anyColour: false,
    warn() {},
};

/** The fills that spread from a point, and so heed `anyColour`. */
export const FLOODS = ['plane', 'surface'];
/** The areas that a fill or a gradient can cover. */
export const FILL_AREAS = ['face', ...FLOODS];
export const FILL_MODES = [...FILL_AREAS, 'blocks', 'everywhere'];

/** Whole settings from some, with those that a tool `fixes` over them. */
export function withDefaults(chosen, fixed) {
    const settings = { ...DEFAULT_SETTINGS, ...chosen, ...fixed };
    return settings.colour === null ? { ...settings, stencil: null, shade: null } : settings;
}
