import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton.js';
import { useEditorStore } from '../../../data/store/editorStore.js';
import { usePaintStore } from '../../../data/store/paintStore.js';
import { choosePaintTool } from '../tools/paint/choosePaintTool.js';
import { activePaintTool, RAIL_TOOLS } from '../tools/paint/paintTools.js';

function choose(tool) {
    choosePaintTool(tool);
    useEditorStore.setState({ popover: tool.Popover ?? null });
}

export default function PaintToolButtons({ tools = RAIL_TOOLS }) {
    const { t } = useTranslation();
    const active = usePaintStore(activePaintTool);
    return tools.map((tool) => (
        <IconButton
            small
            key={tool.id}
            icon={tool.icon}
            label={t(tool.name)}
            selected={tool === active}
            onPress={() => choose(tool)}
        />
    ));
}
