import { useEffect } from 'react';
import { create } from 'zustand';

import ChoiceRow from '../../../components/ChoiceRow.js';
import LabelButton from '../../../components/LabelButton.js';
import { closePopover, togglePopover, useEditorStore } from '../../../data/store/editorStore.js';
import Popover from './Popover.js';
import { useBarWidth } from './useBarWidth.js';

// The props of the bar's folded choice. No bar has two.
const useFolded = create(() => ({ options: [] }));

function FoldedOptions() {
    const { options, value, onChange } = useFolded();
    function choose(next) {
        onChange(next);
        closePopover();
    }
    return (
        <Popover clearOfClose>
            <ChoiceRow options={options} value={value} onChange={choose} />
        </Popover>
    );
}

const showsOptions = (state) => state.popover === FoldedOptions;

function closeOptions() {
    if (showsOptions(useEditorStore.getState())) closePopover();
}

function FoldedChoice({ name, options, value, onChange }) {
    const isOpen = useEditorStore(showsOptions);
    useEffect(() => useFolded.setState({ options, value, onChange }), [options, value, onChange]);
    useEffect(() => closeOptions, []);
    const { label, text = label } = options.find((option) => option.value === value);
    return (
        <LabelButton
            label={name}
            text={`${text}…`}
            selected={isOpen}
            onPress={() => togglePopover(FoldedOptions)}
        />
    );
}

/**
 * A ChoiceRow in the bar under the viewport. In a bar narrower than `foldsUnder` it is one button,
 * of that `name`, which shows the choice and opens the others.
 */
export default function BarChoice({ name, foldsUnder = 0, ...choice }) {
    const isFolded = useBarWidth() < foldsUnder;
    return isFolded ? <FoldedChoice name={name} {...choice} /> : <ChoiceRow {...choice} />;
}
