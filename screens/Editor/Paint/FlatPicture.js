import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import SkiaCanvas from '../../../components/SkiaCanvas';
import { drawGuides, drawTexels } from './drawUnfolding.js';

/** An unfolding's texels, redrawn in the frame after each dab, under its grid and face borders. */
export default function FlatPicture({ document, unfolding, side }) {
    const texels = useRef(null);
    const guides = useRef(null);

    useEffect(() => {
        let frame = null;
        function redraw() {
            frame = null;
            texels.current?.show((canvas) => drawTexels(canvas, unfolding, side));
        }
        redraw();
        guides.current.show((canvas) => drawGuides(canvas, unfolding, side));
        const unsubscribe = document.subscribe(() => (frame ??= requestAnimationFrame(redraw)));
        return () => {
            unsubscribe();
            cancelAnimationFrame(frame);
        };
    }, [document, unfolding, side]);

    return (
        <View style={{ width: side, height: side }}>
            <SkiaCanvas ref={texels} side={side} cells={unfolding.size} />
            <SkiaCanvas ref={guides} side={side} />
        </View>
    );
}
