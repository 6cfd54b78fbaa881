import { useEffect, useState } from 'react';

import { runInSlices } from '../engine/jobs.js';
import { Refusal } from '../engine/Refusal.js';

/** The result of the job that `makeJob()` gives, run again whenever that changes; at first null. */
export function useJobResult(makeJob) {
    const [result, setResult] = useState(null);
    useEffect(() => {
        const control = new AbortController();
        runInSlices(makeJob(), control).then(
            (value) => control.signal.aborted || setResult(value),
            (error) => {
                if (!(error instanceof Refusal)) throw error;
            },
        );
        return () => control.abort();
    }, [makeJob]);
    return result;
}
