import { create } from 'zustand';

export const usePushSettings = create(() => ({
    mode: null,
    // Nudge's. null picks the face, edge or corner by nearness.
    kind: null,
    // 'one', 'all', 'ring', or null for the mode's own.
    reach: null,
    // Slope's pitch is 1 to this.
    run: 1,
    // What a held drag has marked: an `element`, and as its `reach` a box of cells. Or null.
    mark: null,
    // Whether Smooth's brush takes pushes out.
    squaresUp: false,
}));

export const chooseReach = (reach) => usePushSettings.setState({ reach, mark: null });

export const clearMark = () => usePushSettings.setState({ mark: null });

/** Until a reach is chosen Nudge moves a whole edge, so that a roof is one drag, but one face. */
export const nudgeReach = (kind) => (kind === 'edge' ? 'all' : 'one');
