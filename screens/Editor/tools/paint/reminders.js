import { stencilInUse, usePaintStore } from '../../../../data/store/paintStore.js';
import { DEFAULT_SETTINGS } from '../../../../engine/paint/index.js';

/**
 * A setting that changes a tool's result. While it is on, it stands over the bar.
 *
 * @typedef {object} Reminder
 * @property {(state, t) => ?string} textOf - What to say, or null while it is off.
 * @property {() => void} switchOff
 */

const ofSetting = (name, describe) => ({
    textOf: (state, t) =>
        state[name] === DEFAULT_SETTINGS[name] ? null : describe(state[name], t),
    switchOff: () => usePaintStore.setState({ [name]: DEFAULT_SETTINGS[name] }),
});

const ofShare = (name) =>
    ofSetting(name, (share, t) =>
        t(`paint.reminders.${name}`, { percent: Math.round(share * 100) }),
    );

/** The key of a stencil's name. */
export function stencilName({ kind, side, grain }) {
    if (kind === 'speckle' && grain !== 'none') return 'wood';
    return side ?? kind;
}

const ofStencil = (applies) => ({
    textOf(state, t) {
        const stencil = stencilInUse(state);
        return stencil !== null && applies(stencil)
            ? t(`paint.stencils.${stencilName(stencil)}`)
            : null;
    },
    switchOff: () => usePaintStore.setState({ stencilKind: null }),
});

export const OPACITY = ofShare('opacity');
export const HARDNESS = ofShare('hardness');
export const SHADE = ofSetting('shade', (shade, t) => t(`paint.shades.${shade}`));
export const SQUARE = ofSetting('shape', (shape, t) => t(`paint.shapes.${shape}`));
const PRESSURE = ofSetting('pressure', (_, t) => t('paint.reminders.pressure'));
const ONE_FACE = ofSetting('keepToFace', (_, t) => t('paint.reminders.keepToFace'));
const STENCIL = ofStencil(() => true);
/** For tools that bring their own colours, and so take no picked tile. */
export const MASKING_STENCIL = ofStencil(({ kind }) => kind !== 'tile');

export const INK = [SHADE, OPACITY, STENCIL];
export const TIP = [HARDNESS, SQUARE, PRESSURE, ONE_FACE];
