import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import SkiaCanvas from '../../../../components/SkiaCanvas';
import { usePaintStore } from '../../../../data/store/paintStore.js';
import { drawGrid, drawMarks, drawTexels } from './drawUnfolding.js';

/**
 * A frame's texels, redrawn in the frame after each dab, under its grid and any marks: the edge of
 * a marked area, or a `guide` line. It is drawn at the frame's scale and shrunk to fit the plane.
 */
export default function FlatPicture({ document, frame: { unfolding, left, top, scale }, guide }) {
    const texels = useRef(null);
    const grid = useRef(null);
    const marks = useRef(null);
    const outlined = usePaintStore((state) => state.outlined);
    const size = { width: unfolding.width * scale, height: unfolding.height * scale };

    useLayoutEffect(() => {
        let request = null;
        function redraw() {
            request = null;
            texels.current.show((canvas) => drawTexels(canvas, unfolding, scale));
        }
        redraw();
        grid.current.show((canvas) => drawGrid(canvas, unfolding, scale));
        const unsubscribe = document.subscribe(() => (request ??= requestAnimationFrame(redraw)));
        return () => {
            unsubscribe();
            cancelAnimationFrame(request);
        };
    }, [document, unfolding, scale]);

    useLayoutEffect(() => {
        marks.current?.show((canvas) =>
            drawMarks(canvas, guide ?? unfolding.outlineOf(outlined), scale),
        );
    }, [unfolding, scale, outlined, guide]);

    return (
        <View style={[styles.picture, size, { left, top, transform: [{ scale: 1 / scale }] }]}>
            <SkiaCanvas ref={texels} {...size} pixelSize={scale} />
            <SkiaCanvas ref={grid} {...size} />
            {(guide ?? outlined) !== null && <SkiaCanvas ref={marks} {...size} />}
        </View>
    );
}

const styles = StyleSheet.create({
    picture: { position: 'absolute', transformOrigin: 'top left' },
});
