import { useEffect, useState } from 'react';

import { scopedObjects } from '../../engine/formats/exportSettings.js';
import { surfaceSize } from '../../engine/formats/mesh/surfaceSize.js';
import { runInSlices } from '../../engine/jobs.js';

/** A scope's size in blocks: undefined while it is measured, and null if there is nothing in it. */
export function useSurfaceSize(project, scope, selection, wholeBlocks) {
    const [measured, setMeasured] = useState(null);
    useEffect(() => {
        const control = new AbortController();
        const job = surfaceSize(project, scopedObjects(project, scope, selection), wholeBlocks);
        runInSlices(job, { signal: control.signal }).then(
            (size) => setMeasured({ scope, wholeBlocks, size }),
            (error) => control.signal.aborted || console.error(error),
        );
        return () => control.abort();
    }, [project, scope, selection, wholeBlocks]);
    const isCurrent = measured?.scope === scope && measured.wholeBlocks === wholeBlocks;
    return isCurrent ? measured.size : undefined;
}
