import { useTranslation } from 'react-i18next';

import Toggle from '../../../components/Toggle.js';
import { objectsInOrder } from '../../../engine/project/project.js';
import { toggleCutTarget } from '../../../engine/tree/cutters.js';
import { without } from '../../../engine/tree/order.js';
import RowList from './RowList.js';
import { tryTreeEdit } from '../treeEdits.js';

/** A switch for each object that this one could cut. */
export default function CutTargetList({ project, record: cutter }) {
    const { t } = useTranslation();
    const others = without(objectsInOrder(project), cutter);
    const isTarget = ({ id }) => cutter.cutTargets.includes(id);
    return (
        <RowList
            records={others}
            startAt={others.findIndex(isTarget)}
            emptyText={t('layers.noTargets')}
            renderRow={(target) => (
                <Toggle
                    label={target.name}
                    value={isTarget(target)}
                    onChange={() => tryTreeEdit(toggleCutTarget, cutter.id, target.id)}
                />
            )}
        />
    );
}
