import { useRef, useState } from 'react';

import { showToast } from '../../data/store/toastStore.js';
import { Refusal } from '../../engine/Refusal.js';

export function reportFailure(error) {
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
        let percent = -1;
        const onProgress = (progress) => {
            if (Math.floor(progress * 100) <= percent) return;
            percent = Math.floor(progress * 100);
            setTask({ title, progress, cancel });
        };
        onProgress(0);
        await work({ signal: controller.signal, onProgress }).catch(reportFailure);
        isRunning.current = false;
        setTask(null);
    }

    return { task, run };
}
