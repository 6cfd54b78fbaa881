import { nextTurn, startSlice } from '../jobs.js';

/**
 * An open edit whose drafts are drawn afresh for each position of a pointer, by jobs. A small one is
 * done at once. A large one goes on between frames, and is followed only by the latest asked for.
 *
 *   onShown()       a job has ended, and its drafts are shown
 *   onFlush()       in place of finishing, once a flush has had the drawing brought to its end
 *   onError(error)  work that was put off has failed, and the edit is cancelled
 */
export function beginRedrawnEdit(document, kind, { onShown, onFlush, onError }) {
    // The first is under way, and cannot be dropped half done.
    const jobs = [];
    let onceDrawn = null;

    function advance(isOver) {
        do {
            if (!jobs[0].next().done) continue;
            jobs.shift();
            handle.show();
            onShown?.();
        } while (isDrawing() && !isOver());
    }

    const isDrawing = () => jobs.length > 0 && handle.isOpen();

    function carryOn(isOver) {
        if (!isDrawing()) return;
        try {
            advance(isOver);
            if (jobs.length === 0) onceDrawn?.();
        } catch (error) {
            handle.cancel();
            onError(error);
        }
    }

    async function carryOnBetweenFrames() {
        while (isDrawing()) {
            await nextTurn();
            carryOn(startSlice());
        }
    }

    function enqueue(job) {
        if (jobs.push(job) > 1) return;
        try {
            advance(startSlice());
        } catch (error) {
            jobs.length = 0;
            throw error;
        }
        if (jobs.length > 0) carryOnBetweenFrames();
        else onceDrawn?.();
    }

    const finishDrawing = () => carryOn(() => false);

    const handle = document.begin(kind, {
        onFlush() {
            finishDrawing();
            if (handle.isOpen()) (onFlush ?? handle.finish)();
        },
    });

    return {
        ...handle,
        finishDrawing,
        redraw(job) {
            onceDrawn = null;
            jobs.splice(1);
            if (handle.isOpen()) enqueue(job);
        },
        /** Calls `action` once all is drawn and quick to finish, unless a redraw comes first. */
        whenDrawn(action) {
            onceDrawn = action;
            if (handle.isOpen()) enqueue(handle.edit.prepareToClose());
            else action();
        },
    };
}
