import { useEffect, useState } from 'react';

import { surfaceSize } from '../../engine/formats/mesh/surfaceSize.js';
import { runInSlices } from '../../engine/jobs.js';

/** The objects' size in blocks: undefined while it is measured, and null if they have no surface. */
export function useSurfaceSize(project, objects, wholeBlocks) {
    const [measured, setMeasured] = useState(null);
    useEffect(() => {
        const control = new AbortController();
        const job = surfaceSize(project, objects, wholeBlocks);
        runInSlices(job, { signal: control.signal }).then(
            (size) => setMeasured({ objects, wholeBlocks, size }),
            (error) => control.signal.aborted || console.error(error),
        );
        return () => control.abort();
    }, [project, objects, wholeBlocks]);
    const isCurrent = measured?.objects === objects && measured.wholeBlocks === wholeBlocks;
    return isCurrent ? measured.size : undefined;
}
