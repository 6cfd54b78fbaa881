import { DEFAULT_SETTINGS } from '../../engine/paint/index.js';
import { createSettingsStore } from './settingsStore.js';
import { currentColour, useToolStore } from './toolStore.js';

const { size, shape, hardness, pressure, keepToFace, wrap, fillMode } = DEFAULT_SETTINGS;

const REMEMBERED = {
    size,
    shape,
    hardness,
    pressure,
    keepToFace,
    wrap,
    fillMode,
    mirrorOn: false,
    mirrorAxis: 0,
    // null, or a key of `stencils`, which keep their own settings while not in use.
    stencilKind: null,
    stencils: {
        stripes: { kind: 'stripes', width: 2, gap: 2, direction: 'level' },
        speckle: { kind: 'speckle', density: 0.3, grain: 'none' },
        tile: null,
    },
    textSize: 8,
};

export const AWAY_FROM_MODEL = {
    // The face in the middle of the flat canvas.
    anchor: null,
    // Where lettering that is not yet applied stands.
    textAnchor: null,
    // On a phone, whether the flat canvas stands in for the viewport.
    canvasShown: false,
};

const PASSING = {
    ...AWAY_FROM_MODEL,
    // The id of the paint tool in hand, or null for the first.
    paintTool: null,
    // The tool that the eyedropper returns to.
    colouringTool: null,
    words: '',
    textTurns: 0,
    canvasZoomed: false,
};

export const usePaintStore = createSettingsStore('paint', REMEMBERED, { passing: PASSING });

// A tile brings its own colours, so choosing a colour means that the tile is done with.
useToolStore.subscribe((now, before) => {
    const isNew = now.rgb !== before.rgb || now.material !== before.material;
    if (
        isNew &&
        useToolStore.persist.hasHydrated() &&
        usePaintStore.getState().stencilKind === 'tile'
    ) {
        usePaintStore.setState({ stencilKind: null });
    }
});

export const changeStencil = (kind, fields) =>
    usePaintStore.setState(({ stencils }) => ({
        stencilKind: kind,
        stencils: { ...stencils, [kind]: { ...stencils[kind], ...fields } },
    }));

/** The settings as engine/paint takes them. */
export function paintSettings() {
    const state = usePaintStore.getState();
    return {
        ...state,
        colour: currentColour(),
        stencil: state.stencils[state.stencilKind] ?? null,
        mirror: state.mirrorOn ? state.mirrorAxis : null,
    };
}
