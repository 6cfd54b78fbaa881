import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton.js';
import { useEditorStore } from '../../../data/store/editorStore.js';
import { choosePaintTool, usePaintStore } from '../../../data/store/paintStore.js';

const MAIN_TOOLS = ['brush', 'eraser', 'line', 'fill', 'eyedropper', 'text'];

function choose(tool) {
    choosePaintTool(tool);
    useEditorStore.setState({ popover: tool === 'text' ? 'lettering' : null });
}

export default function PaintToolButtons({ tools = MAIN_TOOLS }) {
    const { t } = useTranslation();
    const active = usePaintStore((state) => state.paintTool);
    return tools.map((tool) => (
        <IconButton
            small
            key={tool}
            icon={tool === 'tile' ? 'duplicate' : tool}
            label={t(`paint.tools.${tool}`)}
            selected={tool === active}
            onPress={() => choose(tool)}
        />
    ));
}
