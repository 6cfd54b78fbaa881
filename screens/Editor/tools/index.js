import { useSyncExternalStore } from 'react';

import { selectActiveObject, useEditorStore } from '../../../data/store/editorStore.js';
import { retireToast } from '../../../data/store/toastStore.js';
import cut from './cut.js';
import { combine, levelsOf, modeOf } from './descriptor.js';
import erase from './erase.js';
import paint from './paint/index.js';
import place from './place.js';
import push from './push/index.js';
import select from './select/index.js';

/** The rail, from the top. A project opens with the first. */
export const TOOLS = [place, erase, push, select, paint, cut];

const ALL_LEVELS = TOOLS.flatMap(levelsOf);
const COMBINED = new Map(ALL_LEVELS.map((levels) => [levels[levels.length - 1], combine(levels)]));
const STORES = new Set([useEditorStore, ...ALL_LEVELS.flat().flatMap((at) => at.settings ?? [])]);

function subscribe(listener) {
    const stops = [...STORES].map((store) => store.subscribe(listener));
    return () => stops.forEach((stop) => stop());
}

const innermost = (tool) => (tool.modes ? innermost(modeOf(tool)) : tool);

export const toolInHand = () => COMBINED.get(innermost(useEditorStore.getState().tool ?? TOOLS[0]));

/** The tool in hand, or what `read` makes of it and its settings. */
export const useToolInHand = (read = (tool) => tool) =>
    useSyncExternalStore(subscribe, () => read(toolInHand()));

export function chooseTool(tool) {
    retireToast();
    useEditorStore.setState({ tool, popover: null, ...(!tool.layout && { toolBefore: tool }) });
    if (useEditorStore.getState().selection.length === 0) selectActiveObject();
    tool.enter?.();
}

/** Gives a phone's rail back, from a tool that has taken it over. */
export const leaveTool = () => chooseTool(useEditorStore.getState().toolBefore ?? TOOLS[0]);
