import { useEffect, useRef, useState } from 'react';

import { deliverFile } from '../data/sharing';
import { everyPercent } from '../engine/jobs.js';
import { Refusal } from '../engine/Refusal.js';

const IDLE = {
    state: 'idle',
    progress: 0,
    fileName: null,
    warnings: [],
    problem: null,
    kept: null,
};
const SAVE_FAILED = { code: 'common.saveFailed', values: {} };

function endedBy(error) {
    if (!(error instanceof Refusal)) {
        console.error(error);
        return { ...IDLE, state: 'failed', problem: SAVE_FAILED };
    }
    if (error.code === 'common.cancelled') return { ...IDLE, state: 'cancelled' };
    return { ...IDLE, state: 'failed', problem: { code: error.code, values: error.values } };
}

async function delivered(file) {
    const job = { ...IDLE, progress: 1, fileName: file.name, warnings: file.warnings ?? [] };
    try {
        await deliverFile(file);
        return { ...job, state: 'done' };
    } catch {
        return { ...job, state: 'failed', problem: SAVE_FAILED, kept: file };
    }
}

/**
 * Makes a file and hands it to the user, one at a time. `save(make)` awaits
 * `make({ signal, onProgress })` for `{ name, mimeType, bytes, warnings? }`. `state` is 'idle',
 * 'running', 'done', 'cancelled' or 'failed', which comes with a `problem`. If only the hand-over
 * failed, `retry` repeats it with the same bytes; otherwise it is null. Unmounting cancels.
 */
export function useFileJob() {
    const [{ kept, ...job }, setJob] = useState(IDLE);
    const running = useRef(null);
    useEffect(() => () => running.current?.abort(), []);

    async function save(make) {
        if (running.current !== null) return;
        running.current = new AbortController();
        const { signal } = running.current;
        const onProgress = everyPercent((progress) =>
            setJob({ ...IDLE, state: 'running', progress }),
        );
        onProgress(0);
        try {
            const file = await make({ signal, onProgress });
            if (signal.aborted) throw new Refusal('common.cancelled');
            setJob(await delivered(file));
        } catch (error) {
            setJob(endedBy(error));
        } finally {
            running.current = null;
        }
    }

    return {
        ...job,
        save,
        retry: kept && (() => save(() => kept)),
        cancel: () => running.current?.abort(),
        /** Forgets the last outcome, once the settings that gave it have changed. */
        reset: () => running.current === null && setJob(IDLE),
    };
}
