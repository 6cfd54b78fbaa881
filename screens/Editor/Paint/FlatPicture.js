import {
    AlphaType,
    ColorType,
    FilterMode,
    Image,
    MipmapMode,
    Path,
    Skia,
} from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import SkiaCanvas from '../../../components/SkiaCanvas';

const CRISP = { filter: FilterMode.Nearest, mipmap: MipmapMode.None };

function imageOf({ size, pixels }) {
    const format = {
        width: size,
        height: size,
        colorType: ColorType.RGBA_8888,
        alphaType: AlphaType.Unpremul,
    };
    return Skia.Image.MakeImage(format, Skia.Data.fromBytes(pixels()), size * 4);
}

/** An SVG path of the lines in a flat list of x1, y1, x2, y2. */
function pathOf(ends, scale) {
    let path = '';
    for (let at = 0; at < ends.length; at += 2) {
        path += `${at % 4 === 0 ? 'M' : 'L'}${ends[at] * scale} ${ends[at + 1] * scale}`;
    }
    return path;
}

const gridOf = (cells) =>
    Array.from({ length: cells - 1 }, (_, at) => [
        at + 1,
        0,
        at + 1,
        cells,
        0,
        at + 1,
        cells,
        at + 1,
    ]).flat();

/** An unfolding's texels, redrawn in the frame after each dab, under its grid and face borders. */
export default function FlatPicture({ document, unfolding, side }) {
    const image = useSharedValue(null);
    const scale = side / unfolding.size;
    const grid = useMemo(() => pathOf(gridOf(unfolding.size), scale), [unfolding.size, scale]);
    const borders = useMemo(() => pathOf(unfolding.borders, scale), [unfolding, scale]);

    useEffect(() => {
        let frame = null;
        function redraw() {
            frame = null;
            image.set(imageOf(unfolding));
        }
        redraw();
        const unsubscribe = document.subscribe(() => (frame ??= requestAnimationFrame(redraw)));
        return () => {
            unsubscribe();
            cancelAnimationFrame(frame);
        };
    }, [document, unfolding, image]);

    return (
        <SkiaCanvas style={{ width: side, height: side }}>
            <Image
                image={image}
                x={0}
                y={0}
                width={side}
                height={side}
                fit="fill"
                sampling={CRISP}
            />
            <Path path={grid} style="stroke" strokeWidth={1} color="rgba(0, 0, 0, 0.1)" />
            <Path path={borders} style="stroke" strokeWidth={1} color="rgba(255, 255, 255, 0.75)" />
        </SkiaCanvas>
    );
}
