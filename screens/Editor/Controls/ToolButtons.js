import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton.js';
import { useEditorStore } from '../../../data/store/editorStore.js';
import { chooseTool, TOOLS } from '../tools/index.js';

export default function ToolButtons() {
    const { t } = useTranslation();
    const active = useEditorStore((state) => state.tool);

    return Object.keys(TOOLS).map((tool) => (
        <IconButton
            key={tool}
            icon={tool}
            label={t(`editor.tools.${tool}`)}
            selected={tool === active}
            onPress={() => chooseTool(tool)}
        />
    ));
}
