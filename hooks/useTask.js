import { useEffect, useRef, useState } from 'react';

import { showToast } from '../data/store/toastStore.js';
import { everyPercent } from '../engine/jobs.js';
import { Refusal } from '../engine/Refusal.js';

function refusalOf(error) {
    if (error instanceof Refusal) return error;
    console.error(error);
    return new Refusal('common.saveFailed');
}

function toastUnlessCancelled({ code, values }) {
    if (code !== 'common.cancelled') showToast(code, values);
}

/**
 * Runs one slow piece of work at a time. `task` is `{ title, progress, cancel }` while
 * `run(title, work)` awaits `work({ signal, onProgress })`, and null otherwise. Unmounting cancels.
 * `onRefusal` learns why work ended early, which may be that it was cancelled.
 */
export function useTask(onRefusal = toastUnlessCancelled) {
    const [task, setTask] = useState(null);
    const running = useRef(null);
    useEffect(() => () => running.current?.abort(), []);

    async function run(title, work) {
        if (running.current !== null) return;
        const controller = new AbortController();
        running.current = controller;
        const cancel = () => controller.abort();
        const onProgress = everyPercent((progress) => setTask({ title, progress, cancel }));
        onProgress(0);
        try {
            await work({ signal: controller.signal, onProgress });
        } catch (error) {
            onRefusal(refusalOf(error));
        } finally {
            running.current = null;
            setTask(null);
        }
    }

    return { task, run };
}
