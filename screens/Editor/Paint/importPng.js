import { Skia } from '@shopify/react-native-skia';

import { rgbaFormat } from '../../../components/skiaPixels.js';
import { pickFile } from '../../../data/storage/pickFile';
import { closePopover, useEditorStore } from '../../../data/store/editorStore.js';
import { explain, showToast } from '../../../data/store/toastStore.js';
import { checkPng, pictureOfPixels, tooLarge } from '../../../engine/paint/index.js';
import { Refusal } from '../../../engine/Refusal.js';
import { takeUp } from '../tools/paint/tray.js';

// Many times what the largest picture needs, with room for what editors add to a file.
const MOST_BYTES = 16 * 2 ** 20;

function decode(bytes) {
    checkPng(bytes);
    const data = Skia.Data.fromBytes(bytes);
    const image = Skia.Image.MakeImageFromEncoded(data);
    try {
        const rgba = image?.readPixels(0, 0, rgbaFormat(image.width(), image.height()));
        if (!rgba) throw new Refusal('painting.notPng');
        return pictureOfPixels(rgba, image.width(), image.height(), showToast);
    } finally {
        image?.dispose();
        data.dispose();
    }
}

const unreadable = () => Promise.reject(new Refusal('painting.notPng'));

/** Lets the user pick a PNG, and takes it in hand as a stamp, a pixel to a texel. */
export async function importPng(document) {
    closePopover();
    let file = null;
    try {
        file = await pickFile(['.png']).catch(unreadable);
        if (file === null) return;
        if (file.size > MOST_BYTES) throw tooLarge();
        const picture = decode(await file.read().catch(unreadable));
        if (useEditorStore.getState().document === document) takeUp(document, { picture });
    } catch (error) {
        explain(error);
    } finally {
        file?.discard();
    }
}
