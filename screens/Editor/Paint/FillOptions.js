import { useTranslation } from 'react-i18next';

import LabelButton from '../../../components/LabelButton.js';
import { togglePopover, useEditorStore } from '../../../data/store/editorStore.js';
import { FLOODS } from '../../../engine/paint/index.js';
import { useSafePadding } from '../../../hooks/useSafePadding.js';
import { useWindowSize } from '../../../hooks/useWindowSize.js';
import ModeChoice from '../Controls/ModeChoice.js';
import OptionPanel from '../Controls/OptionPanel.js';
import { modeOf } from '../tools/descriptor.js';
import FillModePopover from './FillModePopover.js';
import PaintSwitch from './PaintSwitch.js';

// A narrower window cannot show all five modes and a swatch or two.
const ROOM_FOR_MODES = 800;
const ALWAYS_FIT = 3;

/** The modes of Fill, or of Gradient, which has fewer. */
export default function FillOptions({ tool, children }) {
    const { t } = useTranslation();
    const { width } = useWindowSize();
    const { paddingLeft, paddingRight } = useSafePadding(0);
    const mode = tool.settings(() => modeOf(tool));
    const isOpen = useEditorStore((state) => state.popover === FillModePopover);
    const switches = (
        <>
            {FLOODS.includes(mode.id) && <PaintSwitch name="anyColour" />}
            {children}
        </>
    );
    if (tool.modes.length <= ALWAYS_FIT || width - paddingLeft - paddingRight >= ROOM_FOR_MODES) {
        return <ModeChoice tool={tool}>{switches}</ModeChoice>;
    }
    return (
        <OptionPanel>
            <LabelButton
                label={t('paint.fillMode')}
                text={`${t(mode.name)}…`}
                selected={isOpen}
                onPress={() => togglePopover(FillModePopover)}
            />
            {switches}
        </OptionPanel>
    );
}
