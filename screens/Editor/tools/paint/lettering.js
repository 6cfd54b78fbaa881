import { paintSettings, usePaintStore } from '../../../../data/store/paintStore.js';
import { attempt } from '../../../../data/store/toastStore.js';
import { noteColourUsed, useToolStore } from '../../../../data/store/toolStore.js';
import { anchorAt, beginText } from '../../../../engine/paint/index.js';

const placeAt = (textAnchor) => usePaintStore.setState({ textAnchor });

export function textGesture({ view, sample }, firstPointer) {
    const before = usePaintStore.getState().textAnchor;
    function move(pointer) {
        const anchor = anchorAt(view, sample(pointer));
        if (anchor !== null) placeAt(anchor);
    }
    move(firstPointer);
    return { drags: 'now', move, release() {}, cancel: () => placeAt(before) };
}

/** Shows `mask` at the text anchor as an open edit, until the returned function is called. */
export function previewLettering(document, mask) {
    let handle = null;
    let lettering;

    function drop() {
        const dropped = handle;
        handle = null;
        dropped?.cancel();
    }

    function redraw() {
        // Another listener can get here first, when the edit has just been ended.
        if (handle !== null && !handle.isOpen()) return;
        const { textAnchor, textTurns } = usePaintStore.getState();
        if (textAnchor === null) return drop();
        if (handle === null) {
            handle = document.begin('text', { tentative: true });
            lettering = beginText(handle.edit, paintSettings());
        }
        const shown = attempt(() => {
            lettering.show(mask, textAnchor, textTurns);
            handle.show();
            return true;
        });
        if (!shown) placeAt(null);
    }

    const subscriptions = [
        usePaintStore.subscribe(redraw),
        useToolStore.subscribe(() => {
            drop();
            redraw();
        }),
        // Apply finished the edit, or something else took it back.
        document.subscribe(({ type }) => {
            if (handle === null || handle.isOpen()) return;
            handle = null;
            placeAt(null);
            if (type === 'edit') noteColourUsed();
        }),
    ];
    redraw();

    return () => {
        subscriptions.forEach((unsubscribe) => unsubscribe());
        drop();
    };
}
