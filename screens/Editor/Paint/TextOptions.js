import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton.js';
import { togglePopover, useEditorStore } from '../../../data/store/editorStore.js';
import { usePaintStore } from '../../../data/store/paintStore.js';
import { beginText } from '../../../engine/paint/index.js';
import BarChoice from '../Controls/BarChoice.js';
import OptionPanel from '../Controls/OptionPanel.js';
import { place } from '../tools/paint/placement.js';
import LetteringPopover from './LetteringPopover.js';
import PlacementButtons from './PlacementButtons.js';
import { useLettering } from './useLettering.js';

const SIZES = [8, 16];
// Enough for both, Mirror's axes and four swatches.
const ROOM_FOR_SIZES = 660;

/** Lettering shows as it is typed: where it was put, or else on the face last touched. */
function showLettering(document, next) {
    const { lettering, placement, anchor } = usePaintStore.getState();
    if (next === null || (next.words === lettering?.words && next.size === lettering.size)) return;
    usePaintStore.setState({ lettering: next });
    const isTyped = next.words !== (lettering?.words ?? '') && next.mask !== null;
    if (placement !== null) place(document, { picture: next.mask });
    else if (isTyped && anchor !== null)
        place(document, { begin: beginText, picture: next.mask, anchor });
}

export default function TextOptions({ stage: { document } }) {
    const { t } = useTranslation();
    const lettering = useLettering();
    const size = usePaintStore((state) => state.textSize);
    const isEditing = useEditorStore((state) => state.popover === LetteringPopover);
    useEffect(() => showLettering(document, lettering), [document, lettering]);
    return (
        <OptionPanel>
            <IconButton
                small
                icon="rename"
                label={t('paint.editLettering')}
                selected={isEditing}
                onPress={() => togglePopover(LetteringPopover)}
            />
            <BarChoice
                name={t('paint.textSizes')}
                foldsUnder={ROOM_FOR_SIZES}
                options={SIZES.map((value) => ({
                    value,
                    text: String(value),
                    label: t('paint.textSize', { size: value }),
                }))}
                value={size}
                onChange={(textSize) => usePaintStore.setState({ textSize })}
            />
            <PlacementButtons document={document} />
        </OptionPanel>
    );
}
