import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton.js';
import { togglePopover, useEditorStore } from '../../../data/store/editorStore.js';
import { usePaintStore } from '../../../data/store/paintStore.js';
import MirrorSwitch from '../Mirror/MirrorSwitch.js';
import BrushPopover from './BrushPopover.js';
import StencilPopover from './StencilPopover.js';

/** The mirror, any `children`, and the buttons that open the stencil and the brush's settings. */
export default function PaintExtras({ children }) {
    const { t } = useTranslation();
    const popover = useEditorStore((state) => state.popover);
    const hasStencil = usePaintStore((state) => state.stencilKind !== null);
    return (
        <>
            <MirrorSwitch />
            {children}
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
