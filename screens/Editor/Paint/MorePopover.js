import { useTranslation } from 'react-i18next';

import ChoiceRow from '../../../components/ChoiceRow.js';
import { closePopover } from '../../../data/store/editorStore.js';
import { usePaintStore } from '../../../data/store/paintStore.js';
import Popover from '../Controls/Popover.js';
import { choosePaintTool } from '../tools/paint/choosePaintTool.js';
import { activePaintTool, MORE_TOOLS } from '../tools/paint/paintTools.js';
import InkControls from './InkControls.js';

function choose(id) {
    choosePaintTool(MORE_TOOLS.find((tool) => tool.id === id));
    closePopover();
}

/** What a tablet's panel shows and a phone's rails have no room for. */
export default function MorePopover() {
    const { t } = useTranslation();
    const active = usePaintStore(activePaintTool);
    return (
        <Popover width={430} clearOfClose>
            <ChoiceRow
                options={MORE_TOOLS.map(({ id, name }) => ({ value: id, label: t(name) }))}
                value={active.id}
                onChange={choose}
            />
            <InkControls onShade={closePopover} />
        </Popover>
    );
}
