import { useEffect } from 'react';

import { useEditorStore } from '../../../data/store/editorStore.js';
import { useMirrorStore } from '../../../data/store/mirrorStore.js';
import MirrorPlane from './MirrorPlane.js';
import { useShownPlanes } from './shownPlanes.js';

/** What the viewport adds while the tool in hand obeys Mirror. */
export default function MirrorPlanes({ stage, toolId }) {
    const { document } = stage;
    const activeObjectId = useEditorStore((state) => state.activeObjectId);

    useEffect(() => useMirrorStore.setState({ objectId: null }), [activeObjectId, toolId]);

    useEffect(() => {
        useMirrorStore.setState({ isObeyed: true });
        const unsubscribe = document.subscribe(({ type, patch }) => {
            const objectId = type === 'edit' ? patch.chunks[0]?.objectId : undefined;
            if (objectId !== undefined) useMirrorStore.setState({ objectId });
        });
        return () => {
            unsubscribe();
            useMirrorStore.setState({ isObeyed: false });
        };
    }, [document]);

    return useShownPlanes(document.project).map((plane) => (
        <MirrorPlane key={plane.axis} stage={stage} plane={plane} />
    ));
}
