import { STARTER_COLOURS } from '../../constants/colours.js';
import { createSettingsStore } from './settingsStore.js';

const RECENT_LIMIT = 12;

const REMEMBERED = {
    rgb: STARTER_COLOURS.orange,
    material: 'matte',
    emissiveStrength: 2,
    recentColours: [],
    stylusOnly: true,
};

const PASSING = {
    // Forgotten on quitting, so that a mislaid stylus never locks the tools away.
    stylusSeen: false,
    // Grows with each colour that is chosen, even the one already in hand.
    colourChoices: 0,
    // The colour of the palette's swatch that is being edited, or null.
    swatch: null,
};

export const useToolStore = createSettingsStore('tools', REMEMBERED, { passing: PASSING });

export function currentColour() {
    const { rgb, material, emissiveStrength } = useToolStore.getState();
    return { rgb, material, emissiveStrength };
}

/** Takes up a colour, as `{ rgb }` or whole. It ends whatever was painting in a colour's place. */
export const chooseColour = (colour) =>
    useToolStore.setState((state) => ({ ...colour, colourChoices: state.colourChoices + 1 }));

export function noteColourUsed() {
    const { rgb, recentColours } = useToolStore.getState();
    if (recentColours[0] === rgb) return;
    const others = recentColours.filter((recent) => recent !== rgb);
    useToolStore.setState({ recentColours: [rgb, ...others].slice(0, RECENT_LIMIT) });
}

/** Whether this pointer may use a tool, rather than only move the camera. */
export function mayUseTools({ kind }) {
    const { stylusSeen, stylusOnly } = useToolStore.getState();
    if (kind === 'pen' && !stylusSeen) useToolStore.setState({ stylusSeen: true });
    return !(kind === 'touch' && stylusSeen && stylusOnly);
}
