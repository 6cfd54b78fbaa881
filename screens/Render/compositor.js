import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

import { toHex } from '../../engine/project/colour.js';

/** Lays square RGBA pictures of the model over a `background` colour, or over nothing for null. */
export function createCompositor(side, background) {
    const format = {
        width: side,
        height: side,
        colorType: ColorType.RGBA_8888,
        alphaType: AlphaType.Unpremul,
    };
    const backdrop = Skia.Color(background === null ? 'transparent' : toHex(background));
    const surface = Skia.Surface.Make(side, side);
    const canvas = surface.getCanvas();
    return {
        compose(rgba) {
            const data = Skia.Data.fromBytes(rgba);
            const model = Skia.Image.MakeImage(format, data, side * 4);
            canvas.clear(backdrop);
            canvas.drawImage(model, 0, 0);
            model.dispose();
            data.dispose();
            return canvas.readPixels(0, 0, format);
        },
        dispose: () => surface.dispose(),
    };
}
