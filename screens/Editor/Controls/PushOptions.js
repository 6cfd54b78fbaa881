import { useTranslation } from 'react-i18next';

import ChoiceRow from '../../../components/ChoiceRow.js';
import { reachFor, useToolStore } from '../../../data/store/toolStore.js';
import OptionPanel from './OptionPanel.js';

const KINDS = [null, 'face', 'edge', 'corner'];
const REACHES = ['one', 'all'];

export default function PushOptions() {
    const { t } = useTranslation();
    const { pushKind, lastPushed } = useToolStore();
    return (
        <>
            <OptionPanel>
                <ChoiceRow
                    options={KINDS.map((value) => ({
                        value,
                        label: t(`editor.pushKinds.${value ?? 'auto'}`),
                    }))}
                    value={pushKind}
                    onChange={(kind) => useToolStore.setState({ pushKind: kind })}
                />
            </OptionPanel>
            <OptionPanel>
                <ChoiceRow
                    options={REACHES.map((value) => ({
                        value,
                        label: t(`editor.pushReaches.${value}`),
                    }))}
                    value={reachFor(pushKind ?? lastPushed)}
                    onChange={(reach) => useToolStore.setState({ pushReach: reach })}
                />
            </OptionPanel>
        </>
    );
}
