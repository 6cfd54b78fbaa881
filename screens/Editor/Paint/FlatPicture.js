import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import SkiaCanvas from '../../../components/SkiaCanvas';
import { usePaintStore } from '../../../data/store/paintStore.js';
import { drawGuides, drawTexels } from './drawUnfolding.js';

/** An unfolding's texels, redrawn in the frame after each dab, under its grid and face borders. */
export default function FlatPicture({ document, unfolding, side }) {
    const texels = useRef(null);
    const guides = useRef(null);
    const outlined = usePaintStore((state) => state.outlined);

    useEffect(() => {
        guides.current.show((canvas) => drawGuides(canvas, unfolding, side, outlined));
    }, [unfolding, side, outlined]);

    useEffect(() => {
        let frame = null;
        function redraw() {
            frame = null;
            texels.current?.show((canvas) => drawTexels(canvas, unfolding, side));
        }
        redraw();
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
