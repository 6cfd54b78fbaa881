import { usePaintStore } from '../../../../data/store/paintStore.js';
import { anchorAt } from '../../../../engine/paint/index.js';
import { shownSolids } from '../../../../engine/project/project.js';
import FullCanvas from '../../Paint/Flat/FullCanvas.js';
import PaintGuides from '../../Paint/PaintGuides.js';
import PaintPanel from '../../Paint/PaintPanel.js';
import PaintReminders from '../../Paint/PaintReminders.js';
import PaintSwatches from '../../Paint/PaintSwatches.js';
import PaintToolButtons from '../../Paint/PaintToolButtons.js';
import PhoneExtras from '../../Paint/PhoneExtras.js';
import { withLoupe } from './loupe.js';
import { activePaintTool, PAINT_MODES } from './paintTools.js';
import { viewportTarget } from './target.js';

function gesture(stage, pointer, hit) {
    if (hit === null) return null;
    const target = viewportTarget(stage);
    const anchor = anchorAt(target.view, pointer);
    if (anchor !== null) usePaintStore.setState({ anchor });
    const started = activePaintTool().gesture(target, pointer);
    const isUnderFinger = pointer.kind === 'touch' && started?.drags === 'now';
    return isUnderFinger ? withLoupe(stage, pointer, started) : started;
}

export default {
    id: 'paint',
    name: 'editor.tools.paint',
    icon: 'paint',
    ...PAINT_MODES,
    mirrors: true,
    targets: shownSolids,
    gesture,
    hover: (stage, pointer) => activePaintTool().hover?.(viewportTarget(stage), pointer),
    LastOptions: PaintSwatches,
    Reminders: PaintReminders,
    Overlay: PaintGuides,
    layout: {
        SidePanel: PaintPanel,
        Rail: PaintToolButtons,
        SecondRail: PhoneExtras,
        Canvas: FullCanvas,
    },
};
