import { useEffect, useMemo, useState } from 'react';

import { usePaintStore } from '../../../data/store/paintStore.js';
import { unfold } from '../../../engine/paint/index.js';

export const CELLS = { whole: 48, zoomed: 24 };

// Paint itself stores the mirror planes that it used, which must not end a gesture on the canvas.
const isMirrorPlanes = ({ before, after }) =>
    Object.keys({ ...before, ...after }).join() === 'mirrorPlanes';

const changesShape = ({ patch, records = patch.records }) =>
    !records.every(isMirrorPlanes) ||
    patch?.chunks.some(
        ({ replaced, cells, offsets }) => replaced || cells.length + offsets.length > 0,
    );

/** The touched face with its neighbours laid flat, or null. It is remade when the shape changes. */
export function useUnfolding(document) {
    const anchor = usePaintStore((state) => state.anchor);
    const cells = usePaintStore((state) => (state.canvasZoomed ? CELLS.zoomed : CELLS.whole));
    const [shape, setShape] = useState({ project: document.project });
    useEffect(
        () =>
            document.subscribe(
                (event) => changesShape(event) && setShape({ project: document.project }),
            ),
        [document],
    );
    return useMemo(() => anchor && unfold(shape.project, anchor, cells), [shape, anchor, cells]);
}
