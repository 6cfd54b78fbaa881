import { isPicture, isTile } from './picture.js';

// The tray is a project's extra: its stamps and picked tiles, the last used first. Each item is
// `{ picture }` or `{ tile }`.

export const TRAY_LIMIT = 24;

const sameNumbers = (a, b) => a.length === b.length && a.every((value, at) => value === b[at]);

function isSameItem(a, b) {
    const [first, second] = [a.picture ?? a.tile, b.picture ?? b.tile];
    return (
        first.width === second.width &&
        sameNumbers(first.cells ?? first.texels, second.cells ?? second.texels) &&
        JSON.stringify(first.colours) === JSON.stringify(second.colours)
    );
}

const EMPTY = [];

export const trayOf = (project) => project.extras.tray ?? EMPTY;

export const withoutItem = (tray, item) => tray.filter((other) => !isSameItem(other, item));

/** A full tray lets go of what has been unused for longest. */
export const withItem = (tray, item) => [item, ...withoutItem(tray, item)].slice(0, TRAY_LIMIT);

export const isTray = (tray) =>
    Array.isArray(tray) &&
    tray.length <= TRAY_LIMIT &&
    tray.every((item) => (item?.picture ? isPicture(item.picture) : isTile(item?.tile ?? {})));
