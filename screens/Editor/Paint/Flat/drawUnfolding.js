import { FilterMode, MipmapMode, PointMode, Skia } from '@shopify/react-native-skia';

import { withImage } from '../../../../components/skiaPixels.js';
import { INK } from '../../../../constants/index.js';

// In a browser nothing of Skia's is ever collected, so each thing made here is disposed of.

// On smaller texels the grid would hide the paint.
const LEAST_GRID_SCALE = 5;

/** Draws an unfolding's texels, each `scale` points square. */
export function drawTexels(canvas, { width, height, pixels }, scale) {
    const from = { x: 0, y: 0, width, height };
    const to = { ...from, width: width * scale, height: height * scale };
    withImage(pixels(), width, height, (image) =>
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
    paint.setAntiAlias(false);
    paint.setColor(Skia.Color(colour));
    paint.setStrokeWidth(width);
    canvas.drawPoints(PointMode.Lines, points, paint);
    paint.dispose();
}

function gridOf({ width, height }) {
    const ends = [];
    for (let x = 1; x < width; x++) ends.push(x, 0, x, height);
    for (let y = 1; y < height; y++) ends.push(0, y, width, y);
    return ends;
}

/** Draws its grid and its faces' borders. */
export function drawGrid(canvas, unfolding, scale) {
    if (scale >= LEAST_GRID_SCALE)
        drawLines(canvas, gridOf(unfolding), scale, 'rgba(0, 0, 0, 0.1)');
    // A dark edge, so that the borders also show on white paint.
    drawLines(canvas, unfolding.borders, scale, 'rgba(0, 0, 0, 0.45)', 2);
    drawLines(canvas, unfolding.borders, scale, 'rgba(255, 255, 255, 0.5)');
}

export const drawMarks = (canvas, ends, scale) => drawLines(canvas, ends, scale, INK.yellow, 2);
