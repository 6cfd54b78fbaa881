import { create } from 'zustand';

export const usePushSettings = create(() => ({
    mode: null,
    // null picks the face, edge or corner by nearness.
    kind: null,
    // 'one', 'all', or null for each kind's own: see `reachFor`.
    reach: null,
    lastKind: 'edge',
}));

/** Until the user says otherwise a whole edge moves, so that a roof is one drag, but one face. */
export const reachFor = (kind) =>
    usePushSettings.getState().reach ?? (kind === 'edge' ? 'all' : 'one');
