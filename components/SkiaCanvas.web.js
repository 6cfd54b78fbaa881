import { Skia } from '@shopify/react-native-skia';
import { useImperativeHandle, useRef } from 'react';

import { rgbaFormat } from './skiaPixels.js';

function paint(element, width, height, pixelSize, draw) {
    const [columns, rows] = [Math.round(width / pixelSize), Math.round(height / pixelSize)];
    const surface = Skia.Surface.Make(columns, rows);
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('transparent'));
    canvas.scale(columns / width, rows / height);
    draw(canvas);
    const rgba = canvas.readPixels(0, 0, rgbaFormat(columns, rows));
    surface.dispose();
    if (element.width !== columns) element.width = columns;
    if (element.height !== rows) element.height = rows;
    const pixels = new ImageData(new Uint8ClampedArray(rgba.buffer), columns);
    element.getContext('2d').putImageData(pixels, 0, 0);
}

/**
 * As SkiaCanvas.js. Skia's own browser view never frees the pictures that it draws, nor itself, so
 * here Skia draws in memory and a plain canvas shows the result. For a picture that is only flat
 * squares of `pixelSize` points, it draws a pixel for each, which is many times quicker.
 */
export default function SkiaCanvas({ ref, width, height, pixelSize = 1 }) {
    const element = useRef(null);
    useImperativeHandle(ref, () => ({
        show: (draw) => paint(element.current, width, height, pixelSize, draw),
    }));
    const style = { position: 'absolute', width, height, imageRendering: 'pixelated' };
    return <canvas ref={element} width={0} style={style} />;
}
