import { useTranslation } from 'react-i18next';

import BarChoice from '../../Controls/BarChoice.js';
import OptionPanel from '../../Controls/OptionPanel.js';
import ReachChoice from './ReachChoice.js';
import { nudgeReach, usePushSettings } from './settings.js';

const KINDS = [null, 'face', 'edge', 'corner'];
// Enough for these, the reaches and Mirror with all its axes.
const ROOM_FOR_KINDS = 660;

export default function NudgeOptions() {
    const { t } = useTranslation();
    const kind = usePushSettings((settings) => settings.kind);
    return (
        <>
            <OptionPanel>
                <BarChoice
                    name={t('push.kind')}
                    foldsUnder={ROOM_FOR_KINDS}
                    options={KINDS.map((value) => ({
                        value,
                        label: t(`push.kinds.${value ?? 'auto'}`),
                    }))}
                    value={kind}
                    onChange={(next) => usePushSettings.setState({ kind: next, mark: null })}
                />
            </OptionPanel>
            <ReachChoice own={kind && nudgeReach(kind)} disabled={kind === 'corner'} />
        </>
    );
}
