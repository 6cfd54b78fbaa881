import { useTranslation } from 'react-i18next';

import ChoiceRow from '../../../../components/ChoiceRow.js';
import OptionPanel from '../../Controls/OptionPanel.js';
import ReachChoice from './ReachChoice.js';
import { nudgeReach, usePushSettings } from './settings.js';

const KINDS = [null, 'face', 'edge', 'corner'];

export default function NudgeOptions() {
    const { t } = useTranslation();
    const kind = usePushSettings((settings) => settings.kind);
    return (
        <>
            <OptionPanel>
                <ChoiceRow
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
