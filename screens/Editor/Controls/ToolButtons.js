import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton.js';
import { chooseTool, TOOLS, useToolInHand } from '../tools/index.js';

export default function ToolButtons() {
    const { t } = useTranslation();
    const [active] = useToolInHand().levels;

    return TOOLS.map((tool) => (
        <IconButton
            key={tool.id}
            icon={tool.icon}
            label={t(tool.name)}
            selected={tool === active}
            onPress={() => chooseTool(tool)}
        />
    ));
}
