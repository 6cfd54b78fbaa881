import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

/** How Skia is told of top-down, straight-alpha RGBA bytes. */
export const rgbaFormat = (width, height) => ({
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
});

/** Gives `action(image)` for an image of such bytes, and then frees it, as a browser never would. */
export function withImage(rgba, width, height, action) {
    const data = Skia.Data.fromBytes(rgba);
    const image = Skia.Image.MakeImage(rgbaFormat(width, height), data, width * 4);
    try {
        return action(image);
    } finally {
        image.dispose();
        data.dispose();
    }
}

/** A picture file's `{ rgba, width, height }`, or null if Skia cannot read it. */
export function decodePicture(bytes) {
    const data = Skia.Data.fromBytes(bytes);
    const image = Skia.Image.MakeImageFromEncoded(data);
    try {
        if (!image) return null;
        const [width, height] = [image.width(), image.height()];
        const rgba = image.readPixels(0, 0, rgbaFormat(width, height));
        return rgba ? { rgba, width, height } : null;
    } finally {
        image?.dispose();
        data.dispose();
    }
}
