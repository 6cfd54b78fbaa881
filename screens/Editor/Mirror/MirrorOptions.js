import { useTranslation } from 'react-i18next';

import LabelButton from '../../../components/LabelButton.js';
import { AXIS_NAMES } from '../../../constants/index.js';
import { togglePopover, useEditorStore } from '../../../data/store/editorStore.js';
import { axesInUse, useMirrorStore } from '../../../data/store/mirrorStore.js';
import OptionPanel from '../Controls/OptionPanel.js';
import MirrorPopover from './MirrorPopover.js';
import MirrorSwitch from './MirrorSwitch.js';

/** Mirror's part of a tool's bar: the switch and, while it is on, its axes, which open the rest. */
export default function MirrorOptions({ hasSwitch }) {
    const { t } = useTranslation();
    const axes = useMirrorStore(axesInUse);
    const isOpen = useEditorStore((state) => state.popover === MirrorPopover);
    if (!hasSwitch && axes.length === 0) return null;
    return (
        <OptionPanel>
            {hasSwitch && <MirrorSwitch />}
            {axes.length > 0 && (
                <LabelButton
                    label={t('mirror.settings')}
                    text={axes.map((axis) => AXIS_NAMES[axis]).join('')}
                    selected={isOpen}
                    onPress={() => togglePopover(MirrorPopover)}
                />
            )}
        </OptionPanel>
    );
}
