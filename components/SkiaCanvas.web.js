import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { useImperativeHandle, useRef } from 'react';
import { PixelRatio } from 'react-native';

const FORMAT = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };

function paint(element, side, draw) {
    const width = Math.round(side * PixelRatio.get());
    const surface = Skia.Surface.Make(width, width);
    const canvas = surface.getCanvas();
    canvas.scale(width / side, width / side);
    draw(canvas);
    const rgba = canvas.readPixels(0, 0, { ...FORMAT, width, height: width });
    surface.dispose();
    if (element.width !== width) element.width = element.height = width;
    const pixels = new ImageData(new Uint8ClampedArray(rgba.buffer), width);
    element.getContext('2d').putImageData(pixels, 0, 0);
}

/**
 * As SkiaCanvas.js. Skia's own browser view never frees the pictures that it draws, nor itself,
 * so here Skia draws in memory and a plain canvas shows the result.
 */
export default function SkiaCanvas({ ref, side }) {
    const element = useRef(null);
    useImperativeHandle(ref, () => ({ show: (draw) => paint(element.current, side, draw) }));
    return <canvas ref={element} width={0} style={{ width: side, height: side }} />;
}
