import { createSettingsStore } from './settingsStore.js';

export const RENDER_KINDS = ['still', 'turntable'];

/** The whole numbers that each setting may be. `size` is a turntable's side. */
export const RENDER_RANGES = {
    width: { min: 16, max: 4096 },
    height: { min: 16, max: 4096 },
    size: { min: 16, max: 1024 },
    frames: { min: 24, max: 120 },
    sunTurn: { min: -180, max: 180 },
    colour: { min: 0, max: 0xffffff },
};

const DEFAULTS = {
    kind: 'still',
    width: 1024,
    height: 1024,
    size: 512,
    frames: 48,
    colour: 0x9cc8f0,
    transparent: false,
    groundShadow: true,
    sunTurn: 0,
};

export function isSoundSetting(key, value) {
    if (key === 'kind') return RENDER_KINDS.includes(value);
    if (typeof DEFAULTS[key] === 'boolean') return typeof value === 'boolean';
    const { min, max } = RENDER_RANGES[key];
    return Number.isInteger(value) && value >= min && value <= max;
}

/** The settings as last chosen on the Render screen. */
export const useRenderStore = createSettingsStore('render', DEFAULTS, { isSound: isSoundSetting });
