import { create } from 'zustand';

import { useEditorStore } from './editorStore.js';

const NO_AXES = [];

export const useMirrorStore = create(() => ({
    isOn: false,
    // The axes that the switch turns on, in order. Never empty.
    axes: [0],
    // Whether the tool in hand obeys it.
    isObeyed: false,
    // The object last edited, whose planes are shown; or null for the active one.
    objectId: null,
}));

// Left on from one project, it would repeat the first edit in the next.
useEditorStore.subscribe((now, before) => {
    if (now.document !== before.document) useMirrorStore.setState({ isOn: false, axes: [0] });
});

export const axesInUse = ({ isOn, axes }) => (isOn ? axes : NO_AXES);

/** The object's own axes along which edits are mirrored now. */
export const mirrorAxes = () => axesInUse(useMirrorStore.getState());

export const switchMirror = (isOn) => useMirrorStore.setState({ isOn });

/** Taking the last axis away switches Mirror off. */
export function toggleMirrorAxis(axis) {
    const used = mirrorAxes();
    const axes = [0, 1, 2].filter((at) => used.includes(at) !== (at === axis));
    useMirrorStore.setState(axes.length > 0 ? { isOn: true, axes } : { isOn: false });
}
