import { PNG } from 'pngjs';

/** Stands in for Skia outside the app. */
export function decodePng(bytes) {
    try {
        return { rgba: PNG.sync.read(Buffer.from(bytes)).data };
    } catch {
        return null;
    }
}

/** The hex of each swatch in the open colour picker's palette, in the order seen. */
export const paletteShown = (app) =>
    app.page.getByRole('button', { name: /^Palette #/ }).evaluateAll((swatches) =>
        swatches
            .map((at) => ({ hex: at.ariaLabel.slice(-7), x: at.offsetLeft, y: at.offsetTop }))
            .sort((a, b) => a.y - b.y || a.x - b.x)
            .map(({ hex }) => hex),
    );
