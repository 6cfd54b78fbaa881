import { Skia } from '@shopify/react-native-skia';

import { rgbaFormat, withImage } from '../../components/skiaPixels.js';
import { toHex } from '../../engine/project/colour.js';

/** Lays square RGBA pictures of the model over a `background` colour, or over nothing for null. */
export function createCompositor(side, background) {
    const backdrop = Skia.Color(background === null ? 'transparent' : toHex(background));
    const surface = Skia.Surface.Make(side, side);
    const canvas = surface.getCanvas();
    return {
        compose(rgba) {
            canvas.clear(backdrop);
            withImage(rgba, side, side, (model) => canvas.drawImage(model, 0, 0));
            return canvas.readPixels(0, 0, rgbaFormat(side, side));
        },
        dispose: () => surface.dispose(),
    };
}
