import { isTray } from '../paint/stamp/tray.js';
import { isSwatches } from '../swatches/swatches.js';

// Extras are kept with a project, but are no undo steps. Each is JSON that may hold typed arrays,
// is replaced whole by `document.setExtra`, and is undefined until then.

/** Each extra's name, with a check that a value from someone else's file is fit to use. */
const EXTRAS = {
    activeObjectId: (id) => typeof id === 'string',
    foldedLayerIds: (ids) => Array.isArray(ids) && ids.every((id) => typeof id === 'string'),
    swatches: isSwatches,
    tray: isTray,
};

export const isValidExtra = (name, value) => Object.hasOwn(EXTRAS, name) && EXTRAS[name](value);

export function writeExtra(project, name, value) {
    const extras = { ...project.extras, [name]: value };
    if (value === undefined) delete extras[name];
    project.extras = extras;
}
