import { create } from 'zustand';

import { Refusal } from '../../engine/Refusal.js';

/**
 * `toast` is null, or `{ code, values, action }`: a string's key, what fills it, and perhaps a button,
 * `{ label, run }`. `covered` is the width at the right of the window that it must keep clear of.
 */
export const useToastStore = create(() => ({ toast: null, covered: 0 }));

const GLANCE_MS = 1500;

let shownAt = 0;

export function showToast(code, values = {}, action) {
    shownAt = Date.now();
    useToastStore.setState({ toast: { code, values, action } });
}

export const hideToast = () => useToastStore.setState({ toast: null });

/** For when the user has moved on: a message that has been seen, and offers nothing, makes way. */
export function retireToast() {
    const { toast } = useToastStore.getState();
    if (toast !== null && !toast.action && Date.now() - shownAt >= GLANCE_MS) hideToast();
}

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
