import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton.js';
import { togglePopover, useEditorStore } from '../../../data/store/editorStore.js';
import { usePaintStore } from '../../../data/store/paintStore.js';
import { activePaintTool, MORE_TOOLS, SECOND_RAIL_TOOLS } from '../tools/paint/paintTools.js';
import CanvasSwitch from './Flat/CanvasSwitch.js';
import MorePopover from './MorePopover.js';
import PaintExtras from './PaintExtras.js';
import PaintToolButtons from './PaintToolButtons.js';

/** A phone's second rail in Paint. */
export default function PhoneExtras() {
    const { t } = useTranslation();
    const active = usePaintStore(activePaintTool);
    const isFolded = MORE_TOOLS.includes(active);
    const isOpen = useEditorStore((state) => state.popover === MorePopover);
    return (
        <>
            <CanvasSwitch />
            <PaintExtras>
                <PaintToolButtons tools={SECOND_RAIL_TOOLS} />
            </PaintExtras>
            <IconButton
                icon={isFolded ? active.icon : 'more'}
                label={t('paint.more')}
                selected={isFolded || isOpen}
                onPress={() => togglePopover(MorePopover)}
            />
        </>
    );
}
