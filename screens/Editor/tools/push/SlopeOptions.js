import { useTranslation } from 'react-i18next';

import { RUNS } from '../../../../engine/sculpt/slope/slope.js';
import BarChoice from '../../Controls/BarChoice.js';
import OptionPanel from '../../Controls/OptionPanel.js';
import ReachChoice from './ReachChoice.js';
import { usePushSettings } from './settings.js';

// Enough for these, the reaches and Mirror with all its axes.
const ROOM_FOR_PITCHES = 590;

export default function SlopeOptions() {
    const { t } = useTranslation();
    const chosen = usePushSettings((settings) => settings.run);
    return (
        <>
            <OptionPanel>
                <BarChoice
                    name={t('push.pitches')}
                    foldsUnder={ROOM_FOR_PITCHES}
                    options={RUNS.map((run) => ({ value: run, label: t('push.pitch', { run }) }))}
                    value={chosen}
                    onChange={(run) => usePushSettings.setState({ run })}
                />
            </OptionPanel>
            <ReachChoice />
        </>
    );
}
