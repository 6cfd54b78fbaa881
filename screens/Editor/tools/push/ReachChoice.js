import { useTranslation } from 'react-i18next';

import ChoiceRow from '../../../../components/ChoiceRow.js';
import OptionPanel from '../../Controls/OptionPanel.js';
import { chooseReach, usePushSettings } from './settings.js';

const REACHES = ['one', 'all', 'ring'];

/**
 * Lights the reach that the next drag will have: the chosen one, or else the mode's `own`. None is
 * lit while that depends on what is touched, as it does when `own` is null or something is marked.
 */
export default function ReachChoice({ own = 'all', disabled }) {
    const { t } = useTranslation();
    const { reach, mark } = usePushSettings();
    return (
        <OptionPanel>
            <ChoiceRow
                options={REACHES.map((value) => ({
                    value,
                    label: t(`push.reaches.${value}`),
                    disabled,
                }))}
                value={mark !== null || disabled ? null : (reach ?? own)}
                onChange={chooseReach}
            />
        </OptionPanel>
    );
}
