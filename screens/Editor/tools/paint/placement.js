import { useMirrorStore } from '../../../../data/store/mirrorStore.js';
import { paintSettings, usePaintStore } from '../../../../data/store/paintStore.js';
import { attempt, explain } from '../../../../data/store/toastStore.js';
import { useToolStore } from '../../../../data/store/toolStore.js';
import { beginRedrawnEdit } from '../../../../engine/history/redrawnEdit.js';
import { anchorAt, flipPicture } from '../../../../engine/paint/index.js';

/**
 * Lettering or a stamp that has been put down. It is an undo step at once, so it is saved and
 * nothing can lose it. Until it is applied, each adjustment takes that step back and makes it
 * again.
 *
 * @typedef {object} Placement
 * @property {Function} begin - beginText or beginStamp.
 * @property {?object} picture - What that shows, or null for nothing.
 * @property {object} anchor
 * @property {number} turns - Quarters from upright, anticlockwise.
 * @property {Map} [source] - The texels that a stamp was just taken from.
 * @property {boolean} [moves] - Whether it leaves them bare.
 */

// A slider or a keyboard makes one step of its many changes.
const PAUSE_MS = 300;

// The placement's open edit, as `{ handle, placer }`, or else the step that it last made.
let open = null;
let step = null;
let timer;
let isOwnChange = false;

const current = () => usePaintStore.getState().placement;

function asOwnChange(change) {
    isOwnChange = true;
    try {
        change();
    } finally {
        isOwnChange = false;
    }
}

function takeOpen() {
    const taken = open;
    open = null;
    clearTimeout(timer);
    return taken;
}

function commit() {
    open?.handle.finishDrawing();
    const taken = takeOpen();
    if (taken === null) return;
    taken.placer.end();
    asOwnChange(() => (step = taken.handle.finish()));
}

const commitOnceDrawn = () => open?.handle.whenDrawn(commit);

function takeBack(document) {
    const { patches, cursor } = document.history;
    asOwnChange(() => {
        takeOpen()?.handle.cancel();
        if (step !== null && patches[cursor - 1] === step) document.undo();
    });
    step = null;
}

/** Leaves the placement as it is, for good. */
export function applyPlacement() {
    commit();
    step = null;
    if (current() !== null) usePaintStore.setState({ placement: null, outlined: null });
}

export function cancelPlacement(document) {
    takeBack(document);
    applyPlacement();
}

function openEdit(document, { begin, source, moves }) {
    takeBack(document);
    function onError(error) {
        cancelPlacement(document);
        explain(error);
    }
    const handle = beginRedrawnEdit(document, 'paint', { onFlush: commit, onError });
    try {
        return { handle, placer: begin(handle.edit, paintSettings(), moves ? source : undefined) };
    } catch (error) {
        handle.cancel();
        throw error;
    }
}

function* drawing(placer, { picture, anchor, turns }) {
    usePaintStore.setState({ outlined: yield* placer.showing(picture, anchor, turns) });
}

function draw(document, placement) {
    if (placement.picture === null) {
        takeBack(document);
        usePaintStore.setState({ outlined: null });
    } else {
        open ??= openEdit(document, placement);
        open.handle.redraw(drawing(open.placer, placement));
    }
    usePaintStore.setState({ placement });
}

/** Puts down `fields` of a Placement, over those of the one in hand. */
export function place(document, fields) {
    const isDrawn = attempt(() => {
        takeBack(document);
        draw(document, { turns: 0, ...current(), ...fields });
        return true;
    });
    if (isDrawn) timer = setTimeout(commitOnceDrawn, PAUSE_MS);
    else cancelPlacement(document);
}

/** Clockwise, as its icon shows. */
export const turnPlacement = (document) => place(document, { turns: (current().turns + 3) & 3 });

/** Left for right as it lies, whichever way it is turned. */
export function flipPlacement(document) {
    const { picture, turns } = current();
    const flipped = flipPicture(picture);
    usePaintStore.setState({ stamp: flipped });
    place(document, { picture: flipped, turns: -turns & 3 });
}

/** The gesture that puts `fields` of a Placement under the pointer. */
export function placingGesture({ stage: { document }, view, sample }, firstPointer, fields) {
    const before = current();

    function move(pointer) {
        const anchor = anchorAt(view, sample(pointer));
        if (anchor === null) return;
        clearTimeout(timer);
        draw(document, { turns: 0, ...current(), ...fields, anchor });
    }

    function putBack() {
        if (before === null) cancelPlacement(document);
        else place(document, before);
    }

    try {
        move(firstPointer);
    } catch (error) {
        putBack();
        throw error;
    }
    const handle = open?.handle;
    return {
        drags: 'now',
        move,
        release: commitOnceDrawn,
        // If something else has ended the edit, what it showed stands.
        cancel: () => handle?.isOpen() !== false && putBack(),
    };
}

function inkOf({ colour, opacity, shade, stencil, mirror }) {
    return JSON.stringify([colour, opacity, shade, stencil, mirror]);
}

/**
 * Keeps the placement in step with the ink and the document, until the returned function is called.
 */
export function watchPlacement(document) {
    let ink = inkOf(paintSettings());
    function followInk() {
        const next = inkOf(paintSettings());
        if (next === ink) return;
        ink = next;
        if (current() !== null) place(document, {});
    }
    const stops = [
        ...[usePaintStore, useToolStore, useMirrorStore].map((store) => store.subscribe(followInk)),
        document.subscribe(({ type }) => {
            if (!isOwnChange && type !== 'draft' && type !== 'cancel') applyPlacement();
        }),
    ];
    return () => {
        stops.forEach((stop) => stop());
        applyPlacement();
    };
}
