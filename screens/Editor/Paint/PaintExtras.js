import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton.js';
import { togglePopover, useEditorStore } from '../../../data/store/editorStore.js';
import { usePaintStore } from '../../../data/store/paintStore.js';
import { EXTRA_TOOLS } from '../tools/paint/paintTools.js';
import BrushPopover from './BrushPopover.js';
import PaintToolButtons from './PaintToolButtons.js';
import StencilPopover from './StencilPopover.js';

/** The mirror, the tile picker, and the buttons that open the stencil and the brush's settings. */
export default function PaintExtras() {
    const { t } = useTranslation();
    const popover = useEditorStore((state) => state.popover);
    const hasStencil = usePaintStore((state) => state.stencilKind !== null);
    const mirrorOn = usePaintStore((state) => state.mirrorOn);
    return (
        <>
            <IconButton
                small
                icon="mirror"
                label={t('paint.mirror')}
                selected={mirrorOn}
                onPress={() => usePaintStore.setState({ mirrorOn: !mirrorOn })}
            />
            <PaintToolButtons tools={EXTRA_TOOLS} />
            <IconButton
                small
                icon="stencil"
                label={t('paint.stencil')}
                light={hasStencil}
                selected={hasStencil || popover === StencilPopover}
                onPress={() => togglePopover(StencilPopover)}
            />
            <IconButton
                small
                icon="settings"
                label={t('paint.settings')}
                selected={popover === BrushPopover}
                onPress={() => togglePopover(BrushPopover)}
            />
        </>
    );
}
