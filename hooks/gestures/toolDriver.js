import { HOLD_MS } from './recognise.js';

/**
 * Plays recognised actions to one tool gesture at a time. `start(pointer)` gives null or
 *
 *   { drags: 'now' | 'held' | 'never', hold?(), move?(pointer), release(pointer), cancel?() }
 *
 * `guard(step)` runs a step and gives undefined if the engine refused it, which ends the gesture.
 */
export function createToolDriver(start, guard) {
    let gesture = null;
    let stepping = false;
    let holdTimer;

    function take() {
        const taken = gesture;
        gesture = null;
        clearTimeout(holdTimer);
        return taken;
    }

    const cancel = () => take()?.cancel?.();

    function step(run) {
        stepping = true;
        const done = guard(() => {
            run();
            return true;
        });
        stepping = false;
        if (!done) cancel();
    }

    const followsDrag = (mode) => gesture.drags === 'now' || mode === 'tool';

    return {
        cancel,
        /** A change that the gesture did not make itself, such as an undo, outdates it. */
        onDocumentChange({ type }) {
            if (!stepping && type !== 'draft') cancel();
        },
        /** Gives what a drag from this press would mean. */
        press(pointer) {
            cancel();
            step(() => (gesture = start(pointer)));
            if (gesture?.hold) holdTimer = setTimeout(() => step(gesture.hold), HOLD_MS);
            return gesture?.drags ?? 'never';
        },
        drag({ pointer, mode }) {
            if (gesture !== null && followsDrag(mode)) step(() => gesture.move(pointer));
        },
        release({ pointer, mode, moved }) {
            if (gesture === null) return;
            // A flick can end before the UI thread has heard that it was to orbit.
            if (moved && !followsDrag(mode)) cancel();
            else step(() => gesture.release(pointer));
            take();
        },
    };
}
