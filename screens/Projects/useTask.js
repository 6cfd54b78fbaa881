import { useRef, useState } from 'react';

import { showToast } from '../../data/store/toastStore.js';
import { everyPercent } from '../../engine/jobs.js';
import { Refusal } from '../../engine/Refusal.js';

function reportFailure(error) {
    if (!(error instanceof Refusal)) {
        console.error(error);
        showToast('common.saveFailed');
    } else if (error.code !== 'common.cancelled') {
        showToast(error.code, error.values);
    }
}

/**
 * Runs one slow piece of work at a time. `task` is `{ title, progress, cancel }` while
 * `run(title, work)` awaits `work({ signal, onProgress })`, and null otherwise.
 */
export function useTask() {
    const [task, setTask] = useState(null);
    const isRunning = useRef(false);

    async function run(title, work) {
        if (isRunning.current) return;
        isRunning.current = true;
        const controller = new AbortController();
        const cancel = () => controller.abort();
        const onProgress = everyPercent((progress) => setTask({ title, progress, cancel }));
        onProgress(0);
        await work({ signal: controller.signal, onProgress }).catch(reportFailure);
        isRunning.current = false;
        setTask(null);
    }

    return { task, run };
}
