import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { deliverFile } from '../../data/sharing';
import { freeName } from '../../data/storage/projectNames.js';
import { projects } from '../../data/storage/projects.js';
import { useExportStore } from '../../data/store/exportStore.js';
import { hideToast, showToast } from '../../data/store/toastStore.js';
import { exportProject } from '../../engine/formats/exportProject.js';
import { partOfTask, runInSlices } from '../../engine/jobs.js';
import { createStarterProject } from '../../engine/project/project.js';
import { Refusal } from '../../engine/Refusal.js';
import { buildCity } from '../../engine/samples/buildCity.js';
import { buildCottage } from '../../engine/samples/buildCottage.js';
import { useTask } from '../../hooks/useTask.js';
import { pickProjectFile, readProjectFile } from './projectFile.js';

// The share of the progress bar that building a project takes; the rest is for storing it.
const BUILD_SHARE = 0.8;
// The share that loading a project takes, before it is written to a file.
const READ_SHARE = 0.2;

export const SAMPLES = { cottage: buildCottage, city: buildCity };

const refuse = (code, values) => Promise.reject(new Refusal(code, values));

const atUsualScale = (project) =>
    Object.assign(project, { voxelSizeM: useExportStore.getState().voxelSizeM });

async function saveProjectFile(id, options) {
    const { project, losses } = await projects.read(id, partOfTask(options, 0, READ_SHARE));
    const writing = exportProject(project, { format: 'voxproj' });
    const file = await runInSlices(writing, partOfTask(options, READ_SHARE, 1));
    await deliverFile(file).catch((error) =>
        refuse(error.code === 'common.cancelled' ? error.code : 'common.saveFailed'),
    );
    const { code, values } = losses[0] ?? {
        code: 'projects.file.saved',
        values: { name: file.name },
    };
    showToast(code, values);
}

/** What the Projects screen can do. `takenNames` are those that a new project may not have. */
export function useProjectActions(takenNames) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { task, run } = useTask();

    function open(projectId, warnings) {
        // An earlier file's error would seem to be about this project.
        hideToast();
        navigation.navigate('Editor', { projectId, warnings });
    }

    const build = (job, options) => runInSlices(job, partOfTask(options, 0, BUILD_SHARE));

    function store(project, options) {
        project.name = freeName(project.name, takenNames);
        return projects.add(project, partOfTask(options, BUILD_SHARE, 1));
    }

    async function importPicked(file, options) {
        const reading = partOfTask(options, 0, BUILD_SHARE);
        const { project, warnings, hasVoxelSize } = await readProjectFile(file, reading);
        open(await store(hasVoxelSize ? project : atUsualScale(project), options), warnings);
    }

    return {
        task,
        open,
        async create(name) {
            const first = (code) => t(code, { number: 1 });
            const project = createStarterProject(
                name,
                first('layers.layerName'),
                first('layers.objectName'),
            );
            open(await projects.add(atUsualScale(project)));
        },
        /** Either button takes either kind of file. */
        async importFile() {
            const file = await pickProjectFile();
            if (!file) return;
            const title = t('projects.importing', { name: file.name });
            await run(title, (options) => importPicked(file, options));
            file.discard();
        },
        makeSample(sample) {
            const title = t('projects.building', { name: t(`samples.${sample}.name`) });
            run(title, async (options) => {
                const project = await build(SAMPLES[sample](t), options);
                open(await store(atUsualScale(project), options));
            });
        },
        saveFile: ({ id, name }) =>
            run(t('projects.saving', { name }), (options) => saveProjectFile(id, options)),
        duplicate({ id, name }) {
            const copyName = freeName(name, takenNames, t('projects.copySuffix'));
            run(t('projects.copying', { name }), (options) =>
                projects.duplicate(id, copyName, options),
            );
        },
        remove: ({ id }) =>
            projects
                .remove(id)
                .catch((error) =>
                    showToast(error instanceof Refusal ? error.code : 'projects.deleteFailed'),
                ),
    };
}
