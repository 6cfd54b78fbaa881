/**
 * What every tool takes. It is plain data, so it can be stored as JSON.
 *
 *   colour      { rgb, material, emissiveStrength }, or null to erase (which takes no stencil)
 *   size        1 to 16 texels
 *   shape       'round' or 'square'
 *   hardness    0 to 1
 *   pressure    whether a sample's pressure scales the size
 *   stencil     null, { kind: 'stripes', width, gap, direction } (a key of STRIPE_DIRECTIONS),
 *               { kind: 'speckle', density: 0 to 1, grain } (one of SPECKLE_GRAINS), or pickTile's
 *   mirror      null, or the object's axis: 0, 1 or 2
 *   keepToFace  whether paint stays on the face where it began
 *   wrap        whether a line goes right round the model
 *   fillMode    one of FILL_MODES
 */
export const DEFAULT_SETTINGS = {
    colour: { rgb: 0xffffff, material: 'matte', emissiveStrength: 1 },
    size: 3,
    shape: 'round',
    hardness: 1,
    pressure: false,
    stencil: null,
    mirror: null,
    keepToFace: false,
    wrap: false,
    fillMode: 'plane',
};

export const FILL_MODES = ['face', 'plane', 'surface', 'blocks'];

export const withDefaults = (settings) => ({ ...DEFAULT_SETTINGS, ...settings });
