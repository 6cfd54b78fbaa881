import { useTranslation } from 'react-i18next';

import ChoiceRow from '../../../components/ChoiceRow.js';
import IconButton from '../../../components/IconButton.js';
import { togglePopover, useEditorStore } from '../../../data/store/editorStore.js';
import { usePaintStore } from '../../../data/store/paintStore.js';
import OptionPanel from '../Controls/OptionPanel.js';
import { useBarWidth } from '../Controls/useBarWidth.js';
import { applyPlacement, flipPlacement, place } from '../tools/paint/placement.js';
import { importPng } from './importPng.js';
import PlacementButtons from './PlacementButtons.js';
import TrayPopover from './TrayPopover.js';

// In a narrower bar Move stands alone, as a switch.
const ROOM_FOR_COPY = 608;

function markAnother() {
    applyPlacement();
    usePaintStore.setState({ stamp: null });
}

export default function StampOptions({ stage: { document } }) {
    const { t } = useTranslation();
    const isMarking = usePaintStore((state) => state.stamp === null);
    const isPlaced = usePaintStore((state) => state.placement !== null);
    const moves = usePaintStore((state) => state.placement?.moves);
    const isTrayOpen = useEditorStore((state) => state.popover === TrayPopover);
    const isNarrow = useBarWidth() < ROOM_FOR_COPY;
    return (
        <OptionPanel>
            <IconButton
                small
                icon="mark"
                label={t('paint.mark')}
                selected={isMarking}
                onPress={markAnother}
            />
            <IconButton
                small
                icon="import"
                label={t('paint.importPng')}
                onPress={() => importPng(document)}
            />
            <IconButton
                small
                icon="tray"
                label={t('paint.tray.name')}
                selected={isTrayOpen}
                onPress={() => togglePopover(TrayPopover)}
            />
            {moves !== undefined && (
                <ChoiceRow
                    options={[
                        { value: false, label: t('paint.copy') },
                        { value: true, label: t('paint.move') },
                    ].slice(isNarrow ? 1 : 0)}
                    value={moves}
                    onChange={(next) => place(document, { moves: isNarrow ? !moves : next })}
                />
            )}
            {!isMarking && (
                <>
                    <IconButton
                        small
                        icon="flip"
                        label={t('paint.flip')}
                        disabled={!isPlaced}
                        onPress={() => flipPlacement(document)}
                    />
                    <PlacementButtons document={document} />
                </>
            )}
        </OptionPanel>
    );
}
