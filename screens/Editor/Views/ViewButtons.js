import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton.js';
import { closePopover, togglePopover, useEditorStore } from '../../../data/store/editorStore.js';
import { useViewStore } from '../../../data/store/viewStore.js';
import { frameView } from './frameView.js';
import ViewButton from './ViewButton.js';
import ViewsPopover from './ViewsPopover.js';

/** Views, which is white while any of its switches is on, and View. Panels hide `covered` points. */
export default function ViewButtons({ stage, covered }) {
    const { t } = useTranslation();
    const isOpen = useEditorStore((state) => state.popover === ViewsPopover);
    const isAnyOn = useViewStore((state) => state.orthographic || state.solo || state.flatLight);
    const onFrame = useCallback(() => {
        closePopover();
        frameView(stage, { covered });
    }, [stage, covered]);
    return (
        <>
            <IconButton
                icon="views"
                label={t('views.title')}
                light={isAnyOn}
                selected={isOpen}
                onPress={() => togglePopover(ViewsPopover)}
            />
            <ViewButton stage={stage} onFrame={onFrame} />
        </>
    );
}
