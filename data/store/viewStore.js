import { createSettingsStore } from './settingsStore.js';

/** How the Editor shows the model. Solo lasts only while a project is open. */
export const useViewStore = createSettingsStore(
    'view',
    { orthographic: false, flatLight: false },
    { passing: { solo: false } },
);
