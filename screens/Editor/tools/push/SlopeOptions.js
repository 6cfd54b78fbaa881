import { useTranslation } from 'react-i18next';

import ChoiceRow from '../../../../components/ChoiceRow.js';
import { RUNS } from '../../../../engine/sculpt/slope/slope.js';
import OptionPanel from '../../Controls/OptionPanel.js';
import ReachChoice from './ReachChoice.js';
import { usePushSettings } from './settings.js';

export default function SlopeOptions() {
    const { t } = useTranslation();
    const chosen = usePushSettings((settings) => settings.run);
    return (
        <>
            <OptionPanel>
                <ChoiceRow
                    options={RUNS.map((run) => ({ value: run, label: t('push.pitch', { run }) }))}
                    value={chosen}
                    onChange={(run) => usePushSettings.setState({ run })}
                />
            </OptionPanel>
            <ReachChoice />
        </>
    );
}
