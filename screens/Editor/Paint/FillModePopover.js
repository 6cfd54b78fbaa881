import { useTranslation } from 'react-i18next';

import ChoiceRow from '../../../components/ChoiceRow.js';
import { closePopover } from '../../../data/store/editorStore.js';
import { usePaintStore } from '../../../data/store/paintStore.js';
import { FILL_MODES } from '../../../engine/paint/index.js';
import Popover from '../Controls/Popover.js';

function choose(fillMode) {
    usePaintStore.setState({ fillMode });
    closePopover();
}

/** Fill's modes, where the bar has no room for them. */
export default function FillModePopover() {
    const { t } = useTranslation();
    const fillMode = usePaintStore((state) => state.fillMode);
    const options = FILL_MODES.map((value) => ({ value, label: t(`paint.fillModes.${value}`) }));
    return (
        <Popover width={330} clearOfClose>
            <ChoiceRow options={options} value={fillMode} onChange={choose} />
        </Popover>
    );
}
