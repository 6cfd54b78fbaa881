// All that the interface needs. Each tool's file says how it is called.

export { anchorAt } from './anchor.js';
export { LARGEST_SIZE } from './brush/tip.js';
export { pickColour, pickTile } from './eyedropper.js';
export { fill } from './fill/fill.js';
export { mirrorPlane } from './ink/mirror.js';
export { SPECKLE_GRAINS, STRIPE_DIRECTIONS } from './ink/patterns.js';
export { beginLine } from './line.js';
export { brushOutline } from './outline.js';
export { DEFAULT_SETTINGS, FILL_MODES } from './settings.js';
export { beginStroke } from './stroke.js';
export { beginText, TEXT_LIMIT } from './text.js';
export { unfold } from './unfolding.js';
export { flatView, viewportView } from './views.js';
