import { i18n } from '../../constants/index.js';
import { showToast } from '../store/toastStore.js';
import { documentFiles } from './files';
import { lockProject, warnBeforeQuitting } from './platform';
import { createLibrary } from './library.js';

/** The user's projects; see library.js. */
export const projects = createLibrary({
    files: documentFiles,
    lock: lockProject,
    onNotice: showToast,
    recoveredName: i18n.t('projects.recovered'),
    onRisk: warnBeforeQuitting,
});
