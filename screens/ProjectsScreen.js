import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ScreenFrame from '../components/ScreenFrame.js';
import { projects } from '../data/storage/projects.js';
import { useActionMenu } from '../hooks/useActionMenu.js';
import DeleteDialog from './Projects/DeleteDialog.js';
import EmptyState from './Projects/EmptyState.js';
import NameDialog from './Projects/NameDialog.js';
import ProjectGrid from './Projects/ProjectGrid.js';
import SafetyWarnings from './Projects/SafetyWarnings.js';
import StaleThumbnails from './Projects/StaleThumbnails.js';
import StartButtons from './Projects/StartButtons.js';
import TaskDialog from './Projects/TaskDialog.js';
import { SAMPLES, useProjectActions } from './Projects/useProjectActions.js';
import { useProjectIndex } from './Projects/useProjectIndex.js';

export default function ProjectsScreen() {
    const { t } = useTranslation();
    const showMenu = useActionMenu();
    const isFocused = useIsFocused();
    const index = useProjectIndex();
    // `{ kind: 'new' | 'rename' | 'delete', project? }`, or null.
    const [dialog, setDialog] = useState(null);
    const closeDialog = () => setDialog(null);

    const others = (index ?? []).filter(({ id }) => id !== dialog?.project?.id);
    const takenNames = others.map(({ name }) => name);
    const actions = useProjectActions(takenNames);

    function showProjectMenu(project) {
        const ask = (kind) => () => setDialog({ kind, project });
        const whenWhole = [
            { label: t('projects.rename'), onPress: ask('rename') },
            { label: t('projects.duplicate'), onPress: () => actions.duplicate(project) },
            { label: t('projects.saveFile'), onPress: () => actions.saveFile(project) },
        ];
        showMenu({
            title: t('projects.menuTitle', { name: project.name }),
            actions: [
                ...(project.problem ? [] : whenWhole),
                { label: t('projects.delete'), destructive: true, onPress: ask('delete') },
            ],
        });
    }

    const showSamplesMenu = () =>
        showMenu({
            title: t('projects.samplesTitle'),
            actions: Object.keys(SAMPLES).map((sample) => ({
                label: t(`projects.${sample}`),
                onPress: () => actions.makeSample(sample),
            })),
        });

    const buttons = (
        <StartButtons
            onPress={{
                new: () => setDialog({ kind: 'new' }),
                import: actions.importFile,
                openFile: actions.importFile,
                samples: showSamplesMenu,
            }}
        />
    );

    return (
        <ScreenFrame title={t('projects.title')} action={index?.length > 0 && buttons}>
            {index?.length === 0 && <EmptyState>{buttons}</EmptyState>}
            {index?.length > 0 && (
                <ProjectGrid
                    index={index}
                    selectedId={dialog?.project?.id}
                    header={<SafetyWarnings index={index} />}
                    onOpen={({ id }) => actions.open(id)}
                    onMenu={showProjectMenu}
                />
            )}
            {dialog?.kind === 'new' && (
                <NameDialog
                    title={t('projects.newTitle')}
                    action={t('projects.create')}
                    takenNames={takenNames}
                    onSubmit={actions.create}
                    onClose={closeDialog}
                />
            )}
            {dialog?.kind === 'rename' && (
                <NameDialog
                    title={t('projects.renameTitle')}
                    action={t('projects.rename')}
                    initial={dialog.project.name}
                    takenNames={takenNames}
                    onSubmit={(name) => projects.rename(dialog.project.id, name)}
                    onClose={closeDialog}
                />
            )}
            {dialog?.kind === 'delete' && (
                <DeleteDialog
                    name={dialog.project.name}
                    onConfirm={() => actions.remove(dialog.project)}
                    onClose={closeDialog}
                />
            )}
            {isFocused && <StaleThumbnails />}
            {actions.task && <TaskDialog {...actions.task} />}
        </ScreenFrame>
    );
}
