// All that the interface needs. Each tool's file says how it is called.

export { anchorAt } from './anchor.js';
export { LARGEST_SIZE } from './brush/tip.js';
export { dragGuide } from './drag.js';
export { pickColour, pickTile } from './eyedropper.js';
export { beginGradient, fill } from './fill/fill.js';
export { WIDEST_EDGE } from './ink/edgeStencil.js';
export { SPECKLE_GRAINS, STRIPE_DIRECTIONS } from './ink/patterns.js';
export { SHADES } from './ink/shade.js';
export { beginLine } from './line.js';
export { brushOutline, outlining } from './outline.js';
export { DEFAULT_SETTINGS, FILL_AREAS, FILL_MODES, FLOODS } from './settings.js';
export { beginBox, beginOval } from './shapes.js';
export { markArea } from './stamp/markArea.js';
export {
    checkPng,
    flipPicture,
    pictureOfPixels,
    pictureOfTile,
    thumbnailOf,
    tooLarge,
} from './stamp/picture.js';
export { beginStamp } from './stamp/placeStamp.js';
export { trayOf, withItem, withoutItem } from './stamp/tray.js';
export { beginStroke } from './stroke.js';
export { beginText, TEXT_LIMIT } from './text.js';
export { unfold } from './flat/unfolding.js';
export { flatView, viewportView } from './views.js';
