import { useEffect, useRef } from 'react';

import SkiaCanvas from '../../../components/SkiaCanvas';
import { drawUnfolding } from './drawUnfolding.js';

/** An unfolding, redrawn in the frame after each dab. */
export default function FlatPicture({ document, unfolding, side }) {
    const view = useRef(null);

    useEffect(() => {
        let frame = null;
        function redraw() {
            frame = null;
            view.current?.show((canvas) => drawUnfolding(canvas, unfolding, side));
        }
        redraw();
        const unsubscribe = document.subscribe(() => (frame ??= requestAnimationFrame(redraw)));
        return () => {
            unsubscribe();
            cancelAnimationFrame(frame);
        };
    }, [document, unfolding, side]);

    return <SkiaCanvas ref={view} side={side} />;
}
