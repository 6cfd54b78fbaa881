import { useEditorStore } from '../../../data/store/editorStore.js';
import cut from './cut.js';
import erase from './erase.js';
import paint from './paint/index.js';
import place from './place.js';
import push from './push.js';
import select from './select.js';

/*
 * Every tool has the same shape:
 *
 *   targets(project)              the objects that it can touch
 *   press(stage, pointer, hit)    null, or a gesture (see hooks/gestures/toolDriver.js)
 *   hover?(stage, pointer, hit)   shows what a press would touch
 *   enter?()                      runs when the tool is chosen
 */
export const TOOLS = { place, erase, push, select, paint, cut };

export function chooseTool(tool) {
    useEditorStore.setState({ tool, popover: null, ...(tool !== 'paint' && { toolBefore: tool }) });
    TOOLS[tool].enter?.();
}

export const finishPainting = () => chooseTool(useEditorStore.getState().toolBefore);
