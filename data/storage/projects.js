import { showToast } from '../store/toastStore.js';
import { documentFiles } from './files';
import { lockProject, warnBeforeQuitting } from './platform';
import { createLibrary } from './library.js';

/** The user's projects; see library.js. */
export const projects = createLibrary({
    files: documentFiles,
    lock: lockProject,
    onSaveFailed: () => showToast('common.saveFailed'),
    onRisk: warnBeforeQuitting,
});
