import { shownSolids } from '../../../../engine/project/project.js';
import nudge from './nudge.js';
import { usePushSettings } from './settings.js';

export default {
    id: 'push',
    name: 'editor.tools.push',
    icon: 'push',
    settings: usePushSettings,
    modes: [nudge],
    modeKey: 'mode',
    targets: shownSolids,
    enter: () => usePushSettings.setState({ reach: null }),
};
