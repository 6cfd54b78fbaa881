import { FLOODS } from '../../../engine/paint/index.js';
import ModeChoice from '../Controls/ModeChoice.js';
import { modeOf } from '../tools/descriptor.js';
import PaintSwitch from './PaintSwitch.js';

// Enough for all five modes and four swatches.
const ROOM_FOR_MODES = 800;

/** The modes of Fill, or of Gradient, which has fewer. */
export default function FillOptions({ tool, foldsUnder = ROOM_FOR_MODES, children }) {
    const mode = tool.settings(() => modeOf(tool));
    return (
        <ModeChoice tool={tool} foldsUnder={foldsUnder}>
            {FLOODS.includes(mode.id) && <PaintSwitch name="anyColour" />}
            {children}
        </ModeChoice>
    );
}
