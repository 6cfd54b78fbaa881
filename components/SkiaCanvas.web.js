import { Skia } from '@shopify/react-native-skia';
import { useImperativeHandle, useRef } from 'react';
import { PixelRatio } from 'react-native';

import { rgbaFormat } from './skiaPixels.js';

function paint(element, side, width, draw) {
    const surface = Skia.Surface.Make(width, width);
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('transparent'));
    canvas.scale(width / side, width / side);
    draw(canvas);
    const rgba = canvas.readPixels(0, 0, rgbaFormat(width, width));
    surface.dispose();
    if (element.width !== width) element.width = element.height = width;
    const pixels = new ImageData(new Uint8ClampedArray(rgba.buffer), width);
    element.getContext('2d').putImageData(pixels, 0, 0);
}

/**
 * As SkiaCanvas.js. Skia's own browser view never frees the pictures that it draws, nor itself, so
 * here Skia draws in memory and a plain canvas shows the result. For a picture that is only flat
 * squares, `cells` of them across, it draws a pixel for each, which is many times quicker.
 */
export default function SkiaCanvas({ ref, side, cells }) {
    const element = useRef(null);
    useImperativeHandle(ref, () => ({
        show: (draw) =>
            paint(element.current, side, cells ?? Math.round(side * PixelRatio.get()), draw),
    }));
    const style = { position: 'absolute', width: side, height: side, imageRendering: 'pixelated' };
    return <canvas ref={element} width={0} style={style} />;
}
