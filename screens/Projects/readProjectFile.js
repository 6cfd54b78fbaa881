import { i18n } from '../../constants/index.js';
import { checkFileSize, importProject } from '../../engine/formats/importProject.js';
import { runInSlices } from '../../engine/jobs.js';
import { Refusal } from '../../engine/Refusal.js';

/** Gives `{ project, warnings }` from a picked file. `options` are a `signal` and `onProgress`. */
export async function readProjectFile(file, options) {
    checkFileSize(file.size);
    const bytes = await file
        .read()
        .catch(() => Promise.reject(new Refusal('projects.fileUnreadable')));
    const names = {
        name: file.name.replace(/\.vox(proj)?$/i, ''),
        layerName: i18n.t('projects.layerName'),
        objectName: i18n.t('projects.objectName'),
    };
    return runInSlices(importProject(bytes, names), options);
}
