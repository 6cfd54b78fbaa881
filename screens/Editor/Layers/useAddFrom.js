import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SHEET_WIDTH } from '../../../constants/index.js';
import { projects } from '../../../data/storage/projects.js';
import { selectObjects, useEditorStore } from '../../../data/store/editorStore.js';
import { showToast } from '../../../data/store/toastStore.js';
import { objectsInView } from '../../../engine/project/project.js';
import { addObjectsFrom } from '../../../engine/tree/addFrom.js';
import { useTask } from '../../../hooks/useTask.js';
import { useWindowSize } from '../../../hooks/useWindowSize.js';
import { pickProjectFile, readProjectFile } from '../../Projects/projectFile.js';
import { runJob } from '../runJob.js';
import { reveal } from '../Stage/framing.js';
import { chooseTool } from '../tools/index.js';
import select from '../tools/select/index.js';

/** Adds a project's objects, and gives whether it did. They are then selected, ready to be moved. */
async function addObjects(stage, source, covered) {
    let isAdded = false;
    const command = (edit) => addObjectsFrom(edit, source, useEditorStore.getState().activeLayerId);
    await runJob('addFrom', command, (ids) => {
        chooseTool(select);
        selectObjects(ids);
        reveal(stage, objectsInView(stage.document.project, ids), covered);
        showToast('layers.added', { count: ids.length });
        isAdded = true;
    });
    return isAdded;
}

/** Add from's two sources. `onAdded` is called once any `warnings` about the source are dismissed. */
export function useAddFrom(stage, onAdded) {
    const { t } = useTranslation();
    const { task, run } = useTask();
    const [warnings, setWarnings] = useState([]);
    const covered = SHEET_WIDTH[useWindowSize().isPhone ? 'phone' : 'tablet'];

    async function addFrom(name, read) {
        let source = null;
        await run(t('layers.adding', { name }), async (options) => (source = await read(options)));
        if (source === null || !(await addObjects(stage, source.project, covered))) return;
        const messages = source.warnings ?? source.losses;
        if (messages.length > 0) setWarnings(messages);
        else onAdded();
    }

    return {
        task,
        warnings,
        fromProject: ({ id, name }) => addFrom(name, (options) => projects.read(id, options)),
        async fromFile() {
            const file = await pickProjectFile();
            if (!file) return;
            await addFrom(file.name, (options) => readProjectFile(file, options));
            file.discard();
        },
    };
}
