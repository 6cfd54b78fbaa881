import { useEffect, useState } from 'react';

import { deliverFile } from '../data/sharing';
import { Refusal } from '../engine/Refusal.js';
import { DOUBLE_TAP_MS } from './gestures/touchGuard.js';
import { useTask } from './useTask.js';

const IDLE = { state: 'idle', fileName: null, warnings: [], problem: null, undelivered: null };

const refused = ({ code, values }) =>
    code === 'common.cancelled'
        ? { ...IDLE, state: 'cancelled' }
        : { ...IDLE, state: 'failed', problem: { code, values } };

async function deliver(file) {
    const made = { fileName: file.name, warnings: file.warnings ?? [] };
    try {
        await deliverFile(file);
        return { ...IDLE, ...made, state: 'done' };
    } catch (error) {
        const refusal = error instanceof Refusal ? error : new Refusal('common.saveFailed');
        return { ...refused(refusal), ...made, undelivered: file };
    }
}

/**
 * A task that makes a file and hands it to the user. `save(make)` awaits
 * `make({ signal, onProgress })` for `{ name, mimeType, bytes, warnings? }`. `state` is 'idle',
 * 'running', 'done', 'cancelled' or 'failed', which comes with a `problem`. If only the hand-over
 * failed, `retry` repeats it with the same bytes; otherwise it is null.
 */
export function useFileJob() {
    const [outcome, setOutcome] = useState(IDLE);
    const { task, run } = useTask((refusal) => setOutcome(refused(refusal)));
    const { undelivered, ...job } =
        task === null ? outcome : { ...IDLE, ...task, state: 'running' };

    // A small file is done before the second tap of a double tap, which would save it again.
    const [isJustPressed, setJustPressed] = useState(false);
    useEffect(() => {
        if (!isJustPressed) return undefined;
        const timer = setTimeout(() => setJustPressed(false), DOUBLE_TAP_MS);
        return () => clearTimeout(timer);
    }, [isJustPressed]);

    function save(make) {
        setJustPressed(true);
        return run(null, async (control) => {
            const file = await make(control);
            if (control.signal.aborted) throw new Refusal('common.cancelled');
            setOutcome(await deliver(file));
        });
    }

    return {
        ...job,
        save,
        canSave: task === null && !isJustPressed,
        retry: undelivered && (() => save(() => undelivered)),
        /** Forgets the last outcome, once the settings that gave it have changed. */
        reset: () => setOutcome(IDLE),
    };
}
