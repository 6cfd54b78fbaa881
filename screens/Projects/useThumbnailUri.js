import { strFromU8 } from 'fflate';
import { useEffect, useState } from 'react';

import { projects } from '../../data/storage/projects.js';
import { useProjectIndexStore } from '../../data/store/projectIndexStore.js';

const dataUri = (png) => `data:image/png;base64,${btoa(strFromU8(png, true))}`;

/** A URI of a project's picture, null if it has none, or undefined while that is not known. */
export function useThumbnailUri(id) {
    const revision = useProjectIndexStore((state) => state.revision);
    const [uri, setUri] = useState(undefined);
    useEffect(() => {
        let isWanted = true;
        projects
            .readThumbnail(id)
            .then((read) => isWanted && setUri(read?.png ? dataUri(read.png) : null));
        return () => {
            isWanted = false;
        };
    }, [id, revision]);
    return uri;
}
