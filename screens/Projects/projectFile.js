import { i18n } from '../../constants/index.js';
import { pickFile } from '../../data/storage/pickFile';
import { showToast } from '../../data/store/toastStore.js';
import { checkFileSize, importProject } from '../../engine/formats/importProject.js';
import { IMPORT_FORMATS } from '../../engine/formats/index.js';
import { runInSlices } from '../../engine/jobs.js';
import { Refusal } from '../../engine/Refusal.js';

const EXTENSIONS = IMPORT_FORMATS.map(({ extension }) => `.${extension}`).join();

/** Gives the file, or nothing if the picker was cancelled or failed. */
export const pickProjectFile = () =>
    pickFile(EXTENSIONS).catch(() => showToast('projects.fileUnreadable'));

/** Gives `{ project, warnings }` from a picked file. `options` are a `signal` and `onProgress`. */
export async function readProjectFile(file, options) {
    checkFileSize(file.size);
    const bytes = await file
        .read()
        .catch(() => Promise.reject(new Refusal('projects.fileUnreadable')));
    const names = {
        name: file.name.replace(/\.vox\w*$/i, ''),
        layerName: i18n.t('projects.layerName'),
        objectName: i18n.t('projects.objectName'),
    };
    return runInSlices(importProject(bytes, names), options);
}
