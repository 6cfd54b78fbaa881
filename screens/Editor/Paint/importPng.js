import { decodePicture } from '../../../components/skiaPixels.js';
import { pickSmallFile } from '../../../data/storage/pickSmallFile.js';
import { closePopover, useEditorStore } from '../../../data/store/editorStore.js';
import { explain, showToast } from '../../../data/store/toastStore.js';
import { checkPng, pictureOfPixels, tooLarge } from '../../../engine/paint/index.js';
import { Refusal } from '../../../engine/Refusal.js';
import { takeUp } from '../tools/paint/tray.js';

// Many times what the largest picture needs, with room for what editors add to a file.
const MOST_BYTES = 16 * 2 ** 20;

/** Lets the user pick a PNG, and takes it in hand as a stamp, a pixel to a texel. */
export async function importPng(document) {
    closePopover();
    const unreadable = new Refusal('painting.notPng');
    try {
        const refusals = { mostBytes: MOST_BYTES, tooLarge: tooLarge(), unreadable };
        const file = await pickSmallFile('.png', refusals);
        if (file === null) return;
        checkPng(file.bytes);
        const pixels = decodePicture(file.bytes);
        if (pixels === null) throw unreadable;
        const picture = pictureOfPixels(pixels.rgba, pixels.width, pixels.height, showToast);
        if (useEditorStore.getState().document === document) takeUp(document, { picture });
    } catch (error) {
        explain(error);
    }
}
