import { useSyncExternalStore } from 'react';

import { decodePicture } from '../../../components/skiaPixels.js';
import { STARTER_COLOURS } from '../../../constants/colours.js';
import { pickSmallFile } from '../../../data/storage/pickSmallFile.js';
import { useEditorStore } from '../../../data/store/editorStore.js';
import { attempt, explain, showToast } from '../../../data/store/toastStore.js';
import { chooseColour, useToolStore } from '../../../data/store/toolStore.js';
import { runInSlices } from '../../../engine/jobs.js';
import { Refusal } from '../../../engine/Refusal.js';
import { remembered } from '../../../engine/remembered.js';
import { PALETTE_BYTE_LIMIT, readPalette } from '../../../engine/swatches/readPalette.js';

export const STARTERS = Object.values(STARTER_COLOURS);

// The model's undo steps leave the palette alone, so it keeps its own while the project is open.
const pasts = new WeakMap();
const pastOf = (document) => remembered(pasts, document, () => []);

const swatchesOf = ({ project }) => project.extras.swatches ?? STARTERS;

export const useSwatches = (document) =>
    useSyncExternalStore(document.subscribeExtras, () => swatchesOf(document));

/** Takes up a swatch's colour, and keeps it as the one to edit while another is mixed. */
export const chooseSwatch = (rgb) => chooseColour({ rgb, swatch: rgb });

/** The swatch that the palette's buttons act on, or null. */
export const useChosenSwatch = (swatches) =>
    useToolStore(({ rgb, swatch }) => [rgb, swatch].find((at) => swatches.includes(at)) ?? null);

/** Replaces the project's swatches with `change(swatches)`, or says why not. */
export function changeSwatches(document, change) {
    const before = swatchesOf(document);
    const after = attempt(() => change(before));
    if (after === undefined || after.join() === before.join()) return;
    pastOf(document).push(before);
    document.setExtra('swatches', after);
}

export const useCanRevert = (document) =>
    useSyncExternalStore(document.subscribeExtras, () => pastOf(document).length > 0);

export const revertSwatches = (document) => document.setExtra('swatches', pastOf(document).pop());

/** Lets the user pick a palette file, whose colours take the place of the project's. */
export async function importPalette(document) {
    try {
        const file = await pickSmallFile('.gpl,.hex,.pal,.txt,.png', {
            mostBytes: PALETTE_BYTE_LIMIT,
            tooLarge: new Refusal('colours.tooLarge'),
            unreadable: new Refusal('projects.fileUnreadable'),
        });
        if (file === null) return;
        const swatches = await runInSlices(readPalette(file, decodePicture));
        if (useEditorStore.getState().document !== document) return;
        changeSwatches(document, () => swatches);
        showToast('colours.imported', { count: swatches.length });
    } catch (error) {
        explain(error);
    }
}
