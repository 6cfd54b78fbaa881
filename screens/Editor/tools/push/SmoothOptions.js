import { useTranslation } from 'react-i18next';

import LabelButton from '../../../../components/LabelButton.js';
import { showToast } from '../../../../data/store/toastStore.js';
import { smoothAll } from '../../../../engine/smooth/smoothAll.js';
import OptionPanel from '../../Controls/OptionPanel.js';
import { touchedObject } from '../../Mirror/shownPlanes.js';
import { runJob } from '../../runJob.js';
import { usePushSettings } from './settings.js';

function smoothTouched({ project }) {
    const object = touchedObject(project);
    if (object === undefined || object.isCutter) return showToast('smooth.noObject');
    function tell(moved) {
        const { name } = object;
        if (moved === 0) showToast('smooth.nothingLeft', { name });
        // "All" may have been taken for the whole model.
        else if (project.objects.size > 1) showToast('smooth.smoothedOne', { name });
    }
    return runJob('smooth', (edit) => smoothAll(edit, object.id), tell);
}

export default function SmoothOptions({ stage }) {
    const { t } = useTranslation();
    const squaresUp = usePushSettings((state) => state.squaresUp);
    return (
        <OptionPanel>
            <LabelButton label={t('smooth.all')} onPress={() => smoothTouched(stage.document)} />
            <LabelButton
                label={t('smooth.squareUp')}
                selected={squaresUp}
                onPress={() => usePushSettings.setState({ squaresUp: !squaresUp })}
            />
        </OptionPanel>
    );
}
