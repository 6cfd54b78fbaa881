import { useTranslation } from 'react-i18next';

import LabelButton from '../../../components/LabelButton.js';
import MessageDialog from '../../../components/MessageDialog.js';
import { useProjectIndexStore } from '../../../data/store/projectIndexStore.js';
import TaskDialog from '../../Projects/TaskDialog.js';
import RowList from './RowList.js';
import { useAddFrom } from './useAddFrom.js';

/** Where objects can be added from: a file, or any other project. */
export default function SourceList({ stage, project, onOpen }) {
    const { t } = useTranslation();
    const showTree = () => onOpen(null, null);
    const { task, warnings, fromFile, fromProject } = useAddFrom(stage, showTree);
    const index = useProjectIndexStore((state) => state.index) ?? [];
    const others = index.filter(({ id, name }) => id !== project.id && name !== null);
    return (
        <>
            <RowList
                records={others}
                emptyText={t('layers.noOtherProjects')}
                renderRow={(other) => (
                    <LabelButton label={other.name} onPress={() => fromProject(other)} />
                )}
            />
            <LabelButton label={t('layers.fromFile')} onPress={fromFile} />
            {task !== null && <TaskDialog {...task} />}
            <MessageDialog
                title={t('editor.importWarnings')}
                messages={warnings}
                onClose={showTree}
            />
        </>
    );
}
