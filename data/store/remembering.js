import { persist } from 'zustand/middleware';

import { settingsStorage } from '../storage/settings.js';

/** A store's definition, of which the `remembered` fields come back after a restart. */
export const remembering = (name, remembered, passing) =>
    persist(() => ({ ...remembered, ...passing }), {
        name,
        storage: settingsStorage,
        partialize: (state) =>
            Object.fromEntries(Object.keys(remembered).map((key) => [key, state[key]])),
    });
