import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import ChoiceRow from '../../../components/ChoiceRow.js';
import IconButton from '../../../components/IconButton.js';
import LabelButton from '../../../components/LabelButton.js';
import { togglePopover, useEditorStore } from '../../../data/store/editorStore.js';
import { usePaintStore } from '../../../data/store/paintStore.js';
import OptionPanel from '../Controls/OptionPanel.js';
import { previewLettering } from '../tools/paint/lettering.js';
import LetteringPopover from './LetteringPopover.js';
import { useLettering } from './useLettering.js';

const SIZES = [8, 16];

const turn = () => usePaintStore.setState(({ textTurns }) => ({ textTurns: (textTurns + 1) % 4 }));

export default function TextOptions({ stage: { document } }) {
    const { t } = useTranslation();
    const { mask } = useLettering();
    const size = usePaintStore((state) => state.textSize);
    const isPlaced = usePaintStore((state) => state.textAnchor !== null);
    const isEditing = useEditorStore((state) => state.popover === LetteringPopover);
    useEffect(
        () => (mask === null ? undefined : previewLettering(document, mask)),
        [document, mask],
    );
    return (
        <OptionPanel>
            <IconButton
                small
                icon="rename"
                label={t('paint.editLettering')}
                selected={isEditing}
                onPress={() => togglePopover(LetteringPopover)}
            />
            <ChoiceRow
                options={SIZES.map((value) => ({
                    value,
                    text: String(value),
                    label: t('paint.textSize', { size: value }),
                }))}
                value={size}
                onChange={(textSize) => usePaintStore.setState({ textSize })}
            />
            <IconButton small icon="turn" label={t('paint.turn')} onPress={turn} />
            <LabelButton
                label={t('paint.apply')}
                disabled={!isPlaced || mask === null}
                onPress={() => document.openEdit()?.finish()}
            />
        </OptionPanel>
    );
}
