import { useTranslation } from 'react-i18next';

import ChoiceRow from '../../../../components/ChoiceRow.js';
import OptionPanel from '../../Controls/OptionPanel.js';
import { reachFor, usePushSettings } from './settings.js';

const KINDS = [null, 'face', 'edge', 'corner'];
const REACHES = ['one', 'all'];

export default function ElementOptions() {
    const { t } = useTranslation();
    const { kind, lastKind } = usePushSettings();
    return (
        <>
            <OptionPanel>
                <ChoiceRow
                    options={KINDS.map((value) => ({
                        value,
                        label: t(`editor.pushKinds.${value ?? 'auto'}`),
                    }))}
                    value={kind}
                    onChange={(next) => usePushSettings.setState({ kind: next })}
                />
            </OptionPanel>
            <OptionPanel>
                <ChoiceRow
                    options={REACHES.map((value) => ({
                        value,
                        label: t(`editor.pushReaches.${value}`),
                    }))}
                    value={reachFor(kind ?? lastKind)}
                    onChange={(reach) => usePushSettings.setState({ reach })}
                />
            </OptionPanel>
        </>
    );
}
