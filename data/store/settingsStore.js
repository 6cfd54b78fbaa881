import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { settingsStorage } from '../storage/settings.js';

const isPresent = (key, value) => value !== undefined;

/**
 * A store whose `defaults` are remembered across restarts, and whose `passing` fields are not.
 * A stored value that fails `isSound(key, value)` gives way to its default.
 */
export function createSettingsStore(name, defaults, { isSound = isPresent, passing } = {}) {
    const soundPart = (values) =>
        Object.fromEntries(
            Object.keys(defaults)
                .filter((key) => isSound(key, values?.[key]))
                .map((key) => [key, values[key]]),
        );
    return create(
        persist(() => ({ ...defaults, ...passing }), {
            name,
            storage: settingsStorage,
            partialize: soundPart,
            merge: (stored, current) => ({ ...current, ...soundPart(stored) }),
        }),
    );
}
