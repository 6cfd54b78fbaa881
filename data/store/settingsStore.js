import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { settingsStorage } from '../storage/settings.js';

/** A remembered store. A stored value that fails `isSound(key, value)` gives way to its default. */
export function createSettingsStore(name, defaults, isSound) {
    const merge = (stored) =>
        Object.fromEntries(
            Object.entries(defaults).map(([key, value]) => [
                key,
                isSound(key, stored?.[key]) ? stored[key] : value,
            ]),
        );
    return create(persist(() => defaults, { name, storage: settingsStorage, merge }));
}
