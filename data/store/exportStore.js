import { EXPORT_DEFAULTS, isVoxelSize, UP_AXES } from '../../engine/formats/exportSettings.js';
import { EXPORT_FORMATS } from '../../engine/formats/index.js';
import { createSettingsStore } from './settingsStore.js';

// The scope is not remembered: a narrow one would silently leave work out of the next project.
const { format, voxelSizeM, upAxis } = EXPORT_DEFAULTS;

const CHECKS = {
    format: (value) => EXPORT_FORMATS.some(({ id }) => id === value),
    voxelSizeM: isVoxelSize,
    upAxis: (value) => UP_AXES.includes(value),
};

/** The choices last made on the Export screen. Its voxel size is the one for new projects. */
export const useExportStore = createSettingsStore(
    'export',
    { format, voxelSizeM, upAxis },
    { isSound: (key, value) => CHECKS[key](value) },
);
