import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import {
    EXPORT_DEFAULTS,
    FORMATS,
    isVoxelSize,
    UP_AXES,
} from '../../engine/formats/exportSettings.js';
import { settingsStorage } from '../storage/settings.js';

// The scope is not remembered: a narrow one would silently leave work out of the next project.
const CHECKS = {
    format: (format) => Object.keys(FORMATS).includes(format),
    voxelSizeM: isVoxelSize,
    upAxis: (axis) => UP_AXES.includes(axis),
};

/** The sound values among those stored, and the defaults for the rest. */
const soundSettings = (stored) =>
    Object.fromEntries(
        Object.entries(CHECKS).map(([key, isSound]) => [
            key,
            isSound(stored?.[key]) ? stored[key] : EXPORT_DEFAULTS[key],
        ]),
    );

/** `{ format, voxelSizeM, upAxis }`, as last chosen on the Export screen. */
export const useExportStore = create(
    persist(() => soundSettings(), {
        name: 'export',
        storage: settingsStorage,
        merge: soundSettings,
    }),
);
