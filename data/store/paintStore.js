import { DEFAULT_SETTINGS } from '../../engine/paint/index.js';
import { mirrorAxes } from './mirrorStore.js';
import { createSettingsStore } from './settingsStore.js';
import { showToast } from './toastStore.js';
import { currentColour, useToolStore } from './toolStore.js';

const defaultsOf = (...names) =>
    Object.fromEntries(names.map((name) => [name, DEFAULT_SETTINGS[name]]));

const REMEMBERED = {
    ...defaultsOf('size', 'shape', 'hardness', 'pressure', 'keepToFace'),
    ...defaultsOf('snap', 'wrap', 'filled', 'fillMode', 'endColour'),
    // Fill's mode from before an edge stencil was chosen.
    plainFillMode: DEFAULT_SETTINGS.fillMode,
    gradientArea: 'surface',
    // null, or a key of `stencils`, which keep their own settings while not in use.
    stencilKind: null,
    stencils: {
        stripes: { kind: 'stripes', width: 2, gap: 2, direction: 'level' },
        speckle: { kind: 'speckle', density: 0.3, grain: 'none' },
        edges: { kind: 'edges', side: 'outer', width: 1 },
        tile: null,
    },
    textSize: 8,
};

export const AWAY_FROM_MODEL = {
    // The face that the flat canvas is unfolded round.
    anchor: null,
    // Lettering or a stamp that can still be adjusted: see tools/paint/placement.js.
    placement: null,
    // The region that is marked, or that the placement covers.
    outlined: null,
    // The Picture that the Stamp tool places, or null while it marks an area.
    stamp: null,
    // Whether the flat canvas stands in for the viewport.
    canvasShown: false,
};

const PASSING = {
    ...AWAY_FROM_MODEL,
    ...defaultsOf('opacity', 'shade', 'anyColour'),
    // The id of the paint tool in hand, or null for the first.
    paintTool: null,
    // The tool that the eyedropper returns to.
    colouringTool: null,
    words: '',
    // `{ words, size, mask }`, once they have been drawn.
    lettering: null,
};

export const usePaintStore = createSettingsStore('paint', REMEMBERED, { passing: PASSING });

// A tile and a shade paint in the colour's place, so choosing a colour means that they are done
// with.
useToolStore.subscribe((now, before) => {
    if (now.colourChoices === before.colourChoices) return;
    usePaintStore.setState(({ stencilKind }) => ({
        shade: null,
        stencilKind: stencilKind === 'tile' ? null : stencilKind,
    }));
});

// An edge stencil brings Everywhere with it, so that one tap wears the whole model. Left behind,
// that mode would make the next plain fill recolour far more than was meant.
usePaintStore.subscribe(({ stencilKind, fillMode, plainFillMode }, before) => {
    if (stencilKind === before.stencilKind || fillMode !== before.fillMode) return;
    if (stencilKind === 'edges')
        usePaintStore.setState({ fillMode: 'everywhere', plainFillMode: fillMode });
    else if (before.stencilKind === 'edges' && fillMode === 'everywhere')
        usePaintStore.setState({ fillMode: plainFillMode });
});

export const hideCanvas = () => usePaintStore.setState({ canvasShown: false });

// Stored settings may come from before a kind of stencil existed.
const stencilNamed = ({ stencils }, kind) => stencils[kind] ?? REMEMBERED.stencils[kind] ?? null;

export const stencilInUse = (state) => stencilNamed(state, state.stencilKind);

export const changeStencil = (kind, fields) =>
    usePaintStore.setState((state) => ({
        stencilKind: kind,
        stencils: { ...state.stencils, [kind]: { ...stencilNamed(state, kind), ...fields } },
    }));

/** The settings as engine/paint takes them. */
export function paintSettings() {
    const state = usePaintStore.getState();
    return {
        ...state,
        colour: currentColour(),
        stencil: stencilInUse(state),
        mirror: mirrorAxes(),
        warn: showToast,
    };
}
