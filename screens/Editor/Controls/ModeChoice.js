import { useTranslation } from 'react-i18next';

import { chooseMode, modeOf } from '../tools/descriptor.js';
import BarChoice from './BarChoice.js';
import OptionPanel from './OptionPanel.js';

/** A text button for each of a tool's modes, and any `children` beside them. */
export default function ModeChoice({ tool, column, foldsUnder, children }) {
    const { t } = useTranslation();
    const chosen = tool.settings(() => modeOf(tool));
    return (
        <OptionPanel>
            <BarChoice
                name={t('editor.mode', { tool: t(tool.name) })}
                foldsUnder={foldsUnder}
                column={column}
                options={tool.modes.map((mode) => ({ value: mode.id, label: t(mode.name) }))}
                value={chosen.id}
                onChange={(id) =>
                    chooseMode(
                        tool,
                        tool.modes.find((mode) => mode.id === id),
                    )
                }
            />
            {children}
        </OptionPanel>
    );
}
