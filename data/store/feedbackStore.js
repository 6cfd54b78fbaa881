import { create } from 'zustand';

export const NO_FEEDBACK = {
    // A few characters shown while dragging, such as "8/16".
    readout: null,
    // The two screen corners of a box selection.
    marquee: null,
};

/** What the gesture in progress shows over the viewport. */
export const useFeedbackStore = create(() => NO_FEEDBACK);
