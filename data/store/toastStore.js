import { create } from 'zustand';

import { Refusal } from '../../engine/Refusal.js';

/**
 * `toast` is null, or `{ code, values, action }`: a string's key, what fills it, and perhaps a button,
 * `{ label, run }`. `covered` is the width at the right of the window that it must keep clear of.
 */
export const useToastStore = create(() => ({ toast: null, covered: 0 }));

export const showToast = (code, values = {}, action) =>
    useToastStore.setState({ toast: { code, values, action } });

export const hideToast = () => useToastStore.setState({ toast: null });

/** Says why the engine refused. Any other error is a fault, and is thrown again. */
export function explain(error) {
    if (!(error instanceof Refusal)) throw error;
    showToast(error.code, error.values, error.action);
}

/** Gives the result of `action`. If the engine refuses it, says why and gives undefined. */
export function attempt(action) {
    try {
        return action();
    } catch (error) {
        explain(error);
        return undefined;
    }
}
