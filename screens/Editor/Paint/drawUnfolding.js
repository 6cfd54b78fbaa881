import { FilterMode, MipmapMode, PointMode, Skia } from '@shopify/react-native-skia';

import { withImage } from '../../../components/skiaPixels.js';
import { INK } from '../../../constants/index.js';

// In a browser nothing of Skia's is ever collected, so each thing made here is disposed of.

const square = (side) => ({ x: 0, y: 0, width: side, height: side });

/** Draws an unfolding's texels, `side` points square. */
export function drawTexels(canvas, { size, pixels }, side) {
    const [from, to] = [square(size), square(side)];
    withImage(pixels(), size, size, (image) =>
        canvas.drawImageRectOptions(image, from, to, FilterMode.Nearest, MipmapMode.None, null),
    );
}

/** `ends` is a flat list of x1, y1, x2, y2. */
function drawLines(canvas, ends, scale, colour, width = 1) {
    // A device refuses an empty list.
    if (ends.length === 0) return;
    const points = [];
    for (let at = 0; at < ends.length; at += 2) {
        points.push({ x: ends[at] * scale, y: ends[at + 1] * scale });
    }
    const paint = Skia.Paint();
    paint.setColor(Skia.Color(colour));
    paint.setStrokeWidth(width);
    canvas.drawPoints(PointMode.Lines, points, paint);
    paint.dispose();
}

function gridOf(cells) {
    const ends = [];
    for (let at = 1; at < cells; at++) ends.push(at, 0, at, cells, 0, at, cells, at);
    return ends;
}

/** Draws its grid, its faces' borders, and the edge of the `outlined` region if there is one. */
export function drawGuides(canvas, unfolding, side, outlined) {
    const scale = side / unfolding.size;
    drawLines(canvas, gridOf(unfolding.size), scale, 'rgba(0, 0, 0, 0.1)');
    // A dark edge, so that the borders also show on white paint.
    drawLines(canvas, unfolding.borders, scale, 'rgba(0, 0, 0, 0.45)', 2);
    drawLines(canvas, unfolding.borders, scale, 'rgba(255, 255, 255, 0.5)');
    if (outlined !== null) drawLines(canvas, unfolding.outlineOf(outlined), scale, INK.yellow, 2);
}
